import type { Context } from '@huacal/server/core/context';
import { savePhotoFiles } from '@huacal/server/stores/photoFiles';
import { openStudio } from './drawings';
import { demoStores } from './stores';

/** Gives each demo store and product its picture. */
export async function hangPictures(ctx: Context): Promise<void> {
  const draw = await openStudio();
  const hangings = demoStores.map(async (store, nth) => {
    const { name, coverPictures, wallColor } = store;
    const isServed = store.category === 'restaurant';
    await ctx.db.run('update stores set logo_url = $2, cover_url = $3 where name = $1', [
      name,
      await savePhotoFiles(ctx, 'logo', await draw.logo(coverPictures[0], nth)),
      await savePhotoFiles(ctx, 'cover', await draw.cover(coverPictures, wallColor, isServed)),
    ]);
    for (const [place, product] of Object.values(store.menu).flat().entries()) {
      const jpeg = await draw.product(product.picture, place, isServed);
      await ctx.db.run(
        `update products set photo_url = $3
         where name = $2 and store_id in (select id from stores where name = $1)`,
        [name, product.name, await savePhotoFiles(ctx, 'product', jpeg)],
      );
    }
  });
  await Promise.all(hangings);
}
