import { canTransition, type Order } from '@huacal/contract';
import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFinishDelivery } from '../../hooks/driver/useActiveDelivery';
import { useOpenOrders } from '../../hooks/orders/useOrders';
import { useOrderStep } from '../../hooks/orders/useOrderStep';
import { useIsOnline } from '../../state/link';
import { ConfirmedAction } from '../order';
import { Banner, Button, Dialog } from '../shared';
import { CashSheet } from './CashSheet';
import { FarFromPinBanner } from './FarFromPinBanner';

/** With several orders it asks which bag, since the next order's button appears in its place. */
export function PickUpButton({ order }: { order: Order }) {
  const { t } = useTranslation(['driver', 'common', 'amend']);
  const hasSeveralOrders = (useOpenOrders('driver').data?.length ?? 0) > 1;
  const [isConfirming, setConfirming] = useState(false);
  const { take, button, failure, reset } = useOrderStep('pickUpOrder', order.id, {
    inModal: isConfirming,
  });
  const waitReason = order.awaitsReplacement ? 'amend:waiting' : 'delivery.notReady';

  function openConfirmation() {
    reset();
    setConfirming(true);
  }

  return (
    <>
      <Button
        label={t('delivery.pickUp')}
        icon={ShoppingBag}
        busy={button.busy}
        disabled={
          button.disabled ||
          !canTransition(order, 'driver', order.transfer ? 'receiveTransfer' : 'pickup')
        }
        reason={t(button.disabled ? 'common:needsConnection' : waitReason)}
        onPress={hasSeveralOrders ? openConfirmation : () => take()}
      />
      <Dialog
        visible={isConfirming}
        icon={ShoppingBag}
        title={t('delivery.hasBag', { code: order.code })}
        message={`${order.store.name} · ${order.customer.name ?? t('customer')}`}
        confirmLabel={t('delivery.confirmBag')}
        busy={button.busy}
        error={failure}
        onConfirm={() => take()}
        onClose={() => setConfirming(false)}
      />
    </>
  );
}

/** It takes the place of Picked up, so even a card order asks: a double tap must not charge anyone. */
export function DeliverButton({ order }: { order: Order }) {
  const { t } = useTranslation(['driver', 'common']);
  const { finish, isPending, isUnsent, failure } = useFinishDelivery(order);
  const isOnline = useIsOnline();
  const [isConfirming, setConfirming] = useState(false);
  const confirmation = {
    visible: isConfirming && !isUnsent,
    busy: isPending,
    error: failure,
    onClose: () => setConfirming(false),
  };

  return (
    <>
      {isUnsent ? (
        <Banner
          tone="green"
          icon={CloudUpload}
          title={t('delivery.unsent.title')}
          message={t('delivery.unsent.message')}
        />
      ) : (
        <Button
          label={t('delivery.deliver')}
          icon={Check}
          variant="green"
          disabled={!isOnline}
          reason={t('common:needsConnection')}
          onPress={() => setConfirming(true)}
        />
      )}
      {order.paymentMethod === 'cash' ? (
        <CashSheet {...confirmation} order={order} onConfirm={finish} />
      ) : (
        <Dialog
          {...confirmation}
          tone="green"
          title={t('delivery.handedOver')}
          message={`#${order.code} · ${order.customer.name ?? t('customer')}\n${t('delivery.paidByCard')}`}
          confirmLabel={t('delivery.confirm')}
          onConfirm={() => finish({})}
        >
          <FarFromPinBanner order={order} />
        </Dialog>
      )}
    </>
  );
}

export function HandBackButton({ order }: { order: Order }) {
  const { t } = useTranslation(['cancellation', 'common']);
  return (
    <ConfirmedAction
      action="handBackReturn"
      orderId={order.id}
      icon={Undo2}
      label={t('handBack.action')}
      button={{ variant: 'main', reason: t('common:needsConnection') }}
      tone="brand"
      title={t('handBack.title')}
      message={t('handBack.message', { store: order.store.name, code: order.code })}
      confirmLabel={t('handBack.confirm')}
    />
  );
}
