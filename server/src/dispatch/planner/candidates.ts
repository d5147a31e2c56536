import type { Point } from '@huacal/contract';
import { getFlatMeters, getLongitudeScale } from './distance';
import type { PlannerDriver, PlannerModel } from './types';

// These bound the insertions tried for one order. Distance says less about a busy driver's cost.
const MAX_FREE_CANDIDATE_COUNT = 5;
const MAX_BUSY_CANDIDATE_COUNT = 12;

export const getPointKey = ({ lat, lng }: Point): string => `${lat},${lng}`;

/** Returns a function that lists the `drivers` in reach of a store, nearest first, memoized. */
export function indexByStore<Driver>(
  model: PlannerModel,
  drivers: readonly Driver[],
  getPosition: (driver: Driver) => Point,
): (store: Point) => Driver[] {
  const positions = drivers.map(getPosition);
  const driversByStore = new Map<string, Driver[]>();

  function listInReach(store: Point): Driver[] {
    // Each key packs a distance and an index, since a typed array sorts without a comparator.
    const sortKeys = new Uint32Array(drivers.length);
    const scale = getLongitudeScale(store);
    let count = 0;
    for (let index = 0; index < drivers.length; index++) {
      const meters = getFlatMeters(positions[index]!, store, scale);
      if (meters <= model.radiusMeters) {
        sortKeys[count++] = Math.round(meters) * drivers.length + index;
      }
    }
    const inReach: Driver[] = [];
    for (const sortKey of sortKeys.subarray(0, count).sort()) {
      inReach.push(drivers[sortKey % drivers.length]!);
    }
    return inReach;
  }

  return store => {
    const key = getPointKey(store);
    const inReach = driversByStore.get(key) ?? listInReach(store);
    driversByStore.set(key, inReach);
    return inReach;
  };
}

/** The first free and the first busy of `drivers` that pass `isEligible`. */
export function selectCandidates<Driver extends Pick<PlannerDriver, 'stops'>>(
  drivers: readonly Driver[],
  isEligible: (driver: Driver) => boolean,
): Driver[] {
  const free: Driver[] = [];
  const busy: Driver[] = [];
  for (const driver of drivers) {
    const group = driver.stops.length === 0 ? free : busy;
    const maxCount = group === free ? MAX_FREE_CANDIDATE_COUNT : MAX_BUSY_CANDIDATE_COUNT;
    if (group.length < maxCount && isEligible(driver)) {
      group.push(driver);
    }
  }
  return [...free, ...busy];
}
