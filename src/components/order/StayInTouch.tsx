import { useEffect } from 'react';
import { useBackgroundWork } from '../../hooks/useBackgroundWork';
import { useKitchenAlarm } from '../../hooks/useKitchenAlarm';
import { useMe } from '../../hooks/useMe';
import { useOccupation } from '../../hooks/useOccupation';
import { useOpenOrders } from '../../hooks/useOrders';
import { openNotice } from '../../navigation/openNotice';
import { forgetEndedThreads } from '../../services/chat/chat.service';
import { followChat } from '../../services/chat/followChat';
import { phone } from '../../services/core/phone';
import { resendDelivery } from '../../services/driver/finishDelivery';
import { reportPosition } from '../../services/driver/positionReports';
import { followNotices } from '../../services/notices/inbox';
import { keepPushRegistered } from '../../services/notices/registration';
import { followOrders } from '../../services/orders/followOrders';

/** Draws nothing. It runs all that must go on while signed in, whichever screen or role is showing. */
export function StayInTouch() {
  const me = useMe();
  const hasStore = me.store !== null;
  const occupation = useOccupation();
  const { data: openOrders } = useOpenOrders();

  useEffect(() => followOrders({ hasStore }), [hasStore]);
  useEffect(() => followChat(me.id), [me.id]);
  useEffect(() => openOrders && forgetEndedThreads(openOrders), [openOrders]);
  useEffect(followNotices, []);
  useEffect(keepPushRegistered, []);
  useEffect(resendDelivery, []);
  useEffect(() => phone().push.onOpen(openNotice), []);
  useEffect(
    () =>
      occupation === 'online' || occupation === 'delivering'
        ? reportPosition(occupation)
        : undefined,
    [occupation],
  );
  useKitchenAlarm();
  useBackgroundWork(occupation);
  return null;
}
