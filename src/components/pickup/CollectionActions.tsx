import { canTransition, formatPesos, type Order } from '@huacal/contract';
import CircleX from 'lucide-react-native/icons/circle-x';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrderStep } from '../../hooks/orders/useOrderStep';
import { useHasPassed } from '../../hooks/shared/useHasPassed';
import { ConfirmedAction } from '../order';
import { Button, Dialog } from '../shared';

/** The two ways in which a store closes a ready pickup order. */
export function CollectionActions({ order }: { order: Order }) {
  const { t } = useTranslation('pickup');
  const isOverdue = useHasPassed(order.collectBy ? Date.parse(order.collectBy) : null);
  if (!canTransition(order, 'store', 'collect')) {
    return null;
  }
  return (
    <>
      <CollectedButton order={order} />
      {isOverdue && (
        <ConfirmedAction
          action="reportNotCollected"
          orderId={order.id}
          icon={CircleX}
          label={t('store.notCollected')}
          button={{ variant: 'quietDanger' }}
          tone="red"
          title={t('store.notCollectedTitle', { code: order.code })}
          message={t('store.notCollectedMessage')}
          confirmLabel={t('store.notCollectedConfirm')}
          cancelLabel={t('switch.keep')}
        />
      )}
    </>
  );
}

function CollectedButton({ order: { id, code, paymentMethod, totalCents } }: { order: Order }) {
  const { t } = useTranslation('pickup');
  const [isAsking, setAsking] = useState(false);
  const step = useOrderStep('markCollected', id, {
    inModal: true,
    done: t('store.done', { code }),
  });
  const amount = formatPesos(totalCents);
  return (
    <>
      <Button
        label={t('store.collected')}
        icon={PackageCheck}
        disabled={step.button.disabled}
        onPress={() => {
          step.reset();
          setAsking(true);
        }}
      />
      <Dialog
        visible={isAsking}
        icon={PackageCheck}
        title={t('store.title', { code })}
        message={t(`store.${paymentMethod}`, { amount })}
        confirmLabel={t(`store.confirm.${paymentMethod}`, { amount })}
        busy={step.button.busy}
        error={step.failure}
        onConfirm={() =>
          step.take(paymentMethod === 'cash' ? { cashCollectedCents: totalCents } : {})
        }
        onClose={() => setAsking(false)}
      />
    </>
  );
}
