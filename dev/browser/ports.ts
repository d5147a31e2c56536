import { scheduleWithJsTimer } from '../../platform/jsTimer';
import type { Ports } from '../../src/ports';
import { createSocketChannel } from '../push/socketChannel';
import { MapSurface } from './map/MapSurface';
import { camera } from './standIns/camera';
import { files } from './standIns/files';
import { locator } from './standIns/locator';
import { network, openSocket } from './standIns/network';
import { secrets, storage } from './standIns/storage';
import { surfaces } from './standIns/surfaces';
import { alarm, background, device, systemSettings } from './standIns/system';
import { notificationTray } from './standIns/tray';
import { voice } from './voice';

export const ports: Ports = {
  alarm,
  background,
  camera,
  device,
  files,
  location: locator,
  MapSurface,
  network,
  openSocket,
  push: createSocketChannel(notificationTray),
  scheduleTask: scheduleWithJsTimer,
  secrets,
  storage,
  surfaces,
  systemSettings,
  tileBaseUri: `${network.apiUrl}/dev/`,
  voice,
};
