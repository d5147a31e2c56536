import { surveyScenery } from '@huacal/town';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { tileSet } from '../../src/ports/map';
import { spotOf, TILE_PIXELS, TILE_POINTS, ZOOMS } from '../../town/src/tiles/grid';
import { placeLabels } from '../../town/src/tiles/labels';
import { tilePainter } from '../../town/src/tiles/painter';
import { AREA_STYLES, GROUND, LINE_STYLES } from '../../town/src/tiles/style';
import { at, sketchTown } from '../support/sketchedTown';

async function pixelsAround(sketch, point, z, columnsOver = 0) {
  const [x, y] = spotOf(point, z).map(points => points / TILE_POINTS);
  const tile = { z, x: Math.floor(x) + columnsOver, y: Math.floor(y) };
  const png = await tilePainter(surveyScenery(sketch.entities))(tile);
  const all = await sharp(png).removeAlpha().raw().toBuffer();
  const [column, row] = [x, y].map(tiles => Math.floor((tiles % 1) * TILE_PIXELS));
  return { all, here: [...all.subarray((row * TILE_PIXELS + column) * 3).subarray(0, 3)] };
}

test('the app expects the tiles that are drawn', () => {
  expect(tileSet).toMatchObject({
    minZoom: ZOOMS[0],
    maxZoom: ZOOMS.at(-1),
    pixels: TILE_PIXELS,
    points: TILE_POINTS,
    ground: GROUND,
  });
});

test('roads, parks, and a lake with an island are painted where they lie', async () => {
  const sketch = sketchTown();
  sketch.street('-300,0 300,0', { highway: 'primary' });
  sketch.area('0,50 100,50 100,150 0,150', { leisure: 'park' });
  const shores = [
    '0,-100 300,-100 300,-400',
    '0,-100 0,-400 300,-400',
    '100,-200 200,-200 150,-300 100,-200',
  ];
  sketch.entities.relations.push({
    tags: { type: 'multipolygon', natural: 'water' },
    members: shores.map(path => ({
      type: 'way',
      ref: sketch.street(path, { highway: undefined }),
    })),
  });

  for (const [point, color] of [
    [at(50, 0), LINE_STYLES.highway.color],
    [at(50, 100), AREA_STYLES.park.fill],
    [at(50, -150), AREA_STYLES.water.fill],
    [at(150, -230), GROUND],
  ]) {
    const { here } = await pixelsAround(sketch, point, 16);
    expect(here).toEqual(
      [...Buffer.from(color.slice(1), 'hex')].map(level => expect.closeTo(level, -1)),
    );
  }
});

test('a street mapped in short pieces gets its name once, shortened and upright', () => {
  const sketch = sketchTown();
  for (const path of ['300,30 200,20', '100,10 200,20', '100,10 0,0']) {
    sketch.street(path, { name: 'Avenida Benito Juárez' });
  }
  const labels = placeLabels(surveyScenery(sketch.entities), 16);
  expect(labels).toMatchObject([{ rows: ['Av. Benito Juárez'], angle: expect.closeTo(-0.1) }]);
});

test('of two labels in one place, the more important stays', () => {
  const sketch = sketchTown();
  sketch.node('10,0', { place: 'neighbourhood', name: 'Centro' });
  sketch.node('0,0', { place: 'village', name: 'San Mateo' });
  expect(placeLabels(surveyScenery(sketch.entities), 14)).toMatchObject([{ rows: ['San Mateo'] }]);
});

test('a label on the edge of a tile is drawn on both sides of it', async () => {
  const sketch = sketchTown();
  const edge = { lat: 19, lng: -89.9999 };
  sketch.entities.nodes.set(1, { ...edge, tags: { place: 'village', name: 'San Mateo' } });
  const hasInk = async over =>
    (await pixelsAround(sketch, edge, 14, over)).all.some(level => level < 100);
  expect(await Promise.all([-1, 0, 1].map(hasInk))).toEqual([true, true, false]);
});
