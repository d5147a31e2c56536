import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';
import Haptics from 'react-native-haptic-feedback';
import type { Device } from '../src/ports/device';

const HAPTICS = {
  tap: 'impactLight',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const device: Device = {
  languageTag: () => getLocales()[0].languageTag,
  randomId: randomUUID,
  haptic: kind => Haptics.trigger(HAPTICS[kind]),
  openSettings: () => Linking.openSettings(),
  openInBrowser: url => Linking.openURL(url),
};
