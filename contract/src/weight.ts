import { z } from 'zod';
import { limits } from './limits';
import { formatPesosShort } from './money';

const GRAMS_PER_KILO = 1000;

/** For a product whose store has set no step. */
export const DEFAULT_STEP_GRAMS = 50;

/** With `weight`, a product's `priceCents` is the price of a kilo. */
export const soldBy = z.enum(['unit', 'weight']);
export type SoldBy = z.infer<typeof soldBy>;

export const stepGrams = z.int().min(limits.stepGrams.min).max(limits.stepGrams.max);

export const lineGrams = z.int().min(1).max(limits.lineGrams);

/** Rounded half up. */
export const priceWeight = (kiloPriceCents: number, grams: number): number =>
  Math.floor((kiloPriceCents * grams + GRAMS_PER_KILO / 2) / GRAMS_PER_KILO);

/** `750 g` or `1.25 kg`, in both languages. */
export const formatGrams = (grams: number): string =>
  grams < GRAMS_PER_KILO ? `${grams} g` : `${grams / GRAMS_PER_KILO} kg`;

/** `2×`, or the weight of a line that is sold by weight. */
export const formatMeasure = ({ qty, grams }: { qty: number; grams?: number | null }): string =>
  grams ? formatGrams(grams) : `${qty}×`;

/** `$68`, or `$185.50/kg`. */
export const formatProductPrice = (product: { priceCents: number; soldBy: SoldBy }): string =>
  formatPesosShort(product.priceCents) + (product.soldBy === 'weight' ? '/kg' : '');

/** A line sold by weight has `qty` 1 and a whole number of steps. Any other has no `grams`. */
export function isValidMeasure(
  product: { soldBy: SoldBy; stepGrams: number },
  { qty, grams }: { qty: number; grams?: number | null },
): boolean {
  if (!grams) {
    return product.soldBy === 'unit';
  }
  return product.soldBy === 'weight' && qty === 1 && grams % product.stepGrams === 0;
}
