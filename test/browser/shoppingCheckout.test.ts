import { signIn } from '../support/client';
import { operator } from '../support/operator';
import { beside, customerWithAddress, orderAt, saveCard } from '../support/orders';
import { NO_NEW_ACCOUNT_LIMITS } from '../support/server';
import { openStore } from '../support/stores';
import { expect, test } from './support/fixtures';
import { button, checkOut, goToCheckout, ordersOf } from './support/shopping';

const placeOrder = phone => button(phone, 'Place order');
const shown = (phone, text) => phone.getByText(text).filter({ visible: true });
const isTracking = phone => expect(button(phone, 'Cancel order')).toBeVisible();

/** Changes a row with no event, as when the change and the customer's tap cross. */
const updateSilently = (server, change, { id }) =>
  server.ctx.db.run(`update ${change} where id = $1`, [id]);

/** The signal dies during the next placing, before or after the server has had the request. */
const loseSignalWhilePlacing = (phone, { arrives }) =>
  phone.route(
    '**/api/orders',
    async route => {
      if (arrives) {
        await route.fetch();
      }
      await phone.set({ airplane: true });
      await route.fulfill({ status: 502 });
    },
    { times: 1 },
  );

test('acceptance 3: under the minimum, Place order is disabled and the shortfall is shown', async ({
  server,
  openPhone,
}) => {
  await openStore(server, { minOrderCents: 7400 });
  const phone = await openPhone(await customerWithAddress(server));
  await checkOut(phone);
  await expect(placeOrder(phone)).toBeDisabled();
  await expect(shown(phone, 'Add $24.00 to reach the minimum order of $74.00.')).toBeVisible();
});

test('acceptance 4: paying 150.00 with 100.00 is an error, and nothing is placed', async ({
  server,
  openPhone,
}) => {
  await openStore(server, { products: [{ name: 'Tlayuda', priceCents: 12_000 }] });
  const customer = await customerWithAddress(server);
  const phone = await openPhone(customer);
  const payWith = phone.getByRole('textbox', { name: 'Pay with' });
  await checkOut(phone, ['Tlayuda']);
  await payWith.fill('100.00');
  await placeOrder(phone).click();
  await expect(phone.getByRole('alert')).toHaveText('It must cover the total: $150.00.');
  await payWith.fill('1.250');
  await placeOrder(phone).click();
  await expect(phone.getByRole('alert')).toContainText('two decimals');
  expect(await ordersOf(customer)).toEqual([]);

  await payWith.fill(' $1,000 ');
  await phone.getByRole('radio', { name: '$15', exact: true }).click();
  await expect(shown(phone, 'We will bring $835.00 in change')).toBeVisible();
  await expect.poll(phone.accessFaults).toEqual([]);
  await placeOrder(phone).dblclick();
  await isTracking(phone);
  expect(await ordersOf(customer)).toMatchObject([
    { totalCents: 16_500, tipCents: 1500, cashPayWithCents: 100_000 },
  ]);
});

test('a pay-with amount that needs more than $1,000 in change is an error', async ({
  server,
  openPhone,
}) => {
  await openStore(server);
  const phone = await openPhone(await customerWithAddress(server));
  await checkOut(phone);

  await phone.getByRole('textbox', { name: 'Pay with' }).fill('50000');

  await expect(phone.getByRole('alert')).toContainText('$1,080.00');
});

test('a changed price, a sold-out item and a new fee block the order until they are accepted', async ({
  server,
  openPhone,
}) => {
  const {
    store,
    products: [tacos, agua],
  } = await openStore(server);
  const customer = await customerWithAddress(server);
  const phone = await openPhone(customer);
  await Promise.all([
    phone.waitForResponse('**/orders/quote'),
    checkOut(phone, [tacos.name, agua.name]),
  ]);
  await updateSilently(server, 'products set price_cents = 5500', tacos);
  await updateSilently(server, 'products set available = false', agua);
  await updateSilently(server, 'stores set delivery_fee_cents = 3500', store);

  await placeOrder(phone).click();
  await expect(phone.getByRole('listitem')).toHaveText([
    'Tacos al pastor changed from $50.00 to $55.00.',
    'Agua de jamaica is no longer available.',
    'The delivery fee changed from $30.00 to $35.00.',
  ]);
  await expect(placeOrder(phone)).toBeDisabled();
  expect(await ordersOf(customer)).toEqual([]);

  await button(phone, 'Accept the changes').click();
  await button(phone, 'Place order, $90.00').click();
  await isTracking(phone);
  expect(await ordersOf(customer)).toMatchObject([
    { totalCents: 9000, items: [{ productId: tacos.id }] },
  ]);
});

test('after Checkout reports a change, Store shows the new menu', async ({ server, openPhone }) => {
  const { products } = await openStore(server);
  const phone = await openPhone(await customerWithAddress(server));
  await Promise.all([phone.waitForResponse('**/orders/quote'), checkOut(phone)]);
  await updateSilently(server, 'products set price_cents = 5500', products[0]);
  await placeOrder(phone).click();
  await button(phone, 'Accept the changes').click();

  await button(phone, 'Back').click();
  await button(phone, 'Add something else').click();

  await expect(button(phone, 'Tacos al pastor, $55')).toBeVisible();
});

test('a store that closes during Checkout takes no order', async ({ server, openPhone }) => {
  const { store } = await openStore(server);
  const phone = await openPhone(await customerWithAddress(server));
  await Promise.all([phone.waitForResponse('**/orders/quote'), checkOut(phone)]);
  await updateSilently(server, 'stores set is_open = false', store);
  await placeOrder(phone).click();
  await expect(shown(phone, 'The store is closed.')).toBeVisible();
  await expect(placeOrder(phone)).toBeDisabled();
});

test('a card order whose answer is lost is found after a restart, and not placed twice', async ({
  server,
  openPhone,
}) => {
  await openStore(server);
  const customer = await customerWithAddress(server);
  await saveCard(customer, 'approves');
  const phone = await openPhone(customer);
  await checkOut(phone);
  await phone.getByRole('radio', { name: 'Card' }).click();
  await loseSignalWhilePlacing(phone, { arrives: true });
  await placeOrder(phone).click();
  await expect(shown(phone, 'We do not know if your order arrived')).toBeVisible();
  await expect(placeOrder(phone)).toBeDisabled();

  await phone.reload();
  await goToCheckout(phone);
  await expect(phone.getByRole('radio', { name: 'Card' })).toBeChecked();
  await phone.set({ airplane: false });
  await isTracking(phone);
  expect(await ordersOf(customer)).toMatchObject([{ paymentStatus: 'authorized' }]);
  await phone.reload();
  await expect(phone.getByRole('searchbox')).toBeVisible();
  await expect(button(phone, 'View cart')).toBeHidden();
});

test('an order that never arrived is reported on Home, and can be placed again', async ({
  server,
  openPhone,
}) => {
  await openStore(server);
  const customer = await customerWithAddress(server);
  const phone = await openPhone(customer);
  await checkOut(phone);
  await loseSignalWhilePlacing(phone, { arrives: false });
  await placeOrder(phone).click();
  await expect(shown(phone, 'You need a connection to continue.')).toBeVisible();
  await phone.reload();
  await expect(shown(phone, 'We do not know if your order arrived')).toBeVisible();

  await phone.set({ airplane: false });

  await expect(shown(phone, 'Your $80.00 order never reached the store')).toBeVisible();
  expect(await ordersOf(customer)).toEqual([]);
  await goToCheckout(phone);
  await placeOrder(phone).click();
  await isTracking(phone);
  expect(await ordersOf(customer)).toHaveLength(1);
});

test('without an address, Checkout asks for one', async ({ server, openPhone }) => {
  await openStore(server);
  const phone = await openPhone(await signIn(server));
  await checkOut(phone);
  await expect(placeOrder(phone)).toBeDisabled();
  await button(phone, 'Add address').click();
  await expect(phone.getByTestId('map')).toBeVisible();
});

test("order again fills the cart at today's prices", async ({ server, openPhone }) => {
  const {
    owner,
    params,
    products: [tacos, agua],
  } = await openStore(server);
  const customer = await customerWithAddress(server);
  const phone = await openPhone(customer);
  await checkOut(phone, [tacos.name, agua.name]);
  await placeOrder(phone).click();
  await isTracking(phone);
  await customer.call('cancelOrder', { params: { id: (await ordersOf(customer))[0].id } });
  await owner.call('updateProduct', {
    params: { ...params, pid: tacos.id },
    body: { priceCents: 6000 },
  });
  await owner.call('archiveProduct', { params: { ...params, pid: agua.id } });

  await phone.reload();
  await phone.getByRole('tab', { name: 'Orders' }).click();
  await button(phone, 'See receipt').click();
  await button(phone, 'Order again').click();
  await expect(shown(phone, 'No longer available: Agua de jamaica')).toBeVisible();
  await expect(phone.getByRole('listitem')).toHaveText([/Tacos al pastor\$60\.00/]);
});

test('order again from a suspended store says that the store is unlisted', async ({
  server,
  openPhone,
}) => {
  const { customer, shop } = await orderAt(server, 'delivered');
  await operator(server, 'suspend-store', shop.store.id, '--reason', 'Higiene');
  const phone = await openPhone(customer);
  await phone.getByRole('tab', { name: 'Orders' }).click();
  await button(phone, 'See receipt').click();

  await button(phone, 'Order again').click();

  await expect(shown(phone, 'This store is not on Huacal at the moment.')).toBeVisible();
});

test.describe('Place order is disabled', () => {
  test('while offline', async ({ server, openPhone }) => {
    await openStore(server);
    const phone = await openPhone(await customerWithAddress(server));
    await checkOut(phone);

    await phone.set({ airplane: true });
    await expect(shown(phone, 'Offline. Check your signal.')).toBeVisible();
    await expect(placeOrder(phone)).toBeDisabled();

    await phone.set({ airplane: false });
    await expect(placeOrder(phone)).toBeEnabled();
  });

  test('while a tip takes a cash total over $3,000', async ({ server, openPhone }) => {
    Object.assign(server.ctx.rules, NO_NEW_ACCOUNT_LIMITS);
    await openStore(server, { products: [{ name: 'Taquiza', priceCents: 297_000 }] });
    const phone = await openPhone(await customerWithAddress(server));
    await checkOut(phone, ['Taquiza']);
    await expect(placeOrder(phone)).toBeEnabled();

    await phone.getByRole('radio', { name: 'Other' }).click();
    await phone.getByRole('textbox', { name: 'Tip amount' }).fill('0.01');

    await expect(shown(phone, 'Cash orders can be up to $3,000.00.')).toBeVisible();
    await expect(placeOrder(phone)).toBeDisabled();
  });

  test('while a new customer’s cash total is over $1,000', async ({ server, openPhone }) => {
    await openStore(server, { products: [{ name: 'Taquiza', priceCents: 97_001 }] });
    const phone = await openPhone(await customerWithAddress(server));
    await checkOut(phone, ['Taquiza']);

    await expect(
      shown(phone, 'Until your first delivery, cash orders can be up to $1,000.00.'),
    ).toBeVisible();
    await expect(placeOrder(phone)).toBeDisabled();
  });

  test('while the chosen address is over 8 km from the store', async ({ server, openPhone }) => {
    const { store } = await openStore(server);
    const customer = await customerWithAddress(server, { at: beside(store, 8_100) });
    await customer.call('addAddress', {
      body: { label: 'Trabajo', text: 'Morelos 5', ...beside(store, 300) },
    });
    const phone = await openPhone(customer);
    async function chooseAddress(label) {
      await button(phone, /^Deliver to/).click();
      await phone.getByRole('radio', { name: label }).click();
    }
    await chooseAddress('Trabajo');
    await checkOut(phone);

    await chooseAddress('Casa');
    await expect(shown(phone, 'The store does not deliver to this address.')).toBeVisible();
    await expect(placeOrder(phone)).toBeDisabled();

    await chooseAddress('Trabajo');
    await expect(placeOrder(phone)).toBeEnabled();
  });
});
