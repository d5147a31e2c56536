import { straightMeters } from '@huacal/contract';
import { demoPlaces } from '../../dev/town';
import { signIn } from '../support/client';
import { customerWithAddress } from '../support/orders';
import { expect, sizes, test } from './support/fixtures';

const button = (phone, name) => phone.getByRole('button', { name, exact: true });
const street = phone => phone.getByRole('textbox', { name: /^Street, number/ });
const savedBy = async person => (await person.call('listAddresses')).items;

async function openBook(phone) {
  await phone.getByRole('tab', { name: 'Profile' }).click();
  await button(phone, 'Addresses').click();
}

async function dragMap(phone, right) {
  const map = phone.getByTestId('map');
  await map.hover({ position: { x: 60, y: 140 } });
  const { x, y } = await map.boundingBox();
  await phone.mouse.down();
  await phone.mouse.move(x + 60 + right, y + 140, { steps: 5 });
  // A finger that rests before it lifts does not fling the map.
  await phone.waitForTimeout(150);
  await phone.mouse.up();
}

test('with location refused, an address is made of text and a dragged pin', async ({
  server,
  openPhone,
}) => {
  const ana = await signIn(server, { language: 'en' });
  const phone = await openPhone(ana, { size: sizes.small, answers: { location: 'denied' } });
  await openBook(phone);
  await expect(phone.getByText('No addresses yet')).toBeVisible();
  await button(phone, 'Add address').click();
  await button(phone, 'My location').click();
  await expect(phone.getByText('GPS is not allowed. Drag the map')).toBeVisible();

  await street(phone).fill('  Hidalgo 214 ');
  await phone.getByRole('textbox', { name: /^Reference note/ }).fill('Green gate');
  await button(phone, 'Save address').click();
  await expect(phone.getByText('Drag the map until the pin is on your door.')).toBeVisible();
  expect(await savedBy(ana)).toEqual([]);
  expect(await phone.accessFaults()).toEqual([]);

  await dragMap(phone, 100);
  await button(phone, 'Save address').click();
  await expect(phone.getByRole('radio', { name: /^Home, Hidalgo 214/ })).toBeChecked();
  const [saved] = await savedBy(ana);
  expect(saved).toMatchObject({ text: 'Hidalgo 214', reference: 'Green gate' });
  expect(saved.lng).toBeLessThan(demoPlaces.plaza.lng);
  expect(straightMeters(saved, demoPlaces.plaza)).toBeCloseTo(227, -1);
});

test('a new address starts where the phone is, waits out a lost signal, and is chosen', async ({
  server,
  openPhone,
}) => {
  const ana = await customerWithAddress(server, { language: 'en' });
  const phone = await openPhone(ana, { position: demoPlaces.market, asked: ['location'] });
  await button(phone, /^Deliver to Casa/).click();
  await button(phone, 'Add address').click();
  await phone.getByRole('radio', { name: 'Other' }).click();
  await phone.getByRole('textbox', { name: 'Name of the place' }).fill('Stall');
  await street(phone).fill('Mercado, local 12');

  await phone.set({ airplane: true });
  await expect(button(phone, 'Save address')).toBeDisabled();
  await phone.set({ airplane: false });
  await button(phone, 'Save address').click();
  await expect(button(phone, /^Deliver to Stall/)).toBeVisible();
  expect((await savedBy(ana))[0]).toMatchObject(demoPlaces.market);

  await button(phone, /^Deliver to Stall/).click();
  await phone.getByRole('radio', { name: /^Casa/ }).click();
  await expect(button(phone, /^Deliver to Casa/)).toBeVisible();
  await phone.reload();
  await expect(button(phone, /^Deliver to Casa/)).toBeVisible();
});

test('editing keeps the pin and guards typed text, and deleting asks first', async ({
  server,
  openPhone,
}) => {
  const ana = await customerWithAddress(server, { language: 'en', at: demoPlaces.home });
  const phone = await openPhone(ana, { position: { lat: 32.5, lng: -117 } });
  await openBook(phone);
  await button(phone, 'Edit Casa').click();
  await button(phone, 'My location').click();
  await expect(phone.getByText('You are out of town.')).toBeVisible();
  await street(phone).fill('Morelos 9');
  await button(phone, 'Back').click();
  await phone.getByRole('button', { name: /^Keep/ }).click();
  await button(phone, 'Save address').click();
  await expect(phone.getByRole('radio', { name: /^Casa, Morelos 9/ })).toBeVisible();
  expect(await savedBy(ana)).toEqual([{ ...ana.address, text: 'Morelos 9' }]);

  await button(phone, 'Delete Casa').click();
  await button(phone, 'Delete').click();
  await expect(phone.getByText('No addresses yet')).toBeVisible();
  expect(await savedBy(ana)).toEqual([]);
});
