import { formatPesos } from '@huacal/contract';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Row } from './Stacks';

interface FigureTileProps {
  label: string;
  value: string | number;
  tone?: Tone;
}

/** One figure on a tint. Tiles in a row share its width. */
export function FigureTile({ label, value, tone = 'brand' }: FigureTileProps) {
  const { text, tint } = tones[tone];
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.tile, { backgroundColor: tint }]}
    >
      <AppText variant="tag" color={text} caps style={styles.label}>
        {label}
      </AppText>
      <AppText
        variant={String(value).length > 6 ? 'title' : 'heading'}
        color={text}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </AppText>
    </View>
  );
}

interface AmountRowProps {
  label: string;
  cents: number;
  total?: boolean;
}

/** A line of a bill. The total is large and orange. */
export const AmountRow = memo(function AmountRowBody({ label, cents, total }: AmountRowProps) {
  const amount = formatPesos(cents);
  return (
    <Row spread wrap accessible role="group" aria-label={`${label}: ${amount}`}>
      <AppText
        variant={total ? 'title' : 'body'}
        color={total ? 'ink' : 'muted'}
        style={styles.amountLabel}
      >
        {label}
      </AppText>
      <AppText
        variant={total ? 'heading' : 'body'}
        weight="bold"
        color={total ? 'brandText' : 'ink'}
      >
        {amount}
      </AppText>
    </Row>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    gap: space.xxs,
    padding: 10,
    borderRadius: radius.card,
  },
  amountLabel: { flexGrow: 1, flexBasis: '45%' },
  label: { letterSpacing: 0 },
});
