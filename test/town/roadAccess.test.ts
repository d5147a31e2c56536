import { describe, expect, test } from 'vitest';
import { at, sketchTown } from '../support/sketchedTown';

const getMeters = (sketch, from, to, limit = Infinity) =>
  sketch.routed().roadMeters([from], to, limit)[0];

/** A block of 1,000 by 400 m, whose south side has `tags`. */
function sketchBlock(tags) {
  const sketch = sketchTown();
  sketch.street('0,0 200,0 500,0 800,0 1000,0', tags);
  sketch.street('1000,0 1000,400 700,400');
  sketch.street('700,400 300,400');
  sketch.street('300,400 0,400 0,0');
  return sketch;
}

describe.each([
  { highway: 'motorway', oneway: 'no' },
  { highway: 'motorway_link' },
  { highway: 'trunk_link' },
  { highway: 'trunk', motorroad: 'yes' },
  { highway: 'primary', bridge: 'viaduct' },
  { highway: 'primary', tunnel: 'yes' },
])('a road tagged %o', tags => {
  const sketch = sketchBlock(tags);
  sketch.street('700,400 700,100');
  const house = at(700, 20);

  test('is not where a pin beside it snaps', () => {
    expect(getMeters(sketch, at(0, 0), house)).toBe(1400);
    expect(getMeters(sketch, house, at(0, 0))).toBe(1400);
  });

  test('carries through traffic both ways', () => {
    expect(getMeters(sketch, at(0, 0), at(1000, 0))).toBe(1000);
    expect(getMeters(sketch, at(1000, 0), at(0, 0))).toBe(1000);
  });

  test('is where a driver on it starts', () => {
    expect(sketch.routed().quickestTrip(house, at(1000, 100), { isFromVehicle: true }).meters).toBe(
      400,
    );
  });
});

test.each([
  ['a street that is almost as near', at(700, 9), 1478],
  ['a divided highway that is clearly nearer', at(300, 9), 300],
])('a pin snaps to %s', (_, pin, expected) => {
  const sketch = sketchBlock({ highway: 'primary', oneway: 'yes' });
  sketch.street('700,400 700,22');
  expect(getMeters(sketch, at(0, 0), pin)).toBe(expected);
});

test.each([
  [{ barrier: 'gate' }, 2000],
  [{ barrier: 'gate', access: 'private' }, 2000],
  [{ barrier: 'lift_gate' }, 2000],
  [{ barrier: 'chain' }, 2000],
  [{ barrier: 'gate', access: 'yes', locked: 'yes' }, 2000],
  [{ barrier: 'turnstile' }, 2000],
  [{ barrier: 'gate', access: 'yes' }, 800],
  [{ barrier: 'cattle_grid' }, 800],
])('past a node tagged %o is %i m', (tags, expected) => {
  const sketch = sketchBlock();
  sketch.node('500,0', tags);
  expect(getMeters(sketch, at(100, 0), at(900, 0))).toBe(expected);
});

describe('a street with a shut gate at each end', () => {
  function sketchGatedBlock(tags) {
    const sketch = sketchBlock(tags);
    sketch.node('200,0', { barrier: 'gate' });
    sketch.node('800,0', { barrier: 'gate', access: 'no' });
    return sketch;
  }

  test('is no shortcut, even when the way round is past the limit', () => {
    const sketch = sketchGatedBlock();
    expect(sketch.routed().quickestTrip(at(100, 0), at(900, 0)).meters).toBe(2000);
    expect(getMeters(sketch, at(100, 0), at(900, 0), 1500)).toBeNull();
  });

  test('is entered and left by the nearer gate', () => {
    const sketch = sketchGatedBlock();
    expect(getMeters(sketch, at(100, 0), at(400, 0))).toBe(300);
    expect(getMeters(sketch, at(400, 0), at(900, 0))).toBe(500);
  });

  test('keeps its one-way direction', () => {
    expect(getMeters(sketchGatedBlock({ oneway: 'yes' }), at(900, 0), at(400, 0))).toBe(2300);
  });

  test('leads to a house behind a further gate, and is still no shortcut', () => {
    const sketch = sketchGatedBlock();
    sketch.street('500,0 500,-100 500,-300');
    sketch.node('500,-100', { barrier: 'gate' });
    expect(getMeters(sketch, at(100, 0), at(500, -200))).toBe(600);
    expect(getMeters(sketch, at(100, 0), at(900, 0))).toBe(2000);
  });

  test('does not open to other stores because one lies inside', () => {
    const stores = [at(400, 0), at(100, 0)];
    expect(sketchGatedBlock().routed().roadMeters(stores, at(900, 0), 8000)).toEqual([500, 2000]);
  });
});

test.each([
  ['asphalt', 164],
  ['dirt', 277],
  ['gravel', 277],
])('a kilometre of %s street takes %i s', (surface, seconds) => {
  const trip = sketchBlock({ surface }).routed().quickestTrip(at(0, 0), at(1000, 0));
  expect(trip).toMatchObject({ meters: 1000, seconds });
});
