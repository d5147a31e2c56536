import CircleX from 'lucide-react-native/icons/circle-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrderAction } from '../../hooks/useOrderAction';
import { useIsOnline } from '../../state/link';
import { showFailure } from '../../services/core/showFailure';
import { Button, Dialog } from '../shared';

export function CancelOrder({ orderId }: { orderId: string }) {
  const { t } = useTranslation('tracking');
  const isOnline = useIsOnline();
  const [isAsking, setAsking] = useState(false);
  const cancel = useOrderAction('cancelOrder', orderId);

  async function confirm() {
    // Awaited, since a store that accepts first takes this button away before the refusal comes.
    await cancel.mutateAsync().catch(showFailure);
    setAsking(false);
  }

  return (
    <>
      <Button
        variant="quietDanger"
        label={t('cancel.action')}
        disabled={!isOnline}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={isAsking}
        icon={CircleX}
        tone="red"
        title={t('cancel.title')}
        message={t('cancel.message')}
        confirmLabel={t('cancel.confirm')}
        cancelLabel={t('cancel.keep')}
        busy={cancel.isPending}
        onConfirm={confirm}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
