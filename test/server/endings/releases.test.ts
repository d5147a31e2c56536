import { decodeLine, straightMeters } from '@huacal/contract';
import { afterAll, describe, expect, test } from 'vitest';
import { refusalOf } from '../../support/client';
import { operator } from '../../support/operator';
import { act, beside, onlineDriver } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { createOrder, createReturn, getOrder, REASON } from './support';

const server = await startTestServer();
afterAll(() => server.close());

const listReleases = async driver => (await driver.call('listReleases')).items;
const getRouteEnd = async (driver, order) =>
  decodeLine((await act(driver, 'getOrderRoute', order)).line).at(-1);

describe('a release before pickup', () => {
  test('of a silent driver gives its cause to the driver and on the order', async () => {
    const fixture = await createOrder(server, 'claimed');
    await server.advance(601);

    expect(await getOrder(fixture)).toMatchObject({
      driverId: null,
      releaseCause: 'silent_driver',
    });
    expect(await listReleases(fixture.driver)).toMatchObject([
      { code: fixture.order.code, cause: 'silent_driver', bag: 'never_held', newDriverName: null },
    ]);
  });

  test('that the driver chose is not listed for them', async () => {
    const { driver, order } = await createOrder(server, 'claimed');
    await act(driver, 'releaseOrder', order);
    expect(await listReleases(driver)).toEqual([]);
  });
});

describe('a reassignment after pickup', () => {
  const BREAKDOWN_POINT = beside(server.ctx.town.center, 200, -600);

  async function createTransfer() {
    const fixture = await createOrder(server, 'picked_up');
    const newDriver = await onlineDriver(server, { name: 'Rosa Cruz' });
    await fixture.driver.moveTo(BREAKDOWN_POINT);
    await operator(server, 'reassign', fixture.order.code, newDriver.id);
    return { ...fixture, newDriver };
  }

  test('tells the driver with the bag who is coming for it', async () => {
    const { driver } = await createTransfer();
    expect(await listReleases(driver)).toMatchObject([
      { bag: 'to_hand_over', newDriverName: 'Rosa Cruz' },
    ]);
  });

  test('routes the new driver to the bag', async () => {
    const { newDriver, order } = await createTransfer();

    expect((await act(newDriver, 'getOrder', order)).transfer.driverName).toBe('Beto Ramírez');
    expect(straightMeters(await getRouteEnd(newDriver, order), BREAKDOWN_POINT)).toBeLessThan(20);
  });

  test('shows the customer neither the meeting point nor the way there', async () => {
    const { customer, order } = await createTransfer();

    expect((await act(customer, 'getOrder', order)).transfer).toBeNull();
    expect((await act(customer, 'getOrderRoute', order)).line).toEqual([]);
  });

  test('lets the two drivers call each other', async () => {
    const { driver, newDriver, order } = await createTransfer();
    const call = await act(driver, 'startCall', order, { to: 'driver' });
    await act(newDriver, 'answerCall', call);

    expect(call.other.name).toBe('Rosa Cruz');
    expect((await newDriver.call('listCalls')).items).toMatchObject([
      { status: 'answered', other: { name: 'Beto Ramírez' } },
    ]);
  });

  test('blocks the deletion of the driver with the bag', async () => {
    const { driver } = await createTransfer();
    expect((await driver.call('previewDeletion')).hasActiveOrder).toBe(true);
  });

  test('ends when the new driver picks the bag up', async () => {
    const { driver, newDriver, order } = await createTransfer();

    expect((await act(newDriver, 'pickUpOrder', order)).transfer).toBeNull();
    expect(await listReleases(driver)).toMatchObject([{ bag: 'handed_over' }]);
    expect((await refusalOf(act(driver, 'deliverOrder', order, {}))).code).toBe('not_found');
  });

  test('keeps a Delivered from the driver who still had the bag', async () => {
    const { driver, newDriver, order } = await createTransfer();

    expect(await act(driver, 'deliverOrder', order, { cashCollectedCents: 24_000 })).toMatchObject({
      status: 'delivered',
      driverId: driver.id,
    });
    expect(await listReleases(newDriver)).toMatchObject([
      { cause: 'order_ended', bag: 'never_held' },
    ]);
  });

  test('gives the return of a cancelled order to the driver with the bag', async () => {
    const { driver, order } = await createTransfer();
    await operator(server, 'cancel', order.code, ...REASON);
    expect((await act(driver, 'getOrder', order)).return.status).toBe('returning');
  });
});

describe('a driver with a return', () => {
  test('is routed to the store, unseen by the customer', async () => {
    const { customer, driver, order } = await createReturn(server);

    expect(straightMeters(await getRouteEnd(driver, order), order.store)).toBeLessThan(20);
    expect((await refusalOf(act(customer, 'getOrderRoute', order))).code).toBe('not_found');
  });

  test('has one place less until they hand it back', async () => {
    const driver = await onlineDriver(server, { vehicle: 'bike' });
    const { order: returned } = await createReturn(server, { driver });
    await createReturn(server, { driver });
    const { order } = await createOrder(server, 'ready');
    expect((await refusalOf(act(driver, 'claimOrder', order))).code).toBe('driver_busy');

    await act(driver, 'handBackReturn', returned);
    expect((await act(driver, 'claimOrder', order)).driverId).toBe(driver.id);
  });
});
