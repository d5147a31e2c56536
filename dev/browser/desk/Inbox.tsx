import { formatPhone } from '@huacal/contract';
import { useEffect, useState } from 'react';
import { readTexts, type Text } from '../smsInbox';

const POLL_MS = 1_000;

export function Inbox() {
  const [texts, setTexts] = useState<Text[] | null>([]);

  useEffect(() => {
    const timer = setInterval(() => readTexts().then(setTexts, () => setTexts(null)), POLL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <section className="inbox" aria-label="SMS inbox">
      <h2>SMS inbox</h2>
      {!texts && <p role="alert">The server is not answering.</p>}
      {texts?.length === 0 && <p>Sign-in codes for any number arrive here.</p>}
      <ul tabIndex={0}>
        {texts?.map(({ to, text }, index) => (
          <li key={texts.length - index}>
            <strong>{formatPhone(to)}</strong>
            {text}
          </li>
        ))}
      </ul>
    </section>
  );
}
