import { NOTICE_BATCH, type Notice } from '@huacal/contract';
import { serverNow, useLink } from '../../state/link';
import { useShownNotifications } from '../../state/notices';
import { watchCache } from '../background/cacheEffects';
import { api } from '../core/api';
import { onConnected, onServerEvent } from '../core/connection';
import { onForeground } from '../core/foreground';
import { getPorts } from '../core/ports';
import { scheduleRepeatingTask } from '../core/scheduler';
import { cachedOpenOrders, refreshOpenOrders } from '../orders/orderCache';
import { listPendingActions } from '../orders/pendingActions';
import { canAcknowledge, showNotice } from './showNotice';

const REMEMBERED_IDS = 500;
const SAFETY_NET_MS = 3 * 60_000;

const beingShown = new Set<string>();

const wasShown = ({ id }: Notice) => useShownNotifications.getState().ids.includes(id);
const isNew = (notice: Notice) => !wasShown(notice) && !beingShown.has(notice.id);

async function showOnce(notice: Notice) {
  if (isNew(notice)) {
    beingShown.add(notice.id);
    if (await showNotice(notice)) {
      useShownNotifications.setState(({ ids }) => ({
        ids: [...ids, notice.id].slice(-REMEMBERED_IDS),
      }));
    }
    beingShown.delete(notice.id);
  }
}

// Serialized, because `watchCache` compares by identity.
const getPendingActionsKey = () =>
  JSON.stringify(listPendingActions(cachedOpenOrders(), serverNow()));

// What a failed call leaves unacknowledged is in the missed list at the next try.
const tryLater = () => {};

/** Shows each notice once and acknowledges it, until the returned function is called. */
export function followNotices(): () => void {
  let isStopped = false;
  let hasWithheldAcknowledgement = false;

  async function receive(notices: Notice[]): Promise<number> {
    for (const notice of notices) {
      if (!isStopped) {
        await showOnce(notice);
      }
    }
    const ids: string[] = [];
    for (const notice of notices.filter(wasShown)) {
      if (!isStopped && (await canAcknowledge(notice))) {
        ids.push(notice.id);
      } else {
        hasWithheldAcknowledgement = true;
      }
    }
    if (ids.length > 0) {
      await api('acknowledgeNotices', { body: { ids } });
    }
    return ids.length;
  }

  async function receiveMissed(): Promise<void> {
    const { items } = await api('listMissedNotices');
    if ((await receive(items)) === NOTICE_BATCH) {
      await receiveMissed();
    }
  }

  const hear = (notice: Notice) => isNew(notice) && receive([notice]).catch(tryLater);
  const catchUp = () => receiveMissed().catch(tryLater);

  function acknowledgeWithheld() {
    if (hasWithheldAcknowledgement) {
      hasWithheldAcknowledgement = false;
      void catchUp();
    }
  }

  function hearPush(notice: Notice) {
    // A push that beats the socket may mean a dead socket, and the alarm goes by the orders.
    if (isNew(notice) && notice.kind.startsWith('order_')) {
      void refreshOpenOrders();
    }
    void hear(notice);
  }

  const cancelPolling = scheduleRepeatingTask(
    () => useLink.getState().status === 'online' && catchUp(),
    SAFETY_NET_MS,
  );
  const stops = [
    cancelPolling,
    onServerEvent('notice', hear),
    getPorts().push.onMessage(hearPush),
    onServerEvent('resync', catchUp),
    onConnected(catchUp),
    onForeground(catchUp),
    watchCache(getPendingActionsKey, acknowledgeWithheld),
  ];
  void catchUp();

  return () => {
    isStopped = true;
    stops.forEach(stop => stop());
  };
}
