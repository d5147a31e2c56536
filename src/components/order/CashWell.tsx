import { formatPesos } from '@huacal/contract';
import Banknote from 'lucide-react-native/icons/banknote';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { palette, size, tones } from '../../theme';
import { AppText, Column, Row, Well } from '../shared';

interface CashWellProps {
  totalCents: number;
  /** Null when the customer pays the exact amount. */
  payWithCents: number | null;
}

/** What a driver collects, is handed and gives back. */
export function CashWell({ totalCents, payWithCents }: CashWellProps) {
  const { t } = useTranslation('order');
  const handedCents = payWithCents ?? totalCents;
  return (
    <Well role="group" aria-label={t('cash.title')} style={styles.well}>
      <Row>
        <Banknote size={size.smallIcon} color={palette.amber} />
        <AppText variant="tag" color="amber" caps>
          {t('cash.title')}
        </AppText>
      </Row>
      <Row spread wrap>
        <Figure label={t('cash.collect')} cents={totalCents} />
        <Figure label={t('cash.paysWith')} cents={handedCents} />
        <Figure label={t('cash.change')} cents={handedCents - totalCents} />
      </Row>
    </Well>
  );
}

function Figure({ label, cents }: { label: string; cents: number }) {
  return (
    <Column accessible role="group" aria-label={`${label}: ${formatPesos(cents)}`}>
      <AppText variant="caption" color="amber">
        {label}
      </AppText>
      <AppText variant="title">{formatPesos(cents)}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  well: { backgroundColor: tones.amber.wash, borderColor: tones.amber.edge },
});
