import { checkClients } from './clients';
import { checkDeletions } from './deletions';
import { checkHolds } from './holds';
import { checkCash, checkLedger } from './money';
import { checkOutagePenalties } from './outages';
import {
  checkDeadlines,
  checkDeliveries,
  checkDriverAssignments,
  checkOrderUniqueness,
} from './orders';

const readOrders = db =>
  db.rows(
    `select o.*, s.owner_id,
       (select status from order_returns where order_id = o.id) as return_status,
       (select json_agg(h order by h.id) from order_history h where order_id = o.id) as history
     from orders o join stores s on s.id = o.store_id`,
  );

/** Returns the violations of each invariant, by the invariant's description. */
export async function checkInvariants(state) {
  const orders = (await readOrders(state.cluster.db)).map(order => ({
    ...order,
    idempotencyKey: state.keysByOrderId.get(order.id) ?? order.idempotencyKey,
  }));
  const snapshot = {
    ...state,
    orders,
    ordersById: new Map(orders.map(order => [order.id, order])),
  };
  return {
    'Every acknowledged order exists once, with a legal history': checkOrderUniqueness(snapshot),
    'No order has two drivers, and no driver four orders': checkDriverAssignments(snapshot),
    'The ledger sums to zero and matches the orders': await checkLedger(snapshot),
    'Every hold was captured once, voided or escalated': await checkHolds(snapshot),
    'No order outlived its deadline': checkDeadlines(snapshot),
    'Every client matches the server, and no position leaked': checkClients(snapshot),
    'Every deleted account is erased, and left no open order': await checkDeletions(snapshot),
    'No Delivered that a client sent is lost': checkDeliveries(snapshot),
    'Cash collected equals cash kept, held and handed over': await checkCash(snapshot),
    'Nobody is penalized for an outage': await checkOutagePenalties(snapshot),
  };
}
