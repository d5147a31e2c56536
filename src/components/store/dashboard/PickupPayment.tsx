import { canTransition, formatPesos, type Order } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { actOnOrder } from '../../../services/orders/orderActions';
import { ConfirmedCashAction } from '../../money/ConfirmedCashAction';
import { PickupDebts } from '../../money/PickupDebts';
import { AppText, Banner } from '../../shared';

/** How a cash order's subtotal reaches the store: from the driver now, or after the delivery. */
export function PickupPayment({ order }: { order: Order }) {
  const { t } = useTranslation(['cash', 'kitchen']);
  const { driverId, pickupPayment, subtotalCents: amountCents } = order;
  const amount = formatPesos(amountCents);
  const canConfirm = amountCents > 0 && canTransition(order, 'store', 'confirmPickupPayment');

  if (pickupPayment === 'applied') {
    return <Banner tone="green" message={t('pickup.paidToYou', { amount })} />;
  }
  return (
    <>
      {pickupPayment === 'lapsed' && <PickupDebts role="store" orderId={order.id} />}
      {order.readyAt ? (
        <AppText variant="caption" color="amber">
          {t('kitchen:cashLater', { amount })}
        </AppText>
      ) : null}
      {driverId && canConfirm ? (
        <ConfirmedCashAction
          // Closes an open dialog when the driver or the amount changes.
          key={`${driverId} ${amountCents}`}
          send={() => actOnOrder('confirmPickupPayment', order.id, { driverId, amountCents })}
          label={t('pickup.action', { amount })}
          title={t('pickup.ask', { driver: order.driver?.name ?? '', amount })}
          message={t('pickup.detail')}
          confirmLabel={t('pickup.confirm')}
          successMessage={t('receipt.recorded')}
        />
      ) : null}
    </>
  );
}
