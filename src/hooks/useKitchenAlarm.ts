import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { phone } from '../services/core/phone';
import { serverNow } from '../state/link';
import { usePushPermission } from '../state/notices';
import { useOpenOrders } from './useOrders';
import { useTownTime } from './useTownTime';

// With notifications refused the phone cannot ring, and the dashboard says so.
const stayQuiet = () => {};

function silence() {
  phone().alarm.silence().catch(stayQuiet);
}

/** Rings for as long as one of the store's orders is new. */
export function useKitchenAlarm(): void {
  const { t } = useTranslation('notices');
  const townTime = useTownTime();
  const isRefused = usePushPermission(state => state.isRefused);
  const { data: orders = [] } = useOpenOrders('store');
  const [recounts, recount] = useReducer((before: number) => before + 1, 0);

  // A phone with no signal never hears of the timeout, so it goes by the deadline itself.
  const deadlines = orders
    .filter(order => order.status === 'placed')
    .map(order => Date.parse(order.answerBy))
    .filter(deadline => deadline > serverNow());
  const count = deadlines.length;
  const soonest = Math.min(...deadlines);

  useEffect(() => {
    if (count === 0) {
      return silence();
    }
    const title = t('alarm.title', { count });
    const body = t('alarm.body', { time: townTime(soonest) });
    phone().alarm.ring({ title, body }).catch(stayQuiet);
    const timer = setTimeout(recount, soonest - serverNow());
    return () => clearTimeout(timer);
  }, [count, soonest, recounts, isRefused, t, townTime]);

  useEffect(() => silence, []);
}
