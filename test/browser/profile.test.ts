import { decideOnDriver } from '@huacal/server/accounts/driverApproval';
import { signIn } from '../support/client';
import { customerWithAddress, onlineDriver, orderAt } from '../support/orders';
import { openStore } from '../support/stores';
import { expect, test } from './support/fixtures';
import { button } from './support/locators';

const tab = (phone, name) => phone.getByRole('tab', { name });
const dialog = phone => phone.getByRole('dialog');

async function openProfile(openPhone, person) {
  const phone = await openPhone(person);
  await tab(phone, 'Profile').click();
  return phone;
}

test('acceptance 12: deletion signs out, and the number then starts a new account', async ({
  server,
  openPhone,
}) => {
  const customer = await customerWithAddress(server);
  const phone = await openProfile(openPhone, customer);
  await button(phone, 'Request data deletion').click();
  await button(dialog(phone), 'Delete').click();

  await phone.getByRole('textbox', { name: 'Phone number' }).fill(customer.phone);
  await expect(phone.getByText('You are signed out')).toBeHidden();
  expect(Object.keys(await phone.stored())).toEqual(['phone/test/secrets/deviceKey']);
  await button(phone, 'Continue').click();
  const code = phone.getByRole('textbox', { name: '6-digit code' });
  await expect(code).toBeVisible();
  await code.fill(server.sms.read(customer.phone)[0].text);
  await expect(phone.getByRole('textbox', { name: 'Name' })).toHaveValue('');
  expect((await signIn(server, { phone: customer.phone })).id).not.toBe(customer.id);
});

test('an active order blocks deletion, even one placed while the question is open', async ({
  server,
  openPhone,
}) => {
  const customer = await customerWithAddress(server);
  const phone = await openProfile(openPhone, customer);
  await button(phone, 'Request data deletion').click();
  await expect(dialog(phone)).toContainText('Delete your data?');
  await orderAt(server, 'placed', { customer });
  await button(dialog(phone), 'Delete').click();
  await expect(dialog(phone)).toContainText('You have an active order');

  await button(dialog(phone), 'Close').click();
  await button(phone, 'Request data deletion').click();
  await expect(dialog(phone).getByRole('button')).toHaveText(['Close']);
});

test('someone who owes money is told before deleting', async ({ server, openPhone }) => {
  const { driver } = await orderAt(server, 'delivered', { subtotalCents: 20_000 });
  const phone = await openProfile(openPhone, driver);
  await button(phone, 'Request data deletion').click();
  await expect(dialog(phone)).toContainText('Money is still owed');
  await expect(dialog(phone)).toContainText('You owe $200.00');
  await expect(dialog(phone)).toContainText('30 days at most');
  await button(dialog(phone), 'Delete anyway').click();
  await expect(phone.getByRole('textbox', { name: 'Phone number' })).toBeVisible();
  await expect(driver.call('getMe')).rejects.toMatchObject({ status: 401 });
});

test('a deletion cannot be cancelled once sent, and a lost response still reports it', async ({
  server,
  openPhone,
}) => {
  const phone = await openProfile(openPhone, await signIn(server));
  await button(phone, 'Request data deletion').click();
  await expect(dialog(phone)).toContainText('Delete your data?');
  const pendingRoutes = [];
  await phone.route('**/me/deletion', route => pendingRoutes.push(route));
  await button(dialog(phone), 'Delete').click();
  await expect(button(dialog(phone), 'Cancel')).toBeDisabled();

  await expect.poll(() => pendingRoutes.length).toBe(1);
  await pendingRoutes[0].fetch();
  await pendingRoutes[0].fulfill({ status: 502 });
  await expect(phone.getByText('Your data was deleted')).toBeVisible();
});

test.describe('with DELETION_DAYS at 7', () => {
  test.use({ serverOptions: { rules: { deletionDays: 7 } } });

  test('the deletion dialog states that limit', async ({ server, openPhone }) => {
    const phone = await openProfile(openPhone, (await orderAt(server, 'delivered')).driver);
    await button(phone, 'Request data deletion').click();
    await expect(dialog(phone)).toContainText('7 days at most');
  });
});

for (const airplane of [false, true]) {
  test(`signing out ${airplane ? 'offline' : 'online'} leaves nothing of the account`, async ({
    server,
    openPhone,
  }) => {
    const { owner } = await orderAt(server, 'placed');
    const phone = await openProfile(openPhone, owner);
    await expect.poll(async () => (await phone.read()).ringing).not.toBeNull();
    await expect.poll(async () => JSON.stringify(await phone.stored())).toContain(owner.phone);
    const { refreshToken } = JSON.parse((await phone.stored())['phone/test/secrets/tokens']);

    await phone.set({ airplane });
    await button(phone, 'Sign out').click();
    await button(dialog(phone), 'Sign out').click();

    await expect(phone.getByRole('textbox', { name: 'Phone number' })).toBeVisible();
    await expect
      .poll(phone.read)
      .toMatchObject({ ringing: null, keptAliveFor: [], notifications: [] });
    expect(JSON.stringify(await phone.stored())).not.toContain(owner.phone);

    // An offline sign-out waits in the Keychain until the server has it.
    await phone.set({ airplane: false });
    await expect
      .poll(async () => Object.keys(await phone.stored()))
      .toEqual(['phone/test/secrets/deviceKey']);
    const refresh = () => owner.call('refreshTokens', { body: { refreshToken } });
    await expect.poll(() => refresh().catch(refusal => refusal.status)).toBe(401);
  });
}

test('name and e-mail are saved, and typed text is not lost without a question', async ({
  server,
  openPhone,
}) => {
  const person = await signIn(server);
  const phone = await openProfile(openPhone, person);
  expect(await phone.accessFaults()).toEqual([]);
  await phone.getByRole('button', { name: 'Name and e-mail' }).click();
  await phone.getByRole('textbox', { name: 'Name' }).fill('Ñusta Pérez');
  await phone.getByRole('textbox', { name: 'E-mail' }).fill(' Nusta@Example.COM ');
  await button(phone, 'Back').click();
  await button(phone, 'Keep editing').click();
  await button(phone, 'Save').click();

  await expect(phone.getByRole('heading', { name: 'Ñusta Pérez' })).toBeVisible();
  expect(await person.call('getMe')).toMatchObject({
    name: 'Ñusta Pérez',
    email: 'nusta@example.com',
  });
});

test('a language chosen offline outlasts a restart and reaches the server', async ({
  server,
  openPhone,
}) => {
  const person = await signIn(server);
  const phone = await openProfile(openPhone, person);
  await phone.set({ airplane: true });
  await phone.getByRole('button', { name: 'Language' }).click();
  await phone.getByRole('radio', { name: 'Español' }).click();
  await expect(tab(phone, 'Perfil')).toBeVisible();

  await phone.reload();
  await expect(tab(phone, 'Perfil')).toBeVisible();
  await phone.set({ airplane: false });
  await expect.poll(async () => (await person.call('getMe')).language).toBe('es');
});

test('notification settings are saved', async ({ server, openPhone }) => {
  const driver = await onlineDriver(server);
  const phone = await openProfile(openPhone, driver);
  await button(phone, 'Notifications').click();
  await phone.getByRole('switch', { name: 'Messages' }).click();
  await phone.getByRole('switch', { name: 'Available orders' }).click();

  await expect
    .poll(async () => (await driver.call('getMe')).notifications)
    .toEqual({ orderUpdates: true, chat: false, offers: false, waitingOrders: false });
  await expect(phone.getByRole('switch', { name: 'Messages' })).not.toBeChecked();
  expect(await phone.accessFaults()).toEqual([]);
});

test('an application shows each decision as it is made, and approval opens the role', async ({
  server,
  openPhone,
}) => {
  const person = await signIn(server);
  const decide = (...decision) =>
    server.ctx.db.transaction(tx => decideOnDriver(server.ctx, tx, person.id, ...decision));
  const phone = await openProfile(openPhone, person);
  await expect(phone.getByRole('button', { name: 'Register my store' })).toBeVisible();

  await person.call('applyAsDriver', { body: { vehicle: 'bike' } });
  await expect(phone.getByText('In review')).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Register my store' })).toBeHidden();

  await decide('refused', 'Licence missing');
  await expect(phone.getByText('Reason: Licence missing')).toBeVisible();
  await expect(tab(phone, 'Driver')).toBeHidden();

  await decide('approved');
  await tab(phone, 'Driver').click();
  await expect(tab(phone, 'Earnings')).toBeVisible();

  await decide('suspended', 'Complaints');
  await expect(phone.getByText(/“Complaints”/)).toBeVisible();
  await expect(tab(phone, 'Earnings')).toBeVisible();
});

test('an owner who switches to customer stays one after a restart', async ({
  server,
  openPhone,
}) => {
  const phone = await openProfile(openPhone, (await openStore(server)).owner);
  await tab(phone, 'Customer').click();
  await expect(tab(phone, 'Home')).toBeVisible();
  await phone.reload();
  await expect(tab(phone, 'Home')).toBeVisible();
});

test('the sign-out dialog warns a driver of an open delivery', async ({ server, openPhone }) => {
  const { driver, order } = await orderAt(server, 'picked_up');
  const phone = await openProfile(openPhone, driver);

  await button(phone, 'Sign out').click();

  await expect(dialog(phone)).toContainText(`Order #${order.code} is still yours.`);
});
