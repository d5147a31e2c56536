import { textsTo } from '../support/notices';
import { operator } from '../support/operator';
import { act, beside, customerWithAddress, onlineDriver, orderAt } from '../support/orders';
import { openStore } from '../support/stores';
import { expect, test } from './support/fixtures';
import { openTracking, step } from './support/tracking';

const state = (phone, name) => expect.poll(async () => (await phone.read())[name]);
const shownKinds = phone =>
  expect.poll(async () =>
    (await phone.read()).notifications.flatMap(({ notice }) => (notice.orderId ? notice.kind : [])),
  );

async function tap(phone, kind) {
  await shownKinds(phone).toContain(kind);
  const { notifications } = await phone.read();
  await phone.tapNotification(notifications.find(({ notice }) => notice.kind === kind).id);
}

async function switchToCustomer(phone) {
  await phone.getByRole('tab', { name: 'Profile' }).click();
  await phone.getByRole('tab', { name: 'Customer' }).click();
  await expect(phone.getByRole('tab', { name: 'Home' })).toBeVisible();
}

test('the alarm rings until no order is new, on every phone and in any role', async ({
  server,
  openPhone,
}) => {
  const shop = await openStore(server);
  const phones = [await openPhone(shop.owner), await openPhone(shop.owner)];
  await switchToCustomer(phones[1]);
  const allRing = ringing =>
    Promise.all(phones.map(each => state(each, 'ringing').toEqual(ringing)));
  await allRing(null);

  const { order } = await orderAt(server, 'placed', { shop });
  await orderAt(server, 'placed', { shop });
  await allRing(expect.objectContaining({ title: '2 orders await your answer' }));

  await tap(phones[1], 'order_placed');
  await phones[1]
    .getByRole('group', { name: `Order ${order.code}` })
    .getByRole('button', { name: /^Accept/ })
    .click();
  await allRing(expect.objectContaining({ title: 'An order awaits your answer' }));

  await server.advance(601);
  await allRing(null);
  await state(phones[0], 'chimes').toEqual([]);
});

test('a phone that lost its signal stops ringing at the deadline', async ({
  server,
  openPhone,
}) => {
  const { owner } = await orderAt(server, 'placed');
  const phone = await openPhone(owner);
  await phone.clock.install();
  await phone.reload();
  await state(phone, 'ringing').not.toBeNull();
  await phone.set({ airplane: true });
  await phone.clock.fastForward('10:05');
  await state(phone, 'ringing').toBeNull();
});

test('a cancellation sounds in the kitchen, and stays until dismissed', async ({
  server,
  openPhone,
}) => {
  const { owner, order } = await orderAt(server, 'preparing');
  const [grill, away] = [await openPhone(owner), await openPhone(owner)];
  await state(away, 'keptAliveFor').toEqual(['listening']);
  await away.set({ airplane: true });
  const warning = phone => phone.getByRole('alert').filter({ hasText: order.code });

  await operator(server, 'cancel', order.code, '--reason', 'The customer called');
  await state(grill, 'chimes').toHaveLength(1);
  await expect(warning(grill)).toHaveText(/Order cancelled.*The customer called.*2×\sTacos/s);

  await grill.reload();
  await warning(grill).getByRole('button').click();
  await grill.reload();
  await expect(grill.getByRole('tab', { name: /^New/ })).toBeVisible();
  await expect(warning(grill)).toBeHidden();

  await away.set({ airplane: false });
  await state(away, 'chimes').toHaveLength(1);
  await expect(warning(away)).toBeVisible();
});

test('alerts follow the account, not the phone', async ({ server, openPhone }) => {
  const { shop, owner, order } = await orderAt(server, 'placed');
  const next = await customerWithAddress(server, { name: 'Julián Vega' });
  const phone = await openPhone(owner);
  await state(phone, 'ringing').not.toBeNull();

  await phone.getByRole('tab', { name: 'Profile' }).click();
  await phone.getByRole('button', { name: 'Sign out' }).click();
  await phone.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await phone.getByRole('textbox').fill(next.phone);
  await phone.getByRole('button', { name: 'Continue' }).click();
  await expect.poll(() => server.sms.read(next.phone)).toHaveLength(2);
  await phone
    .getByRole('textbox', { name: /code/i })
    .fill(server.sms.read(next.phone)[0].text.slice(0, 6));
  await expect(phone.getByRole('tab', { name: 'Home' })).toBeVisible();
  await state(phone, 'keptAliveFor').toEqual([]);

  // His own order shows that the phone is listening, and to whom.
  await orderAt(server, 'placed', { shop });
  await orderAt(server, 'preparing', { shop, customer: next });
  await shownKinds(phone).toEqual(['order_accepted']);
  await state(phone, 'ringing').toBeNull();
  expect(JSON.stringify(await phone.stored())).not.toMatch(
    new RegExp([order.id, order.code, owner.phone.slice(1), 'Mariana'].join('|')),
  );
});

test('a notice is shown once, across a gap and a restart, and its tap opens the order', async ({
  server,
  openPhone,
}) => {
  const { customer, owner, order } = await orderAt(server, 'placed');
  const driver = await onlineDriver(server);
  const phone = await openPhone(customer);
  await state(phone, 'keptAliveFor').toEqual(['listening']);
  await act(owner, 'acceptOrder', order, { prepMinutes: 20 });
  await shownKinds(phone).toEqual(['order_accepted']);

  await phone.set({ airplane: true });
  await act(owner, 'readyOrder', order);
  await act(driver, 'claimOrder', order);
  await act(driver, 'pickUpOrder', order);
  await phone.set({ airplane: false });
  const all = ['order_accepted', 'order_ready', 'driver_assigned', 'order_picked_up'];
  await shownKinds(phone).toEqual(all);

  await phone.reload();
  await act(driver, 'sendMessage', order, { body: 'On my way' });
  await shownKinds(phone).toEqual([...all, 'chat_message']);
  await tap(phone, 'order_picked_up');
  await expect(step(phone, /^On its way, \d/)).toBeVisible();
  await server.advance(61);
  expect(textsTo(server, customer.phone)).toEqual([]);

  await act(driver, 'deliverOrder', order, { cashCollectedCents: order.totalCents });
  await state(phone, 'keptAliveFor').toEqual([]);
});

test('with push refused, the open screen still updates and leads to Settings', async ({
  server,
  openPhone,
}) => {
  const { customer, owner, order } = await orderAt(server, 'placed');
  const phone = await openTracking(openPhone, customer, { answers: { notifications: 'blocked' } });
  await expect(step(phone, 'Preparing, pending')).toBeVisible();

  await act(owner, 'acceptOrder', order, { prepMinutes: 20 });
  await expect(phone.getByText(`Order accepted #${order.code}`)).toBeVisible();
  await expect(step(phone, /^Preparing, \d/)).toBeVisible();
  await shownKinds(phone).toEqual([]);

  await phone.getByRole('button', { name: 'Open Settings' }).click();
  await state(phone, 'settingsOpened').toBe(1);
  await phone.set({ answers: {} });
  await phone.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(phone.getByText('Notifications are off')).toBeHidden();
  await expect.poll(() => server.ctx.db.rows('select from push_tokens')).toHaveLength(1);
  await act(owner, 'readyOrder', order);
  await shownKinds(phone).toEqual(['order_ready']);
});

test("a driver's position goes every 10 s online and 5 s on a delivery, in any role, until offline", async ({
  server,
  openPhone,
}) => {
  const driver = await onlineDriver(server);
  const phone = await openPhone(driver, { asked: ['location', 'backgroundLocation'] });
  let reports = 0;
  phone.on('websocket', socket =>
    socket.on('framesent', ({ payload }) => (reports += payload.includes('driver:position'))),
  );
  await phone.clock.install();
  await phone.reload();
  await switchToCustomer(phone);
  await state(phone, 'keptAliveFor').toContain('location');

  async function expectReportsIn20Seconds(count, position) {
    await phone.clock.pauseAt(await phone.evaluate(() => Date.now() + 3_000));
    await phone.set({ position });
    reports = 0;
    await phone.clock.runFor(20_000);
    await expect.poll(() => driver.call('getDriver')).toMatchObject(position);
    await expect.poll(() => reports).toBe(count);
    await phone.clock.resume();
  }
  await expectReportsIn20Seconds(2, beside(server.ctx.town.center, 900));
  const { order } = await orderAt(server, 'claimed', { driver });
  await phone.reload();
  await expect.poll(async () => JSON.stringify(await phone.stored())).toContain('Hidalgo 214');
  await expectReportsIn20Seconds(4, beside(server.ctx.town.center, 400));

  await act(driver, 'releaseOrder', order);
  await orderAt(server, 'ready');
  await server.runJobs();
  await tap(phone, 'offer_nearby');
  await phone.getByRole('switch', { name: 'You are online' }).click();
  await state(phone, 'locationWatchers').toBe(0);
  await state(phone, 'keptAliveFor').toEqual([]);
});
