import { getAdapter } from 'axios';
import { afterAll, afterEach, beforeEach, expect, test, vi } from 'vitest';
import { submitCardPage } from '../../dev/cards';
import { refusalOf } from '../support/client';
import { act, cartOf, customerWithAddress, placeOrder, saveCard } from '../support/orders';
import { startTestServer } from '../support/server';
import { openStore } from '../support/stores';
import { launchApp } from './support/launchApp';

const server = await startTestServer();
const shop = await openStore(server);
let app, customer, send;

const sendRequest = request => getAdapter('http')({ ...request, proxy: false });
const failNetwork = () => Promise.reject(new Error('Network Error'));
const listOrders = async () => (await customer.call('listOrders', { query: {} })).items;
const submitOrder = overrides => app.submitOrder(cartOf(customer, shop, overrides));
const fillCart = qty =>
  app.setCart({ store: shop.store, lines: [app.lineOf(shop.products[0], { qty })] });

/** The network fails while the order is sent, and stays down. */
async function loseOrder({ arrives }) {
  send = async request => {
    if (arrives && request.method === 'post' && request.url.endsWith('/orders')) {
      await sendRequest(request);
    }
    return failNetwork();
  };
  await expect(submitOrder()).rejects.toThrow();
}

async function restoreNetwork() {
  send = sendRequest;
  await vi.waitFor(() => expect(app.useAttempt.getState().attempt).toBeNull(), 30_000);
}

beforeEach(async () => {
  customer = await customerWithAddress(server);
  send = sendRequest;
  const disk = new Map([['tokens', JSON.stringify(customer.connection.tokens)]]);
  app = {
    ...(await launchApp({ disk, apiUrl: server.url, httpAdapter: request => send(request) })),
    ...(await import('../../src/services/customer/cardVerification.service')),
    ...(await import('../../src/services/customer/cart')),
    ...(await import('../../src/services/customer/checkout.service')),
    ...(await import('../../src/state/cardVerification')),
    ...(await import('../../src/state/cart')),
    ...(await import('../../src/state/placing')),
    ...(await import('../../src/state/toasts')),
  };
  await vi.waitUntil(() => app.queryClient.getQueryData(['orders', 'open']), 30_000);
  fillCart(2);
});
afterEach(() => app.session.stop());
afterAll(() => server.close());

test('an order that never arrived is reported as not placed, and cannot arrive late', async () => {
  await loseOrder({ arrives: false });
  const { key } = app.useAttempt.getState().attempt;

  await restoreNetwork();

  expect(app.useAttempt.getState().failure).toEqual({ status: 'notPlaced', totalCents: 13_000 });
  expect((await refusalOf(placeOrder(customer, shop, { key }))).code).toBe('key_revoked');
});

test('an order that arrived and was rejected is reported as rejected, and keeps its cart', async () => {
  await loseOrder({ arrives: true });
  const [order] = await listOrders();
  await act(shop.owner, 'rejectOrder', order, { reason: 'Sin gas' });

  await restoreNetwork();

  expect(app.useAttempt.getState().failure).toEqual({ status: 'rejected', orderId: order.id });
  expect(app.useToasts.getState().current?.tone).not.toBe('green');
  expect(app.currentCart()).not.toBeNull();
});

test('sent again with another tip, an order that had arrived is not doubled', async () => {
  await loseOrder({ arrives: true });
  send = sendRequest;

  await submitOrder({ tipCents: 2000 });

  expect(await listOrders()).toMatchObject([{ tipCents: 0 }]);
  expect(app.currentCart()).toBeNull();
});

test('a cart that was edited since is kept when the lost order is found', async () => {
  await loseOrder({ arrives: true });
  fillCart(3);

  await restoreNetwork();

  expect(app.currentCart().lines).toMatchObject([{ qty: 3 }]);
  expect(app.useToasts.getState().current.message).toContain('Tu pedido anterior sí llegó');
});

test('an order that 3-D Secure placed before a late cancel is announced', async () => {
  await saveCard(customer, 'challenged');
  await submitOrder({ paymentMethod: 'card' });
  const { id, url } = app.useCardVerification.getState().pending;
  await fetch(await submitCardPage(url, 'challenged'));

  await app.cancelVerification(id);

  expect(app.currentCart()).toBeNull();
  expect(app.useToasts.getState().current.message).toBe('Tu pedido sí llegó a la tienda.');
});

test('two submissions at once place one order', async () => {
  await Promise.all([submitOrder(), submitOrder()]);

  expect(await listOrders()).toHaveLength(1);
});

test('the cart cannot be edited while it is being sent', async () => {
  const sending = submitOrder();

  app.takeOneOut(shop.products[0].id);

  expect(app.currentCart().lines).toMatchObject([{ qty: 2 }]);
  await sending;
});

test('the next cart starts with exact cash and no tip', async () => {
  app.updatePaymentChoices({ payWith: 50_000, tipCents: 1500 });

  await submitOrder();

  expect(app.useCartSlice.getState().choices).toMatchObject({ payWith: 'exact', tipCents: 0 });
});
