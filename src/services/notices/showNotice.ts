import type { Notice } from '@huacal/contract';
import { useOpenThread } from '../../state/chat';
import { recordEndedOrder } from '../../state/delivery';
import { pinCancellation } from '../../state/notices';
import { showToast } from '../../state/toasts';
import { isInForeground } from '../core/foreground';
import { getPorts } from '../core/ports';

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
      showToast(notice.title, 'brand');
    }
    return isInForeground();
  }
}
