import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import {
  handoverHistoryQuery,
  pickupDebtsQuery,
  refreshMoney,
} from '../../services/money/money.service';
import { useRefreshOn } from '../shared/useRefreshOn';

export function useHandoverHistory() {
  useRefreshOn('money:changed', refreshMoney);
  return useInfiniteQuery({ ...handoverHistoryQuery, notifyOnChangeProps: 'all' });
}

export function usePickupDebts() {
  useRefreshOn('money:changed', refreshMoney);
  return useQuery(pickupDebtsQuery);
}
