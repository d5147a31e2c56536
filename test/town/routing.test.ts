import { straightMeters } from '@huacal/contract';
import { describe, expect, test } from 'vitest';
import { at, sketchTown } from '../support/sketchedTown';

const metersIn = (sketch, from, to, limit = Infinity) =>
  sketch.routed().roadMeters([from], to, limit)[0];

/** A block of 1,000 by 400 m, whose south side has the given tags. */
function blockWith(southSide) {
  const sketch = sketchTown();
  sketch.street('0,0 500,0 1000,0', southSide);
  sketch.street('1000,0 1000,400 0,400 0,0');
  return sketch;
}

describe('road distance', () => {
  test.each([
    [{}, 200, 200],
    [{ oneway: 'yes' }, 200, 2600],
    [{ oneway: '-1' }, 2600, 200],
    [{ junction: 'roundabout' }, 200, 2600],
  ])('with both ends on one segment tagged %o: %i m east, %i m west', (tags, east, west) => {
    expect(metersIn(blockWith(tags), at(100, 0), at(300, 0))).toBe(east);
    expect(metersIn(blockWith(tags), at(300, 0), at(100, 0))).toBe(west);
  });

  test.each([
    [{ access: 'private' }, 1000],
    [{ access: 'no', motorcar: 'yes' }, 1000],
    [{ highway: 'primary_link' }, 1000],
    [{ access: 'no' }, 1800],
    [{ access: 'yes', motor_vehicle: 'agricultural' }, 1800],
    [{ highway: 'footway' }, 1800],
    [{ area: 'yes' }, 1800],
  ])('past a street tagged %o is %i m', (tags, meters) => {
    expect(metersIn(blockWith(tags), at(0, 0), at(1000, 0))).toBe(meters);
  });

  test.each([
    ['toll_booth', 800],
    ['bollard', 2000],
  ])('past a %s is %i m', (barrier, meters) => {
    const sketch = blockWith({});
    sketch.node('500,0', { barrier });
    expect(metersIn(sketch, at(100, 0), at(900, 0))).toBe(meters);
  });

  test('a pin on a corner may use any of its streets', () => {
    const sketch = blockWith({ oneway: 'yes' });
    expect(metersIn(sketch, at(0.3, -5), at(0, 200))).toBe(200);
    expect(metersIn(sketch, at(1000, 200), at(999.7, -5))).toBe(200);
  });

  test('adds the straight last leg only for a pin far from any road', () => {
    expect(metersIn(blockWith({}), at(100, 0), at(300, -100))).toBe(200);
    expect(metersIn(blockWith({}), at(100, 0), at(300, -900))).toBe(1100);
    expect(metersIn(blockWith({}), at(100, -500), at(300, 0))).toBe(700);
  });

  test('includes the limit, and is null past it or outside the box', () => {
    expect(metersIn(blockWith({}), at(100, 0), at(1000, 300), 1200)).toBe(1200);
    expect(metersIn(blockWith({}), at(100, 0), at(1000, 300), 1199)).toBeNull();
    expect(metersIn(blockWith({}), at(0, 0), at(5100, 0))).toBeNull();
    expect(metersIn(blockWith({}), at(5100, 0), at(0, 0))).toBeNull();
  });

  test('passes over an island and a one-way with no way out', () => {
    const sketch = blockWith({});
    sketch.street('50,-60 150,-60');
    sketch.street('500,0 500,-100', { oneway: 'yes' });
    expect(metersIn(sketch, at(500, -100), at(100, -60))).toBe(400);
  });
});

describe('the quickest trip', () => {
  const passes = (trip, point) => trip.line.some(bend => straightMeters(bend, point) < 1);

  test('takes a longer avenue, while the distance rule keeps the short way', () => {
    const sketch = sketchTown();
    sketch.street('0,0 1000,0');
    sketch.street('0,0 0,100 1000,100 1000,0', { highway: 'primary' });
    const trip = sketch.routed().quickestTrip(at(0, 0), at(1000, 0));
    expect(trip).toMatchObject({ meters: 1200, seconds: 108 });
    expect(passes(trip, at(1000, 100))).toBe(true);
    expect(metersIn(sketch, at(0, 0), at(1000, 0))).toBe(1000);
  });

  test('does not send a driver who is just past the door round the block', () => {
    const trip = blockWith({ oneway: 'yes' }).routed().quickestTrip(at(310, 0), at(300, 0));
    expect(trip).toMatchObject({ meters: 10, line: [at(310, 0), at(300, 0)] });
  });

  test.each([
    ['no_left_turn', 'north'],
    ['only_straight_on', 'east'],
  ])('obeys %s, only from the street that it names', (restriction, named) => {
    const sketch = sketchTown();
    const ways = {
      west: sketch.street('-500,0 0,0'),
      east: sketch.street('0,0 300,0 300,300 0,300'),
      north: sketch.street('0,0 0,300'),
    };
    sketch.entities.relations.push({
      tags: { type: 'restriction', restriction },
      members: [
        { type: 'way', role: 'from', ref: ways.west },
        { type: 'node', role: 'via', ref: sketch.node('0,0') },
        { type: 'way', role: 'to', ref: ways[named] },
      ],
    });
    const { quickestTrip } = sketch.routed();
    const detour = quickestTrip(at(-100, 0), at(0, 250));
    expect(detour.meters).toBe(1050);
    expect(passes(detour, at(300, 300))).toBe(true);
    expect(quickestTrip(at(100, 0), at(0, 250)).meters).toBe(350);
    expect(quickestTrip(at(0, 250), at(-100, 0)).meters).toBe(350);
  });

  test('does not depend on earlier trips to the same destination', () => {
    const sketch = sketchTown();
    const west = sketch.street('-500,0 0,0');
    const north = sketch.street('0,0 0,300');
    sketch.street('0,0 300,0 300,300 0,300');
    sketch.street('300,300 600,300 600,0 300,0', { oneway: 'yes' });
    sketch.entities.relations.push({
      tags: { type: 'restriction', restriction: 'no_left_turn' },
      members: [
        { type: 'way', role: 'from', ref: west },
        { type: 'node', role: 'via', ref: sketch.node('0,0') },
        { type: 'way', role: 'to', ref: north },
      ],
    });
    const destination = at(0, 250);
    const alongRoute = [-400, -100, 0, 100, 300].map(east => at(east, 0));
    const origins = [
      ...alongRoute,
      at(300, 150),
      at(450, 300),
      at(600, 150),
      at(150, 300),
      at(0, 100),
    ];
    const town = sketch.routed();

    const trips = origins.map(origin => town.quickestTrip(origin, destination));

    expect(trips).toEqual(origins.map(origin => sketch.routed().quickestTrip(origin, destination)));
  });
});

test('a place is named by its neighbourhood, else by the nearest street', () => {
  const sketch = blockWith({ name: 'Hidalgo' });
  sketch.node('-200,0', { place: 'neighbourhood', name: 'Centro' });
  const { areaName } = sketch.routed();
  expect([at(0, 0), at(990, 300), at(4000, 0)].map(areaName)).toEqual(['Centro', 'Hidalgo', null]);
});
