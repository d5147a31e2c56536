import type { Point } from './geo';
import type { Order } from './order';

type RankedOrder = Pick<Order, 'status' | 'pickupRank' | 'dropoffRank'> & {
  transfer?: Point | null;
};

export interface Stop<StopOrder = Order> {
  /**
   * A `pickup` is at the order's `transfer`, if it has one. A `return` takes an order that was
   * cancelled after pickup back to its store.
   */
  kind: 'pickup' | 'dropoff' | 'return';
  order: StopOrder;
  rank: number;
}

/** Puts a return after the deliveries that were in hand when it started. */
const RETURN_RANK_OFFSET = 1_000;

function listOrderStops<StopOrder extends RankedOrder>(order: StopOrder): Stop<StopOrder>[] {
  if (order.status === 'cancelled') {
    return [{ kind: 'return', order, rank: order.dropoffRank + RETURN_RANK_OFFSET }];
  }
  const dropoff = { kind: 'dropoff', order, rank: order.dropoffRank } as const;
  return order.status === 'picked_up' && !order.transfer
    ? [dropoff]
    : [{ kind: 'pickup', order, rank: order.pickupRank }, dropoff];
}

/** The remaining stops of the `orders` that one driver has in hand, in the planned sequence. */
export const listStops = <StopOrder extends RankedOrder>(
  orders: readonly StopOrder[],
): Stop<StopOrder>[] =>
  orders.flatMap(listOrderStops).sort((left, right) => left.rank - right.rank);
