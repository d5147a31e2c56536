import { z } from 'zod';
import type { Point } from './geo';

const STEPS_PER_DEGREE = 100_000;

/** A line is sent every 5 seconds, so it takes about 8 bytes a point. */
export const encodedLine = z
  .array(z.tuple([z.int(), z.int()]))
  .describe('Each point as [lat, lng] in 0.00001 degrees, relative to the point before it');
export type EncodedLine = z.infer<typeof encodedLine>;

const steps = (degrees = 0) => Math.round(degrees * STEPS_PER_DEGREE);

export const encodeLine = (line: readonly Point[]): EncodedLine =>
  line.map(({ lat, lng }, index) => [
    steps(lat) - steps(line[index - 1]?.lat),
    steps(lng) - steps(line[index - 1]?.lng),
  ]);

export function decodeLine(encoded: EncodedLine): Point[] {
  let [lat, lng] = [0, 0];
  return encoded.map(([north, east]) => {
    lat += north;
    lng += east;
    return { lat: lat / STEPS_PER_DEGREE, lng: lng / STEPS_PER_DEGREE };
  });
}
