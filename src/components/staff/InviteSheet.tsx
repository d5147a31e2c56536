import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useInviteStaff } from '../../hooks/store/useStaff';
import { messageOf } from '../../services/core/ApiError';
import { useIsOnline } from '../../state/link';
import { AppText, Button, Field, Sheet } from '../shared';

export function InviteSheet({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  const { t } = useTranslation(['staff', 'common', 'signIn']);
  const isOnline = useIsOnline();
  const [phone, setPhone] = useState('');
  const invite = useInviteStaff(onClose);
  const submit = () => invite.mutate(phone);

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      dirty={phone !== '' && !invite.isSuccess}
      title={t('invite.action')}
      footer={
        <Button
          label={t('invite.send')}
          busy={invite.isPending}
          disabled={!isOnline}
          reason={t('common:needsConnection')}
          onPress={submit}
        />
      }
    >
      <Field
        label={t('invite.phone')}
        placeholder={t('signIn:phone.placeholder')}
        inputMode="tel"
        maxLength={30}
        value={phone}
        onChangeText={setPhone}
        onSubmitEditing={submit}
        error={invite.error && invite.variables === phone ? messageOf(invite.error) : undefined}
      />
      <AppText color="muted">{t('invite.hint')}</AppText>
    </Sheet>
  );
}
