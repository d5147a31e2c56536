import { getGiveUpTime, type Order } from '@huacal/contract';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';
import { useHasPassed } from '../../hooks/shared/useHasPassed';
import { useTown } from '../../hooks/shared/useTown';
import { ConfirmedAction } from '../order';
import { Banner } from '../shared';

/** Shown only once the order has waited long enough for a driver that `role` may cancel it. */
export function StopWaitingForDriver({
  order,
  role,
}: {
  order: Order;
  role: 'customer' | 'store';
}) {
  const { t } = useTranslation('cancellation');
  const isOverdue = useHasPassed(getGiveUpTime(order, useTown().noDriverGiveUpMinutes));
  if (!isOverdue) {
    return null;
  }
  return (
    <Banner message={t('noDriver.banner')}>
      <ConfirmedAction
        action="stopWaitingForDriver"
        orderId={order.id}
        icon={CircleX}
        label={t('noDriver.action')}
        button={{ variant: 'quietDanger', compact: true }}
        tone="red"
        title={t('noDriver.title')}
        message={t(`noDriver.${role}`)}
        confirmLabel={t('noDriver.confirm')}
        cancelLabel={t('noDriver.keep')}
      />
    </Banner>
  );
}
