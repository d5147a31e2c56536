import { createHmac } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { refusalOf, signIn } from '../support/client';
import { act, onlineDriver, orderAt } from '../support/orders';
import { startTestServer } from '../support/server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const dial = (person, order, to) => act(person, 'startCall', order, { to });
const hangUp = (person, call) => act(person, 'endCall', call, {});
const callsOn = async person => (await person.call('listCalls')).items;
const codeOf = async pending => (await refusalOf(pending)).code;
const endingOn = async (socket, call) =>
  (await socket.waitFor('call:ended', ({ callId }) => callId === call.id)).ending;
const missedCallsOf = async person =>
  (await person.call('listMissedNotices')).items.filter(({ kind }) => kind === 'missed_call');

async function talking(stage = 'claimed') {
  const scene = await orderAt(server, stage);
  const [driverEnd, customerEnd] = await Promise.all([
    scene.driver.connect(),
    scene.customer.connect(),
  ]);
  const call = await dial(scene.driver, scene.order, 'customer');
  await act(scene.customer, 'answerCall', call);
  const signal = (end, sent) => end.socket.emit('call:signal', { callId: call.id, signal: sent });
  return { ...scene, call, driverEnd, customerEnd, signal };
}

const offer = round => ({ type: 'offer', round, sdp: 'v=0\r\n' });

test('a call names the other party and the order, and never a number or an account', async () => {
  const { order, call, driver, customer, driverEnd, customerEnd } = await talking();

  expect(call).toMatchObject({
    direction: 'outgoing',
    status: 'ringing',
    orderCode: order.code,
    other: { role: 'customer', name: 'Mariana Ortiz' },
  });
  expect(await customerEnd.waitFor('call:changed')).toMatchObject({
    direction: 'incoming',
    ownRole: 'customer',
    other: { role: 'driver', name: 'Beto Ramírez' },
  });
  expect((await driverEnd.waitFor('call:changed')).status).toBe('answered');

  await hangUp(customer, call);
  expect(await endingOn(driverEnd, call)).toBe('hung_up');
  const everything = JSON.stringify([
    call,
    driverEnd.received('call:changed'),
    customerEnd.received('call:changed'),
  ]);
  for (const { phone, id } of [driver, customer]) {
    expect(everything).not.toContain(phone.slice(-10));
    expect(everything).not.toContain(id);
  }
  expect(await missedCallsOf(customer)).toEqual([]);
});

test('relay access lasts an hour and is signed as coturn expects', async () => {
  const { username, credential } = (await talking()).call.relay;
  const secondsLeft = Number(username.split(':')[0]) - server.ctx.clock.now() / 1000;
  expect(Math.round(secondsLeft / 600)).toBe(6);
  expect(credential).toBe(
    createHmac('sha1', 'for development only').update(username).digest('base64'),
  );
});

test('only the driver and the customer or store of an open order can call each other', async () => {
  const { order, driver, customer, owner } = await orderAt(server, 'claimed');
  const pairs = [
    [driver, 'store'],
    [driver, 'customer'],
    [owner, 'driver'],
    [customer, 'driver'],
  ];
  for (const [person, to] of pairs) {
    await hangUp(person, await dial(person, order, to));
  }
  for (const [person, to] of [
    [customer, 'store'],
    [owner, 'customer'],
    [driver, 'driver'],
  ]) {
    expect(await codeOf(dial(person, order, to))).toBe('call_not_possible');
  }
  expect(await codeOf(dial(await onlineDriver(server), order, 'customer'))).toBe('not_found');

  for (const stage of ['ready', 'delivered']) {
    const other = await orderAt(server, stage);
    expect(await codeOf(dial(other.customer, other.order, 'driver'))).toBe('call_not_possible');
  }
});

test("signals arrive with no address but the relay's", async () => {
  const { driverEnd, customerEnd, signal } = await talking();
  const relayed = 'candidate:3 1 udp 41885695 192.0.2.1 50000 typ relay';
  const own = [
    'candidate:1 1 udp 2122260223 192.168.1.64 54321 typ host generation 0',
    'candidate:2 1 udp 1686052607 203.0.113.9 54321 typ srflx raddr 192.168.1.64 rport 54321',
    'candidate:4 1 udp 2122260223 2001:db8::7 54321 typ host note typ relay',
  ];
  const candidates = [...own, `${relayed} raddr 203.0.113.9 rport 54321 generation 0`];
  const blanked = `${relayed} raddr 0.0.0.0 rport 0 generation 0`;
  const sdp = [
    'v=0',
    'o=- 1 2 IN IP4 192.168.1.64',
    'c=IN IP6 2001:db8::7',
    'a=rtcp:9 IN IP4 203.0.113.9',
  ];

  candidates.forEach(candidate => signal(customerEnd, { type: 'candidate', round: 1, candidate }));
  signal(driverEnd, {
    ...offer(1),
    sdp: [...sdp, ...candidates.map(line => `a=${line}`), ''].join('\n'),
  });

  expect((await customerEnd.waitFor('call:signal')).signal.sdp.split('\r\n')).toEqual([
    'v=0',
    'o=- 1 2 IN IP4 0.0.0.0',
    'c=IN IP4 0.0.0.0',
    'a=rtcp:9 IN IP4 0.0.0.0',
    `a=${blanked}`,
    '',
  ]);
  await driverEnd.waitFor('call:signal');
  expect(driverEnd.received('call:signal').map(sent => sent.signal.candidate)).toEqual([blanked]);
});

test('nobody else can answer, end or signal into a call', async () => {
  const { call, owner, driver, driverEnd, customerEnd, signal } = await talking();
  for (const outsider of [owner, await signIn(server)]) {
    signal(await outsider.connect(), offer(7));
    expect(await codeOf(act(outsider, 'answerCall', call))).toBe('not_found');
    expect(await codeOf(hangUp(outsider, call))).toBe('not_found');
    expect(await callsOn(outsider)).toEqual([]);
  }
  expect(await codeOf(act(driver, 'answerCall', call))).toBe('not_found');
  signal(driverEnd, offer(1));
  await customerEnd.waitFor('call:signal');
  expect(customerEnd.received('call:signal').map(sent => sent.signal.round)).toEqual([1]);
});

test("an owner's two phones both ring, and only the first to answer is on the call", async () => {
  const { order, owner, driver } = await orderAt(server, 'claimed');
  const phones = [owner, await signIn(server, { phone: owner.phone, name: owner.name })];
  const ends = await Promise.all(phones.map(phone => phone.connect()));
  const call = await dial(driver, order, 'store');
  await Promise.all(ends.map(end => end.waitFor('call:changed')));

  const answers = await Promise.allSettled(phones.map(phone => act(phone, 'answerCall', call)));
  expect(answers.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  const first = answers.findIndex(({ status }) => status === 'fulfilled');
  const late = 1 - first;
  expect(await endingOn(ends[late], call)).toBe('answered_elsewhere');
  expect(await codeOf(hangUp(phones[late], call))).toBe('not_found');
  expect(await codeOf(dial(phones[late], order, 'driver'))).toBe('already_on_call');
  expect(await callsOn(phones[late])).toEqual([]);

  (await driver.connect()).socket.emit('call:signal', { callId: call.id, signal: offer(1) });
  await ends[first].waitFor('call:signal');
  expect(ends[first].received('call:ended')).toEqual([]);
  expect(ends[late].received('call:signal')).toEqual([]);
});

test('someone on a call is busy until it ends', async () => {
  const { order, call, owner, driver } = await talking();
  expect(await codeOf(dial(owner, order, 'driver'))).toBe('line_busy');
  await hangUp(driver, call);
  expect((await dial(owner, order, 'driver')).status).toBe('ringing');
});

test('two people who dial each other at once get one call', async () => {
  const { order, driver, customer } = await orderAt(server, 'claimed');
  for (let round = 0; round < 10; round++) {
    const tries = await Promise.allSettled([
      dial(driver, order, 'customer'),
      dial(customer, order, 'driver'),
    ]);
    const started = tries.filter(({ status }) => status === 'fulfilled');
    expect(started).toHaveLength(1);
    await hangUp(driver, started[0].value);
  }
});

test('a phone whose hang-up was lost can dial again', async () => {
  const { order, call, driver, customerEnd } = await talking();
  const next = await dial(driver, order, 'customer');
  expect(await endingOn(customerEnd, call)).toBe('dropped');
  expect(await callsOn(driver)).toMatchObject([{ id: next.id, status: 'ringing' }]);
});

test('a declined call is not a missed one, and one that rings for 30 s is', async () => {
  const { order, driver, customer } = await orderAt(server, 'claimed');
  const driverEnd = await driver.connect();
  const declined = await dial(driver, order, 'customer');
  await hangUp(customer, declined);
  expect(await endingOn(driverEnd, declined)).toBe('declined');
  expect(await missedCallsOf(customer)).toEqual([]);

  const missed = await dial(driver, order, 'customer');
  await server.advance(15);
  expect(await callsOn(customer)).toHaveLength(1);
  await server.advance(15);
  expect(await endingOn(driverEnd, missed)).toBe('no_answer');
  expect(await codeOf(act(customer, 'answerCall', missed))).toBe('not_found');
  expect(await missedCallsOf(customer)).toMatchObject([{ orderId: order.id }]);
});

test.each([
  [
    'the order is delivered',
    'picked_up',
    'delivery_over',
    ({ driver, order }) =>
      act(driver, 'deliverOrder', order, { cashCollectedCents: order.totalCents }),
  ],
  [
    'the driver is released',
    'claimed',
    'delivery_over',
    ({ driver, order }) => act(driver, 'releaseOrder', order),
  ],
  [
    'a party signs out',
    'claimed',
    'hung_up',
    ({ customer }) =>
      customer.call('signOut', { body: { refreshToken: customer.connection.tokens.refreshToken } }),
  ],
])('a call ends when %s', async (_, stage, ending, happen) => {
  const scene = await talking(stage);
  await happen(scene);
  expect(await endingOn(scene.driverEnd, scene.call)).toBe(ending);
  expect(await callsOn(scene.driver)).toEqual([]);
});

test('a call outlives the server that it began on', async () => {
  const { call, driver, customer } = await talking();
  await server.stop();
  await server.start();
  const [driverEnd, customerEnd] = [await driver.connect(), await customer.connect()];
  driverEnd.socket.emit('call:signal', { callId: call.id, signal: offer(2) });
  expect((await customerEnd.waitFor('call:signal')).signal).toEqual(offer(2));
});

test('the door timer runs on while the phone rings, and stops when the customer answers', async () => {
  const { order, driver, customer } = await orderAt(server, 'picked_up');
  await driver.moveTo(customer.address);
  await act(driver, 'reportNobodyAtDoor', order);
  const call = await dial(driver, order, 'customer');
  expect((await act(driver, 'getOrder', order)).doorDeadlineAt).not.toBeNull();
  await act(customer, 'answerCall', call);
  expect((await act(driver, 'getOrder', order)).doorDeadlineAt).toBeNull();
});
