import { customerWithAddress } from '../support/orders';
import { openStore } from '../support/stores';
import { expect, sizes, test } from './support/fixtures';
import { button, ordersOf, storeCard } from './support/shopping';

const options = (priceCents, ...names) => names.map(name => ({ name, priceCents }));

test('acceptance 2: an item from a second store asks to clear the cart', async ({
  server,
  openPhone,
}) => {
  await openStore(server);
  await openStore(server, {
    name: 'Abarrotes El Güero',
    products: [{ name: 'Leche', priceCents: 2800 }],
  });
  const phone = await openPhone(await customerWithAddress(server));
  const prompt = phone.getByRole('heading', { name: 'Clear your cart?' });
  await storeCard(phone).click();
  await button(phone, 'Add Tacos al pastor').click();
  await phone.reload();

  await storeCard(phone, 'Abarrotes El Güero').click();
  await button(phone, 'Add Leche').click();
  await expect(prompt).toBeVisible();
  await button(phone, 'Keep my cart').click();
  await expect(button(phone, 'View cart')).toContainText('1 item · $50');

  await button(phone, 'Leche, $28').click();
  await button(phone, 'More: Quantity').click();
  await button(phone, 'Add to cart').click();
  await expect(prompt).toBeVisible();
  await button(phone, 'Clear and add').click();
  await expect(button(phone, 'View cart')).toContainText('2 items · $56');
  await button(phone, 'Less: Leche').click();
  await button(phone, 'Less: Leche').click();
  await expect(button(phone, 'View cart')).toBeHidden();
});

test('three meats must be chosen, no fewer and no more', async ({ server, openPhone }) => {
  const meats = {
    name: 'Carnes',
    min: 3,
    max: 3,
    options: options(0, 'Tasajo', 'Cecina', 'Chorizo', 'Pollo'),
  };
  await openStore(server, {
    products: [{ name: 'Parrillada', priceCents: 24_000, optionGroups: [meats] }],
  });
  const phone = await openPhone(await customerWithAddress(server), { size: sizes.small });
  await storeCard(phone).click();
  await button(phone, 'Add Parrillada').click();
  await phone.getByRole('checkbox', { name: 'Tasajo' }).click();
  await button(phone, 'Add to cart').click();
  await expect(phone.getByRole('alert')).toHaveText('Choose 3 in “Carnes”.');
  await expect.poll(phone.accessFaults).toEqual([]);

  await phone.getByRole('checkbox', { name: 'Cecina' }).click();
  await phone.getByRole('checkbox', { name: 'Chorizo' }).click();
  await expect(phone.getByRole('checkbox', { name: 'Pollo' })).toBeDisabled();
  await button(phone, 'Add to cart').click();
  await expect(button(phone, 'View cart')).toContainText('1 item · $240');
});

test('a taco with cheese and a plain one are two lines, 45 in all', async ({
  server,
  openPhone,
}) => {
  const extras = { name: 'Extras', min: 0, max: 1, options: options(500, 'Queso') };
  await openStore(server, {
    products: [{ name: 'Taco', priceCents: 2000, optionGroups: [extras] }],
  });
  const customer = await customerWithAddress(server);
  const phone = await openPhone(customer);
  await storeCard(phone).click();
  await button(phone, 'Taco, $20').click();
  await phone.getByRole('checkbox', { name: 'Queso' }).click();
  await phone.getByRole('textbox', { name: 'Note for the store' }).fill('Bien dorado');
  await button(phone, 'Add to cart').click();
  await button(phone, 'Taco, $20').click();
  await button(phone, 'Add to cart').click();

  await button(phone, 'View cart').click();
  await expect(phone.getByRole('listitem')).toHaveText([
    /Queso.*Bien dorado.*\$25\.00/,
    /^Taco\$20\.00/,
  ]);
  await expect.poll(phone.accessFaults).toEqual([]);
  await button(phone, 'Continue').click();
  await button(phone, 'Place order').click();
  await expect
    .poll(() => ordersOf(customer))
    .toMatchObject([
      {
        subtotalCents: 4500,
        items: [
          { note: 'Bien dorado', options: [{ name: 'Queso' }] },
          { note: null, options: [] },
        ],
      },
    ]);
});

test('a menu of 3,000 products is reached by section and by search', async ({
  server,
  openPhone,
}) => {
  const { owner, params } = await openStore(server, { products: [] });
  const rows = Array.from(
    { length: 3000 },
    (_, n) => `Pasillo ${Math.floor(n / 100)},Artículo ${n},10,${n === 2999 ? 'no' : 'sí'}`,
  );
  await owner.call('importMenu', {
    params,
    query: {},
    file: Buffer.from(['section,name,price,available', ...rows].join('\n')),
  });
  const phone = await openPhone(await customerWithAddress(server));
  await storeCard(phone).click();
  await expect(button(phone, 'Add Artículo 0')).toBeInViewport();
  expect(await button(phone, 'Add Artículo').count()).toBeLessThan(40);
  await expect.poll(phone.accessFaults).toEqual([]);

  const chip = phone.getByRole('radio', { name: 'Pasillo 2', exact: true });
  await chip.click();
  await expect(button(phone, 'Add Artículo 200')).toBeInViewport();
  await expect(chip).toBeChecked();
  await expect(chip).toBeInViewport();

  await button(phone, 'Search the menu').click();
  await phone.getByRole('searchbox', { name: 'Search the menu' }).fill('ARTICULO 2999');
  await expect(button(phone, 'Artículo 2999, Sold out')).toBeDisabled();
  await expect(button(phone, 'Add Artículo')).toHaveCount(0);

  await button(phone, 'Cancel').click();
  await expect(button(phone, 'Add Artículo 0')).toBeInViewport();
  await expect(phone.getByRole('heading', { name: 'Taquería Doña Lupe' })).toBeHidden();
});

test('a note stays in sight when the keyboard takes the room, and is not lost unasked', async ({
  server,
  openPhone,
}) => {
  const extras = {
    name: 'Extras',
    min: 0,
    max: 3,
    options: options(500, 'Queso', 'Piña', 'Aguacate'),
  };
  await openStore(server, {
    products: [
      { name: 'Taco', description: 'De pastor', priceCents: 2000, optionGroups: [extras] },
    ],
  });
  const phone = await openPhone(await customerWithAddress(server), { size: sizes.small });
  const note = phone.getByRole('textbox', { name: 'Note for the store' });
  await storeCard(phone).click();
  await button(phone, 'Add Taco').click();
  await expect.poll(phone.accessFaults).toEqual([]);
  await button(phone, 'Taco, De pastor').click();
  await note.fill('Sin cebolla');
  await phone.setViewportSize({ width: 360, height: 380 });
  await expect(note).toBeInViewport({ ratio: 1 });
  await expect(button(phone, 'Add to cart')).toBeInViewport({ ratio: 1 });

  await phone.keyboard.press('Escape');
  await button(phone, 'Keep editing').click();
  await expect(note).toHaveValue('Sin cebolla');
  await button(phone, /^Close$/).click();
  await button(phone, 'Discard').click();
  await expect(note).toBeHidden();
});

test.describe('Item sheet limits', () => {
  async function openItemSheet(server, openPhone) {
    await openStore(server);
    const phone = await openPhone(await customerWithAddress(server));
    await storeCard(phone).click();
    await button(phone, 'Tacos al pastor, $50').click();
    return phone;
  }

  test('the quantity stays between 1 and 20', async ({ server, openPhone }) => {
    const phone = await openItemSheet(server, openPhone);
    await expect(button(phone, 'Less: Quantity')).toBeDisabled();

    await button(phone, 'More: Quantity').click({ clickCount: 25 });

    await expect(button(phone, 'More: Quantity')).toBeDisabled();
    await button(phone, 'Add to cart').click();
    await expect(button(phone, 'View cart')).toContainText('20 items · $1,000');
  });

  test('the note stops at 140 characters', async ({ server, openPhone }) => {
    const phone = await openItemSheet(server, openPhone);
    const note = phone.getByRole('textbox', { name: 'Note for the store' });

    await note.fill('a'.repeat(141));

    await expect(note).toHaveValue('a'.repeat(140));
  });
});

test.describe('Cart screen', () => {
  async function openCart(server, openPhone) {
    await openStore(server);
    const phone = await openPhone(await customerWithAddress(server));
    await storeCard(phone).click();
    await button(phone, 'Add Tacos al pastor').click();
    await button(phone, 'Back').click();
    await button(phone, 'View cart').click();
    return phone;
  }

  test('the subtotal and total follow the quantity', async ({ server, openPhone }) => {
    const phone = await openCart(server, openPhone);

    await button(phone, 'More: Tacos al pastor').click();

    await expect(phone.locator('body')).toContainText(
      'Subtotal (2 items)$100.00Delivery fee$30.00Total$130.00',
    );
  });

  test('"Add something else" opens the menu from a cart opened on Home', async ({
    server,
    openPhone,
  }) => {
    const phone = await openCart(server, openPhone);

    await button(phone, 'Add something else').click();

    await expect(button(phone, 'Add Agua de jamaica')).toBeVisible();
  });

  test('a cleared cart leads back to the stores', async ({ server, openPhone }) => {
    const phone = await openCart(server, openPhone);

    await button(phone, 'Clear cart').click();
    await button(phone.getByRole('dialog'), 'Clear cart').click();
    await button(phone, 'See stores').click();

    await expect(storeCard(phone)).toBeVisible();
    await expect(button(phone, 'View cart')).toBeHidden();
  });
});
