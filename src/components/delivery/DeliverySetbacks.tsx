import type { Order } from '@huacal/contract';
import type { LucideIcon } from 'lucide-react-native';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenOrders } from '../../hooks/orders/useOrders';
import { useOrderStep } from '../../hooks/orders/useOrderStep';
import { useTown } from '../../hooks/shared/useTown';
import { useTownTime } from '../../hooks/shared/useTownTime';
import { openTab } from '../../navigation/shortcuts';
import { Banner, Button, Dialog } from '../shared';

interface ConfirmedStepProps {
  action: 'releaseOrder' | 'reportNobodyAtDoor';
  orderId: string;
  label: string;
  icon: LucideIcon;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onDone?: () => void;
}

function ConfirmedStep({ action, orderId, label, onDone, ...question }: ConfirmedStepProps) {
  const [isAsking, setAsking] = useState(false);
  const step = useOrderStep(action, orderId, { inModal: true, onDone });
  return (
    <>
      <Button
        label={label}
        icon={question.icon}
        variant="quiet"
        disabled={step.button.disabled}
        onPress={() => {
          step.reset();
          setAsking(true);
        }}
      />
      <Dialog
        {...question}
        visible={isAsking}
        tone="amber"
        busy={step.button.busy}
        error={step.failure}
        onConfirm={() => step.take()}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

export function ReleaseOrder({ order }: { order: Order }) {
  const { t } = useTranslation('driver');
  const isOnlyOrder = useOpenOrders('driver').data?.length === 1;
  return (
    <ConfirmedStep
      action="releaseOrder"
      orderId={order.id}
      icon={Undo2}
      label={t('release.action')}
      title={t('release.title')}
      message={t('release.message', { code: order.code })}
      confirmLabel={t('release.action')}
      cancelLabel={t('release.keep')}
      onDone={isOnlyOrder ? () => openTab('Offers') : undefined}
    />
  );
}

export function NobodyAtDoor({ order }: { order: Order }) {
  const { t } = useTranslation('driver');
  const minutes = useTown().doorWaitMinutes;
  return order.doorDeadlineAt ? null : (
    <ConfirmedStep
      action="reportNobodyAtDoor"
      orderId={order.id}
      icon={DoorClosed}
      label={t('door.action')}
      title={t('door.title')}
      message={t('door.message', { minutes })}
      confirmLabel={t('door.confirm')}
    />
  );
}

export function DoorWait({ until }: { until: string }) {
  const { t } = useTranslation('driver');
  const townTime = useTownTime();
  return (
    <Banner
      icon={DoorClosed}
      title={t('door.waitingTitle')}
      message={t('door.waiting', { time: townTime(until) })}
    />
  );
}
