import { formatPhone, type StaffMember } from '@huacal/contract';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoveStaff } from '../../hooks/store/useStaff';
import { messageOf } from '../../services/core/ApiError';
import { Dialog, IconButton, ListRow } from '../shared';

export function StaffMemberRow({ member }: { member: StaffMember }) {
  const { t } = useTranslation('staff');
  const [isDialogOpen, setDialogOpen] = useState(false);
  const closeDialog = () => setDialogOpen(false);
  const removal = useRemoveStaff(closeDialog);
  const phone = formatPhone(member.phone);
  const name = member.name ?? phone;

  function openDialog() {
    removal.reset();
    setDialogOpen(true);
  }

  return (
    <>
      <ListRow
        icon={member.hasAccepted ? User : Hourglass}
        label={name}
        detail={member.hasAccepted ? phone : t('invited')}
        trailing={
          <IconButton
            icon={Trash}
            variant="plain"
            label={t('remove.action', { name })}
            onPress={openDialog}
          />
        }
      />
      <Dialog
        visible={isDialogOpen}
        icon={Trash}
        tone="red"
        title={t('remove.title', { name })}
        message={t(member.hasAccepted ? 'remove.member' : 'remove.invitation')}
        confirmLabel={t('remove.confirm')}
        onConfirm={() => removal.mutate(member.id)}
        onClose={closeDialog}
        busy={removal.isPending}
        error={removal.error ? messageOf(removal.error) : undefined}
      />
    </>
  );
}
