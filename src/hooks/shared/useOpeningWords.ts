import { inTown, weekdayAt, type Opening } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { serverNow } from '../../state/link';
import { useTown } from './useTown';
import { useTownTime } from './useTownTime';

const DAY_MS = 86_400_000;

function dayNumber(moment: string | number, timeZone: string): number {
  const wall = inTown(moment, timeZone);
  return Date.UTC(wall.getFullYear(), wall.getMonth(), wall.getDate()) / DAY_MS;
}

/** When a store closes or next opens, in words and in town time. */
export function useOpeningWords({ openNow, opensAt, closesAt }: Opening): string {
  const { t } = useTranslation('shopping');
  const { timeZone } = useTown();
  const townTime = useTownTime();

  if (openNow) {
    return closesAt && Date.parse(closesAt) - serverNow() < DAY_MS
      ? t('opening.until', { time: townTime(closesAt) })
      : t('opening.allDay');
  }
  if (!opensAt) {
    return t('opening.notNow');
  }
  const time = townTime(opensAt);
  const daysAway = dayNumber(opensAt, timeZone) - dayNumber(serverNow(), timeZone);
  if (daysAway > 1) {
    return t('opening.onDay', { time, day: t(`weekday.${weekdayAt(opensAt, timeZone)}`) });
  }
  return t(daysAway === 1 ? 'opening.tomorrow' : 'opening.today', { time });
}
