import type { RequestOf } from '@huacal/contract';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { ApiError } from '../services/core/ApiError';
import { createPersistedSlice } from '../services/core/persisted';
import type { ProductValues, StoreEdit } from '../services/store/storeEdit';

export interface AttemptState {
  /** The last attempt failed, and the entry waits for its retry. */
  isStalled?: boolean;
  /** Consecutive attempts that ended in an internal error, as opposed to no response. */
  errorCount?: number;
  /** The server's final response. The entry stays until the user retries, corrects or discards it. */
  rejection?: Pick<ApiError, 'code' | 'message'>;
}

interface Payloads {
  delivery: { orderId: string; orderCode: string; body: RequestOf<'deliverOrder'>['body'] };
  message: { orderId: string; body: string };
  storeEdit: {
    edit: StoreEdit;
    /** The name of what was edited. */
    subject: string;
    /** The whole product as the owner left it, from which a rejected edit is corrected. */
    draft?: ProductValues;
  };
  signOut: { refreshToken: string };
}

export type EntryKind = keyof Payloads;

/** A request that the server has not accepted yet. Each is idempotent. */
export type OutboxEntry<Kind extends EntryKind = EntryKind> = {
  [Each in Kind]: { id: string; kind: Each } & Payloads[Each] & AttemptState;
}[Kind];

export type AccountEntryKind = Exclude<EntryKind, 'signOut'>;
export type AccountEntry = OutboxEntry<AccountEntryKind>;

/** The signed-in account's entries, oldest first. Change them through services/outbox/entries.ts. */
export const useOutbox = createPersistedSlice<{ entries: AccountEntry[] }>('outbox', () => ({
  entries: [],
}));

/** These entries outlive their account and hold a token, so they are stored among the secrets. */
export const usePendingSignOuts = create<{ entries: OutboxEntry<'signOut'>[] }>(() => ({
  entries: [],
}));

/** The kind of each entry that was deleted unsent when the server ended the session. */
export const useLostEntries = create<{ kinds: AccountEntryKind[] }>(() => ({ kinds: [] }));

export const filterByKind = <Kind extends EntryKind>(entries: OutboxEntry[], kind: Kind) =>
  entries.filter((entry): entry is Extract<OutboxEntry, { kind: Kind }> => entry.kind === kind);

export const useOutboxEntries = <Kind extends AccountEntryKind>(kind: Kind) =>
  useOutbox(useShallow(({ entries }) => filterByKind(entries, kind)));
