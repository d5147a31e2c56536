import type { Notice, NoticeKind } from '@huacal/contract';
import { meQuery, refreshMe } from '../services/auth/account.service';
import { queryClient } from '../services/core/queries';
import { workRoleOf } from '../state/role';
import { openChat, openOrder, openTabAs } from './shortcuts';

const FIRST_TABS = { customer: 'Account', store: 'StoreDashboard', driver: 'Offers' } as const;
const MONEY_TABS = { customer: 'Account', store: 'Payouts', driver: 'Earnings' } as const;

const ABOUT_MONEY: NoticeKind[] = [
  'handover_recorded',
  'handover_confirmed',
  'handover_disputed',
  'payout_recorded',
  'balance_adjusted',
];

function holds(role: Notice['role']) {
  const me = queryClient.getQueryData(meQuery.queryKey);
  return role === 'customer' || (me && workRoleOf(me) === role);
}

/** Where a tap on a notification leads, in the role that it was meant for. */
export async function openNotice({ kind, role, orderId }: Notice): Promise<void> {
  if (!holds(role)) {
    // The notice may be the approval itself.
    await refreshMe();
  }
  if (!holds(role)) {
    openTabAs('customer', 'Account');
  } else if (ABOUT_MONEY.includes(kind)) {
    openTabAs(role, MONEY_TABS[role]);
  } else if (!orderId || kind === 'offer_nearby') {
    openTabAs(role, FIRST_TABS[role]);
  } else if (kind === 'chat_message') {
    openChat(orderId, role);
  } else {
    openOrder(orderId, role);
  }
}
