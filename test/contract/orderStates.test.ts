import {
  canTransition,
  isLegalPath,
  isOpenOrder,
  orderTransitions,
  orderStatuses,
} from '@huacal/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const actors = ['customer', 'store', 'driver', 'system', 'admin'];
const statusesFor = (actor, move, driverId = null) =>
  orderStatuses.filter(status => canTransition({ status, driverId }, actor, move));

test('a customer cancels only while the order is placed, and the admin in any open state', () => {
  expect(statusesFor('customer', 'cancel')).toEqual(['placed']);
  expect(statusesFor('admin', 'abort')).toEqual([
    'placed',
    'accepted',
    'preparing',
    'ready',
    'picked_up',
  ]);
  expect(statusesFor('store', 'abort')).toEqual([]);
});

test('a driver claims from accepted onward, while the order has none', () => {
  expect(statusesFor('driver', 'claim')).toEqual(['accepted', 'preparing', 'ready']);
  expect(statusesFor('driver', 'claim', 'beto')).toEqual([]);
  expect(statusesFor('driver', 'pickup', 'beto')).toEqual(['ready']);
  expect(statusesFor('driver', 'pickup')).toEqual([]);
});

test.each([
  [['placed', 'preparing']],
  [['placed', 'accepted', 'preparing', 'picked_up']],
  [['placed', 'rejected', 'cancelled']],
  [['placed', 'accepted', 'preparing', 'rejected']],
  [['placed', 'placed']],
  [['accepted', 'preparing']],
])('%j is not a legal path', path => {
  expect(isLegalPath(path)).toBe(false);
});

test('an order only goes forward, and only a correction changes its ending', () => {
  const HAPPY_PATH = ['placed', 'accepted', 'preparing', 'ready', 'picked_up', 'delivered'];
  const ends = new Set();
  fc.assert(
    fc.property(fc.array(fc.nat(), { minLength: 30, maxLength: 30 }), choices => {
      const order = { status: 'placed', driverId: null };
      const path = ['placed'];
      for (const choice of choices) {
        const legal = Object.keys(orderTransitions).filter(move =>
          actors.some(actor => canTransition(order, actor, move)),
        );
        if (!isOpenOrder(order)) {
          expect(legal).toEqual(
            {
              delivered: ['rate', 'reverseDelivery'],
              cancelled: order.driverId ? ['reportLateDelivery', 'bookDelivery'] : ['bookDelivery'],
              rejected: [],
            }[order.status],
          );
          break;
        }
        const move = legal[choice % legal.length];
        path.push(...orderTransitions[move].to);
        order.status = path.at(-1);
        if (['claim', 'reassign', 'release'].includes(move)) {
          order.driverId = move === 'release' ? null : 'beto';
        }
        if (['picked_up', 'delivered'].includes(order.status)) {
          expect(order.driverId).toBe('beto');
        }
      }
      const forward = path.filter(status => HAPPY_PATH.includes(status));
      expect(forward).toEqual(HAPPY_PATH.slice(0, forward.length));
      expect(isLegalPath(path)).toBe(true);
      ends.add(order.status);
    }),
    { seed: 7, numRuns: 500 },
  );
  expect([...ends]).toEqual(expect.arrayContaining(['delivered', 'rejected', 'cancelled']));
});
