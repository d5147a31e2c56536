import { useLostEntries, useOutbox } from '../../state/outbox';
import { getPorts } from '../core/ports';

/** Outside the account's storage, so it holds only the kind of each entry. */
const STORAGE_KEY = 'lostEntries';

/** Call it before the outbox is reset without the user's consent. The sign-in screen reports it. */
export async function recordLostEntries(): Promise<void> {
  const kinds = useOutbox.getState().entries.map(entry => entry.kind);
  if (kinds.length > 0) {
    useLostEntries.setState({ kinds });
    await getPorts().storage.setItem(STORAGE_KEY, JSON.stringify(kinds));
  }
}

export async function restoreLostEntries(): Promise<void> {
  const stored = await getPorts().storage.getItem(STORAGE_KEY);
  useLostEntries.setState({ kinds: JSON.parse(stored ?? '[]') });
}

export async function clearLostEntries(): Promise<void> {
  useLostEntries.setState({ kinds: [] });
  await getPorts().storage.removeItem(STORAGE_KEY);
}
