import { usePendingSignOuts, type OutboxEntry } from '../../state/outbox';
import { getPorts } from '../core/ports';

const SECRET_NAME = 'pendingSignOuts';

let lastWrite: Promise<void> | undefined;

/** Resolves once the secrets hold the current entries. */
export const flushPendingSignOuts = async (): Promise<void> => lastWrite;

export function setPendingSignOuts(entries: OutboxEntry<'signOut'>[]): void {
  const { secrets } = getPorts();
  const writeEntries = () =>
    entries.length > 0
      ? secrets.write(SECRET_NAME, JSON.stringify(entries))
      : secrets.remove(SECRET_NAME);
  // Writes are chained to keep their order. If one fails, the entries are still sent from memory.
  lastWrite = flushPendingSignOuts()
    .then(writeEntries)
    .catch(() => {});
  usePendingSignOuts.setState({ entries });
}

export async function restorePendingSignOuts(): Promise<void> {
  await flushPendingSignOuts();
  const stored = await getPorts().secrets.read(SECRET_NAME);
  usePendingSignOuts.setState({ entries: JSON.parse(stored ?? '[]') });
}
