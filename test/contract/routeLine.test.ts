import { decodeLine, encodeLine, straightMeters } from '@huacal/contract';
import { expect, test } from 'vitest';

test('a long line comes back within a meter at every point, with no drift', () => {
  const line = Array.from({ length: 500 }, (_, step) => ({
    lat: 17.06 + step * 0.0001234,
    lng: -96.72 - step * 0.0000876,
  }));
  const decoded = decodeLine(JSON.parse(JSON.stringify(encodeLine(line))));
  expect(decoded).toHaveLength(line.length);
  expect(Math.max(...decoded.map((point, at) => straightMeters(point, line[at])))).toBeLessThan(1);
});
