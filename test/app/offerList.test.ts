import { expect, test } from 'vitest';
import { markRecommended, upsertOffer } from '../../src/services/driver/offerList';

const createOffer = (id, rank, isRecommended = false) => ({ id, rank, isRecommended });
const listIds = offers => offers.map(({ id }) => id);

test('a new offer is sorted by rank, below the recommended one', () => {
  const offers = [createOffer('recommended', 9, true), createOffer('listed', 5)];

  const updated = upsertOffer(offers, createOffer('new', 1));

  expect(listIds(updated)).toEqual(['recommended', 'new', 'listed']);
});

test('a changed offer replaces the listed one and stays recommended', () => {
  const updated = upsertOffer([createOffer('a', 9, true)], createOffer('a', 1));

  expect(updated).toEqual([createOffer('a', 1, true)]);
});

test('a recommendation replaces the previous one', () => {
  const updated = markRecommended([createOffer('a', 1, true), createOffer('b', 2)], 'b');

  expect(updated).toEqual([createOffer('b', 2, true), createOffer('a', 1)]);
});
