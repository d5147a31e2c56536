import {
  daysIn,
  formatBusinessDay,
  formatPesos,
  type BusinessDay,
  type DaySpan,
} from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../hooks/shared/useLanguage';
import { palette, radius, space } from '../../theme';
import { AppText, Column, Row } from '../shared';

interface DayBarsProps {
  label: string;
  span: DaySpan;
  today: BusinessDay;
  /** The day's parts, from the top of its bar down. */
  partsOf: (day: BusinessDay) => { cents: number; color: string }[];
}

const MAX_BAR_HEIGHT = 72;
const DAYS_PER_WEEK = 7;

/** Formats `cents` as `850` or `1.2k`, which fits over a bar. */
function formatCompactPesos(cents: number): string {
  const pesos = Math.round(cents / 100);
  return pesos < 1000
    ? String(pesos)
    : `${Number((pesos / 1000).toFixed(pesos < 10_000 ? 1 : 0))}k`;
}

/** One rounded bar a day. A month's bars are too narrow for labels, so it names only its best day. */
export function DayBars({ label, span, today, partsOf }: DayBarsProps) {
  const { t } = useTranslation('money');
  const language = useLanguage();
  const bars = daysIn(span).map(day => {
    const parts = partsOf(day);
    const cents = parts.reduce((sum, part) => sum + part.cents, 0);
    return { day, parts, cents };
  });
  const maxCents = Math.max(1, ...bars.map(bar => bar.cents));
  const tallestBar = bars.find(bar => bar.cents === maxCents);
  const isWeek = bars.length <= DAYS_PER_WEEK;
  const weekdays = t('period.weekdays').split(' ');
  const describeBar = ({ day, cents }: (typeof bars)[number]) =>
    `${formatBusinessDay(day, language)}: ${formatPesos(cents)}`;
  const descriptions = bars.filter(bar => bar.cents !== 0).map(describeBar);

  return (
    <Column gap="xs" accessible role="img" aria-label={[label, ...descriptions].join('. ')}>
      <Row gap={isWeek ? 'sm' : 'xxs'} style={styles.chart}>
        {bars.map(({ day, parts, cents }, index) => (
          <View key={day} style={styles.day}>
            {isWeek && cents > 0 && (
              <ChartLabel text={formatCompactPesos(cents)} isToday={day === today} />
            )}
            <View
              style={[
                styles.bar,
                { height: Math.max(space.xs, (MAX_BAR_HEIGHT * cents) / maxCents) },
              ]}
            >
              {parts.map(part => (
                <View
                  key={part.color}
                  style={{ flexGrow: Math.max(0, part.cents), backgroundColor: part.color }}
                />
              ))}
            </View>
            {isWeek && <ChartLabel text={weekdays[index]} isToday={day === today} caps />}
          </View>
        ))}
      </Row>
      {!isWeek && (
        <Row spread>
          {[1, Math.ceil(bars.length / 2), bars.length].map(dayOfMonth => (
            <ChartLabel key={dayOfMonth} text={String(dayOfMonth)} />
          ))}
        </Row>
      )}
      {!isWeek && tallestBar && (
        <AppText variant="caption" color="muted">
          {t('period.bestDay')} · {describeBar(tallestBar)}
        </AppText>
      )}
    </Column>
  );
}

interface ChartLabelProps {
  text: string | undefined;
  isToday?: boolean;
  caps?: boolean;
}

function ChartLabel({ text, isToday, caps }: ChartLabelProps) {
  return (
    <AppText
      variant="tag"
      color={isToday ? 'brandText' : 'muted'}
      maxFontSizeMultiplier={1.2}
      caps={caps}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-end' },
  day: { flex: 1, alignItems: 'center', gap: space.xs },
  bar: {
    alignSelf: 'stretch',
    borderRadius: radius.tag,
    backgroundColor: palette.skeleton,
    overflow: 'hidden',
  },
});
