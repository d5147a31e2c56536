import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Linking, Platform } from 'react-native';
import Haptics from 'react-native-haptic-feedback';
import type { Device } from '../src/ports/device';

// A global that React Native provides and its types omit.
declare const performance: { now(): number };

const HAPTICS = {
  tap: 'impactLight',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const device: Device = {
  languageTag: () => getLocales()[0].languageTag,
  randomId: randomUUID,
  getUptimeMs: () => performance.now(),
  haptic: kind => Haptics.trigger(HAPTICS[kind]),
  openMaps: ({ lat, lng }) =>
    Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${lat},${lng}`
        : `geo:${lat},${lng}?q=${lat},${lng}`,
    ),
  openDialer: e164 => Linking.openURL(`tel:${e164}`),
  openSettings: () => Linking.openSettings(),
  openInBrowser: url => Linking.openURL(url),
  watchLinks(listener) {
    async function reportInitialUrl() {
      const url = await Linking.getInitialURL();
      if (url) {
        listener(url);
      }
    }
    void Promise.allSettled([reportInitialUrl()]);
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
