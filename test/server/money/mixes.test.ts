import { formatPesos } from '@huacal/contract';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  earningsOf,
  exported,
  handOver,
  holdsOf,
  listPickupDebts,
  payoutsOf,
} from '../../support/money';
import { operator } from '../../support/operator';
import { act, customerWithAddress, onlineDriver, orderAt } from '../../support/orders';
import { NO_CASH_LIMITS, startTestServer } from '../../support/server';
import { recordSettlement, writeSettlement } from '../../support/settlement';
import { openStore } from '../../support/stores';
import { pickUpAmendedOrder } from './amendedOrders';

let server;
beforeAll(async () => {
  server = await startTestServer({ rules: NO_CASH_LIMITS });
});
afterAll(() => server?.close());

const HOUR_MS = 3_600_000;
const sum = (rows, of) => rows.reduce((total, row) => total + of(row), 0);
const part = (cents, percent) => Math.ceil((cents * percent) / 100);
const tenth = cents => Math.round(cents / 10);
const centsIn = cell => Math.round(Number(cell) * 100);
const why = ['--reason', 'Prueba'];

/** The books as a person would keep them on paper, with no ledger. */
async function openBooks() {
  const stores = [];
  const drivers = [];
  for (const deliveryFeeCents of [2550, 0]) {
    const takings = () => ({
      orders: 0,
      reversedOrders: 0,
      salesCents: 0,
      refundsCents: 0,
      commissionCents: 0,
    });
    const shop = await openStore(server, { deliveryFeeCents, allowsPickup: true });
    stores.push({ shop, id: shop.store.id, owed: 0, card: takings(), cash: takings() });
    const person = await onlineDriver(server);
    drivers.push({ person, id: person.id, owed: 0, earned: 0, returnFees: 0, holds: [0, 0] });
    // The legal name identifies each party's row in a settlement file.
    await shop.owner.call('updateIdentity', { body: { legalName: shop.store.id } });
    await person.call('updateIdentity', { body: { legalName: person.id } });
  }
  return {
    stores,
    drivers,
    customer: await customerWithAddress(server),
    paid: [],
    pickupDebts: [],
    unrecorded: [],
    atGateway: 0,
  };
}

/** Ends the return of a cancelled order, and returns what that owes its store and its driver. */
async function settleReturn({ order, store, subtotal }, { returnOutcome, foodBearer }) {
  const owed = { store: 0, driver: 0, platform: 0, returnFee: 0 };
  if (returnOutcome === 'confirmed') {
    await act(store.shop.owner, 'confirmReturn', order);
  } else {
    await operator(server, 'settle-return', order.code, '--outcome', returnOutcome, ...why);
  }
  if (returnOutcome !== 'lost') {
    owed.returnFee = Math.min(store.shop.store.deliveryFeeCents, 5_000);
  }
  if (foodBearer) {
    await operator(server, 'settle-food', order.code, '--bearer', foodBearer, ...why);
    owed.store += subtotal - tenth(subtotal);
    owed[foodBearer] -= subtotal - tenth(subtotal);
  }
  return owed;
}

/** The store owes the driver what they paid at pickup. */
function addPickupDebt(books, debt) {
  debt.store.owed -= debt.subtotal;
  debt.driver.owed += debt.subtotal;
  books.pickupDebts.push(debt);
}

/** Once `holder` has settled with the platform, their `includedDebts` cannot be repaid in cash. */
function settlePickupDebts(books, holder, includedDebts = books.pickupDebts) {
  const settled = includedDebts.filter(debt => [debt.store, debt.driver].includes(holder));
  books.pickupDebts = books.pickupDebts.filter(debt => !settled.includes(debt));
}

const STEPS = {
  async order(books, { s, d, method, subtotal, tip, ending, percent, ...step }) {
    const [store, driver] = [books.stores[s], books.drivers[d]];
    const firstDriver = step.isReassigned ? books.drivers[1 - d] : driver;
    const payer = method === 'cash' && step.paysAtPickup ? firstDriver : null;
    const cart = {
      shop: store.shop,
      driver: firstDriver.person,
      customer: books.customer,
      paymentMethod: method,
      subtotalCents: subtotal,
      tipCents: tip,
    };
    if (ending === 'rejected') {
      const { order } = await orderAt(server, 'placed', cart);
      return act(store.shop.owner, 'rejectOrder', order, { reason: 'Sin gas' });
    }
    const order = await pickUpAmendedOrder(server, step.which, {
      ...cart,
      isPaidAtPickup: payer !== null,
    });
    if (step.isReassigned) {
      await operator(server, 'reassign', order.code, driver.id);
      await act(driver.person, 'pickUpOrder', order);
    }
    if (payer && (payer !== driver || ending === 'cancelled')) {
      addPickupDebt(books, { code: order.code, store, driver: payer, subtotal });
    }
    if (ending === 'cancelled' || ending === 'booked') {
      await operator(server, 'cancel', order.code, ...why);
      const owed = await settleReturn({ order, store, subtotal }, step);
      // Booking the delivery takes back whatever the return paid.
      if (ending === 'cancelled') {
        store.owed += owed.store;
        driver.owed += owed.driver + owed.returnFee;
        driver.returnFees += owed.returnFee;
        return;
      }
    }
    async function deliver(body) {
      await act(driver.person, 'deliverOrder', order, body);
      if (ending === 'booked') {
        await server.advance(0);
        await operator(server, 'book-delivery', order.code, ...why);
      }
    }
    const payout = store.shop.store.deliveryFeeCents + tip;
    const total = subtotal + payout;
    let collected = total;
    let allowed = 0;
    if (method === 'card') {
      if (ending === 'unpaid') {
        server.cards.expireHold(holdsOf(server, books.customer).at(-1).id);
      }
      collected = ending === 'paid' ? total : 0;
      await deliver({});
      store.owed += subtotal;
      driver.owed += payout;
      books.atGateway += collected;
    } else {
      collected -= ending === 'unpaid' ? part(total, percent) : 0;
      await deliver({ cashCollectedCents: collected, shortfallReason: 'No completó' });
      driver.holds[s] += payer === driver ? 0 : subtotal;
      if (collected < total && percent % 2 === 0) {
        await operator(server, 'allow-shortfall', order.code, ...why);
        allowed = total - collected;
        driver.owed += allowed;
      }
    }
    driver.earned += payout;
    store.owed -= tenth(subtotal);
    store[method].orders += 1;
    store[method].salesCents += subtotal;
    store[method].commissionCents += tenth(subtotal);
    const left = { all: collected, platform: collected, store: subtotal, driver: payout };
    books.paid.push({
      code: order.code,
      method,
      s,
      store,
      driver,
      payer,
      subtotal,
      payout,
      allowed,
      left,
    });
  },

  async pickup(books, { s, method, subtotal, isSwitched, isCollected }) {
    const store = books.stores[s];
    const { customer, owner, order } = await orderAt(server, 'ready', {
      shop: store.shop,
      // An order that is not collected limits its customer's later ones.
      customer: isCollected ? books.customer : undefined,
      paymentMethod: method,
      subtotalCents: subtotal,
      ...(isSwitched ? { tipCents: 1_000 } : { fulfillment: 'pickup' }),
    });
    if (isSwitched) {
      await act(customer, 'switchToPickup', order);
    }
    if (!isCollected) {
      await server.advance(3_600);
      return act(owner, 'reportNotCollected', order);
    }
    await act(owner, 'markCollected', order, {});
    const cardCents = method === 'card' ? subtotal : 0;
    books.atGateway += cardCents;
    store.owed += cardCents - tenth(subtotal);
    store[method].orders += 1;
    store[method].salesCents += subtotal;
    store[method].commissionCents += tenth(subtotal);
    books.paid.push({
      code: order.code,
      method,
      s,
      store,
      // No real driver's books change. The store kept any cash, so a reversal takes none back.
      driver: { owed: 0, earned: 0, holds: [subtotal, subtotal] },
      subtotal,
      payout: 0,
      allowed: 0,
      left: { all: subtotal, platform: subtotal, store: subtotal, driver: 0 },
    });
  },

  async reversal(books, { which }) {
    const [sale] = books.paid.splice(which % books.paid.length, 1);
    if (!sale) {
      return;
    }
    const { code, method, s, store, driver, subtotal, payout, allowed, left } = sale;
    await operator(server, 'cancel', code, ...why);
    store[method].reversedOrders += 1;
    store[method].salesCents -= subtotal;
    store[method].refundsCents -= subtotal - left.store;
    store[method].commissionCents -= tenth(left.store);
    store.owed += subtotal - left.store + tenth(left.store);
    driver.owed += payout - left.driver - allowed;
    driver.earned -= payout;
    if (method === 'card') {
      store.owed -= subtotal;
      driver.owed -= payout;
      books.atGateway -= left.all;
    } else if (sale.payer === driver) {
      addPickupDebt(books, sale);
    } else {
      const handedOver = Math.max(0, subtotal - driver.holds[s]);
      driver.holds[s] -= subtotal - handedOver;
      store.owed -= handedOver;
      driver.owed += handedOver;
    }
  },

  async repayment(books, { which }) {
    const [debt] = books.pickupDebts.splice(which % books.pickupDebts.length, 1);
    if (debt) {
      const { person } = debt.driver;
      const listed = (await listPickupDebts(person)).find(each => each.orderCode === debt.code);
      await act(person, 'confirmPickupRepayment', listed);
      debt.store.owed += debt.subtotal;
      debt.driver.owed -= debt.subtotal;
    }
  },

  async cashToOperator({ stores, drivers }, { s, percent }) {
    const driver = drivers.find(each => each.holds[s] > 0);
    const { handovers } = await payoutsOf(stores[s].shop);
    if (driver && handovers.every(({ status }) => status !== 'pending')) {
      const cents = part(driver.holds[s], percent);
      const parties = ['--driver', driver.id, '--store', stores[s].id, '--received-by', 'platform'];
      await operator(server, 'record-cash', formatPesos(cents), ...parties, ...why, '--again');
      driver.holds[s] -= cents;
      stores[s].owed += cents;
    }
  },

  async refund(books, { which, bearer, percent }) {
    const sale = books.paid[which % books.paid.length];
    const cents = sale ? part(Math.min(sale.left.all, sale.left[bearer]), percent) : 0;
    if (cents === 0) {
      return;
    }
    await operator(
      server,
      'refund',
      sale.code,
      formatPesos(cents),
      '--bearer',
      bearer,
      ...why,
      '--again',
    );
    if (bearer === 'store') {
      const returned = tenth(sale.left.store) - tenth(sale.left.store - cents);
      sale.store.owed -= cents - returned;
      sale.store[sale.method].refundsCents += cents;
      sale.store[sale.method].commissionCents -= returned;
    }
    sale.driver.owed -= bearer === 'driver' ? cents : 0;
    books.atGateway -= sale.method === 'card' ? cents : 0;
    sale.left.all -= cents;
    sale.left[bearer] -= cents;
  },

  async handover(books, { which, answer, percent }) {
    const pairs = books.drivers.flatMap(each =>
      [0, 1].filter(s => each.holds[s] > 0).map(s => [each, s]),
    );
    if (pairs.length === 0) {
      return;
    }
    const [driver, s] = pairs[which % pairs.length];
    const { shop } = books.stores[s];
    const cents = part(driver.holds[s], percent);
    const handover = await handOver(driver.person, shop, cents);
    if (answer !== 'none') {
      const isConfirmed = answer === 'confirmed';
      await act(
        shop.owner,
        isConfirmed ? 'confirmHandover' : 'disputeHandover',
        handover,
        isConfirmed ? undefined : {},
      );
    }
    const arrived = { none: cents, confirmed: cents, disputed: 0, settled: part(cents, 50) }[
      answer
    ];
    if (answer === 'settled') {
      await operator(server, 'settle-handover', handover.id, '--received', formatPesos(arrived));
    }
    driver.holds[s] -= arrived;
  },

  async adjustment({ stores, drivers }, { s, d, parties: [to, bearer], cents }) {
    const holders = { store: stores[s], driver: drivers[d], platform: { owed: 0 } };
    const idOptions = [to, bearer]
      .filter(party => party !== 'platform')
      .flatMap(party => [`--${party}`, holders[party].id]);
    const partyOptions = ['--to', to, '--bearer', bearer, ...idOptions];
    await operator(server, 'adjust', formatPesos(cents), ...partyOptions, ...why);
    holders[to].owed += cents;
    holders[bearer].owed -= cents;
  },

  /** Writes a file. The bank moves part of each amount, which a later step records. */
  async settlement(books, { which, percent, withheldPercent }) {
    await STEPS.recordSettlement(books);
    const { rows } = await writeSettlement(server);
    const open = [...books.stores, ...books.drivers].filter(holder => holder.owed !== 0);
    const ownRows = open.map(holder => rows.find(row => row.legal_name === holder.id));
    expect(ownRows.map(row => centsIn(row.amount))).toEqual(open.map(holder => holder.owed));

    books.unrecorded = open
      .map((holder, index) => {
        const cents = part(Math.abs(holder.owed), percent);
        const withheld = Math.floor((cents * withheldPercent) / 100);
        const cells = { paid: formatPesos(cents - withheld), withheld: formatPesos(withheld) };
        return {
          holder,
          cents: Math.sign(holder.owed) * cents,
          row: { ...ownRows[index], ...cells },
          includedDebts: [...books.pickupDebts],
        };
      })
      .filter((_, index) => index !== which % 5);
  },

  async recordSettlement(books) {
    const payments = books.unrecorded.splice(0);
    if (payments.length > 0) {
      const rows = payments.map(payment => payment.row);
      await Promise.all([recordSettlement(server, rows), recordSettlement(server, rows)]);
      for (const { holder, cents, includedDebts } of payments) {
        holder.owed -= cents;
        settlePickupDebts(books, holder, includedDebts);
      }
    }
  },

  async transfer(books, { which, percent }) {
    await STEPS.recordSettlement(books);
    const open = [...books.stores, ...books.drivers].filter(each => each.owed !== 0);
    const holder = open[which % open.length];
    if (holder) {
      const cents = part(Math.abs(holder.owed), percent);
      await operator(
        server,
        holder.owed > 0 ? 'record-payout' : 'record-payment',
        holder.id,
        formatPesos(cents),
        '--again',
      );
      holder.owed -= Math.sign(holder.owed) * cents;
      settlePickupDebts(books, holder);
    }
  },
};

const either = fc.constantFrom(0, 1);
const stepOf = (name, weight, fields) => ({
  weight,
  arbitrary: fc.record({
    name: fc.constant(name),
    hoursLater: fc.nat(5),
    which: fc.nat(99),
    percent: fc.oneof(fc.integer({ min: 1, max: 100 }), fc.constant(100)),
    ...fields,
  }),
});
const anyStep = fc.oneof(
  stepOf('order', 5, {
    s: either,
    d: either,
    method: fc.constantFrom('card', 'cash'),
    subtotal: fc.integer({ min: 1, max: 99_999 }),
    tip: fc.nat(5000),
    ending: fc.constantFrom('paid', 'paid', 'paid', 'unpaid', 'rejected', 'cancelled', 'booked'),
    returnOutcome: fc.constantFrom('confirmed', 'received', 'lost'),
    foodBearer: fc.constantFrom('platform', 'store', 'driver', null),
    paysAtPickup: fc.boolean(),
    isReassigned: fc.constantFrom(false, false, false, true),
  }),
  stepOf('pickup', 2, {
    s: either,
    method: fc.constantFrom('card', 'cash'),
    subtotal: fc.integer({ min: 1, max: 90_000 }),
    isSwitched: fc.boolean(),
    isCollected: fc.constantFrom(true, true, false),
  }),
  stepOf('reversal', 1),
  stepOf('repayment', 1),
  stepOf('cashToOperator', 1, { s: either }),
  stepOf('refund', 2, { bearer: fc.constantFrom('store', 'driver', 'platform') }),
  stepOf('handover', 2, { answer: fc.constantFrom('confirmed', 'none', 'disputed', 'settled') }),
  stepOf('adjustment', 1, {
    s: either,
    d: either,
    cents: fc.integer({ min: 1, max: 50_000 }),
    parties: fc.shuffledSubarray(['store', 'driver', 'platform'], { minLength: 2 }),
  }),
  stepOf('transfer', 1),
  stepOf('settlement', 1, { withheldPercent: fc.constantFrom(0, 5, 10) }),
);

/** Reaches the rare kinds of entry, whatever the seed. */
const FIXED_MIX = [
  { name: 'order', ending: 'cancelled', paysAtPickup: true, foodBearer: 'platform' },
  { name: 'repayment' },
  { name: 'order', ending: 'paid', paysAtPickup: true },
  { name: 'reversal' },
  { name: 'settlement', which: 4, percent: 50, withheldPercent: 10 },
  { name: 'transfer' },
  { name: 'transfer', which: 1 },
  { name: 'order', ending: 'unpaid' },
  { name: 'cashToOperator' },
  { name: 'order', ending: 'unpaid', method: 'card' },
].map(step => ({
  hoursLater: 0,
  which: 0,
  percent: 50,
  s: 0,
  d: 0,
  method: 'cash',
  subtotal: 20_000,
  tip: 1_000,
  returnOutcome: 'confirmed',
  ...step,
}));

async function expectAgreement(books, from) {
  const ledger = await exported(server, 'ledger', '--from', from);
  const orders = (await exported(server, 'orders', '--from', from)).filter(
    row => row.status === 'delivered',
  );
  const booked = matches => sum(ledger.filter(matches), line => centsIn(line.amount));
  expect(booked(() => true)).toBe(0);

  for (const { person, id, owed, earned, returnFees, holds } of books.drivers) {
    const earnings = await earningsOf(person);
    expect(earnings).toMatchObject({
      weekCents: earned + returnFees,
      balanceCents: owed,
      cashHeldCents: holds[0] + holds[1],
    });
    expect(sum(earnings.items, item => item.deliveryFeeCents + item.tipCents)).toBe(
      earned + returnFees,
    );
    expect(booked(line => line.party === 'driver' && line.driver_id === id)).toBe(owed);
    expect((await listPickupDebts(person)).map(debt => debt.orderCode).sort()).toEqual(
      books.pickupDebts.flatMap(debt => (debt.driver.id === id ? debt.code : [])).sort(),
    );
    const own = orders.filter(row => row.driver_id === id);
    expect(sum(own, row => centsIn(row.delivery_fee) + centsIn(row.tip))).toBe(earned);
  }

  for (const [s, { shop, id, owed, card, cash }] of books.stores.entries()) {
    const payouts = await payoutsOf(shop);
    const cashHeldCents = sum(books.drivers, driver => driver.holds[s]);
    const netCents = sum(
      [card, cash],
      each => each.salesCents - each.refundsCents - each.commissionCents,
    );
    expect(payouts).toMatchObject({
      balanceCents: owed,
      card,
      cash,
      cashHeldCents,
      total: { netCents },
    });
    expect(sum(payouts.days, day => day.total.netCents)).toBe(netCents);
    expect(booked(line => line.party === 'store' && line.store_id === id)).toBe(owed);
    const own = orders.filter(row => row.store_id === id);
    expect(sum(own, row => centsIn(row.subtotal))).toBe(card.salesCents + cash.salesCents);
  }

  const holds = holdsOf(server, books.customer);
  const refunds = server.cards
    .refunds()
    .filter(each => holds.some(({ id }) => id === each.paymentId));
  expect(holds.filter(hold => hold.status === 'requires_capture')).toEqual([]);
  expect(sum(holds, hold => hold.capturedAmount) - sum(refunds, each => each.amount)).toBe(
    books.atGateway,
  );
  expect(booked(line => line.account === 'gateway') + books.atGateway).toBe(0);
}

test('any mix of orders, amendments, returns, refunds, reversals, payouts and settlements agrees with books kept apart', async () => {
  // Each mix gets a week of its own, from a Monday noon.
  let monday = Date.parse('2031-03-03T18:00:00Z');
  const mixes = fc.asyncProperty(
    fc.array(anyStep, { minLength: 20, maxLength: 30 }),
    async steps => {
      monday += 7 * 24 * HOUR_MS;
      server.clock.set(new Date(monday));
      const books = await openBooks();
      for (const step of steps) {
        await STEPS[step.name](books, step);
        await server.advance(step.hoursLater * 3600);
      }
      await STEPS.recordSettlement(books);
      await expectAgreement(books, new Date(monday).toISOString().slice(0, 10));
    },
  );
  await fc.assert(mixes, { seed: 2210, numRuns: 5, examples: [[FIXED_MIX]], endOnFailure: true });

  const unbooked = await server.ctx.db.rows(
    'select unnest(enum_range(null::ledger_kind)) except select kind from ledger_entries',
  );
  expect(unbooked, 'kinds of entry that no mix reached').toEqual([]);
}, 300_000);
