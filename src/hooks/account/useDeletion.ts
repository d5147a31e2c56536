import type { ReplyOf } from '@huacal/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteAccount, previewDeletion } from '../../services/auth/account.service';
import { isOutcomeUnknown, isRefusal, messageOf } from '../../services/core/ApiError';
import { showFailure } from '../../services/core/showFailure';

type DeletionPreview = ReplyOf<'previewDeletion'>;

function selectQuestion(preview?: DeletionPreview): 'plain' | 'blocked' | 'moneyOwed' {
  if (preview?.hasActiveOrder) {
    return 'blocked';
  }
  return preview?.hasOpenBalance ? 'moneyOwed' : 'plain';
}

/** Finds what stands in the way of deletion, so that the person is asked the right question. */
export function useDeletion() {
  const { t } = useTranslation('account');
  const [isAsking, setAsking] = useState(false);
  const [preview, setPreview] = useState<DeletionPreview>();
  const [error, setError] = useState<string>();

  const check = useMutation({
    mutationFn: previewDeletion,
    onSuccess(reply) {
      setPreview(reply);
      setError(undefined);
      setAsking(true);
    },
    onError: showFailure,
  });

  const deletion = useMutation({
    mutationFn: () => deleteAccount(preview?.hasOpenBalance ?? false),
    async onError(failure) {
      // An order or a debt can appear while the dialog is open.
      if (isRefusal(failure, 'active_order') || isRefusal(failure, 'open_balance')) {
        await previewDeletion().then(setPreview, () => setError(failure.message));
      } else {
        setError(isOutcomeUnknown(failure) ? t('deletion.unconfirmed') : messageOf(failure));
      }
    },
  });

  return {
    isAsking,
    question: selectQuestion(preview),
    debtCents: preview?.debtCents ?? 0,
    creditCents: preview?.creditCents ?? 0,
    storeName: preview?.storeName ?? null,
    error,
    isChecking: check.isPending,
    isDeleting: deletion.isPending,
    begin: () => check.mutate(),
    confirm: () => deletion.mutate(),
    close: () => setAsking(false),
  };
}
