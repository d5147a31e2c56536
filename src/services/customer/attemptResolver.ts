import { useAttempt, useIsSendingOrder } from '../../state/placing';
import { onConnected } from '../core/connection';
import { getBackoffDelay, scheduleTask, type CancelTask } from '../core/scheduler';
import { resolveAttempt } from './checkout.service';

const BACKOFF = { initialMs: 2_000, maxMs: 60_000 };

/** Asks the server about an order whose response was lost, until it answers. Returns its cleanup. */
export function startAttemptResolver(): () => void {
  let cancelRetry: CancelTask | undefined;
  let isStopped = false;

  async function tryToResolve(failureCount = 0): Promise<void> {
    const { attempt } = useAttempt.getState();
    if (!attempt || isStopped || useIsSendingOrder.getState()) {
      return;
    }
    try {
      await resolveAttempt(attempt);
    } catch {
      cancelRetry?.();
      cancelRetry = scheduleTask(
        () => tryToResolve(failureCount + 1),
        getBackoffDelay(BACKOFF, failureCount + 1),
      );
    }
  }

  const cleanups = [
    useIsSendingOrder.subscribe(() => tryToResolve()),
    onConnected(() => tryToResolve()),
  ];
  void tryToResolve();

  return () => {
    isStopped = true;
    cancelRetry?.();
    cleanups.forEach(cleanup => cleanup());
  };
}
