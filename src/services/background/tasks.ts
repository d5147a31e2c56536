import type { Notice } from '@huacal/contract';
import { useAccount } from '../../state/account';
import { meQuery, refreshMe } from '../auth/account.service';
import { listenForCalls } from '../call/call.service';
import { forgetEndedThreads } from '../chat/chat.service';
import { followChat } from '../chat/followChat';
import { onServerEvent, startConnection } from '../core/connection';
import { getPorts } from '../core/ports';
import { queryClient } from '../core/queries';
import { townQuery } from '../core/town.service';
import { driverQuery } from '../driver/driver.service';
import { resendDelivery } from '../driver/finishDelivery';
import { reportPosition } from '../driver/positionReports';
import { ownStoreQuery } from '../store/store.service';
import { followNotices } from '../notices/inbox';
import { keepPushRegistered } from '../notices/registration';
import { followOrders } from '../orders/followOrders';
import { openOrdersQuery } from '../orders/orderCache';
import { getActivity, getCachedUser, isApprovedDriver, isStoreOwner } from './activity';
import { combineCleanups, keepQueryActive, watchCache, type Cleanup } from './cacheEffects';
import { startKeepAlive } from './keepAlive';
import { startOrderAlarm } from './orderAlarm';

type NoticeHandler = (notice: Notice) => void;

/** Undefined until the Name step is complete, so that no permission prompt interrupts it. */
function getOnboardedUserId() {
  const user = getCachedUser();
  return user?.name ? user.id : undefined;
}

const getTimeZone = () => queryClient.getQueryData(townQuery.queryKey)?.timeZone;
const getOpenOrders = () => queryClient.getQueryData(openOrdersQuery.queryKey);

const startOrderTasks = (userId: string) =>
  combineCleanups(
    keepQueryActive(openOrdersQuery),
    watchCache(isStoreOwner, hasStore => followOrders({ hasStore })),
    followChat(userId),
    watchCache(getOpenOrders, orders => orders && forgetEndedThreads(orders)),
    listenForCalls(),
  );

const startStoreTasks = () =>
  combineCleanups(
    watchCache(isStoreOwner, isOwner => (isOwner ? keepQueryActive(ownStoreQuery) : undefined)),
    watchCache(getTimeZone, timeZone => (timeZone ? startOrderAlarm(timeZone) : undefined)),
  );

const startDriverTasks = () =>
  combineCleanups(
    watchCache(isApprovedDriver, isDriver => (isDriver ? keepQueryActive(driverQuery) : undefined)),
    watchCache(getActivity, activity =>
      activity === 'online' || activity === 'delivering' ? reportPosition(activity) : undefined,
    ),
    resendDelivery(),
  );

const startUserTasks = (userId: string, onNoticeOpen: NoticeHandler) =>
  combineCleanups(
    startOrderTasks(userId),
    startStoreTasks(),
    startDriverTasks(),
    followNotices(),
    keepPushRegistered(),
    getPorts().push.onOpen(onNoticeOpen),
    startKeepAlive(),
  );

const startSessionTasks = (onNoticeOpen: NoticeHandler) =>
  combineCleanups(
    keepQueryActive(meQuery),
    keepQueryActive(townQuery),
    onServerEvent('account:changed', refreshMe),
    watchCache(getOnboardedUserId, userId =>
      userId ? startUserTasks(userId, onNoticeOpen) : undefined,
    ),
  );

let isStarted = false;

/**
 * Starts the connection, and the tasks that run from sign-in to sign-out. They last as long as the
 * process, because Android unmounts the React tree when the app is swiped away. Call it before the
 * sign-in is restored; later calls do nothing.
 */
export function startBackgroundTasks(onNoticeOpen: NoticeHandler): void {
  if (isStarted) {
    return;
  }
  isStarted = true;
  startConnection();

  let stopSessionTasks: Cleanup | undefined;
  useAccount.subscribe(({ isSignedIn }, previous) => {
    if (isSignedIn !== previous.isSignedIn) {
      stopSessionTasks?.();
      stopSessionTasks = isSignedIn ? startSessionTasks(onNoticeOpen) : undefined;
    }
  });
}
