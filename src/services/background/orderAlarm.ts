import { formatTownTime, languageOf } from '@huacal/contract';
import { translator } from '../../copy';
import type { AlertText } from '../../ports/alarm';
import { serverNow } from '../../state/link';
import { usePushPermission } from '../../state/notices';
import { useTestOrder } from '../../state/phone';
import { getPorts } from '../core/ports';
import { scheduleTask, type CancelTask } from '../core/scheduler';
import { cachedOpenOrders } from '../orders/orderCache';
import { getTestOrderText } from '../phone/testOrder';
import { combineCleanups, watchCache, type Cleanup } from './cacheEffects';
import { onLanguageChange } from './languageEvents';

// The alarm rejects when notifications are denied, which the dashboard already reports.
const ignoreError = () => {};

/** `answerBy` of each new order, in epoch ms. An offline phone gets no timeout event, so past ones are dropped. */
const getPendingDeadlines = (): number[] =>
  cachedOpenOrders()
    .filter(order => order.roles.includes('store') && order.status === 'placed')
    .map(order => Date.parse(order.answerBy))
    .filter(deadline => deadline > serverNow());

function formatAlarmText(deadlines: number[], timeZone: string): AlertText {
  const time = formatTownTime(Math.min(...deadlines), timeZone, languageOf(translator.language));
  return {
    title: translator.t('notices:alarm.title', { count: deadlines.length }),
    body: translator.t('notices:alarm.body', { time }),
  };
}

/** Rings while any order of the user's store has status `placed`, and for a test order. */
export function startOrderAlarm(timeZone: string): Cleanup {
  let cancelDeadline: CancelTask | undefined;

  function silenceAlarm() {
    cancelDeadline?.();
    getPorts().alarm.silence().catch(ignoreError);
  }

  function updateAlarm() {
    const deadlines = getPendingDeadlines();
    if (deadlines.length > 0) {
      cancelDeadline?.();
      cancelDeadline = scheduleTask(updateAlarm, Math.min(...deadlines) - serverNow());
      getPorts().alarm.ring(formatAlarmText(deadlines, timeZone)).catch(ignoreError);
    } else if (useTestOrder.getState().status === 'ringing') {
      getPorts().alarm.ring(getTestOrderText()).catch(ignoreError);
    } else {
      silenceAlarm();
    }
  }

  return combineCleanups(
    // Joined, because `watchCache` compares by identity.
    watchCache(() => getPendingDeadlines().join(), updateAlarm),
    useTestOrder.subscribe(updateAlarm),
    onLanguageChange(updateAlarm),
    usePushPermission.subscribe(
      (state, previous) => state.isRefused !== previous.isRefused && updateAlarm(),
    ),
    silenceAlarm,
  );
}
