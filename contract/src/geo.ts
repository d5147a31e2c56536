import { z } from 'zod';

export const point = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Point = z.infer<typeof point>;

export const box = z.object({
  west: z.number(),
  south: z.number(),
  east: z.number(),
  north: z.number(),
});
export type Box = z.infer<typeof box>;

export const isInBox = ({ lat, lng }: Point, { west, south, east, north }: Box): boolean =>
  lat >= south && lat <= north && lng >= west && lng <= east;

const EARTH_RADIUS_METERS = 6_371_009;
const RADIANS = Math.PI / 180;

export function straightMeters(from: Point, to: Point): number {
  const alongLat = Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2;
  const alongLng = Math.sin(((to.lng - from.lng) * RADIANS) / 2) ** 2;
  const narrowing = Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(alongLat + narrowing * alongLng));
}

/** Web Mercator: the offset from the north-west corner of a square world of side `worldSize`. */
export function projectMercator({ lat, lng }: Point, worldSize: number): [x: number, y: number] {
  const stretchedLat = Math.atanh(Math.sin(lat * RADIANS));
  return [(0.5 + lng / 360) * worldSize, (0.5 - stretchedLat / (2 * Math.PI)) * worldSize];
}
