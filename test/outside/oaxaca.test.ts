import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openTown } from '@huacal/town';
import { beforeAll, expect, test } from 'vitest';
import { makeTown } from '../../town/src/making/makeTown';

const { REFERENCE_DIR } = process.env;

let town;
beforeAll(async () => {
  if (REFERENCE_DIR) {
    const out = await mkdtemp(join(tmpdir(), 'huacal-oaxaca-'));
    const file = join(REFERENCE_DIR, 'oaxaca.osm.pbf');
    await makeTown(
      { file, out, name: 'Oaxaca', timeZone: 'America/Mexico_City', tiles: false },
      () => () => {},
    );
    town = await openTown(out);
    await rm(out, { recursive: true });
  }
}, 120_000);

test.skipIf(!REFERENCE_DIR).each([
  ['to a house beside the motorway', [17.14, -96.775], [17.145957, -96.779214], 1_090],
  ['around a shut gate', [17.017242, -96.72991], [17.017322, -96.731882], 990],
])('the trip %s (skipped without REFERENCE_DIR)', (_, [fromLat, fromLng], [lat, lng], expected) => {
  const [meters] = town.roadMeters([{ lat: fromLat, lng: fromLng }], { lat, lng }, 8_000);
  expect(meters / expected).toBeCloseTo(1, 1);
});

test.skipIf(!REFERENCE_DIR)(
  '300 trips in Oaxaca agree with Valhalla (skipped without REFERENCE_DIR)',
  async () => {
    const [, ...rows] = (await readFile(join(REFERENCE_DIR, 'oaxaca-routes.csv'), 'utf8'))
      .trim()
      .split('\n');
    const trips = rows.map(row => {
      const [fromLat, fromLng, lat, lng, expected] = row.split(',').map(Number);
      const [found] = town.roadMeters([{ lat: fromLat, lng: fromLng }], { lat, lng }, Infinity);
      return { found, expected };
    });
    const errors = trips
      .map(({ found, expected }) => Math.abs(found / expected - 1))
      .sort((a, b) => a - b);
    const isServed = meters => meters <= 8000;
    const wrongVerdicts = trips.filter(trip => isServed(trip.found) !== isServed(trip.expected));
    const [medianError, p95Error] = [errors[150], errors[285]];
    const formatPercent = ratio => `${(ratio * 100).toFixed(2)}%`;
    console.info(
      `median error ${formatPercent(medianError)}, p95 ${formatPercent(p95Error)}, ${wrongVerdicts.length} wrong 8 km verdicts`,
    );

    expect(trips.filter(({ found }) => found !== null)).toHaveLength(300);
    expect(medianError).toBeLessThanOrEqual(0.005);
    expect(p95Error).toBeLessThanOrEqual(0.03);
    expect(wrongVerdicts.length).toBeLessThanOrEqual(3);
  },
);
