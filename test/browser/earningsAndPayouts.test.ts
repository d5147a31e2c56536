import { earningsOf, handOver, openProblemsWith } from '../support/money';
import { operator } from '../support/operator';
import { act, orderAt } from '../support/orders';
import { NO_NEW_ACCOUNT_LIMITS } from '../support/server';
import { LOCATED } from './support/delivery';
import { expect, test } from './support/fixtures';

const figure = (within, name) => within.getByRole('group', { name, exact: true });
const press = (phone, name) => phone.getByRole('button', { name }).click();

async function openAt(openPhone, person, tab) {
  const phone = await openPhone(person, LOCATED);
  await phone.getByRole('tab', { name: tab }).click();
  return phone;
}

test('a driver hands over part of the cash, once, and the store confirms it', async ({
  server,
  openPhone,
}) => {
  Object.assign(server.ctx.rules, NO_NEW_ACCOUNT_LIMITS);
  const { driver, owner } = await orderAt(server, 'delivered', { subtotalCents: 150_000 });
  const owners = await openPhone(owner);
  const drivers = await openAt(openPhone, driver, 'Earnings');
  await press(drivers, 'Hand over cash to Taquería Doña Lupe');
  const amount = drivers.getByRole('textbox', { name: 'How much' });
  await expect(amount).toHaveValue('$1,500.00');
  await amount.fill('1600');
  await press(drivers, 'I handed it over');
  await expect(drivers.getByText('Enter between $0.01 and $1,500.00.')).toBeVisible();

  await amount.fill('$1,250.50');
  const loseAnswer = route => route.fetch().then(() => route.fulfill({ status: 502 }));
  await drivers.route('**/handovers/*', loseAnswer, { times: 1 });
  await press(drivers, 'I handed it over');
  await expect(drivers.getByRole('dialog').getByRole('alert')).toContainText(/connect|reach/i);
  await press(drivers, 'I handed it over');
  await expect(drivers.getByRole('dialog')).toBeHidden();
  await expect(drivers.getByText('Awaiting store')).toBeVisible();
  expect((await earningsOf(driver)).handovers).toHaveLength(1);

  await owners.getByRole('tab', { name: 'Payouts, 1' }).click();
  await expect(figure(owners, 'Beto Ramírez says they handed you $1,250.50')).toBeVisible();
  await press(owners, 'Received');

  await expect(drivers.getByText('Awaiting store')).toBeHidden();
  await expect(figure(drivers, 'Cash held: $249.50').last()).toBeVisible();
  await expect(figure(owners, 'With drivers: $249.50')).toBeVisible();
  await expect(owners.getByRole('button', { name: 'Received' })).toBeHidden();
});

test('a store disputes a handover, and both see the operator settle it', async ({
  server,
  openPhone,
}) => {
  const { driver, owner, shop } = await orderAt(server, 'delivered', { subtotalCents: 20_000 });
  const handover = await handOver(driver, shop, 20_000);
  const owners = await openAt(openPhone, owner, 'Payouts');
  const drivers = await openAt(openPhone, driver, 'Earnings');

  await press(owners, 'Dispute');
  await owners.getByRole('textbox', { name: 'What happened?' }).fill('Solo me dio $150');
  await press(owners, 'Tell Huacal');
  await expect(drivers.getByText('Solo me dio $150')).toBeVisible();
  await expect(figure(owners, 'With drivers: $200.00')).toBeVisible();
  expect(await openProblemsWith(server, handover)).toEqual(['handover_disputed']);

  await operator(server, 'settle-handover', handover.id, '--received', '150');
  await expect(figure(owners, 'With drivers: $50.00')).toBeVisible();
  await expect(figure(drivers, 'Cash held: $50.00')).toBeVisible();
});

test('Payouts adds up by day and method, follows a payout, and opens with no signal', async ({
  server,
  openPhone,
}) => {
  server.clock.set('2031-03-04T13:00:00-06:00');
  const { shop, owner } = await orderAt(server, 'delivered', { subtotalCents: 10_000 });
  server.clock.set('2031-03-05T13:00:00-06:00');
  const phone = await openAt(openPhone, owner, 'Payouts');
  await expect(figure(phone, 'You owe Huacal: $10.00')).toBeVisible();
  expect(await phone.accessFaults()).toEqual([]);

  await orderAt(server, 'delivered', { shop, subtotalCents: 20_000, paymentMethod: 'card' });
  for (const name of ['Net: $270.00', 'Commission: -$30.00', 'Card: $180.00', 'Cash: $90.00']) {
    await expect(figure(phone, name)).toBeVisible();
  }
  await expect(
    figure(figure(phone, 'Tue, Mar 4: $90.00'), 'Sales: Card $0.00, Cash $100.00'),
  ).toBeVisible();
  await operator(server, 'record-payout', shop.store.id, '150', '--note', 'SPEI 448120');
  await expect(figure(phone, 'Huacal owes you: $20.00')).toBeVisible();

  await phone.getByRole('tab', { name: 'Day' }).click();
  await expect(figure(phone, 'Net: $180.00')).toBeVisible();
  await press(phone, 'Earlier period');
  await expect(figure(phone, 'Net: $90.00')).toBeVisible();
  await press(phone, 'Earlier period');
  await expect(phone.getByRole('heading', { name: 'No sales in this period' })).toBeVisible();

  await expect.poll(async () => JSON.stringify(await phone.stored())).toContain('SPEI 448120');
  await phone.set({ airplane: true });
  await phone.reload();
  await phone.getByRole('tab', { name: 'Payouts' }).click();
  await expect(figure(phone, 'Net: $270.00')).toBeVisible();
  await press(phone, 'Earlier period');
  await expect(phone.getByRole('button', { name: 'Try again' })).toBeVisible();
});

test('a driver shares last week’s statement, with the time worked on each order', async ({
  server,
  openPhone,
}) => {
  server.clock.set('2031-03-07T23:50:00-06:00');
  const { driver, order } = await orderAt(server, 'picked_up', {
    paymentMethod: 'card',
    tipCents: 1250,
  });
  server.clock.advance(25 * 60);
  await act(driver, 'deliverOrder', order, {});
  server.clock.set('2031-03-10T09:00:00-06:00');
  const phone = await openAt(openPhone, driver, 'Earnings');
  await expect(phone.getByRole('heading', { name: 'No deliveries yet today' })).toBeVisible();

  await phone.getByRole('tab', { name: 'Week' }).click();
  await press(phone, 'Earlier period');
  await expect(
    phone.getByRole('img', { name: 'Earnings by day. Fri, Mar 7: $42.50' }),
  ).toBeVisible();
  expect(await phone.accessFaults()).toEqual([]);
  await press(phone, 'Share weekly statement');

  await expect.poll(async () => (await phone.read()).shared).toHaveLength(1);
  expect((await phone.read()).shared[0].text.split('\n')).toEqual([
    'Huacal · Weekly statement',
    'Beto Ramírez',
    'Mon, Mar 3 – Sun, Mar 9, 2031',
    '',
    'Fri, Mar 7',
    `0:15 #${order.code} Taquería Doña Lupe · 25 min · Fee $30.00 + tip $12.50`,
    '',
    '1 delivery',
    'Time worked: 25 min',
    'Fees: $30.00',
    'Tips: $12.50',
    'Earned: $42.50',
    '',
    expect.stringContaining('As of Mar 10, 2031, 9:0'),
    'Huacal owes you: $42.50',
    'Cash held: $0.00',
  ]);
});
