import type { Store } from '@huacal/contract';
import type { Context } from '../core/context';
import { listedStores } from './listed';
import { storesNow } from './read';

export async function findListedStore(ctx: Context, slug: string): Promise<Store | undefined> {
  const { stores } = await listedStores(ctx.db, ctx.clock.now());
  const row = stores.find(store => store.slug === slug.toLowerCase());
  return row && storesNow(ctx)(row);
}
