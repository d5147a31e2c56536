import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { limits, thumbnailOf } from '@huacal/contract';
import { savePhotoFiles } from '@huacal/server/stores/photoFiles';
import { setStorePictures } from '@huacal/server/stores/pictures';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { refusalOf } from '../../support/client';
import { copyProduct } from '../../support/largeMenus';
import { startTestServer } from '../../support/server';
import { openStore, plainPicture } from '../../support/stores';

let server;
beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

const jpeg = await plainPicture(1600, 1200).jpeg().toBuffer();

const paramsOf = ({ params, section, products }) => ({
  ...params,
  sid: section.id,
  pid: products[0].id,
});
const upload = async (shop, file = jpeg, route = 'uploadProductPhoto') =>
  (await shop.owner.call(route, { params: paramsOf(shop), file })).photoUrl;
const download = async url => Buffer.from(await (await fetch(server.url + url)).arrayBuffer());
const statuses = url =>
  Promise.all([url, thumbnailOf(url)].map(async each => (await fetch(server.url + each)).status));
const firstProduct = async shop => (await shop.owner.call('getMenu', shop)).sections[0].products[0];

test('a photo is turned upright, loses its metadata and gets a small copy', async () => {
  const shop = await openStore(server);
  const sideways = await plainPicture(1600, 1200)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { Artist: 'Lupe' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '17/1 3/1 0/1' },
    })
    .jpeg()
    .toBuffer();
  const url = await upload(shop, Buffer.concat([sideways, Buffer.from('Lupe')]));
  expect((await firstProduct(shop)).photoUrl).toBe(url);

  const saved = await download(url);
  const { exif, orientation, ...facts } = await sharp(saved).metadata();
  expect(facts).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
  expect([exif, orientation, saved.includes('Lupe')]).toEqual([undefined, undefined, false]);
  expect(await sharp(await download(thumbnailOf(url))).metadata()).toMatchObject({
    width: 440,
    height: 264,
  });
  expect((await fetch(server.url + url)).headers.get('cache-control')).toBe(
    'public, max-age=31536000, immutable',
  );
});

test.each(['uploadProductPhoto', 'uploadStoreLogo', 'uploadStoreCover'])(
  '%s leaves one photo, also when several arrive at once',
  async route => {
    const shop = await openStore(server);
    const urls = await Promise.all([1, 2, 3].map(() => upload(shop, jpeg, route)));
    const { logoUrl, coverUrl } = await shop.owner.call('getOwnStore');
    const kept = logoUrl ?? coverUrl ?? (await firstProduct(shop)).photoUrl;
    expect(urls).toContain(kept);
    for (const url of urls) {
      expect(await statuses(url)).toEqual(url === kept ? [200, 200] : [404, 404]);
    }
  },
);

test.each(['removeProductPhoto', 'archiveProduct', 'archiveSection'])(
  '%s removes the files',
  async route => {
    const shop = await openStore(server);
    const url = await upload(shop);
    await shop.owner.call(route, { params: paramsOf(shop) });
    expect(await statuses(url)).toEqual([404, 404]);
  },
);

test.each([
  ['a PNG', await plainPicture().png().toBuffer(), 'photo_not_jpeg'],
  ['text', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 'photo_not_jpeg'],
  ['an empty file', Buffer.alloc(0), 'photo_not_jpeg'],
  ['half a JPEG', jpeg.subarray(0, jpeg.length / 2), 'photo_not_jpeg'],
  ['too many pixels', await plainPicture(1601, 10).jpeg().toBuffer(), 'photo_too_large'],
  ['too many bytes', Buffer.concat([jpeg], limits.photo.bytes + 1), 'too_large'],
])('%s is refused, and the product keeps its photo', async (_name, file, code) => {
  const shop = await openStore(server);
  const url = await upload(shop, Buffer.concat([jpeg], limits.photo.bytes));
  const files = await readdir(server.ctx.photoDir);
  expect((await refusalOf(upload(shop, file))).code).toBe(code);
  expect((await firstProduct(shop)).photoUrl).toBe(url);
  expect(await readdir(server.ctx.photoDir)).toEqual(files);
});

test('a photo for a product that is not on the menu leaves no file', async () => {
  const shop = await openStore(server);
  const files = await readdir(server.ctx.photoDir);
  expect((await refusalOf(upload({ ...shop, products: [{ id: randomUUID() }] }))).status).toBe(404);
  expect(await readdir(server.ctx.photoDir)).toEqual(files);
});

describe('the cleanup of orphaned files', () => {
  const CLEANUP_DELAY_SECONDS = 3600;

  test('deletes a photo whose URL was never committed', async () => {
    const url = await savePhotoFiles(server.ctx, 'product', jpeg);
    await server.advance(CLEANUP_DELAY_SECONDS);
    expect(await statuses(url)).toEqual([404, 404]);
  });

  test('keeps a photo whose upload may still commit', async () => {
    const url = await savePhotoFiles(server.ctx, 'product', jpeg);
    await server.advance(CLEANUP_DELAY_SECONDS / 2);
    expect(await statuses(url)).toEqual([200, 200]);
  });

  test.each(['uploadProductPhoto', 'uploadStoreLogo', 'uploadStoreCover'])(
    'keeps the photo that %s committed',
    async route => {
      const url = await upload(await openStore(server), jpeg, route);
      await server.advance(CLEANUP_DELAY_SECONDS);
      expect(await statuses(url)).toEqual([200, 200]);
    },
  );

  test('deletes a removed photo whose after-commit deletion never ran', async () => {
    const shop = await openStore(server);
    const url = await upload(shop, jpeg, 'uploadStoreLogo');
    await server.advance(CLEANUP_DELAY_SECONDS);
    await server.ctx.db.transaction(tx =>
      setStorePictures(server.ctx, { ...tx, afterCommit() {} }, shop.store.id, { logo: null }),
    );
    expect(await statuses(url)).toEqual([200, 200]);

    await server.advance(CLEANUP_DELAY_SECONDS);
    expect(await statuses(url)).toEqual([404, 404]);
  });
});

describe('the photo count', () => {
  async function openStoreAtLimit(approved) {
    const store = await openStore(server, {
      approved,
      products: [{ name: 'Pan', priceCents: 500 }],
    });
    await copyProduct(server.ctx.db, store.products[0].id, limits.unapprovedStorePhotos);
    await server.ctx.db.run(
      `update products set photo_url = '/photos/' || id || '.jpg' where store_id = $1 and id <> $2`,
      [store.params.id, store.products[0].id],
    );
    return store;
  }

  test('is limited for a store that is not approved', async () => {
    const error = await refusalOf(upload(await openStoreAtLimit(false)));
    expect(error.code).toBe('too_many_photos');
  });

  test('is not limited for an approved store', async () => {
    expect(await statuses(await upload(await openStoreAtLimit(true)))).toEqual([200, 200]);
  });
});
