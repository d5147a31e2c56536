import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fitViewpoint, follow } from '../../src/utils/viewpoint';
import { spotOf } from '../../town/src/tiles/grid';
import { at } from '../support/sketchedTown';

const frame = { width: 390, height: 500, top: 150, bottom: 60, sides: 40 };

test('a fitted view shows every point clear of what covers the map', () => {
  const offset = fc.integer({ min: -6000, max: 6000 });
  const pin = fc.tuple(offset, offset).map(([x, y]) => at(x, y));
  const property = fc.property(fc.array(pin, { minLength: 1 }), points => {
    const { center, zoom } = fitViewpoint(points, frame);
    const [centerX, centerY] = spotOf(center, zoom);
    for (const [x, y] of points.map(point => spotOf(point, zoom))) {
      expect(Math.abs(x - centerX)).toBeLessThanOrEqual(frame.width / 2 - frame.sides);
      expect(y - centerY).toBeGreaterThanOrEqual(frame.top - frame.height / 2);
      expect(y - centerY).toBeLessThanOrEqual(frame.height / 2 - frame.bottom);
    }
  });
  fc.assert(property, { seed: 27 });
});

test('the view holds still for a small step, and moves for a driver who strays or nears', () => {
  const first = fitViewpoint([at(0, 0), at(2000, 0)], frame);
  const withDriverAt = east => follow(first, [at(0, 0), at(east, 0)], frame);
  expect(withDriverAt(1900)).toBe(first);
  expect(withDriverAt(2500).zoom).toBeLessThan(first.zoom);
  expect(withDriverAt(800).zoom).toBeGreaterThan(first.zoom);
});
