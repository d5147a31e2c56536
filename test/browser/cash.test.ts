import { earningsOf, handOver, payAtPickup } from '../support/money';
import { operator } from '../support/operator';
import { act, orderAt } from '../support/orders';
import { LOCATED } from './support/delivery';
import { expect, test } from './support/fixtures';

const pressButton = (phone, name) => phone.getByRole('button', { name, exact: true }).click();
const openTab = (phone, name) => phone.getByRole('tab', { name }).click();

test('a new customer’s order is marked on the store’s card', async ({ server, openPhone }) => {
  const { owner } = await orderAt(server, 'placed');

  const phone = await openPhone(owner);

  await expect(phone.getByText('New customer')).toBeVisible();
});

test('a store confirms a payment at pickup, and the driver sees it', async ({
  server,
  openPhone,
}) => {
  const { owner, driver } = await orderAt(server, 'claimed');
  const driverPhone = await openPhone(driver, LOCATED);
  await openTab(driverPhone, 'Delivery');
  await expect(driverPhone.getByText('pay the store $100.00 now')).toBeVisible();
  const ownerPhone = await openPhone(owner);

  await ownerPhone.getByRole('tab', { name: 'Ready' }).click();
  await pressButton(ownerPhone, 'They paid me $100.00');
  await pressButton(ownerPhone, 'Yes, I have the cash');

  await expect(ownerPhone.getByText('The driver has paid you $100.00.')).toBeVisible();
  await expect(driverPhone.getByText('What you collect is yours.')).toBeVisible();
});

test('a driver confirms the store’s repayment at the return', async ({ server, openPhone }) => {
  const fixture = await orderAt(server, 'picked_up');
  await payAtPickup(fixture);
  await operator(server, 'cancel', fixture.order.code, '--reason', 'Dirección falsa');
  const ownerPhone = await openPhone(fixture.owner);
  await openTab(ownerPhone, 'Payouts');
  const debtCard = ownerPhone.getByRole('group', { name: 'You owe Beto Ramírez $100.00' });
  await expect(debtCard).toBeVisible();
  const driverPhone = await openPhone(fixture.driver, LOCATED);
  await openTab(driverPhone, 'Delivery');

  await pressButton(driverPhone, 'They paid me back');
  await pressButton(driverPhone, 'Yes, I have the cash');

  await expect(debtCard).toBeHidden();
  expect((await earningsOf(fixture.driver)).balanceCents).toBe(0);
});

test('a withdrawn handover stays in the history, beside a ruling', async ({
  server,
  openPhone,
}) => {
  const { driver, shop, owner } = await orderAt(server, 'delivered');
  const { id } = await act(owner, 'disputeHandover', await handOver(driver, shop, 5_000), {});
  await operator(server, 'settle-handover', id, '--received', '40', '--reason', 'Lo vi en video');
  await handOver(driver, shop, 600);
  const phone = await openPhone(driver, LOCATED);
  await openTab(phone, 'Earnings');

  await phone.getByRole('button', { name: 'I made a mistake' }).click();
  await pressButton(phone, 'Withdraw');
  await expect(phone.getByRole('group', { name: 'Cash held: $60.00' })).toBeVisible();

  await pressButton(phone, 'Cash history');
  await expect(phone.getByText('Withdrawn', { exact: true })).toBeVisible();
  await expect(phone.getByText('Huacal ruled that $40.00 reached the store.')).toBeVisible();
  await expect(phone.getByText('Lo vi en video')).toBeVisible();
});

test('an owner records cash from a suspended driver', async ({ server, openPhone }) => {
  const { driver, owner } = await orderAt(server, 'delivered');
  await operator(server, 'suspend', driver.id, '--reason', 'Fraude');
  const phone = await openPhone(owner);
  await openTab(phone, 'Payouts');

  await pressButton(phone, 'Record cash from Beto Ramírez');
  await phone.getByRole('textbox', { name: 'How much' }).fill('60');
  await pressButton(phone, 'I have the cash');

  await expect(phone.getByRole('group', { name: 'With drivers: $40.00' })).toBeVisible();
});
