import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import { eventually } from './client';
import { runCommand } from './operator';
import { act } from './orders';

export const earningsOf = (driver, query = {}) => driver.call('getEarnings', { query });

export const payoutsOf = (shop, query = {}) =>
  shop.owner.call('getPayouts', { params: { id: shop.store.id }, query });

export const handOver = (driver, shop, amountCents, id = randomUUID()) =>
  driver.call('recordHandover', { params: { id }, body: { storeId: shop.store.id, amountCents } });

export const payAtPickup = ({ owner, driver, order }) =>
  act(owner, 'confirmPickupPayment', order, {
    driverId: driver.id,
    amountCents: order.subtotalCents,
  });

export const listPickupDebts = async person => (await person.call('listPickupDebts')).items;

/** The order, once its payment has that status. */
export const paymentBecomes = ({ customer, order }, status) =>
  eventually(async () => {
    const current = await act(customer, 'getOrder', order);
    return current.paymentStatus === status && current;
  }, `the payment to be ${status}`);

/** A customer's attempts to pay, as the gateway itself recorded them. */
export const holdsOf = (server, customer) =>
  server.cards.payments().filter(payment => payment.customerId === customer.id);

/** The kinds of the open problems with an order or a handover. */
export async function openProblemsWith(server, { id }) {
  const problems = await server.ctx.db.rows(
    'select kind from problems where $1 in (order_id, handover_id) and settled_at is null order by id',
    [id],
  );
  return problems.map(problem => problem.kind);
}

export async function exported(server, ...args) {
  const { out, errors, exitCode } = await runCommand(server, 'export', ...args);
  if (exitCode !== 0) {
    throw new Error(errors);
  }
  return Papa.parse(out, { header: true, skipEmptyLines: true, delimiter: ',' }).data;
}
