import AsyncStorage from '@react-native-async-storage/async-storage';
import { phonePorts } from '.';
import type { Ports } from '../src/ports';
import { device } from './device';
import { httpsAddress } from './httpsAddress';
import { tray } from './notifications/tray';
import { createNtfyChannel } from './push/ntfyChannel';
import { scheduleTask } from './timers';

export function releasePorts({ apiUrl, pushUrl }: { apiUrl: string; pushUrl: string }): Ports {
  const push = createNtfyChannel({
    url: httpsAddress('PUSH_URL', pushUrl),
    storage: AsyncStorage,
    randomId: device.randomId,
    scheduleTask,
    tray,
  });
  return phonePorts(httpsAddress('API_URL', apiUrl), push);
}
