import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette, radius, size, space } from '../../theme';
import { AppText } from './AppText';
import { MemoizedIcon } from './MemoizedIcon';
import { Row } from './Stacks';
import { Tappable } from './Tappable';

interface StepperProps {
  /** What is being counted, for the two buttons' spoken labels. */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  format?: (value: number) => string;
  /** The small box of a product tile or a cart line. */
  compact?: boolean;
  /** Widens the compact box for a value of several characters. */
  wide?: boolean;
  /** The plus button's `repeatKey`, to continue the taps of a control that the stepper replaces. */
  incrementKey?: string;
}

/** Minus, a number, plus. */
export const Stepper = memo(function StepperBody({
  label,
  value,
  min,
  max,
  step = 1,
  onChange,
  format = String,
  compact,
  wide,
  incrementKey,
}: StepperProps) {
  const { t } = useTranslation();
  const id = useId();
  const compactValueStyle = wide ? styles.wideValue : styles.compactValue;

  const stepButton = (icon: LucideIcon, spoken: string, next: number, repeatKey: string) => (
    <Tappable
      label={spoken}
      repeatKey={repeatKey}
      haptic
      disabled={next === value}
      onPress={() => onChange(next)}
      style={styles.step}
    >
      <MemoizedIcon
        icon={icon}
        size={compact ? size.smallIcon : size.icon}
        strokeWidth={2.5}
        color={next === value ? palette.handle : palette.brandText}
      />
    </Tappable>
  );

  return (
    <Row gap="none" spread style={compact ? [styles.compact, wide && styles.wide] : styles.full}>
      {compact && <View style={styles.box} />}
      {stepButton(Minus, t('less', { label }), Math.max(min, value - step), `${id}-`)}
      <View style={compact ? compactValueStyle : styles.value}>
        <AppText
          variant={compact ? 'body' : 'title'}
          weight="bold"
          align="center"
          aria-live="polite"
          maxFontSizeMultiplier={1.3}
        >
          {format(value)}
        </AppText>
      </View>
      {stepButton(
        Plus,
        t('more', { label }),
        Math.min(max, value + step),
        incrementKey ?? `${id}+`,
      )}
    </Row>
  );
});

interface AddControlProps extends Omit<StepperProps, 'label' | 'min' | 'compact'> {
  name: string;
  addLabel: string;
}

/** An add button that becomes a stepper in the same box. */
export function AddControl({ name, addLabel, value, onChange, ...stepper }: AddControlProps) {
  const incrementKey = useId();
  if (value > 0) {
    return (
      <Stepper
        compact
        label={name}
        value={value}
        min={0}
        incrementKey={incrementKey}
        onChange={onChange}
        {...stepper}
      />
    );
  }
  return (
    <Tappable
      label={`${addLabel} ${name}`}
      repeatKey={incrementKey}
      haptic
      onPress={() => onChange(1)}
      style={styles.compact}
    >
      <View style={styles.box}>
        <AppText variant="tag" color="brandText" align="center" caps maxFontSizeMultiplier={1.3}>
          {addLabel}
        </AppText>
      </View>
    </Tappable>
  );
}

const tinted = { backgroundColor: palette.brandTint, borderWidth: 1.5, borderColor: palette.brand };

const styles = StyleSheet.create({
  full: { ...tinted, minHeight: size.button, borderRadius: radius.card },
  // The box is drawn smaller than the two touch targets that lie over it.
  compact: { width: size.touch * 2, marginHorizontal: -space.xs },
  wide: { width: 'auto' },
  box: {
    ...tinted,
    position: 'absolute',
    top: 6,
    bottom: 6,
    left: space.xs,
    right: space.xs,
    justifyContent: 'center',
    borderRadius: radius.tag,
  },
  step: { alignItems: 'center' },
  value: { minWidth: space.xl },
  // Overlaps the empty edges of the touch targets, so that large text fits a product tile.
  wideValue: { marginHorizontal: -space.sm, pointerEvents: 'none' },
  compactValue: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
