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

const getMenu = server => requestAs(server, 'owner', `GET /stores/${stores.main.id}/menu`);

async function updateProductPrice(server, productName, priceCents) {
  const { sections } = await getMenu(server);
  const { id } = sections
    .flatMap(section => section.products)
    .find(product => product.name === productName);
  await requestAs(server, 'owner', `PATCH /stores/${stores.main.id}/products/${id}`, {
    priceCents,
  });
}

async function listMenuRows(server) {
  const { sections } = await getMenu(server);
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

const CHAT_DRAFT = 'También serville';
const EXPECTED_MESSAGES = ['¿Salsa roja o verde?', 'Verde, por favor', 'Y sin cebolla'];

const QUEUED_PRICE_CENTS = 2250;
const LATER_PRICE_CENTS = 2400;

const getExpectedMenuRows = editedPriceCents => [
  ['Bebidas', 'Tejate', 3000, 'sold out', 'photo'],
  ['Bebidas', 'Agua de jamaica', editedPriceCents, 'available', 'no photo'],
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

  await test.step('the cart and the draft are intact, and queued chat arrives', async () => {
    const phone = await openStoredPhone('customerWithCart');
    await expect(getCartButton(phone)).toContainText('$90.50');
    await expect.poll(() => listMessageBodies(server)).toEqual(EXPECTED_MESSAGES);
    expect(JSON.stringify(await phone.stored())).toContain(CHAT_DRAFT);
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
    const phone = await openStoredPhone('owner');
    await expect.poll(() => listMenuRows(server)).toEqual(getExpectedMenuRows(QUEUED_PRICE_CENTS));
    // A queue that is migrated again at the next start would overwrite this price.
    await updateProductPrice(server, 'Agua de jamaica', LATER_PRICE_CENTS);
    await phone.reload();
  });

  await test.step('the open orders finish with the released figures', async () => {
    await finishOpenWork(server);
    for (const { name, query, expected } of readFixture('expected/finished.json')) {
      expect.soft(await replayQuery(server, query), name).toMatchObject(expected);
    }
  });

  await test.step('nothing was applied twice while the phones stayed connected', async () => {
    expect(await listMessageBodies(server)).toEqual(EXPECTED_MESSAGES);
    expect(await listMenuRows(server)).toEqual(getExpectedMenuRows(LATER_PRICE_CENTS));
    expect(await listOrderIds(server, 'customerWithLostResponse')).toEqual([
      orders.lostResponseCard.id,
    ]);
    expect(await listOrderIds(server, 'customerWithLostRequest')).toEqual([]);
  });
});
