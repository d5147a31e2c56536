import { handOver } from '../support/money';
import { act, customerWithAddress, onlineDriver, orderAt } from '../support/orders';
import { addStaff } from '../support/staff';
import { openStore } from '../support/stores';
import { callFromDelivery } from './support/call';
import { LOCATED } from './support/delivery';
import { expect, test } from './support/fixtures';
import { button, ordersOf, storeCard } from './support/shopping';
import { aimAt, WITH_MOTION } from './support/taps';

const DOUBLE_TAP_MS = 250;

const getTab = (phone, name) => phone.getByRole('tab', { name });
const getCard = (phone, order) => phone.getByRole('group', { name: `Order ${order.code}` });

/** The second tap comes after `result` of the first is on screen. The clock stays stopped. */
async function doubleTap(phone, control, result, intervalMs = DOUBLE_TAP_MS) {
  const finger = await aimAt(phone, control);
  await finger.tapAfter(0);
  await finger.waitFor(result);
  await finger.tapAfter(intervalMs);
  await phone.clock.runFor(1);
}

async function createTwoOrders(server, stage) {
  const { order: first, ...fixture } = await orderAt(server, stage);
  const { shop, customer, driver } = fixture;
  await server.advance(5);
  const { order: second } = await orderAt(server, stage, { shop, customer, driver });
  return { ...fixture, first, second };
}

async function openStoreMenu(server, openPhone) {
  await openStore(server);
  const customer = await customerWithAddress(server);
  const phone = await openPhone(customer, WITH_MOTION);
  await storeCard(phone).click();
  return { customer, phone };
}

test("a double tap on the Cart's Continue places no order", async ({ server, openPhone }) => {
  const { customer, phone } = await openStoreMenu(server, openPhone);
  await button(phone, 'Add Tacos al pastor').click();
  await button(phone, 'View cart').click();
  const placeOrder = phone.getByRole('button', { name: 'Place order', disabled: false });

  await doubleTap(phone, button(phone, 'Continue'), placeOrder);

  await expect(placeOrder).toBeVisible();
  expect(await ordersOf(customer)).toEqual([]);
});

test('quick taps on Add and the plus that replaces it all count', async ({ server, openPhone }) => {
  const { phone } = await openStoreMenu(server, openPhone);
  const finger = await aimAt(phone, button(phone, 'Add Tacos al pastor'));

  for (const total of ['$50', '$100', '$150']) {
    await finger.tapAfter(120);
    await finger.waitFor(button(phone, 'View cart').filter({ hasText: total }));
  }
});

test('a double tap that opens a sheet does not close it', async ({ server, openPhone }) => {
  const { phone } = await openStoreMenu(server, openPhone);
  const sheet = phone.getByRole('dialog');

  await doubleTap(phone, button(phone, /hours/i), sheet, 100);

  await phone.clock.runFor(1000);
  await expect(sheet).toBeVisible();
});

for (const [stage, label, reason] of [
  ['placed', 'Accept', 'Preparing'],
  ['preparing', 'Mark ready', 'Ready'],
]) {
  test(`a double tap on ${label} leaves the next order alone`, async ({ server, openPhone }) => {
    const { owner, first, second } = await createTwoOrders(server, stage);
    const phone = await openPhone(owner, WITH_MOTION);
    const removedCard = phone.getByText(`#${first.code}: ${reason}`);

    await doubleTap(phone, button(getCard(phone, first), label), removedCard);

    await phone.clock.runFor(1500);
    await expect(removedCard).toBeHidden();
    expect((await act(owner, 'getOrder', second)).status).toBe(stage);
  });
}

test('+10 min twice, 700 ms apart, delays only the tapped order', async ({ server, openPhone }) => {
  const { owner, first, second } = await createTwoOrders(server, 'preparing');
  const phone = await openPhone(owner, WITH_MOTION);
  const card = getCard(phone, first);
  const extend = card.getByRole('button', { name: '+10 min', disabled: false });
  const extendedCard = card
    .filter({ has: phone.getByRole('timer', { name: '30 min left' }) })
    .getByRole('button', { name: '+10 min', disabled: false });

  await doubleTap(phone, extend, extendedCard, 700);

  await expect.poll(() => act(owner, 'getOrder', first)).toMatchObject({ prepMinutes: 40 });
  expect(await act(owner, 'getOrder', second)).toMatchObject({ prepMinutes: 20 });
});

test('a control that a banner has just moved ignores a tap, then accepts one', async ({
  server,
  openPhone,
}) => {
  const { owner, customer, first, second } = await createTwoOrders(server, 'placed');
  const phone = await openPhone(owner, WITH_MOTION);
  const chip = getCard(phone, first).getByRole('radio', { name: '15 min' });
  const finger = await aimAt(phone, chip);
  await act(customer, 'cancelOrder', second);
  await finger.waitFor(button(phone, 'Dismiss'));

  await phone.clock.runFor(DOUBLE_TAP_MS);
  await chip.click();
  await expect(chip).not.toBeChecked();

  await phone.clock.runFor(DOUBLE_TAP_MS);
  await chip.click();
  await expect(chip).toBeChecked();
});

test('Accept 1.5 s after a rival claims no other order', async ({ server, openPhone }) => {
  const { first, second } = await createTwoOrders(server, 'ready');
  const rival = await onlineDriver(server);
  const phone = await openPhone(await onlineDriver(server), { ...WITH_MOTION, ...LOCATED });
  const topLabel = await phone
    .getByRole('group', { name: /^Order/ })
    .first()
    .getAttribute('aria-label');
  const finger = await aimAt(phone, button(phone, 'Accept').first());
  const reason = phone.getByText('Taken by another driver');
  await act(rival, 'claimOrder', topLabel.includes(first.code) ? first : second);
  await finger.waitFor(reason);

  await finger.tapAfter(1500);

  await phone.clock.runFor(1);
  await expect(reason).toBeVisible();
  await expect(button(phone, 'Accept')).toBeEnabled();
});

test('a double tap on Received confirms one handover', async ({ server, openPhone }) => {
  const { owner, driver, shop } = await orderAt(server, 'delivered');
  await handOver(driver, shop, 4000);
  await handOver(driver, shop, 4000);
  const phone = await openPhone(owner, WITH_MOTION);
  await getTab(phone, 'Payouts').click();

  await doubleTap(
    phone,
    button(phone, 'Received').first(),
    phone.getByText('Handover of $40.00 settled'),
  );

  await expect(button(phone, 'Received')).toBeEnabled();
  await expect(getTab(phone, 'Payouts, 1')).toBeVisible();
});

test("a handover that the owner confirms says so on the staff's phone", async ({
  server,
  openPhone,
}) => {
  const { owner, driver, shop } = await orderAt(server, 'delivered');
  const handover = await handOver(driver, shop, 4000);
  const phone = await openPhone(await addStaff(server, shop));
  await getTab(phone, 'Cash').click();
  const finger = await aimAt(phone, button(phone, 'Received'));

  await act(owner, 'confirmHandover', handover);

  await finger.waitFor(phone.getByText('Handover of $40.00 settled'));
});

test('a double tap in the sold-out list restocks one product', async ({ server, openPhone }) => {
  const products = ['Mole', 'Pozole'].map(name => ({ name, priceCents: 5000, available: false }));
  const { owner } = await openStore(server, { products });
  const phone = await openPhone(owner, WITH_MOTION);
  const getSwitch = name => phone.getByRole('switch', { name: `Available: ${name}` });
  await getTab(phone, 'Menu').click();
  await phone.getByRole('radio', { name: 'Sold out' }).click();

  await doubleTap(phone, getSwitch('Mole'), phone.getByText('Back on sale'));

  await phone.clock.runFor(1500);
  await expect(getSwitch('Mole')).toBeHidden();
  await expect(getSwitch('Pozole')).not.toBeChecked();
});

test('a double tap sends a quick phrase once', async ({ server, openPhone }) => {
  const { driver } = await orderAt(server, 'picked_up');
  const phone = await openPhone(driver, { ...WITH_MOTION, ...LOCATED });
  await getTab(phone, /^Delivery/).click();
  await button(phone, /^Chat/).click();
  const chip = button(phone, /^Send.*outside/);
  const occurrences = phone.getByText(await chip.innerText());

  await doubleTap(phone, chip, occurrences.nth(1));

  await expect(occurrences).toHaveCount(2);
});

test('a double tap on Answer leaves the speaker off', async ({ server, openPhone }) => {
  const { customer, driver } = await orderAt(server, 'picked_up');
  const phone = await openPhone(customer, WITH_MOTION);
  await callFromDelivery(await openPhone(driver, LOCATED), 'customer');
  const speaker = phone.getByRole('switch', { name: 'Speaker' });

  await doubleTap(phone, button(phone, 'Answer'), speaker);

  await expect(speaker).not.toBeChecked();
});
