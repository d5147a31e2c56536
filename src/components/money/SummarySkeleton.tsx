import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, space } from '../../theme';
import { Card, Column, Row, Rule, Skeleton } from '../shared';

const BAR_HEIGHTS = [32, 56, 40, 64, 48, 72, 24];

/** The loading state of the Earnings and Payouts summary: an amount, seven bars and two rows. */
export function SummarySkeleton() {
  const { t } = useTranslation();
  return (
    <Card large accessible role="progressbar" aria-label={t('loading')}>
      <Column gap="sm">
        <Skeleton width="30%" />
        <Skeleton width="60%" height={space.xxl} />
        <Skeleton width="40%" />
      </Column>
      <Row gap="sm" style={styles.chart}>
        {BAR_HEIGHTS.map(height => (
          <Skeleton key={height} height={height} style={styles.bar} />
        ))}
      </Row>
      <Rule dashed />
      <Skeleton height={space.lg} />
      <Skeleton height={space.lg} />
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-end' },
  bar: { flex: 1, borderRadius: radius.tag },
});
