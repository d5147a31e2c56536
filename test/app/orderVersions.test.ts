import fc from 'fast-check';
import { expect, test } from 'vitest';
import { OrderVersions } from '../../src/services/orders/OrderVersions';

const PATH = ['placed', 'preparing', 'ready', 'picked_up', 'delivered'];
const orderAt = (version, id = 'a', createdAt = '2027-01-08T20:00:00.000Z') => ({
  id,
  version,
  createdAt,
  status: PATH[version - 1],
});

test('whatever order its versions arrive in, the newest stands', () => {
  const arrivals = fc.array(fc.integer({ min: 1, max: PATH.length }), { minLength: 1 });
  fc.assert(
    fc.property(arrivals, heard => {
      const versions = new OrderVersions();
      heard.forEach(version => versions.learn(orderAt(version)));
      expect(versions.newest('a')).toEqual(orderAt(Math.max(...heard)));
    }),
    { seed: 15 },
  );
});

test('a slow answer neither undoes, drops nor revives what was heard meanwhile', () => {
  const versions = new OrderVersions();
  const askedAt = versions.moment;
  const justPlaced = orderAt(1, 'new', '2027-01-08T20:05:00.000Z');
  [orderAt(2, 'accepted'), orderAt(5, 'delivered'), justPlaced].forEach(order =>
    versions.learn(order),
  );
  expect(versions.settleOpen([orderAt(1, 'accepted'), orderAt(4, 'delivered')], askedAt)).toEqual([
    justPlaced,
    orderAt(2, 'accepted'),
  ]);
});

test('an order that ended during a gap leaves the list, and a late copy does not bring it back', () => {
  const versions = new OrderVersions();
  versions.learn(orderAt(1));
  expect(versions.settleOpen([], versions.moment)).toEqual([]);
  expect(versions.learn(orderAt(1))).toBe(false);
});

test('a released order stays gone until the driver takes it again', () => {
  const versions = new OrderVersions();
  const askedAt = versions.moment;
  versions.lose('a', 3);
  expect(versions.settleOpen([orderAt(2)], askedAt)).toEqual([]);
  versions.learn(orderAt(4));
  expect(versions.lose('a', 3)).toBe(false);
  expect(versions.newest('a')).toEqual(orderAt(4));
});
