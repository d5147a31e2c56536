import {
  formatBusinessDay,
  formatPesos,
  type BusinessDay,
  type PaymentMethod,
  type Payouts,
  type Takings,
  type TakingsByMethod,
} from '@huacal/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../hooks/shared/useLanguage';
import { palette, radius, space, tones } from '../../theme';
import { AmountRow, AppText, Card, Column, Row, Rule } from '../shared';
import { DayBars } from './DayBars';
import { Headline } from './Headline';

const METHODS = ['card', 'cash'] as const;
const LOOKS = {
  card: { tone: 'green', bar: palette.green },
  cash: { tone: 'amber', bar: palette.star },
} as const;

// Three columns must fit on a 360 dp screen.
const TABLE_MAX_FONT_SCALE = 1.2;

const STEPS = {
  sales: (takings: Takings) => takings.salesCents,
  refunds: (takings: Takings) => -takings.refundsCents,
  commission: (takings: Takings) => -takings.commissionCents,
  net: (takings: Takings) => takings.netCents,
};

/** The steps from sales to net. Refunds show only where there were some. */
const stepsIn = ({ total }: TakingsByMethod): (keyof typeof STEPS)[] =>
  total.refundsCents === 0 ? ['sales', 'commission'] : ['sales', 'refunds', 'commission'];

export function TakingsSummary({ payouts }: { payouts: Payouts }) {
  const { t } = useTranslation('money');
  const { total, days, today } = payouts;
  const partsOf = (day: BusinessDay) =>
    METHODS.map(method => ({
      cents: days.find(each => each.day === day)?.[method].netCents ?? 0,
      color: LOOKS[method].bar,
    }));
  return (
    <>
      <Card large>
        <Column gap="xs">
          <Headline label={t('payouts.net')} cents={total.netCents} variant="display" />
          <OrderCount takings={total} />
        </Column>
        {payouts.from !== payouts.to && (
          <DayBars label={t('payouts.chart')} span={payouts} today={today} partsOf={partsOf} />
        )}
        <Rule dashed />
        <Column gap="xs">
          {stepsIn(payouts).map(step => (
            <AmountRow key={step} label={t(`payouts.${step}`)} cents={STEPS[step](total)} />
          ))}
        </Column>
      </Card>
      <Row gap="md">
        {METHODS.map(method => (
          <MethodTile key={method} method={method} takings={payouts[method]} />
        ))}
      </Row>
    </>
  );
}

function OrderCount({
  takings,
  color = 'muted',
}: {
  takings: Takings;
  color?: keyof typeof palette;
}) {
  const { t } = useTranslation('money');
  const { orders, reversedOrders } = takings;
  return (
    <AppText variant="caption" color={color}>
      {t('payouts.count', { count: orders })}
      {reversedOrders > 0 && ` · ${t('payouts.reversed', { count: reversedOrders })}`}
    </AppText>
  );
}

/** Its dot is the key to the chart's colours. */
function MethodTile({ method, takings }: { method: PaymentMethod; takings: Takings }) {
  const { t } = useTranslation('money');
  const { text, tint } = tones[LOOKS[method].tone];
  return (
    <Column grow gap="xxs" style={[styles.tile, { backgroundColor: tint }]}>
      <View style={[styles.key, { backgroundColor: LOOKS[method].bar }]} />
      <Headline
        label={t(`payouts.${method}`)}
        cents={takings.netCents}
        variant="title"
        color={text}
      />
      <OrderCount takings={takings} color={text} />
    </Column>
  );
}

/** One day, as a small table with a column for each method. */
export const DayTakings = memo(function DayTakingsBody({
  takings,
}: {
  takings: Payouts['days'][number];
}) {
  const { t } = useTranslation('money');
  const day = formatBusinessDay(takings.day, useLanguage());
  const net = formatPesos(takings.total.netCents);
  return (
    <Card role="group" aria-label={`${day}: ${net}`}>
      <Row top accessible>
        <Column grow>
          <AppText weight="bold">{day}</AppText>
          <OrderCount takings={takings.total} />
        </Column>
        <AppText variant="title">{net}</AppText>
      </Row>
      <Rule />
      <Column gap="xs">
        <Row aria-hidden>
          <Column grow />
          {METHODS.map(method => (
            <AppText
              key={method}
              variant="tag"
              color={tones[LOOKS[method].tone].text}
              align="right"
              caps
              maxFontSizeMultiplier={TABLE_MAX_FONT_SCALE}
              grow
            >
              {t(`payouts.${method}`)}
            </AppText>
          ))}
        </Row>
        {[...stepsIn(takings), 'net' as const].map(step => (
          <StepRow key={step} step={step} takings={takings} />
        ))}
      </Column>
    </Card>
  );
});

function StepRow({ step, takings }: { step: keyof typeof STEPS; takings: TakingsByMethod }) {
  const { t } = useTranslation('money');
  const label = t(`payouts.${step}`);
  const amountBy = (method: PaymentMethod) => formatPesos(STEPS[step](takings[method]));
  const spoken = METHODS.map(method => `${t(`payouts.${method}`)} ${amountBy(method)}`);
  const textProps = step === 'net' ? ({ weight: 'bold' } as const) : ({ color: 'muted' } as const);
  return (
    <Row accessible role="group" aria-label={`${label}: ${spoken.join(', ')}`}>
      <AppText variant="caption" grow maxFontSizeMultiplier={TABLE_MAX_FONT_SCALE} {...textProps}>
        {label}
      </AppText>
      {METHODS.map(method => (
        <AppText
          key={method}
          variant="caption"
          align="right"
          grow
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={TABLE_MAX_FONT_SCALE}
          {...textProps}
        >
          {amountBy(method)}
        </AppText>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { padding: space.md, borderRadius: radius.card },
  key: {
    position: 'absolute',
    top: space.md,
    right: space.md,
    width: space.md,
    height: space.md,
    borderRadius: radius.round,
  },
});
