import { useEffect, useState } from 'react';
import { serverNow, useLink } from '../../state/link';

/** Whether `time`, in epoch milliseconds by the server's clock, has passed. Renders again when it does. */
export function useHasPassed(time: number | null): boolean {
  const clockOffsetMs = useLink(link => link.clockOffsetMs);
  const [passedTime, setPassedTime] = useState<number>();

  useEffect(() => {
    if (time !== null) {
      const timer = setTimeout(() => setPassedTime(time), Math.max(0, time - serverNow()));
      return () => clearTimeout(timer);
    }
  }, [time, clockOffsetMs]);

  return passedTime === time;
}
