import {
  billOf,
  findShortfall,
  limits,
  priceLine,
  type CartChange,
  type ChosenOption,
  type OrderItem,
  type Product,
  type Quote,
  type Store,
} from '@huacal/contract';

/** The store's terms as the customer last saw them. */
export type CartStore = Pick<
  Store,
  'id' | 'name' | 'category' | 'logoUrl' | 'deliveryFeeCents' | 'minOrderCents' | 'acceptsCard'
>;

export interface CartLine {
  /** The same for two lines only when product, options and note are all the same. */
  key: string;
  productId: string;
  name: string;
  photoUrl: string | null;
  options: ChosenOption[];
  note: string;
  unitPriceCents: number;
  qty: number;
}

export interface Cart {
  store: CartStore;
  lines: CartLine[];
}

interface Choice {
  qty?: number;
  optionIds?: string[];
  note?: string;
}

export function lineOf(product: Product, { qty = 1, optionIds, note = '' }: Choice = {}): CartLine {
  const { unitPriceCents, options } = priceLine(product, optionIds);
  return {
    key: JSON.stringify([product.id, options.map(option => option.id).sort(), note.trim()]),
    productId: product.id,
    name: product.name,
    photoUrl: product.photoUrl,
    options,
    note: note.trim(),
    unitPriceCents,
    qty,
  };
}

export const countOf = (lines: readonly CartLine[]): number =>
  lines.reduce((count, line) => count + line.qty, 0);

/** A line that joins its twin brings its price along, since that is the one last seen. */
export function withLine(lines: CartLine[], added: CartLine): CartLine[] {
  return lines.some(line => line.key === added.key)
    ? lines.map(line => (line.key === added.key ? { ...added, qty: line.qty + added.qty } : line))
    : [...lines, added];
}

export const withQuantity = (lines: CartLine[], key: string, qty: number): CartLine[] =>
  lines.map(line => (line.key === key ? { ...line, qty } : line)).filter(line => line.qty > 0);

export function limitPassedBy(lines: CartLine[]): 'quantity' | 'lines' | undefined {
  if (lines.some(line => line.qty > limits.quantity.max)) {
    return 'quantity';
  }
  return lines.length > limits.linesPerOrder ? 'lines' : undefined;
}

export const itemsOf = (lines: CartLine[]) =>
  lines.map(({ productId, qty, unitPriceCents, note, options }) => ({
    productId,
    qty,
    unitPriceCents,
    note,
    optionIds: options.map(option => option.id),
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

/** Compares products, quantities and options. Notes are left out, as the server normalizes them. */
export const hasSameItems = (lines: CartLine[], orderItems: OrderItem[]): boolean =>
  serializeItems(lines) === serializeItems(orderItems);

export function shortfallOf({ store: { minOrderCents }, lines }: Cart): CartChange | undefined {
  return findShortfall(billOf(lines, 0, 0).subtotalCents, minOrderCents)[0];
}

const TAKEABLE: CartChange['kind'][] = [
  'unavailable',
  'options',
  'measure',
  'price',
  'fee',
  'total',
];

/** The customer can accept these. The rest need another address, method or hour. */
export const canBeTaken = (change: CartChange): boolean => TAKEABLE.includes(change.kind);

/** The cart at the quote's prices, without the lines that cannot be had as they were chosen. */
export function withChangesTaken({ store, lines }: Cart, quote: Quote): Cart {
  const { deliveryFeeCents, minOrderCents, acceptsCard } = quote;
  return {
    store: { ...store, deliveryFeeCents, minOrderCents, acceptsCard },
    lines: lines.flatMap((line, position) => {
      const changes = quote.changes.filter(change => 'line' in change && change.line === position);
      if (changes.some(change => change.kind !== 'price')) {
        return [];
      }
      const repriced = changes.find(change => change.kind === 'price');
      return { ...line, unitPriceCents: repriced?.toCents ?? line.unitPriceCents };
    }),
  };
}

/** A past order's items at today's prices, and the names of those that cannot be had. */
export function linesToRepeat(items: OrderItem[], products: Product[]) {
  let lines: CartLine[] = [];
  const missing: string[] = [];
  for (const { productId, nameSnapshot, qty, note, options } of items) {
    const product = products.find(({ id }) => id === productId);
    const optionIds = options.map(option => option.id);
    if (product?.available && priceLine(product, optionIds).faults.length === 0) {
      lines = withLine(lines, lineOf(product, { qty, optionIds, note: note ?? '' }));
    } else {
      missing.push(nameSnapshot);
    }
  }
  return { lines, missing };
}
