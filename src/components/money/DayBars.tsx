import {
  daysIn,
  formatBusinessDay,
  formatPesos,
  type BusinessDay,
  type DaySpan,
} from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { palette, radius, size, space } from '../../theme';
import { AppText, Row } from '../shared';

interface DayBarsProps {
  label: string;
  span: DaySpan;
  today: BusinessDay;
  /** The day's parts, from the top of its bar down. */
  partsOf: (day: BusinessDay) => { cents: number; color: string }[];
}

const TALLEST = 72;
const WEEK = 7;

/** `850`, `1.2k`: it has to fit over a bar. */
function roughPesos(cents: number): string {
  const pesos = Math.round(cents / 100);
  return pesos < 1000
    ? String(pesos)
    : `${Number((pesos / 1000).toFixed(pesos < 10_000 ? 1 : 0))}k`;
}

/** One rounded bar a day. A week shows every amount; a month, only its best day's. */
export function DayBars({ label, span, today, partsOf }: DayBarsProps) {
  const { t } = useTranslation('money');
  const language = useLanguage();
  const bars = daysIn(span).map(day => {
    const parts = partsOf(day);
    return { day, parts, cents: parts.reduce((sum, part) => sum + part.cents, 0) };
  });
  const most = Math.max(1, ...bars.map(bar => bar.cents));
  const best = bars.find(bar => bar.cents === most);
  const isWeek = bars.length <= WEEK;
  const names = isWeek
    ? t('period.weekdays').split(' ')
    : bars.map((_, index) => (index % WEEK === 0 ? String(index + 1) : ' '));
  const spoken = bars
    .filter(bar => bar.cents !== 0)
    .map(bar => `${formatBusinessDay(bar.day, language)}: ${formatPesos(bar.cents)}`);

  return (
    <Row
      accessible
      role="img"
      aria-label={[label, ...spoken].join('. ')}
      gap={isWeek ? 'sm' : 'xxs'}
      style={styles.chart}
    >
      {bars.map((bar, index) => {
        const words = {
          variant: 'tag',
          color: bar.day === today ? 'brandText' : 'muted',
          align: 'center',
          maxFontSizeMultiplier: 1.2,
          style: styles.words,
        } as const;
        return (
          <View key={bar.day} style={styles.day}>
            {bar.cents > 0 && (isWeek || bar === best) && (
              <AppText {...words}>{roughPesos(bar.cents)}</AppText>
            )}
            <View
              style={[styles.bar, { height: Math.max(space.xs, (TALLEST * bar.cents) / most) }]}
            >
              {bar.parts.map(({ cents, color }) => (
                <View
                  key={color}
                  style={{ flexGrow: Math.max(0, cents), backgroundColor: color }}
                />
              ))}
            </View>
            <AppText {...words} caps>
              {names[index]}
            </AppText>
          </View>
        );
      })}
    </Row>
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
  words: { width: size.disc },
});
