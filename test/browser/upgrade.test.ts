import { finishOpenWork } from '../upgrade/finishOpenWork';
import { getOrder, replayQuery, requestAs } from '../upgrade/requests';
import { manifest, readFixture, startRestoredServer } from '../upgrade/restoredServer';
import { test as base, expect } from './support/fixtures';

const { orders, stores } = manifest;

const test = base.extend({
  async server({ serverOptions: _serverOptions }, provide) {
    const server = await startRestoredServer();
    await provide(server);
    await server.close();
  },
});

const getCartButton = phone => phone.getByRole('button', { name: 'View cart' });

async function listOrderIds(server, accountName) {
  const { items } = await requestAs(server, accountName, 'GET /orders');
  return items.map(order => order.id);
}

async function listMessageBodies(server) {
  const route = `GET /orders/${orders.preparingCash.id}/messages`;
  const { items } = await requestAs(server, 'owner', route);
  return items.map(message => message.body);
}

async function listMenuRows(server) {
  const { sections } = await requestAs(server, 'owner', `GET /stores/${stores.main.id}/menu`);
  return sections.flatMap(section =>
    section.products.map(({ name, priceCents, available, photoUrl }) => [
      section.name,
      name,
      priceCents,
      available ? 'available' : 'sold out',
      photoUrl ? 'photo' : 'no photo',
    ]),
  );
}

const EXPECTED_MESSAGES = ['¿Salsa roja o verde?', 'Verde, por favor', 'Y sin cebolla'];

const EXPECTED_MENU_ROWS = [
  ['Bebidas', 'Tejate', 3000, 'sold out', 'photo'],
  ['Bebidas', 'Agua de jamaica', 2250, 'available', 'no photo'],
  ['De la casa', 'Tacos al pastor', 5000, 'available', 'photo'],
  ['De la casa', 'Quesadilla', 3500, 'available', 'no photo'],
  ['De la casa', 'Flan', 3000, 'sold out', 'no photo'],
];

test('an upgrade loses nothing that the released app and server stored', async ({
  server,
  openPhone,
}) => {
  const openStoredPhone = (name, controls) =>
    openPhone(null, { ...readFixture(`phones/${name}.json`), ...controls });

  await test.step('the cart is intact, and queued chat arrives', async () => {
    const phone = await openStoredPhone('customerWithCart');
    await expect(getCartButton(phone)).toContainText('$90.50');
    await expect.poll(() => listMessageBodies(server)).toEqual(EXPECTED_MESSAGES);
  });

  await test.step('an order whose response was lost is found, and empties the cart', async () => {
    const phone = await openStoredPhone('customerWithLostResponse', { airplane: true });
    await expect(getCartButton(phone)).toContainText('$50');
    await phone.set({ airplane: false });
    await expect(getCartButton(phone)).toBeHidden();
  });

  await test.step('an order that never arrived keeps its cart', async () => {
    const phone = await openStoredPhone('customerWithLostRequest');
    await expect(getCartButton(phone)).toContainText('$50');
  });

  await test.step('the unsent Delivered arrives with its cash', async () => {
    await openStoredPhone('driverWithUnsentDelivery');
    const { totalCents } = await getOrder(server, orders.pickedUpCash);
    await expect
      .poll(() => getOrder(server, orders.pickedUpCash))
      .toMatchObject({ status: 'delivered', cashCollectedCents: totalCents });
  });

  await test.step('queued menu edits arrive, with their photo', async () => {
    await openStoredPhone('owner');
    await expect.poll(() => listMenuRows(server)).toEqual(EXPECTED_MENU_ROWS);
  });

  await test.step('the open orders finish with the released figures', async () => {
    await finishOpenWork(server);
    for (const { name, query, expected } of readFixture('expected/finished.json')) {
      expect.soft(await replayQuery(server, query), name).toMatchObject(expected);
    }
  });

  await test.step('nothing was stored twice while the phones stayed connected', async () => {
    expect(await listMessageBodies(server)).toEqual(EXPECTED_MESSAGES);
    expect(await listMenuRows(server)).toEqual(EXPECTED_MENU_ROWS);
    expect(await listOrderIds(server, 'customerWithLostResponse')).toEqual([
      orders.lostResponseCard.id,
    ]);
    expect(await listOrderIds(server, 'customerWithLostRequest')).toEqual([]);
  });
});
