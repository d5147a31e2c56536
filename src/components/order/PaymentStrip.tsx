import { formatPesos, isOpenOrder, type Order, type PaymentStatus } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { palette, radius, size, space, tones, type Tone } from '../../theme';
import { AppText, Row } from '../shared';
import { methodIcons } from './OrderTags';

const TONES: Record<PaymentStatus, Tone> = {
  cash_due: 'amber',
  cash_collected: 'green',
  pending: 'neutral',
  authorized: 'green',
  captured: 'green',
  refunded: 'neutral',
  voided: 'neutral',
  failed: 'red',
};

/** A hold outlives its order for a moment, until the gateway has captured or released it. */
function statusToShow(order: Order): PaymentStatus {
  if (order.paymentStatus !== 'authorized' || isOpenOrder(order)) {
    return order.paymentStatus;
  }
  return order.status === 'delivered' ? 'pending' : 'voided';
}

/** Where the customer's payment stands. */
export function PaymentStrip({ order }: { order: Order }) {
  const { t } = useTranslation('order');
  const status = statusToShow(order);
  const { text, wash, edge } = tones[TONES[status]];
  const Icon = methodIcons[order.paymentMethod];

  const fact = (label: string, cents?: number) => (
    <AppText variant="caption" color={text} style={styles.fact}>
      {label}
      {cents !== undefined && (
        <AppText variant="caption" weight="bold" color={text}>
          {label && ' '}
          {formatPesos(cents)}
        </AppText>
      )}
    </AppText>
  );

  return (
    <Row accessible style={[styles.strip, { backgroundColor: wash, borderColor: edge }]}>
      <Icon size={size.smallIcon} color={palette[text]} />
      {status === 'cash_due' ? (
        <Row grow spread wrap gap="xs">
          {fact(t('cash.youPayWith'), order.cashPayWithCents ?? order.totalCents)}
          {order.changeCents ? fact(t('cash.change'), order.changeCents) : fact(t('cash.exact'))}
        </Row>
      ) : (
        <Row grow spread wrap gap="xs">
          {fact(t(`payment.${status}`))}
          {status !== 'voided' &&
            status !== 'refunded' &&
            fact('', order.cashCollectedCents ?? order.totalCents)}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { padding: space.md, borderRadius: radius.photo, borderWidth: 1 },
  fact: { flexShrink: 1 },
});
