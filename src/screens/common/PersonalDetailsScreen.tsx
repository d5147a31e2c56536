import { formatPhone } from '@huacal/contract';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { ProfileFields } from '../../components/account/ProfileFields';
import { Banner, Button, DiscardGuard, GlassHeader, Screen } from '../../components/shared';
import { useMe } from '../../hooks/account/useMe';
import { useProfileForm } from '../../hooks/account/useProfileForm';
import type { ScreenProps } from '../../navigation/routes';
import { showToast } from '../../state/toasts';

export function PersonalDetailsScreen({ navigation }: ScreenProps<'PersonalDetails'>) {
  const { t } = useTranslation(['account', 'common']);
  const { phone } = useMe();
  const form = useProfileForm(() => {
    showToast(t('details.saved'));
    navigation.goBack();
  });

  return (
    <Screen
      ground="white"
      header={<GlassHeader title={t('details.title')} />}
      footer={<Button label={t('common:save')} busy={form.isSaving} onPress={form.submit} />}
    >
      <ProfileFields form={form} />
      <Banner
        tone="neutral"
        icon={Lock}
        message={t('details.phone', { phone: formatPhone(phone) })}
      />
      <DiscardGuard when={form.isUnsaved} />
    </Screen>
  );
}
