import { signIn } from '../support/client';
import { customerWithAddress } from '../support/orders';
import { everyDay, openStore } from '../support/stores';
import { expect, test } from './support/fixtures';
import { button, storeCard } from './support/shopping';

const cards = phone => phone.getByRole('button', { name: /, (Open|Closed),/ });

async function openThreeStores(server) {
  const { lat } = server.ctx.town.center;
  await openStore(server, {
    name: 'Panadería La Espiga',
    category: 'other',
    isOpen: false,
    products: [{ name: 'Concha', priceCents: 1200 }],
  });
  await openStore(server, {
    name: 'Farmacia San José',
    category: 'pharmacy',
    lat: lat + 0.008,
    products: [{ name: 'Jabón neutro', priceCents: 1800 }],
  });
  await openStore(server, { lat: lat + 0.002 });
}

test('Home lists open stores by distance, then closed ones, and narrows by chip and search', async ({
  server,
  openPhone,
}) => {
  await openThreeStores(server);
  const phone = await openPhone(await signIn(server));
  await expect(cards(phone)).toHaveText([
    /Taquería.*Delivery \$30/,
    /Farmacia/,
    /Panadería.*Closed/,
  ]);
  expect((await phone.read()).asked).toContain('location');

  await phone.getByRole('checkbox', { name: 'Pharmacy' }).click();
  await expect(cards(phone)).toHaveText([/Farmacia/]);
  await phone.getByRole('checkbox', { name: 'Pharmacy' }).click();
  await expect(cards(phone)).toHaveCount(3);
  await expect.poll(phone.accessFaults).toEqual([]);

  await phone.getByRole('searchbox').fill('zzz');
  await expect(phone.getByText('Nothing found')).toBeVisible();
  await phone.getByRole('searchbox').fill('  JABON ');
  await expect(cards(phone)).toHaveText([/Farmacia/]);
  await button(phone, 'Jabón neutro').click();
  await expect(phone.getByRole('dialog', { name: 'Jabón neutro' })).toBeVisible();
});

test('with location refused, Home offers to type an address or to ask again', async ({
  server,
  openPhone,
}) => {
  await openStore(server);
  const phone = await openPhone(await signIn(server), { answers: { location: 'denied' } });
  await expect(button(phone, 'Enter my address')).toBeVisible();
  await phone.set({ answers: {} });
  await button(phone, 'Use my location').click();
  await expect(storeCard(phone)).toBeVisible();
});

test('out of town, no stores deliver', async ({ server, openPhone }) => {
  await openStore(server);
  const phone = await openPhone(await signIn(server), { position: { lat: 32.5, lng: -117 } });
  await expect(phone.getByText('No stores deliver to this address yet')).toBeVisible();
});

for (const [whose, arrive] of [
  ['an address', customerWithAddress],
  ["the phone's location", signIn],
]) {
  test(`restarted offline, Home shows and searches the list kept for ${whose}`, async ({
    server,
    openPhone,
  }) => {
    await openThreeStores(server);
    const phone = await openPhone(await arrive(server));
    await expect.poll(async () => JSON.stringify(await phone.stored())).toContain('La Espiga');
    const { lat, lng } = server.ctx.town.center;
    await phone.set({ airplane: true, position: { lat: lat + 0.0001, lng } });
    await phone.reload();
    await expect(phone.getByText('Offline.')).toBeVisible();
    await expect(cards(phone)).toHaveCount(3);
    await phone.getByRole('searchbox').fill('taqueria');
    await expect(cards(phone)).toHaveText([/Taquería/]);
  });
}

test('between two ranges a store is closed, and says when it opens', async ({
  server,
  openPhone,
}) => {
  server.clock.set('2030-01-04T15:00:00-06:00');
  await openStore(server, {
    hours: everyDay({ open: '08:00', close: '12:00' }, { open: '18:00', close: '23:00' }),
  });
  const phone = await openPhone(await customerWithAddress(server), { timeZone: 'America/Tijuana' });
  await expect(storeCard(phone)).toHaveText(/Closed.*Opens at 18:00/);
  await storeCard(phone).click();
  await button(phone, 'See hours').click();
  await expect(phone.getByRole('dialog')).toContainText(/Friday08:00–12:00\s18:00–23:00/);
});

test("Friday's hours hold until 02:00 on Saturday", async ({ server, openPhone }) => {
  server.clock.set('2030-01-05T01:55:00-06:00');
  await openStore(server, { hours: { fri: [{ open: '19:00', close: '02:00' }] } });
  const customer = await customerWithAddress(server);
  server.clock.set('2030-01-05T01:59:00-06:00');
  const phone = await openPhone(customer);
  await expect(storeCard(phone)).toHaveAccessibleName(/, Open,/);
  server.clock.set('2030-01-05T02:00:00-06:00');
  await phone.reload();
  await expect(storeCard(phone)).toHaveText(/Closed.*Opens Friday, 19:00/);
});
