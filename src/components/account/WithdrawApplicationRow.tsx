import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useApplicationWithdrawal } from '../../hooks/account/useApplicationWithdrawal';
import { Dialog, ListRow } from '../shared';

export function WithdrawApplicationRow({ role }: { role: 'store' | 'driver' }) {
  const { t } = useTranslation('catalog');
  const withdrawal = useApplicationWithdrawal();
  return (
    <>
      <ListRow
        icon={Undo2}
        label={t('withdrawal.action')}
        detail={t(`withdrawal.${role}.hint`)}
        onPress={withdrawal.openDialog}
      />
      <Dialog
        visible={withdrawal.isDialogOpen}
        icon={Undo2}
        tone="red"
        title={t('withdrawal.title')}
        message={t(`withdrawal.${role}.message`)}
        confirmLabel={t('withdrawal.confirm')}
        onConfirm={withdrawal.confirm}
        onClose={withdrawal.closeDialog}
        busy={withdrawal.isPending}
        error={withdrawal.errorMessage}
      />
    </>
  );
}
