import { randomUUID } from 'node:crypto';
import { signIn } from '../support/client';
import { customerWithAddress, orderAt } from '../support/orders';
import { addStaff } from '../support/staff';
import { menuRows, openStore } from '../support/stores';
import { expect, test } from './support/fixtures';
import { button } from './support/locators';

const getTab = (phone, name) => phone.getByRole('tab', { name });
const readAlarm = async phone => (await phone.read()).ringing;
const readStorage = async phone => JSON.stringify(await phone.stored());

test("an invited cook's phone rings after accepting, and keeps nothing once removed", async ({
  server,
  openPhone,
}) => {
  const customer = await customerWithAddress(server, { name: 'Nayeli Santiago' });
  const { owner, shop } = await orderAt(server, 'placed', { customer });
  const cook = await signIn(server, { name: 'Chuy Mendoza' });
  const [ownerPhone, cookPhone] = await Promise.all([openPhone(owner), openPhone(cook)]);

  await getTab(ownerPhone, 'Profile').click();
  await ownerPhone.getByRole('button', { name: /^Staff/ }).click();
  await button(ownerPhone, 'Invite someone').click();
  await ownerPhone.getByRole('textbox', { name: 'Their mobile number' }).fill(cook.phone.slice(3));
  await button(ownerPhone, 'Invite').click();
  await expect(ownerPhone.getByText('Not accepted yet')).toBeVisible();

  await getTab(cookPhone, 'Profile').click();
  await button(cookPhone, 'Accept').click();
  await expect.poll(() => readAlarm(cookPhone)).not.toBeNull();
  await expect.poll(() => readStorage(cookPhone)).toContain('Nayeli');

  await button(ownerPhone, 'Remove Chuy Mendoza').click();
  await button(ownerPhone, 'Remove').click();
  await expect(getTab(cookPhone, 'Home')).toBeVisible();
  await expect.poll(cookPhone.read).toMatchObject({ ringing: null, keptAliveFor: [] });
  await expect
    .poll(() => readStorage(cookPhone))
    .not.toMatch(new RegExp(`Nayeli|${owner.id}|${shop.products[0].id}`));
});

test('staff switch a product off and confirm cash, with no way to prices or settings', async ({
  server,
  openPhone,
}) => {
  const { shop, driver } = await orderAt(server, 'delivered');
  await driver.call('recordHandover', {
    params: { id: randomUUID() },
    body: { storeId: shop.store.id, amountCents: 5000 },
  });
  const phone = await openPhone(await addStaff(server, shop));
  await expect(phone.getByRole('switch', { name: /^Store open/ })).toBeDisabled();
  await expect(phone.getByRole('button', { name: /settings|pause/i })).toBeHidden();

  await getTab(phone, 'Menu').click();
  await phone.getByRole('switch', { name: 'Available: Tacos al pastor' }).click();
  await expect(phone.getByRole('button', { name: /Tacos al pastor/ })).toBeHidden();
  await expect.poll(async () => (await menuRows(shop))[0].at(-1)).toBe(false);

  await getTab(phone, 'Cash').click();
  await button(phone, 'Received').click();
  await expect(phone.getByText('Nothing to confirm')).toBeVisible();
});

test('staff leave from Profile', async ({ server, openPhone }) => {
  const member = await addStaff(server, await openStore(server));
  const phone = await openPhone(member);
  await getTab(phone, 'Profile').click();
  await phone.getByRole('button', { name: /^Leave the staff/ }).click();
  await button(phone, 'Leave').click();
  await expect(getTab(phone, 'Home')).toBeVisible();
  expect((await member.call('getMe')).workplace).toBeNull();
});
