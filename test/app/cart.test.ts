import { billOf, findShortfall } from '@huacal/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { likelyPayments } from '../../src/services/customer/banknotes';
import {
  countOf,
  hasSameItems,
  limitPassedBy,
  lineOf,
  linesToRepeat,
  withChangesTaken,
  withLine,
  withLineReplaced,
  withQuantity,
} from '../../src/services/customer/cart';
import { shelve } from '../../src/services/customer/shelves';

const extras = {
  id: 'extras',
  name: 'Extras',
  min: 0,
  max: 2,
  options: [
    { id: 'cheese', name: 'Queso', priceCents: 500 },
    { id: 'avocado', name: 'Aguacate', priceCents: 800 },
  ],
};
const product = (id, priceCents, rest = {}) => ({
  id,
  name: id,
  priceCents,
  photoUrl: null,
  available: true,
  optionGroups: [],
  ...rest,
});
const taco = product('taco', 2000, { optionGroups: [extras] });
const store = { id: 'store', deliveryFeeCents: 3000, minOrderCents: 8000, acceptsCard: true };
const subtotalOf = lines => billOf(lines, 0, 0).subtotalCents;

test('whatever is added, in any order, each choice has one line and is paid for once', () => {
  const choice = fc.record({
    qty: fc.integer({ min: 1, max: 20 }),
    optionIds: fc.shuffledSubarray(['cheese', 'avocado']),
    note: fc.constantFrom('', ' ', 'sin cebolla', ' sin cebolla '),
  });
  const property = fc.property(fc.array(choice), choices => {
    const lines = choices.map(each => lineOf(taco, each)).reduce(withLine, []);
    const owed = choices.map(
      ({ qty, optionIds }) =>
        qty * (2000 + optionIds.includes('cheese') * 500 + optionIds.includes('avocado') * 800),
    );
    expect(subtotalOf(lines)).toBe(owed.reduce((sum, cents) => sum + cents, 0));
    expect(lines).toHaveLength(
      new Set(choices.map(each => `${each.optionIds.toSorted()}|${each.note.trim()}`)).size,
    );
  });
  fc.assert(property, { seed: 11 });
});

test('one more of a product keeps the price and name that the cart had', () => {
  const lines = withLine([lineOf(taco)], lineOf({ ...taco, name: 'torta', priceCents: 9000 }));
  expect(lines).toMatchObject([{ name: 'taco', unitPriceCents: 2000, qty: 2 }]);
});

test('a line that is edited to equal another is merged with it', () => {
  const lines = [lineOf(taco, { optionIds: ['cheese'] }), lineOf(taco, { qty: 2 })];
  expect(withLineReplaced(lines, lines[0].key, lineOf(taco))).toEqual([lineOf(taco, { qty: 3 })]);
});

test('a cart still matches its order after the store has amended it', () => {
  const original = lineOf(taco, { qty: 3 });
  expect(hasSameItems([original], [{ ...original, qty: 2, original }])).toBe(true);
});

test('a line holds 20, a cart 60 lines, and a line at zero goes', () => {
  const twenty = [lineOf(taco, { qty: 20 })];
  const sixty = Array.from({ length: 60 }, (_, n) => lineOf(product(`p${n}`, 100)));
  expect([limitPassedBy(twenty), limitPassedBy(sixty)]).toEqual([undefined, undefined]);
  expect(limitPassedBy(withLine(twenty, lineOf(taco)))).toBe('quantity');
  expect(limitPassedBy(withLine(sixty, lineOf(taco)))).toBe('lines');
  expect(withQuantity(twenty, twenty[0].key, 0)).toEqual([]);
});

test('the minimum is met by the subtotal alone, to the centavo', () => {
  expect(findShortfall(7999, store.minOrderCents)[0].shortCents).toBe(1);
  expect(findShortfall(8000, store.minOrderCents)).toEqual([]);
});

test('taking the changes reprices and drops the lines named, and no others', () => {
  const lines = ['gone', 'dearer', 'same', 'old', 'unchosen'].map(id =>
    lineOf(product(id, 1000), { qty: 2 }),
  );
  const changes = [
    { kind: 'unavailable', line: 0 },
    { kind: 'price', line: 1, toCents: 1250 },
    { kind: 'price', line: 3, toCents: 900 },
    { kind: 'renamed', line: 3, name: 'new', options: [] },
    { kind: 'options', line: 4 },
    { kind: 'fee', toCents: 3500 },
  ];
  const taken = withChangesTaken({ store, lines }, { ...store, deliveryFeeCents: 3500, changes });
  expect(taken.lines.map(line => `${line.qty} ${line.name} ${line.unitPriceCents}`)).toEqual([
    '2 dearer 1250',
    '2 same 1000',
    '2 new 900',
    '2 unchosen 1000',
  ]);
  expect(taken.store.deliveryFeeCents).toBe(3500);
});

test("ordering again takes today's prices and names what cannot be had", () => {
  const item = (productId, optionIds = []) => ({
    productId,
    nameSnapshot: [productId, ...optionIds].join('+'),
    qty: 2,
    unitPriceCents: 1,
    note: null,
    options: optionIds.map(id => ({ id })),
  });
  const { lines, missing } = linesToRepeat(
    [item('taco', ['cheese']), item('taco', ['bacon']), item('pozole'), item('archived')],
    [taco, product('pozole', 9500, { available: false })],
  );
  expect([countOf(lines), subtotalOf(lines)]).toEqual([2, 5000]);
  expect(missing).toEqual(['taco+bacon', 'pozole', 'archived']);
});

test('suggested payments are round, rising and above the total', () => {
  expect(likelyPayments(23_600)).toEqual([25_000, 30_000, 50_000]);
  const property = fc.property(fc.nat(300_000), total =>
    likelyPayments(total).every(
      (sum, at, sums) => sum % 5000 === 0 && sum > (sums[at - 1] ?? total),
    ),
  );
  fc.assert(property, { seed: 4 });
});

test('shelves pair products within a section and skip empty sections', () => {
  const { rows, starts } = shelve([
    { id: 'a', name: 'Tacos', products: [1, 2, 3] },
    { id: 'b', name: 'Vacía', products: [] },
    { id: 'c', name: 'Aguas', products: [4] },
  ]);
  expect(rows.map(row => row.name ?? row.products)).toEqual(['Tacos', [1, 2], [3], 'Aguas', [4]]);
  expect(starts.map(start => start.row)).toEqual([0, 3]);
});
