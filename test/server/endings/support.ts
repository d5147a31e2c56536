import { earningsOf, payoutsOf } from '../../support/money';
import { operator } from '../../support/operator';
import { act, orderAt } from '../../support/orders';

export const REASON = ['--reason', 'Revisado'];

/** Subtotal 200, fee 30 and tip 10, unless `options` says otherwise. */
export const createOrder = (server, stage, options) =>
  orderAt(server, stage, { subtotalCents: 20_000, tipCents: 1_000, ...options });

export async function createReturn(server, options) {
  const fixture = await createOrder(server, 'picked_up', options);
  await operator(server, 'cancel', fixture.order.code, ...REASON);
  return fixture;
}

export const getOrder = ({ customer, order }) => act(customer, 'getOrder', order);

/** In pesos: what the platform owes store and driver, and what the driver has earned and holds. */
export async function getBalances({ shop, driver }) {
  const [payouts, earnings] = await Promise.all([payoutsOf(shop), earningsOf(driver)]);
  return {
    store: payouts.balanceCents / 100,
    driver: earnings.balanceCents / 100,
    earned: earnings.weekCents / 100,
    held: earnings.cashHeldCents / 100,
  };
}

export const ZERO_BALANCES = { store: 0, driver: 0, earned: 0, held: 0 };
