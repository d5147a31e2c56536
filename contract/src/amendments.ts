import type { Product } from './api/menus';
import { priceLine, type Priced } from './linePrice';
import { getLineTotal, pickLineValues, type LineValues, type OrderItem } from './orderItem';
import { priceWeight } from './weight';

/** What the customer last agreed to, which no amendment may exceed. */
export const getAgreedValues = (item: OrderItem): LineValues =>
  item.replacement ?? item.original ?? item;

const hasSameMeasure = (line: LineValues, other: LineValues) =>
  line.qty === other.qty && line.grams === other.grams;

/** A lighter cut costs less, and a heavier one costs `agreed.unitPriceCents`. */
function priceCut(agreed: LineValues, grams: number | null): number {
  if (grams === null || agreed.kiloPriceCents === null) {
    return agreed.unitPriceCents;
  }
  const extrasCents = agreed.options.reduce((sum, option) => sum + option.priceCents, 0);
  return Math.min(agreed.unitPriceCents, priceWeight(agreed.kiloPriceCents, grams) + extrasCents);
}

export interface LineAmendment {
  qty?: number;
  grams?: number;
  restore?: boolean;
}

/**
 * `item` with a new quantity or weight. A pending proposal is withdrawn. Returns `item` itself if
 * nothing changes. The caller checks `qty` against `getAgreedValues`.
 */
export function amendLine(item: OrderItem, amendment: LineAmendment): OrderItem {
  const original = item.original ?? pickLineValues(item);
  const base = amendment.restore ? { ...item, ...original, replacement: null } : item;
  const { qty = base.qty, grams = base.grams } = amendment;
  const amended = { ...base, qty, grams, unitPriceCents: priceCut(getAgreedValues(base), grams) };
  const isUnchanged = hasSameMeasure(amended, item) && amended.replacement === item.replacement;
  if (isUnchanged && item.proposal?.status !== 'pending') {
    return item;
  }
  const isAsPlaced = !amended.replacement && hasSameMeasure(amended, original);
  return { ...amended, original: isAsPlaced ? null : original, proposal: null };
}

export type ReplacementProduct = Priced &
  Pick<Product, 'id' | 'name' | 'soldBy' | 'stepGrams'> & { sectionName: string };

export interface ReplacementChoice {
  qty?: number;
  grams?: number;
  optionIds?: string[];
}

/**
 * `product` in the place of `item`, at the lower of the two prices. The quantity or weight defaults
 * to the one that was ordered. The caller checks `choice.qty` against that quantity.
 */
export function priceReplacement(
  item: OrderItem,
  product: ReplacementProduct,
  choice: ReplacementChoice,
): LineValues {
  const original = item.original ?? item;
  const isWeighed = product.soldBy === 'weight';
  const grams = isWeighed ? (choice.grams ?? original.grams ?? product.stepGrams) : null;
  const kiloPriceCents = isWeighed
    ? Math.min(product.priceCents, original.kiloPriceCents ?? product.priceCents)
    : null;
  const priceCents = kiloPriceCents ?? product.priceCents;
  const { unitPriceCents, options } = priceLine(
    { ...product, priceCents },
    choice.optionIds,
    grams,
  );
  const limitCents = isWeighed ? getLineTotal(original) : original.unitPriceCents;
  return {
    productId: product.id,
    nameSnapshot: product.name,
    sectionName: product.sectionName,
    unitPriceCents: Math.min(unitPriceCents, limitCents),
    qty: isWeighed ? 1 : (choice.qty ?? original.qty),
    grams,
    kiloPriceCents,
    options,
  };
}
