import { zodResolver } from '@hookform/resolvers/zod';
import { disputeForm, limits, type Order } from '@huacal/contract';
import Check from 'lucide-react-native/icons/check';
import { memo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOrderStep } from '../../../hooks/orders/useOrderStep';
import { CallButton } from '../../call';
import { ConfirmedAction, OrderCard, OrderEnding, OrderLines, PersonWell } from '../../order';
import { AppText, Banner, Button, FormField, Rule, Sheet, Tag } from '../../shared';

/** An order that was cancelled after pickup, until the store confirms that it has the goods. */
export const ReturnCard = memo(function ReturnCardBody({ order }: { order: Order }) {
  const { t } = useTranslation('cancellation');
  const { code, driver } = order;
  return (
    <OrderCard
      code={code}
      tags={<Tag tone="red" label={t('return.tag')} />}
      heading={order.customer.name}
    >
      <OrderEnding order={order} role="store" />
      <Rule dashed />
      <OrderLines items={order.items} prices={false} />
      {driver && (
        <PersonWell role="driver" name={driver.name}>
          <CallButton order={order} to="driver" name={driver.name ?? ''} />
        </PersonWell>
      )}
      <ConfirmedAction
        action="confirmReturn"
        orderId={order.id}
        icon={Check}
        label={t('return.confirm')}
        button={{ variant: 'green' }}
        tone="green"
        title={t('return.confirmTitle', { code })}
        message={t('return.confirmMessage')}
        confirmLabel={t('return.confirmSend')}
      />
      {order.return?.status !== 'disputed' && <DisputeReturn order={order} />}
    </OrderCard>
  );
});

function DisputeReturn({ order }: { order: Order }) {
  const { t } = useTranslation(['cancellation', 'common']);
  const [isOpen, setOpen] = useState(false);
  const dispute = useOrderStep('disputeReturn', order.id, { inModal: isOpen });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(disputeForm),
    defaultValues: { note: '' },
  });
  return (
    <>
      <Button
        compact
        variant="quietDanger"
        label={t('return.dispute')}
        disabled={dispute.button.disabled}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('return.disputeTitle', { code: order.code })}
        onClose={() => setOpen(false)}
        footer={
          <>
            {dispute.failure ? <Banner tone="red" message={dispute.failure} /> : null}
            <Button
              variant="danger"
              label={t('return.disputeSend')}
              reason={t('common:needsConnection')}
              onPress={() => handleSubmit(dispute.take)()}
              {...dispute.button}
            />
          </>
        }
      >
        <AppText color="muted">{t('return.disputeMessage')}</AppText>
        <FormField
          control={control}
          name="note"
          label={t('return.disputeNote')}
          maxLength={limits.reason}
          multiline
          showCount
        />
      </Sheet>
    </>
  );
}
