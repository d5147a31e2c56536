import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteAccount, previewDeletion } from '../../services/auth/account.service';
import { isRefusal, messageOf } from '../../services/core/ApiError';
import { showFailure } from '../../services/core/showFailure';
import { showToast } from '../../state/toasts';

type Question = 'plain' | 'blocked' | 'moneyOwed';

/** Finds what stands in the way of deletion, so that the person is asked the right question. */
export function useDeletion() {
  const { t } = useTranslation('account');
  const [isAsking, setAsking] = useState(false);
  const [question, setQuestion] = useState<Question>('plain');
  const [error, setError] = useState<string>();

  const check = useMutation({
    mutationFn: previewDeletion,
    onSuccess({ hasActiveOrder, hasOpenBalance }) {
      setQuestion(hasActiveOrder ? 'blocked' : hasOpenBalance ? 'moneyOwed' : 'plain');
      setError(undefined);
      setAsking(true);
    },
    onError: showFailure,
  });

  const deletion = useMutation({
    mutationFn: () => deleteAccount(question === 'moneyOwed'),
    onSuccess: () => showToast(t('deletion.done')),
    // An order or a debt can appear while the dialog is open.
    onError(failure) {
      if (isRefusal(failure, 'active_order')) {
        setQuestion('blocked');
      } else if (isRefusal(failure, 'open_balance')) {
        setQuestion('moneyOwed');
      } else {
        setError(messageOf(failure));
      }
    },
  });

  return {
    isAsking,
    question,
    error,
    isChecking: check.isPending,
    isDeleting: deletion.isPending,
    begin: () => check.mutate(),
    confirm: () => deletion.mutate(),
    close: () => setAsking(false),
  };
}
