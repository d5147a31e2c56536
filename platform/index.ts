import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Ports } from '../src/ports';
import type { PushChannel } from '../src/ports/push';
import { appBuild } from './appBuild';
import { createBackgroundWork } from './background';
import { camera } from './camera';
import { device } from './device';
import { files } from './files';
import { locator } from './locator';
import { MapSurface, tileBaseUri } from './map/MapSurface';
import { networkTo } from './network';
import { alarm } from './notifications/alarm';
import { deleteObsoleteChannel } from './notifications/show';
import { listenForTaps } from './notifications/tray';
import { secrets } from './secrets';
import { socketTo } from './socket';
import { Frost } from './surfaces/Frost';
import { Gradient } from './surfaces/Gradient';
import { systemSettings } from './systemSettings';
import { scheduleTask } from './timers';
import { voice } from './voice';

/** The real phone behind every port. Call it once, as the entry loads: Notifee needs its handlers by then. */
export function phonePorts(apiUrl: string, push: PushChannel): Ports {
  listenForTaps();
  deleteObsoleteChannel();
  return {
    alarm,
    background: createBackgroundWork(),
    camera,
    device,
    files,
    location: locator,
    MapSurface,
    network: networkTo(apiUrl, appBuild),
    openSocket: socketTo(apiUrl, appBuild, scheduleTask),
    push,
    scheduleTask,
    secrets,
    storage: AsyncStorage,
    surfaces: { Frost, Gradient },
    systemSettings,
    tileBaseUri,
    voice,
  };
}
