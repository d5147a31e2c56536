import { projectMercator, type Point } from '@huacal/contract';
import { tileSet } from '../ports/map';

const { maxZoom: ZOOM, points: TILE_SIZE } = tileSet;

function listTileIndexes(start: number, length: number): number[] {
  const first = Math.floor(start / TILE_SIZE);
  const count = Math.ceil((start + length) / TILE_SIZE) - first;
  return Array.from({ length: count }, (_, index) => first + index);
}

/** The most detailed tiles that cover a square of `size` points around `center`, with their offsets in it. */
export function listTilesAround(center: Point, size: number) {
  const [centerX, centerY] = projectMercator(center, TILE_SIZE * 2 ** ZOOM);
  // Whole points, since a fractional offset draws a seam between tiles.
  const left = Math.round(centerX - size / 2);
  const top = Math.round(centerY - size / 2);
  return listTileIndexes(left, size).flatMap(x =>
    listTileIndexes(top, size).map(y => ({
      path: tileSet.path.replace('{z}/{x}/{y}', `${ZOOM}/${x}/${y}`),
      left: x * TILE_SIZE - left,
      top: y * TILE_SIZE - top,
    })),
  );
}
