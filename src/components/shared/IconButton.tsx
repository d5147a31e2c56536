import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { depth, palette, radius, size as sizes } from '../../theme';
import { MemoizedIcon } from './MemoizedIcon';
import { Tappable } from './Tappable';

const LOOKS = {
  white: { fill: palette.white, stroke: palette.ink },
  brand: { fill: palette.white, stroke: palette.brand },
  tint: { fill: palette.brandTint, stroke: palette.brandText },
  plain: { fill: palette.clear, stroke: palette.muted },
  main: { fill: palette.button, stroke: palette.white },
  green: { fill: palette.green, stroke: palette.white },
  danger: { fill: palette.redFill, stroke: palette.white },
};

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** `brand` is the white disc with an orange icon that sits on the band. */
  variant?: keyof typeof LOOKS;
  size?: number;
  disabled?: boolean;
  repeatKey?: string;
  style?: StyleProp<ViewStyle>;
}

/** A round button that shows only an icon. */
export function IconButton({
  icon,
  variant = 'white',
  size = sizes.disc,
  style,
  ...control
}: IconButtonProps) {
  const { fill, stroke } = LOOKS[variant];
  return (
    <Tappable {...control} style={[styles.centred, style]}>
      <View
        style={[
          styles.centred,
          { width: size, height: size, backgroundColor: fill },
          variant === 'white' && depth.control,
          control.disabled && styles.disabled,
        ]}
      >
        <MemoizedIcon icon={icon} size={size / 2} color={stroke} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  disabled: { opacity: 0.35 },
});
