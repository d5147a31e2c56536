import { translator } from '../../copy';
import { filterByKind } from '../../state/outbox';
import { showToast } from '../../state/toasts';
import { meQuery } from '../auth/account.service';
import { isRefusal } from '../core/ApiError';
import { getPorts } from '../core/ports';
import { queryClient } from '../core/queries';
import { alertUser } from '../outbox/alertUser';
import {
  addEntry,
  getEntries,
  removeEntries,
  replaceEntry,
  resumeStalledEntries,
  retryEntries,
} from '../outbox/entries';
import type { EntryHandler } from '../outbox/OutboxWorker';
import { findSupersededEdits, getEditLane, type QueuedEdit } from './editQueue';
import { sendEdit } from './sendEdit';

const getQueuedEdits = () => filterByKind(getEntries(), 'storeEdit');

const getEditsByTarget = (targetId: string) =>
  getQueuedEdits().filter(({ edit }) => edit.id === targetId);

function deletePhotos(entries: QueuedEdit[]): void {
  const files = entries.flatMap(({ edit }) => ('file' in edit ? edit.file : []));
  void Promise.allSettled(files.map(file => getPorts().camera.discard(file)));
}

function deleteEdits(entries: QueuedEdit[]): void {
  removeEntries(entries);
  deletePhotos(entries);
}

/** Removes the edits of `targetId` from the outbox. The caller takes over their photos. */
export const withdrawEdits = (targetId: string): void => removeEntries(getEditsByTarget(targetId));

/** The edit shows at once, and stays in the outbox until the server accepts it. */
export function queueEdit(payload: Pick<QueuedEdit, 'edit' | 'subject' | 'draft'>): void {
  const entry: QueuedEdit = { ...payload, id: getPorts().device.randomId(), kind: 'storeEdit' };
  const superseded = findSupersededEdits(getQueuedEdits(), entry);
  addEntry(entry, superseded);
  deletePhotos(superseded);
  resumeStalledEntries();
}

export function retryEdits(targetId: string): void {
  retryEntries(getEditsByTarget(targetId));
  resumeStalledEntries();
}

/** Sends an edit that met a conflict again, this time over the other phone's value. */
export function forceEdit(entry: QueuedEdit): void {
  const { edit } = entry;
  if ('expected' in edit) {
    replaceEntry({ ...entry, edit: { ...edit, expected: undefined } });
  }
  retryEdits(edit.id);
}

/** Discarding a new product or section discards its later edits too. */
export function discardEdit(entry: QueuedEdit): void {
  const { kind, id } = entry.edit;
  deleteEdits(kind === 'addProduct' || kind === 'addSection' ? getEditsByTarget(id) : [entry]);
}

export function discardAllEdits(): void {
  const entries = getQueuedEdits();
  if (entries.length > 0) {
    deleteEdits(entries);
    const subjects = [...new Set(entries.map(({ subject }) => subject))].join(', ');
    alertUser(translator.t('catalog:queue.discarded', { count: entries.length }), subjects);
  }
}

/** Called once the server has an edit. Other kinds lose the pending mark on their row. */
function confirmSaved({ edit: { kind } }: QueuedEdit): void {
  if (kind === 'updateStore' || kind === 'addProduct' || kind === 'addSection') {
    showToast(translator.t(`catalog:queue.saved.${kind}`));
  }
}

export const storeEditHandler: EntryHandler<'storeEdit'> = {
  async send(entry) {
    const user = await queryClient.ensureQueryData(meQuery);
    const store = user.store ?? user.workplace;
    if (!store) {
      return discardAllEdits();
    }
    try {
      await sendEdit(store.id, entry.edit);
    } catch (error) {
      // The owner has deleted the product, so its photo is no longer needed.
      if (getEditLane(entry) !== 'photos' || !isRefusal(error, 'product_archived')) {
        throw error;
      }
    }
    deleteEdits(getQueuedEdits().filter(({ id }) => id === entry.id));
    confirmSaved(entry);
  },
  onRejected: ({ subject }, { message }) =>
    alertUser(translator.t('catalog:queue.refused', { name: subject }), message),
};
