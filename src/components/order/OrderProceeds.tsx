import type { Order } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { AmountRow, AppText, Column, Well } from '../shared';

/** What a closed order earned the store or the driver, and what the operator changed afterwards. */
export function OrderProceeds({ order, role }: { order: Order; role: 'store' | 'driver' }) {
  const { t } = useTranslation('pastOrders');
  const isDelivered = order.status === 'delivered';
  if (!isDelivered && order.corrections.length === 0) {
    return null;
  }
  return (
    <Well>
      {isDelivered && role === 'store' && (
        <>
          <AmountRow label={t('sale')} cents={order.subtotalCents} />
          <AmountRow label={t('commission')} cents={-order.commissionCents} />
          <AmountRow label={t('net')} cents={order.storeNetCents} total />
        </>
      )}
      {isDelivered && role === 'driver' && (
        <AmountRow label={t('earned')} cents={order.driverPayoutCents} total />
      )}
      {order.corrections.map(({ kind, amountCents, note }, index) => (
        <Column key={index} gap="xxs">
          <AmountRow label={t(`correction.${kind}`)} cents={amountCents} />
          {note ? (
            <AppText variant="caption" color="muted">
              {note}
            </AppText>
          ) : null}
        </Column>
      ))}
    </Well>
  );
}
