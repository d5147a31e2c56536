import { limits } from '@huacal/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalFile } from '../../ports/files';
import { ApiError, messageOf } from '../../services/core/ApiError';
import { getPorts } from '../../services/core/ports';
import { importMenu, previewImport, shareMenu } from '../../services/store/menu.service';
import { showToast } from '../../state/toasts';
import { useOwnStoreId } from './useOwnStore';

export function useMenuImport(onImported: () => void) {
  const { t } = useTranslation('catalog');
  const storeId = useOwnStoreId();
  const [file, setFile] = useState<LocalFile>();
  const isTooLarge = ({ bytes }: LocalFile) => bytes > limits.menuFile.bytes;

  const preview = useMutation({
    mutationFn: (picked: LocalFile) => previewImport(storeId, picked),
  });
  const saving = useMutation({
    mutationFn: (picked: LocalFile) => importMenu(storeId, picked),
    onSuccess: ({ added, changed }) => showToast(t('import.done', { count: added + changed })),
  });
  const picking = useMutation({
    mutationFn: () => getPorts().files.pickSpreadsheet(),
    onSuccess(picked) {
      if (picked) {
        setFile(picked);
        saving.reset();
        preview.reset();
      }
      if (picked && !isTooLarge(picked)) {
        preview.mutate(picked);
      }
    },
  });

  const error = picking.error ?? preview.error;
  const gotNoAnswer = preview.error instanceof ApiError && preview.error.isUnreachable;
  return {
    file,
    pick: () => picking.mutate(),
    isReading: preview.isPending,
    report: preview.data,
    readFailure: file && isTooLarge(file) ? t('import.tooLarge') : error && messageOf(error),
    readAgain: file && gotNoAnswer ? () => preview.mutate(file) : undefined,
    confirm: () => file && saving.mutate(file, { onSuccess: onImported }),
    isSaving: saving.isPending,
    saveFailure: saving.error && messageOf(saving.error),
  };
}

export function useMenuExport() {
  const storeId = useOwnStoreId();
  const { mutate, isPending, error } = useMutation({ mutationFn: () => shareMenu(storeId) });
  return { share: () => mutate(), isBusy: isPending, failure: error && messageOf(error) };
}
