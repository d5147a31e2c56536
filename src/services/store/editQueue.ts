import type { ProductValues, StoreEdit } from './storeEdit';

export interface QueuedEdit {
  key: string;
  edit: StoreEdit;
  /** The name of what was edited. */
  subject: string;
  /** The whole product as the owner left it, from which a refused edit can be made again. */
  draft?: ProductValues;
  /** The last try got no answer. */
  isStalled?: boolean;
  /** The server's reason. The edit stays until the owner retries, corrects or discards it. */
  refusal?: string;
}

/** Photos travel apart, so that a slow upload never holds up a sold-out switch. */
export type Lane = 'text' | 'photos';

const laneOf = ({ edit }: QueuedEdit): Lane =>
  'file' in edit || edit.kind === 'removePhoto' ? 'photos' : 'text';

function idsNeededBy({ edit }: QueuedEdit): string[] {
  const sectionId = 'changes' in edit && 'sectionId' in edit.changes && edit.changes.sectionId;
  return sectionId ? [edit.id, sectionId] : [edit.id];
}

/** Edits go in order. One that was refused holds back only those that build on it. */
export function nextToSend(queue: QueuedEdit[], lane: Lane): QueuedEdit | undefined {
  const unsent = new Set<string>();
  for (const queued of queue) {
    const isFree = !queued.refusal && !idsNeededBy(queued).some(id => unsent.has(id));
    if (isFree && laneOf(queued) === lane && (lane === 'text' || !queued.isStalled)) {
      return queued.isStalled ? undefined : queued;
    }
    if (laneOf(queued) === 'text') {
      unsent.add(queued.edit.id);
    }
  }
}

const isMove = ({ edit }: QueuedEdit) => 'changes' in edit && 'position' in edit.changes;

/** The waiting edits that `latest` makes pointless. */
export const outdatedBy = (queue: QueuedEdit[], latest: QueuedEdit): QueuedEdit[] =>
  queue.filter(
    (queued, index) =>
      queued.edit.id === latest.edit.id &&
      (latest.edit.kind === 'archiveProduct' ||
        (laneOf(queued) === 'photos' && laneOf(latest) === 'photos') ||
        (index === queue.length - 1 && isMove(queued) && isMove(latest))),
  );

export interface Marks {
  text?: 'pending' | 'refused';
  photo?: 'sending' | 'failed';
}

/** What each edited thing shows beside its name. */
export function marksOf(queue: QueuedEdit[], isOnline: boolean): Map<string, Marks> {
  const marks = new Map<string, Marks>();
  for (const { edit, refusal, isStalled } of queue) {
    const mark = marks.get(edit.id) ?? {};
    if ('file' in edit) {
      mark.photo =
        refusal || isStalled || !isOnline || mark.text === 'refused' ? 'failed' : 'sending';
    } else {
      mark.text = refusal ? 'refused' : (mark.text ?? 'pending');
    }
    marks.set(edit.id, mark);
  }
  return marks;
}
