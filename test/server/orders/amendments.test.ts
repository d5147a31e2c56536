import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { refusalOf } from '../../support/client';
import { holdsOf, payoutsOf } from '../../support/money';
import { act, addProduct, orderAt } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { openStore } from '../../support/stores';

const server = await startTestServer();
afterAll(() => server.close());

const MINUTE = 60;

/** Tacos 2 × $50, a soda of $40 and 500 g of cheese at $120 a kilo: $200, and $240 in all. */
async function createCart() {
  const shop = await openStore(server);
  const lines = [
    { product: shop.products[0], qty: 2 },
    { product: await addProduct(shop, { name: 'Refresco', priceCents: 4_000 }) },
    {
      product: await addProduct(shop, { name: 'Quesillo', priceCents: 12_000, soldBy: 'weight' }),
      grams: 500,
    },
  ];
  return { shop, lines, tipCents: 1_000 };
}

const sharedCart = await createCart();

async function createOrder(stage, options = {}) {
  const fixture = await orderAt(server, stage, { ...sharedCart, ...options });
  const { order, shop, owner, customer } = fixture;
  const [tacos, soda, cheese] = order.items.map(item => item.id);

  async function propose(itemId, product, choice) {
    const { id: productId } = await addProduct(shop, product);
    const body = { id: randomUUID(), itemId, productId, ...choice };
    return { body, order: await act(owner, 'proposeReplacement', order, body) };
  }
  return {
    ...fixture,
    tacos,
    soda,
    cheese,
    propose,
    amend: (...items) => act(owner, 'amendOrder', order, { items }),
    answer: ({ body }, accept) =>
      act(customer, 'answerReplacement', order, { proposalId: body.id, accept }),
    withdraw: () => act(customer, 'withdrawOrder', order),
    readNotifications: async (person, kind) =>
      (await person.call('listMissedNotices')).items.filter(
        each => each.kind === kind && each.orderId === order.id,
      ),
    readOrder: () => act(customer, 'getOrder', order),
  };
}

describe('amending', () => {
  test('$240 is held, a line of $40 is removed: $200 is captured, with a commission of $16', async () => {
    const { amend, soda, order, driver, customer, shop } = await createOrder('claimed', {
      ...(await createCart()),
      paymentMethod: 'card',
    });

    await amend({ id: soda, qty: 0 });
    await act(driver, 'pickUpOrder', order);
    await act(driver, 'deliverOrder', order, {});
    await server.advance(1);

    expect(holdsOf(server, customer)).toMatchObject([{ amount: 24_000, capturedAmount: 20_000 }]);
    expect(await payoutsOf(shop)).toMatchObject({
      balanceCents: 14_400,
      card: { salesCents: 16_000, commissionCents: 1_600 },
    });
  });

  test('a lower quantity raises the change, and keeps the original line', async () => {
    const { amend, tacos } = await createOrder('preparing', { cashPayWithCents: 50_000 });

    const amended = await amend({ id: tacos, qty: 1 });

    expect(amended).toMatchObject({ totalCents: 19_000, changeCents: 31_000, tipCents: 1_000 });
    expect(amended.items[0]).toMatchObject({ qty: 1, original: { qty: 2 } });
  });

  test('customer and driver are told the new total once, also when the request is repeated', async () => {
    const { amend, soda, customer, driver, readNotifications } = await createOrder('claimed');

    await Promise.all([amend({ id: soda, qty: 0 }), amend({ id: soda, qty: 0 })]);

    for (const person of [customer, driver]) {
      expect(await readNotifications(person, 'order_amended')).toMatchObject([
        { body: expect.stringContaining('$200.00') },
      ]);
    }
  });

  test.each([
    ['lighter cut lowers the price', 430, 5_160],
    ['heavier cut is charged as ordered', 560, 6_000],
  ])('a %s', async (_name, grams, unitPriceCents) => {
    const { amend, cheese } = await createOrder('preparing');

    const amended = await amend({ id: cheese, grams });

    expect(amended.items[2]).toMatchObject({ qty: 1, grams, unitPriceCents });
    expect(amended.subtotalCents).toBe(14_000 + unitPriceCents);
  });

  test('the store corrects itself back to the order as it was placed', async () => {
    const { amend, tacos, cheese, order } = await createOrder('preparing');
    await amend({ id: tacos, qty: 0 }, { id: cheese, grams: 50 });

    const corrected = await amend({ id: tacos, qty: 2 }, { id: cheese, grams: 500 });

    expect(corrected).toMatchObject({ items: order.items, totalCents: 24_000 });
  });

  test('an invalid line changes none of the lines sent with it', async () => {
    const { amend, tacos, soda, cheese, readOrder } = await createOrder('preparing');
    const invalidLines = [
      [{ id: tacos, qty: 3 }, 'more_than_ordered'],
      [{ id: cheese, qty: 2 }, 'more_than_ordered'],
      [{ id: tacos, grams: 100 }, 'not_sold_by_weight'],
      [{ id: randomUUID(), qty: 1 }, 'line_not_in_order'],
    ];

    for (const [line, code] of invalidLines) {
      expect(await refusalOf(amend({ id: soda, qty: 0 }, line))).toMatchObject({ code });
    }
    expect(await readOrder()).toMatchObject({ totalCents: 24_000 });
  });

  test.each(['placed', 'picked_up'])('an order that is %s cannot be amended', async stage => {
    const { amend, soda } = await createOrder(stage);

    expect(await refusalOf(amend({ id: soda, qty: 0 }))).toMatchObject({ code: 'order_moved_on' });
  });

  test('removing the last line cancels, and is safe to repeat', async () => {
    const { amend, tacos, soda, cheese } = await createOrder('preparing');
    await amend({ id: tacos, qty: 0 }, { id: soda, qty: 0 });

    await amend({ id: cheese, qty: 0 });

    expect(await amend({ id: cheese, qty: 0 })).toMatchObject({
      status: 'cancelled',
      cancelCause: 'cannot_prepare',
      paymentStatus: 'voided',
    });
  });

  test('a card order that is amended down to $0 has its hold released', async () => {
    const shop = await openStore(server, { deliveryFeeCents: 0 });
    const gift = await addProduct(shop, { priceCents: 0 });
    const lines = [{ product: shop.products[0], qty: 2 }, { product: gift }];
    const options = { shop, lines, paymentMethod: 'card' };
    const { order, owner, driver, customer } = await orderAt(server, 'claimed', options);

    await act(owner, 'amendOrder', order, { items: [{ id: order.items[0].id, qty: 0 }] });
    await act(driver, 'pickUpOrder', order);
    await act(driver, 'deliverOrder', order, {});
    await server.advance(1);

    expect(await act(customer, 'getOrder', order)).toMatchObject({
      status: 'delivered',
      paymentStatus: 'voided',
      hasOpenProblem: false,
    });
  });
});

describe('a replacement', () => {
  test.each([
    ['a dearer product', 'tacos', { priceCents: 6_500 }, { qty: 2, unitPriceCents: 5_000 }],
    ['a cheaper product', 'tacos', { priceCents: 3_500 }, { qty: 2, unitPriceCents: 3_500 }],
    [
      'a dearer kilo',
      'cheese',
      { priceCents: 20_000, soldBy: 'weight' },
      { grams: 500, kiloPriceCents: 12_000, unitPriceCents: 6_000 },
    ],
    [
      'a piece for a weight',
      'cheese',
      { priceCents: 9_000 },
      { grams: null, unitPriceCents: 6_000 },
    ],
  ])('with %s is charged at the lower price', async (_name, line, product, expected) => {
    const fixture = await createOrder('preparing');
    const proposed = await fixture.propose(fixture[line], { name: 'Otro', ...product });

    const { items } = await fixture.answer(proposed, true);

    expect(items.find(({ id }) => id === fixture[line])).toMatchObject({
      nameSnapshot: 'Otro',
      ...expected,
    });
  });

  test.each([
    ['preparing', 'owner', 'readyOrder'],
    ['claimed', 'driver', 'pickUpOrder'],
  ])("on a %s order holds the %s's %s until it is answered", async (stage, person, route) => {
    const fixture = await createOrder(stage);
    const proposed = await fixture.propose(fixture.soda, { priceCents: 3_000 });
    const advance = () => act(fixture[person], route, fixture.order);

    expect(await refusalOf(advance())).toMatchObject({ code: 'replacement_pending' });
    await fixture.answer(proposed, true);
    expect(await advance()).toMatchObject({ totalCents: 23_000 });
  });

  test('that is declined removes the line and tells the store', async () => {
    const { propose, answer, soda, owner, readNotifications } = await createOrder('preparing');

    const declined = await answer(await propose(soda, { priceCents: 3_000 }), false);

    expect(declined).toMatchObject({ totalCents: 20_000, awaitsReplacement: false });
    expect(await readNotifications(owner, 'replacement_declined')).toHaveLength(1);
  });

  test('that is unanswered for 5 minutes removes only its own line', async () => {
    const { propose, answer, soda, tacos, readOrder } = await createOrder('preparing');
    const first = await propose(soda, { priceCents: 3_000 });
    await server.advance(4 * MINUTE);
    await propose(tacos, { priceCents: 3_000 });

    await server.advance(MINUTE + 1);

    expect(await readOrder()).toMatchObject({
      awaitsReplacement: true,
      items: [
        { qty: 2, proposal: { status: 'pending' } },
        { qty: 0, proposal: { status: 'expired' } },
        {},
      ],
    });
    expect(await refusalOf(answer(first, true))).toMatchObject({ code: 'replacement_gone' });
  });

  test('can still be accepted after an outage', async () => {
    const { propose, answer, soda } = await createOrder('preparing');
    const proposed = await propose(soda, { priceCents: 3_000 });

    await server.advance(20 * MINUTE, { asOutage: true });

    expect(await answer(proposed, true)).toMatchObject({ totalCents: 23_000 });
  });

  test('that the store has changed cannot be accepted from a stale screen', async () => {
    const { propose, answer, soda } = await createOrder('preparing');
    const stale = await propose(soda, { priceCents: 3_000 });
    await propose(soda, { priceCents: 3_500 });

    expect(await refusalOf(answer(stale, true))).toMatchObject({ code: 'replacement_gone' });
  });

  test('is not reopened by a repeated proposal or answer', async () => {
    const { propose, answer, soda, owner, order } = await createOrder('preparing');
    const proposed = await propose(soda, { priceCents: 3_000 });
    const { version } = await answer(proposed, true);

    await act(owner, 'proposeReplacement', order, proposed.body);

    expect(await answer(proposed, true)).toMatchObject({ version, awaitsReplacement: false });
  });

  test('is undone when the store restores the line', async () => {
    const { propose, answer, amend, soda, order } = await createOrder('preparing');
    await answer(await propose(soda, { priceCents: 3_000 }), true);

    expect((await amend({ id: soda, restore: true })).items).toEqual(order.items);
  });

  test("must be an available product of the store's own menu", async () => {
    const { propose, soda, owner, order } = await createOrder('preparing');
    const foreign = { itemId: soda, productId: (await openStore(server)).products[0].id };

    const errors = [
      await refusalOf(propose(soda, { priceCents: 3_000, available: false })),
      await refusalOf(act(owner, 'proposeReplacement', order, foreign)),
    ];

    expect(errors.map(error => error.code)).toEqual(['replacement_invalid', 'replacement_invalid']);
  });

  test('for the only line cancels the order when it is declined', async () => {
    const { propose, answer, amend, tacos, soda, cheese } = await createOrder('preparing');
    await amend({ id: soda, qty: 0 }, { id: cheese, qty: 0 });

    const cancelled = await answer(await propose(tacos, { priceCents: 3_000 }), false);

    expect(cancelled).toMatchObject({ cancelCause: 'cannot_prepare', awaitsReplacement: false });
    expect(cancelled.items[0].proposal).toBeNull();
  });
});

describe("the customer's withdrawal", () => {
  async function createMostlyRemovedOrder() {
    const fixture = await createOrder('preparing');
    await fixture.amend({ id: fixture.tacos, qty: 0 });
    await fixture.amend({ id: fixture.cheese, grams: 490 });
    return fixture;
  }

  test('cancels after amendments that together removed more than half', async () => {
    const { withdraw, customer, readNotifications } = await createMostlyRemovedOrder();
    await server.advance(4 * MINUTE);

    expect(await readNotifications(customer, 'order_mostly_removed')).toHaveLength(1);
    expect(await withdraw()).toMatchObject({
      status: 'cancelled',
      cancelCause: 'customer_withdrew',
    });
  });

  test('is refused when exactly half was removed', async () => {
    const { amend, tacos, withdraw } = await createOrder('preparing');
    await amend({ id: tacos, qty: 0 });

    expect(await refusalOf(withdraw())).toMatchObject({ status: 409 });
  });

  test('is refused after 5 minutes', async () => {
    const { withdraw } = await createMostlyRemovedOrder();
    await server.advance(5 * MINUTE + 1);

    expect(await refusalOf(withdraw())).toMatchObject({ status: 409 });
  });

  test('is refused once the store has corrected itself', async () => {
    const { amend, tacos, withdraw } = await createMostlyRemovedOrder();
    await amend({ id: tacos, qty: 2 });

    expect(await refusalOf(withdraw())).toMatchObject({ status: 409 });
  });

  test('does not count an outage', async () => {
    const { withdraw } = await createMostlyRemovedOrder();
    await server.advance(20 * MINUTE, { asOutage: true });

    expect(await withdraw()).toMatchObject({ status: 'cancelled' });
  });
});
