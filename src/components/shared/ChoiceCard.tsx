import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { palette, radius, size, space, type PaletteColor } from '../../theme';
import { AppText } from './AppText';
import { MemoizedIcon } from './MemoizedIcon';
import { Column, Row } from './Stacks';
import { Tappable } from './Tappable';

interface ChoiceCardProps {
  label: string;
  detail?: string;
  icon?: LucideIcon;
  iconColor?: PaletteColor;
  selected: boolean;
  onPress: () => void;
  disabled?: boolean;
  /** Controls of its own, such as edit, which sit beside the choice. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** One of a few choices, as a card with a radio. */
export function ChoiceCard({
  label,
  detail,
  icon,
  iconColor,
  selected,
  onPress,
  disabled,
  trailing,
  style,
}: ChoiceCardProps) {
  return (
    <Row
      gap="none"
      style={[styles.card, selected && styles.chosen, disabled && styles.disabled, style]}
    >
      <Tappable
        role="radio"
        label={detail ? `${label}, ${detail}` : label}
        aria-checked={selected}
        disabled={disabled}
        onPress={onPress}
        feedback="dim"
        style={styles.choice}
      >
        {icon && (
          <MemoizedIcon
            icon={icon}
            size={size.tabIcon}
            color={palette[iconColor ?? (selected ? 'brand' : 'muted')]}
          />
        )}
        <Column style={styles.text}>
          <AppText weight="bold">{label}</AppText>
          {detail ? (
            <AppText variant="caption" color="muted">
              {detail}
            </AppText>
          ) : null}
        </Column>
        <ChoiceMark selected={selected} />
      </Tappable>
      {trailing}
    </Row>
  );
}

/** The radio or tick box drawn inside a choice. */
export function ChoiceMark({ selected, tick }: { selected: boolean; tick?: boolean }) {
  return (
    <View
      style={[
        styles.mark,
        selected && styles.marked,
        tick && styles.box,
        tick && selected && styles.ticked,
      ]}
    >
      {selected &&
        (tick ? (
          <Check size={size.inlineIcon} strokeWidth={3.5} color={palette.white} />
        ) : (
          <View style={styles.dot} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: palette.line,
    backgroundColor: palette.white,
  },
  chosen: { borderColor: palette.brand, backgroundColor: palette.brandWash },
  disabled: { opacity: 0.5 },
  text: { flexGrow: 1, flexShrink: 1 },
  choice: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.field,
    padding: space.md,
  },
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: palette.fieldEdge,
  },
  marked: { borderColor: palette.brand },
  box: { borderRadius: 6 },
  ticked: { backgroundColor: palette.brand },
  dot: {
    width: space.md,
    height: space.md,
    borderRadius: radius.round,
    backgroundColor: palette.brand,
  },
});
