import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import type { Language } from './language';

type Moment = Date | string | number;

/** A date whose fields read as the town's wall clock, wherever the code runs. */
export const inTown = (moment: Moment, timeZone: string): TZDate =>
  new TZDate(new Date(moment).getTime(), timeZone);

const PATTERNS = {
  time: { es: 'H:mm', en: 'H:mm' },
  day: { es: 'EEE d MMM', en: 'EEE, MMM d' },
  dayAndTime: { es: 'd MMM, H:mm', en: 'MMM d, H:mm' },
  full: { es: 'd MMM yyyy, H:mm', en: 'MMM d, yyyy, H:mm' },
};
export type TimeStyle = keyof typeof PATTERNS;

export function formatTownTime(
  moment: Moment,
  timeZone: string,
  language: Language,
  style: TimeStyle = 'time',
): string {
  const locale = language === 'es' ? es : enUS;
  return format(inTown(moment, timeZone), PATTERNS[style][language], { locale });
}
