import type { Locator } from '../../../src/ports/location';
import { shelfOf } from '../handset';
import { askFor, handset, isGranted, phoneName } from './thisPhone';

const FIX_EVERY_MS = 2_500;
/** Android coarsens an approximate location to 2 km. */
const ACCURACY_METERS = { precise: 10, approximate: 2_000 };

const permissionFor = { foreground: 'location', background: 'backgroundLocation' } as const;

const fix = () => (isGranted('location') ? handset.getState().position : null);

const hasAccuracyFor = (use: keyof typeof permissionFor) =>
  use === 'foreground' || handset.getState().isLocationPrecise;

const countWatchers = (change: number) =>
  handset.setState(state => ({ locationWatchers: state.locationWatchers + change }));

export const locator: Locator = {
  isAllowed: async use =>
    isGranted('location') && isGranted(permissionFor[use]) && hasAccuracyFor(use),

  async ask(use) {
    const whileInUse = askFor('location');
    if (whileInUse !== 'granted') {
      return whileInUse;
    }
    return hasAccuracyFor(use) ? askFor(permissionFor[use]) : 'blocked';
  },

  async current() {
    const position = fix();
    if (!position) {
      throw new Error('The phone cannot find itself.');
    }
    const accuracy = handset.getState().isLocationPrecise ? 'precise' : 'approximate';
    return { point: position, accuracyMeters: ACCURACY_METERS[accuracy] };
  },

  watch(onPosition, onLost) {
    const report = () => {
      const position = fix();
      return position ? onPosition(position) : onLost();
    };
    const first = setTimeout(report);
    const later = setInterval(report, FIX_EVERY_MS);
    const stopFollowing = handset.subscribe(
      (now, before) => now.position !== before.position && report(),
    );
    countWatchers(1);
    return () => {
      clearTimeout(first);
      clearInterval(later);
      stopFollowing();
      countWatchers(-1);
    };
  },
};

/** A phone that is switched on for the first time stands in the middle of the town. */
export async function startInTown(): Promise<void> {
  if (localStorage.getItem(shelfOf(phoneName, 'handset')) === null) {
    const town = await (await fetch('/api/town')).json();
    handset.setState({ position: town.center });
  }
}
