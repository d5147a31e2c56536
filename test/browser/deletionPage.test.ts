import { formatPhone } from '@huacal/contract';
import { refusalOf, signIn } from '../support/client';
import { orderAt } from '../support/orders';
import { openStore } from '../support/stores';
import { expect, sizes, test } from './support/fixtures';

test.use({ viewport: sizes.small });

const newestCode = (server, { phone }) => server.sms.read(phone)[0].text.slice(0, 6);

async function proveNumber(page, server, person) {
  await page.goto(`${server.url}/delete-account`);
  await page.getByLabel('Your mobile number').fill(person.phone.slice(3));
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText(`We texted a code to ${formatPhone(person.phone)}`)).toBeVisible();
  await page.getByLabel('6-digit code').fill('12');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('alert')).toHaveText('That code is not right.');
  await page.getByLabel('6-digit code').fill(newestCode(server, person));
  await page.getByRole('button', { name: 'Continue' }).click();
}

test('a driver who owes cash is told so, then deletes their data without the app', async ({
  page,
  server,
}) => {
  const { driver } = await orderAt(server, 'delivered', { subtotalCents: 20_000 });
  await proveNumber(page, server, driver);
  await expect(page.getByRole('alert')).toContainText('You owe $200.00. Money is still owed');
  await page.getByRole('button', { name: 'Delete my data' }).click();

  await expect(page.getByRole('status')).toHaveText('Done: your data is deleted.');
  expect((await refusalOf(driver.call('getMe'))).status).toBe(401);
});

test('an active order blocks it', async ({ page, server }) => {
  const { customer, order } = await orderAt(server, 'preparing');
  await proveNumber(page, server, customer);

  await expect(page.getByRole('alert')).toContainText('You have an active order');
  await expect(page.getByRole('alert')).toContainText(`#${order.code}`);
  await expect(page.getByRole('button')).toBeHidden();
  expect((await customer.call('getMe')).id).toBe(customer.id);
});

test('an owner is told that their store will be unlisted', async ({ page, server }) => {
  const { owner, store } = await openStore(server);
  await proveNumber(page, server, owner);
  await expect(page.getByRole('alert')).toContainText(`${store.name}, will no longer be listed`);
});

test('a confirmation left open runs out', async ({ page, server }) => {
  const person = await signIn(server);
  await proveNumber(page, server, person);
  await expect(page.getByText('This cannot be undone')).toBeVisible();
  await server.advance(11 * 60);
  await page.getByRole('button', { name: 'Delete my data' }).click();

  await expect(page.getByRole('alert')).toContainText('expired');
  expect((await person.call('getMe')).id).toBe(person.id);
});

test('reloading the page after a deletion shows the same result', async ({ page, server }) => {
  await proveNumber(page, server, await signIn(server));
  await page.getByRole('button', { name: 'Delete my data' }).click();
  await page.getByRole('status').waitFor();
  await page.reload();
  await expect(page.getByRole('status')).toHaveText('Done: your data is deleted.');
});

test.describe('in Spanish', () => {
  test.use({ locale: 'es-MX' });

  test('what was typed comes back as text, and the privacy notice names the operator', async ({
    page,
    server,
  }) => {
    await page.goto(`${server.url}/delete-account`);
    await page.getByLabel('Tu celular').fill('"><b>951');
    await page.getByRole('button', { name: 'Enviar código' }).click();
    await expect(page.getByRole('alert')).toContainText('Revisa el número');
    await expect(page.getByLabel('Tu celular')).toHaveValue('"><b>951');

    await page.getByRole('link', { name: 'Aviso de privacidad' }).click();
    await expect(page.getByText('Cooperativa Huacal opera Huacal')).toBeVisible();
  });
});
