import { limits } from '@huacal/contract';
import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import { DomainError } from '../core/errors';
import { removePhotosAfterCommit } from '../stores/photoFiles';
import { beginMenuEdit } from './menu';
import { productOnMenu } from './products';

/** Anyone can apply as a store, so the disk space of one that is not approved is bounded. */
async function checkPhotoCount(tx: Transaction, storeId: string): Promise<void> {
  const { count } = await tx.one<{ count: number }>(
    `select count(*) from products
     where store_id = $1 and photo_url is not null and not (select approved from stores where id = $1)`,
    [storeId],
  );
  if (count >= limits.unapprovedStorePhotos) {
    throw new DomainError('too_many_photos', { limit: limits.unapprovedStorePhotos });
  }
}

export async function setProductPhoto(
  ctx: Context,
  tx: Transaction,
  storeId: string,
  productId: string,
  photoUrl: string | null,
): Promise<void> {
  await beginMenuEdit(ctx, tx, storeId);
  const before = await productOnMenu(tx, storeId, productId);
  if (photoUrl && !before.photoUrl) {
    await checkPhotoCount(tx, storeId);
  }
  await tx.run('update products set photo_url = $2 where id = $1', [productId, photoUrl]);
  await removePhotosAfterCommit(ctx, tx, [before.photoUrl]);
}
