import { setTimeout as sleep } from 'node:timers/promises';
import { isActiveOrder, isOpenOrder, isOpenReturn, routes } from '@huacal/contract';
import { apiClient, Refused } from '../../dev/server/apiClient';
import { socketTo } from '../../platform/socket';
import { OrderVersions } from '../../src/services/orders/OrderVersions';

// The app polls every 60 s. The interval is scaled down with the store deadline.
const POLL_INTERVAL_MS = 8000;
const RETRY_DELAY_MS = 300;
const RECONNECT_DELAY_MS = 1000;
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
  let isClosed = false;

  function getNextServerUrl() {
    requestCount += 1;
    return servers[requestCount % servers.length].url;
  }

  /** Retries on network errors and 5xx. Returns `response`, a 4xx `error`, or neither if aborted. */
  async function sendRequest(routeName, request, signal) {
    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
      if (signal?.aborted) {
        return {};
      }
      user.connection.url = getNextServerUrl();
      try {
        const response = await apiClient(user.connection)(routeName, request);
        if (!shouldDropResponse || routes[routeName].method === 'get') {
          return { response };
        }
        shouldDropResponse = false;
      } catch (error) {
        if (error.status === 500) {
          reportError(`${routeName} returned 500`);
        } else if (error instanceof Refused && error.status < 500) {
          return { error };
        }
      }
      await sleep(RETRY_DELAY_MS);
    }
    throw new Error(`${routeName} got no response in ${MAX_ATTEMPTS} attempts`);
  }

  /** Returns undefined for a 4xx. */
  const callRoute = async (routeName, request) => (await sendRequest(routeName, request)).response;

  function cacheOrder(order) {
    knownOrderIds.add(order.id);
    versions.learn(order);
  }

  const getCachedOrders = () =>
    [...knownOrderIds].flatMap(orderId => versions.newest(orderId) ?? []);

  async function callOrderRoute(routeName, { id }, body) {
    const order = await callRoute(routeName, { params: { id }, body });
    if (order) {
      cacheOrder(order);
    }
    return order;
  }

  async function placeOrder(idempotencyKey, cart) {
    placementController = new AbortController();
    const { signal } = placementController;
    const request = { headers: { 'idempotency-key': idempotencyKey }, body: cart };
    const { response: order, error } = await sendRequest('placeOrder', request, signal);
    if (order) {
      cacheOrder(order);
    }
    return { order, error, isAborted: !order && !error };
  }

  async function refetchOrders() {
    const requestedAt = versions.moment;
    const page = await callRoute('listOrders', { query: { state: 'active' } });
    // The account was deleted while the request was in flight.
    if (!page) {
      return;
    }
    versions.settleOpen(page.items, requestedAt).forEach(order => knownOrderIds.add(order.id));
    // A cancelled order with an open return can still change, and its screen would refetch it.
    const openReturns = getCachedOrders().filter(
      order => order.return && isOpenReturn(order.return),
    );
    await Promise.all(openReturns.map(order => callOrderRoute('getOrder', order)));
  }

  const eventHandlers = {
    resync: refetchOrders,
    'order:changed': cacheOrder,
    'order:gone': ({ orderId, version }) => versions.lose(orderId, version),
    'order:position': ({ orderId, driver }) =>
      receivedPositions.push({ orderId, position: driver }),
  };

  function connectSocket() {
    if (isClosed) {
      return;
    }
    socket = socketTo(getNextServerUrl())(user.connection.tokens.accessToken, {
      onOpen: refetchOrders,
      onClose: () => setTimeout(connectSocket, RECONNECT_DELAY_MS),
      onEvent: (eventName, payload) => eventHandlers[eventName]?.(payload),
    });
  }

  connectSocket();
  const pollTimer = setInterval(refetchOrders, POLL_INTERVAL_MS);

  return {
    user,
    receivedPositions,
    sendRequest,
    callRoute,
    cacheOrder,
    placeOrder,
    abortPlacement: () => placementController?.abort(),
    updateOrder: callOrderRoute,
    sendEvent: (eventName, payload) => socket.send(eventName, payload),
    dropNextResponse() {
      shouldDropResponse = true;
    },
    getCachedOrders,
    getOpenOrders: () => getCachedOrders().filter(isOpenOrder),
    getActiveOrders: () => getCachedOrders().filter(order => isActiveOrder(order)),
    isClosed: () => isClosed,
    close() {
      isClosed = true;
      clearInterval(pollTimer);
      socket.close();
    },
  };
}
