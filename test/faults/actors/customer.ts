import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { canTransition } from '@huacal/contract';
import { submitCardPage } from '../../../dev/cards';
import { cartOf } from '../../support/orders';
import { deleteAccount, getPlan, POLL_INTERVAL_MS } from './common';

const ORDER_TIMEOUT_MS = 90_000;
const RETRY_DELAY_MS = 1000;
const ORDERED_GRAMS = 750;

function buildCart(customer, shop, plan) {
  const { index, quantities, amendment, paymentMethod, fulfillment, tipCents } = plan;
  const note = String(index);
  const lines = quantities.map((qty, lineIndex) => ({
    product: shop.products[lineIndex],
    qty,
    note,
  }));
  if (amendment === 'weighed') {
    const product = shop.products.find(({ soldBy }) => soldBy === 'weight');
    lines[0] = { product, grams: ORDERED_GRAMS, note };
  }
  const terms = fulfillment === 'pickup' ? { fulfillment } : { tipCents };
  return cartOf(customer, shop, { lines, paymentMethod, ...terms });
}

/** Goes through 3-D Secure, and returns the order if that placed one. */
async function verifyCard(client, { verificationId, url }, { verification }) {
  const decision = verification === 'rejected' ? 'reject' : 'approve';
  // The page takes no card if a server has meanwhile voided the payment.
  const returnUrl = await submitCardPage(url, 'challenged', decision).catch(() => undefined);
  const isCancelled = !returnUrl || verification === 'cancelled';
  const routeName = isCancelled ? 'cancelCardVerification' : 'getCardVerification';
  while (true) {
    const { status, order } = await client.callRoute(routeName, { params: { id: verificationId } });
    if (status === 'failed') {
      return undefined;
    }
    if (status === 'placed') {
      client.cacheOrder(order);
      return order;
    }
    await sleep(RETRY_DELAY_MS);
  }
}

export async function placeOrder(client, shop, plan, { placements }) {
  const cart = buildCart(client.user, shop, plan);
  const idempotencyKey = randomUUID();
  const { error, isAborted, ...result } = await client.placeOrder(idempotencyKey, cart);
  const order =
    error?.code === 'card_verification_required'
      ? await verifyCard(client, error.details, plan)
      : result.order;
  placements.push({ idempotencyKey, cart, plan, orderId: order?.id, isAborted });
  return order;
}

async function advanceOrder(client, order, { outcome, fulfillment, amendment }) {
  const canSwitch = order.acceptedAt && canTransition(order, 'customer', 'switchToPickup');
  if (outcome === 'cancelled' && order.status === 'placed') {
    await client.updateOrder('cancelOrder', order);
  } else if (order.awaitsReplacement && amendment !== 'replacement ignored') {
    await client.updateOrder('answerReplacement', order, {
      proposalId: order.items[0].proposal.id,
      accept: amendment === 'replacement accepted',
    });
  } else if (fulfillment === 'switched to pickup' && canSwitch) {
    // After the accept, so that it races with the drivers' claims.
    await client.updateOrder('switchToPickup', order);
  }
}

/** Also follows an order that an aborted placement has committed. */
async function followOpenOrders(client, state) {
  const deadline = Date.now() + ORDER_TIMEOUT_MS;
  while (client.getOpenOrders().length > 0 && Date.now() < deadline) {
    await Promise.all(
      client.getOpenOrders().map(order => advanceOrder(client, order, getPlan(order, state))),
    );
    await sleep(POLL_INTERVAL_MS);
  }
}

/** The store may be deleted, and a card is blocked after too many failed attempts. */
const createRetryPlan = (plan, { shops }) => ({
  ...plan,
  isRetry: true,
  storeIndex: (plan.storeIndex + 1) % shops.length,
  paymentMethod: plan.isRetry ? 'cash' : plan.paymentMethod,
  verification: 'approved',
});

/** Places queued orders until `signal` has aborted and the queue is empty. */
export async function runCustomer(firstClient, state, signal) {
  const { shops, orderQueue, spareCustomers } = state;
  let client = firstClient;
  while (!signal.aborted || orderQueue.length > 0) {
    const plan = orderQueue.shift();
    if (!plan) {
      await sleep(POLL_INTERVAL_MS);
      continue;
    }
    // The owner's deletion races with this order.
    state.isStoreLeaving ||= plan.deletesStore;
    if (!(await placeOrder(client, shops[plan.storeIndex], plan, state))) {
      orderQueue.push(createRetryPlan(plan, state));
      await sleep(RETRY_DELAY_MS);
      continue;
    }
    await followOpenOrders(client, state);
    // At once, so that the order's capture, void or return is still pending.
    if (plan.deletesAccount && (await deleteAccount(client, state))) {
      client = spareCustomers.pop();
    }
  }
}
