import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import { publishToStore } from './members';
import { removePhotosAfterCommit } from './photoFiles';

interface StorePictures {
  logo: string | null;
  cover: string | null;
}

export async function setStorePictures(
  ctx: Context,
  tx: Transaction,
  storeId: string,
  pictures: Partial<StorePictures>,
): Promise<void> {
  const before = await tx.one<StorePictures>(
    `select logo_url as logo, cover_url as cover from stores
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
  await publishToStore(ctx, tx, storeId, 'store:changed');
}
