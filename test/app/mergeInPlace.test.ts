import { expect, test } from 'vitest';
import { mergeInPlace } from '../../src/utils/mergeInPlace';

const toItems = ids => [...ids].map(id => ({ id }));

test.each([
  ['a removed item stays', 'abc', 'ac', 'abc'],
  ['a reordering is not applied', 'abc', 'cab', 'abc'],
  ['a new item precedes its successor', 'abc', 'axbc', 'axbc'],
  ['a new last item follows a removed one', 'ab', 'axy', 'abxy'],
])('%s', (_name, shown, current, expected) => {
  expect(mergeInPlace(toItems(shown), toItems(current))).toEqual(toItems(expected));
});

test('an item takes its current value', () => {
  const current = [{ id: 'a', version: 2 }];
  expect(mergeInPlace([{ id: 'a', version: 1 }], current)).toEqual(current);
});
