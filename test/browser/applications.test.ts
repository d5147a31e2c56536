import { newPhone, signIn } from '../support/client';
import { operator } from '../support/operator';
import { customerWithAddress } from '../support/orders';
import { openStore } from '../support/stores';
import { expect, test } from './support/fixtures';
import { button } from './support/locators';
import { enterProductWithPhoto, field } from './support/menuEditor';

async function openFromProfile(phone, name) {
  await phone.getByRole('tab', { name: 'Profile' }).click();
  await phone.getByRole('button', { name }).click();
}

test("a new number becomes a store with a product and gets a customer's order", async ({
  server,
  openPhone,
}) => {
  const number = newPhone();
  const phone = await openPhone(null);
  await field(phone, 'Phone number').fill(number);
  await button(phone, 'Continue').click();
  await phone.getByLabel('6-digit code').waitFor();
  await phone.getByLabel('6-digit code').fill(server.sms.read(number)[0].text.slice(0, 6));
  await field(phone, 'Name').fill('Chela Cruz');
  await button(phone, 'Continue').click();

  await openFromProfile(phone, 'Register my store');
  await field(phone, 'Store name').fill('Tlayudas Doña Chela');
  await field(phone, 'Legal name').fill('Graciela Cruz Luna');
  await field(phone, 'Delivery fee').fill('25');
  await button(phone, 'Monday: Opens 09:00').click();
  await button(phone, 'All day').click();
  await button(phone, 'Copy to all days').click();
  await button(phone, 'Send application').click();
  await expect(phone.getByText('Mark on the map where your store is.')).toBeInViewport();
  await button(phone, 'Mark it on the map').click();
  await button(phone, 'My location').click();
  await button(phone, 'It is here').click();
  await button(phone, 'Send application').click();
  await expect(phone.getByText('Application under review')).toBeVisible();

  const { id } = await server.ctx.db.one('select id from stores');
  await operator(server, 'refuse-store', id, '--reason', 'Falta la calle');
  await expect(phone.getByText('Not approved: Falta la calle')).toBeVisible();
  await expect(field(phone, 'Store name')).toHaveValue('Tlayudas Doña Chela');
  await field(phone, 'Street and number (optional)').fill('Morelos 18');
  await button(phone, 'Send application').click();

  await button(phone, 'Build my menu').click();
  await button(phone, 'Add product').click();
  await enterProductWithPhoto(phone, 'Tlayuda con tasajo', '120');
  await expect(phone.locator('img[src*="/photos/"]')).toBeVisible();
  await button(phone, 'Back').click();

  const customer = await openPhone(await customerWithAddress(server));
  await expect(customer.getByText('No stores deliver to this address yet')).toBeVisible();
  await operator(server, 'approve-store', id);
  await button(phone, 'Go to my store').click();

  await customer.reload();
  await customer.getByRole('button', { name: 'Tlayudas Doña Chela' }).click();
  await expect(customer.locator('img[src*="/photos/"]')).toBeVisible();
  await customer.getByRole('button', { name: /^Add.*Tlayuda con tasajo/ }).click();
  await customer.getByRole('button', { name: 'View cart' }).click();
  await customer.getByRole('button', { name: 'Continue' }).click();
  await customer.getByRole('radio', { name: 'Exact' }).click();
  await customer.getByRole('button', { name: 'Place order' }).click();

  await expect(phone.getByRole('button', { name: /^Accept/ })).toBeVisible();
  await expect(phone.getByText('Tlayuda con tasajo')).toBeVisible();
});

test('a driver applies, and sees a refusal and then the approval as they happen', async ({
  server,
  openPhone,
}) => {
  const beto = await signIn(server);
  const phone = await openPhone(beto);
  await openFromProfile(phone, 'Become a driver');
  await phone.getByRole('radio', { name: 'Car' }).click();
  await field(phone, 'Legal name').fill('Alberto Ramírez Soto');
  await button(phone, 'Send application').click();
  await expect(phone.getByText('Application under review')).toBeVisible();

  await operator(server, 'refuse-driver', beto.id, '--reason', 'Falta la licencia');
  await expect(phone.getByText('Not approved: Falta la licencia')).toBeVisible();
  await phone.getByRole('radio', { name: 'Bike', exact: true }).click();
  await button(phone, 'Send application').click();
  await expect(phone.getByText('Application under review')).toBeVisible();

  await operator(server, 'approve-driver', beto.id);
  await button(phone, 'Start delivering').click();
  await expect(phone.getByRole('tab', { name: 'Earnings' })).toBeVisible();
  expect((await beto.call('getDriver')).vehicle).toBe('bike');
});

test('a refused store applicant withdraws and applies as a driver', async ({
  server,
  openPhone,
}) => {
  const { owner, store } = await openStore(server, { approved: false });
  await operator(server, 'refuse-store', store.id, '--reason', 'Falta el local');
  const phone = await openPhone(owner);

  await openFromProfile(phone, 'Withdraw application');
  await expect(phone.getByRole('dialog')).toContainText('menu and photos are deleted');
  await button(phone, 'Withdraw').click();
  await phone.getByRole('button', { name: 'Become a driver' }).click();
  await field(phone, 'Legal name').fill('Guadalupe Hernández Ríos');
  await button(phone, 'Send application').click();

  await expect(phone.getByText('Application under review')).toBeVisible();
  expect(await owner.call('getMe')).toMatchObject({ store: null, driver: { approval: 'pending' } });
});

test('a withdrawal on another phone deletes the cached menu and the queued edits', async ({
  server,
  openPhone,
}) => {
  const { owner } = await openStore(server, { approved: false });
  const phone = await openPhone(owner);
  const readStorage = async () => JSON.stringify(await phone.stored());
  await openFromProfile(phone, 'My store');
  await button(phone, 'Build my menu').click();
  await button(phone, 'New product').click();
  await phone.set({ airplane: true });
  await enterProductWithPhoto(phone, 'Tlayuda', '95');
  expect(await readStorage()).toContain('Tlayuda');

  await owner.call('withdrawApplication');
  await phone.set({ airplane: false });

  await expect.poll(readStorage).not.toMatch(/Tlayuda|Tacos al pastor/);
});
