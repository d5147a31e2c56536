import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { getPorts } from '../../services/core/ports';
import { motion, size } from '../../theme';

interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** What a screen reader says. */
  label: string;
  onPress?: () => void;
  haptic?: boolean;
  /** Wide things such as rows and cards dim, since shrinking would move them too far. */
  feedback?: 'shrink' | 'dim';
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a label, a role, a 44 dp target and a visible press. */
export function Tappable({
  label,
  role = 'button',
  onPress,
  haptic,
  feedback = 'shrink',
  style,
  ...rest
}: TappableProps) {
  const press = () => {
    if (haptic) {
      getPorts().device.haptic('tap');
    }
    onPress?.();
  };

  return (
    <Pressable
      {...rest}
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
