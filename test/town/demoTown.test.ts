import { straightMeters } from '@huacal/contract';
import { planeAround } from '@huacal/town';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { demoPlaces, demoStreets, demoTown } from '../../dev/town';

const town = demoTown();
const plane = planeAround(town.center);
const offset = fc.integer({ min: -2500, max: 2500 });
const anyPin = fc.tuple(offset, offset).map(([x, y]) => plane.pointAt(x, y));
const meters = (from, to) => town.roadMeters([from], to, Infinity)[0];

test('the demo town has one-ways, two bridges, and places on each side of the limits', () => {
  const { plaza, market, outskirts, village } = demoPlaces;
  expect(meters(plaza, market)).not.toBe(meters(market, plaza));
  expect(demoStreets().links.filter(({ name }) => name.startsWith('Puente'))).toHaveLength(2);
  expect(straightMeters(plaza, outskirts)).toBeGreaterThan(5000);
  expect(meters(plaza, outskirts)).toBeLessThan(8000);
  expect(meters(plaza, village)).toBeGreaterThan(8000);
});

test('one limited search from many origins agrees with a full search from each', () => {
  const property = fc.property(fc.array(anyPin), anyPin, fc.nat(8000), (origins, to, limit) => {
    const singly = origins.map(from => meters(from, to)).map(each => (each <= limit ? each : null));
    expect(town.roadMeters(origins, to, limit)).toEqual(singly);
  });
  fc.assert(property, { seed: 16, numRuns: 200 });
});

test('a trip runs from pin to pin, as long as its line and never shorter than the shortest', () => {
  const property = fc.property(anyPin, anyPin, (a, b) => {
    const [from, to] = [a, b].map(pin => town.quickestTrip(demoPlaces.village, pin).line.at(-2));
    fc.pre(straightMeters(from, to) > 50);
    const trip = town.quickestTrip(from, to);
    const drawn = trip.line
      .slice(1)
      .reduce((sum, point, i) => sum + straightMeters(trip.line[i], point), 0);
    expect([trip.line[0], trip.line.at(-1)]).toEqual([from, to]);
    expect(Math.abs(drawn - trip.meters)).toBeLessThan(3);
    expect(trip.meters).toBeGreaterThanOrEqual(meters(from, to) - 1);
  });
  fc.assert(property, { seed: 19, numRuns: 200 });
});
