import type { Menu } from '@huacal/contract';
import { LRUCache } from 'lru-cache';
import type { Context } from '../core/context';
import type { Sql, Transaction } from '../core/database';
import { requireFound } from '../core/errors';
import { PreparedReply } from '../core/preparedReply';
import { publishToStore, STORE_MEMBER_IDS } from '../stores/members';
import { readMenuJson } from './menuJson';

const KEPT_MENU_BYTES = 32 * 2 ** 20;

interface MenuToRead {
  sql: Sql;
  storeId: string;
  version: number;
}

const newShelf = () =>
  new LRUCache<string, PreparedReply<Menu>, MenuToRead>({
    maxSize: KEPT_MENU_BYTES,
    sizeCalculation: reply => reply.json.length,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context: { sql, storeId, version } }) =>
      PreparedReply.fromJson(await readMenuJson(sql, storeId, version)),
  });

const shelves = new WeakMap<Sql, ReturnType<typeof newShelf>>();

/**
 * The version is asked of the database on every read, and the menu is read after it. So what is
 * kept under a version is never older than that version, whichever server made the edit.
 */
export async function serveMenu(
  ctx: Context,
  storeId: string,
  readerId: string,
): Promise<PreparedReply<Menu>> {
  const { version } = requireFound(
    await ctx.db.row<{ version: number }>(
      `select menu_version as version from stores s
       where id = $1 and (approved or $2 = any (${STORE_MEMBER_IDS}))`,
      [storeId, readerId],
    ),
  );
  const shelf = shelves.get(ctx.db) ?? newShelf();
  shelves.set(ctx.db, shelf);
  return shelf.forceFetch(`${storeId} ${version}`, { context: { sql: ctx.db, storeId, version } });
}

/**
 * Locks the store, so that limits and positions hold under concurrent edits, and publishes
 * `menu:changed` after the commit. Every menu edit calls it first.
 */
export async function beginMenuEdit(ctx: Context, tx: Transaction, storeId: string): Promise<void> {
  await tx.one('select from stores where id = $1 for no key update', [storeId]);
  await publishToStore(ctx, tx, storeId, 'menu:changed');
  tx.afterCommit(() => ctx.events.publishToSubscribers('storefront:menuChanged', { id: storeId }));
}

export const idsWithOneMoved = (rows: { id: string }[], movedId: string, position: number) =>
  rows
    .map(row => row.id)
    .filter(id => id !== movedId)
    .toSpliced(position, 0, movedId);
