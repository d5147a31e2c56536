import { formatPesos } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { useRejectedDeliveries } from '../../hooks/driver/useActiveDelivery';
import { Banner } from '../shared';

/** Each Delivered that the server rejected, until the driver dismisses it. */
export function RejectedDeliveries() {
  const { t } = useTranslation('driver');
  const { entries, dismiss } = useRejectedDeliveries();
  return entries.map(({ id, orderCode, body: { cashCollectedCents }, rejection }) => {
    const advice = cashCollectedCents
      ? t('delivery.rejected.cash', { amount: formatPesos(cashCollectedCents) })
      : t('delivery.rejected.noCash');
    return (
      <Banner
        key={id}
        tone="red"
        title={t('delivery.rejected.title', { code: orderCode })}
        message={`${rejection?.message} ${advice}`}
        onDismiss={() => dismiss(id)}
      />
    );
  });
}
