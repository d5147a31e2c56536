import { countSoldOutOptions, searchMenu, type MenuSection, type Product } from '@huacal/contract';

export interface Rank {
  index: number;
  count: number;
}

export type EditorRow =
  | { kind: 'section'; key: string; section: MenuSection; rank: Rank }
  | { kind: 'product'; key: string; product: Product; rank: Rank }
  | { kind: 'add'; key: string; section: MenuSection };

export type Sorting = 'products' | 'sections';

export const WHOLE_MENU = 'all';
export const SOLD_OUT = 'soldOut';

export interface EditorView {
  search: string;
  /** `WHOLE_MENU`, `SOLD_OUT` or a section's id. */
  filter: string;
  sorting?: Sorting;
}

function shownProducts(
  found: Product[],
  { filter, sorting }: EditorView,
  restockedIds: string[],
): Product[] {
  if (sorting === 'sections') {
    return [];
  }
  return filter === SOLD_OUT
    ? found.filter(
        product =>
          !product.available ||
          countSoldOutOptions(product) > 0 ||
          restockedIds.includes(product.id),
      )
    : found;
}

/** The menu editor's list. The `SOLD_OUT` filter also shows the products in `restockedIds`. */
export function editorRows(
  sections: MenuSection[],
  view: EditorView,
  restockedIds: string[] = [],
): EditorRow[] {
  const isNarrowed = view.search.trim() !== '' || view.filter === SOLD_OUT;
  const onlySection = sections.find(({ id }) => id === view.filter && view.sorting !== 'sections');
  const matches = new Map(
    searchMenu(sections, view.search).map(({ id, products }) => [id, products]),
  );
  const rows: EditorRow[] = [];

  sections.forEach((section, place) => {
    const products = shownProducts(matches.get(section.id) ?? [], view, restockedIds);
    if ((onlySection && section !== onlySection) || (isNarrowed && products.length === 0)) {
      return;
    }
    rows.push({
      kind: 'section',
      key: section.id,
      section,
      rank: { index: place, count: sections.length },
    });
    products.forEach((product, index) =>
      rows.push({
        kind: 'product',
        key: product.id,
        product,
        rank: { index, count: products.length },
      }),
    );
    if (!isNarrowed && !view.sorting) {
      rows.push({ kind: 'add', key: `${section.id}/add`, section });
    }
  });
  return rows;
}
