import { eventually, signIn } from '../support/client';
import { operator } from '../support/operator';
import { openStore } from '../support/stores';
import { expect, sizes, test } from './support/fixtures';
import { button } from './support/locators';

const NUMBER = '+529511234567';

const codeField = phone => phone.getByRole('textbox', { name: '6-digit code' });
const newestCode = server => eventually(() => server.sms.read(NUMBER)[0]?.text.slice(0, 6));

async function askForCode(phone, typed = '951 123 4567') {
  await phone.getByRole('textbox', { name: 'Phone number' }).fill(typed);
  await button(phone, 'Continue').click();
}

test('acceptance 1: a fresh install reaches the Name step and then the stores', async ({
  server,
  openPhone,
}) => {
  const { store } = await openStore(server);
  const phone = await openPhone(null);
  await expect(button(phone, 'Continue')).toBeVisible();
  expect(await phone.accessFaults()).toEqual([]);

  await askForCode(phone);
  await expect(phone.getByText('+52 951 123 4567')).toBeVisible();
  await codeField(phone).fill(await newestCode(server));

  await expect(phone.getByRole('heading', { name: 'What’s your name?' })).toBeVisible();
  await phone.getByRole('textbox', { name: 'Name' }).fill('A');
  await phone.getByRole('textbox', { name: 'E-mail (optional)' }).fill('ana@');
  await button(phone, 'Continue').click();
  await expect(phone.getByRole('alert')).toHaveText([
    'At least 2 characters',
    'Check your e-mail address',
  ]);
  expect(await phone.accessFaults()).toEqual([]);

  await phone.reload();
  await phone.getByRole('textbox', { name: 'Name' }).fill('  Ana   Luisa ');
  await button(phone, 'Continue').click();
  await expect(phone.getByText(store.name)).toBeVisible();

  await phone.reload();
  await phone.getByRole('tab', { name: 'Profile' }).click();
  await expect(phone.getByRole('heading', { name: 'Ana Luisa', exact: true })).toBeVisible();
});

test('a known number in an old form, and a pasted code, skip the Name step', async ({
  server,
  openPhone,
}) => {
  await signIn(server, { phone: NUMBER });
  const phone = await openPhone(null);
  await askForCode(phone, '044 (951) 123-45-67');
  await expect(codeField(phone)).toBeVisible();
  await codeField(phone).fill((await newestCode(server)).replace(/.../, ' $& '));
  await expect(phone.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a short number, a wrong code and an expired code each say so in place', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(null);
  await askForCode(phone, '951 123');
  await expect(phone.getByRole('alert')).toHaveText('Check the number: it needs 10 digits.');

  await askForCode(phone);
  const code = await newestCode(server);
  await codeField(phone).fill(code === '000000' ? '111111' : '000000');
  await expect(phone.getByRole('alert')).toHaveText('That code is not right.');
  await expect(codeField(phone)).toHaveValue('');
  await expect(phone.getByRole('button', { name: /ask for another in \d+ s/ })).toBeDisabled();

  await server.advance(601);
  await codeField(phone).fill(code);
  await expect(phone.getByRole('alert')).toHaveText('That code has expired. Ask for a new one.');

  await button(phone, 'Send another code').click();
  await expect(phone.getByText('We sent another code')).toBeVisible();
  await codeField(phone).fill(await newestCode(server));
  await expect(phone.getByRole('heading', { name: 'What’s your name?' })).toBeVisible();
});

test('the fifth code still works after Back and Continue', async ({ server, openPhone }) => {
  const user = await signIn(server, { phone: NUMBER });
  for (let sentCount = 1; sentCount < 4; sentCount++) {
    await user.call('requestCode', { body: { phone: NUMBER } });
  }
  const phone = await openPhone(null);
  await askForCode(phone);
  await button(phone, 'Back').click();
  const code = await newestCode(server);

  await button(phone, 'Continue').click();
  await codeField(phone).fill(code);

  await expect(phone.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a right code whose response was lost signs in on retry', async ({ server, openPhone }) => {
  const phone = await openPhone(null);
  const dropResponse = route => route.fetch().then(() => route.fulfill({ status: 502 }));
  await phone.route('**/auth/verify', dropResponse, { times: 1 });
  await askForCode(phone);
  await codeField(phone).fill(await newestCode(server));
  await expect(phone.getByRole('alert')).toContainText(/connect|reach/i);

  await button(phone, 'Sign in').click();

  await expect(phone.getByRole('heading', { name: 'What’s your name?' })).toBeVisible();
});

test('a suspended user reads why they were signed out', async ({ server, openPhone }) => {
  const user = await signIn(server);
  const phone = await openPhone(user);
  await expect(phone.getByRole('tab', { name: 'Home' })).toBeVisible();

  await operator(server, 'suspend', user.id, '--reason', 'Fraude');

  await expect(phone.getByRole('alert')).toContainText('Your account is suspended. Contact');
});

test('the sixth code in an hour is refused with the wait', async ({ server, openPhone }) => {
  const person = await signIn(server, { phone: NUMBER });
  for (let sent = 1; sent < 5; sent++) {
    await person.call('requestCode', { body: { phone: NUMBER } });
  }
  await server.advance(600);
  const phone = await openPhone(null, { language: 'es' });
  await phone.getByRole('textbox', { name: 'Número de celular' }).fill('9511234567');
  await button(phone, 'Continuar').click();
  await expect(phone.getByRole('alert')).toHaveText(/demasiados códigos.* \d+ min/);
});

test('a code typed with no signal is kept, and works once the signal is back', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(null);
  await askForCode(phone);
  await expect(codeField(phone)).toBeVisible();
  await phone.set({ airplane: true });
  await codeField(phone).fill(await newestCode(server));
  await expect(phone.getByRole('alert')).toHaveText('Cannot reach Huacal. Check your signal.');

  await phone.set({ airplane: false });
  await button(phone, 'Sign in').click();
  await expect(phone.getByRole('heading', { name: 'What’s your name?' })).toBeVisible();
});

test('the privacy notice can be read before giving a number', async ({ server, openPhone }) => {
  const phone = await openPhone(null);
  await button(phone, 'Privacy notice').click();
  await expect(phone.getByText(server.ctx.operator.contact).first()).toBeVisible();
});

test('the number and its button stay in view when a keyboard takes half of a small phone', async ({
  openPhone,
}) => {
  const phone = await openPhone(null, { size: sizes.small });
  await expect(button(phone, 'Continue')).toBeInViewport();
  await phone.setViewportSize({ width: 360, height: 340 });
  await expect(phone.getByRole('textbox')).toBeInViewport({ ratio: 1 });
  await expect(button(phone, 'Continue')).toBeInViewport({ ratio: 1 });
});

test('a phone in an unsupported language starts in Spanish', async ({ openPhone }) => {
  const phone = await openPhone(null, { languageTag: 'fr-CA' });

  await expect(phone.getByRole('textbox', { name: 'Número de celular' })).toBeVisible();
});

test('a mistyped number can be corrected from the code screen', async ({ server, openPhone }) => {
  const phone = await openPhone(null);
  await askForCode(phone, '951 123 4560');

  await button(phone, 'Back').click();
  await askForCode(phone);
  await codeField(phone).fill(await newestCode(server));

  await expect(phone.getByRole('heading', { name: 'What’s your name?' })).toBeVisible();
});

test('"Use another number" signs out from the Name step', async ({ server, openPhone }) => {
  const phone = await openPhone(null);
  await askForCode(phone);
  await codeField(phone).fill(await newestCode(server));

  await button(phone, 'Use another number').click();

  await expect(phone.getByRole('textbox', { name: 'Phone number' })).toHaveValue('');
});
