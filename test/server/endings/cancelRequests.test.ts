import { afterAll, describe, expect, test } from 'vitest';
import { refusalOf } from '../../support/client';
import { openProblemsWith, paymentBecomes } from '../../support/money';
import { act, beside, orderAt } from '../../support/orders';
import { startTestServer } from '../../support/server';

const server = await startTestServer();
afterAll(() => server.close());

const getErrorCode = async request => (await refusalOf(request)).code;
const getLastNotification = async user => (await user.call('listMissedNotices')).items.at(-1);

describe('the store cannot prepare the order', () => {
  test('it is cancelled with the reason, a problem opens and the hold is voided', async () => {
    const fixture = await orderAt(server, 'claimed', { paymentMethod: 'card' });
    await act(fixture.owner, 'reportCannotPrepare', fixture.order, { reason: 'Sin gas' });

    expect(await paymentBecomes(fixture, 'voided')).toMatchObject({
      status: 'cancelled',
      cancelCause: 'cannot_prepare',
      rejectReason: 'Sin gas',
      return: null,
    });
    expect(await openProblemsWith(server, fixture.order)).toEqual(['cannot_prepare']);
  });

  test('the notifications name the cause', async () => {
    const { customer, owner, driver, order } = await orderAt(server, 'claimed');
    await act(owner, 'reportCannotPrepare', order, {});

    expect((await getLastNotification(customer)).body).toBe('The store could not prepare it.');
    expect((await getLastNotification(driver)).body).toBe(
      'The store could not prepare it. It no longer needs delivering.',
    );
  });

  test('two simultaneous requests cancel once', async () => {
    const { owner, order } = await orderAt(server, 'preparing');
    const [first, second] = await Promise.all(
      [1, 2].map(() => act(owner, 'reportCannotPrepare', order, {})),
    );
    expect(second).toEqual(first);
  });

  test.each(['placed', 'picked_up', 'delivered'])(
    'it is refused for an order that is %s',
    async stage => {
      const { owner, order } = await orderAt(server, stage);
      expect(await getErrorCode(act(owner, 'reportCannotPrepare', order, {}))).toBe(
        'order_moved_on',
      );
    },
  );
});

describe('no driver comes', () => {
  test.each([
    ['customer', 'customer_gave_up'],
    ['owner', 'store_gave_up'],
  ])('the %s may give up 15 minutes after the food was due', async (party, cancelCause) => {
    const { [party]: user, order } = await orderAt(server, 'ready');
    await server.advance((order.prepMinutes + 14) * 60);
    expect(await getErrorCode(act(user, 'stopWaitingForDriver', order))).toBe(
      'too_early_to_give_up',
    );

    await server.advance(60);

    expect(await act(user, 'stopWaitingForDriver', order)).toMatchObject({ cancelCause });
  });

  test('a driver who claims first keeps the order alive', async () => {
    const { customer, order } = await orderAt(server, 'claimed');
    expect(await getErrorCode(act(customer, 'stopWaitingForDriver', order))).toBe('driver_found');
  });
});

describe('the customer refuses to pay', () => {
  async function reportRefusal({ customer, driver, order }, distanceMeters = 0) {
    await driver.moveTo(beside(customer.address, distanceMeters));
    return act(driver, 'reportRefusalToPay', order);
  }

  test('the order is cancelled, and store and driver are told of the return', async () => {
    const fixture = await orderAt(server, 'picked_up');

    expect(await reportRefusal(fixture)).toMatchObject({
      cancelCause: 'refused_to_pay',
      return: { status: 'returning' },
    });
    expect((await getLastNotification(fixture.owner)).body).toBe(
      'It was not paid for at the door. The driver is bringing it back.',
    );
    expect((await getLastNotification(fixture.driver)).body).toBe(
      'It was not paid for at the door. Take it back to the store.',
    );
  });

  test('the report needs the driver at the door', async () => {
    const fixture = await orderAt(server, 'picked_up');
    expect(await getErrorCode(reportRefusal(fixture, 155))).toBe('not_at_door');
  });

  test('a card order has nothing to refuse', async () => {
    const fixture = await orderAt(server, 'picked_up', { paymentMethod: 'card' });
    expect(await getErrorCode(reportRefusal(fixture))).toBe('nothing_to_collect');
  });
});
