import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { depth, palette, radius, size, space } from '../../theme';
import { AppText } from './AppText';
import { MemoizedIcon } from './MemoizedIcon';
import { Column, Row } from './Stacks';
import { Tappable } from './Tappable';

const TEXT_COLORS = {
  main: 'white',
  green: 'white',
  danger: 'white',
  soft: 'brandText',
  quiet: 'ink',
  quietDanger: 'red',
  dashed: 'brandText',
  link: 'brandText',
} as const;

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: keyof typeof TEXT_COLORS;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Splits the button: this amount, a hairline, then the action. */
  amount?: string;
  busy?: boolean;
  disabled?: boolean;
  /** Why it is disabled. Shown under the button only while it is. */
  reason?: string;
  compact?: boolean;
  /** For a screen reader, where several buttons show the same label. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A labelled button in one of the named looks. A busy one keeps its width. */
export function Button({
  label,
  onPress,
  variant = 'main',
  icon,
  trailingIcon,
  amount,
  busy,
  disabled,
  reason,
  compact,
  spokenLabel,
  style,
}: ButtonProps) {
  const isGreyed = disabled && !busy;
  const color = isGreyed ? 'muted' : TEXT_COLORS[variant];
  // An amount and its action share one line.
  const maxFontScale = amount === undefined ? 1.5 : 1.2;
  const iconSize = compact ? size.smallIcon : size.icon;

  return (
    <Column gap="sm" style={style}>
      <Tappable
        label={spokenLabel ?? (amount ? `${label}, ${amount}` : label)}
        onPress={onPress}
        haptic={TEXT_COLORS[variant] === 'white'}
        disabled={disabled || busy}
        aria-busy={busy}
        style={[
          styles.button,
          styles[variant],
          compact && styles.compact,
          variant === 'link' ? styles.link : isGreyed && styles.greyed,
        ]}
      >
        <Row gap="lg" style={[styles.content, busy && styles.unseen]}>
          <Row style={styles.action}>
            {icon && <MemoizedIcon icon={icon} size={iconSize} color={palette[color]} />}
            <AppText
              variant={compact ? 'caption' : 'body'}
              weight="bold"
              color={color}
              align="center"
              maxFontSizeMultiplier={maxFontScale}
              style={styles.label}
            >
              {label}
            </AppText>
            {trailingIcon && (
              <MemoizedIcon icon={trailingIcon} size={iconSize} color={palette[color]} />
            )}
          </Row>
          {amount !== undefined && (
            <>
              <View style={[styles.split, isGreyed && styles.greyedSplit]} />
              <AppText weight="bold" color={color} maxFontSizeMultiplier={maxFontScale}>
                {amount}
              </AppText>
            </>
          )}
        </Row>
        {busy && (
          <ActivityIndicator aria-hidden color={palette[color]} style={StyleSheet.absoluteFill} />
        )}
      </Tappable>
      {isGreyed && reason ? (
        <AppText variant="caption" color="muted" align="center">
          {reason}
        </AppText>
      ) : null}
    </Column>
  );
}

const outlined = { backgroundColor: palette.white, borderWidth: 1, borderColor: palette.line };

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    borderRadius: radius.card,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  main: { backgroundColor: palette.button, ...depth.button },
  green: { backgroundColor: palette.green, ...depth.control },
  danger: { backgroundColor: palette.redFill },
  soft: {
    minHeight: 60,
    borderRadius: radius.tile,
    backgroundColor: palette.brandTint,
    borderWidth: 1,
    borderColor: palette.brandEdge,
  },
  quiet: outlined,
  quietDanger: outlined,
  dashed: {
    backgroundColor: palette.brandWash,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: palette.brand,
  },
  link: { minHeight: size.touch, paddingHorizontal: space.none },
  compact: { minHeight: size.touch, borderRadius: radius.photo, paddingHorizontal: space.md },
  greyed: {
    backgroundColor: palette.chip,
    borderColor: palette.line,
    boxShadow: 'none',
  },
  // The amount is drawn first, yet read after the action.
  content: { flexDirection: 'row-reverse' },
  action: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
  label: { flexShrink: 1 },
  split: { width: 1, height: space.xl, backgroundColor: palette.sheen },
  greyedSplit: { backgroundColor: palette.handle },
  unseen: { opacity: 0 },
});
