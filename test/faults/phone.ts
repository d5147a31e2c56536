import { setTimeout as sleep } from 'node:timers/promises';
import { isOpenOrder, routes } from '@huacal/contract';
import { apiClient, Refused } from '../../dev/server/apiClient';
import { socketTo } from '../../platform/socket';
import { OrderVersions } from '../../src/services/orders/OrderVersions';

// The app's is a minute. This is shortened along with the store's deadline.
const SAFETY_NET_MS = 8000;
const RETRY_MS = 300;
const TRIES = 400;

/** The app's own socket adapter and version keeping, refetching when the app does. */
export function phoneOf(person, servers, report) {
  const versions = new OrderVersions();
  const heardOf = new Set();
  const positionsOf = new Set();
  let turn = 0;
  let dropsAnswer = false;
  let socket;
  const nextUrl = () => servers[turn++ % servers.length].url;

  /** Asks again until it hears an answer. A refusal comes back as undefined. */
  async function insist(name, request) {
    for (let tries = 0; tries < TRIES; tries++, await sleep(RETRY_MS)) {
      person.connection.url = nextUrl();
      try {
        const reply = await apiClient(person.connection)(name, request);
        if (!dropsAnswer || routes[name].method === 'get') {
          return reply;
        }
        dropsAnswer = false;
      } catch (error) {
        if (error.status === 500) {
          report(`${name} answered 500`);
        } else if (error instanceof Refused && error.status < 500) {
          return undefined;
        }
      }
    }
    throw new Error(`${name} never got an answer`);
  }

  function learn(order) {
    if (order?.version) {
      heardOf.add(order.id);
      versions.learn(order);
    }
    return order;
  }

  async function refetch() {
    const askedAt = versions.moment;
    const { items } = await insist('listOrders', { query: { state: 'open' } });
    versions.settleOpen(items, askedAt).forEach(order => heardOf.add(order.id));
  }

  const events = {
    resync: refetch,
    'order:changed': learn,
    'order:gone': ({ orderId, version }) => versions.lose(orderId, version),
    'order:position': ({ orderId }) => positionsOf.add(orderId),
  };
  function connect() {
    socket = socketTo(nextUrl())(person.connection.tokens.accessToken, {
      onOpen: refetch,
      onClose: () => setTimeout(connect, RETRY_MS),
      onEvent: (name, payload) => events[name]?.(payload),
    });
  }
  connect();
  setInterval(refetch, SAFETY_NET_MS);

  return {
    person,
    positionsOf,
    insist,
    learn,
    act: async (name, { id }, body) => learn(await insist(name, { params: { id }, body })),
    send: (name, payload) => socket.send(name, payload),
    dropNextAnswer: () => (dropsAnswer = true),
    openOrders: () =>
      [...heardOf].map(id => versions.newest(id)).filter(order => order && isOpenOrder(order)),
  };
}
