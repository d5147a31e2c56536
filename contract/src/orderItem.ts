import { z } from 'zod';
import { cents, id, timestamp } from './fields';
import { chosenOption } from './linePrice';
import { formatMeasure } from './weight';

/** The part of a line that an amendment can change. */
const lineValues = z.object({
  productId: id,
  nameSnapshot: z.string(),
  sectionName: z.string().default(''),
  /** Includes the options. With `grams`, it is the price of that weight. */
  unitPriceCents: cents,
  /** 0 once the store has removed the line. */
  qty: z.int(),
  /** Both are null unless the product is sold by weight. */
  grams: z.int().nullable(),
  kiloPriceCents: cents.nullable(),
  options: z.array(chosenOption),
});
export type LineValues = z.infer<typeof lineValues>;

const replacement = lineValues.extend({ id });

const proposal = replacement.extend({
  status: z.enum(['pending', 'declined', 'expired']),
  /** Null unless `status` is `pending`. */
  deadlineAt: timestamp.nullable(),
});
export type Proposal = z.infer<typeof proposal>;

export const orderItem = lineValues.extend({
  id,
  orderId: id,
  note: z.string().nullable(),
  /** The line as it was placed. Null while the line is unchanged. */
  original: lineValues.nullable(),
  /** The replacement as the customer accepted it. */
  replacement: replacement.nullable(),
  /** A replacement that the store proposed and the customer has not accepted. */
  proposal: proposal.nullable(),
});
export type OrderItem = z.infer<typeof orderItem>;

export const pickLineValues = (line: LineValues): LineValues => lineValues.parse(line);

export const getLineTotal = (line: LineValues): number => line.unitPriceCents * line.qty;

/** `2× Tacos` or `750 g Quesillo`. No line break separates the measure from the name. */
export const formatLine = (line: LineValues): string =>
  `${formatMeasure(line)} `.replace(/ /g, '\u00A0') + line.nameSnapshot;

/** Adds the section where another of `items` has the same name in a different one. */
export function formatDistinctLine(item: OrderItem, items: readonly OrderItem[]): string {
  const isAmbiguous = items.some(
    other => other.nameSnapshot === item.nameSnapshot && other.sectionName !== item.sectionName,
  );
  return isAmbiguous ? `${formatLine(item)} (${item.sectionName})` : formatLine(item);
}

/** The lines that remain, in one sentence. */
export const summarizeItems = (items: readonly OrderItem[]): string =>
  items
    .filter(item => item.qty > 0)
    .map(item => formatDistinctLine(item, items))
    .join(', ');
