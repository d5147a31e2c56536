import { AndroidForegroundServiceType as ServiceType } from '@notifee/react-native';
import { AppState, Platform } from 'react-native';
import type { BackgroundNeed, BackgroundWork } from '../src/ports/background';
import { setAutoLockPrevented } from './autoLock';
import { getBackgroundModule } from './backgroundModule';
import { createChannel } from './notifications/show';
import { isPermitted } from './permissions';
import { createSerialQueue } from './serialQueue';

/** A mask of distinct bits. Android rejects a type that needs a permission that the app lacks. */
async function getPermittedTypes(needs: BackgroundNeed[]): Promise<number> {
  let types = 0;
  if (needs.includes('listening')) {
    types += ServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE;
  }
  if (needs.includes('location') && (await isPermitted('location'))) {
    types += ServiceType.FOREGROUND_SERVICE_TYPE_LOCATION;
  }
  if (needs.includes('call') && (await isPermitted('microphone'))) {
    types += ServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE;
  }
  return types;
}

function createAndroidBackgroundWork(): BackgroundWork {
  const native = getBackgroundModule();
  const enqueue = createSerialQueue();
  let currentTypes = 0;

  return {
    keepAlive: (needs, text, resumePrompt) =>
      enqueue(async () => {
        const types = await getPermittedTypes(needs);
        // Android starts the service, or adds a type to it, only while the app is visible.
        if (types === 0 || AppState.currentState === 'active') {
          currentTypes = types;
        }
        if (currentTypes > 0) {
          // The service posts to the first channel, and its resume prompt to the second.
          await Promise.all([createChannel('background'), createChannel('notices')]);
          native.setResumePrompt(resumePrompt?.title ?? null, resumePrompt?.body ?? null);
          native.startService(currentTypes, text.title, text.body);
        } else if (types === 0) {
          native.setResumePrompt(null, null);
          native.stopService();
        }
      }),
    setWakeLock: delayMs =>
      delayMs === null ? native.releaseWakeLock() : native.acquireWakeLock(delayMs),
    setAutoLockPrevented() {},
  };
}

/** iOS has no service: a location watcher or a call keeps the app running. */
const iosBackgroundWork: BackgroundWork = {
  async keepAlive() {},
  setWakeLock() {},
  setAutoLockPrevented,
};

export const createBackgroundWork = (): BackgroundWork =>
  Platform.OS === 'ios' ? iosBackgroundWork : createAndroidBackgroundWork();
