import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import { removePhotosAfterCommit, savePhotoFiles } from './photoFiles';

interface StorePictures {
  ownerId: string;
  logo: string | null;
  cover: string | null;
}

export async function setStorePictures(
  ctx: Context,
  tx: Transaction,
  storeId: string,
  pictures: Partial<Omit<StorePictures, 'ownerId'>>,
): Promise<void> {
  const before = await tx.one<StorePictures>(
    `select owner_id, logo_url as logo, cover_url as cover from stores
     where id = $1 for no key update`,
    [storeId],
  );
  const { logo, cover } = { ...before, ...pictures };
  await tx.run('update stores set logo_url = $2, cover_url = $3 where id = $1', [
    storeId,
    logo,
    cover,
  ]);
  const replacedUrls = [before.logo, before.cover].filter(url => url !== logo && url !== cover);
  await removePhotosAfterCommit(ctx, tx, replacedUrls);
  tx.afterCommit(() => ctx.events.publish([before.ownerId], 'store:changed', {}));
}

export async function uploadStorePicture(
  ctx: Context,
  storeId: string,
  kind: 'logo' | 'cover',
  upload: Buffer,
): Promise<{ photoUrl: string }> {
  const photoUrl = await savePhotoFiles(ctx, kind, upload);
  await ctx.db.transaction(tx => setStorePictures(ctx, tx, storeId, { [kind]: photoUrl }));
  return { photoUrl };
}
