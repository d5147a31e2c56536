import type { Role } from './fields';

const openStatuses = ['placed', 'accepted', 'preparing', 'ready', 'picked_up'] as const;
const closedStatuses = ['delivered', 'rejected', 'cancelled'] as const;
export const orderStatuses = [...openStatuses, ...closedStatuses] as const;
export type OrderStatus = (typeof orderStatuses)[number];

/** With `pickup` the customer collects the order. The transition of that name is a driver's. */
export const fulfillments = ['delivery', 'pickup'] as const;
export type Fulfillment = (typeof fulfillments)[number];

/** The standing rules act as `admin`; `system` is only the store's answer deadline. */
export type OrderActor = Role | 'system' | 'admin';

interface Transition {
  by: readonly OrderActor[];
  from: readonly OrderStatus[];
  /** The statuses that it records, in order. None when the status stays as it is. */
  to: readonly OrderStatus[];
  /** Whether the order must have a driver, or must not. Left out when either will do. */
  withDriver?: boolean;
  /** The fulfillment that the order must have. Left out when either will do. */
  fulfillment?: Fulfillment;
  /** Not while the customer has a replacement to answer. */
  needsFinalLines?: true;
  /** Not once a driver has paid the store. */
  changesLines?: true;
  /** The operator replaces the ending of a closed order. */
  isCorrection?: true;
}

/** While a driver may take the order, or give it back. */
export const statusesBeforePickup = ['accepted', 'preparing', 'ready'] as const;

/** Everything that can happen to an order. The server enforces it, and buttons derive from it. */
export const orderTransitions = {
  accept: { by: ['store'], from: ['placed'], to: ['accepted', 'preparing'] },
  reject: { by: ['store'], from: ['placed'], to: ['rejected'] },
  cancel: { by: ['customer'], from: ['placed'], to: ['cancelled'] },
  timeOut: { by: ['system'], from: ['placed'], to: ['cancelled'] },
  extend: { by: ['store'], from: ['preparing'], to: [] },
  ready: { by: ['store'], from: ['preparing'], to: ['ready'], needsFinalLines: true },
  amend: { by: ['store'], from: statusesBeforePickup, to: [], changesLines: true },
  answerReplacement: { by: ['customer', 'admin'], from: statusesBeforePickup, to: [] },
  claim: {
    by: ['driver'],
    from: statusesBeforePickup,
    to: [],
    withDriver: false,
    fulfillment: 'delivery',
  },
  switchToPickup: {
    by: ['customer'],
    from: ['placed', ...statusesBeforePickup],
    to: [],
    withDriver: false,
    fulfillment: 'delivery',
  },
  collect: {
    by: ['store'],
    from: ['ready'],
    to: ['delivered'],
    fulfillment: 'pickup',
    needsFinalLines: true,
  },
  release: { by: ['driver', 'admin'], from: statusesBeforePickup, to: [], withDriver: true },
  pickup: {
    by: ['driver'],
    from: ['ready'],
    to: ['picked_up'],
    withDriver: true,
    needsFinalLines: true,
  },
  confirmPickupPayment: {
    by: ['store'],
    from: [...statusesBeforePickup, 'picked_up'],
    to: [],
    withDriver: true,
    needsFinalLines: true,
  },
  receiveTransfer: { by: ['driver'], from: ['picked_up'], to: [], withDriver: true },
  reportNobody: { by: ['driver'], from: ['picked_up'], to: [], withDriver: true },
  correctAddress: { by: ['customer'], from: openStatuses, to: [], fulfillment: 'delivery' },
  answerDoor: { by: ['customer'], from: ['picked_up'], to: [] },
  deliver: { by: ['driver'], from: ['picked_up'], to: ['delivered'], withDriver: true },
  rate: { by: ['customer'], from: ['delivered'], to: [] },
  reassign: {
    by: ['admin'],
    from: [...statusesBeforePickup, 'picked_up'],
    to: [],
    fulfillment: 'delivery',
  },
  abort: { by: ['admin'], from: openStatuses, to: ['cancelled'] },
  reportLateDelivery: { by: ['driver'], from: ['cancelled'], to: [], withDriver: true },
  bookDelivery: { by: ['admin'], from: ['cancelled'], to: ['delivered'], isCorrection: true },
  reverseDelivery: { by: ['admin'], from: ['delivered'], to: ['cancelled'], isCorrection: true },
} as const satisfies Record<string, Transition>;
export type OrderTransition = keyof typeof orderTransitions;

export interface OrderState {
  status: OrderStatus;
  driverId: string | null;
  awaitsReplacement?: boolean;
  /** `delivery` if absent. */
  fulfillment?: Fulfillment;
  pickupPayment?: 'applied' | 'lapsed' | null;
}

export function canTransition(
  order: OrderState,
  actor: OrderActor,
  name: OrderTransition,
): boolean {
  const { by, from, fulfillment, needsFinalLines, changesLines, withDriver }: Transition =
    orderTransitions[name];
  return (
    by.includes(actor) &&
    from.includes(order.status) &&
    (fulfillment === undefined || fulfillment === (order.fulfillment ?? 'delivery')) &&
    !(needsFinalLines && order.awaitsReplacement) &&
    !(changesLines && order.pickupPayment) &&
    (withDriver === undefined || withDriver === (order.driverId !== null))
  );
}

/** A status from a newer server counts as open, so that an older app never reports a false ending. */
export const isOpenOrder = ({ status }: Pick<OrderState, 'status'>): boolean =>
  !(closedStatuses as readonly OrderStatus[]).includes(status);

/** Whether statuses, as recorded from the first, follow the table with no correction. */
export function isLegalPath(path: readonly OrderStatus[]): boolean {
  const transitions = Object.values<Transition>(orderTransitions).filter(
    transition => !transition.isCorrection,
  );
  const follows = (status: OrderStatus, previous: OrderStatus) =>
    transitions.some(({ from, to }) => {
      const step = to.indexOf(status);
      return step === 0 ? from.includes(previous) : step > 0 && to[step - 1] === previous;
    });
  return path.every((status, index) => {
    const previous = path[index - 1];
    return previous ? follows(status, previous) : status === 'placed';
  });
}
