import notifee, { AndroidForegroundServiceType as ServiceType } from '@notifee/react-native';
import { AppState, Platform } from 'react-native';
import type { BackgroundNeed, BackgroundWork } from '../../src/ports/background';
import { isPermitted } from '../permissions';
import { setWakeLockHeld } from '../wakeLock';
import { inOrder, show } from './show';

/** Android crashes a service whose type needs a permission that the app lacks. */
async function permittedTypes(needs: BackgroundNeed[]): Promise<ServiceType[]> {
  const types: ServiceType[] = [];
  if (needs.includes('listening')) {
    types.push(ServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE);
  }
  if (needs.includes('location') && (await isPermitted('location'))) {
    types.push(ServiceType.FOREGROUND_SERVICE_TYPE_LOCATION);
  }
  if (needs.includes('call') && (await isPermitted('microphone'))) {
    types.push(ServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE);
  }
  return types;
}

/** Android's one foreground service. On iOS, watching the location or a call keeps the app awake. */
export function registerBackgroundWork(): BackgroundWork {
  if (Platform.OS === 'ios') {
    return { keepAlive: async () => undefined };
  }
  // While this task is unfinished, React Native keeps timers running behind a locked screen.
  notifee.registerForegroundService(() => new Promise(() => undefined));

  let running: ServiceType[] = [];
  let latestRequest = 0;

  return {
    async keepAlive(needs, text) {
      const request = ++latestRequest;
      const wanted = await permittedTypes(needs);
      if (request !== latestRequest) {
        return;
      }
      const wasRunning = running.length > 0;
      // Starting the service or adding a type from the background would crash the app too.
      if (wanted.length === 0 || AppState.currentState === 'active') {
        running = wanted;
      }
      setWakeLockHeld(running.length > 0);
      if (running.length > 0) {
        await show('background', {
          id: 'background',
          ...text,
          android: {
            asForegroundService: true,
            foregroundServiceTypes: running,
            ongoing: true,
            autoCancel: false,
          },
        });
      } else if (wasRunning) {
        await inOrder(() => notifee.stopForegroundService());
      }
    },
  };
}
