import type { Role } from './fields';
import type { Order, OrderReturn } from './order';
import { canTransition, isOpenOrder, statusesBeforePickup, type OrderState } from './orderStates';

/** The statuses in which a return waits for an action of each role. */
export const returnStatusesAwaiting: Record<Role, readonly OrderReturn['status'][]> = {
  customer: [],
  driver: ['returning'],
  store: ['returning', 'handed_back', 'disputed'],
};

export const isOpenReturn = ({ status }: Pick<OrderReturn, 'status'>): boolean =>
  status !== 'received' && status !== 'lost';

/** Whether `order` is open, or its return waits for one of `roles`: by default, the reader's. */
export function isActiveOrder(
  order: Pick<Order, 'status' | 'return' | 'roles'>,
  roles: readonly Role[] = order.roles,
): boolean {
  const returnStatus = order.return?.status;
  return returnStatus
    ? roles.some(role => returnStatusesAwaiting[role].includes(returnStatus))
    : isOpenOrder(order);
}

/**
 * From when, in epoch milliseconds, the customer or the store may cancel `order` for lack of a
 * driver. Null unless it is waiting for one.
 */
export function getGiveUpTime(
  order: OrderState & { promisedAt: string | Date | null },
  noDriverGiveUpMinutes: number,
): number | null {
  return order.promisedAt && canTransition(order, 'driver', 'claim')
    ? new Date(order.promisedAt).getTime() + noDriverGiveUpMinutes * 60_000
    : null;
}

export const canReportCannotPrepare = ({ status }: OrderState): boolean =>
  statusesBeforePickup.some(each => each === status);

/** The driver must also be at the door. */
export const canReportRefusal = (order: OrderState & Pick<Order, 'paymentMethod'>): boolean =>
  order.paymentMethod === 'cash' && canTransition(order, 'driver', 'deliver');
