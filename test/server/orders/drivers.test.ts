import { decodeLine, straightMeters } from '@huacal/contract';
import { reassignOrder } from '@huacal/server/fulfillment/operator';
import { afterAll, expect, test } from 'vitest';
import { refusalOf, signIn } from '../../support/client';
import { act, beside, onlineDriver, orderAt } from '../../support/orders';
import { NO_NEW_ACCOUNT_LIMITS, startTestServer } from '../../support/server';
import { resetDispatch } from '../dispatch/support';

const server = await startTestServer({ rules: NO_NEW_ACCOUNT_LIMITS });
afterAll(() => server.close());

const { ctx } = server;
const { center } = ctx.town;
const codeOf = async pending => (await refusalOf(pending)).code;
const offerOf = async (driver, order) =>
  (await driver.call('listOffers')).items.find(offer => offer.id === order.id);

test('an applicant waits for approval, and an owner cannot apply', async () => {
  const { owner, order } = await orderAt(server, 'ready');
  const applicant = await signIn(server);
  const body = { vehicle: 'bike' };
  await applicant.call('applyAsDriver', { body });
  await applicant.call('applyAsDriver', { body });

  expect(await applicant.call('getMe')).toMatchObject({
    roles: ['customer', 'driver'],
    driver: { approval: 'pending' },
  });
  expect(await applicant.call('listOffers')).toMatchObject({ items: [], paused: 'not_approved' });
  expect(await codeOf(applicant.call('updateDriver', { body: { online: true } }))).toBe(
    'driver_not_approved',
  );
  expect(await codeOf(act(applicant, 'claimOrder', order))).toBe('driver_not_approved');
  expect(await codeOf(owner.call('applyAsDriver', { body }))).toBe('owner_cannot_drive');
});

test('an offer shows method, amount and change, and no address or name', async () => {
  const driver = await onlineDriver(server, { at: beside(center, 600) });
  const { order } = await orderAt(server, 'preparing', {
    subtotalCents: 40_000,
    cashPayWithCents: 50_000,
  });
  const offer = await offerOf(driver, order);
  expect(offer).toMatchObject({
    paymentMethod: 'cash',
    totalCents: 43_000,
    changeCents: 7_000,
    metersToStore: 600,
  });
  expect(JSON.stringify(offer)).not.toMatch(/Hidalgo 214|Portón|Mariana/);
  expect(offer).not.toHaveProperty('customerId');
});

test('an order is offered from its acceptance, within 5 km, with an event and a notice', async () => {
  await resetDispatch(server);
  const near = await onlineDriver(server, { at: beside(center, 4_990) });
  const far = await onlineDriver(server, { at: beside(center, 5_010) });
  const [nearPhone, farPhone] = [await near.connect(), await far.connect()];
  const { owner, order } = await orderAt(server, 'placed');
  expect(await offerOf(near, order)).toBeUndefined();
  expect(await codeOf(act(near, 'claimOrder', order))).toBe('order_moved_on');

  await act(owner, 'acceptOrder', order, { prepMinutes: 10 });
  await nearPhone.waitFor('offers:changed');
  expect((await nearPhone.waitFor('notice')).body).toContain('$30.00');
  expect(await offerOf(near, order)).toBeDefined();
  expect(await offerOf(far, order)).toBeUndefined();
  expect(await codeOf(act(far, 'claimOrder', order))).toBe('store_out_of_reach');
  expect(farPhone.events).toEqual([]);
});

test('acceptance 7: twenty drivers who accept at once give one winner', async () => {
  const { customer, order } = await orderAt(server, 'preparing');
  const drivers = await Promise.all(Array.from({ length: 20 }, () => onlineDriver(server)));
  const tries = await Promise.allSettled(drivers.map(driver => act(driver, 'claimOrder', order)));

  const losses = tries.flatMap(({ reason }) =>
    reason ? `${reason.status} ${reason.message}` : [],
  );
  expect(losses).toEqual(Array(19).fill('409 Taken by another driver'));
  const winner = drivers[tries.findIndex(({ value }) => value)];
  expect((await act(customer, 'getOrder', order)).driverId).toBe(winner.id);
});

test('a driver never carries their own order', async () => {
  const driver = await onlineDriver(server);
  const address = await driver.call('addAddress', {
    body: { label: 'Casa', text: 'Morelos 3', ...center },
  });
  const own = await orderAt(server, 'ready', { customer: { ...driver, address } });
  expect(await offerOf(driver, own.order)).toBeUndefined();
  expect(await codeOf(act(driver, 'claimOrder', own.order))).toBe('own_order');
});

test('cash offers that would pass the limit are held back, and the driver is told why', async () => {
  const { driver, shop } = await orderAt(server, 'delivered', { subtotalCents: 280_000 });
  const ready = async options => (await orderAt(server, 'ready', { shop, ...options })).order;
  const fits = await ready({ subtotalCents: 20_000 });
  const { heldBack } = await driver.call('listOffers');
  const passes = await ready({ subtotalCents: 20_001 });
  const byCard = await ready({ subtotalCents: 90_000, paymentMethod: 'card' });

  expect(await offerOf(driver, fits)).toBeDefined();
  expect(await offerOf(driver, byCard)).toBeDefined();
  expect(await offerOf(driver, passes)).toBeUndefined();
  expect((await driver.call('listOffers')).heldBack).toEqual({
    count: (heldBack?.count ?? 0) + 1,
    cashHeldCents: 280_000,
    limitCents: 300_000,
  });
  expect(await codeOf(act(driver, 'claimOrder', passes))).toBe('cash_limit_reached');
});

test('a released order goes back on offer and out of the sight of its driver', async () => {
  const { driver, order } = await orderAt(server, 'claimed');
  const phone = await driver.connect();
  await act(driver, 'releaseOrder', order);
  await act(driver, 'releaseOrder', order);

  expect(await phone.waitFor('order:gone')).toEqual({
    orderId: order.id,
    version: order.version + 1,
  });
  expect(await codeOf(act(driver, 'getOrder', order))).toBe('not_found');
  expect(phone.received('order:changed')).toEqual([]);

  const next = await onlineDriver(server);
  await act(next, 'claimOrder', order);
  await act(driver, 'releaseOrder', order);
  await act(next, 'pickUpOrder', order);
  expect(await codeOf(act(next, 'releaseOrder', order))).toBe('order_moved_on');
});

test("positions reach only the order's customer and driver, from the claim to the door", async () => {
  const { customer, owner, order, shop } = await orderAt(server, 'ready');
  const driver = await onlineDriver(server);
  const neighbour = (await orderAt(server, 'ready', { shop })).customer;
  const [home, kitchen, nextDoor, road] = await Promise.all(
    [customer, owner, neighbour, driver].map(person => person.connect()),
  );
  await driver.moveTo(beside(center, -900));
  expect(await act(customer, 'getOrderRoute', order)).toMatchObject({ driver: null });

  await act(driver, 'claimOrder', order);
  road.socket.emit('driver:position', beside(center, -500));
  const toStore = await home.waitFor('order:position');
  expect(toStore.nextStop).toBe('store');
  expect(straightMeters(decodeLine(toStore.line).at(-1), shop.store)).toBeLessThan(60);

  await act(driver, 'pickUpOrder', order);
  await driver.moveTo(beside(center, 200));
  const toDoor = await road.waitFor('order:position', ({ nextStop }) => nextStop === 'customer');
  expect(straightMeters(toDoor.driver, beside(center, 200))).toBeLessThan(1);
  expect(straightMeters(decodeLine(toDoor.line).at(-1), customer.address)).toBeLessThan(60);
  expect(JSON.stringify(toDoor).length).toBeLessThan(450);
  expect(await codeOf(act(owner, 'getOrderRoute', order))).toBe('not_found');

  await act(driver, 'deliverOrder', order, { cashCollectedCents: order.totalCents });
  await driver.moveTo(beside(center, 900));
  await act(customer, 'rateOrder', order, { stars: 5 });
  await home.waitFor('order:changed', ({ rating }) => rating);
  expect(await codeOf(act(customer, 'getOrderRoute', order))).toBe('not_found');
  expect([home, kitchen, nextDoor].map(phone => phone.received('order:position').length)).toEqual([
    2, 0, 0,
  ]);
});

test('the ETA waits for the later of the food and the driver', async () => {
  const at = beside(center, 0, -1_500);
  const cooking = await orderAt(server, 'preparing');
  const early = await act(await onlineDriver(server, { at }), 'claimOrder', cooking.order);
  const stopSeconds = ctx.rules.stopMinutes * 60;
  const ride = ctx.town.quickestTrip(cooking.shop.store, cooking.customer.address);
  const secondsAfterReady = (Date.parse(early.etaAt) - Date.parse(early.promisedAt)) / 1000;
  expect(secondsAfterReady).toBeCloseTo(stopSeconds + ride.seconds, 0);

  const { order, customer, shop } = await orderAt(server, 'ready');
  const late = await act(await onlineDriver(server, { at }), 'claimOrder', order);
  const legs = [
    ctx.town.quickestTrip(at, shop.store),
    ctx.town.quickestTrip(shop.store, customer.address),
  ];
  const seconds = (Date.parse(late.etaAt) - Date.parse(late.claimedAt)) / 1000;
  expect(seconds).toBeCloseTo(legs[0].seconds + legs[1].seconds + 1.5 * stopSeconds, -1);
});

test('a position of 0, 0 is left out of the route and the ETA', async () => {
  const { customer, driver, order } = await orderAt(server, 'picked_up');

  await driver.moveTo({ lat: 0, lng: 0 });

  const route = await act(customer, 'getOrderRoute', order);
  expect(route.driver).toBeNull();
  expect(route.seconds).toBeLessThan(600);
});

test('going offline forgets the position, and later ones are not kept', async () => {
  const driver = await onlineDriver(server);
  await driver.call('updateDriver', { body: { online: false } });
  expect(await driver.call('updateDriver', { body: center })).toMatchObject({
    lat: null,
    lng: null,
  });
  expect((await driver.call('listOffers')).paused).toBe('offline');
});

test('the operator hands an order on the road to another driver', async () => {
  const { driver, order } = await orderAt(server, 'picked_up');
  const [relief, busy] = [
    await onlineDriver(server),
    await onlineDriver(server, { vehicle: 'bike' }),
  ];
  await orderAt(server, 'claimed', { driver: busy });
  await orderAt(server, 'claimed', { driver: busy });
  const reassign = to => ctx.db.transaction(tx => reassignOrder(ctx, tx, order.id, to));

  expect(await codeOf(reassign(busy.id))).toBe('driver_busy');
  expect(await codeOf(reassign(null))).toBe('order_moved_on');
  await reassign(relief.id);
  await act(relief, 'pickUpOrder', order);
  const body = { cashCollectedCents: order.totalCents };
  expect(await codeOf(act(driver, 'deliverOrder', order, body))).toBe('not_found');
  expect(await act(relief, 'deliverOrder', order, body)).toMatchObject({ status: 'delivered' });
});

test('two minutes without a position stop the offers', async () => {
  const driver = await onlineDriver(server);
  const { order } = await orderAt(server, 'ready');
  await server.advance(120);
  expect(await driver.call('listOffers')).toMatchObject({ items: [], paused: 'no_position' });
  expect(await codeOf(act(driver, 'claimOrder', order))).toBe('driver_offline');
  await driver.moveTo();
  expect(await offerOf(driver, order)).toBeDefined();
});
