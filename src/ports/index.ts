import type { Alarm } from './alarm';
import type { BackgroundWork } from './background';
import type { Camera } from './camera';
import type { Device } from './device';
import type { Files } from './files';
import type { Locator } from './location';
import type { MapSurface } from './map';
import type { Network } from './network';
import type { PushChannel } from './push';
import type { SecretVault } from './secrets';
import type { OpenSocket } from './socket';
import type { KeyValueStorage } from './storage';
import type { Surfaces } from './surfaces';
import type { SystemSettings } from './systemSettings';
import type { ScheduleTask } from './timers';
import type { Voice } from './voice';

/** Everything that the app needs from the phone. An entry point hands it in. */
export interface Ports {
  alarm: Alarm;
  background: BackgroundWork;
  camera: Camera;
  device: Device;
  files: Files;
  location: Locator;
  MapSurface: MapSurface;
  network: Network;
  openSocket: OpenSocket;
  push: PushChannel;
  scheduleTask: ScheduleTask;
  secrets: SecretVault;
  storage: KeyValueStorage;
  surfaces: Surfaces;
  systemSettings: SystemSettings;
  /** Prefixed to a `tileSet.path`, it gives the URI that an image loads the tile from. */
  tileBaseUri: string;
  voice: Voice;
}
