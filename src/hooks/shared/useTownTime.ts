import { formatTownTime, type TimeStyle } from '@huacal/contract';
import { useCallback } from 'react';
import { useLanguage } from './useLanguage';
import { useTown } from './useTown';

/** Formats a moment by the town's clock, whatever the phone's time zone. */
export function useTownTime() {
  const { timeZone } = useTown();
  const language = useLanguage();
  return useCallback(
    (moment: Date | string | number, style?: TimeStyle) =>
      formatTownTime(moment, timeZone, language, style),
    [timeZone, language],
  );
}
