import { limits, type Offer } from '@huacal/contract';

// These apply the server's events to a cached list, so that a change costs no request.

const sortOffers = (offers: Offer[]) =>
  offers.sort(
    (left, right) =>
      Number(right.isRecommended) - Number(left.isRecommended) || left.rank - right.rank,
  );

export const removeOffer = (offers: Offer[], orderId: string): Offer[] =>
  offers.filter(({ id }) => id !== orderId);

/** A changed offer stays recommended if it was. */
export function upsertOffer(offers: Offer[], offer: Offer): Offer[] {
  const isRecommended = offers.some(listed => listed.id === offer.id && listed.isRecommended);
  const upserted = [...removeOffer(offers, offer.id), { ...offer, isRecommended }];
  return sortOffers(upserted).slice(0, limits.pageSize);
}

export const markRecommended = (offers: Offer[], orderId: string): Offer[] =>
  sortOffers(offers.map(offer => ({ ...offer, isRecommended: offer.id === orderId })));
