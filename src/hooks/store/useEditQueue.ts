import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { discardEdit, forceEdit, retryEdits } from '../../services/store/edits.service';
import { useIsOnline } from '../../state/link';
import { useOutboxEntries } from '../../state/outbox';
import { showToast } from '../../state/toasts';
import { getEditMarks, hasFailed } from '../../services/store/editQueue';

/** How the owner's unsent edits stand. */
export function useEditQueue() {
  const { t } = useTranslation('catalog');
  const queue = useOutboxEntries('storeEdit');
  const isOnline = useIsOnline();
  const marks = useMemo(() => getEditMarks(queue, isOnline), [queue, isOnline]);
  const refused = queue.filter(hasFailed);
  const isHeldUp = !isOnline || queue.some(({ isStalled }) => isStalled);

  const retry = useCallback(
    (id: string) => {
      retryEdits(id);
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
    force: forceEdit,
  };
}
