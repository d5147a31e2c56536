import Geolocation, { type GeoPosition } from 'react-native-geolocation-service';
import type { Locator } from '../src/ports/location';
import { askPermission, isLocationPrecise, isPermitted } from './permissions';

const PRECISELY = {
  accuracy: { android: 'high', ios: 'best' },
  // The default of 100 m would silence a driver who is waiting at a store.
  distanceFilter: 0,
  // GPS alone will do, for someone who turned down Android's "improve accuracy".
  forceRequestLocation: true,
} as const;

const pointOf = ({ coords }: GeoPosition) => ({ lat: coords.latitude, lng: coords.longitude });

export const locator: Locator = {
  isAllowed: async use =>
    use === 'background'
      ? (await isPermitted('backgroundLocation')) && isLocationPrecise()
      : isPermitted('location'),

  async ask(use) {
    // Both systems offer "always" only to an app that already has "while in use".
    const answer = await askPermission('location');
    if (use === 'foreground' || answer !== 'granted') {
      return answer;
    }
    return (await isLocationPrecise()) ? askPermission('backgroundLocation') : 'blocked';
  },

  current: () =>
    new Promise((resolve, reject) =>
      Geolocation.getCurrentPosition(
        position => resolve({ point: pointOf(position), accuracyMeters: position.coords.accuracy }),
        ({ message }) => reject(new Error(message)),
        { ...PRECISELY, timeout: 15_000, maximumAge: 10_000 },
      ),
    ),

  watch(onPosition, onLost) {
    const id = Geolocation.watchPosition(position => onPosition(pointOf(position)), onLost, {
      ...PRECISELY,
      interval: 4_000,
      fastestInterval: 2_000,
      showsBackgroundLocationIndicator: true,
      // Closing that dialog counts as a return to the app, which watches again and would reopen it.
      showLocationDialog: false,
    });
    return () => Geolocation.clearWatch(id);
  },
};
