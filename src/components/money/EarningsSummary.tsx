import {
  countDeliveries,
  formatPesos,
  sumEarnings,
  type BusinessDay,
  type Earning,
  type Earnings,
} from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { formatWorked } from '../../services/money/statement';
import { palette } from '../../theme';
import { AmountRow, AppText, Banner, Card, Column, Rule } from '../shared';
import { DayBars } from './DayBars';
import { Headline } from './Headline';

interface EarningsSummaryProps {
  label: string;
  week: Earnings;
  /** The deliveries and returns that the figures count. The bars always show the whole week. */
  items: Earning[];
}

export function EarningsSummary({ label, week, items }: EarningsSummaryProps) {
  const { t } = useTranslation('money');
  const total = sumEarnings(items);
  const partsOf = (day: BusinessDay) => [
    {
      cents: sumEarnings(week.items.filter(item => item.day === day)).driverPayoutCents,
      color: day === week.today ? palette.brand : palette.brandEdge,
    },
  ];
  return (
    <Card large>
      <Column gap="xs">
        <Headline label={label} cents={total.driverPayoutCents} variant="display" />
        <AppText variant="caption" color="muted">
          {t('earnings.count', { count: countDeliveries(items) })} ·{' '}
          {formatWorked(total.workedSeconds)}
        </AppText>
      </Column>
      <DayBars label={t('earnings.chart')} span={week} today={week.today} partsOf={partsOf} />
      <Rule dashed />
      <Column gap="xs">
        <AmountRow label={t('earnings.fees')} cents={total.deliveryFeeCents} />
        <AmountRow label={t('earnings.tips')} cents={total.tipCents} />
      </Column>
      {total.shortfallCents > 0 && (
        <Banner
          tone="amber"
          message={t('earnings.shortfall', { amount: formatPesos(total.shortfallCents) })}
        />
      )}
    </Card>
  );
}
