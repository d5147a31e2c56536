import { straightMeters, type Box, type Point } from '@huacal/contract';

/** Latitude and longitude in turn: a fraction of the size of a list of points, on disk and off. */
export type FlatLine = number[];

const toDecimeter = (degrees: number) => Math.round(degrees * 1e6) / 1e6;

export const flatten = (points: readonly Point[]): FlatLine =>
  points.flatMap(({ lat, lng }) => [toDecimeter(lat), toDecimeter(lng)]);

export function unflatten(line: FlatLine): Point[] {
  const points = [];
  for (let i = 0; i < line.length; i += 2) {
    points.push({ lat: line[i]!, lng: line[i + 1]! });
  }
  return points;
}

export function boxAround(points: readonly Point[]): Box {
  const box = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const { lat, lng } of points) {
    box.west = Math.min(box.west, lng);
    box.east = Math.max(box.east, lng);
    box.south = Math.min(box.south, lat);
    box.north = Math.max(box.north, lat);
  }
  return box;
}

export const expandBox = ({ west, south, east, north }: Box, degrees: number): Box => ({
  west: west - degrees,
  south: south - degrees,
  east: east + degrees,
  north: north + degrees,
});

export const middleOf = ({ west, south, east, north }: Box): Point => ({
  lat: (south + north) / 2,
  lng: (west + east) / 2,
});

/** Metres east and north of an origin. Across one town the Earth is flat to a part in a thousand. */
export interface Plane {
  xOf(point: Point): number;
  yOf(point: Point): number;
  pointAt(x: number, y: number): Point;
}

export function planeAround(origin: Point): Plane {
  const metersPerLat = straightMeters({ lat: 0, lng: 0 }, { lat: 1, lng: 0 });
  const metersPerLng = metersPerLat * Math.cos((origin.lat * Math.PI) / 180);
  return {
    xOf: ({ lng }) => (lng - origin.lng) * metersPerLng,
    yOf: ({ lat }) => (lat - origin.lat) * metersPerLat,
    pointAt: (x, y) => ({
      lat: toDecimeter(origin.lat + y / metersPerLat),
      lng: toDecimeter(origin.lng + x / metersPerLng),
    }),
  };
}
