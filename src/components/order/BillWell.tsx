import type { Bill, Fulfillment } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { AmountRow, AppText, Rule, Well } from '../shared';

interface BillWellProps {
  bill: Omit<Bill, 'driverPayoutCents'> & { fulfillment?: Fulfillment };
  itemCount?: number;
}

export function BillWell({ bill, itemCount }: BillWellProps) {
  const { t } = useTranslation('order');
  return (
    <Well>
      <AmountRow
        label={itemCount ? t('bill.subtotalOf', { count: itemCount }) : t('bill.subtotal')}
        cents={bill.subtotalCents}
      />
      {bill.fulfillment !== 'pickup' && (
        <AmountRow label={t('bill.fee')} cents={bill.deliveryFeeCents} />
      )}
      {bill.tipCents > 0 && <AmountRow label={t('bill.tip')} cents={bill.tipCents} />}
      <Rule />
      <AmountRow label={t('bill.total')} cents={bill.totalCents} total />
      <AppText variant="caption" color="muted">
        {t('bill.taxIncluded')}
      </AppText>
    </Well>
  );
}
