import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { palette, radius, space } from '../../theme';
import { AppText, Tappable } from '../shared';

const DISC = 72;

interface CallKeyProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  fill?: 'muted' | 'green' | 'redFill';
  /** Makes the key a switch. */
  isOn?: boolean;
}

/** A large round button of the call screen, with its name beneath. */
export function CallKey({ icon: Icon, label, onPress, fill = 'muted', isOn }: CallKeyProps) {
  return (
    <Tappable
      label={label}
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      onPress={onPress}
      haptic
      style={styles.key}
    >
      <View style={[styles.disc, { backgroundColor: palette[isOn ? 'white' : fill] }]}>
        <Icon size={DISC * 0.4} color={isOn ? palette.ink : palette.white} />
      </View>
      <AppText variant="caption" color="white" align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  key: { flex: 1, alignItems: 'center', justifyContent: 'flex-start', gap: space.sm },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
