import { isOpenOrder, type NoticeKind, type Order, type Role } from '@huacal/contract';

interface PendingActionRule {
  name: 'door' | 'newOrder' | 'replacement' | 'withdrawal' | 'collect' | 'return' | 'delivery';
  role: Role;
  /** The notification that asks for the action, if it falls back to SMS. */
  notificationKind?: NoticeKind;
  /** `now` is in epoch ms, by the server's clock. */
  isPending(order: Order, now: number): boolean;
}

const isFuture = (deadline: string | null, now: number) =>
  deadline !== null && Date.parse(deadline) > now;

/** What an order can need from a user, most urgent first. */
export const pendingActionRules: PendingActionRule[] = [
  {
    name: 'door',
    role: 'customer',
    notificationKind: 'nobody_at_door',
    isPending: order =>
      isOpenOrder(order) && order.doorDeadlineAt !== null && !order.isDoorAnswered,
  },
  {
    name: 'newOrder',
    role: 'store',
    notificationKind: 'order_placed',
    isPending: (order, now) => order.status === 'placed' && isFuture(order.answerBy, now),
  },
  {
    name: 'replacement',
    role: 'customer',
    isPending: order => isOpenOrder(order) && order.awaitsReplacement,
  },
  {
    name: 'withdrawal',
    role: 'customer',
    isPending: (order, now) => isOpenOrder(order) && isFuture(order.withdrawalDeadlineAt, now),
  },
  {
    name: 'collect',
    role: 'customer',
    notificationKind: 'ready_to_collect',
    isPending: order => order.fulfillment === 'pickup' && order.status === 'ready',
  },
  { name: 'return', role: 'store', isPending: order => order.return?.status === 'handed_back' },
  {
    name: 'delivery',
    role: 'driver',
    isPending: order => isOpenOrder(order) || order.return?.status === 'returning',
  },
];

/** `orders` are newest first. Returns one entry per rule, with the oldest order that needs it. */
export const listPendingActions = (orders: Order[], now: number) =>
  pendingActionRules.flatMap(({ name, role, isPending }) => {
    const matches = orders.filter(order => order.roles.includes(role) && isPending(order, now));
    const order = matches.at(-1);
    return order ? { name, role, orderId: order.id, count: matches.length } : [];
  });
