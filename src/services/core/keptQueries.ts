import type { DehydratedState, Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type Persister,
} from '@tanstack/react-query-persist-client';
import { accountStorage } from './accountStorage';
import { queryClient } from './queries';

/** Raise it when the shape of a kept answer changes. */
const FORMAT_VERSION = '1';
/** Android cannot read back a stored value of more than 2 MB. */
const BUDGET_CHARACTERS = 1_000_000;
const SAVE_AFTER_MS = 100;

type KeptQuery = DehydratedState['queries'][number];

const isKept = (query: Pick<Query, 'meta' | 'state'>) =>
  query.meta?.keepOffline === true && query.state.data !== undefined;

/** A refetch that failed still leaves a good answer to open with. */
const asAnswered = (query: KeptQuery): KeptQuery => ({
  ...query,
  state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
});

const ENVELOPE_CHARACTERS = 600;
const sizes = new WeakMap<object, number>();

/** Remembered, so that a menu too large to keep is not measured again at every order event. */
function sizeOf({ state }: KeptQuery): number {
  const answer = Object(state.data);
  const size = sizes.get(answer) ?? JSON.stringify(answer).length;
  sizes.set(answer, size);
  return size + ENVELOPE_CHARACTERS;
}

/** What is on screen comes first, then the newest. */
function withinBudget(queries: KeptQuery[]): KeptQuery[] {
  const rank = ({ queryHash, state }: KeptQuery) =>
    queryClient.getQueryCache().get(queryHash)?.isActive()
      ? Number.MAX_SAFE_INTEGER
      : state.dataUpdatedAt;
  let room = BUDGET_CHARACTERS;
  return queries
    .sort((one, other) => rank(other) - rank(one))
    .filter(query => {
      const size = sizeOf(query);
      const fits = size <= room;
      room -= fits ? size : 0;
      return fits;
    });
}

const persister: Persister = {
  persistClient(client) {
    const queries = withinBudget(client.clientState.queries.map(asAnswered));
    const kept = { ...client, clientState: { queries, mutations: [] } };
    return accountStorage.setItem('queries', JSON.stringify(kept));
  },
  restoreClient: () => JSON.parse(accountStorage.getItem('queries') ?? 'null'),
  removeClient: () => accountStorage.removeItem('queries'),
};

const options = { queryClient, persister, buster: FORMAT_VERSION };

// The server can answer again, so a damaged copy or a full disk is no reason to stop.
const carryOn = () => {};

let nextSave: ReturnType<typeof setTimeout> | undefined;

function save() {
  nextSave = undefined;
  const dehydrateOptions = { shouldDehydrateQuery: isKept };
  persistQueryClientSave({ ...options, dehydrateOptions }).catch(carryOn);
}

queryClient.getQueryCache().subscribe(event => {
  const hasNewData = event.type === 'updated' && event.action.type === 'success';
  if ((hasNewData || event.type === 'removed') && isKept(event.query)) {
    nextSave ??= setTimeout(save, SAVE_AFTER_MS);
  }
});

export const restoreKeptQueries = (): Promise<void> =>
  persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(carryOn);
