import { businessDayOf } from '@huacal/contract';
import { serverNow } from '../../state/link';
import { refreshMoney } from './money.service';

const CHECK_INTERVAL_MS = 15_000;
/** `serverNow` is an estimate, and a request that is early would return yesterday again. */
const CLOCK_MARGIN_MS = 3_000;

/** Refreshes the money screens when a business day starts, which no event marks. */
export function startDayRollover(timeZone: string): () => void {
  const getDay = () => businessDayOf(new Date(serverNow() - CLOCK_MARGIN_MS), timeZone);
  let day = getDay();
  const timer = setInterval(() => {
    if (getDay() !== day) {
      day = getDay();
      void refreshMoney();
    }
  }, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}
