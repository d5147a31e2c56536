import { z } from 'zod';
import { cents } from './fields';

export interface StoreFeeTerms {
  /** The store's base fee. */
  deliveryFeeCents: number;
  /** For each started kilometre past `includedMeters`. */
  feePerKmCents: number;
  includedMeters: number;
}

export const townFeeTerms = z.object({ minFeeCents: cents, surchargeCents: cents });
export type TownFeeTerms = z.infer<typeof townFeeTerms>;

/** The fee that a customer pays. With a null `distanceMeters`, it is the store's lowest. */
export function computeDeliveryFee(
  store: StoreFeeTerms,
  town: TownFeeTerms,
  distanceMeters: number | null,
): number {
  const extraMeters = Math.max(0, (distanceMeters ?? 0) - store.includedMeters);
  const distanceCents = Math.ceil(extraMeters / 1_000) * store.feePerKmCents;
  return Math.max(town.minFeeCents, store.deliveryFeeCents + distanceCents + town.surchargeCents);
}
