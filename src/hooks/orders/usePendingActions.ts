import { listPendingActions } from '../../services/orders/pendingActions';
import { serverNow } from '../../state/link';
import { useNow } from '../shared/useNow';
import { useOpenOrders } from './useOrders';

/** An offline phone gets no event when a deadline passes. */
const DEADLINE_CHECK_MS = 15_000;

export function usePendingActions() {
  const orders = useOpenOrders().data ?? [];
  const actions = listPendingActions(orders, serverNow());
  const canExpire = actions.length > listPendingActions(orders, Infinity).length;
  useNow(canExpire ? DEADLINE_CHECK_MS : null);
  return actions;
}
