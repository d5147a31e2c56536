import { limits } from '@huacal/contract';
import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import { removePhotosAfterCommit } from '../stores/photoFiles';
import { setStorePictures } from '../stores/pictures';
import { publishUnlisting } from '../stores/storefrontEvents';
import { beginMenuEdit } from './menu';

const MAX_ARCHIVED_BYTES = 2 ** 19;

/**
 * Archived rows let an old cart name what was removed, and stop a repeated request from adding it
 * again. Past an allowance, those that no order references are deleted. This runs before archiving,
 * because a checkout in flight can still reference a product that is being archived.
 */
async function deleteExcessArchivedRows(tx: Transaction, storeId: string): Promise<void> {
  await tx.run(
    `with unreferenced as materialized (
       select id, size_bytes from products p
       where store_id = $1 and archived
         and not exists (select from order_items where product_id = p.id)
     )
     delete from products
     where id in (select id from unreferenced) and (select sum(size_bytes) from unreferenced) > $2`,
    [storeId, MAX_ARCHIVED_BYTES],
  );
  await tx.run(
    `with unreferenced as materialized (
       select id from menu_sections s
       where store_id = $1 and archived
         and not exists (select from products where store_id = $1 and section_id = s.id)
     )
     delete from menu_sections
     where id in (select id from unreferenced) and (select count(*) from unreferenced) > $2`,
    [storeId, limits.sectionsPerStore],
  );
}

/** The rows stay, because orders refer to them. The photos go. */
async function archiveProducts(
  ctx: Context,
  tx: Transaction,
  storeId: string,
  only: { sectionId?: string; productId?: string } = {},
): Promise<void> {
  const archived = await tx.rows<{ photoUrl: string | null }>(
    `update products p set archived = true, photo_url = null from products was
     where was.id = p.id and p.store_id = $1 and not p.archived
       and p.section_id = coalesce($2, p.section_id) and p.id = coalesce($3, p.id)
     returning was.photo_url`,
    [storeId, only.sectionId, only.productId],
  );
  const photoUrls = archived.map(({ photoUrl }) => photoUrl);
  await removePhotosAfterCommit(ctx, tx, photoUrls);
}

export async function archiveProduct(
  ctx: Context,
  tx: Transaction,
  storeId: string,
  productId: string,
): Promise<void> {
  await beginMenuEdit(ctx, tx, storeId);
  await deleteExcessArchivedRows(tx, storeId);
  await archiveProducts(ctx, tx, storeId, { productId });
}

export async function archiveSection(
  ctx: Context,
  tx: Transaction,
  storeId: string,
  sectionId: string,
): Promise<void> {
  await beginMenuEdit(ctx, tx, storeId);
  await deleteExcessArchivedRows(tx, storeId);
  await tx.run('update menu_sections set archived = true where store_id = $1 and id = $2', [
    storeId,
    sectionId,
  ]);
  await archiveProducts(ctx, tx, storeId, { sectionId });
}

/** For an owner who deletes their data. The store's name stays, since past orders show it. */
export async function unlistOwnedStore(
  ctx: Context,
  tx: Transaction,
  ownerId: string,
): Promise<void> {
  const store = await tx.row<{ id: string }>(
    `update stores
     set approval = 'suspended', approval_reason = null, is_open = false, address_text = null
     where owner_id = $1 returning id`,
    [ownerId],
  );
  if (store) {
    await setStorePictures(ctx, tx, store.id, { logo: null, cover: null });
    await archiveProducts(ctx, tx, store.id);
    publishUnlisting(ctx, tx, store.id);
  }
}
