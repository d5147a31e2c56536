import { useQuery } from '@tanstack/react-query';
import { driverQuery } from '../services/driver/driver.service';
import { useMe } from './useMe';
import { useOpenOrders } from './useOrders';
import { useOwnStore } from './useOwnStore';

export type Occupation = 'delivering' | 'online' | 'store' | 'order' | null;

/** The most demanding thing that the person is in the middle of, in any of their roles. */
export function useOccupation(): Occupation {
  const isDriver = useMe().driver?.approval === 'approved';
  const { data: driver } = useQuery({ ...driverQuery, enabled: isDriver });
  const { data: store } = useOwnStore();
  const { data: orders = [] } = useOpenOrders();

  if (orders.some(order => order.roles.includes('driver'))) {
    return 'delivering';
  }
  if (isDriver && driver?.online) {
    return 'online';
  }
  // The switch and not the hours: a sleeping app could not wake itself at opening time.
  if (store?.approved && store.isOpen) {
    return 'store';
  }
  return orders.length > 0 ? 'order' : null;
}
