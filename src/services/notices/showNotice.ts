import type { Notice } from '@huacal/contract';
import { useOpenThread } from '../../state/chat';
import { recordEndedOrder } from '../../state/delivery';
import { serverNow } from '../../state/link';
import { addUnreadEnding, pinCancellation } from '../../state/notices';
import { showToast } from '../../state/toasts';
import { api } from '../core/api';
import { isInForeground } from '../core/foreground';
import { getPorts } from '../core/ports';
import { pendingActionRules } from '../orders/pendingActions';
import { isAlarmAudible } from '../phone/phoneChecks';

/** An order's ending, or a change to it, which stays before a store or driver until dismissed. */
const PINNED_KINDS: Notice['kind'][] = [
  'order_cancelled',
  'order_timed_out',
  'return_handed_back',
  'return_disputed',
  'return_lost',
  'food_settled',
  'delivery_under_review',
  'delivery_booked',
];

/** The order has ended for the recipient. For a driver, a reassignment after pickup ends it too. */
const ENDING_KINDS: Notice['kind'][] = [
  'order_rejected',
  'order_cancelled',
  'order_timed_out',
  'bag_to_hand_over',
];

function warnKitchen({ role, kind, orderId, title, body }: Notice) {
  if (role !== 'store' || !orderId) {
    return;
  }
  if (PINNED_KINDS.includes(kind)) {
    pinCancellation({ orderId, title, body });
  }
  // Nobody is cooking an order that timed out, so the end of its alarm says enough.
  if (kind === 'order_cancelled') {
    getPorts()
      .alarm.chime({ title, body })
      .catch(() => {});
  }
}

const findActionRule = ({ kind }: Notice) =>
  pendingActionRules.find(rule => rule.notificationKind === kind);

/** For a phone that refuses notifications. The action bar already shows a pending action. */
function showInApp(notice: Notice) {
  const { kind, orderId, role, title } = notice;
  if (orderId && ENDING_KINDS.includes(kind)) {
    addUnreadEnding({ orderId, role, title });
  } else if (!findActionRule(notice)) {
    showToast(title, 'brand');
  }
}

/**
 * An acknowledgement cancels the SMS. So a shown notification that asks for an action gets one only
 * if the phone can sound, or once the action is done.
 */
export async function canAcknowledge(notice: Notice): Promise<boolean> {
  // The handover happens outside the app, so no action can prove that the driver has read it.
  if (notice.kind === 'bag_to_hand_over') {
    return getPorts().push.isAllowed();
  }
  const rule = findActionRule(notice);
  if (!rule || !notice.orderId) {
    return true;
  }
  const isAllowed = await getPorts().push.isAllowed();
  if (isAllowed && (rule.name !== 'newOrder' || (await isAlarmAudible()))) {
    return true;
  }
  // The cached order can be older than the notification.
  return api('getOrder', { params: { id: notice.orderId } }).then(
    order => !rule.isPending(order, serverNow()),
    () => false,
  );
}

/** False when it could not be put before the person, so that the server still sends its SMS. */
export async function showNotice(notice: Notice): Promise<boolean> {
  const isOfOpenThread =
    notice.kind === 'chat_message' && notice.orderId === useOpenThread.getState().orderId;
  if (isOfOpenThread && isInForeground()) {
    return true;
  }
  warnKitchen(notice);
  if (notice.role === 'driver' && notice.orderId && PINNED_KINDS.includes(notice.kind)) {
    recordEndedOrder(notice.orderId);
  }
  try {
    await getPorts().push.display(notice.title, notice.body, notice);
    return true;
  } catch {
    if (isInForeground()) {
      showInApp(notice);
    }
    return isInForeground();
  }
}
