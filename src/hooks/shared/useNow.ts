import { useEffect, useState } from 'react';
import { useLink } from '../../state/link';

/** Epoch milliseconds by the server's clock, renewed every `intervalMs` unless that is null. */
export function useNow(intervalMs: number | null): number {
  const clockOffsetMs = useLink(link => link.clockOffsetMs);
  const [phoneNow, setPhoneNow] = useState(Date.now);

  useEffect(() => {
    if (intervalMs !== null) {
      const timer = setInterval(() => setPhoneNow(Date.now()), intervalMs);
      return () => clearInterval(timer);
    }
  }, [intervalMs]);

  return phoneNow + clockOffsetMs;
}
