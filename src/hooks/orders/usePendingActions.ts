import { listPendingActions } from '../../services/orders/pendingActions';
import { useNow } from '../shared/useNow';
import { useOpenOrders } from './useOrders';

/** An offline phone gets no event when a deadline passes. */
const DEADLINE_CHECK_MS = 15_000;

export const usePendingActions = () =>
  listPendingActions(useOpenOrders().data ?? [], useNow(DEADLINE_CHECK_MS));
