import { afterAll, expect, test } from 'vitest';
import { earningsOf } from '../../support/money';
import { act, addProduct, beside, orderAt } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { openStore } from '../../support/stores';

const server = await startTestServer();
afterAll(() => server.close());

test('store, driver and customer read the section of each line', async () => {
  const shop = await openStore(server);
  const sectionNames = ['Tacos', 'Tortas', 'Gringas'];
  const lines = [];
  for (const name of sectionNames) {
    const section = await shop.owner.call('addSection', { params: shop.params, body: { name } });
    const product = { sectionId: section.id, name: 'Pastor', priceCents: 5_000 };
    lines.push({ product: await addProduct(shop, product) });
  }

  const { order, owner, driver, customer } = await orderAt(server, 'claimed', { shop, lines });

  for (const person of [owner, driver, customer]) {
    const { items } = await act(person, 'getOrder', order);
    expect(items.map(item => item.sectionName)).toEqual(sectionNames);
  }
});

test('renaming a section, and renaming and moving the store, leave receipt and earnings unchanged', async () => {
  const { order, shop, customer, driver } = await orderAt(server, 'delivered');
  const receipt = await act(customer, 'getOrder', order);

  await shop.owner.call('updateSection', {
    params: { ...shop.params, sid: shop.products[0].sectionId },
    body: { name: 'Antojitos' },
  });
  await shop.owner.call('updateStore', {
    params: shop.params,
    body: { name: 'El Nuevo Fogón', addressText: 'Juárez 9', ...beside(shop.store, 400) },
  });

  expect(await act(customer, 'getOrder', order)).toEqual(receipt);
  expect((await earningsOf(driver)).items).toMatchObject([{ storeName: receipt.store.name }]);
});
