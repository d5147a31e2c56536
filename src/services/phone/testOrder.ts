import { translator } from '../../copy';
import type { AlertText } from '../../ports/alarm';
import { setBackgroundNeed } from '../../state/background';
import { useTestOrder, type TestOrderStatus } from '../../state/phone';
import { api } from '../core/api';
import { getPorts } from '../core/ports';
import { scheduleTask, type CancelTask } from '../core/scheduler';
import type { WorkRole } from './phoneChecks';

/** Long enough to lock the phone. */
export const TEST_DELAY_SECONDS = 15;
const RING_MS = 12_000;

let cancelNextStep: CancelTask | undefined;

export const getTestOrderText = (): AlertText => ({
  title: translator.t('phone:test.title'),
  body: translator.t('phone:test.body'),
});

function setStatus(status: TestOrderStatus) {
  cancelNextStep?.();
  useTestOrder.setState({ status });
  setBackgroundNeed('testOrder', status === 'waiting' || status === 'ringing');
}

const isWaiting = () => useTestOrder.getState().status === 'waiting';

/** A store gets the alarm and a driver a notification, as for a real order. */
async function deliverTestOrder(role: WorkRole) {
  // A battery saver can cut the network and leave the timers running.
  await api('getMe');
  if (!isWaiting()) {
    return;
  }
  if (role === 'store') {
    setStatus('ringing');
    cancelNextStep = scheduleTask(() => setStatus('finished'), RING_MS);
  } else {
    const { title, body } = getTestOrderText();
    await getPorts().push.display(title, body);
    setStatus('finished');
  }
}

/** It creates nothing on the server. */
export function startTestOrder(role: WorkRole): void {
  setStatus('waiting');
  cancelNextStep = scheduleTask(
    () => deliverTestOrder(role).catch(() => isWaiting() && setStatus('failed')),
    TEST_DELAY_SECONDS * 1000,
  );
}

export const stopTestOrder = (): void => setStatus('idle');
