import { afterAll, describe, expect, test } from 'vitest';
import { refusalOf } from '../../support/client';
import { operator } from '../../support/operator';
import { act, beside, orderAt } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { openStore } from '../../support/stores';

const server = await startTestServer();
afterAll(() => server.close());

const shop = await openStore(server);

async function createOrder(stage) {
  const fixture = await orderAt(server, stage, { shop });
  const { customer, driver, order } = fixture;
  return {
    ...fixture,
    northOfPin: meters => beside(customer.address, meters),
    correct: body => act(customer, 'correctAddress', order, body),
    deliver: body =>
      act(driver, 'deliverOrder', order, { cashCollectedCents: order.totalCents, ...body }),
    readDistance: async () => (await operator(server, 'order', order.code)).deliveredMetersFromPin,
  };
}

describe("the customer's correction", () => {
  test('reaches the driver, who is told once, and leaves the fee as it is', async () => {
    const { correct, northOfPin, driver, order } = await createOrder('picked_up');
    const correction = { text: 'Hidalgo 241', reference: 'Portón azul', ...northOfPin(250) };

    await correct(correction);
    await correct(correction);

    expect(await act(driver, 'getOrder', order)).toMatchObject({
      addressSnapshot: correction,
      totalCents: order.totalCents,
    });
    const { items } = await driver.call('listMissedNotices');
    expect(items.filter(({ kind }) => kind === 'address_corrected')).toHaveLength(1);
  });

  test('cannot move the pin more than 300 m in several steps', async () => {
    const { correct, northOfPin } = await createOrder('placed');
    await correct(northOfPin(200));

    expect(await refusalOf(correct(northOfPin(310)))).toMatchObject({ code: 'pin_too_far' });
  });

  test('is refused after a door report, also once that is answered', async () => {
    const { correct, northOfPin, customer, driver, order } = await createOrder('picked_up');
    await driver.moveTo(northOfPin(10));
    await act(driver, 'reportNobodyAtDoor', order);
    await act(customer, 'answerDoor', order);

    expect(await refusalOf(correct({ text: 'Hidalgo 241' }))).toMatchObject({
      code: 'driver_at_door',
    });
  });
});

describe("Delivered's distance from the pin, as the operator sees it,", () => {
  test('comes from the position at the tap, wherever the driver is when it arrives', async () => {
    const { deliver, northOfPin, readDistance } = await createOrder('picked_up');

    await deliver({ position: northOfPin(400) });

    expect(await readDistance()).toBe(400);
  });

  test("comes from the driver's last fresh position when the request has none", async () => {
    const { deliver, northOfPin, readDistance, driver } = await createOrder('picked_up');
    await driver.moveTo(northOfPin(20));

    await deliver();

    expect(await readDistance()).toBe(20);
  });

  test('is unknown when the phone had no fix', async () => {
    const { deliver, readDistance } = await createOrder('picked_up');

    await deliver({ position: null });

    expect(await readDistance()).toBeNull();
  });
});
