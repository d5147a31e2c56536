import { formatPesos, isOpenOrder, type Order, type PaymentStatus } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { palette, radius, size, space, tones, type Tone } from '../../theme';
import { AppText, Column, Row } from '../shared';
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

/** A closed order's hold may be unsettled, or its void may have failed. Neither is a charge. */
function getDisplayedStatus(order: Order): PaymentStatus {
  const { status, paymentStatus } = order;
  if (isOpenOrder(order)) {
    return paymentStatus;
  }
  if (status === 'delivered') {
    return paymentStatus === 'authorized' ? 'pending' : paymentStatus;
  }
  return paymentStatus === 'authorized' || paymentStatus === 'failed' ? 'voided' : paymentStatus;
}

/** Where the customer's payment stands. */
export function PaymentStrip({ order }: { order: Order }) {
  const { t } = useTranslation('order');
  const status = getDisplayedStatus(order);
  const { text, wash, edge } = tones[TONES[status] ?? 'neutral'];
  const Icon = methodIcons[order.paymentMethod];

  const renderFact = (label: string, cents?: number) => (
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
          {renderFact(t('cash.youPayWith'), order.cashPayWithCents ?? order.totalCents)}
          {order.changeCents
            ? renderFact(t('cash.change'), order.changeCents)
            : renderFact(t('cash.exact'))}
        </Row>
      ) : (
        <Column grow gap="xs">
          <Row spread wrap gap="xs">
            {renderFact(t(`payment.${status}`))}
            {status !== 'voided' && renderFact('', order.cashCollectedCents ?? order.totalCents)}
          </Row>
          {status !== 'refunded' && order.refundedCents > 0 && (
            <Row spread wrap gap="xs">
              {renderFact(t('payment.refunded'))}
              {renderFact('', order.refundedCents)}
            </Row>
          )}
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { padding: space.md, borderRadius: radius.photo, borderWidth: 1 },
  fact: { flexShrink: 1 },
});
