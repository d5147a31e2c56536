import {
  commissionOf,
  formatPesos,
  formatPesosShort,
  formatTownTime,
  parsePesos,
} from '@huacal/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const seeded = { seed: 52 };
const anyCents = fc.nat(1_000_000_000);

test.each([
  '$1,250.50',
  '1250.5',
  '1250,50',
  ' $ 1 250,50 ',
  '1.250,50',
  'MX$1,250.50',
  '1,250.50 MXN',
  '1250.50 pesos',
  '$1,250.50 M.N.',
])('%j is 1,250.50', typed => {
  expect(parsePesos(typed)).toEqual({ cents: 125_050 });
});

test.each([
  ['1.250', 'ambiguous'],
  ['12.345', 'ambiguous'],
  ['1250,500', 'ambiguous'],
  [' ', 'empty'],
  ['-5', 'not_an_amount'],
  ['1e3', 'not_an_amount'],
  ['2 x 35', 'not_an_amount'],
  ['gratis', 'not_an_amount'],
])('%j is %s', (typed, fault) => {
  expect(parsePesos(typed)).toEqual({ fault });
});

test('every amount reads back as it was shown', () => {
  fc.assert(
    fc.property(anyCents, cents => {
      expect(parsePesos(formatPesos(cents))).toEqual({ cents });
      expect(parsePesos(formatPesosShort(cents))).toEqual({ cents });
    }),
    seeded,
  );
});

test('commission is the nearest centavo, with halves going up', () => {
  expect([1994, 1995].map(cents => commissionOf(cents, 1000))).toEqual([199, 200]);
  fc.assert(
    fc.property(anyCents, fc.nat(10_000), (cents, rate) => {
      const excess = commissionOf(cents, rate) * 10_000 - cents * rate;
      expect(excess).toBeGreaterThan(-5000);
      expect(excess).toBeLessThanOrEqual(5000);
    }),
    seeded,
  );
});

test('a time is shown in town time', () => {
  expect(formatTownTime('2027-01-08T19:38:00Z', 'America/Mexico_City', 'es')).toBe('13:38');
});
