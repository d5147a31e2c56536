import { straightMeters, type Point } from '@huacal/contract';
import type { PlannerDriver, PlannerModel } from './types';

// Of each kind, free and busy. It bounds the insertions that are tried for one order.
const MAX_CANDIDATE_COUNT = 12;

export const getPointKey = ({ lat, lng }: Point): string => `${lat},${lng}`;

/** Returns a function that lists the `drivers` in reach of a store, nearest first, memoized. */
export function indexByStore<Driver>(
  model: PlannerModel,
  drivers: readonly Driver[],
  getPosition: (driver: Driver) => Point,
): (store: Point) => Driver[] {
  const driversByStore = new Map<string, Driver[]>();
  return store => {
    const key = getPointKey(store);
    const inReach =
      driversByStore.get(key) ??
      drivers
        .map(driver => ({ driver, meters: straightMeters(getPosition(driver), store) }))
        .filter(({ meters }) => meters <= model.radiusMeters)
        .sort((left, right) => left.meters - right.meters)
        .map(({ driver }) => driver);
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
    if (group.length < MAX_CANDIDATE_COUNT && isEligible(driver)) {
      group.push(driver);
    }
  }
  return [...free, ...busy];
}
