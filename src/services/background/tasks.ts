import type { Notice } from '@huacal/contract';
import { meQuery, refreshMe } from '../auth/account.service';
import { tellServerMyLanguage } from '../auth/language.service';
import { listenForCalls } from '../call/call.service';
import { forgetEndedThreads } from '../chat/chat.service';
import { followChat } from '../chat/followChat';
import { onConnected, onServerEvent } from '../core/connection';
import { getPorts } from '../core/ports';
import { queryClient } from '../core/queries';
import { townQuery } from '../core/town.service';
import { startAttemptResolver } from '../customer/attemptResolver';
import { startVerificationWatcher } from '../customer/cardVerification.service';
import { startStorefrontSync } from '../customer/storefrontEvents';
import { driverQuery } from '../driver/driver.service';
import { reportPosition } from '../driver/positionReports';
import { startDayRollover } from '../money/dayRollover';
import { clearStoreData } from '../store/clearStoreData';
import { ownMenuQuery, refreshOwnMenuSoon } from '../store/menu.service';
import { ownStoreQuery, refreshOwnStore } from '../store/store.service';
import { followNotices } from '../notices/inbox';
import { keepPushRegistered } from '../notices/registration';
import { followOrders } from '../orders/followOrders';
import { openOrdersQuery } from '../orders/orderCache';
import { stopTestOrder } from '../phone/testOrder';
import {
  getActivity,
  getCachedUser,
  getOwnStoreId,
  isApprovedDriver,
  isStoreMember,
} from './activity';
import { combineCleanups, keepQueryActive, watchCache } from './cacheEffects';
import { startKeepAlive } from './keepAlive';
import { startOrderAlarm } from './orderAlarm';
import { startWakeLock } from './wakeLock';
import { startWorkplaceSync } from './workplace';

export type NotificationHandler = (notice: Notice) => void;

/** Undefined until the Name step is complete, so that no permission prompt interrupts it. */
function getOnboardedUserId() {
  const user = getCachedUser();
  return user?.name ? user.id : undefined;
}

const getUserId = () => getCachedUser()?.id;
const getTimeZone = () => queryClient.getQueryData(townQuery.queryKey)?.timeZone;
const getOpenOrders = () => queryClient.getQueryData(openOrdersQuery.queryKey);

const startOrderTasks = (userId: string) =>
  combineCleanups(
    keepQueryActive(openOrdersQuery),
    watchCache(isStoreMember, hasStore => followOrders({ hasStore })),
    followChat(userId),
    watchCache(getOpenOrders, orders => orders && forgetEndedThreads(orders)),
    listenForCalls(),
  );

/** Keeps the store and its menu cached for offline use. */
const startStoreSync = (storeId: string) =>
  combineCleanups(
    keepQueryActive(ownStoreQuery),
    keepQueryActive(ownMenuQuery(storeId)),
    onServerEvent('store:changed', refreshOwnStore),
    onServerEvent('menu:changed', refreshOwnMenuSoon),
  );

const startStoreTasks = () =>
  combineCleanups(
    startWorkplaceSync(),
    watchCache(getOwnStoreId, storeId => (storeId ? startStoreSync(storeId) : undefined)),
    watchCache(getOwnStoreId, storeId => (storeId === null ? clearStoreData() : undefined)),
    watchCache(getTimeZone, timeZone => (timeZone ? startOrderAlarm(timeZone) : undefined)),
  );

const startDriverTasks = () =>
  combineCleanups(
    watchCache(isApprovedDriver, isDriver => (isDriver ? keepQueryActive(driverQuery) : undefined)),
    watchCache(getActivity, activity =>
      activity === 'online' || activity === 'delivering' ? reportPosition(activity) : undefined,
    ),
  );

const startUserTasks = (userId: string, onNotificationOpen: NotificationHandler) =>
  combineCleanups(
    startOrderTasks(userId),
    startAttemptResolver(),
    startVerificationWatcher(),
    startStorefrontSync(),
    startStoreTasks(),
    startDriverTasks(),
    watchCache(getTimeZone, timeZone => (timeZone ? startDayRollover(timeZone) : undefined)),
    followNotices(),
    keepPushRegistered(),
    getPorts().push.onOpen(onNotificationOpen),
    startKeepAlive(),
    watchCache(getTimeZone, timeZone => (timeZone ? startWakeLock(timeZone) : undefined)),
    stopTestOrder,
  );

function startLanguageSync() {
  void tellServerMyLanguage();
  return onConnected(tellServerMyLanguage);
}

/** Starts the tasks that run from sign-in to sign-out. */
export const startAccountTasks = (onNotificationOpen: NotificationHandler) =>
  combineCleanups(
    keepQueryActive(meQuery),
    keepQueryActive(townQuery),
    onServerEvent('account:changed', refreshMe),
    watchCache(getUserId, startLanguageSync),
    watchCache(getOnboardedUserId, userId =>
      userId ? startUserTasks(userId, onNotificationOpen) : undefined,
    ),
  );
