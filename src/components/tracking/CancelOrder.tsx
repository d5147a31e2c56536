import CircleX from 'lucide-react-native/icons/circle-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrderStep } from '../../hooks/orders/useOrderStep';
import { Button, Dialog } from '../shared';

interface CancelOrderProps {
  orderId: string;
  action?: 'cancelOrder' | 'withdrawOrder';
  message?: string;
}

export function CancelOrder({ orderId, action = 'cancelOrder', message }: CancelOrderProps) {
  const { t } = useTranslation('tracking');
  const [isAsking, setAsking] = useState(false);
  const cancel = useOrderStep(action, orderId);

  async function confirm() {
    await cancel.take();
    setAsking(false);
  }

  return (
    <>
      <Button
        variant="quietDanger"
        label={t('cancel.action')}
        disabled={cancel.button.disabled}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={isAsking}
        icon={CircleX}
        tone="red"
        title={t('cancel.title')}
        message={message ?? t('cancel.message')}
        confirmLabel={t('cancel.confirm')}
        cancelLabel={t('cancel.keep')}
        busy={cancel.button.busy}
        onConfirm={confirm}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
