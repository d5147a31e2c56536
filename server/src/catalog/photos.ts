import type { Context } from '../core/context';
import { DomainError } from '../core/errors';
import { removePhotoFiles, removePhotosAfterCommit, savePhotoFiles } from '../stores/photoFiles';
import { editMenu } from './menu';
import { productOnMenu } from './products';

export const setProductPhoto = (
  ctx: Context,
  storeId: string,
  productId: string,
  photoUrl: string | null,
): Promise<void> =>
  editMenu(ctx, storeId, async tx => {
    const before = await productOnMenu(tx, storeId, productId);
    await tx.run('update products set photo_url = $2 where id = $1', [productId, photoUrl]);
    await removePhotosAfterCommit(ctx, tx, [before.photoUrl]);
  });

export async function uploadProductPhoto(
  ctx: Context,
  storeId: string,
  productId: string,
  upload: Buffer,
): Promise<{ photoUrl: string }> {
  const photoUrl = await savePhotoFiles(ctx, 'product', upload);
  try {
    await setProductPhoto(ctx, storeId, productId, photoUrl);
  } catch (error) {
    // After any other failure the commit may have gone through, and would need the files.
    if (error instanceof DomainError) {
      await removePhotoFiles(ctx, [photoUrl]);
    }
    throw error;
  }
  return { photoUrl };
}
