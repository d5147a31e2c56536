import { AndroidCategory } from '@notifee/react-native';
import { AppState, Platform } from 'react-native';
import type { AlertText } from '../../src/ports/alarm';
import { hide, show } from './show';

// Notifee reads Android's titles as HTML, and this one holds a name that someone typed.
const literally = (text: string) =>
  Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;

/** Posts the caller's name when the app is in the background. */
export function announceCall({ title, body }: AlertText): void {
  if (AppState.currentState !== 'active') {
    const android = { category: AndroidCategory.CALL };
    // InCallManager cannot start a ringtone while an iOS app is in the background.
    const ios = { sound: 'default' };
    const notification = { id: 'call', title: literally(title), body, android, ios };
    show('calls', notification).catch(() => undefined);
  }
}

export function withdrawCall(): void {
  hide('call').catch(() => undefined);
}
