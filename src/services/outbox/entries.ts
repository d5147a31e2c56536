import { shallow } from 'zustand/shallow';
import {
  filterByKind,
  useOutbox,
  usePendingSignOuts,
  type AttemptState,
  type OutboxEntry,
} from '../../state/outbox';
import { setPendingSignOuts } from './pendingSignOuts';

export const getEntries = (): OutboxEntry[] => [
  ...usePendingSignOuts.getState().entries,
  ...useOutbox.getState().entries,
];

export const findEntry = (id: string) => getEntries().find(entry => entry.id === id);

/** Returns the function that unsubscribes. */
export function subscribeToEntries(listener: () => void): () => void {
  const cleanups = [useOutbox.subscribe(listener), usePendingSignOuts.subscribe(listener)];
  return () => cleanups.forEach(cleanup => cleanup());
}

function setEntries(entries: OutboxEntry[]): void {
  const signOuts = filterByKind(entries, 'signOut');
  const accountEntries = entries.filter(entry => entry.kind !== 'signOut');
  if (!shallow(signOuts, usePendingSignOuts.getState().entries)) {
    setPendingSignOuts(signOuts);
  }
  if (!shallow(accountEntries, useOutbox.getState().entries)) {
    useOutbox.setState({ entries: accountEntries });
  }
}

type EntryReference = Pick<OutboxEntry, 'id'>;

export function updateEntries(targets: EntryReference[], changes: AttemptState): void {
  const ids = new Set(targets.map(({ id }) => id));
  setEntries(getEntries().map(entry => (ids.has(entry.id) ? { ...entry, ...changes } : entry)));
}

/** Puts `updated` in the position of the entry that has its id. */
export function replaceEntry(updated: OutboxEntry): void {
  setEntries(getEntries().map(entry => (entry.id === updated.id ? updated : entry)));
}

export function removeEntries(targets: EntryReference[]): void {
  const ids = new Set(targets.map(({ id }) => id));
  setEntries(getEntries().filter(entry => !ids.has(entry.id)));
}

/** Retries the stalled entries now, without waiting for their backoff. */
export function resumeStalledEntries(): void {
  const stalled = getEntries().filter(entry => entry.isStalled);
  updateEntries(stalled, { isStalled: false });
}

/** Sends `targets` again, even if the server rejected them. */
export const retryEntries = (targets: EntryReference[]): void =>
  updateEntries(targets, { isStalled: false, rejection: undefined });

/** Persists `entry` in place of `superseded`. The session's worker sends it. */
export function addEntry(entry: OutboxEntry, superseded: OutboxEntry[] = []): void {
  setEntries([...getEntries().filter(existing => !superseded.includes(existing)), entry]);
}

/** Resolves with the entry once it is stalled or rejected, or with undefined once it is gone. */
export function waitForAttempt(id: string): Promise<OutboxEntry | undefined> {
  return new Promise(resolve => {
    const unsubscribe = subscribeToEntries(checkEntry);
    function checkEntry() {
      const entry = findEntry(id);
      if (!entry || entry.isStalled || entry.rejection) {
        unsubscribe();
        resolve(entry);
      }
    }
    checkEntry();
  });
}
