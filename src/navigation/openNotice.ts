import { isOpenOrder, type Notice, type NoticeKind } from '@huacal/contract';
import { meQuery, refreshMe } from '../services/auth/account.service';
import { isRefusal } from '../services/core/ApiError';
import { queryClient } from '../services/core/queries';
import { cachedOpenOrders, orderQuery } from '../services/orders/orderCache';
import { workRoleOf } from '../state/role';
import { openChat, openOrder, openPastOrder, openTabAs } from './shortcuts';

const FIRST_TABS = { customer: 'Account', store: 'StoreDashboard', driver: 'Offers' } as const;
const MONEY_TABS = { customer: 'Account', store: 'Payouts', driver: 'Earnings' } as const;

const ABOUT_MONEY: NoticeKind[] = [
  'handover_recorded',
  'handover_confirmed',
  'handover_disputed',
  'handover_withdrawn',
  'handover_settled',
  'pickup_debt',
  'cash_reminder',
  'cash_limit_changed',
  'payout_recorded',
  'payment_requested',
  'payment_reminder',
  'balance_adjusted',
];

function holds(role: Notice['role']) {
  const me = queryClient.getQueryData(meQuery.queryKey);
  return role === 'customer' || (me && workRoleOf(me) === role);
}

/** Tracking shows these outcomes too, and prompts for the rating. */
const OUTCOME_KINDS: NoticeKind[] = [
  'order_delivered',
  'order_rejected',
  'order_cancelled',
  'order_timed_out',
];

/** Active delivery explains these, though the order is no longer the driver's. */
const RELEASE_KINDS: NoticeKind[] = ['driver_released', 'bag_to_hand_over'];

/** True when the order has closed or is no longer the user's. False when that is unknown. */
async function isPastOrder(orderId: string): Promise<boolean> {
  try {
    const order = await queryClient.fetchQuery({ ...orderQuery(orderId), retry: false });
    return !isOpenOrder(order) && !cachedOpenOrders().some(({ id }) => id === orderId);
  } catch (error) {
    return isRefusal(error, 'not_found');
  }
}

/** Navigates at once, and again if the order turns out to have left that screen. */
async function openNotifiedOrder(orderId: string, { kind, role }: Notice): Promise<void> {
  openOrder(orderId, role);
  const staysInTracking = role === 'customer' && OUTCOME_KINDS.includes(kind);
  if (!staysInTracking && !RELEASE_KINDS.includes(kind) && (await isPastOrder(orderId))) {
    openPastOrder(orderId, role);
  }
}

/** Where a tap on a notification leads, in the role that it was meant for. */
export async function openNotice(notice: Notice): Promise<void> {
  const { kind, role, orderId } = notice;
  if (!holds(role)) {
    // The notice may be the approval itself.
    await refreshMe();
  }
  if (!holds(role)) {
    openTabAs('customer', 'Account');
  } else if (kind === 'clabe_changed') {
    openTabAs(role, 'Account');
  } else if (ABOUT_MONEY.includes(kind)) {
    openTabAs(role, MONEY_TABS[role]);
  } else if (!orderId || kind === 'offer_nearby') {
    openTabAs(role, FIRST_TABS[role]);
  } else if (kind === 'chat_message') {
    openChat(orderId, role);
  } else {
    await openNotifiedOrder(orderId, notice);
  }
}
