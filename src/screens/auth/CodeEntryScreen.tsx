import { formatPhone } from '@huacal/contract';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { CodeCells } from '../../components/auth/CodeCells';
import { ResendCode } from '../../components/auth/ResendCode';
import { SignInFrame } from '../../components/auth/SignInFrame';
import { AppText, BackButton, Button, Column } from '../../components/shared';
import { useCodeEntry } from '../../hooks/auth/useCodeEntry';
import type { ScreenProps } from '../../navigation/routes';

export function CodeEntryScreen({ route, navigation }: ScreenProps<'CodeEntry'>) {
  const { t } = useTranslation('signIn');
  const { phone, sentAt } = route.params;
  const entry = useCodeEntry(phone);

  return (
    <SignInFrame
      corner={<BackButton />}
      actions={
        <>
          <Button
            variant="soft"
            label={t('code.submit')}
            trailingIcon={ArrowRight}
            busy={entry.isChecking}
            onPress={entry.submit}
          />
          <ResendCode
            to={phone}
            sentAt={sentAt}
            onSent={resentAt => {
              navigation.setParams({ sentAt: resentAt });
              entry.type('');
            }}
          />
        </>
      }
    >
      <Column gap="sm">
        <AppText role="heading" variant="display">
          {t('code.headline')}
        </AppText>
        <Column>
          <AppText color="muted">{t('code.lead')}</AppText>
          <AppText variant="title">{formatPhone(phone)}</AppText>
        </Column>
      </Column>
      <CodeCells code={entry.code} error={entry.error} onType={entry.type} />
    </SignInFrame>
  );
}
