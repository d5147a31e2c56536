import type { CardVerification } from '@huacal/contract';
import { translator } from '../../copy';
import { useCardVerification } from '../../state/cardVerification';
import { useAttempt } from '../../state/placing';
import { showToast } from '../../state/toasts';
import { api } from '../core/api';
import { isRefusal } from '../core/ApiError';
import { onConnected, onServerEvent } from '../core/connection';
import { isInForeground, onForeground } from '../core/foreground';
import { reportOrder } from './checkout.service';

const POLL_INTERVAL_MS = 4_000;

/** Resolves to null for a verification so old that the server has deleted it. */
const callVerificationRoute = (
  route: 'getCardVerification' | 'cancelCardVerification',
  id: string,
): Promise<CardVerification | null> =>
  api(route, { params: { id } }).catch(error =>
    isRefusal(error, 'not_found') ? null : Promise.reject(error),
  );

/** A null `result` ends the verification `id` with nothing to tell the customer. */
function applyResult(id: string, result: CardVerification | null): void {
  const { pending } = useCardVerification.getState();
  if (pending?.id !== id) {
    return;
  }
  if (result?.status === 'pending' || result?.status === 'processing') {
    const url = result.status === 'pending' ? result.url : null;
    useCardVerification.setState({ pending: { ...pending, url } });
    return;
  }
  if (result?.status === 'placed') {
    // After a restart, Checkout is not there to open Tracking.
    if (reportOrder(result.order)) {
      showToast(translator.t('shopping:checkout.arrived'));
    }
  } else if (result) {
    useAttempt.setState({ failure: { status: 'notVerified', message: result.message } });
  }
  useCardVerification.setState({ pending: null });
}

/** An order that the bank's approval has already placed stands, and is shown. */
export async function cancelVerification(id: string): Promise<void> {
  const result = await callVerificationRoute('cancelCardVerification', id);
  applyResult(id, result?.status === 'placed' ? result : null);
}

/** Follows the pending verification to its end, across restarts too. Returns its cleanup. */
export function startVerificationWatcher(): () => void {
  let isSyncing = false;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function schedulePoll(): void {
    clearTimeout(pollTimer);
    pollTimer = isStopped ? undefined : setTimeout(syncVerification, POLL_INTERVAL_MS);
  }

  async function syncVerification(): Promise<void> {
    const { pending } = useCardVerification.getState();
    if (!pending || isSyncing || !isInForeground()) {
      return;
    }
    isSyncing = true;
    try {
      applyResult(pending.id, await callVerificationRoute('getCardVerification', pending.id));
    } catch {
      // The next poll asks again.
    }
    isSyncing = false;
    schedulePoll();
  }

  const cleanups = [
    useCardVerification.subscribe(schedulePoll),
    onConnected(syncVerification),
    onForeground(syncVerification),
    onServerEvent('order:changed', syncVerification),
  ];
  schedulePoll();

  return () => {
    isStopped = true;
    clearTimeout(pollTimer);
    cleanups.forEach(cleanup => cleanup());
  };
}
