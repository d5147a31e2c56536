import { StyleSheet, View, type ViewProps } from 'react-native';
import { depth, palette, radius, space } from '../../theme';

/** A soft white card. `large` is the rounder, roomier one that holds an order. */
export function Card({ large, style, ...rest }: ViewProps & { large?: boolean }) {
  return <View {...rest} style={[styles.card, large && styles.large, style]} />;
}

/** A pale inset that groups facts, such as a bill. */
export function Well({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[styles.well, style]} />;
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.white,
    ...depth.card,
  },
  large: { padding: space.lg, borderRadius: radius.sheet },
  well: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.track,
    backgroundColor: palette.well,
  },
});
