import fc from 'fast-check';

export const STORE_COUNT = 10;
export const DRIVER_COUNT = 15;
const MAX_CUSTOMER_COUNT = 50;
// Fewer concurrent customers keep a short run active for at least one round of faults.
const MIN_ORDERS_PER_CUSTOMER = 12;
const FAULT_ROUND_COUNT = 500;

const orderArbitrary = fc.record({
  storeIndex: fc.nat(STORE_COUNT - 1),
  quantities: fc.array(fc.integer({ min: 1, max: 3 }), { minLength: 1, maxLength: 3 }),
  tipCents: fc.nat(3000),
  paymentMethod: fc.constantFrom('card', 'cash'),
  outcome: fc.oneof(
    { weight: 70, arbitrary: fc.constant('delivered') },
    { weight: 8, arbitrary: fc.constant('released') },
    { weight: 5, arbitrary: fc.constant('underpaid') },
    { weight: 7, arbitrary: fc.constant('rejected') },
    { weight: 7, arbitrary: fc.constant('cancelled') },
    { weight: 3, arbitrary: fc.constant('timed out') },
  ),
});

const faultTimingArbitrary = fc.record({
  serverIndex: fc.nat(1),
  delayMs: fc.integer({ min: 500, max: 3000 }),
  durationMs: fc.integer({ min: 200, max: 2500 }),
});

/** `seed` fixes the orders and the fault sequence. Process scheduling is not deterministic. */
export function generateScenario(seed, orderCount, faultNames) {
  const sampleValues = (arbitrary, numRuns) => fc.sample(fc.noBias(arbitrary), { seed, numRuns });

  // Each round is a permutation of `faultNames`, so every kind occurs before any repeats.
  const roundArbitrary = fc.shuffledSubarray(faultNames, { minLength: faultNames.length });
  const faultSequence = sampleValues(roundArbitrary, FAULT_ROUND_COUNT).flat();
  const timings = sampleValues(faultTimingArbitrary, faultSequence.length);

  return {
    customerCount: Math.min(MAX_CUSTOMER_COUNT, Math.ceil(orderCount / MIN_ORDERS_PER_CUSTOMER)),
    orders: sampleValues(orderArbitrary, orderCount),
    faults: faultSequence.map((name, index) => ({ name, ...timings[index] })),
  };
}
