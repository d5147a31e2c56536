import { expect, test } from 'vitest';
import { listTilesAround } from '../../src/utils/tiles';

test('a pin where four tiles meet shows a corner of each', () => {
  expect(listTilesAround({ lat: 0, lng: 0 }, 68)).toEqual([
    { path: 'tiles/16/32767/32767.png', left: -222, top: -222 },
    { path: 'tiles/16/32767/32768.png', left: -222, top: 34 },
    { path: 'tiles/16/32768/32767.png', left: 34, top: -222 },
    { path: 'tiles/16/32768/32768.png', left: 34, top: 34 },
  ]);
});

test('a pin in the middle of a tile loads only that tile', () => {
  const halfTileDegrees = 180 / 2 ** 16;
  expect(listTilesAround({ lat: halfTileDegrees, lng: halfTileDegrees }, 68)).toEqual([
    { path: 'tiles/16/32768/32767.png', left: -94, top: -94 },
  ]);
});
