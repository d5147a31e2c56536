import type { LucideIcon } from 'lucide-react-native';
import { memo, useContext, useRef, useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  type StyleProp,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import { fonts, lettering, palette, radius, size, space } from '../../theme';
import { AppText } from './AppText';
import { IconDisc } from './Discs';
import { FocusedField } from './FormScroll';
import { Row } from './Stacks';

export interface FieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  hint?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  /** Shows "12/140" against `maxLength`. */
  showCount?: boolean;
  /** Large bold type, for an amount that is the screen's main question. */
  large?: boolean;
  ref?: Ref<TextInput>;
  style?: StyleProp<ViewStyle>;
}

/** A text input with its label above, and its error or hint below. */
export const Field = memo(function FieldBody({
  label,
  error,
  hint,
  icon,
  trailing,
  showCount,
  large,
  style,
  onFocus,
  onBlur,
  ...input
}: FieldProps) {
  const [isFocused, setFocused] = useState(false);
  const frame = useRef<View>(null);
  const focusedField = useContext(FocusedField);

  return (
    <View ref={frame} collapsable={false} style={[styles.frame, style]}>
      <Row>
        <AppText weight="bold" grow aria-hidden>
          {label}
        </AppText>
        {showCount && (
          <AppText
            variant="caption"
            color="muted"
          >{`${input.value?.length ?? 0}/${input.maxLength}`}</AppText>
        )}
      </Row>
      <Row gap="md" style={[styles.box, isFocused && styles.focused, !!error && styles.faulty]}>
        {icon && <IconDisc icon={icon} square size={size.chip} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.muted}
          cursorColor={palette.brand}
          maxFontSizeMultiplier={1.6}
          {...input}
          onFocus={event => {
            setFocused(true);
            focusedField.current = frame.current;
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            if (focusedField.current === frame.current) {
              focusedField.current = null;
            }
            onBlur?.(event);
          }}
          style={[bareInput, large && styles.large, input.multiline && styles.multiline]}
        />
        {trailing}
      </Row>
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
});

/** What is wrong with the control above it. */
export function FieldError({ message }: { message: string }) {
  return (
    <AppText role="alert" aria-live="polite" variant="caption" weight="medium" color="red">
      {message}
    </AppText>
  );
}

/** A text input with no edge of its own, for a box that draws the edge and the focus. */
export const { bareInput } = StyleSheet.create({
  bareInput: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    alignSelf: 'stretch',
    padding: space.none,
    fontFamily: fonts.regular,
    fontSize: lettering.body.fontSize,
    color: palette.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

const styles = StyleSheet.create({
  frame: { gap: space.sm },
  box: {
    minHeight: size.field,
    paddingHorizontal: space.lg,
    paddingVertical: 1,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.fieldEdge,
    backgroundColor: palette.white,
  },
  focused: {
    paddingHorizontal: space.lg - 1,
    paddingVertical: 0,
    borderWidth: 2,
    borderColor: palette.brand,
  },
  faulty: { borderColor: palette.redFill },
  large: { fontFamily: fonts.bold, fontSize: lettering.amount.fontSize },
  multiline: {
    minHeight: 84,
    maxHeight: 160,
    paddingTop: space.md,
    paddingBottom: space.md,
    textAlignVertical: 'top',
  },
});
