import type { Order } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { getShortfallCents } from '../../services/orders/paymentSummary';
import { getProceedsCents } from '../../services/orders/proceeds';
import { AmountRow, AppText, Column, Well } from '../shared';

/** What a closed order earned the store or the driver, and what the operator changed afterwards. */
export function OrderProceeds({ order, role }: { order: Order; role: 'store' | 'driver' }) {
  const { t } = useTranslation(['pastOrders', 'money']);
  const isDelivered = order.status === 'delivered';
  const shortfallCents = getShortfallCents(order);
  if (!isDelivered && order.corrections.length === 0) {
    return null;
  }
  return (
    <Well>
      {isDelivered && role === 'store' && (
        <>
          <AmountRow label={t('sale')} cents={order.subtotalCents} />
          <AmountRow label={t('commission')} cents={-order.commissionCents} />
        </>
      )}
      {isDelivered && role === 'driver' && (
        <>
          <AmountRow label={t('earned')} cents={order.driverPayoutCents} />
          {shortfallCents > 0 && <AmountRow label={t('shortfall')} cents={-shortfallCents} />}
        </>
      )}
      {order.corrections.map(({ kind, amountCents, note }, index) => (
        <Column key={index} gap="xxs">
          <AmountRow
            label={t(
              role === 'store' && kind === 'refund'
                ? 'money:balance.netRefund'
                : `correction.${kind}`,
            )}
            cents={amountCents}
          />
          {note ? (
            <AppText variant="caption" color="muted">
              {note}
            </AppText>
          ) : null}
        </Column>
      ))}
      {isDelivered && (
        <AmountRow label={t(`net.${role}`)} cents={getProceedsCents(order, role)} total />
      )}
    </Well>
  );
}
