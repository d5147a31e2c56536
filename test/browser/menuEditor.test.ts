import sharp from 'sharp';
import { menuRows, openStore, plainPicture } from '../support/stores';
import { expect, test } from './support/fixtures';
import { button } from './support/locators';
import {
  enterProductWithPhoto,
  field,
  openMenuTab,
  productRow,
  saveSheet,
} from './support/menuEditor';

async function openEditor(server, openPhone, options) {
  const shop = await openStore(server);
  const phone = await openPhone(shop.owner, options);
  await openMenuTab(phone);
  await expect(productRow(phone, 'Tacos al pastor')).toBeVisible();
  return { shop, phone };
}

const productNamed = async (shop, name) =>
  (await shop.owner.call('getMenu', shop)).sections
    .flatMap(section => section.products)
    .find(product => product.name === name);

for (const restarts of [false, true]) {
  const when = restarts ? ', also across a restart' : '';
  test(`acceptance 10: a photo taken in airplane mode uploads after reconnecting${when}`, async ({
    server,
    openPhone,
  }) => {
    const { shop, phone } = await openEditor(server, openPhone);
    await phone.set({ airplane: true });
    await button(phone, 'Add product to De la casa').click();
    await enterProductWithPhoto(phone, 'Tlayuda', '$95.50');
    if (restarts) {
      await phone.reload();
      await openMenuTab(phone);
    }

    const row = productRow(phone, 'Tlayuda');
    await expect(row).toContainText('$95.50');
    await expect(row).toContainText(/pending/i);
    await button(phone, 'Retry photo: Tlayuda').click();
    expect(await productNamed(shop, 'Tlayuda')).toBeUndefined();

    await phone.set({ airplane: false });
    await expect(row.locator('img[src*="/photos/"]')).toBeVisible();
    await expect(button(phone, 'Retry photo: Tlayuda')).toBeHidden();
    await expect(row).not.toContainText(/pending/i);
    expect(await productNamed(shop, 'Tlayuda')).toMatchObject({
      priceCents: 9550,
      photoUrl: expect.stringMatching(/\.jpg$/),
    });
    await expect.poll(async () => (await phone.read()).keptPhotos).toEqual([]);
  });
}

async function pickFromGallery(phone, buffer) {
  const fileChooser = phone.waitForEvent('filechooser');
  await button(phone, 'Gallery').click();
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}

test('a large PNG from the gallery uploads as a JPEG of 1600 px', async ({ server, openPhone }) => {
  const { shop, phone } = await openEditor(server, openPhone, { answers: { camera: 'blocked' } });
  await productRow(phone, 'Tacos al pastor').click();
  await pickFromGallery(phone, await plainPicture(3200, 2400).png().toBuffer());
  await expect(button(phone, 'Remove photo')).toBeVisible();
  await saveSheet(phone);

  await expect(productRow(phone, 'Tacos al pastor').locator('img[src*="/photos/"]')).toBeVisible();
  const { photoUrl } = await productNamed(shop, 'Tacos al pastor');
  const response = await fetch(server.url + photoUrl);
  const metadata = await sharp(await response.arrayBuffer()).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 1600, height: 1200 });
});

test('a gallery file that is not an image shows an error and keeps the form', async ({
  server,
  openPhone,
}) => {
  const { phone } = await openEditor(server, openPhone);
  await button(phone, 'New product').click();
  await field(phone, 'Name').fill('Tlayuda');
  await pickFromGallery(phone, Buffer.from('not an image'));

  await expect(phone.getByText("We couldn't use that photo")).toBeVisible();
  await expect(field(phone, 'Name')).toHaveValue('Tlayuda');
});

test('a menu of 3,000 products can be edited offline after a restart', async ({
  server,
  openPhone,
}) => {
  const shop = await openStore(server, { products: [] });
  const description = 'Descripción larga. '.repeat(26);
  const rows = Array.from({ length: 3000 }, (_, index) => `Atún ${index},${description},20`);
  const file = Buffer.from(['name,description,price', ...rows].join('\n'));
  await shop.owner.call('importMenu', { params: shop.params, file });
  const phone = await openPhone(shop.owner);
  await openMenuTab(phone);
  await expect(productRow(phone, 'Atún 0')).toBeVisible();

  await phone.set({ airplane: true });
  await phone.reload();
  await openMenuTab(phone);
  await phone.getByLabel('Search your menu').fill('atun 2999');
  await phone.getByRole('switch', { name: 'Available: Atún 2999' }).click();
  await expect(productRow(phone, 'Atún 2999')).toContainText(/pending/i);

  await phone.set({ airplane: false });
  await expect.poll(() => productNamed(shop, 'Atún 2999')).toMatchObject({ available: false });
});

test('a lost answer makes no second product, and a failed photo holds nothing up', async ({
  server,
  openPhone,
}) => {
  const { shop, phone } = await openEditor(server, openPhone);
  const loseAnswer = route => route.fetch().then(() => route.fulfill({ status: 502 }));
  await phone.route('**/products', loseAnswer, { times: 1 });
  await phone.route('**/photo', route => route.fulfill({ status: 502 }));
  await button(phone, 'New product').click();
  await enterProductWithPhoto(phone, 'Tlayuda', '95');

  await expect(button(phone, 'Retry photo: Tlayuda')).toBeVisible();
  await phone.getByRole('switch', { name: 'Available: Tlayuda' }).click();
  await expect
    .poll(async () => (await menuRows(shop)).slice(2))
    .toEqual([['De la casa', 'Tlayuda', null, 9500, false]]);

  await phone.unroute('**/photo');
  await expect.poll(async () => (await productNamed(shop, 'Tlayuda')).photoUrl).not.toBeNull();
});

test('edits made offline arrive in order', async ({ server, openPhone }) => {
  const { shop, phone } = await openEditor(server, openPhone);
  await phone.set({ airplane: true });

  await button(phone, 'Add section').click();
  await field(phone, 'Name').fill('de la CASA');
  await button(phone, 'Save').click();
  await expect(phone.getByText('You already have a section by that name')).toBeVisible();
  await field(phone, 'Name').fill('Bebidas');
  await saveSheet(phone);

  await productRow(phone, 'Agua de jamaica').click();
  await phone.getByRole('dialog').getByRole('radio', { name: 'Bebidas' }).click();
  await field(phone, 'Price').fill('22,50');
  await saveSheet(phone);
  await button(phone, 'Add product to Bebidas').click();
  await enterProductWithPhoto(phone, 'Tejate', '30');
  await phone.getByRole('switch', { name: 'Available: Tejate' }).click();

  await button(phone, 'Reorder').click();
  await button(phone, 'Move Tejate up').click();
  await phone.getByRole('tab', { name: 'Sections' }).click();
  await button(phone, 'Move Bebidas up').click();
  await button(phone, 'Done').click();
  await expect(phone.getByText('7 changes are saved on your phone')).toBeVisible();

  await phone.reload();
  await phone.getByRole('tab', { name: 'Menu' }).waitFor();
  await phone.set({ airplane: false });
  await expect
    .poll(() => menuRows(shop))
    .toEqual([
      ['Bebidas', 'Tejate', null, 3000, false],
      ['Bebidas', 'Agua de jamaica', null, 2250, true],
      ['De la casa', 'Tacos al pastor', null, 5000, true],
    ]);
});

test('an edit that the server refuses says why, and can be put right with nothing retyped', async ({
  server,
  openPhone,
}) => {
  const { shop, phone } = await openEditor(server, openPhone);
  await phone.set({ airplane: true });
  await button(phone, 'New product').click();
  await enterProductWithPhoto(phone, 'Tlayuda', '95');

  await shop.owner.call('addSection', { params: shop.params, body: { name: 'Antojitos' } });
  await shop.owner.call('archiveSection', { params: { ...shop.params, sid: shop.section.id } });
  await phone.set({ airplane: false });
  await expect(phone.getByText('That section is no longer on your menu.')).toBeVisible();
  await expect(phone.getByRole('heading', { name: 'Antojitos' })).toBeVisible();

  await button(phone, 'Fix').click();
  await saveSheet(phone);
  await expect.poll(async () => (await productNamed(shop, 'Tlayuda'))?.photoUrl).toBeTruthy();
  expect(await menuRows(shop)).toEqual([['Antojitos', 'Tlayuda', null, 9500, true]]);
  await expect(phone.getByText('Not saved')).toBeHidden();
});

test('an owner adds options, searches and removes a product', async ({ server, openPhone }) => {
  const { shop, phone } = await openEditor(server, openPhone, { answers: { camera: 'blocked' } });
  expect(await phone.accessFaults()).toEqual([]);

  await productRow(phone, 'Tacos al pastor').click();
  await button(phone, 'Camera').click();
  await expect(phone.getByText('Huacal may not use the camera')).toBeVisible();
  await button(phone, 'Add option group').click();
  await field(phone, 'Group name').fill('Tortilla');
  await field(phone, 'Option 1').fill('Maíz');
  await button(phone, 'Add option').click();
  await button(phone, 'Save').click();
  await expect(phone.getByText('This is required')).toBeVisible();
  await field(phone, 'Option 2').fill('Harina');
  await field(phone, 'Extra for option 2').fill('5');
  await button(phone, 'More: Choose at least').click();
  // Another phone's change to a field that this form did not touch must survive it.
  await shop.owner.call('updateProduct', {
    params: { ...shop.params, pid: shop.products[0].id },
    body: { priceCents: 6000 },
  });
  await saveSheet(phone);

  const options = [
    { name: 'Maíz', priceCents: 0 },
    { name: 'Harina', priceCents: 500 },
  ];
  await expect
    .poll(() => productNamed(shop, 'Tacos al pastor'))
    .toMatchObject({
      priceCents: 6000,
      optionGroups: [{ name: 'Tortilla', min: 1, max: 1, options }],
    });
  await expect(productRow(phone, 'Tacos al pastor')).toContainText('$60');

  await phone.getByLabel('Search your menu').fill('JAMÁICA');
  await expect(productRow(phone, 'Tacos al pastor')).toBeHidden();
  await productRow(phone, 'Agua de jamaica').click();
  await button(phone, 'Remove from menu').click();
  await button(phone, 'Remove').click();
  await expect(phone.getByText('Nothing by that name')).toBeVisible();
  await expect.poll(() => menuRows(shop)).toHaveLength(1);
});

test('closing the product sheet asks only when something would be lost', async ({
  server,
  openPhone,
}) => {
  const { phone } = await openEditor(server, openPhone);
  await button(phone, 'New product').click();
  await button(phone, 'Close').click();
  await expect(phone.getByRole('dialog')).toBeHidden();

  await button(phone, 'New product').click();
  await button(phone, 'Camera').click();
  await expect(button(phone, 'Remove photo')).toBeVisible();
  await button(phone, 'Close').click();
  await button(phone, 'Discard').click();
  await expect.poll(async () => (await phone.read()).keptPhotos).toEqual([]);
});

test('an owner renames a section', async ({ server, openPhone }) => {
  const { shop, phone } = await openEditor(server, openPhone);

  await button(phone, 'Edit section De la casa').click();
  await field(phone, 'Name').fill('  Antojitos ');
  await saveSheet(phone);

  await expect
    .poll(() => shop.owner.call('getMenu', { params: shop.params }))
    .toMatchObject({ sections: [{ id: shop.section.id, name: 'Antojitos' }] });
});

test('removing a section removes its products', async ({ server, openPhone }) => {
  const { shop, phone } = await openEditor(server, openPhone);

  await button(phone, 'Edit section De la casa').click();
  await button(phone, 'Remove from menu').click();
  await expect(phone.getByText('Its 2 products are removed too.')).toBeVisible();
  await button(phone, 'Remove').click();

  await expect(phone.getByText('Your menu is empty')).toBeVisible();
  await expect.poll(() => menuRows(shop)).toEqual([]);
});
