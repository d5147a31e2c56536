import fc from 'fast-check';

const weighted = weights =>
  fc.constantFrom(
    ...Object.entries(weights).flatMap(([choice, weight]) => Array(weight).fill(choice)),
  );

export const STORES = 10;
export const DRIVERS = 15;
export const CUSTOMERS = 50;

/** What each order is meant to be and which faults come, in order. Timing is not seeded. */
export function scriptFrom(seed, orderCount, faultNames) {
  const sample = (arbitrary, numRuns) => fc.sample(fc.noBias(arbitrary), { seed, numRuns });
  const order = fc.record({
    store: fc.nat(STORES - 1),
    quantities: fc.array(fc.integer({ min: 1, max: 3 }), { minLength: 1, maxLength: 3 }),
    tipCents: fc.nat(3000),
    paymentMethod: fc.constantFrom('card', 'cash'),
    fate: weighted({ delivered: 70, released: 8, short: 5, rejected: 7, cancelled: 7, ignored: 3 }),
  });
  const fault = fc.record({
    name: fc.constantFrom(...faultNames),
    server: fc.nat(1),
    afterMs: fc.integer({ min: 500, max: 3000 }),
    lastsMs: fc.integer({ min: 200, max: 2500 }),
  });
  return { orders: sample(order, orderCount), faults: sample(fault, 5000) };
}
