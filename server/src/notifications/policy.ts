import type { Notice, NoticeKind, NotificationSettings, OrderStatus, Role } from '@huacal/contract';

interface Policy {
  /** The switch in Profile that turns it off. With none, it is always sent. */
  setting?: keyof NotificationSettings;
  /** After this long it is old news, and a phone that was away is not shown it. */
  lifeMinutes: number;
  /** It goes out as an SMS when no phone acknowledges it. */
  matters?: true;
  /** It goes out as an SMS at once, acknowledged or not, and no budget holds it back. */
  alwaysSms?: true;
  /** The SMS is dropped once the order has left this status. */
  whileStatus?: OrderStatus;
}

const progress: Policy = { setting: 'orderUpdates', lifeMinutes: 120 };
const critical: Policy = { lifeMinutes: 120, matters: true };
const standing: Policy = { lifeMinutes: 3 * 24 * 60 };

/** A role that is not named gets the kind's own policy. */
const POLICIES: Record<NoticeKind, Policy & Partial<Record<Role, Policy>>> = {
  order_placed: { lifeMinutes: 30, matters: true, whileStatus: 'placed' },
  order_accepted: progress,
  order_delayed: progress,
  order_amended: progress,
  order_mostly_removed: { lifeMinutes: 30 },
  replacement_proposed: { lifeMinutes: 5 },
  replacement_accepted: { lifeMinutes: 120 },
  replacement_declined: { lifeMinutes: 120 },
  order_ready: progress,
  ready_to_collect: { ...progress, matters: true, whileStatus: 'ready' },
  switched_to_pickup: { lifeMinutes: 120 },
  order_picked_up: {
    ...progress,
    customer: { ...progress, matters: true, whileStatus: 'picked_up' },
  },
  order_delivered: progress,
  order_rejected: critical,
  order_cancelled: critical,
  order_timed_out: critical,
  driver_assigned: { ...progress, driver: { lifeMinutes: 120 } },
  driver_released: { ...progress, driver: { lifeMinutes: 120 } },
  bag_to_hand_over: critical,
  driver_changed: { ...progress, driver: { lifeMinutes: 120 } },
  address_corrected: { lifeMinutes: 60 },
  nobody_at_door: { lifeMinutes: 30, matters: true, whileStatus: 'picked_up' },
  customer_answered: { lifeMinutes: 30 },
  return_handed_back: standing,
  return_received: standing,
  return_disputed: standing,
  return_lost: standing,
  food_settled: standing,
  delivery_under_review: standing,
  delivery_booked: standing,
  offer_nearby: { setting: 'offers', lifeMinutes: 5 },
  orders_waiting: { lifeMinutes: 15 },
  problem_reported: progress,
  problem_resolved: standing,
  payment_failed: standing,
  void_failed: standing,
  refund_owed: standing,
  refund_issued: standing,
  refund_charged: standing,
  missed_call: { lifeMinutes: 60 },
  chat_message: { setting: 'chat', lifeMinutes: 60 },
  store_approved: standing,
  store_refused: standing,
  store_suspended: standing,
  store_closed: { ...standing, alwaysSms: true },
  staff_removed: standing,
  driver_approved: standing,
  driver_refused: standing,
  driver_suspended: standing,
  handover_recorded: standing,
  handover_confirmed: standing,
  handover_disputed: standing,
  handover_withdrawn: standing,
  handover_settled: standing,
  pickup_paid: { lifeMinutes: 60 },
  pickup_debt: standing,
  cash_reminder: { lifeMinutes: 24 * 60 },
  cash_limit_changed: standing,
  cash_turned_off: standing,
  cash_restored: standing,
  payout_recorded: standing,
  payment_requested: standing,
  payment_reminder: standing,
  balance_adjusted: standing,
  clabe_changed: { ...standing, alwaysSms: true },
};

export const policyOf = ({ kind, role }: Pick<Notice, 'kind' | 'role'>): Policy =>
  POLICIES[kind][role] ?? POLICIES[kind];
