import { zodResolver } from '@hookform/resolvers/zod';
import {
  disputeForm,
  formatPesos,
  handoverForm,
  issuesIn,
  type Handover,
  type Holding,
} from '@huacal/contract';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getPorts } from '../../services/core/ports';
import {
  confirmHandover,
  disputeHandover,
  recordCashReceived,
  recordHandover,
} from '../../services/money/money.service';
import { useLanguage } from '../shared/useLanguage';
import { useCashMutation } from './useCashMutation';

/** Records a handover as `role`. Each mount makes one id, so that a second tap cannot record it twice. */
export function useHandoverForm(
  role: 'driver' | 'store',
  holding: Holding,
  onRecorded: () => void,
) {
  const { t } = useTranslation(['money', 'cash']);
  const [id] = useState(() => getPorts().device.randomId());
  const form = useForm({
    resolver: zodResolver(
      handoverForm.extend({ amountCents: handoverForm.shape.amountCents.max(holding.heldCents) }),
    ),
    defaultValues: { amountCents: holding.heldCents },
  });
  const record = useCashMutation(
    (amountCents: number) =>
      role === 'driver'
        ? recordHandover(id, holding.storeId, amountCents)
        : recordCashReceived(id, holding, amountCents),
    t(role === 'driver' ? 'handover.recorded' : 'cash:receipt.recorded'),
  );

  return {
    control: form.control,
    isSending: record.isPending,
    error: record.error,
    submit: form.handleSubmit(({ amountCents }) =>
      record.mutate(amountCents, { onSuccess: onRecorded }),
    ),
  };
}

/** The store's side. */
export function useHandoverAnswer({ id, amountCents }: Handover, onDisputed: () => void) {
  const { t } = useTranslation('money');
  const form = useForm({
    resolver: zodResolver(disputeForm, issuesIn(useLanguage())),
    defaultValues: { note: '' },
  });
  const confirm = useCashMutation<void>(
    () => confirmHandover(id),
    t('handover.confirmed', { amount: formatPesos(amountCents) }),
  );
  const dispute = useCashMutation(
    (note: string | null) => disputeHandover(id, note),
    t('handover.disputeSent'),
  );
  const submitDispute = form.handleSubmit(({ note = null }) =>
    dispute.mutate(note, { onSuccess: onDisputed }),
  );
  return { confirm, dispute, form, submitDispute };
}
