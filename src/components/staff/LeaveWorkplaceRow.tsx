import DoorOpen from 'lucide-react-native/icons/door-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveWorkplace } from '../../hooks/store/useStaff';
import { messageOf } from '../../services/core/ApiError';
import { RowGroup } from '../account/RowGroup';
import { Dialog, ListRow } from '../shared';

export function LeaveWorkplaceRow({ storeName }: { storeName: string }) {
  const { t } = useTranslation('staff');
  const [isDialogOpen, setDialogOpen] = useState(false);
  const leave = useLeaveWorkplace();

  function openDialog() {
    leave.reset();
    setDialogOpen(true);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon={DoorOpen}
          label={t('leave.action')}
          detail={storeName}
          onPress={openDialog}
        />
      </RowGroup>
      <Dialog
        visible={isDialogOpen}
        icon={DoorOpen}
        tone="red"
        title={t('leave.title', { store: storeName })}
        message={t('leave.message')}
        confirmLabel={t('leave.confirm')}
        onConfirm={() => leave.mutate()}
        onClose={() => setDialogOpen(false)}
        busy={leave.isPending}
        error={leave.error ? messageOf(leave.error) : undefined}
      />
    </>
  );
}
