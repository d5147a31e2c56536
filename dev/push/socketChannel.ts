import type { NotificationTray, PushChannel } from '../../src/ports/push';
import { onServerEvent } from '../../src/services/core/connection';
import { phone } from '../../src/services/core/phone';

/** Push with no ntfy: the notices of the app's own socket, shown through the given tray. */
export function createSocketChannel(tray: NotificationTray): PushChannel {
  return {
    register: async () => ((await tray.ask()) ? `local-${phone().device.randomId()}` : null),
    unregister: tray.clear,
    onMessage: handler => onServerEvent('notice', handler),
    isAllowed: tray.isAllowed,
    display: tray.display,
    onOpen: tray.onOpen,
  };
}
