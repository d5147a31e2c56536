import { getInitials, limits, parseStoreLink } from '@huacal/contract';
import { beforeAll, describe, expect, test } from 'vitest';
import { copyProduct, LARGEST_OPTION_GROUPS } from '../../support/largeMenus';
import { PRODUCT_ON_SALE } from '../../support/menuFixtures';
import { startTestServer } from '../../support/server';
import { openStore, plainPicture } from '../../support/stores';

const FINGERPRINT = Array(32).fill('AB').join(':');

let server;
beforeAll(async () => {
  server = await startTestServer({
    appUrls: { android: 'https://example.org/huacal.apk' },
    appSigners: { androidFingerprints: [FINGERPRINT], appleTeamId: 'ABCDE12345' },
  });
  return server.close;
});

const readPage = async path => (await fetch(server.url + path)).text();
const renameStore = ({ owner, params }, name) =>
  owner.call('updateStore', { params, body: { name } });

describe('a slug', () => {
  test('is distinct for stores that apply at once under one name', async () => {
    const stores = await Promise.all(
      [1, 2, 3].map(() => openStore(server, { name: '¡Café  Ñandú!' })),
    );
    expect(stores.map(({ store }) => store.slug).sort()).toEqual([
      'cafe-nandu',
      'cafe-nandu-2',
      'cafe-nandu-3',
    ]);
  });

  test('exists for a name with no letters', async () => {
    expect((await openStore(server, { name: '🌮🌮' })).store.slug).toBe('tienda');
  });

  test('follows a rename before approval', async () => {
    const applicant = await openStore(server, { name: 'Prueba', approved: false });
    expect((await renameStore(applicant, 'El Comal')).slug).toBe('el-comal');
  });

  test('stays through a rename after approval', async () => {
    const store = await openStore(server, { name: 'La Olla' });
    expect((await renameStore(store, 'La Cazuela')).slug).toBe('la-olla');
  });

  test.each([
    ['huacal://tienda/la-olla', 'la-olla'],
    ['https://huacal.example/tienda/La-Olla/?pagina=2', 'la-olla'],
    ['https://huacal.example/cartel/la-olla', undefined],
    ['huacal://card-saved', undefined],
  ])('of the link %s is %s', (url, expected) => {
    expect(parseStoreLink(url)).toBe(expected);
  });
});

describe("a store's page", () => {
  test('strikes the regular price through', async () => {
    const { store } = await openStore(server, { products: [PRODUCT_ON_SALE] });
    expect(await readPage(`/tienda/${store.slug}`)).toContain('<b>$70</b> <s>$90</s>');
  });

  test('links to the app and to its download', async () => {
    const { store } = await openStore(server);
    const page = await readPage(`/tienda/${store.slug}`);
    expect(page).toContain(`href="huacal://tienda/${store.slug}"`);
    expect(page).toContain('href="https://example.org/huacal.apk"');
  });

  test('has a link preview with the cover', async () => {
    const { store, owner, params } = await openStore(server);
    const file = await plainPicture().jpeg().toBuffer();
    const { photoUrl } = await owner.call('uploadStoreCover', { params, file });
    const page = await readPage(`/tienda/${store.slug}`);
    expect(page).toContain(`property="og:title" content="${store.name}"`);
    expect(page).toContain(`property="og:image" content="${server.ctx.publicUrl}${photoUrl}"`);
  });

  test('keeps markup in names as text', async () => {
    const name = '"><script>';
    const optionGroups = [{ name, min: 0, max: 1, options: [{ name, priceCents: 0 }] }];
    const { store } = await openStore(server, {
      name,
      addressText: name,
      products: [{ name, description: name, priceCents: 100, optionGroups }],
    });
    for (const path of ['/', `/tienda/${store.slug}`, `/cartel/${store.slug}`]) {
      const page = await readPage(path);
      expect(page).toContain('&quot;&gt;&lt;script&gt;');
      expect(page).not.toContain('<script');
    }
  });

  test.each([
    ['is not approved', { approved: false }],
    ['has no products', { products: [] }],
  ])('does not exist for a store that %s', async (_, overrides) => {
    const { store } = await openStore(server, overrides);
    expect((await fetch(`${server.url}/tienda/${store.slug}`)).status).toBe(404);
    expect(await readPage('/')).not.toContain(`"/tienda/${store.slug}"`);
  });

  test('is linked from the root', async () => {
    const { store } = await openStore(server);
    expect(await readPage('/')).toContain(`href="/tienda/${store.slug}"`);
  });

  test.each([
    ['shortest', { name: 'A' }, 400],
    ['longest', { name: '"'.repeat(limits.productName), optionGroups: LARGEST_OPTION_GROUPS }, 40],
  ])('shows each of the %s products once, in pages under 100 KB', async (_, fields, count) => {
    const { store, products } = await openStore(server, {
      products: [{ ...fields, priceCents: 999_999 }],
    });
    await copyProduct(server.ctx.db, products[0].id, count - 1);
    await server.ctx.db.run(
      `update products set description = repeat(name, 4), available = false, sold_by = 'weight',
         regular_price_cents = 9999999, photo_url = '/photos/' || id || '.jpg'
       where store_id = $1`,
      [store.id],
    );
    let shownCount = 0;
    for (let query = ''; query !== undefined;) {
      const page = await readPage(`/tienda/${store.slug}${query}`);
      expect(Buffer.byteLength(page)).toBeLessThan(100_000);
      shownCount += page.match(/<h3>/g).length;
      query = /rel="next" href="(.*?)"/.exec(page)?.[1];
    }
    expect(shownCount).toBe(count);
  });

  test.each([
    ['abc', 200],
    ['-1', 200],
    ['1e30', 200],
    ['2', 404],
  ])('answers the page number %s with status %i', async (pageNumber, status) => {
    const { store } = await openStore(server);
    expect((await fetch(`${server.url}/tienda/${store.slug}?pagina=${pageNumber}`)).status).toBe(
      status,
    );
  });
});

test.each([
  ['assetlinks.json', FINGERPRINT],
  ['apple-app-site-association', 'ABCDE12345.mx.huacal.app'],
])("/.well-known/%s names the app's signer", async (fileName, signer) => {
  expect(await readPage(`/.well-known/${fileName}`)).toContain(`["${signer}"]`);
});

test.each([
  ['Panadería La Espiga', 'PE'],
  ['él ángel', 'ÉÁ'],
  ['"El Güero"', 'G'],
  ['La', 'L'],
  ['🌮', ''],
])('the initials of %s are %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
