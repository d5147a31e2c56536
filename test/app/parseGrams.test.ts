import { expect, test } from 'vitest';
import { parseGrams } from '../../src/services/orders/amendments';

test.each([
  ['430', 430],
  [' 430 g ', 430],
  ['0.43', 430],
  ['.430', 430],
  ['1,250', 1_250],
  ['2 KG', 2_000],
  ['5g', 5],
])('%j is %i g', (text, grams) => {
  expect(parseGrams(text)).toBe(grams);
});

test.each(['', '2', '0', '1.5 g', '20001', '430.5', '-430', 'medio'])('%j is invalid', text => {
  expect(parseGrams(text)).toBeNull();
});
