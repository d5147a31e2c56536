import { randomUUID } from 'node:crypto';
import { clientEvents, limits, serverEvents } from '@huacal/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { connectSocket, eventually } from '../../support/client';
import { operator } from '../../support/operator';
import { act, beside, saveCard } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { addStaffCallers, outsiders, sceneAt, SIGNED_OUT, STAGES } from './cast';

const PARTIES = ['customer', 'owner', 'staff', 'driver'];
const ON_THE_CALL = ['customer', 'driver'];

/** Who may hear each event that the scene's order, store or customer gives rise to. */
const HEARD_BY = {
  resync: 'anyone',
  'account:changed': PARTIES,
  'store:changed': ['owner', 'staff'],
  'staff:changed': ['owner'],
  'menu:changed': ['owner', 'staff'],
  'storefront:changed': 'anyone',
  'storefront:menuChanged': 'anyone',
  'storefront:unlisted': 'anyone',
  'storefront:feesChanged': 'anyone',
  'order:changed': PARTIES,
  'order:gone': ['driver'],
  'order:position': ['customer', 'driver'],
  'offers:changed': ['driver', 'freeDriver', 'releasedDriver'],
  'offer:recommended': ['driver', 'freeDriver', 'releasedDriver'],
  'money:changed': ['owner', 'driver'],
  'card:changed': ['customer'],
  notice: PARTIES,
  'chat:message': PARTIES,
  'call:changed': ON_THE_CALL,
  'call:ended': ON_THE_CALL,
  'call:signal': ON_THE_CALL,
};

/** Everyone sends each of these, marked as theirs; only these senders' marks may come out. */
const SENT_BY = {
  'storefront:subscribe': { who: [], payload: () => ({ isSubscribed: true }), marksIn: () => [] },
  'driver:position': {
    who: ['driver'],
    payload: ({ shop }, mark) => ({ ...beside(shop.store, 100), lat: 18.4 + mark / 1e4 }),
    marksIn: app =>
      app.received('order:position').map(({ driver }) => Math.round((driver.lat - 18.4) * 1e4)),
  },
  'call:signal': {
    who: ON_THE_CALL,
    payload: ({ call }, round) => ({
      callId: call?.id ?? randomUUID(),
      signal: { type: 'offer', round, sdp: 'v=0\r\n' },
    }),
    marksIn: app => app.received('call:signal').map(({ signal }) => signal.round),
  },
};

let server, others;
beforeAll(async () => {
  server = await startTestServer();
  others = await outsiders(server);
});
afterAll(() => server.close());

test('every socket event has a row', () => {
  expect(Object.keys(HEARD_BY).sort()).toEqual(Object.keys(serverEvents).sort());
  expect(Object.keys(SENT_BY).sort()).toEqual(Object.keys(clientEvents).sort());
});

test.each(SIGNED_OUT)('%s opens no socket', async kind => {
  await expect(
    connectSocket(server.url, others[kind].connection?.tokens.accessToken),
  ).rejects.toThrow('unauthorized');
});

test.each(STAGES)('with an order %s, events reach only their own people', async stage => {
  const scene = await sceneAt(server, stage);
  const { order, shop } = scene;
  await addStaffCallers({ ...scene, server });
  const { driver, ...people } = scene.people;
  const { customer, owner } = people;
  const callers = Object.entries({
    ...others,
    ...people,
    [scene.hasDriver ? 'driver' : 'freeDriver']: driver,
  }).filter(([kind]) => !SIGNED_OUT.includes(kind));
  await server.runJobs();
  const apps = await Promise.all(
    callers.map(async ([kind, caller], at) => ({
      kind,
      mark: at + 1,
      ...(await caller.connect()),
    })),
  );
  const isUnderWay = ['claimed', 'picked_up'].includes(stage);
  if (isUnderWay) {
    scene.call = await act(driver, 'startCall', order, { to: 'customer' });
    await customer.call('answerCall', { params: scene.call });
  }

  // On a return, the driver's position still draws their own route back to the store.
  const getExpectedSenders = name =>
    isUnderWay || (stage === 'returning' && name === 'driver:position') ? SENT_BY[name].who : [];
  const sendersHeard = row =>
    [...new Set(apps.flatMap(row.marksIn))].map(mark => apps[mark - 1].kind).sort();
  for (const [name, row] of Object.entries(SENT_BY)) {
    apps.forEach(app => app.socket.emit(name, row.payload(scene, app.mark)));
    await eventually(() => sendersHeard(row).length >= getExpectedSenders(name).length);
  }
  await saveCard(customer);
  await owner.call('updateStore', { params: shop.params, body: { paused: true } });
  await owner.call('addSection', { params: shop.params, body: { name: 'Postres' } });
  if (STAGES.indexOf(stage) < STAGES.indexOf('delivered')) {
    await act(customer, 'sendMessage', order, { id: randomUUID(), body: '¿Ya viene?' });
    await operator(server, 'cancel', order.code, '--reason', 'Sin luz');
    await apps.find(app => app.kind === 'customer').waitFor('order:changed');
  }
  // This is sent last, so everything before it has arrived.
  await server.advance(0);
  await Promise.all(apps.map(app => app.waitFor('resync')));

  for (const [name, row] of Object.entries(SENT_BY)) {
    expect(sendersHeard(row)).toEqual(getExpectedSenders(name));
  }
  const customerApp = apps.find(app => app.kind === 'customer');
  expect(customerApp.received('order:position').length > 0).toBe(isUnderWay);
  for (const { kind, events, socket } of apps) {
    socket.close();
    expect(
      events.filter(({ name }) => HEARD_BY[name] !== 'anyone' && !HEARD_BY[name].includes(kind)),
      kind,
    ).toEqual([]);
    expect(JSON.stringify(events)).not.toMatch(
      new RegExp(callers.map(([, caller]) => caller.phone.slice(3)).join('|')),
    );
    events.forEach(({ name, payload }) =>
      expect(serverEvents[name].parse(payload)).toEqual(payload),
    );
  }
});

test('a socket that sends too much, or too often, is closed', async () => {
  const [large, chatty] = [await others.stranger.connect(), await others.stranger.connect()];
  large.socket.emit('call:signal', 'x'.repeat(limits.socketMessageBytes));
  await eventually(() => large.socket.disconnected);
  expect(chatty.socket.connected).toBe(true);
  for (let sent = 0; sent <= server.ctx.rules.socketMessagesPerMinute * 2; sent++) {
    chatty.socket.emit('driver:position', null);
  }
  await eventually(() => chatty.socket.disconnected);
});
