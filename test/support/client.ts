import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { routes } from '@huacal/contract';
import { io } from 'socket.io-client';
import { signInByInbox } from '../../dev/server/apiClient';

let lastNumber = randomInt(2_000_000, 8_000_000);
export const newPhone = () => `+52951${++lastNumber}`;

/** Polls until `read` gives something truthy, and returns it. */
export async function eventually(read, what = read.toString()) {
  for (const deadline = Date.now() + 30_000; Date.now() < deadline; await sleep(20)) {
    const value = await read();
    if (value) {
      return value;
    }
  }
  throw new Error(`Gave up waiting for ${what}`);
}

/** The refusal (`status`, `code`, `message`, `details`) that a call must end in. */
export const refusalOf = pending =>
  pending.then(
    reply => assert.fail(`Expected a refusal, got ${JSON.stringify(reply)}`),
    error => error,
  );

/** A socket that keeps every event that it is sent. */
export async function connectSocket(url, token, options = {}) {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token },
    reconnection: false,
    forceNew: true,
    ...options,
  });
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
  const received = name => events.filter(event => event.name === name).map(event => event.payload);
  const waitFor = (name, matches = () => true) =>
    eventually(() => received(name).find(matches), `the event ${name}`);
  return { socket, events, received, waitFor };
}

/** A named customer. `call` fails on an answer that holds more, or less, than the contract says. */
export async function signIn(
  server,
  { phone = newPhone(), name = 'Mariana Ortiz', language = 'en', deviceKey = randomUUID() } = {},
) {
  const { connection, call: unchecked } = await signInByInbox(server.url, phone, {
    language,
    deviceKey,
    inboxUrl: server.inboxUrl,
  });
  async function call(route, request) {
    const reply = await unchecked(route, request);
    assert.deepEqual(reply, routes[route].reply?.parse(reply));
    return reply;
  }
  async function connect() {
    await call('getMe');
    return connectSocket(connection.url, connection.tokens.accessToken, { ca: server.certificate });
  }
  const me = await call('updateMe', { body: { name, defaultLanguage: language } });
  return { id: me.id, phone: me.phone, name, language, deviceKey, connection, call, connect };
}
