import type { Context } from '../core/context';
import { DomainError } from '../core/errors';
import { removePhotoFiles, savePhotoFiles } from '../stores/photoFiles';
import { setProductPhoto } from './photos';

export async function uploadProductPhoto(
  ctx: Context,
  storeId: string,
  productId: string,
  upload: Buffer,
): Promise<{ photoUrl: string }> {
  const photoUrl = await savePhotoFiles(ctx, 'product', upload);
  try {
    await ctx.db.transaction(tx => setProductPhoto(ctx, tx, storeId, productId, photoUrl));
  } catch (error) {
    // After any other failure the commit may have gone through, and would need the files.
    if (error instanceof DomainError) {
      await removePhotoFiles(ctx, [photoUrl]);
    }
    throw error;
  }
  return { photoUrl };
}
