import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { discardEdit, retryEditsOf } from '../../services/store/edits.service';
import { useIsOnline } from '../../state/link';
import { useStoreEdits } from '../../state/storeEdits';
import { showToast } from '../../state/toasts';
import { marksOf } from '../../services/store/editQueue';

/** How the owner's unsent edits stand. */
export function useEditQueue() {
  const { t } = useTranslation('catalog');
  const queue = useStoreEdits(state => state.queue);
  const isOnline = useIsOnline();
  const marks = useMemo(() => marksOf(queue, isOnline), [queue, isOnline]);
  const refused = queue.filter(({ refusal }) => refusal);
  const isHeldUp = !isOnline || queue.some(({ isStalled }) => isStalled);

  const retry = useCallback(
    (id: string) => {
      retryEditsOf(id);
      if (!isOnline) {
        showToast(t('queue.whenBack'), 'amber');
      }
    },
    [isOnline, t],
  );

  return {
    marks,
    refused,
    heldUp: isHeldUp ? queue.length - refused.length : 0,
    retry,
    discard: discardEdit,
  };
}
