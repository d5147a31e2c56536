import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { ProfileFields } from '../../components/account/ProfileFields';
import { SignInFrame } from '../../components/auth/SignInFrame';
import { AppText, Button, Column } from '../../components/shared';
import { useProfileForm } from '../../hooks/account/useProfileForm';
import { useSignOut } from '../../hooks/auth/useSignOut';

export function NameStepScreen() {
  const { t } = useTranslation(['signIn', 'common']);
  const form = useProfileForm();
  const signOut = useSignOut();

  return (
    <SignInFrame
      actions={
        <>
          <Button
            variant="soft"
            label={t('common:continue')}
            trailingIcon={ArrowRight}
            busy={form.isSaving}
            onPress={form.submit}
          />
          <Button
            variant="link"
            compact
            label={t('name.otherNumber')}
            onPress={() => signOut.mutate()}
          />
        </>
      }
    >
      <Column gap="sm">
        <AppText role="heading" variant="display">
          {t('name.headline')}
        </AppText>
        <AppText color="muted">{t('name.lead')}</AppText>
      </Column>
      <ProfileFields form={form} />
    </SignInFrame>
  );
}
