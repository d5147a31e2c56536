import { zodResolver } from '@hookform/resolvers/zod';
import { limits, rejectionForm, type Order } from '@huacal/contract';
import { memo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOrderStep } from '../../../hooks/orders/useOrderStep';
import { useSheet } from '../../../hooks/shared/useSheet';
import { useIsOnline } from '../../../state/link';
import { Banner, Button, Chip, ChipRow, FormField, Sheet } from '../../shared';

const USUAL_REASONS = ['soldOut', 'busy', 'closing'] as const;

/** The store ends an order with a reason: it rejects a new one, or cannot prepare an accepted one. */
export const RejectOrder = memo(function RejectOrderBody({ order }: { order: Order }) {
  const { t } = useTranslation(['kitchen', 'cancellation']);
  const isOnline = useIsOnline();
  const sheet = useSheet<void>();
  const isAccepted = order.acceptedAt !== null;
  return (
    <>
      <Button
        label={t(isAccepted ? 'cancellation:cannotPrepare.action' : 'reject')}
        compact={isAccepted}
        variant="quietDanger"
        disabled={!isOnline}
        onPress={sheet.open}
      />
      {sheet.hasOpened && (
        <RejectionSheet order={order} visible={sheet.visible} onClose={sheet.close} />
      )}
    </>
  );
});

interface RejectionSheetProps {
  order: Order;
  visible: boolean;
  onClose: () => void;
}

function RejectionSheet({ order, visible, onClose }: RejectionSheetProps) {
  const { t } = useTranslation(['kitchen', 'common', 'cancellation']);
  const isAccepted = order.acceptedAt !== null;
  const action = isAccepted ? 'reportCannotPrepare' : 'rejectOrder';
  const copyGroup = isAccepted ? 'cancellation:cannotPrepare' : 'rejection';
  const reject = useOrderStep(action, order.id, { inModal: visible });
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(rejectionForm),
    defaultValues: { reason: '' },
  });
  const typed = useWatch({ control, name: 'reason' });

  return (
    <Sheet
      visible={visible}
      title={t(`${copyGroup}.title`, { code: order.code })}
      onClose={onClose}
      footer={
        <>
          {reject.failure ? <Banner tone="red" message={reject.failure} /> : null}
          <Button
            label={t(`${copyGroup}.confirm`)}
            variant="danger"
            reason={t('common:needsConnection')}
            onPress={() => handleSubmit(reject.take)()}
            {...reject.button}
          />
        </>
      }
    >
      <ChipRow label={t('rejection.usual')}>
        {USUAL_REASONS.map(key => t(`rejection.${key}`)).map(reason => (
          <Chip
            key={reason}
            label={reason}
            selected={reason === typed}
            onPress={() => setValue('reason', reason, { shouldValidate: true })}
          />
        ))}
      </ChipRow>
      <FormField
        control={control}
        name="reason"
        label={t('rejection.reason')}
        hint={t('rejection.hint')}
        invalidMessage={t('rejection.missing')}
        maxLength={limits.reason}
        showCount
      />
    </Sheet>
  );
}
