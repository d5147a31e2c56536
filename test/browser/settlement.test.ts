import { newPhone } from '../support/client';
import { paymentBecomes } from '../support/money';
import { operator } from '../support/operator';
import { onlineDriver, orderAt } from '../support/orders';
import { recordSettlement, writeSettlement } from '../support/settlement';
import { expect, test } from './support/fixtures';
import { button } from './support/locators';
import { field } from './support/menuEditor';

const openTab = (phone, name) => phone.getByRole('tab', { name }).click();

test('a new user reads the terms, accepts them by signing up, and finds Help', async ({
  server,
  openPhone,
}) => {
  const number = newPhone();
  const phone = await openPhone(null);
  await expect(phone.getByText('By continuing you accept the terms')).toBeVisible();
  await button(phone, 'Terms').click();
  await expect(phone.getByText('Cooperativa Huacal runs Huacal')).toBeVisible();
  await button(phone, 'Back').click();
  await field(phone, 'Phone number').fill(number);
  await button(phone, 'Continue').click();
  await phone.getByLabel('6-digit code').waitFor();
  await phone.getByLabel('6-digit code').fill(server.sms.read(number)[0].text.slice(0, 6));
  await field(phone, 'Name').fill('Chela Cruz');
  await button(phone, 'Continue').click();

  await openTab(phone, 'Profile');
  await button(phone, 'Help').click();
  await expect(button(phone, 'Call, +52 951 555 0100')).toBeVisible();
  await expect(phone.getByText('Portal de las Flores 4')).toBeVisible();
  expect((await operator(server, 'identity', number)).termsAcceptedAt).not.toBeNull();
});

test('a driver changes vehicle and corrects a mistyped CLABE', async ({ server, openPhone }) => {
  const driver = await onlineDriver(server, { vehicle: 'bike' });
  const phone = await openPhone(driver);
  await openTab(phone, 'Profile');
  await button(phone, 'Vehicle and bank, CLABE missing').click();
  await phone.getByRole('radio', { name: 'Motorbike' }).click();
  await field(phone, 'Plate').fill('n47-kp');
  await field(phone, 'CLABE').fill('002 010 07777777777 2');
  await button(phone, 'Save').click();
  await expect(phone.getByText('Check the 18 digits of the CLABE')).toBeVisible();

  await field(phone, 'CLABE').fill('002 010 07777777777 1');
  await expect(phone.getByText('Bank: BANAMEX')).toBeVisible();
  await button(phone, 'Save').click();
  await expect(phone.getByText('Details saved')).toBeVisible();
  expect((await driver.call('getDriver')).vehicle).toBe('motorbike');
  expect(await driver.call('getIdentity')).toMatchObject({
    plate: 'N47KP',
    clabe: '002010077777777771',
  });
});

test('the notification of a new CLABE opens Profile', async ({ server, openPhone }) => {
  const driver = await onlineDriver(server);
  const phone = await openPhone(driver);
  await driver.call('updateIdentity', { body: { clabe: '002010077777777771' } });
  const findNotification = async () =>
    (await phone.read()).notifications.find(({ notice }) => notice.kind === 'clabe_changed');
  await expect.poll(findNotification).toBeDefined();

  await phone.tapNotification((await findNotification()).id);

  await expect(phone.getByRole('button', { name: 'Vehicle and bank' })).toBeVisible();
});

test('a store sees how to pay until its payment is recorded', async ({ server, openPhone }) => {
  const { owner } = await orderAt(server, 'delivered');
  const phone = await openPhone(owner);
  await openTab(phone, 'Payouts');
  await expect(phone.getByText('at the next settlement')).toBeVisible();

  const {
    rows: [row],
  } = await writeSettlement(server);
  await expect(phone.getByText('Pay $10.00')).toBeVisible();
  await expect(phone.getByText(row.reference)).toBeVisible();
  await expect(phone.getByText(server.ctx.operator.clabe)).toBeVisible();

  await recordSettlement(server, [{ ...row, paid: '10' }]);
  await expect(phone.getByText('You paid Huacal')).toBeVisible();
  await expect(phone.getByText('Pay $10.00')).toBeHidden();
});

test('a store that is owed money is asked for its CLABE', async ({ server, openPhone }) => {
  const fixture = await orderAt(server, 'delivered', { paymentMethod: 'card' });
  await paymentBecomes(fixture, 'captured');
  const phone = await openPhone(fixture.owner);
  await openTab(phone, 'Payouts');

  await button(phone, 'Add my CLABE').click();
  await field(phone, 'CLABE').fill('002010077777777771');
  await button(phone, 'Save').click();

  await expect(phone.getByText('Huacal owes you')).toBeVisible();
  await expect(button(phone, 'Add my CLABE')).toBeHidden();
});
