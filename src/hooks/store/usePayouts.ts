import type { Period } from '@huacal/contract';
import { useQuery } from '@tanstack/react-query';
import { payoutsQuery, refreshMoney } from '../../services/money/money.service';
import { useMe } from '../account/useMe';
import { useRefreshOn } from '../shared/useRefreshOn';

export function usePayouts(period: Period = 'week', ago = 0) {
  const { store } = useMe();
  useRefreshOn('money:changed', refreshMoney);
  return useQuery({ ...payoutsQuery(store?.id ?? '', period, ago), enabled: store !== null });
}
