import { setTimeout as sleep } from 'node:timers/promises';
import { isOpenOrder, routes } from '@huacal/contract';
import { apiClient, Refused } from '../../dev/server/apiClient';
import { socketTo } from '../../platform/socket';
import { OrderVersions } from '../../src/services/orders/OrderVersions';

// The app polls every 60 s. The interval is scaled down with the store deadline.
const POLL_INTERVAL_MS = 8000;
const RETRY_DELAY_MS = 300;
const MAX_ATTEMPTS = 400;

/** A simulated phone. It uses the app's socket adapter and order cache, and alternates `servers`. */
export function createClient(user, servers, reportError) {
  const versions = new OrderVersions();
  const knownOrderIds = new Set();
  const receivedPositions = [];
  let requestCount = 0;
  let shouldDropResponse = false;
  let placementController;
  let socket;

  function getNextServerUrl() {
    requestCount += 1;
    return servers[requestCount % servers.length].url;
  }

  /** Retries on network errors and 5xx. Returns undefined for a 4xx, or once `signal` aborts. */
  async function callRoute(routeName, request, signal) {
    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
      if (signal?.aborted) {
        return undefined;
      }
      user.connection.url = getNextServerUrl();
      try {
        const response = await apiClient(user.connection)(routeName, request);
        if (!shouldDropResponse || routes[routeName].method === 'get') {
          return response;
        }
        shouldDropResponse = false;
      } catch (error) {
        if (error.status === 500) {
          reportError(`${routeName} returned 500`);
        } else if (error instanceof Refused && error.status < 500) {
          return undefined;
        }
      }
      await sleep(RETRY_DELAY_MS);
    }
    throw new Error(`${routeName} got no response in ${MAX_ATTEMPTS} attempts`);
  }

  function cacheOrder(order) {
    knownOrderIds.add(order.id);
    versions.learn(order);
  }

  const getCachedOrders = () =>
    [...knownOrderIds].flatMap(orderId => versions.newest(orderId) ?? []);

  async function callOrderRoute(routeName, request, signal) {
    const order = await callRoute(routeName, request, signal);
    if (order?.version) {
      cacheOrder(order);
    }
    return order;
  }

  async function placeOrder(idempotencyKey, cart) {
    placementController = new AbortController();
    const { signal } = placementController;
    const request = { headers: { 'idempotency-key': idempotencyKey }, body: cart };
    const order = await callOrderRoute('placeOrder', request, signal);
    return { order, isAborted: !order && signal.aborted };
  }

  async function refetchOpenOrders() {
    const requestedAt = versions.moment;
    const { items } = await callRoute('listOrders', { query: { state: 'open' } });
    versions.settleOpen(items, requestedAt).forEach(order => knownOrderIds.add(order.id));
  }

  const eventHandlers = {
    resync: refetchOpenOrders,
    'order:changed': cacheOrder,
    'order:gone': ({ orderId, version }) => versions.lose(orderId, version),
    'order:position': ({ orderId, driver }) =>
      receivedPositions.push({ orderId, position: driver }),
  };

  function connectSocket() {
    socket = socketTo(getNextServerUrl())(user.connection.tokens.accessToken, {
      onOpen: refetchOpenOrders,
      onClose: () => setTimeout(connectSocket, RETRY_DELAY_MS),
      onEvent: (eventName, payload) => eventHandlers[eventName]?.(payload),
    });
  }

  connectSocket();
  setInterval(refetchOpenOrders, POLL_INTERVAL_MS);

  return {
    user,
    receivedPositions,
    callRoute,
    placeOrder,
    abortPlacement: () => placementController?.abort(),
    updateOrder: (routeName, { id }, body) => callOrderRoute(routeName, { params: { id }, body }),
    sendEvent: (eventName, payload) => socket.send(eventName, payload),
    dropNextResponse() {
      shouldDropResponse = true;
    },
    getCachedOrders,
    getOpenOrders: () => getCachedOrders().filter(isOpenOrder),
  };
}
