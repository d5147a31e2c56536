import { canTransition, formatPesos, type Order } from '@huacal/contract';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';
import { ConfirmedAction } from '../order';
import { Banner } from '../shared';

export function SwitchToPickup({ order }: { order: Order }) {
  const { t } = useTranslation('pickup');
  if (!order.storeAllowsPickup || !canTransition(order, 'customer', 'switchToPickup')) {
    return null;
  }
  return (
    <Banner tone="neutral" icon={ShoppingBag} message={t('switch.banner')}>
      <ConfirmedAction
        action="switchToPickup"
        orderId={order.id}
        icon={ShoppingBag}
        label={t('switch.action')}
        button={{ variant: 'soft', compact: true }}
        tone="brand"
        title={t('switch.title', { store: order.store.name })}
        message={t(`switch.${order.paymentMethod}`, { amount: formatPesos(order.subtotalCents) })}
        confirmLabel={t('switch.confirm')}
        cancelLabel={t('switch.keep')}
      />
    </Banner>
  );
}
