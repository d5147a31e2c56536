import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import { removePhotosAfterCommit } from '../stores/photoFiles';
import { beginMenuEdit } from './menu';
import { productOnMenu } from './products';

export async function setProductPhoto(
  ctx: Context,
  tx: Transaction,
  storeId: string,
  productId: string,
  photoUrl: string | null,
): Promise<void> {
  await beginMenuEdit(ctx, tx, storeId);
  const before = await productOnMenu(tx, storeId, productId);
  await tx.run('update products set photo_url = $2 where id = $1', [productId, photoUrl]);
  await removePhotosAfterCommit(ctx, tx, [before.photoUrl]);
}
