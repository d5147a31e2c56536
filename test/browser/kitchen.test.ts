import { act, customerWithAddress, onlineDriver, orderAt, placeOrder } from '../support/orders';
import { openStore } from '../support/stores';
import { expect, sizes, test } from './support/fixtures';
import { button } from './support/locators';

const cardOf = (phone, order) => phone.getByRole('group', { name: `Order ${order.code}` });

test('acceptance 5: a placed order shows under New, rings and notifies', async ({
  server,
  openPhone,
}) => {
  const shop = await openStore(server);
  const kitchen = await openPhone(shop.owner);
  await expect(kitchen.getByText('No new orders')).toBeVisible();

  const order = await placeOrder(await customerWithAddress(server), shop, {
    lines: [{ product: shop.products[0], qty: 2, note: 'Sin cebolla' }],
  });

  const card = cardOf(kitchen, order);
  await expect(card).toContainText(/Mariana Ortiz.*Tacos al pastor.*Sin cebolla.*You get \$90\.00/);
  await expect(card.getByRole('timer', { name: '10 min left' })).toBeVisible();
  await expect(kitchen.getByRole('tab', { name: 'New, 1', selected: true })).toBeVisible();
  await expect.poll(kitchen.read).toMatchObject({
    ringing: expect.anything(),
    notifications: expect.arrayContaining([
      expect.objectContaining({ title: `New order #${order.code}` }),
    ]),
  });
  expect(await kitchen.accessFaults()).toEqual([]);
});

test('at 360×640, Accept of a three-line order is visible without scrolling', async ({
  server,
  openPhone,
}) => {
  const shop = await openStore(server);
  const [tacos, drink] = shop.products;
  const lines = [
    { product: tacos, qty: 2, note: 'Sin cebolla' },
    { product: tacos, qty: 1 },
    { product: drink, qty: 1 },
  ];
  await placeOrder(await customerWithAddress(server), shop, { lines });
  const kitchen = await openPhone(shop.owner, { size: sizes.small, language: 'es' });

  await expect(kitchen.getByRole('switch', { name: 'Tienda abierta' })).toBeVisible();
  const acceptBox = await button(kitchen, 'Aceptar · 20 min').boundingBox();
  const tabBox = await kitchen.getByRole('tab', { name: 'Menú' }).boundingBox();
  expect(acceptBox.y + acceptBox.height).toBeLessThanOrEqual(tabBox.y);
});

test('an order goes from New to Ready with its own minutes, extra time and a driver', async ({
  server,
  openPhone,
}) => {
  const { owner, customer, order } = await orderAt(server, 'placed');
  const kitchen = await openPhone(owner);
  const card = cardOf(kitchen, order);

  await card.getByRole('radio', { name: 'Other' }).click();
  await button(card, 'More: Prep minutes').click();
  await button(card, 'Accept · 25 min').click();
  await expect(kitchen.getByRole('tab', { name: 'Preparing, 1', selected: true })).toBeVisible();
  await expect(card).toContainText('Looking for a driver');

  await button(card, '+10 min').click();
  await expect(card.getByRole('timer', { name: '35 min left' })).toBeVisible();
  await button(card, 'Mark ready').click();
  await expect(kitchen.getByRole('tab', { name: 'Ready, 1', selected: true })).toBeVisible();
  expect(await act(customer, 'getOrder', order)).toMatchObject({
    status: 'ready',
    prepMinutes: 35,
  });

  const driver = await onlineDriver(server);
  await act(driver, 'claimOrder', order);
  await expect(card).toContainText(/Beto Ramírez.*hands you \$100\.00/);
  expect(await kitchen.accessFaults()).toEqual([]);
  await act(driver, 'pickUpOrder', order);
  await expect(kitchen.getByRole('heading', { name: 'On the way' })).toBeVisible();
  await act(driver, 'deliverOrder', order, { cashCollectedCents: order.totalCents });
  await expect(kitchen.getByText('No new orders')).toBeVisible();
});

test('the last card of a tab says why it leaves', async ({ server, openPhone }) => {
  const { owner, driver, order } = await orderAt(server, 'picked_up');
  const phone = await openPhone(owner);
  await expect(cardOf(phone, order)).toBeVisible();

  await Promise.all([
    phone.getByText(`#${order.code}: Delivered`).waitFor(),
    act(driver, 'deliverOrder', order, { cashCollectedCents: order.totalCents }),
  ]);

  await expect(phone.getByText('No new orders')).toBeVisible();
});

test('the stage tabs stay in view at the end of a long list', async ({ server, openPhone }) => {
  const { shop, owner, customer } = await orderAt(server, 'placed');
  const last = await placeOrder(customer, shop);
  const phone = await openPhone(owner, { size: sizes.small });

  await button(cardOf(phone, last), 'Reject').waitFor();
  await button(phone, 'Reject').last().scrollIntoViewIfNeeded();

  await expect(phone.getByRole('tab', { name: 'New, 2' })).toBeInViewport({ ratio: 1 });
});

test('a stage opens at its first order, however far the last stage was scrolled', async ({
  server,
  openPhone,
}) => {
  const { shop, owner, customer, order } = await orderAt(server, 'preparing');
  await orderAt(server, 'preparing', { shop });
  await placeOrder(customer, shop);
  await placeOrder(await customerWithAddress(server), shop);
  const phone = await openPhone(owner, { size: sizes.small });
  await button(phone, 'Reject').nth(1).scrollIntoViewIfNeeded();

  await phone.getByRole('tab', { name: 'Preparing, 2' }).click();

  await expect(cardOf(phone, order).getByText(`#${order.code}`)).toBeInViewport({ ratio: 1 });
});

test('the dashboard pauses and resumes the store', async ({ server, openPhone }) => {
  const { owner } = await openStore(server);
  const phone = await openPhone(owner, { size: sizes.small, language: 'es' });

  await button(phone, 'Pausar').click();
  await expect(phone.getByRole('switch', { name: 'Tienda en pausa' })).toBeVisible();
  expect((await owner.call('getOwnStore')).openNow).toBe(false);

  await button(phone, 'Reanudar').click();
  await expect(phone.getByRole('switch', { name: 'Tienda abierta' })).toBeVisible();
});

test('rejecting needs a reason', async ({ server, openPhone }) => {
  const { owner, customer, order } = await orderAt(server, 'placed');
  const kitchen = await openPhone(owner);
  await button(kitchen, 'Reject').click();
  await button(kitchen, 'Reject order').click();
  await expect(kitchen.getByText('Choose or write a reason.')).toBeVisible();

  await kitchen.getByRole('radio', { name: 'An item ran out' }).click();
  await button(kitchen, 'Reject order').click();
  await expect(kitchen.getByText('No new orders')).toBeVisible();
  expect((await act(customer, 'getOrder', order)).rejectReason).toBe('An item ran out');
});

test('with no signal the orders stay, the buttons wait, and missed orders arrive after', async ({
  server,
  openPhone,
}) => {
  const { shop, owner, customer, order } = await orderAt(server, 'placed');
  const kitchen = await openPhone(owner);
  const accept = button(cardOf(kitchen, order), 'Accept · 20 min');
  await expect(accept).toBeEnabled();

  await kitchen.set({ airplane: true });
  await expect(accept).toBeDisabled();
  await expect(kitchen.getByRole('switch')).toBeDisabled();
  const missed = await placeOrder(customer, shop);

  await kitchen.set({ airplane: false });
  await expect(cardOf(kitchen, missed)).toBeVisible();
  await expect(accept).toBeEnabled();
});

test('the owner reads why the store was closed, and opens it again', async ({
  server,
  openPhone,
}) => {
  const { shop, owner, customer } = await orderAt(server, 'placed');
  await placeOrder(customer, shop);
  const kitchen = await openPhone(owner);
  await expect(kitchen.getByRole('tab', { name: 'New, 2' })).toBeVisible();
  await server.advance(600);

  await expect(kitchen.getByText('Several orders in a row went unanswered')).toBeVisible();
  await kitchen.getByRole('switch', { name: 'Store closed' }).click();
  await expect(kitchen.getByRole('switch', { name: 'Store open' })).toBeChecked();
  expect((await owner.call('getOwnStore')).openNow).toBe(true);
});

test('a store reports a problem', async ({ server, openPhone }) => {
  const { owner, order } = await orderAt(server, 'preparing');
  const kitchen = await openPhone(owner);
  await button(kitchen, 'Report a problem').click();
  await button(kitchen, 'Send report').click();
  await expect(kitchen.getByText('Choose a reason.')).toBeVisible();

  await kitchen.getByRole('radio', { name: 'Something else' }).click();
  await button(kitchen, 'Send report').click();
  await expect(kitchen.getByText('Tell us what happened')).toBeVisible();
  await kitchen.getByRole('textbox', { name: 'Details' }).fill('Se fue la luz');
  await button(kitchen, 'Send report').click();
  await expect(cardOf(kitchen, order)).toContainText('Huacal has been told');
});
