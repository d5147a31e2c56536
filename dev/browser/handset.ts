import type { Notice, Point } from '@huacal/contract';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import type { AlertText } from '../../src/ports/alarm';
import type { BackgroundNeed } from '../../src/ports/background';
import type { PermissionAnswer } from '../../src/ports/permission';
import type { PhoneCheck, SystemCheck } from '../../src/ports/systemSettings';

export type Permission =
  'location' | 'backgroundLocation' | 'camera' | 'microphone' | 'notifications';

/** What the dev page or a test sets on a phone. */
export interface Controls {
  airplane: boolean;
  /** The installed app's build number. */
  appBuild: number;
  languageTag: string;
  /** A link that the user taps in another app. It is cleared once delivered. */
  incomingLink: string | null;
  /** Null: the phone cannot find itself. */
  position: Point | null;
  /** False: the user granted an approximate location only. */
  isLocationPrecise: boolean;
  failingChecks: SystemCheck[];
  /** What the person answers when the system asks. One that is left out is granted. */
  answers: Partial<Record<Permission, PermissionAnswer>>;
  /** Whether a new notification slides over the app. It reaches the tray either way. */
  headsUp: boolean;
  /**
   * Whether the uptime clock skips ahead at each reading, as if the user paused before each tap.
   * For tests, which click sooner than a user could see a control.
   */
  simulatesPauses: boolean;
}

export interface ShownNotification extends AlertText {
  id: string;
  notice?: Notice;
}

/** What the app has done to a phone. */
interface Traces {
  asked: Permission[];
  ringing: AlertText | null;
  chimes: AlertText[];
  keptAliveFor: BackgroundNeed[];
  resumePrompt: AlertText | null;
  wakeLockDelayMs: number | null;
  isAutoLockPrevented: boolean;
  locationWatchers: number;
  notifications: ShownNotification[];
  keptPhotos: string[];
  shared: { name: string; text: string }[];
  openedUrls: string[];
  settingsOpened: number;
  lastSettingsPage: PhoneCheck | null;
  lastHaptic: string | null;
}

export type HandsetState = Controls & Traces;

const outOfTheBox: HandsetState = {
  airplane: false,
  appBuild: 1,
  languageTag: 'es-MX',
  incomingLink: null,
  position: null,
  isLocationPrecise: true,
  failingChecks: [],
  answers: {},
  headsUp: true,
  simulatesPauses: false,
  asked: [],
  ringing: null,
  chimes: [],
  keptAliveFor: [],
  resumePrompt: null,
  wakeLockDelayMs: null,
  isAutoLockPrevented: false,
  locationWatchers: 0,
  notifications: [],
  keptPhotos: [],
  shared: [],
  openedUrls: [],
  settingsOpened: 0,
  lastSettingsPage: null,
  lastHaptic: null,
};

/** Phones on one origin share localStorage, so each keeps to keys under its own name. */
export const shelfOf = (phoneName: string, shelf: 'handset' | 'storage' | 'secrets' | '') =>
  `phone/${phoneName}/${shelf}`;

export function eraseHandset(phoneName: string): void {
  Object.keys(localStorage)
    .filter(key => key.startsWith(shelfOf(phoneName, '')))
    .forEach(key => localStorage.removeItem(key));
}

export const handsetNamed = (phoneName: string) =>
  createStore<HandsetState>()(
    persist(() => outOfTheBox, {
      name: shelfOf(phoneName, 'handset'),
      // What a real phone still has after the app restarts.
      partialize: state => ({
        airplane: state.airplane,
        appBuild: state.appBuild,
        languageTag: state.languageTag,
        position: state.position,
        isLocationPrecise: state.isLocationPrecise,
        failingChecks: state.failingChecks,
        answers: state.answers,
        headsUp: state.headsUp,
        simulatesPauses: state.simulatesPauses,
        asked: state.asked,
        notifications: state.notifications,
        keptPhotos: state.keptPhotos,
      }),
    }),
  );

/** How a test reaches into a phone page. */
interface Remote {
  handset: ReturnType<typeof handsetNamed>;
  tapNotification(id: string): void;
  /** Leaves the screen, as Android's back button does. */
  goBack(): void;
}

declare global {
  var remote: Remote;
}
