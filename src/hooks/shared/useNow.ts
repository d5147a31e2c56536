import { useEffect, useState } from 'react';
import { useLink } from '../../state/link';

/** Epoch milliseconds by the server's clock, renewed at each interval. */
export function useNow(intervalMs: number): number {
  const clockOffsetMs = useLink(link => link.clockOffsetMs);
  const [phoneNow, setPhoneNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setPhoneNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return phoneNow + clockOffsetMs;
}
