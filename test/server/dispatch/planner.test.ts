import { defaultRules } from '@huacal/server/core/rules';
import { createPlannerModel } from '@huacal/server/dispatch/model';
import { Forecast } from '@huacal/server/dispatch/planner/forecast';
import { findInsertion } from '@huacal/server/dispatch/planner/insertion';
import { recommendOffers } from '@huacal/server/dispatch/planner/recommend';
import { scheduleStops } from '@huacal/server/dispatch/planner/schedule';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { beside } from '../../support/orders';

const CENTER = { lat: 17, lng: -96.7 };
const model = createPlannerModel(defaultRules);

function createOrder(id, { store = CENTER, customer = beside(CENTER, 1_500), readyAt = 0 } = {}) {
  const seconds = model.getTravelSeconds(store, customer, 'motorbike');
  return { id, store, customer, readyAt, ride: { meters: 0, seconds }, plannedAt: null };
}

const createDriver = (id, position = CENTER) => ({
  id,
  position,
  vehicle: 'motorbike',
  capacity: 3,
  startAt: 0,
  stops: [],
});

function claimIfPossible(driver, order) {
  const insertion = findInsertion(model, driver, order);
  order.plannedAt = insertion?.deliveryAt ?? null;
  return { ...driver, stops: insertion?.stops ?? driver.stops };
}

const createFleet = (drivers, orders) => ({ now: 0, drivers, orders, isAllowed: () => true });
const listMatches = (drivers, orders) =>
  recommendOffers(model, createFleet(drivers, orders)).map(
    ({ driver, order }) => `${driver.id}: ${order.id}`,
  );

const offsetMeters = fc.integer({ min: -2_000, max: 2_000 });
const point = fc.tuple(offsetMeters, offsetMeters).map(offset => beside(CENTER, ...offset));
const orderOptions = fc.record({ store: point, customer: point, readyAt: fc.nat(1_800) });

/** Checks `assertion` for each order of many drivers who claimed every order that they could. */
function assertForClaimedOrders(assertion) {
  const property = fc.property(fc.array(orderOptions, { minLength: 5 }), options => {
    const orders = options.map((option, index) => createOrder(String(index), option));
    const driver = orders.reduce(claimIfPossible, createDriver('driver'));
    const times = scheduleStops(model, driver);
    for (const order of orders.filter(({ plannedAt }) => plannedAt !== null)) {
      const getTime = kind =>
        times[driver.stops.findIndex(stop => stop.order === order && stop.kind === kind)];
      assertion({ driver, order, pickupAt: getTime('pickup'), deliveryAt: getTime('dropoff') });
    }
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
}

test('no order ends more than 10 minutes later than was planned at its claim', () =>
  assertForClaimedOrders(({ order, deliveryAt }) =>
    expect(deliveryAt).toBeLessThanOrEqual(order.plannedAt + 600),
  ));

test('an order is picked up once it is ready, and before its drop-off', () =>
  assertForClaimedOrders(({ order, pickupAt, deliveryAt }) => {
    expect(pickupAt).toBeGreaterThanOrEqual(order.readyAt);
    expect(pickupAt).toBeLessThanOrEqual(deliveryAt);
  }));

test('a route never holds more orders than the capacity', () =>
  assertForClaimedOrders(({ driver }) => expect(driver.stops).toHaveLength(6)));

test('a further order does not ride along on a long detour', () => {
  const far = createOrder('far', { customer: beside(CENTER, 4_500) });
  const opposite = createOrder('opposite', { customer: beside(CENTER, -4_500) });

  const { stops } = [far, opposite].reduce(claimIfPossible, createDriver('driver'));

  expect(stops.map(({ order }) => order.id)).toEqual(['far', 'far', 'opposite', 'opposite']);
});

test('two bags from one store to one house take no longer than one', () => {
  const driver = claimIfPossible(createDriver('driver'), createOrder('first'));

  expect(findInsertion(model, driver, createOrder('second')).addedSeconds).toBe(0);
});

test('a ready order is recommended to the nearest free driver only', () => {
  const drivers = [createDriver('far', beside(CENTER, 2_000)), createDriver('near')];

  expect(listMatches(drivers, [createOrder('order')])).toEqual(['near: order']);
});

test('a driver who is already going there is preferred to a distant free one', () => {
  const busy = claimIfPossible(createDriver('busy'), createOrder('first'));
  const free = createDriver('free', beside(CENTER, 3_000));

  expect(listMatches([free, busy], [createOrder('second')])).toEqual(['busy: second']);
});

test('an order is not recommended while the driver would wait long at the store', () => {
  const order = createOrder('order', { readyAt: 30 * 60 });

  expect(listMatches([createDriver('driver')], [order])).toEqual([]);
});

test('a quick order is not forecast behind one that takes an hour to cook', () => {
  const orders = [createOrder('slow', { readyAt: 3_600 }), createOrder('quick', { readyAt: 300 })];

  const forecast = new Forecast(model, createFleet([createDriver('driver')], orders));

  expect(forecast.getEta('quick').etaAt).toBeLessThan(20 * 60);
});

test('an order that is added to a forecast waits behind the queue', () => {
  const orders = ['a', 'b', 'c'].map(id => createOrder(id));
  const forecast = new Forecast(model, createFleet([createDriver('driver')], orders));

  forecast.addOrder(createOrder('d'));

  expect(forecast.getEta('d').etaAt).toBeGreaterThan(forecast.getEta('c').etaAt + 10 * 60);
});

test('a preview gives the ETA that adding the order would, however often it is asked', () => {
  const forecast = new Forecast(model, createFleet([createDriver('driver')], [createOrder('a')]));
  const order = createOrder('b', { customer: beside(CENTER, -1_500) });
  const previews = [forecast.previewEta(order), forecast.previewEta(order)];

  forecast.addOrder(order);

  expect(previews).toEqual(Array(2).fill(forecast.getEta('b')));
});
