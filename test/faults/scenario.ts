import fc from 'fast-check';
import { ABANDONED_HOLD_FAULT_NAME, faultNames, OUTAGE_FAULT_NAME } from './faults';

export const STORE_COUNT = 10;
const MAX_DRIVER_COUNT = 15;
// With fewer drivers than customers, each carries several orders.
const MIN_CUSTOMERS_PER_DRIVER = 3;
const MIN_CUSTOMER_COUNT = 12;
const MAX_CUSTOMER_COUNT = 50;
const ORDERS_PER_CUSTOMER = 12;
const MAX_ORDERS_PER_FAULT = 20;
const ROUNDS_PER_OUTAGE = 3;
// Not first, so that orders have reached every stage.
const OUTAGE_INDEX = 3;
// Late, so that the store has a balance and its drivers hold its cash.
const STORE_DELETION_PROGRESS = 0.7;

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

const createWeightedArbitrary = weightsByValue =>
  fc.oneof(
    ...Object.entries(weightsByValue).map(([value, weight]) => ({
      weight,
      arbitrary: fc.constant(value),
    })),
  );

const createFlagArbitrary = percent => fc.nat(99).map(value => value < percent);

// A field that does not apply to an order, such as `handover` to a card order, is ignored.
const planArbitrary = fc.record({
  storeIndex: fc.nat(STORE_COUNT - 1),
  // An amendment changes the first line, so the order always keeps a second one.
  quantities: fc.array(fc.integer({ min: 1, max: 3 }), { minLength: 2, maxLength: 3 }),
  tipCents: fc.nat(3000),
  paymentMethod: fc.constantFrom('card', 'cash'),
  verification: createWeightedArbitrary({ approved: 4, rejected: 1, cancelled: 1 }),
  fulfillment: createWeightedArbitrary({ delivery: 82, pickup: 12, 'switched to pickup': 6 }),
  amendment: createWeightedArbitrary({
    none: 64,
    weighed: 12,
    reduced: 8,
    'replacement accepted': 6,
    'replacement declined': 4,
    'replacement ignored': 6,
  }),
  // The customer orders 750 g.
  weighedGrams: fc.integer({ min: 500, max: 850 }),
  outcome: createWeightedArbitrary({
    delivered: 52,
    released: 7,
    underpaid: 5,
    rejected: 5,
    cancelled: 5,
    'timed out': 3,
    'customer absent': 9,
    'refused to pay': 6,
    'delivered after cancellation': 8,
  }),
  reassignment: createWeightedArbitrary({ none: 80, transferred: 10, unnoticed: 10 }),
  returnDispute: createWeightedArbitrary({ none: 1, received: 1, lost: 1 }),
  paysAtPickup: createFlagArbitrary(30),
  handover: createWeightedArbitrary({ confirmed: 3, disputed: 1, withdrawn: 1, 'by store': 1 }),
  deletesAccount: createFlagArbitrary(4),
});

const faultTimingArbitrary = fc.record({
  serverIndex: fc.nat(1),
  durationMs: fc.integer({ min: 200, max: 2500 }),
});

const roundFaultNames = faultNames.filter(name => name !== OUTAGE_FAULT_NAME);

// Each round is a permutation, so every kind occurs before any repeats. An abandoned hold is voided
// only after 50 s, so that fault comes early and the others fill the wait.
const roundArbitrary = fc
  .shuffledSubarray(roundFaultNames, { minLength: roundFaultNames.length })
  .filter(round => round.indexOf(ABANDONED_HOLD_FAULT_NAME) < OUTAGE_INDEX);

/** `seed` fixes the orders and the fault sequence. Process scheduling is not deterministic. */
export function generateScenario(seed, orderCount) {
  const sampleValues = (arbitrary, numRuns) => fc.sample(fc.noBias(arbitrary), { seed, numRuns });

  const faultCount = clamp(
    Math.ceil(orderCount / MAX_ORDERS_PER_FAULT),
    faultNames.length,
    orderCount,
  );
  const getFirstOrderIndex = stepIndex => Math.floor((stepIndex * orderCount) / faultCount);
  const roundCount = Math.ceil(faultCount / roundFaultNames.length);

  const faultSequence = sampleValues(roundArbitrary, roundCount).flatMap((round, index) =>
    index % ROUNDS_PER_OUTAGE === 0 ? round.toSpliced(OUTAGE_INDEX, 0, OUTAGE_FAULT_NAME) : round,
  );
  const orders = sampleValues(planArbitrary, orderCount).map((plan, index) => ({
    ...plan,
    index,
    deletesStore: index === Math.floor(orderCount * STORE_DELETION_PROGRESS),
  }));
  const steps = sampleValues(faultTimingArbitrary, faultCount).map((timing, index) => ({
    ...timing,
    faultName: faultSequence[index],
    orders: orders.slice(getFirstOrderIndex(index), getFirstOrderIndex(index + 1)),
  }));

  const customerCount = clamp(
    Math.ceil(orderCount / ORDERS_PER_CUSTOMER),
    MIN_CUSTOMER_COUNT,
    MAX_CUSTOMER_COUNT,
  );
  return {
    customerCount,
    // One more, who deletes their account during the run.
    driverCount:
      Math.min(MAX_DRIVER_COUNT, Math.ceil(customerCount / MIN_CUSTOMERS_PER_DRIVER)) + 1,
    orders,
    steps,
  };
}
