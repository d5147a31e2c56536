import { holdsOf } from '../support/money';
import { customerWithAddress, orderAt, saveCard } from '../support/orders';
import { openStore } from '../support/stores';
import { LOCATED } from './support/delivery';
import { expect, test } from './support/fixtures';
import { openTracking } from './support/tracking';

const byCard = { paymentMethod: 'card' };

/** Follows a button to the gateway's page, types a card there and answers the return page's title. */
async function typeCard(phone, buttonName, number) {
  const opening = phone.context().waitForEvent('page');
  await phone.getByRole('button', { name: buttonName }).click();
  const page = await opening;
  await page.getByRole('textbox', { name: 'Card number' }).fill(number);
  await page.getByRole('button', { name: 'Save card' }).click();
  const wayBack = page.getByRole('link', { name: 'Return to Huacal' });
  await expect(wayBack).toHaveAttribute('href', 'huacal://card-saved');
  const title = await page.getByRole('heading').textContent();
  await page.close();
  return title;
}

test('acceptance 9: a delivered card order is captured, and earnings rise by fee plus tip', async ({
  server,
  openPhone,
}) => {
  const { customer, driver } = await orderAt(server, 'picked_up', { ...byCard, tipCents: 1000 });
  const customers = await openTracking(openPhone, customer);
  await expect(customers.getByText('Card: charged on delivery')).toBeVisible();
  const drivers = await openPhone(driver, LOCATED);
  await drivers.getByRole('tab', { name: 'Earnings' }).click();
  await expect(drivers.getByRole('group', { name: 'Earned today: $0.00' })).toBeVisible();

  await drivers.getByRole('tab', { name: 'Delivery' }).click();
  await drivers.getByRole('button', { name: 'Delivered' }).click();
  await drivers.getByRole('button', { name: 'Confirm delivery' }).click();
  await drivers.getByRole('tab', { name: 'Earnings' }).click();

  await expect(drivers.getByRole('group', { name: 'Earned today: $40.00' })).toBeVisible();
  await expect(drivers.getByRole('group', { name: 'Huacal owes you: $40.00' })).toBeVisible();
  await expect(drivers.getByRole('group', { name: 'Tips: $10.00' })).toBeVisible();
  await expect(customers.getByText('Paid by card')).toBeVisible();
  expect(holdsOf(server, customer)).toMatchObject([{ capturedAmount: 14_000 }]);
});

test('acceptance 11: with no answer in 10 minutes the hold is voided and the customer is told', async ({
  server,
  openPhone,
}) => {
  const { customer } = await orderAt(server, 'placed', byCard);
  const phone = await openTracking(openPhone, customer);
  await expect(phone.getByText('Card: charged on delivery')).toBeVisible();

  await server.advance(600);

  await expect(
    phone.getByRole('status').filter({ hasText: 'Order cancelled' }).first(),
  ).toBeVisible();
  await expect(phone.getByText('You were not charged')).toBeVisible();
  await expect
    .poll(async () => (await phone.read()).notifications.map(({ body }) => body))
    .toContain('The store did not answer. No charge.');
  await expect.poll(() => holdsOf(server, customer)).toMatchObject([{ status: 'cancelled' }]);
});

test('a card is added, seen and removed in Profile', async ({ server, openPhone }) => {
  const phone = await openPhone(await customerWithAddress(server));
  await phone.getByRole('tab', { name: 'Profile' }).click();
  await phone.getByRole('button', { name: /card/i }).click();
  await expect(phone.getByRole('heading', { name: 'No card yet' })).toBeVisible();

  expect(await typeCard(phone, 'Add card', '4000 0000 0000 0002')).toBe('Your card was not saved');
  await expect(phone.getByRole('alert')).toHaveText('The card was not saved. Try another.');
  expect(await typeCard(phone, 'Add card', '5555-5555-5555-4444')).toBe('Card saved');
  await expect(phone.getByRole('img', { name: 'Mastercard ending in 4444' })).toBeVisible();
  await expect(phone.getByRole('alert')).toBeHidden();
  expect(await phone.accessFaults()).toEqual([]);

  await phone.getByRole('button', { name: 'Remove card' }).click();
  await phone.getByRole('dialog').getByRole('button', { name: 'Remove card' }).click();
  await expect(phone.getByRole('heading', { name: 'No card yet' })).toBeVisible();
  await expect.poll(server.cards.cards).toEqual([]);
});

async function openCheckout(server, openPhone, storeFields) {
  const shop = await openStore(server, storeFields);
  const customer = await customerWithAddress(server);
  const phone = await openPhone(customer);
  for (const name of [/Taquería Doña Lupe/, /^Add.*Tacos al pastor/, /^View cart/, /^Continue/]) {
    await phone.getByRole('button', { name }).click();
  }
  return { ...shop, customer, phone };
}

test('a refusal stays on Checkout with its reason, and another card places the order', async ({
  server,
  openPhone,
}) => {
  const { owner, customer, phone } = await openCheckout(server, openPhone);
  const place = phone.getByRole('button', { name: /Place order/ });
  await phone.getByRole('radio', { name: 'Card' }).click();
  await expect(place).toBeDisabled();
  await typeCard(phone, 'Add card', '4000 0000 0000 9995');

  await place.click();
  await expect(phone.getByRole('alert')).toContainText('Your card has insufficient funds.');
  await expect(phone.getByRole('heading', { name: 'Checkout' })).toBeVisible();
  expect((await owner.call('listOrders', { query: { role: 'store' } })).items).toEqual([]);

  await typeCard(phone, 'Change card', '4242 4242 4242 4242');
  await expect(phone.getByRole('group', { name: 'Visa ending in 4242' })).toBeVisible();
  await expect(phone.getByRole('alert')).toBeHidden();
  await place.click();
  await expect(phone.getByText('Card: charged on delivery')).toBeVisible();
  expect(holdsOf(server, customer).map(hold => hold.status)).toEqual([
    'failed',
    'requires_capture',
  ]);
});

test('a store that takes no cards offers none at Checkout', async ({ server, openPhone }) => {
  const { phone } = await openCheckout(server, openPhone, { acceptsCard: false });

  await expect(phone.getByText('This store takes cash only')).toBeVisible();
  await expect(phone.getByRole('radio', { name: 'Card' })).toBeHidden();
});

async function startVerification(server, openPhone) {
  const checkout = await openCheckout(server, openPhone);
  await saveCard(checkout.customer, 'challenged');
  await checkout.phone.getByRole('radio', { name: 'Card' }).click();
  await checkout.phone.getByRole('button', { name: /Place order/ }).click();
  return checkout;
}

/** Opens the gateway's page and submits the card. Returns that page, now at the bank's step. */
async function openBankPage(phone) {
  const opening = phone.context().waitForEvent('page');
  await phone.getByRole('button', { name: 'Confirm payment' }).click();
  const page = await opening;
  await page.getByRole('button', { name: /Asks to verify/ }).click();
  return page;
}

test('3-D Secure: a failure returns to Checkout with its reason, and an approval opens Tracking', async ({
  server,
  openPhone,
}) => {
  const { phone } = await startVerification(server, openPhone);

  await (await openBankPage(phone)).getByRole('button', { name: 'Reject' }).click();
  await expect(phone.getByRole('alert')).toContainText("Your bank didn't confirm the payment");

  await phone.getByRole('button', { name: /Place order/ }).click();
  await (await openBankPage(phone)).getByRole('button', { name: 'Approve' }).click();
  await expect(phone.getByText('Card: charged on delivery')).toBeVisible();
});

test('3-D Secure is shown on Home after a restart, and cancelling it voids the payment', async ({
  server,
  openPhone,
}) => {
  const { customer, phone } = await startVerification(server, openPhone);
  const cancel = phone.getByRole('button', { name: 'Cancel this payment' });
  await expect(cancel).toBeVisible();

  await phone.reload();
  await phone.getByRole('button', { name: 'See the payment' }).click();
  await cancel.click();

  await expect(phone.getByRole('button', { name: /Place order/ })).toBeVisible();
  await expect.poll(() => holdsOf(server, customer).at(-1).status).toBe('cancelled');
});

test('the cart cannot be edited while 3-D Secure is pending', async ({ server, openPhone }) => {
  const { phone } = await startVerification(server, openPhone);
  await expect(phone.getByRole('button', { name: 'Confirm payment' })).toBeVisible();
  await phone.getByRole('button', { name: 'Back' }).click();
  const continueButton = phone.getByRole('button', { name: /^Continue/ });
  const expectedText = await continueButton.textContent();

  await phone.getByRole('button', { name: /^More/ }).click();

  await expect(phone.getByText('first confirm or cancel your payment')).toBeVisible();
  await expect(continueButton).toHaveText(expectedText);
});
