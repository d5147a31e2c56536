import type { CancelCause, Order, Role } from '@huacal/contract';
import type { ending as endingCopy } from '../../copy/ending';
import { getShortfallCents, summarizePayment, type PaymentState } from './paymentSummary';
import { getProceedsCents } from './proceeds';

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

function getCause({ status, cancelCause, fulfillment }: Order, role: Role): Ending['cause'] {
  if (status === 'delivered' && fulfillment === 'pickup') {
    return 'collected';
  }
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
  if (role === 'customer' && order.fulfillment === 'pickup') {
    return 'customer.notCollectable';
  }
  if (order.cancelCause === 'not_collected') {
    return 'store.uncollected';
  }
  if (role === 'customer') {
    return order.isDeliveryUnderReview ? 'customer.reported_delivered' : 'customer.notComing';
  }
  if (order.isDeliveryUnderReview) {
    return `${role}.reported_delivered`;
  }
  return `${role}.${order.return?.status ?? (order.pickedUpAt ? 'noReturn' : 'atStore')}`;
}

/** By payment state. A card in any other state is still being released. */
const CUSTOMER_MONEY: Partial<Record<PaymentState, RoleKey<'money'>>> = {
  pending: 'customer.charging',
  captured: 'customer.paid',
  cash_collected: 'customer.paid',
  failed: 'customer.owes',
  voided: 'customer.holdReleased',
  hold_remains: 'customer.holdRemains',
  refunded: 'customer.refunded',
};

function getCustomerMoney(order: Order): Ending['money'] {
  const isCash = order.paymentMethod === 'cash';
  const amountCents = order.cashCollectedCents ?? order.totalCents;
  if (order.isDeliveryUnderReview) {
    return [isCash ? 'customer.cashOnRecord' : 'customer.mayOwe', amountCents];
  }
  const { state } = summarizePayment(order);
  if (isCash && state === 'voided') {
    return ['customer.nothing'];
  }
  if (
    state === 'charged_in_error' ||
    (state === 'cash_collected' && order.status !== 'delivered')
  ) {
    return ['customer.refundDue', amountCents - order.refundedCents];
  }
  return [CUSTOMER_MONEY[state] ?? 'customer.holdReleasing', amountCents];
}

function getStoreMoney(order: Order): Ending['money'] {
  const { foodDecision } = order;
  if (order.status === 'delivered') {
    return ['store.earned', getProceedsCents(order, 'store')];
  }
  if (foodDecision) {
    const isPaid = foodDecision.bearer !== 'store';
    return isPaid ? ['store.foodPaid', foodDecision.paidCents] : ['store.foodBorne'];
  }
  const isPending = order.return !== null || order.cancelCause === 'delivery_reversed';
  return [isPending ? 'store.foodPending' : 'store.nothing'];
}

function getDeliveryPay(order: Order): Ending['money'] {
  const uncoveredCents = getShortfallCents(order) - order.shortfallAllowedCents;
  const isPaidAtPickup = order.pickupPayment === 'applied';
  if (uncoveredCents > 0) {
    const isRuledOn = order.problems.some(
      ({ kind, settledAt }) => kind === 'cash_short' && settledAt,
    );
    if (isPaidAtPickup) {
      return [
        isRuledOn ? 'driver.cashShortUncoveredAfterPaying' : 'driver.cashShortAfterPaying',
        uncoveredCents,
      ];
    }
    return [isRuledOn ? 'driver.cashShortUncovered' : 'driver.cashShort', uncoveredCents];
  }
  return [
    order.paymentMethod === 'cash' && !isPaidAtPickup ? 'driver.earnedCash' : 'driver.earned',
    getProceedsCents(order, 'driver'),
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
