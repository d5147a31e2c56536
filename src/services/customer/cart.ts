import {
  billOf,
  limits,
  priceLine,
  priceWeight,
  type CartChange,
  type ChosenOption,
  type Fulfillment,
  type OrderItem,
  type Product,
  type Quote,
  type Store,
} from '@huacal/contract';
import { roundToStep } from './weights';

/** The store's terms as the customer last saw them. */
export type CartStore = Pick<
  Store,
  'id' | 'name' | 'category' | 'logoUrl' | 'deliveryFeeCents' | 'minOrderCents' | 'acceptsCard'
> &
  Partial<Pick<Store, 'allowsPickup'>>;

export interface CartLine {
  /** The same for two lines only when product, options, note and measure are all the same. */
  key: string;
  productId: string;
  name: string;
  photoUrl: string | null;
  options: ChosenOption[];
  note: string;
  unitPriceCents: number;
  qty: number;
  /** Only on a line sold by weight, whose `qty` is 1. */
  weight?: { grams: number; stepGrams: number; kiloPriceCents: number };
}

export interface Cart {
  store: CartStore;
  lines: CartLine[];
}

interface Choice {
  qty?: number;
  grams?: number;
  optionIds?: string[];
  note?: string;
}

export function lineOf(
  product: Product,
  { qty = 1, grams, optionIds, note = '' }: Choice = {},
): CartLine {
  const { stepGrams, priceCents: kiloPriceCents } = product;
  const weight =
    product.soldBy === 'weight'
      ? { grams: roundToStep(stepGrams, grams), stepGrams, kiloPriceCents }
      : undefined;
  const { unitPriceCents, options } = priceLine(product, optionIds, weight?.grams);
  const keyParts = [product.id, options.map(option => option.id).sort(), note.trim()];
  return {
    key: JSON.stringify(weight ? [...keyParts, 'weight'] : keyParts),
    productId: product.id,
    name: product.name,
    photoUrl: product.photoUrl,
    options,
    note: note.trim(),
    unitPriceCents,
    qty: weight ? 1 : qty,
    weight,
  };
}

/** In grams for a line sold by weight, and in pieces for any other. */
export const getQuantity = (line: CartLine): number => line.weight?.grams ?? line.qty;

function setQuantity(line: CartLine, quantity: number): CartLine {
  if (!line.weight) {
    return { ...line, qty: quantity };
  }
  const { grams, kiloPriceCents } = line.weight;
  const extrasCents = line.unitPriceCents - priceWeight(kiloPriceCents, grams);
  return {
    ...line,
    weight: { ...line.weight, grams: quantity },
    unitPriceCents: priceWeight(kiloPriceCents, quantity) + extrasCents,
  };
}

function applyPriceChange(line: CartLine, change?: Extract<CartChange, { kind: 'price' }>) {
  const { weight } = line;
  return {
    ...line,
    unitPriceCents: change?.toCents ?? line.unitPriceCents,
    weight: weight && {
      ...weight,
      kiloPriceCents: change?.kiloPriceCents ?? weight.kiloPriceCents,
    },
  };
}

/** A pickup order has no fee and no tip. */
export const getCartBill = ({ store, lines }: Cart, fulfillment: Fulfillment, tipCents = 0) => ({
  ...(fulfillment === 'pickup'
    ? billOf(lines, 0, 0)
    : billOf(lines, store.deliveryFeeCents, tipCents)),
  fulfillment,
});

export const countOf = (lines: readonly CartLine[]): number =>
  lines.reduce((count, line) => count + line.qty, 0);

/** A line already in the cart keeps its price and names, so that the quote reports any change. */
export function withLine(lines: CartLine[], added: CartLine): CartLine[] {
  return lines.some(line => line.key === added.key)
    ? lines.map(line =>
        line.key === added.key ? setQuantity(line, getQuantity(line) + getQuantity(added)) : line,
      )
    : [...lines, added];
}

/** Puts `edited` in the place of the line `key`, and merges it with a line that it now equals. */
export const withLineReplaced = (lines: CartLine[], key: string, edited: CartLine): CartLine[] =>
  lines.map(line => (line.key === key ? edited : line)).reduce(withLine, []);

export const withQuantity = (lines: CartLine[], key: string, quantity: number): CartLine[] =>
  lines
    .map(line => (line.key === key ? setQuantity(line, quantity) : line))
    .filter(line => getQuantity(line) > 0);

export function limitPassedBy(lines: CartLine[]): 'quantity' | 'weight' | 'lines' | undefined {
  if (lines.some(({ weight }) => weight && weight.grams > limits.lineGrams)) {
    return 'weight';
  }
  if (lines.some(line => line.qty > limits.quantity.max)) {
    return 'quantity';
  }
  return lines.length > limits.linesPerOrder ? 'lines' : undefined;
}

export const itemsOf = (lines: CartLine[]) =>
  lines.map(({ productId, name, qty, unitPriceCents, note, options, weight }) => ({
    productId,
    name,
    qty,
    grams: weight?.grams,
    unitPriceCents,
    note,
    optionIds: options.map(option => option.id),
    optionNames: options.map(option => option.name),
  }));

type ComparableItem = Pick<OrderItem, 'productId' | 'qty' | 'options'>;

const serializeItems = (items: ComparableItem[]) =>
  JSON.stringify(
    items.map(({ productId, qty, options }) => [
      productId,
      qty,
      options.map(({ id }) => id).sort(),
    ]),
  );

/** Compares products, quantities and options as placed, but not notes, which the server normalizes. */
export const hasSameItems = (lines: CartLine[], orderItems: OrderItem[]): boolean =>
  serializeItems(lines) === serializeItems(orderItems.map(item => item.original ?? item));

const TAKEABLE: CartChange['kind'][] = ['unavailable', 'renamed', 'price', 'fee', 'total'];

/** The customer can accept these. The rest need an edit, or another address, method or hour. */
export const canBeTaken = (change: CartChange): boolean => TAKEABLE.includes(change.kind);

/** The customer resolves these by editing the line. */
export const needsLineEdit = (change: CartChange) =>
  change.kind === 'options' || change.kind === 'measure';

/** The cart at the quote's prices and names, without the lines that are unavailable. */
export function withChangesTaken({ store, lines }: Cart, quote: Quote): Cart {
  const { minOrderCents, acceptsCard, allowsPickup } = quote;
  const { deliveryFeeCents } = quote.fulfillment === 'pickup' ? store : quote;
  return {
    store: { ...store, deliveryFeeCents, minOrderCents, acceptsCard, allowsPickup },
    lines: lines.flatMap((line, position) => {
      const changes = quote.changes.filter(change => 'line' in change && change.line === position);
      if (changes.some(change => change.kind === 'unavailable')) {
        return [];
      }
      const repriced = changes.find(change => change.kind === 'price');
      const { name, options } = changes.find(change => change.kind === 'renamed') ?? line;
      return applyPriceChange({ ...line, name, options }, repriced);
    }),
  };
}

/** A past order's items at today's prices, and the names of those that cannot be had. */
export function linesToRepeat(items: OrderItem[], products: Product[]) {
  let lines: CartLine[] = [];
  const missing: string[] = [];
  for (const item of items) {
    // As the customer ordered it, whatever the store amended.
    const { productId, nameSnapshot, qty, grams, note, options } = { ...item, ...item.original };
    const product = products.find(({ id }) => id === productId);
    const optionIds = options.map(option => option.id);
    if (product?.available && priceLine(product, optionIds).faults.length === 0) {
      lines = withLine(
        lines,
        lineOf(product, { qty, grams: grams ?? undefined, optionIds, note: note ?? '' }),
      );
    } else {
      missing.push(nameSnapshot);
    }
  }
  return { lines, missing };
}
