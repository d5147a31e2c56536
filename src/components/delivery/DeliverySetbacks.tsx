import type { Order } from '@huacal/contract';
import BanknoteX from 'lucide-react-native/icons/banknote-x';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useReturnTerms } from '../../hooks/driver/useReturnTerms';
import { useOpenOrders } from '../../hooks/orders/useOrders';
import { useHasPassed } from '../../hooks/shared/useHasPassed';
import { useTown } from '../../hooks/shared/useTown';
import { useTownTime } from '../../hooks/shared/useTownTime';
import { openTab } from '../../navigation/shortcuts';
import { ConfirmedAction } from '../order';
import { Banner } from '../shared';

export function ReleaseOrder({ order }: { order: Order }) {
  const { t } = useTranslation('driver');
  const isOnlyOrder = useOpenOrders('driver').data?.length === 1;
  return (
    <ConfirmedAction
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
    <ConfirmedAction
      action="reportNobodyAtDoor"
      body={{ fromReportCount: order.doorReportCount }}
      orderId={order.id}
      icon={DoorClosed}
      label={t('door.action')}
      title={t('door.title')}
      message={t('door.message', { minutes })}
      confirmLabel={t('door.confirm')}
    />
  );
}

const DOOR_CANCELLATIONS = {
  refusal: { action: 'reportRefusalToPay', icon: BanknoteX },
  giveUp: { action: 'giveUpAtDoor', icon: Undo2 },
} as const;

export function CancelAtDoor({
  order,
  kind,
}: {
  order: Order;
  kind: keyof typeof DOOR_CANCELLATIONS;
}) {
  const { t } = useTranslation('cancellation');
  return (
    <ConfirmedAction
      {...DOOR_CANCELLATIONS[kind]}
      orderId={order.id}
      label={t(`${kind}.action`)}
      tone="red"
      title={t(`${kind}.title`)}
      message={useReturnTerms(order)}
      confirmLabel={t('startReturn.confirm')}
      cancelLabel={t('startReturn.keep')}
    />
  );
}

export function DoorWait({ order, until }: { order: Order; until: string }) {
  const { t } = useTranslation('driver');
  const townTime = useTownTime();
  return useHasPassed(Date.parse(until)) ? (
    <Banner icon={DoorClosed} title={t('door.overTitle')} message={t('door.over')}>
      <CancelAtDoor order={order} kind="giveUp" />
    </Banner>
  ) : (
    <Banner
      icon={DoorClosed}
      title={t('door.waitingTitle')}
      message={t('door.waiting', { time: townTime(until) })}
    />
  );
}
