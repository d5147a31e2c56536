import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTapGuard } from '../../hooks/shared/useTapGuard';
import { getPorts } from '../../services/core/ports';
import { motion, size } from '../../theme';

interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** What a screen reader says. */
  label: string;
  onPress?: () => void;
  haptic?: boolean;
  /** For a control that is meant to be tapped in quick succession. Controls may share a key. */
  repeatKey?: string;
  /** Wide things such as rows and cards dim, since shrinking would move them too far. */
  feedback?: 'shrink' | 'dim';
  style?: StyleProp<ViewStyle>;
}

/** The start of `label`, without the counts, amounts and details that change as a user edits. */
const getActionName = (label: string) => label.replace(/[,\d].*/s, '');

/**
 * The base of every control: a label, a role, a 44 dp target and a visible press.
 * It ignores a tap that cannot have been aimed at it.
 */
export function Tappable({
  label,
  role = 'button',
  onPress,
  haptic,
  repeatKey,
  feedback = 'shrink',
  style,
  ...rest
}: TappableProps) {
  const { ref, acceptTap } = useTapGuard(getActionName(label), repeatKey);

  const press = (event: GestureResponderEvent) => {
    if (!acceptTap(event)) {
      return;
    }
    if (haptic) {
      getPorts().device.haptic('tap');
    }
    onPress?.();
  };

  return (
    <Pressable
      {...rest}
      ref={ref}
      role={role}
      aria-label={label}
      onPress={press}
      style={({ pressed }) => [styles.target, style, pressed && styles[feedback]]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.touch, minHeight: size.touch, justifyContent: 'center' },
  shrink: { opacity: 0.9, transform: [{ scale: motion.pressScale }] },
  dim: { opacity: 0.65 },
});
