import { AndroidCategory } from '@notifee/react-native';
import { AppState, Platform } from 'react-native';
import type { AlertText } from '../../src/ports/alarm';
import { hide, show } from './show';

// Notifee reads Android's titles as HTML, and this one holds a name that someone typed.
const literally = (text: string) =>
  Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;

/** Says who is calling when the app is not on screen. The phone rings with or without it. */
export function announceCall({ title, body }: AlertText): void {
  if (AppState.currentState !== 'active') {
    const android = { category: AndroidCategory.CALL, lightUpScreen: true };
    show('calls', { id: 'call', title: literally(title), body, android }).catch(() => undefined);
  }
}

export function withdrawCall(): void {
  hide('call').catch(() => undefined);
}
