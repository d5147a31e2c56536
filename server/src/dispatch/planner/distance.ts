import type { Point } from '@huacal/contract';

const METERS_PER_DEGREE = 111_195;

/** The length of a degree of longitude at `lat`, in degrees of latitude. */
export const getLongitudeScale = ({ lat }: Point): number => Math.cos((lat * Math.PI) / 180);

/** `straightMeters` on a flat Earth: faster, and within a meter of it at 5 km. */
export function getFlatMeters(from: Point, to: Point, scale = getLongitudeScale(to)): number {
  const north = to.lat - from.lat;
  const east = (to.lng - from.lng) * scale;
  return Math.sqrt(north * north + east * east) * METERS_PER_DEGREE;
}
