import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type { PermissionAnswer } from '../src/ports/permission';
import { queuePermissionRequest } from './serialQueue';

type Use = 'camera' | 'microphone' | 'location' | 'backgroundLocation';

const { ANDROID, IOS } = PERMISSIONS;

/** Any one of a use's permissions is enough. */
const NEEDED: Record<Use, Permission[]> =
  Platform.OS === 'ios'
    ? {
        camera: [IOS.CAMERA],
        microphone: [IOS.MICROPHONE],
        location: [IOS.LOCATION_WHEN_IN_USE],
        backgroundLocation: [IOS.LOCATION_ALWAYS],
      }
    : {
        camera: [ANDROID.CAMERA],
        microphone: [ANDROID.RECORD_AUDIO],
        // Android 12 ignores a request for the precise location alone.
        location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
        // Before Android 10 the background needed no permission of its own.
        backgroundLocation: [
          Number(Platform.Version) >= 29
            ? ANDROID.ACCESS_BACKGROUND_LOCATION
            : ANDROID.ACCESS_FINE_LOCATION,
        ],
      };

function answerFrom(statuses: Partial<Record<Permission, PermissionStatus>>): PermissionAnswer {
  const given = Object.values(statuses);
  return (['granted', 'denied'] as const).find(answer => given.includes(answer)) ?? 'blocked';
}

export const isPermitted = async (use: Use): Promise<boolean> =>
  answerFrom(await checkMultiple(NEEDED[use])) === 'granted';

export const askPermission = async (use: Use): Promise<PermissionAnswer> =>
  answerFrom(await queuePermissionRequest(() => requestMultiple(NEEDED[use])));

/** Both systems can grant an approximate location only. On iOS it rejects with no permission at all. */
export const isLocationPrecise = async (): Promise<boolean> =>
  Platform.OS === 'ios'
    ? (await checkLocationAccuracy()) === 'full'
    : (await check(ANDROID.ACCESS_FINE_LOCATION)) === 'granted';
