import {
  limits,
  unsureImportLayout,
  type ImportField,
  type ImportLayout,
  type ImportOptions,
  type UnsureImportLayout,
} from '@huacal/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalFile } from '../../ports/files';
import { ApiError, isRefusal, messageOf } from '../../services/core/ApiError';
import { getPorts } from '../../services/core/ports';
import { assignColumn, requiredFields } from '../../services/store/importColumns';
import { importMenu, previewImport, shareMenu } from '../../services/store/menu.service';
import { showToast } from '../../state/toasts';
import { useOwnStoreId } from './useOwnStore';

/** `candidates` has the fields that the owner has yet to choose. */
type DraftLayout = ImportLayout & Partial<Pick<UnsureImportLayout, 'candidates'>>;

interface Upload {
  file: LocalFile;
  options: ImportOptions;
}

const isTooLarge = ({ bytes }: LocalFile) => bytes > limits.menuFile.bytes;

function getNextQuestion({ candidates, fileColumns }: DraftLayout) {
  const field = requiredFields.find(each => candidates?.[each]);
  return field && { field, fileColumns, candidateIndexes: candidates?.[field] ?? [] };
}

export function useMenuImport(onImported: () => void) {
  const { t } = useTranslation('catalog');
  const storeId = useOwnStoreId();
  const [file, setFile] = useState<LocalFile>();
  const [layout, setLayout] = useState<DraftLayout>();
  const [skipFaulty, setSkipFaulty] = useState(false);

  const saving = useMutation({
    mutationFn: (upload: Upload) => importMenu(storeId, upload.file, upload.options),
    // Nothing changes when an earlier attempt was saved but its answer was lost.
    onSuccess: ({ changes: { length: count } }) =>
      showToast(count > 0 ? t('import.done', { count }) : t('import.upToDate')),
  });
  const preview = useMutation({
    mutationFn: (upload: Upload) => previewImport(storeId, upload.file, upload.options),
    onMutate() {
      setSkipFaulty(false);
      saving.reset();
    },
    onSuccess: setLayout,
    onError(error) {
      if (isRefusal(error, 'import_unsure_columns')) {
        setLayout(unsureImportLayout.safeParse(error.details).data);
      }
    },
  });
  const picking = useMutation({
    mutationFn: () => getPorts().files.pickSpreadsheet(),
    onSuccess(picked) {
      if (picked) {
        setFile(picked);
        setLayout(undefined);
        preview.reset();
      }
      if (picked && !isTooLarge(picked)) {
        preview.mutate({ file: picked, options: {} });
      }
    },
  });

  function updateLayout(getChanges: (current: DraftLayout) => Partial<DraftLayout>) {
    if (!file || !layout) {
      return;
    }
    const next = { ...layout, ...getChanges(layout) };
    setLayout(next);
    if (!getNextQuestion(next)) {
      preview.mutate({ file, options: { columns: next.columns, followStock: next.followStock } });
    }
  }

  function confirm() {
    if (file && preview.data) {
      const { columns, followStock } = preview.data;
      saving.mutate(
        { file, options: { columns, followStock, skipFaulty } },
        { onSuccess: onImported },
      );
    }
  }

  const question = layout && getNextQuestion(layout);
  const error = picking.error ?? (question ? null : preview.error);
  const gotNoAnswer = preview.error instanceof ApiError && preview.error.isUnreachable;
  const lastUpload = preview.variables;
  return {
    file,
    pick: () => picking.mutate(),
    isReading: preview.isPending,
    question,
    layout: question ? undefined : layout,
    report: preview.data,
    readFailure: file && isTooLarge(file) ? t('import.tooLarge') : error && messageOf(error),
    readAgain: lastUpload && gotNoAnswer ? () => preview.mutate(lastUpload) : undefined,
    chooseColumn: (field: ImportField, index: number | null) =>
      updateLayout(({ columns, candidates }) => ({
        columns: assignColumn(columns, field, index),
        candidates: { ...candidates, [field]: undefined },
      })),
    setFollowStock: (followStock: boolean) => updateLayout(() => ({ followStock })),
    skipFaulty,
    setSkipFaulty,
    confirm,
    isSaving: saving.isPending,
    saveFailure: saving.error && messageOf(saving.error),
  };
}

export function useMenuExport() {
  const storeId = useOwnStoreId();
  const { mutate, isPending, error } = useMutation({ mutationFn: () => shareMenu(storeId) });
  return { share: () => mutate(), isBusy: isPending, failure: error && messageOf(error) };
}
