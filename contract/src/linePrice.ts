import { z } from 'zod';
import { priceWeight } from './weight';

/** As much of a product as its price depends on. */
export interface Priced {
  priceCents: number;
  optionGroups: readonly {
    id: string;
    name: string;
    min: number;
    max: number;
    options: readonly { id: string; name: string; priceCents: number; available?: boolean }[];
  }[];
}

/** An option that was never switched has no `available`. */
export const isOptionAvailable = (option: { available?: boolean }): boolean =>
  option.available !== false;

/** Copied onto the line, so that later edits to the menu leave the order as it was. */
export const chosenOption = z.object({
  id: z.string(),
  group: z.string(),
  name: z.string(),
  priceCents: z.int(),
});
export type ChosenOption = z.infer<typeof chosenOption>;

export const optionFault = z.discriminatedUnion('kind', [
  z.object({
    kind: z.enum(['too_few', 'too_many']),
    groupId: z.string(),
    group: z.string(),
    min: z.int(),
    max: z.int(),
  }),
  // A sold-out option has a `name`, and one that has left the menu does not.
  z.object({ kind: z.literal('gone'), optionId: z.string(), name: z.string().optional() }),
]);
export type OptionFault = z.infer<typeof optionFault>;

export interface LinePrice {
  unitPriceCents: number;
  /** In the menu's order. */
  options: ChosenOption[];
  /** The line can be ordered only when there are none. */
  faults: OptionFault[];
}

/** With `grams`, the product's price is for a kilo, and each option is added once. */
export function priceLine(
  product: Priced,
  optionIds: readonly string[] = [],
  grams?: number | null,
): LinePrice {
  const unmatched = new Set(optionIds);
  const options: ChosenOption[] = [];
  const faults: OptionFault[] = [];

  for (const { id: groupId, name: group, min, max, options: offered } of product.optionGroups) {
    const requested = offered.filter(option => unmatched.delete(option.id));
    const chosen = requested.filter(isOptionAvailable);
    for (const { id: optionId, name } of requested.filter(option => !isOptionAvailable(option))) {
      faults.push({ kind: 'gone', optionId, name });
    }
    options.push(...chosen.map(({ id, name, priceCents }) => ({ id, group, name, priceCents })));
    if (chosen.length < min || chosen.length > max) {
      faults.push({ kind: chosen.length < min ? 'too_few' : 'too_many', groupId, group, min, max });
    }
  }
  unmatched.forEach(optionId => faults.push({ kind: 'gone', optionId }));

  const extrasCents = options.reduce((sum, option) => sum + option.priceCents, 0);
  const baseCents = grams ? priceWeight(product.priceCents, grams) : product.priceCents;
  return { unitPriceCents: baseCents + extrasCents, options, faults };
}
