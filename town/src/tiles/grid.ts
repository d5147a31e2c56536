import { projectMercator, type Box, type Point } from '@huacal/contract';

export const ZOOMS = [11, 12, 13, 14, 15, 16];
/** A tile is laid out in points, and drawn at two pixels to the point for dense screens. */
export const TILE_POINTS = 256;
export const TILE_PIXELS = 512;

export interface Tile {
  z: number;
  x: number;
  y: number;
}

export type Spot = [x: number, y: number];

/** Web Mercator: points from the world's north-west corner. */
export const spotOf = (point: Point, zoom: number): Spot =>
  projectMercator(point, TILE_POINTS * 2 ** zoom);

export function tilesCovering({ west, south, east, north }: Box): Tile[] {
  return ZOOMS.flatMap(z => {
    const [left, top] = spotOf({ lat: north, lng: west }, z);
    const [right, bottom] = spotOf({ lat: south, lng: east }, z);
    const tiles = [];
    for (let x = Math.floor(left / TILE_POINTS); x <= right / TILE_POINTS; x++) {
      for (let y = Math.floor(top / TILE_POINTS); y <= bottom / TILE_POINTS; y++) {
        tiles.push({ z, x, y });
      }
    }
    return tiles;
  });
}

export const pathOf = ({ z, x, y }: Tile) => `${z}/${x}/${y}.png`;
