import { showToast } from '../../state/toasts';
import { isInForeground } from '../core/foreground';
import { getPorts } from '../core/ports';

/** Reports an unsent entry with a toast, or with a notification while the app is not visible. */
export function alertUser(title: string, reason: string): void {
  if (isInForeground()) {
    showToast(title, 'red');
  } else {
    // It rejects while notifications are denied. The entry's own screen still shows the rejection.
    void Promise.allSettled([getPorts().push.display(title, reason)]);
  }
}
