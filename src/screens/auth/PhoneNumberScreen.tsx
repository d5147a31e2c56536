import { readPhone, refusalMessage } from '@huacal/contract';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Motorbike from 'lucide-react-native/icons/motorbike';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PhoneField } from '../../components/auth/PhoneField';
import { SignInFrame } from '../../components/auth/SignInFrame';
import { SignOutStatus } from '../../components/auth/SignOutStatus';
import { AppText, Button, Column, Row } from '../../components/shared';
import { useCodeRequest } from '../../hooks/auth/useCodeRequest';
import { useLanguage } from '../../hooks/shared/useLanguage';
import type { ScreenProps } from '../../navigation/routes';
import { messageOf } from '../../services/core/ApiError';
import { depth, palette, radius, size, space } from '../../theme';

export function PhoneNumberScreen({ navigation }: ScreenProps<'PhoneNumber'>) {
  const { t } = useTranslation(['signIn', 'common', 'account', 'help']);
  const language = useLanguage();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const request = useCodeRequest(({ phone, sentAt }) =>
    navigation.navigate('CodeEntry', { phone, sentAt }),
  );

  function submit() {
    const number = readPhone(typed);
    setError(number ? undefined : refusalMessage('invalid_phone', language));
    if (number && !request.isPending) {
      request.mutate(
        { phone: number.e164, reuseActiveCode: true },
        { onError: failure => setError(messageOf(failure)) },
      );
    }
  }

  return (
    <SignInFrame
      corner={
        <Row style={styles.capsule}>
          <Motorbike size={size.icon} color={palette.brand} />
          <AppText weight="bold">Huacal</AppText>
        </Row>
      }
      actions={
        <>
          <Button
            variant="soft"
            label={t('common:continue')}
            trailingIcon={ArrowRight}
            busy={request.isPending}
            onPress={submit}
          />
          <Row wrap gap="none" style={styles.links}>
            <Button
              variant="link"
              compact
              label={t('help:terms')}
              onPress={() => navigation.navigate('Terms')}
            />
            <Button
              variant="link"
              compact
              label={t('account:privacy')}
              onPress={() => navigation.navigate('Privacy')}
            />
          </Row>
        </>
      }
    >
      <Column gap="sm">
        <AppText role="heading" variant="hero">
          {t('phone.headline')}
        </AppText>
        <AppText color="muted">{t('phone.lead')}</AppText>
      </Column>
      <SignOutStatus />
      <PhoneField
        value={typed}
        error={error}
        onChangeText={text => {
          setTyped(text);
          setError(undefined);
        }}
        onSubmitEditing={submit}
      />
      <AppText variant="caption" color="muted">
        {t('help:consent')}
      </AppText>
    </SignInFrame>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center', columnGap: space.xl },
  capsule: {
    minHeight: size.chip,
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    backgroundColor: palette.white,
    ...depth.card,
  },
});
