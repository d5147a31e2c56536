import { formatPesos } from '@huacal/contract';
import { StyleSheet } from 'react-native';
import type { PaletteColor } from '../../theme';
import { AppText, Column } from '../shared';

interface HeadlineProps {
  label: string;
  cents: number;
  variant?: 'display' | 'amount' | 'title';
  color?: PaletteColor;
}

/** The amount that a card is about, under its label. */
export function Headline({ label, cents, variant = 'amount', color }: HeadlineProps) {
  const amount = formatPesos(cents);
  return (
    <Column
      gap="xxs"
      style={styles.headline}
      accessible
      role="group"
      aria-label={`${label}: ${amount}`}
    >
      <AppText variant="tag" color={color ?? 'muted'} caps>
        {label}
      </AppText>
      <AppText variant={variant} color={color} numberOfLines={1} adjustsFontSizeToFit>
        {amount}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  headline: { flexShrink: 1 },
});
