import type { NotificationTray, PushChannel } from '../../src/ports/push';
import { onServerEvent } from '../../src/services/core/connection';
import { getPorts } from '../../src/services/core/ports';

/** Push with no ntfy: the notices of the app's own socket, shown through the given tray. */
export function createSocketChannel(tray: NotificationTray): PushChannel {
  return {
    register: async () => ((await tray.ask()) ? `local-${getPorts().device.randomId()}` : null),
    unregister: tray.clear,
    onMessage: handler => onServerEvent('notice', handler),
    isAllowed: tray.isAllowed,
    display: tray.display,
    onOpen: tray.onOpen,
  };
}
