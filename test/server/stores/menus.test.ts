import { randomUUID } from 'node:crypto';
import { limits } from '@huacal/contract';
import fc from 'fast-check';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { startDevServer } from '../../../dev/server';
import { apiClient } from '../../../dev/server/apiClient';
import { applyEdit } from '../../../src/services/store/storeEdit';
import { refusalOf, signIn } from '../../support/client';
import { act, orderAt } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { menuRows, openStore, plainPicture } from '../../support/stores';

let server;
beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

const sauce = { name: 'Salsa', min: 1, max: 1, options: [{ name: 'Verde', priceCents: 0 }] };

test('a creation that is sent again changes nothing, even after later edits', async () => {
  const shop = await openStore(server, { products: [] });
  const { owner, params } = shop;
  const section = { id: randomUUID(), name: 'Tacos' };
  const product = {
    id: randomUUID(),
    sectionId: section.id,
    name: ' Al  pastor ',
    priceCents: 1800,
  };
  const create = async () => {
    await owner.call('addSection', { params, body: section });
    await owner.call('addProduct', { params, body: product });
  };
  await Promise.all([create(), create()]);
  const one = { ...params, pid: product.id };
  await owner.call('updateProduct', { params: one, body: { priceCents: 2000 } });
  await create();
  expect(await menuRows(shop)).toEqual([['Tacos', 'Al pastor', null, 2000, true]]);

  await owner.call('archiveProduct', { params: one });
  await owner.call('archiveProduct', { params: one });
  await create();
  expect(await menuRows(shop)).toEqual([]);
  expect((await refusalOf(owner.call('updateProduct', { params: one, body: {} }))).code).toBe(
    'product_archived',
  );
});

test('after any run of edits, the menu is the one that the phone showed while offline', async () => {
  const kinds = [
    'addSection',
    'addProduct',
    'addProduct',
    'addProduct',
    'moveProduct',
    'moveProduct',
    'changeSection',
    'moveSection',
    'sellOut',
    'archiveProduct',
  ];
  const step = fc.tuple(
    fc.oneof({ weight: 30, arbitrary: fc.constantFrom(...kinds) }, fc.constant('archiveSection')),
    fc.nat(50),
    fc.nat(6),
  );
  const outline = sections => sections.map(s => [s.id, s.products.map(p => [p.id, p.available])]);

  for (const steps of fc.sample(fc.array(step, { minLength: 50 }), { seed: 3, numRuns: 4 })) {
    const { owner, params } = await openStore(server);
    let { sections } = await owner.call('getMenu', { params });
    for (const [name, pick, position] of steps) {
      const sectionId = sections[pick % sections.length]?.id;
      const products = sections.flatMap(section => section.products);
      const productId = products[pick % products.length]?.id;
      const edit = {
        addSection: { kind: name, id: randomUUID(), name },
        addProduct: {
          kind: name,
          id: sectionId && randomUUID(),
          changes: { sectionId, name, priceCents: 100, available: true },
        },
        moveProduct: { kind: 'updateProduct', id: productId, changes: { position } },
        changeSection: { kind: 'updateProduct', id: productId, changes: { sectionId } },
        sellOut: { kind: 'updateProduct', id: productId, changes: { available: false } },
        moveSection: { kind: 'updateSection', id: sectionId, changes: { position } },
        archiveProduct: { kind: name, id: productId },
        archiveSection: { kind: name, id: sectionId },
      }[name];
      if (edit.id) {
        const body = edit.kind.startsWith('archive')
          ? undefined
          : { id: edit.id, name, ...edit.changes };
        await owner.call(edit.kind, { params: { ...params, sid: edit.id, pid: edit.id }, body });
        sections = applyEdit(sections, edit, params.id);
      }
    }
    expect(outline((await owner.call('getMenu', { params })).sections)).toEqual(outline(sections));
  }
});

test('a menu is never stale, whichever server took the edit', async () => {
  const second = await startDevServer(server.options);
  onTestFinished(second.close);
  const { owner, params, products } = await openStore(server);
  const onSecond = apiClient({ ...owner.connection, url: second.url });
  const priceOnSecond = async () =>
    (await onSecond('getMenu', { params })).sections[0].products[0].priceCents;

  for (let priceCents = 100; priceCents < 120; priceCents++) {
    const edit = owner.call('updateProduct', {
      params: { ...params, pid: products[0].id },
      body: { priceCents },
    });
    await Promise.all([priceOnSecond(), edit, priceOnSecond()]);
    expect(await priceOnSecond()).toBe(priceCents);
  }
  await server.ctx.db.run('update products set price_cents = 7 where id = $1', [products[0].id]);
  expect(await priceOnSecond()).toBe(7);
});

test('a phone that has the present menu is not sent it again', async () => {
  const { owner, params, section } = await openStore(server);
  const get = (etag = '') =>
    fetch(`${server.url}/stores/${params.id}/menu`, {
      headers: {
        authorization: `Bearer ${owner.connection.tokens.accessToken}`,
        'if-none-match': etag,
        'cache-control': 'max-age=0',
      },
    });
  const etag = (await get()).headers.get('etag');
  expect((await get(etag)).status).toBe(304);
  await owner.call('updateSection', {
    params: { ...params, sid: section.id },
    body: { name: 'Antojitos' },
  });
  expect((await (await get(etag)).json()).sections[0].name).toBe('Antojitos');
});

test('option groups get ids, keep them, and must be possible to satisfy', async () => {
  const { owner, params, products } = await openStore(server);
  const change = body =>
    owner.call('updateProduct', { params: { ...params, pid: products[0].id }, body });
  const { optionGroups } = await change({ optionGroups: [sauce] });
  expect(optionGroups).toMatchObject([sauce]);
  expect((await change({ available: false })).optionGroups).toEqual(optionGroups);

  for (const groups of [
    [{ ...sauce, min: 2, max: 3 }],
    [{ ...sauce, options: [] }],
    [...optionGroups, ...optionGroups],
  ]) {
    expect((await refusalOf(change({ optionGroups: groups }))).code).toBe('invalid_input');
  }
});

test('no edit changes an order that was already placed', async () => {
  const { shop, owner, customer, order } = await orderAt(server, 'placed');
  const params = { ...shop.params, pid: shop.products[0].id, sid: shop.section.id };
  await owner.call('updateProduct', {
    params,
    body: { name: 'Otro', priceCents: 1, optionGroups: [sauce] },
  });
  await owner.call('archiveSection', { params });
  expect(await menuRows(shop)).toEqual([]);
  expect(await act(customer, 'getOrder', order)).toEqual(order);
});

test("nobody else can change a store, by its path or through their own store's", async () => {
  const shop = await openStore(server);
  const rival = await openStore(server);
  const before = await shop.owner.call('getMenu', shop);
  const theirs = { sid: shop.section.id, pid: shop.products[0].id };
  const body = { name: 'Mío', priceCents: 1, sectionId: shop.section.id };
  const file = await plainPicture().jpeg().toBuffer();
  const attempts = {
    updateStore: { body },
    addSection: { body },
    updateSection: { body },
    addProduct: { body },
    updateProduct: { body },
    archiveSection: {},
    archiveProduct: {},
    removeProductPhoto: {},
    exportMenu: {},
    listStoreRatings: {},
    uploadProductPhoto: { file },
    uploadStoreLogo: { file },
    uploadStoreCover: { file },
    importMenu: { file },
  };
  const customer = await signIn(server);
  for (const [route, request] of Object.entries(attempts)) {
    for (const person of [rival.owner, customer]) {
      const refusal = await refusalOf(
        person.call(route, { ...request, params: { ...shop.params, ...theirs } }),
      );
      expect([route, refusal.status]).toEqual([route, 403]);
    }
    await Promise.allSettled([
      rival.owner.call(route, { ...request, params: { ...rival.params, ...theirs } }),
    ]);
  }
  const sameId = { ...body, id: theirs.pid, sectionId: rival.section.id };
  expect(
    (await refusalOf(rival.owner.call('addProduct', { params: rival.params, body: sameId })))
      .status,
  ).toBe(404);
  expect(await shop.owner.call('getMenu', shop)).toEqual(before);
});

test('a full menu takes no more', async () => {
  const { owner, params } = await openStore(server, { products: [] });
  const rows = Array.from(
    { length: limits.productsPerStore },
    (_, n) => `S${n % limits.sectionsPerStore},P${n},1`,
  );
  await owner.call('importMenu', {
    params,
    file: Buffer.from(['section,name,price', ...rows].join('\n')),
  });
  const body = {
    name: 'Uno más',
    priceCents: 1,
    sectionId: (await owner.call('getMenu', { params })).sections[0].id,
  };
  const file = Buffer.from('section,name,price\nS1,Uno más,1');

  expect((await refusalOf(owner.call('addSection', { params, body }))).code).toBe(
    'too_many_sections',
  );
  expect((await refusalOf(owner.call('addProduct', { params, body }))).code).toBe(
    'too_many_products',
  );
  expect((await refusalOf(owner.call('importMenu', { params, file }))).code).toBe(
    'too_many_products',
  );
});
