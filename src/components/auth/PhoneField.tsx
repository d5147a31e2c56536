import { readPhone } from '@huacal/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { depth, fonts, lettering, palette, radius, size, space } from '../../theme';
import { AppText, bareInput, Column, FieldError, Row } from '../shared';

interface PhoneFieldProps {
  value: string;
  onChangeText: (typed: string) => void;
  onSubmitEditing: () => void;
  error?: string;
}

export function PhoneField({ error, ...input }: PhoneFieldProps) {
  const { t } = useTranslation('signIn');
  const [isFocused, setFocused] = useState(false);
  const hasOwnCountry = input.value.includes('+');

  return (
    <Column gap="sm">
      <AppText variant="tag" color="muted" caps aria-hidden>
        {t('phone.label')}
      </AppText>
      <Row gap="md" style={[styles.box, isFocused && styles.focused, !!error && styles.faulty]}>
        {!hasOwnCountry && (
          <>
            <AppText variant="title">+52</AppText>
            <View style={styles.divider} />
          </>
        )}
        <TextInput
          {...input}
          aria-label={t('phone.label')}
          placeholder={t('phone.placeholder')}
          placeholderTextColor={palette.muted}
          cursorColor={palette.brand}
          inputMode="tel"
          autoComplete="tel"
          maxLength={30}
          maxFontSizeMultiplier={1.3}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[bareInput, styles.input]}
        />
        {readPhone(input.value) && <CircleCheck size={size.tabIcon} color={palette.green} />}
      </Row>
      {error ? (
        <FieldError message={error} />
      ) : (
        <AppText variant="caption" color="muted">
          {t('phone.abroad')}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 64,
    paddingHorizontal: space.lg,
    borderWidth: 2,
    borderColor: palette.white,
    borderRadius: radius.sheet,
    backgroundColor: palette.white,
    ...depth.control,
  },
  focused: { borderColor: palette.brand },
  faulty: { borderColor: palette.redFill },
  divider: { width: 1, height: space.xl, backgroundColor: palette.line },
  input: { fontFamily: fonts.medium, fontSize: lettering.title.fontSize, letterSpacing: 1 },
});
