import { showToast } from '../../state/toasts';
import { messageOf } from './ApiError';
import { getPorts } from './ports';

/** For a failure that has no field or banner of its own. */
export function showFailure(error: unknown): void {
  getPorts().device.haptic('error');
  showToast(messageOf(error), 'red');
}
