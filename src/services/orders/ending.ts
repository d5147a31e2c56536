import type { CancelCause, Order, Role } from '@huacal/contract';
import type { ending as endingCopy } from '../../copy/ending';

type Copy = (typeof endingCopy)['es'];
type RoleKey<Group extends 'goods' | 'money'> = {
  [Name in Role]: `${Name}.${keyof Copy[Group][Name] & string}`;
}[Role];

/** Three statements, as keys of the `ending` copy. */
interface Ending {
  cause: keyof Copy['cause'];
  /** Null for a delivered order. */
  goods: RoleKey<'goods'> | null;
  money: [key: RoleKey<'money'>, amountCents?: number];
}

const CUSTOMER_OWN_CAUSES: Partial<Record<CancelCause, Ending['cause']>> = {
  customer: 'youCancelled',
  customer_gave_up: 'youGaveUp',
  customer_withdrew: 'youWithdrew',
};

function getCause({ status, cancelCause }: Order, role: Role): Ending['cause'] {
  if (status === 'delivered' || status === 'rejected') {
    return status;
  }
  // Null is a cause that only a newer server knows.
  const cause = cancelCause ?? 'operator';
  return (role === 'customer' && CUSTOMER_OWN_CAUSES[cause]) || cause;
}

function getGoods(order: Order, role: Role): Ending['goods'] {
  if (order.status === 'delivered') {
    return null;
  }
  if (role === 'customer') {
    return order.isDeliveryUnderReview ? 'customer.reported_delivered' : 'customer.notComing';
  }
  if (order.isDeliveryUnderReview) {
    return `${role}.reported_delivered`;
  }
  return `${role}.${order.return?.status ?? (order.pickedUpAt ? 'noReturn' : 'atStore')}`;
}

function getCustomerMoney(order: Order): Ending['money'] {
  const { status, paymentMethod, paymentStatus, totalCents } = order;
  const amountCents = order.cashCollectedCents ?? totalCents;
  if (status === 'delivered') {
    const unpaidKeys = { authorized: 'customer.charging', failed: 'customer.owes' } as const;
    const isUnpaid = paymentStatus === 'authorized' || paymentStatus === 'failed';
    return [isUnpaid ? unpaidKeys[paymentStatus] : 'customer.paid', amountCents];
  }
  if (order.isDeliveryUnderReview) {
    return [paymentMethod === 'cash' ? 'customer.cashOnRecord' : 'customer.mayOwe', amountCents];
  }
  if (paymentMethod === 'cash') {
    return ['customer.nothing'];
  }
  switch (paymentStatus) {
    case 'voided':
      return ['customer.holdReleased'];
    case 'failed':
      return ['customer.holdRemains'];
    case 'refunded':
      return ['customer.refunded', amountCents];
    case 'captured':
    case 'cash_collected':
      return ['customer.refundDue', totalCents - order.refundedCents];
    default:
      return ['customer.holdReleasing'];
  }
}

function getStoreMoney(order: Order): Ending['money'] {
  const { foodDecision } = order;
  if (order.status === 'delivered') {
    return ['store.earned', order.storeNetCents];
  }
  if (foodDecision) {
    const isPaid = foodDecision.bearer !== 'store';
    return isPaid ? ['store.foodPaid', foodDecision.paidCents] : ['store.foodBorne'];
  }
  const isPending = order.return !== null || order.cancelCause === 'delivery_reversed';
  return [isPending ? 'store.foodPending' : 'store.nothing'];
}

function getDeliveryPay(order: Order): Ending['money'] {
  const shortfallCents = order.totalCents - (order.cashCollectedCents ?? order.totalCents);
  if (shortfallCents > 0) {
    return ['driver.cashShort', shortfallCents];
  }
  return [
    order.paymentMethod === 'cash' ? 'driver.earnedCash' : 'driver.earned',
    order.driverPayoutCents,
  ];
}

function getDriverMoney(order: Order): Ending['money'] {
  const { foodDecision, cashCollectedCents, return: orderReturn } = order;
  if (order.status === 'delivered') {
    return getDeliveryPay(order);
  }
  if (order.isDeliveryUnderReview) {
    return [cashCollectedCents ? 'driver.cashOnRecord' : 'driver.mayEarn', order.driverPayoutCents];
  }
  const feeCents = orderReturn && orderReturn.status !== 'lost' ? orderReturn.feeCents : 0;
  if (foodDecision?.bearer === 'driver') {
    return ['driver.foodBorne', foodDecision.paidCents];
  }
  if (feeCents === 0) {
    return ['driver.nothing'];
  }
  return [orderReturn?.status === 'received' ? 'driver.feeOwed' : 'driver.feePending', feeCents];
}

/** For a closed `order`: why it ended, what `role` does with the goods, and what they pay or get. */
export function describeEnding(order: Order, role: Role): Ending {
  const getMoney = { customer: getCustomerMoney, store: getStoreMoney, driver: getDriverMoney };
  return {
    cause: getCause(order, role),
    goods: getGoods(order, role),
    money: getMoney[role](order),
  };
}
