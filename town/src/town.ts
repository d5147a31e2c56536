import type { Box, Point } from '@huacal/contract';

export interface Trip {
  meters: number;
  /** Driving time at the speeds of each road's class and surface. */
  seconds: number;
  line: Point[];
}

export interface TownFacts {
  name: string;
  timeZone: string;
  box: Box;
  center: Point;
}

export interface Town extends TownFacts {
  /**
   * The shortest legal driving distance from each origin to the destination, in one search.
   * Null for an origin beyond `limitMeters`, or when either end lies outside the box.
   * Each of `origins` is cached by object identity, so its coordinates must not be mutated.
   */
  roadMeters(origins: readonly Point[], destination: Point, limitMeters: number): (number | null)[];
  /**
   * The quickest legal way, for the driver's line and the ETA. With `isFromVehicle`, `from` may be
   * on a road that has no addresses, such as a motorway.
   */
  quickestTrip(from: Point, to: Point, options?: { isFromVehicle?: boolean }): Trip;
  /** The neighbourhood, or failing that the nearest street: a place's name without its address. */
  areaName(at: Point): string | null;
}
