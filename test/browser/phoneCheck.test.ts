import { signIn } from '../support/client';
import { textsTo } from '../support/notices';
import { onlineDriver, orderAt } from '../support/orders';
import { openStore } from '../support/stores';
import { LOCATED } from './support/delivery';
import { expect, test } from './support/fixtures';
import { button, tab } from './support/locators';

const pollHandset = (phone, name) => expect.poll(async () => (await phone.read())[name]);

async function openPhoneCheck(phone) {
  await tab(phone, 'Profile').click();
  await phone.getByRole('button', { name: 'Is this phone ready?' }).click();
}

test('the dashboard warns of a failing check, and leads to its setting', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone((await openStore(server)).owner, { failingChecks: ['battery'] });
  await button(phone, 'Check this phone').click();
  await button(phone, 'Battery settings').click();
  await pollHandset(phone, 'lastSettingsPage').toBe('battery');
  expect(await phone.accessFaults()).toEqual([]);

  await phone.set({ failingChecks: [] });
  await phone.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(phone.getByText('The battery saver can close Huacal.')).toHaveCount(0);
});

test('a test order starts the service, rings after its delay, and stops', async ({
  server,
  openPhone,
}) => {
  const { owner, store } = await openStore(server);
  await owner.call('updateStore', { params: { id: store.id }, body: { isOpen: false } });
  const phone = await openPhone(owner);
  await phone.clock.install();
  await openPhoneCheck(phone);

  await button(phone, 'Start the test').click();
  await pollHandset(phone, 'keptAliveFor').toEqual(['listening']);
  await phone.clock.fastForward(15_000);
  await pollHandset(phone, 'ringing').toMatchObject({ title: 'Test order' });

  await phone.clock.fastForward(12_000);
  await pollHandset(phone, 'ringing').toBeNull();
  await pollHandset(phone, 'keptAliveFor').toEqual([]);
});

test('a blocked alarm does not cancel the SMS for a new order', async ({ server, openPhone }) => {
  const shop = await openStore(server);
  const phone = await openPhone(shop.owner, { failingChecks: ['alarmChannel'] });
  await expect(phone.getByText('The order alarm is turned off.')).toBeVisible();
  const orderRead = phone.waitForResponse(/\/orders\/[\w-]{36}$/);
  const { order } = await orderAt(server, 'placed', { shop });
  await orderRead;

  await server.advance(61);
  expect(JSON.stringify(textsTo(server, shop.owner.phone))).toContain(order.code);
});

test("a driver's approximate location fails the check", async ({ server, openPhone }) => {
  const phone = await openPhone(await onlineDriver(server), {
    ...LOCATED,
    isLocationPrecise: false,
  });
  await openPhoneCheck(phone);
  await expect(phone.getByText('even with the app closed').last()).toBeVisible();
  await button(phone, 'Continue').click();
  await button(phone, 'Open settings').click();
  await pollHandset(phone, 'settingsOpened').toBe(1);
});

test('an approximate location sets no pin', async ({ server, openPhone }) => {
  const phone = await openPhone(await signIn(server, { language: 'en' }), {
    isLocationPrecise: false,
  });
  await tab(phone, 'Profile').click();
  await phone.getByRole('button', { name: 'Addresses' }).click();
  await button(phone, 'Add address').click();
  await button(phone, 'My location').click();
  await expect(phone.getByText('Your location is approximate.')).toBeVisible();

  await button(phone, 'Save address').click();
  await expect(phone.getByText('Drag the map until the pin is on your door.')).toBeVisible();
});
