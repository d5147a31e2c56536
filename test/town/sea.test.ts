import { surveyScenery } from '@huacal/town';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { spotOf, TILE_PIXELS, TILE_POINTS } from '../../town/src/tiles/grid';
import { tilePainter } from '../../town/src/tiles/painter';
import { at, boxOf, sketchTown } from '../support/sketchedTown';

const ZOOM = 13;

async function isPaintedBlue(paint, [east, north]) {
  const [x, y] = spotOf(at(east, north), ZOOM).map(points => points / TILE_POINTS);
  const [left, top] = [x, y].map(tiles => Math.floor((tiles % 1) * TILE_PIXELS));
  const png = await paint({ z: ZOOM, x: Math.floor(x), y: Math.floor(y) });
  const [red, , blue] = await sharp(png)
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return blue > red;
}

const ISLAND = '-300,-1300 300,-1300 300,-700 -300,-700 -300,-1300';

test.each([
  {
    name: 'a coast in two ways, with an island',
    coastlines: ['0,200 2500,0', '-2500,0 -900,-300 0,200', ISLAND],
    sea: [[1500, -1500]],
    land: [
      [0, 1000],
      [0, -1000],
    ],
  },
  {
    name: 'a coast that runs the other way',
    coastlines: ['2500,0 -2500,0'],
    sea: [[0, 900]],
    land: [[0, -900]],
  },
  {
    name: 'a coast clipped inside a corner of the box',
    coastlines: ['500,-1950 1950,-500'],
    sea: [[1800, -1800]],
    land: [[-1500, 1500]],
  },
  {
    name: 'an isthmus',
    coastlines: ['-2500,-500 2500,-500', '2500,500 -2500,500'],
    sea: [
      [0, 1100],
      [0, -1100],
    ],
    land: [[0, 0]],
  },
  { name: 'an island town', coastlines: [ISLAND], sea: [[1000, 1000]], land: [[10, -1000]] },
  {
    name: 'a coast outside the box',
    coastlines: ['-3000,-2500 3000,-2500'],
    sea: [],
    land: [[0, -1500]],
  },
])('the sea is filled for $name', async ({ coastlines, sea, land }) => {
  const sketch = sketchTown();
  coastlines.forEach(path => sketch.street(path, { highway: undefined, natural: 'coastline' }));
  const paint = tilePainter(surveyScenery(sketch.entities, boxOf(2000)));
  for (const point of [...sea, ...land]) {
    expect(await isPaintedBlue(paint, point), String(point)).toBe(sea.includes(point));
  }
});
