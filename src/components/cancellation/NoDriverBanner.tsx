import { canTransition, getGiveUpTime, type Order } from '@huacal/contract';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';
import { useHasPassed } from '../../hooks/shared/useHasPassed';
import { useTown } from '../../hooks/shared/useTown';
import { ConfirmedAction } from '../order';
import { Banner } from '../shared';

/** Says why the order lost its driver and, once it is overdue, lets `role` cancel it. */
export function NoDriverBanner({ order, role }: { order: Order; role: 'customer' | 'store' }) {
  const { t } = useTranslation('cancellation');
  const isOverdue = useHasPassed(getGiveUpTime(order, useTown().noDriverGiveUpMinutes));
  if (!isOverdue) {
    const cause = canTransition(order, 'driver', 'claim') && order.releaseCause;
    return cause ? <Banner message={t(`lostDriver.${cause}`)} /> : null;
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
