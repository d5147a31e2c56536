import type { OutboxEntry } from '../../state/outbox';

export type QueuedEdit = OutboxEntry<'storeEdit'>;

/** Photos have their own lane, so that a slow upload never delays a sold-out switch. */
export const EDIT_LANES = ['text', 'photos'] as const;
type EditLane = (typeof EDIT_LANES)[number];

const FAILED_ERROR_COUNT = 5;

/** The owner is offered a way to correct or discard it. Unless rejected, it is still retried. */
export const hasFailed = ({ rejection, errorCount = 0 }: QueuedEdit): boolean =>
  rejection !== undefined || errorCount >= FAILED_ERROR_COUNT;

export const hasConflict = ({ rejection }: QueuedEdit): boolean =>
  rejection?.code === 'edit_conflict' || rejection?.code === 'amount_conflict';

export const getEditLane = ({ edit }: QueuedEdit): EditLane =>
  'file' in edit || edit.kind === 'removePhoto' ? 'photos' : 'text';

function getRequiredIds({ edit }: QueuedEdit): string[] {
  const sectionId = 'changes' in edit && 'sectionId' in edit.changes && edit.changes.sectionId;
  return sectionId ? [edit.id, sectionId] : [edit.id];
}

const getChangedFields = ({ edit }: QueuedEdit) =>
  'changes' in edit ? Object.keys(edit.changes) : [];

const changesAvailability = (entry: QueuedEdit): boolean =>
  getChangedFields(entry).some(field => field === 'available' || field === 'optionAvailability');

const isSoldOutSwitch = (entry: QueuedEdit) =>
  changesAvailability(entry) && getChangedFields(entry).length === 1;

/** Whether `entry` must wait for `earlier`, an unsent edit in the text lane. */
function isBlockedBy(entry: QueuedEdit, earlier: QueuedEdit): boolean {
  if (isSoldOutSwitch(entry)) {
    const isUnanswered = Boolean(earlier.isStalled) && !earlier.errorCount;
    const replacesOptions =
      getChangedFields(entry).includes('optionAvailability') &&
      getChangedFields(earlier).includes('optionGroups');
    return (
      isUnanswered ||
      (earlier.edit.id === entry.edit.id && (changesAvailability(earlier) || replacesOptions))
    );
  }
  const keepsOrder = getEditLane(entry) === 'text' && Boolean(earlier.isStalled);
  return keepsOrder || getRequiredIds(entry).includes(earlier.edit.id);
}

/**
 * Edits go in order. A rejected edit blocks only those that depend on it, and a sold-out switch
 * also passes an edit that fails with an internal error.
 */
export function selectNextEdit(queue: QueuedEdit[], lane: EditLane): QueuedEdit | undefined {
  const earlierEdits: QueuedEdit[] = [];
  for (const entry of queue) {
    const isReady = getEditLane(entry) === lane && !entry.rejection && !entry.isStalled;
    if (isReady && !earlierEdits.some(earlier => isBlockedBy(entry, earlier))) {
      return entry;
    }
    if (getEditLane(entry) === 'text') {
      earlierEdits.push(entry);
    }
  }
}

const isReorder = (entry: QueuedEdit) => getChangedFields(entry).includes('position');

/** The queued edits that `latest` makes redundant. */
export const findSupersededEdits = (queue: QueuedEdit[], latest: QueuedEdit): QueuedEdit[] =>
  queue.filter(
    (entry, index) =>
      entry.edit.id === latest.edit.id &&
      (latest.edit.kind === 'archiveProduct' ||
        (getEditLane(entry) === 'photos' && getEditLane(latest) === 'photos') ||
        (index === queue.length - 1 && isReorder(entry) && isReorder(latest))),
  );

export interface Marks {
  text?: 'pending' | 'refused';
  photo?: 'sending' | 'failed';
}

/** What each edited item shows beside its name, by its ID. */
export function getEditMarks(queue: QueuedEdit[], isOnline: boolean): Map<string, Marks> {
  const marks = new Map<string, Marks>();
  for (const entry of queue) {
    const mark = marks.get(entry.edit.id) ?? {};
    if ('file' in entry.edit) {
      const isBlocked = entry.isStalled || !isOnline || mark.text === 'refused';
      mark.photo = hasFailed(entry) || isBlocked ? 'failed' : 'sending';
    } else {
      mark.text = hasFailed(entry) ? 'refused' : (mark.text ?? 'pending');
    }
    marks.set(entry.edit.id, mark);
  }
  return marks;
}
