import { isActiveOrder, type Order, type Role } from '@huacal/contract';
import { useInfiniteQuery, useQuery, type InfiniteData } from '@tanstack/react-query';
import { useCallback } from 'react';
import { openOrdersQuery, orderQuery, pastOrdersQuery } from '../../services/orders/orderCache';

/** Newest first. With no role, those of every role. */
export function useOpenOrders(role?: Role) {
  const select = useCallback(
    (orders: Order[]) =>
      orders.filter(order => !role || (order.roles.includes(role) && isActiveOrder(order, [role]))),
    [role],
  );
  return useQuery({ ...openOrdersQuery, select });
}

const inOneList = ({ pages }: InfiniteData<{ items: Order[] }>) =>
  pages.flatMap(page => page.items);

export const usePastOrders = (role: Role) =>
  useInfiniteQuery({ ...pastOrdersQuery(role), select: inOneList, notifyOnChangeProps: 'all' });

export const useOrder = (orderId: string) => useQuery(orderQuery(orderId));
