import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { motion, NARROW_MAX_FONT_SCALE, palette, radius, size, space } from '../../theme';
import { AppText } from './AppText';
import { IconDisc } from './Discs';
import { Column } from './Stacks';
import { Tappable } from './Tappable';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const asSwitch = ({ label, value, onChange, disabled }: ToggleProps) =>
  ({
    role: 'switch',
    label,
    'aria-checked': value,
    disabled,
    haptic: true,
    feedback: 'dim',
    onPress: () => onChange(!value),
  }) as const;

/** A switch alone, for a row that names it some other way. */
export function Toggle(toggle: ToggleProps) {
  return (
    <Tappable {...asSwitch(toggle)}>
      <Track {...toggle} />
    </Tappable>
  );
}

interface ToggleRowProps extends ToggleProps {
  detail?: string;
  icon?: LucideIcon;
  /** Limits large text, for a switch that shares its row with other controls. */
  narrow?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A white row that is one switch from edge to edge, on the band or on a page. */
export function ToggleRow({ detail, icon, narrow, style, ...toggle }: ToggleRowProps) {
  const textProps = narrow ? { maxFontSizeMultiplier: NARROW_MAX_FONT_SCALE } : {};
  return (
    <Tappable
      {...asSwitch(toggle)}
      label={detail ? `${toggle.label}, ${detail}` : toggle.label}
      style={[styles.row, style]}
    >
      {icon && (
        <IconDisc icon={icon} square size={size.chip} tone={toggle.value ? 'green' : 'neutral'} />
      )}
      <Column grow>
        <AppText weight="bold" {...textProps}>
          {toggle.label}
        </AppText>
        {detail ? (
          <AppText variant="caption" color="muted" {...textProps}>
            {detail}
          </AppText>
        ) : null}
      </Column>
      <Track {...toggle} />
    </Tappable>
  );
}

const KNOB_TRAVEL = 20;

function Track({ value, disabled }: ToggleProps) {
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? KNOB_TRAVEL : 0, { duration: motion.quickMs }) }],
  }));
  return (
    <View style={[styles.track, value && styles.on, disabled && styles.disabled]}>
      <Animated.View style={[styles.knob, slide]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.field,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: palette.white,
  },
  track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: palette.fieldEdge },
  on: { backgroundColor: palette.green },
  disabled: { opacity: 0.4 },
  knob: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: palette.white },
});
