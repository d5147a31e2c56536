import { compareValues } from './values';

// In these the bank holds no money.
const UNAUTHORIZED_STATUSES = ['failed', 'requires_payment_method', 'requires_customer_action'];

function checkHold(hold, order) {
  const actual = {
    gatewayStatus: hold.status,
    capturedCents: hold.capturedAmount,
    paymentStatus: order?.paymentStatus,
  };
  const capturedStatus = order?.totalCents < hold.amount ? 'partially_captured' : 'succeeded';
  const expected =
    order?.status === 'delivered'
      ? {
          gatewayStatus: capturedStatus,
          capturedCents: order.totalCents,
          paymentStatus: 'captured',
        }
      : { gatewayStatus: 'cancelled', capturedCents: 0, paymentStatus: order && 'voided' };
  return compareValues(`hold ${hold.id}`, actual, expected);
}

export async function checkHolds({ cluster, orders }) {
  const records = await cluster.db.rows(
    `select provider_ref, order_id, exists (
       select from problems where order_id = p.order_id and kind in ('capture_failed', 'void_failed')
     ) as is_escalated from payment_records p`,
  );
  const holds = cluster.cards
    .payments()
    .filter(hold => !UNAUTHORIZED_STATUSES.includes(hold.status));
  const violations = compareValues(
    'capture count',
    holds.filter(hold => hold.capturedAmount > 0).length,
    orders.filter(order => order.paymentStatus === 'captured').length,
  );
  for (const hold of holds) {
    const record = records.find(({ providerRef }) => providerRef === hold.id);
    const order = orders.find(({ id }) => id === record?.orderId);
    if (!record?.isEscalated) {
      violations.push(...checkHold(hold, order));
    }
  }
  return violations;
}
