import { StyleSheet, View, type ViewProps } from 'react-native';
import { createTokenStyles, space, type Space } from '../../theme';

interface StackProps extends ViewProps {
  gap?: Space;
  grow?: boolean;
}

interface RowProps extends StackProps {
  spread?: boolean;
  wrap?: boolean;
  top?: boolean;
}

/** Children side by side, centred on one line. */
export function Row({ gap = 'sm', grow, spread, wrap, top, style, ...rest }: RowProps) {
  return (
    <View
      {...rest}
      style={[
        styles.row,
        gapStyles[gap],
        grow && styles.grow,
        spread && styles.spread,
        wrap && styles.wrap,
        top && styles.top,
        style,
      ]}
    />
  );
}

/** Children one under another. */
export function Column({ gap = 'none', grow, style, ...rest }: StackProps) {
  return <View {...rest} style={[gapStyles[gap], grow && styles.grow, style]} />;
}

const gapStyles = createTokenStyles(space, gap => ({ gap }));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
});
