import { isActiveOrder, isOpenOrder, type Order, type Role } from '@huacal/contract';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { pruneSavedRoutes } from '../../state/savedRoutes';
import { api } from '../core/api';
import { queryClient } from '../core/queries';
import { refreshRoute } from './liveRoute';
import { newestFirst, OrderVersions } from './OrderVersions';

const OPEN_KEY = ['orders', 'open'];
const PAST_KEY = ['orders', 'past'];
const orderKey = (orderId: string) => ['orders', 'one', orderId];

const versions = new OrderVersions();

export const clearOrderVersions = (): void => versions.clear();

/** The newest version that this phone has received, also of an order that has ended. */
export const getLatestOrder = (orderId: string): Order | undefined => versions.newest(orderId);

export const cachedOpenOrders = (): Order[] => queryClient.getQueryData<Order[]>(OPEN_KEY) ?? [];

const cachedOpenOrder = (orderId: string) => cachedOpenOrders().find(({ id }) => id === orderId);

function replaceOpenOrder(orderId: string, order?: Order) {
  const openOrders = queryClient.setQueryData<Order[]>(OPEN_KEY, cached =>
    cached
      ?.filter(({ id }) => id !== orderId)
      .concat(order && isActiveOrder(order) ? order : [])
      .sort(newestFirst),
  );
  if (openOrders) {
    pruneSavedRoutes(openOrders);
  }
}

/** Updates what hangs on an order, before the open list takes it. */
function spread(order: Order) {
  if (queryClient.getQueryState(orderKey(order.id))) {
    queryClient.setQueryData(orderKey(order.id), order);
  }
  if (isActiveOrder(order) && order.version !== cachedOpenOrder(order.id)?.version) {
    void refreshRoute(order.id);
  }
}

/** Takes an order from any source, unless a newer version of it is already here. */
export function rememberOrder(order: Order): void {
  const isChanged = order.version !== versions.newest(order.id)?.version;
  if (versions.learn(order)) {
    spread(order);
    replaceOpenOrder(order.id, order);
    if (isChanged && !isOpenOrder(order)) {
      void queryClient.invalidateQueries({ queryKey: PAST_KEY });
    }
  }
}

/** For a driver who no longer has the order, and so must not keep its address. */
export function forgetOrder(orderId: string, version: number): void {
  if (versions.lose(orderId, version)) {
    replaceOpenOrder(orderId);
    void queryClient.resetQueries({ queryKey: orderKey(orderId) });
  }
}

export const refreshOpenOrders = (): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: OPEN_KEY });

/** For someone who joined or left a store's staff. Only their orders as a customer stay cached. */
export function resetStoreOrders(): void {
  versions.clear();
  queryClient.setQueryData<Order[]>(OPEN_KEY, cached =>
    cached
      ?.filter(order => order.roles.includes('customer'))
      .map(order => ({ ...order, roles: ['customer'] })),
  );
  queryClient.removeQueries({ queryKey: [...PAST_KEY, 'store'] });
  queryClient.removeQueries({
    queryKey: ['orders', 'one'],
    predicate: ({ state }) =>
      (state.data as Order | undefined)?.roles.includes('customer') === false,
  });
  void refreshOpenOrders();
}

export const refreshOrder = (orderId: string): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: orderKey(orderId) });

async function fetchActiveOrders(signal: AbortSignal, cursor?: string): Promise<Order[]> {
  const { items, nextCursor } = await api('listOrders', {
    query: { state: 'active', cursor },
    signal,
  });
  return nextCursor ? [...items, ...(await fetchActiveOrders(signal, nextCursor))] : items;
}

/**
 * Of every role that the person holds, so that the alarm and the driver's reports outlast a role
 * switch. It includes the cancelled orders whose return waits for them.
 */
export const openOrdersQuery = queryOptions({
  queryKey: OPEN_KEY,
  async queryFn({ signal }) {
    const askedAt = versions.moment;
    const open = versions.settleOpen(await fetchActiveOrders(signal), askedAt);
    open.forEach(spread);
    pruneSavedRoutes(open);
    const endedUnseen = cachedOpenOrders().filter(({ id }) => !open.some(now => now.id === id));
    endedUnseen.forEach(({ id }) => refreshOrder(id));
    if (endedUnseen.length > 0) {
      void queryClient.invalidateQueries({ queryKey: PAST_KEY });
    }
    return open;
  },
  staleTime: Infinity,
  meta: { keepOffline: true },
});

export const pastOrdersQuery = (role: Role) =>
  infiniteQueryOptions({
    queryKey: [...PAST_KEY, role],
    initialPageParam: null as string | null,
    async queryFn({ pageParam, signal }) {
      const query = { role, state: 'past', cursor: pageParam ?? undefined } as const;
      const page = await api('listOrders', { query, signal });
      page.items.filter(order => versions.learn(order)).forEach(spread);
      return { ...page, items: page.items.map(order => versions.newest(order.id) ?? order) };
    },
    getNextPageParam: page => page.nextCursor,
  });

export const orderQuery = (orderId: string) =>
  queryOptions({
    queryKey: orderKey(orderId),
    async queryFn({ signal }) {
      const answer = await api('getOrder', { params: { id: orderId }, signal });
      rememberOrder(answer);
      return versions.newest(orderId) ?? answer;
    },
    initialData: () => versions.newest(orderId) ?? cachedOpenOrder(orderId),
    initialDataUpdatedAt: () => queryClient.getQueryState(OPEN_KEY)?.dataUpdatedAt ?? 0,
    staleTime: 60_000,
  });
