import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius, size as sizes, tones, type Tone } from '../../theme';
import { AppText } from './AppText';

interface IconDiscProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  square?: boolean;
}

/** An icon on a tinted disc or rounded square. */
export const IconDisc = memo(function IconDiscBody({
  icon: Icon,
  tone = 'brand',
  size = sizes.disc,
  square,
}: IconDiscProps) {
  const { text, tint } = tones[tone];
  return (
    <View
      style={[
        styles.disc,
        square && styles.square,
        { width: size, height: size, backgroundColor: tint },
      ]}
    >
      <Icon
        size={size / 2}
        strokeWidth={size > sizes.logo ? 1.5 : 2}
        color={tone === 'brand' ? palette.brand : palette[text]}
      />
    </View>
  );
});

const INITIAL_LOOKS = {
  white: { fill: palette.white, text: 'button' },
  driver: { fill: palette.driver, text: 'ink' },
  tint: { fill: palette.brandTint, text: 'brandText' },
} as const;

interface InitialDiscProps {
  name: string;
  size?: number;
  variant?: keyof typeof INITIAL_LOOKS;
}

/** A person's first letter on a disc. */
export function InitialDisc({ name, size = sizes.touch, variant = 'tint' }: InitialDiscProps) {
  const { fill, text } = INITIAL_LOOKS[variant];
  const [initial = ''] = Array.from(name.trim());
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: fill }]}>
      <AppText
        weight="bold"
        color={text}
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  square: { borderRadius: radius.photo },
});
