import type { Order } from '@huacal/contract';
import { useMemo, useState } from 'react';
import { motion } from '../../theme';
import { useOpenOrders } from '../orders/useOrders';
import { useStableItems } from '../shared/useStableItems';

export const dashboardStages = ['new', 'preparing', 'ready'] as const;
type DashboardStage = (typeof dashboardStages)[number];

/** Every open order has a stage, including one whose status this build does not know. */
function getStage({ status, readyAt }: Order): DashboardStage {
  if (status === 'placed') {
    return 'new';
  }
  return readyAt ? 'ready' : 'preparing';
}

const urgentFrom = (order: Order) =>
  Date.parse(order.readyAt ?? order.promisedAt ?? order.answerBy);

function byStage(orders: readonly Order[] = []): Record<DashboardStage, Order[]> {
  const inStage = (stage: DashboardStage) =>
    orders
      .filter(order => !order.return && getStage(order) === stage)
      .sort((one, other) => urgentFrom(one) - urgentFrom(other));
  return { new: inStage('new'), preparing: inStage('preparing'), ready: inStage('ready') };
}

/** The store's open orders by stage, most urgent first. `sought` comes from a tapped notification. */
export function useStoreDashboard(sought?: { orderId: string }) {
  const query = useOpenOrders('store');
  const board = useMemo(() => byStage(query.data), [query.data]);
  const [stage, setStage] = useState<DashboardStage>('new');

  // An order that has ended counts in its stage for as long as its card says why.
  const openOrders = query.data?.filter(order => !order.return) ?? [];
  const cards = byStage(useStableItems(openOrders, motion.removalMs));

  // An empty stage gives way when orders move. One with cards never does: a tap may be on its way.
  const counts = dashboardStages.map(each => cards[each].length).join();
  const [lastCounts, setLastCounts] = useState('');
  if (counts !== lastCounts) {
    setLastCounts(counts);
    if (cards[stage].length === 0) {
      setStage(dashboardStages.find(each => board[each].length > 0) ?? 'new');
    }
  }

  const [lastFound, setLastFound] = useState<typeof sought>();
  const soughtStage = dashboardStages.find(each =>
    board[each].some(({ id }) => id === sought?.orderId),
  );
  if (soughtStage && sought !== lastFound) {
    setLastFound(sought);
    setStage(soughtStage);
  }

  const returns = query.data?.filter(order => order.return) ?? [];
  return { query, board, returns, stage, setStage, hasCards: cards[stage].length > 0 };
}
