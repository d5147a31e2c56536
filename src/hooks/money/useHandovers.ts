import { zodResolver } from '@hookform/resolvers/zod';
import {
  disputeForm,
  formatPesos,
  handoverForm,
  issuesIn,
  type Handover,
  type Holding,
} from '@huacal/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getPorts } from '../../services/core/ports';
import {
  confirmHandover,
  disputeHandover,
  recordHandover,
  refreshMoney,
} from '../../services/money/money.service';
import { showToast } from '../../state/toasts';
import { useLanguage } from '../shared/useLanguage';

function useHandoverStep<Input>(step: (input: Input) => Promise<Handover>, done: string) {
  return useMutation({
    mutationFn: step,
    onSuccess: () => showToast(done),
    // Also after a failure: the server may have acted, and only its answer been lost.
    onSettled: (_handover, error) => {
      getPorts().device.haptic(error ? 'error' : 'success');
      void refreshMoney();
    },
  });
}

/** The driver's side. Each opening makes one id, so that a second tap cannot record it twice. */
export function useHandoverForm() {
  const { t } = useTranslation('money');
  const [draft, setDraft] = useState<Holding & { id: string }>();
  const [isOpen, setOpen] = useState(false);
  const form = useForm({
    resolver: zodResolver(
      handoverForm.extend({
        amountCents: handoverForm.shape.amountCents.max(draft?.heldCents ?? 0),
      }),
    ),
  });
  const record = useHandoverStep(
    (input: Parameters<typeof recordHandover>) => recordHandover(...input),
    t('handover.recorded'),
  );
  const close = () => setOpen(false);

  return {
    holding: draft,
    isOpen,
    control: form.control,
    isSending: record.isPending,
    error: record.error,
    close,
    open(holding: Holding) {
      setDraft({ ...holding, id: getPorts().device.randomId() });
      form.reset({ amountCents: holding.heldCents });
      record.reset();
      setOpen(true);
    },
    submit: form.handleSubmit(({ amountCents }) => {
      if (draft) {
        record.mutate([draft.id, draft.storeId, amountCents], { onSuccess: close });
      }
    }),
  };
}
export type HandoverForm = ReturnType<typeof useHandoverForm>;

/** The store's side. */
export function useHandoverAnswer({ id, amountCents }: Handover, onDisputed: () => void) {
  const { t } = useTranslation('money');
  const form = useForm({
    resolver: zodResolver(disputeForm, issuesIn(useLanguage())),
    defaultValues: { note: '' },
  });
  const confirm = useHandoverStep<void>(
    () => confirmHandover(id),
    t('handover.confirmed', { amount: formatPesos(amountCents) }),
  );
  const dispute = useHandoverStep(
    (note: string | null) => disputeHandover(id, note),
    t('handover.disputeSent'),
  );
  const submitDispute = form.handleSubmit(({ note = null }) =>
    dispute.mutate(note, { onSuccess: onDisputed }),
  );
  return { confirm, dispute, form, submitDispute };
}
