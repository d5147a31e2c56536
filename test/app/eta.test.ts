import { expect, test } from 'vitest';
import { translator } from '../../src/copy';
import { atTime, estimateEta, stalenessOf } from '../../src/services/orders/eta';

const NOON = '2027-03-09T18:00:00Z';
const after = seconds => Date.parse(NOON) + seconds * 1_000;

test.each([
  [-240, 4],
  [-10, 1],
  [60, 1],
  [61, undefined],
])('%d s from the ETA, the minutes to go are %s', (seconds, minutes) => {
  const order = { status: 'picked_up', driver: {}, etaAt: null };
  expect(estimateEta(order, { etaAt: NOON }, after(seconds)).minutes).toBe(minutes);
});

test('a late kitchen, or no driver, is never shown as minutes away', () => {
  const hopeful = { etaAt: '2027-03-09T18:23:00Z' };
  const outlook = order =>
    estimateEta({ promisedAt: NOON, etaAt: NOON, ...order }, hopeful, after(1_200));
  expect(outlook({ status: 'preparing', driver: {} })).toEqual({ kind: 'kitchenLate' });
  expect(outlook({ status: 'ready', driver: null })).toEqual({ kind: 'overdue', etaAt: NOON });
  expect(outlook({ status: 'ready', driver: {} })).toMatchObject({ kind: 'expected', minutes: 3 });
});

test('a driver who waits at the door is not shown as minutes away', () => {
  const order = { status: 'picked_up', driver: {}, doorDeadlineAt: '2027-03-09T18:10:00Z' };
  expect(estimateEta(order, { etaAt: '2027-03-09T18:02:00Z' }, after(0))).toEqual({
    kind: 'atDoor',
  });
});

test.each([
  ['expected', { etaAt: '2027-03-09T18:10:00Z' }, 119],
  ['noSignal', { etaAt: '2027-03-09T18:10:00Z' }, 120],
  ['stopped', { etaAt: null, stoppedSince: NOON }, 5],
])('the estimate is %s for the route %o, seen %d s ago', (kind, route, seconds) => {
  const order = { status: 'picked_up', driver: {}, etaAt: '2027-03-09T18:10:00Z' };
  expect(estimateEta(order, { ...route, seenAt: NOON }, after(seconds)).kind).toBe(kind);
});

test.each([
  [-5, null],
  [29, null],
  [45, { unit: 'seconds', age: 45 }],
  [150, { unit: 'minutes', age: 2 }],
])('a marker seen %d s ago has the age %o', (seconds, staleness) => {
  expect(stalenessOf(NOON, after(seconds))).toEqual(staleness);
});

test('Spanish agrees with the hour', () => {
  const arrives = time => translator.t('tracking:eta.expected', atTime(time));
  expect(['0:30', '1:05', '13:05'].map(arrives)).toEqual([
    'Llega a las 0:30',
    'Llega a la 1:05',
    'Llega a las 13:05',
  ]);
});
