import type { MenuSection, Product } from '@huacal/contract';

/** A row of the customer's menu: a section's heading, or two products side by side. */
export type ShelfRow =
  | { kind: 'heading'; key: string; name: string }
  | { kind: 'products'; key: string; products: Product[] };

export interface SectionStart {
  id: string;
  name: string;
  row: number;
}

export const PRODUCTS_PER_ROW = 2;

export function shelve(sections: MenuSection[]) {
  const rows: ShelfRow[] = [];
  const starts: SectionStart[] = [];
  for (const { id, name, products } of sections.filter(section => section.products.length > 0)) {
    starts.push({ id, name, row: rows.length });
    rows.push({ kind: 'heading', key: id, name });
    for (let first = 0; first < products.length; first += PRODUCTS_PER_ROW) {
      rows.push({
        kind: 'products',
        key: `${id}/${first}`,
        products: products.slice(first, first + PRODUCTS_PER_ROW),
      });
    }
  }
  return { rows, starts };
}
