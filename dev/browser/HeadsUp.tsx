import { useEffect, useState } from 'react';
import type { ShownNotification } from './handset';
import { handset } from './standIns/thisPhone';
import { tapNotification } from './standIns/tray';

const SHOWN_FOR_MS = 4_000;

/** The newest notification, over the app, as the system would draw it. */
export function HeadsUp() {
  const [shown, setShown] = useState<ShownNotification | null>(null);

  useEffect(
    () =>
      handset.subscribe((now, before) => {
        const newest = now.notifications.at(-1);
        const isNew = newest && now.headsUp && !before.notifications.includes(newest);
        setShown(current =>
          isNew ? newest : (now.notifications.find(other => other === current) ?? null),
        );
      }),
    [],
  );

  useEffect(() => {
    const timer = setTimeout(() => setShown(null), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    shown && (
      <aside className="notification" aria-label="Notification">
        <strong>{shown.title}</strong>
        <span>{shown.body}</span>
        <button onClick={() => tapNotification(shown.id)}>Open</button>
      </aside>
    )
  );
}
