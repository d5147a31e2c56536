import { act, orderAt } from '../support/orders';
import { expect, test } from './support/fixtures';
import { openTracking, step } from './support/tracking';

const tokensOn = async phone => JSON.parse((await phone.stored())['phone/test/secrets/tokens']);

test('after an outage that outlasts its token, the app shows what it missed', async ({
  server,
  openPhone,
}) => {
  const { customer, owner, order } = await orderAt(server, 'preparing');
  const phone = await openTracking(openPhone, customer);
  await expect(step(phone, 'Ready, pending')).toBeVisible();
  const refreshes = [];
  phone.on(
    'response',
    answer => answer.url().endsWith('/auth/refresh') && refreshes.push(answer.status()),
  );

  await server.stop();
  const banner = phone.getByRole('status').filter({ hasText: 'cannot reach Huacal' });
  await expect(banner).toBeVisible();
  server.clock.advance((server.ctx.rules.accessTokenMinutes + 1) * 60);
  await server.start();
  await act(owner, 'readyOrder', order);

  await expect(step(phone, /^Ready, \d/)).toBeVisible();
  await expect(banner).toBeHidden();
  expect(refreshes).toEqual([200]);
});

test('an active order opens after a restart with no signal, and cannot be cancelled there', async ({
  server,
  openPhone,
}) => {
  const { customer, owner, order } = await orderAt(server, 'placed');
  const phone = await openTracking(openPhone, customer);
  await expect.poll(async () => JSON.stringify(await phone.stored())).toContain(order.code);

  await phone.set({ airplane: true });
  await phone.reload();
  await phone.getByRole('tab', { name: 'Orders' }).click();
  await phone.getByRole('button', { name: 'Track', exact: true }).click();
  await expect(phone.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Cancel order' })).toBeDisabled();

  await act(owner, 'acceptOrder', order, { prepMinutes: 15 });
  await phone.set({ airplane: false });
  await expect(step(phone, /^Preparing, \d/)).toBeVisible();
});

test('a sign-in that the server ends leaves the phone at once', async ({ server, openPhone }) => {
  const { customer } = await orderAt(server, 'placed');
  const phone = await openTracking(openPhone, customer);
  const { refreshToken } = await tokensOn(phone);
  await customer.call('signOut', { body: { refreshToken } });

  await expect(phone.getByRole('textbox', { name: 'Phone number' })).toBeVisible();
  expect(Object.keys(await phone.stored())).toEqual(['phone/test/secrets/deviceKey']);
});

test('a tap on a notification switches to the role that it is for', async ({
  server,
  openPhone,
}) => {
  const { shop, owner } = await orderAt(server, 'preparing');
  const phone = await openPhone(owner);
  await phone.getByRole('tab', { name: 'Profile' }).click();
  await phone.getByRole('tab', { name: 'Customer' }).click();
  await expect(phone.getByRole('tab', { name: 'Home' })).toBeVisible();

  const { order } = await orderAt(server, 'placed', { shop });
  const shown = async () =>
    (await phone.read()).notifications.find(({ notice }) => notice.orderId === order.id);
  await expect.poll(shown).toBeDefined();
  await phone.tapNotification((await shown()).id);
  await expect(phone.getByRole('group', { name: `Order ${order.code}` })).toBeVisible();
});
