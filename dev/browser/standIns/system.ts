import type { Alarm } from '../../../src/ports/alarm';
import type { BackgroundWork } from '../../../src/ports/background';
import type { Device } from '../../../src/ports/device';
import type { SystemSettings } from '../../../src/ports/systemSettings';
import { handset } from './thisPhone';

export const alarm: Alarm = {
  async ring(text) {
    handset.setState({ ringing: text });
  },
  async silence() {
    handset.setState({ ringing: null });
  },
  async chime(text) {
    handset.setState(({ chimes }) => ({ chimes: [...chimes, text] }));
  },
};

export const background: BackgroundWork = {
  async keepAlive(needs, _text, resumePrompt) {
    // Android starts the service, or adds a type to it, only while the app is visible.
    if (needs.length === 0 || document.visibilityState === 'visible') {
      handset.setState({ keptAliveFor: needs, resumePrompt: resumePrompt ?? null });
    }
  },
  setWakeLock(wakeLockDelayMs) {
    handset.setState({ wakeLockDelayMs });
  },
  setAutoLockPrevented(isAutoLockPrevented) {
    handset.setState({ isAutoLockPrevented });
  },
};

export const systemSettings: SystemSettings = {
  runChecks: async () => ({
    alarmChannel: true,
    alarmVolume: true,
    battery: true,
    ...Object.fromEntries(handset.getState().failingChecks.map(check => [check, false])),
  }),
  async openPage(check) {
    handset.setState({ lastSettingsPage: check });
  },
};

const SIMULATED_PAUSE_MS = 1000;
let skippedMs = 0;

export const device: Device = {
  languageTag: () => handset.getState().languageTag,
  randomId: () => crypto.randomUUID(),
  getUptimeMs() {
    if (handset.getState().simulatesPauses) {
      skippedMs += SIMULATED_PAUSE_MS;
    }
    // Playwright's fake clock continues `Date.now()`, but restarts `performance.now()`.
    return Date.now() + skippedMs;
  },
  haptic(kind) {
    handset.setState({ lastHaptic: kind });
  },
  openMaps: ({ lat, lng }) => device.openInBrowser(`geo:${lat},${lng}`),
  openDialer: e164 => device.openInBrowser(`tel:${e164}`),
  async openSettings() {
    handset.setState(({ settingsOpened }) => ({ settingsOpened: settingsOpened + 1 }));
  },
  async openInBrowser(url) {
    handset.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] }));
    window.open(url, '_blank');
  },
  watchLinks: listener =>
    handset.subscribe(({ incomingLink }) => {
      if (incomingLink) {
        handset.setState({ incomingLink: null });
        listener(incomingLink);
      }
    }),
};
