import type { Order } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { useTownTime } from '../shared/useTownTime';

/** How a closed order ended, in words for its customer. */
export function useOutcome(order: Order): { title: string; detail: string } {
  const { t } = useTranslation('tracking');
  const townTime = useTownTime();
  if (order.deliveredAt) {
    return { title: t('outcome.delivered'), detail: townTime(order.deliveredAt, 'full') };
  }
  const ownWords = order.rejectReason ?? order.cancelReason;
  const reasons = [
    order.cancelCause && t(`cause.${order.cancelCause}`),
    ownWords && `“${ownWords}”`,
  ];
  return {
    title: t(order.status === 'rejected' ? 'outcome.rejected' : 'outcome.cancelled'),
    detail: reasons.filter(Boolean).join(' '),
  };
}
