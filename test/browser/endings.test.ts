import { operator } from '../support/operator';
import { act, customerWithAddress, onlineDriver, orderAt } from '../support/orders';
import { openStore } from '../support/stores';
import { LOCATED } from './support/delivery';
import { expect, test } from './support/fixtures';
import { button } from './support/locators';

// The same three people live through hours of timers.
test.use({
  serverOptions: {
    rules: { accessTokenMinutes: 1_440, silentDriverMinutes: 1_440, timeoutsToClose: 9 },
  },
});

const STORE = 'Taquería Doña Lupe';
const NO_SALE = ['Do not prepare it or hand it over.', 'There is no sale and no commission.'];
const NO_TRIP = ['It no longer needs picking up.', 'You earn nothing and owe nothing for it.'];
const FOOD_PENDING = 'Huacal has yet to decide who pays for the goods.';
const BEFORE_PICKUP = { store: NO_SALE };
const WITH_DRIVER = { store: NO_SALE, driver: NO_TRIP };
const RETURN = {
  store: ['The driver is bringing it back.', FOOD_PENDING],
  driver: [`Take it back to ${STORE}.`, 'You earn $30.00 once the return is confirmed.'],
};
const NOT_CHARGED = {
  cash: ['It will not be delivered.', 'You pay nothing.'],
  card: ['It will not be delivered.', 'You pay nothing. We released the hold on your card.'],
};
const DELIVERED = {
  store: ['You earn $180.00 after commission.'],
  driver: {
    cash: [`You earned $30.00. $200.00 of the cash belongs to ${STORE}.`],
    card: ['You earned $30.00.'],
  },
};

const runCommand = ({ server, order }, command) =>
  operator(server, command, order.code, '--reason', 'Rain');
const deliver = ({ driver, order }) =>
  act(driver, 'deliverOrder', order, { cashCollectedCents: order.totalCents });

async function actAtDoor({ customer, driver, order }, route) {
  await driver.moveTo(customer.address);
  await act(driver, route, order);
}

async function waitAtDoor(fixture, minutes) {
  await actAtDoor(fixture, 'reportNobodyAtDoor');
  await fixture.server.advance(minutes * 60);
}

async function stopWaiting({ server, order }, user) {
  await server.advance(35 * 60);
  await act(user, 'stopWaitingForDriver', order);
}

async function deliverLate(fixture) {
  await runCommand(fixture, 'cancel');
  await deliver(fixture);
  await fixture.server.advance(1);
}

/** Each order has a subtotal of $200 and a fee of $30. A row with no `driver` text has no driver. */
const ENDINGS = [
  {
    name: 'delivered',
    stage: 'picked_up',
    end: deliver,
    cause: 'delivered',
    customer: ['You paid $230.00.'],
    ...DELIVERED,
    isStoreUnalerted: true,
  },
  {
    name: 'rejected',
    stage: 'placed',
    end: ({ owner, order }) => act(owner, 'rejectOrder', order, { reason: 'No gas' }),
    cause: 'The store did not accept it. “No gas”',
    ...BEFORE_PICKUP,
    isStoreUnalerted: true,
  },
  {
    name: 'customer',
    stage: 'placed',
    end: ({ customer, order }) => act(customer, 'cancelOrder', order),
    cause: /(You|The customer) cancelled it\./,
    ...BEFORE_PICKUP,
  },
  {
    name: 'timeout',
    stage: 'placed',
    end: ({ server }) => server.advance(10 * 60),
    cause: 'The store did not answer in time.',
    ...BEFORE_PICKUP,
  },
  {
    name: 'preparing_too_long',
    stage: 'preparing',
    end: ({ server }) => server.advance(80 * 60),
    cause: 'The store took too long to prepare it.',
    ...WITH_DRIVER,
  },
  {
    name: 'no_driver',
    stage: 'ready',
    end: ({ server }) => server.advance(45 * 60),
    cause: 'We could not find a driver.',
    ...BEFORE_PICKUP,
  },
  {
    name: 'customer_gave_up',
    stage: 'ready',
    end: fixture => stopWaiting(fixture, fixture.customer),
    cause: /(You|The customer) cancelled it because there was no driver/,
    ...BEFORE_PICKUP,
  },
  {
    name: 'store_gave_up',
    stage: 'ready',
    end: fixture => stopWaiting(fixture, fixture.owner),
    cause: 'The store cancelled it because there was no driver.',
    ...BEFORE_PICKUP,
  },
  {
    name: 'cannot_prepare',
    stage: 'preparing',
    end: ({ owner, order }) => act(owner, 'reportCannotPrepare', order, { reason: 'No gas' }),
    cause: 'The store could not prepare it. “No gas”',
    ...WITH_DRIVER,
  },
  {
    name: 'customer_withdrew',
    stage: 'preparing',
    async end({ customer, owner, order }) {
      await act(owner, 'amendOrder', order, { items: [{ id: order.items[0].id, qty: 1 }] });
      await act(customer, 'withdrawOrder', order);
    },
    cause: /(You|The customer) cancelled it after the store’s changes/,
    ...WITH_DRIVER,
  },
  {
    name: 'operator',
    stage: 'ready',
    end: fixture => runCommand(fixture, 'cancel'),
    cause: 'Huacal had to cancel it. “Rain”',
    ...WITH_DRIVER,
  },
  {
    name: 'operator, after pickup',
    stage: 'picked_up',
    end: fixture => runCommand(fixture, 'cancel'),
    cause: 'Huacal had to cancel it. “Rain”',
    ...RETURN,
  },
  {
    name: 'nobody_at_door',
    stage: 'picked_up',
    end: fixture => waitAtDoor(fixture, 60),
    cause: 'Nobody answered the door.',
    ...RETURN,
  },
  {
    name: 'nobody_at_door, given up',
    stage: 'picked_up',
    async end(fixture) {
      await waitAtDoor(fixture, 10);
      await actAtDoor(fixture, 'giveUpAtDoor');
    },
    cause: 'Nobody answered the door.',
    ...RETURN,
  },
  {
    name: 'refused_to_pay',
    onlyMethod: 'cash',
    stage: 'picked_up',
    end: fixture => actAtDoor(fixture, 'reportRefusalToPay'),
    cause: 'It was not paid for at the door.',
    ...RETURN,
  },
  {
    name: 'delivered after the cancellation',
    stage: 'picked_up',
    end: deliverLate,
    cause: 'Huacal had to cancel it.',
    customer: {
      cash: ['The driver says it was delivered.', 'on record that you paid $230.00 in cash.'],
      card: ['The driver says it was delivered.', 'If the delivery is confirmed, you pay $230.00.'],
    },
    store: ['The driver says it was delivered.', FOOD_PENDING],
    driver: [
      'arrived afterwards and is on record',
      'If the delivery is confirmed, you earn $30.00.',
    ],
  },
  {
    name: 'delivery_reversed',
    stage: 'picked_up',
    async end(fixture) {
      await deliver(fixture);
      await fixture.server.advance(1);
      await runCommand(fixture, 'cancel');
    },
    cause: 'It was marked delivered by mistake.',
    customer: { ...NOT_CHARGED, card: ['It will not be delivered.', 'We gave you back $230.00.'] },
    store: ['It left with the driver', FOOD_PENDING],
    driver: [`If you still have it, take it back to ${STORE}.`, NO_TRIP[1]],
  },
  {
    name: 'collected',
    stage: 'ready',
    fulfillment: 'pickup',
    end: ({ owner, order }) => act(owner, 'markCollected', order, {}),
    cause: 'collected',
    customer: ['You paid $200.00.'],
    store: DELIVERED.store,
    isStoreUnalerted: true,
  },
  {
    name: 'not_collected',
    stage: 'ready',
    fulfillment: 'pickup',
    async end({ server, owner, order }) {
      await server.advance(60 * 60);
      await act(owner, 'reportNotCollected', order);
    },
    cause: 'It was not collected in time.',
    customer: ['It can no longer be collected.', 'You pay nothing.'],
    store: ['You no longer need to keep it.', NO_SALE[1]],
  },
  // Last, since a customer who owes for a card order cannot place another.
  {
    name: 'delivered after the cancellation, and booked',
    stage: 'picked_up',
    async end(fixture) {
      await deliverLate(fixture);
      await runCommand(fixture, 'book-delivery');
    },
    cause: 'delivered',
    customer: {
      cash: ['You paid $230.00.'],
      card: ['Your card was not charged, so you owe $230.00.'],
    },
    ...DELIVERED,
  },
];

const getOrderCard = (phone, { code }) => phone.getByRole('group', { name: `Order ${code}` });
const getScreen = phone => phone.locator('body');

async function expectTexts(locator, texts) {
  for (const text of texts) {
    await expect(locator).toContainText(text, { useInnerText: true });
  }
}

async function checkCustomer(phone, order, texts) {
  await button(getOrderCard(phone, order), 'See receipt').click();
  await expectTexts(phone.getByRole('status').filter({ hasText: texts[0] }), texts);
  await button(phone, 'Back').click();
}

async function checkStore(phone, order, texts) {
  const alert = phone
    .getByRole('alert')
    .or(phone.getByRole('status'))
    .filter({ hasText: order.code });
  if (order.return?.status === 'returning') {
    await expectTexts(getOrderCard(phone, order), texts);
    await expect(button(alert, 'Dismiss')).toBeHidden();
  } else {
    await expectTexts(alert, texts);
    await button(alert, 'Dismiss').click();
  }
}

async function checkPastOrder(phone, order, texts) {
  await button(phone, 'Past orders').click();
  await button(getOrderCard(phone, order), 'See order').click();
  await expectTexts(getScreen(phone), [order.code, ...texts]);
  await button(phone, 'Back').click();
  await expect(phone.getByRole('heading', { name: 'Past orders' })).toBeVisible();
  await button(phone, 'Back').click();
}

for (const paymentMethod of ['cash', 'card']) {
  test(`every ending of a ${paymentMethod} order tells all three the cause, the goods and the money`, async ({
    server,
    openPhone,
  }) => {
    test.slow();
    const [shop, customer, driver] = await Promise.all([
      openStore(server, { allowsPickup: true, products: [{ name: 'Tacos', priceCents: 5_000 }] }),
      customerWithAddress(server),
      onlineDriver(server),
    ]);
    const [customerPhone, storePhone, driverPhone] = await Promise.all([
      openPhone(customer),
      openPhone(shop.owner),
      openPhone(driver, {
        ...LOCATED,
        position: { lat: customer.address.lat, lng: customer.address.lng },
      }),
    ]);
    await customerPhone.getByRole('tab', { name: 'Orders' }).click();
    await driverPhone.getByRole('tab', { name: 'Delivery' }).click();
    const lines = [{ product: shop.products[0], qty: 4 }];

    for (const ending of ENDINGS.filter(
      ({ onlyMethod = paymentMethod }) => onlyMethod === paymentMethod,
    )) {
      await test.step(ending.name, async () => {
        const getTexts = texts => [ending.cause, ...(texts[paymentMethod] ?? texts)];
        const fixture = await orderAt(server, ending.stage, {
          shop,
          customer,
          driver,
          fulfillment: ending.fulfillment,
          paymentMethod,
          lines,
        });
        if (ending.driver) {
          await driver.moveTo();
          await act(driver, 'claimOrder', fixture.order);
          await expect(
            driverPhone.getByRole('group', { name: `#${fixture.order.code}` }).first(),
          ).toBeVisible();
        }

        await ending.end({ ...fixture, server });
        await server.advance(1);

        const order = await act(customer, 'getOrder', fixture.order);
        await checkCustomer(customerPhone, order, getTexts(ending.customer ?? NOT_CHARGED));
        const checkStoreScreen = ending.isStoreUnalerted ? checkPastOrder : checkStore;
        await checkStoreScreen(storePhone, order, getTexts(ending.store));
        if (ending.driver) {
          await expectTexts(getScreen(driverPhone), [order.code, ...getTexts(ending.driver)]);
          if (order.return) {
            await act(shop.owner, 'confirmReturn', order);
          }
          await button(driverPhone, 'See orders').click();
          await driverPhone.getByRole('tab', { name: 'Delivery' }).click();
        }
      });
    }
  });
}
