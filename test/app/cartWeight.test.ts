import { expect, test } from 'vitest';
import {
  itemsOf,
  limitPassedBy,
  lineOf,
  withChangesTaken,
  withLine,
  withQuantity,
} from '../../src/services/customer/cart';

const slicing = { id: 'sliced', name: 'Rebanado', priceCents: 500 };
const ham = {
  id: 'ham',
  name: 'Jamón',
  priceCents: 18_550,
  soldBy: 'weight',
  stepGrams: 250,
  available: true,
  optionGroups: [{ id: 'cut', name: 'Corte', min: 0, max: 1, options: [slicing] }],
};

test('adding a product twice adds up its weight, and charges an option once', () => {
  const lines = [250, 500]
    .map(grams => lineOf(ham, { grams, optionIds: ['sliced'] }))
    .reduce(withLine, []);

  expect(itemsOf(lines)).toMatchObject([{ qty: 1, grams: 750, unitPriceCents: 13_913 + 500 }]);
});

test('a weight is rounded to the step that the store has now', () => {
  expect(lineOf(ham, { grams: 100 }).weight.grams).toBe(250);
  expect(lineOf(ham, { grams: 700 }).weight.grams).toBe(750);
});

test('a line stepped down to no weight is removed', () => {
  const line = lineOf(ham, { grams: 250 });

  expect(withQuantity([line], line.key, 0)).toEqual([]);
});

test('a line holds at most 20 kg', () => {
  const heaviest = lineOf(ham, { grams: 20_000 });

  expect(limitPassedBy([heaviest])).toBeUndefined();
  expect(limitPassedBy(withLine([heaviest], lineOf(ham, { grams: 250 })))).toBe('weight');
});

test('after a price change is accepted, another weight uses the new price of a kilo', () => {
  const line = lineOf(ham, { grams: 500 });
  const changes = [{ kind: 'price', line: 0, toCents: 10_000, kiloPriceCents: 20_000 }];

  const { lines } = withChangesTaken({ store: {}, lines: [line] }, { changes });

  expect(withQuantity(lines, line.key, 1_000)).toMatchObject([{ unitPriceCents: 20_000 }]);
});
