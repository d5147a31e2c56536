import { expect, test } from 'vitest';
import { advanceRoute } from '../../src/services/orders/advanceRoute';

const routeToStore = { nextStop: 'store', line: [[1, 2]], storeToCustomer: [[3, 4]], meters: 10 };
const readyOrder = { pickedUpAt: null, etaAt: '2027-01-08T20:05:00Z', distanceMeters: 1800 };
const pickedUpOrder = { ...readyOrder, pickedUpAt: '2027-01-08T20:00:00Z' };

test('a route to the store is unchanged before the pickup', () => {
  expect(advanceRoute(routeToStore, readyOrder)).toBe(routeToStore);
});

test('a route to the store switches to the customer leg after the pickup', () => {
  expect(advanceRoute(routeToStore, pickedUpOrder)).toMatchObject({
    nextStop: 'customer',
    line: [[3, 4]],
    meters: 1800,
    seconds: 300,
  });
});

test('a route that already leads to the customer is unchanged', () => {
  const routeToCustomer = { ...routeToStore, nextStop: 'customer' };
  expect(advanceRoute(routeToCustomer, pickedUpOrder)).toBe(routeToCustomer);
});
