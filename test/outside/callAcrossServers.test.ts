import { expect, onTestFinished, test } from 'vitest';
import { startDevServer } from '../../dev/server';
import { refusalOf } from '../support/client';
import { act, onlineDriver, orderAt } from '../support/orders';
import { startRedis } from '../support/redis';
import { startTestServer } from '../support/server';

test('a call rings, signals, is busy and ends with its parties on two servers', async () => {
  const redis = await startRedis();
  onTestFinished(() => redis.stop());
  const one = await startTestServer({ redisUrl: redis.url });
  onTestFinished(() => one.close());
  const other = await startDevServer(one.options);
  onTestFinished(() => other.close());

  const driver = await onlineDriver(other);
  const { order, customer, owner } = await orderAt(one, 'claimed', { driver });
  const [driverEnd, customerEnd] = [await driver.connect(), await customer.connect()];
  const call = await act(driver, 'startCall', order, { to: 'customer' });
  await act(customer, 'answerCall', await customerEnd.waitFor('call:changed'));
  expect((await driverEnd.waitFor('call:changed')).status).toBe('answered');

  const offer = { callId: call.id, signal: { type: 'offer', round: 1, sdp: 'v=0\r\n' } };
  driverEnd.socket.emit('call:signal', offer);
  expect(await customerEnd.waitFor('call:signal')).toEqual(offer);
  expect((await refusalOf(act(owner, 'startCall', order, { to: 'driver' }))).code).toBe(
    'line_busy',
  );

  await act(customer, 'endCall', call, {});
  expect((await driverEnd.waitFor('call:ended')).ending).toBe('hung_up');
});
