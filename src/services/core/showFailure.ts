import { showToast } from '../../state/toasts';
import { messageOf } from './ApiError';
import { phone } from './phone';

/** For a failure that has no field or banner of its own. */
export function showFailure(error: unknown): void {
  phone().device.haptic('error');
  showToast(messageOf(error), 'red');
}
