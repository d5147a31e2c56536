import { translator } from '../../copy';
import { useStoreEdits } from '../../state/storeEdits';
import { showToast } from '../../state/toasts';
import { nextToSend, outdatedBy, type Lane, type QueuedEdit } from './editQueue';
import { ApiError, isRefusal, messageOf } from '../core/ApiError';
import { onConnected } from '../core/connection';
import { getPorts } from '../core/ports';
import { sendEdit } from './sendEdit';

const FIRST_RETRY_MS = 3_000;
const LONGEST_RETRY_MS = 300_000;

let storeId: string | undefined;
let retryMs = FIRST_RETRY_MS;
let nextRetry: ReturnType<typeof setTimeout> | undefined;
const busyLanes = new Set<Lane>();

const waiting = () => useStoreEdits.getState().queue;

type Which = (queued: QueuedEdit) => boolean;

function mark(which: Which, outcome: Pick<QueuedEdit, 'isStalled' | 'refusal'>): void {
  const queue = waiting().map(queued => (which(queued) ? { ...queued, ...outcome } : queued));
  useStoreEdits.setState({ queue });
}

/** Takes edits out of the queue and hands their photos over to the caller. */
export function withdrawEdits(which: Which): QueuedEdit[] {
  const queue = waiting();
  useStoreEdits.setState({ queue: queue.filter(queued => !which(queued)) });
  return queue.filter(which);
}

function drop(which: Which): void {
  const files = withdrawEdits(which).flatMap(({ edit }) => ('file' in edit ? edit.file : []));
  void Promise.allSettled(files.map(file => getPorts().camera.discard(file)));
}

const mayPassLater = (error: unknown) =>
  error instanceof ApiError && (error.isUnreachable || error.code === 'too_many_requests');

function retryLater(): void {
  if (!nextRetry) {
    nextRetry = setTimeout(sendWaitingEdits, retryMs);
    retryMs = Math.min(2 * retryMs, LONGEST_RETRY_MS);
  }
}

async function sendOne(id: string, lane: Lane, { key, edit, subject }: QueuedEdit): Promise<void> {
  const isThisOne: Which = queued => queued.key === key;
  try {
    await sendEdit(id, edit);
    retryMs = FIRST_RETRY_MS;
    drop(isThisOne);
  } catch (error) {
    if (mayPassLater(error)) {
      mark(isThisOne, { isStalled: true });
      retryLater();
    } else if (lane === 'photos' && isRefusal(error, 'product_archived')) {
      drop(isThisOne);
    } else if (waiting().some(isThisOne)) {
      mark(isThisOne, { refusal: messageOf(error) });
      showToast(translator.t('catalog:queue.refused', { name: subject }), 'red');
    }
  }
}

function advance(): void {
  for (const lane of ['text', 'photos'] as const) {
    const next = nextToSend(waiting(), lane);
    if (storeId && next && !busyLanes.has(lane)) {
      busyLanes.add(lane);
      void sendOne(storeId, lane, next).finally(() => {
        busyLanes.delete(lane);
        advance();
      });
    }
  }
}

function sendWaitingEdits(): void {
  clearTimeout(nextRetry);
  nextRetry = undefined;
  mark(queued => !!queued.isStalled, { isStalled: false });
  advance();
}

/** The edit shows at once, and is kept on the phone until the server has taken it. */
export function queueEdit(entry: Pick<QueuedEdit, 'edit' | 'subject' | 'draft'>): void {
  const latest = { ...entry, key: getPorts().device.randomId() };
  const outdated = outdatedBy(waiting(), latest);
  useStoreEdits.setState({ queue: [...waiting(), latest] });
  drop(queued => outdated.includes(queued));
  sendWaitingEdits();
}

export function retryEditsOf(id: string): void {
  mark(({ edit }) => edit.id === id, { refusal: undefined });
  sendWaitingEdits();
}

export function discardEdit({ key, edit }: QueuedEdit): void {
  const wasNew = edit.kind === 'addProduct' || edit.kind === 'addSection';
  drop(queued => (wasNew ? queued.edit.id === edit.id : queued.key === key));
  sendWaitingEdits();
}

export const discardAllEdits = (): void => drop(() => true);

/** Sends the queue now and at each reconnection, until the returned function is called. */
export function keepSendingEdits(ownStoreId: string): () => void {
  storeId = ownStoreId;
  sendWaitingEdits();
  const stopListening = onConnected(sendWaitingEdits);
  return () => {
    storeId = undefined;
    clearTimeout(nextRetry);
    stopListening();
  };
}
