import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { palette, radius, size, space } from '../../theme';
import { AppText } from './AppText';
import { MemoizedIcon } from './MemoizedIcon';
import { Row } from './Stacks';
import { Tappable } from './Tappable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Leave it out for a chip that acts as a plain button. */
  selected?: boolean;
  variant?: 'value' | 'filter';
  icon?: LucideIcon;
  grow?: boolean;
  disabled?: boolean;
  spokenLabel?: string;
}

const CHOSEN_TEXT = { value: 'brandText', filter: 'white' } as const;

/** A capsule. A chosen filter is solid; a chosen value is tinted and outlined. */
export function Chip({
  label,
  onPress,
  selected,
  variant = 'value',
  icon,
  grow,
  disabled,
  spokenLabel,
}: ChipProps) {
  const color = selected ? CHOSEN_TEXT[variant] : 'ink';
  return (
    <Tappable
      label={spokenLabel ?? label}
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.target, grow && styles.grow, disabled && styles.disabled]}
    >
      <Row
        gap="xs"
        style={[
          styles.chip,
          styles[variant],
          selected && styles[`${variant}Chosen`],
          grow && styles.snug,
        ]}
      >
        {icon && <MemoizedIcon icon={icon} size={size.inlineIcon} color={palette[color]} />}
        <AppText
          variant="caption"
          weight={selected ? 'bold' : 'medium'}
          color={color}
          style={styles.label}
        >
          {label}
        </AppText>
      </Row>
    </Tappable>
  );
}

/** A named group of chips that wraps, or scrolls sideways from edge to edge. */
export function ChipRow({
  label,
  scroll,
  children,
}: {
  label: string;
  scroll?: boolean;
  children: ReactNode;
}) {
  const chips = (
    <Row
      role="radiogroup"
      aria-label={label}
      wrap={!scroll}
      style={[styles.row, scroll && styles.gutter]}
    >
      {children}
    </Row>
  );
  return scroll ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
    >
      {chips}
    </ScrollView>
  ) : (
    chips
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: space.xs },
  grow: { flexGrow: 1 },
  disabled: { opacity: 0.5 },
  chip: {
    minHeight: size.chip,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    borderWidth: 1,
  },
  snug: { paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
  value: { backgroundColor: palette.white, borderColor: palette.line },
  valueChosen: { backgroundColor: palette.brandTint, borderColor: palette.brand },
  filter: { backgroundColor: palette.chip, borderColor: palette.chip },
  filterChosen: { backgroundColor: palette.button, borderColor: palette.button },
  row: { rowGap: space.none },
  gutter: { paddingHorizontal: space.lg },
  bleed: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
});
