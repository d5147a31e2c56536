import type { Order } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { useEnding } from '../orders/useEnding';
import { useTownTime } from '../shared/useTownTime';

/** How a closed order ended, in words for its customer. */
export function useOutcome(order: Order): { title: string; detail: string } {
  const { t } = useTranslation('tracking');
  const townTime = useTownTime();
  const { cause, goods, money } = useEnding(order, 'customer');
  if (order.deliveredAt) {
    return {
      title: t(order.fulfillment === 'pickup' ? 'outcome.collected' : 'outcome.delivered'),
      detail: `${townTime(order.deliveredAt, 'full')}\n${money}`,
    };
  }
  return {
    title: t(order.status === 'rejected' ? 'outcome.rejected' : 'outcome.cancelled'),
    detail: `${cause}\n${goods} ${money}`,
  };
}
