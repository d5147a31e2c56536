import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { withdrawApplication } from '../../services/auth/application.service';
import { messageOf } from '../../services/core/ApiError';

export function useApplicationWithdrawal() {
  const [isDialogOpen, setDialogOpen] = useState(false);
  const closeDialog = () => setDialogOpen(false);
  const mutation = useMutation({ mutationFn: withdrawApplication, onSuccess: closeDialog });
  return {
    isDialogOpen,
    openDialog() {
      mutation.reset();
      setDialogOpen(true);
    },
    closeDialog,
    confirm: () => mutation.mutate(),
    isPending: mutation.isPending,
    errorMessage: mutation.error ? messageOf(mutation.error) : undefined,
  };
}
