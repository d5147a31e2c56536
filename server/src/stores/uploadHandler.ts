import type { Context } from '../core/context';
import { savePhotoFiles } from './photoFiles';
import { setStorePictures } from './pictures';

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
