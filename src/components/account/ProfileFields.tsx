import Mail from 'lucide-react-native/icons/mail';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import type { useProfileForm } from '../../hooks/account/useProfileForm';
import { messageOf } from '../../services/core/ApiError';
import { Banner, Column, FormField } from '../shared';

export function ProfileFields({ form }: { form: ReturnType<typeof useProfileForm> }) {
  const { t } = useTranslation('signIn');
  return (
    <Column gap="lg">
      <FormField
        control={form.control}
        name="name"
        label={t('name.name')}
        icon={User}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormField
        control={form.control}
        name="email"
        label={t('name.email')}
        icon={Mail}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      {form.failure && <Banner tone="red" message={messageOf(form.failure)} />}
    </Column>
  );
}
