import { memo } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  createTokenStyles,
  fonts,
  lettering,
  maxFontScales,
  palette,
  type PaletteColor,
} from '../../theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof lettering;
  weight?: keyof typeof fonts;
  color?: PaletteColor;
  align?: 'left' | 'center' | 'right';
  caps?: boolean;
  /** Takes the rest of its row, and wraps there. */
  grow?: boolean;
}

/** All text, on the theme's scale. */
export const AppText = memo(function AppTextBody({
  variant = 'body',
  weight,
  color = 'ink',
  align,
  caps,
  grow,
  style,
  ...rest
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      {...rest}
      style={[
        styles.text,
        lettering[variant],
        colorStyles[color],
        align && styles[align],
        weight && { fontFamily: fonts[weight] },
        caps && styles.caps,
        grow && styles.grow,
        style,
      ]}
    />
  );
});

const colorStyles = createTokenStyles(palette, color => ({ color }));

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  caps: { textTransform: 'uppercase', letterSpacing: 0.5 },
  grow: { flex: 1 },
});
