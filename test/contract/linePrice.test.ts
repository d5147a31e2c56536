import { describeChange, priceLine } from '@huacal/contract';
import { expect, test } from 'vitest';

const option = (id, priceCents = 0) => ({ id, name: id, priceCents });
const parrillada = {
  priceCents: 18_000,
  optionGroups: [
    {
      id: 'meats',
      name: 'Carnes',
      min: 2,
      max: 2,
      options: [option('tasajo'), option('cecina'), option('arrachera', 3_000)],
    },
    {
      id: 'extras',
      name: 'Extras',
      min: 0,
      max: 2,
      options: [option('quesillo', 1_500), option('chapulines', 2_000)],
    },
  ],
};

test('options add to the price once each, and are copied in the order of the menu', () => {
  const line = priceLine(parrillada, ['quesillo', 'arrachera', 'tasajo', 'quesillo']);
  expect(line.unitPriceCents).toBe(22_500);
  expect(line.options.map(({ group, name }) => `${group}/${name}`)).toEqual([
    'Carnes/tasajo',
    'Carnes/arrachera',
    'Extras/quesillo',
  ]);
  expect(line.faults).toEqual([]);
});

test.each([
  [['tasajo', 'tasajo'], 'Parrillada: choose at least 2 in “Carnes”.'],
  [['tasajo', 'cecina', 'arrachera'], 'Parrillada: choose at most 2 in “Carnes”.'],
  [['tasajo', 'cecina', 'mole'], 'Parrillada: an option is no longer available.'],
])('%j cannot be ordered', (optionIds, message) => {
  const words = priceLine(parrillada, optionIds).faults.map(fault =>
    describeChange({ kind: 'options', name: 'Parrillada', fault }, 'en'),
  );
  expect(words).toEqual([message]);
});
