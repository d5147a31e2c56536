import type { Point } from '@huacal/contract';

const METERS_PER_DEGREE = 111_195;

/** `straightMeters` on a flat Earth: several times faster, and within a meter of it at 5 km. */
export function getFlatMeters(from: Point, to: Point): number {
  const north = to.lat - from.lat;
  const east = (to.lng - from.lng) * Math.cos((to.lat * Math.PI) / 180);
  return Math.sqrt(north * north + east * east) * METERS_PER_DEGREE;
}
