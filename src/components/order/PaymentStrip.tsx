import { formatPesos, type Order } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { summarizePayment, type PaymentState } from '../../services/orders/paymentSummary';
import { palette, radius, size, space, tones, type Tone } from '../../theme';
import { AppText, Column, Row } from '../shared';
import { methodIcons } from './OrderTags';

const TONES: Record<PaymentState, Tone> = {
  cash_due: 'amber',
  cash_collected: 'green',
  pending: 'neutral',
  authorized: 'green',
  captured: 'green',
  refunded: 'neutral',
  voided: 'neutral',
  failed: 'red',
  releasing: 'neutral',
  hold_remains: 'amber',
  charged_in_error: 'amber',
  cash_on_record: 'amber',
};

/** Where the customer's payment stands. */
export function PaymentStrip({ order }: { order: Order }) {
  const { t } = useTranslation('order');
  const { state, lines } = summarizePayment(order);
  const isShort = lines.some(({ key }) => key === 'shortfall');
  const { text, wash, edge } = tones[isShort ? 'amber' : (TONES[state] ?? 'neutral')];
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
      {state === 'cash_due' && order.fulfillment !== 'pickup' ? (
        <Row grow spread wrap gap="xs">
          {renderFact(t('cash.youPayWith'), order.cashPayWithCents ?? order.totalCents)}
          {order.changeCents
            ? renderFact(t('cash.change'), order.changeCents)
            : renderFact(t('cash.exact'))}
        </Row>
      ) : (
        <Column grow gap="xs">
          {lines.map(({ key, cents }) => (
            <Row key={key} spread wrap gap="xs">
              {renderFact(t(`payment.${key}`))}
              {cents !== undefined && renderFact('', cents)}
            </Row>
          ))}
          {state === 'hold_remains' && renderFact(t('holdExpires'))}
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { padding: space.md, borderRadius: radius.photo, borderWidth: 1 },
  fact: { flexShrink: 1 },
});
