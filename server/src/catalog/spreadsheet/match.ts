import type { MenuSection, Product } from '@huacal/contract';
import { plainForm } from './cells';
import { causes, type Fault } from './faults';
import type { ListedProduct } from './rows';

export interface Match {
  listed: ListedProduct;
  /** Undefined for a product that the menu lacks. */
  product?: Product;
}

type Values = Pick<ListedProduct, 'description' | 'priceCents' | 'available'>;

const plainLines = (text?: string | null) => text?.replace(/\r\n?/g, '\n');

/** Whether `listed` says nothing that `other` does not. */
export const agreesWith = (listed: Values, other: Values): boolean =>
  listed.priceCents === other.priceCents &&
  (listed.available === undefined || listed.available === other.available) &&
  (listed.description === undefined ||
    plainLines(listed.description) === plainLines(other.description));

const keyOf = (name: string, section = '') => `${plainForm(section)}\n${plainForm(name)}`;

function addTo<Item>(groups: Map<string, Item[]>, key: string, item: Item): void {
  const group = groups.get(key) ?? [];
  group.push(item);
  groups.set(key, group);
}

/** Pairs the rows and the products that share one name. */
function pair(rows: ListedProduct[], namesakes: Product[]): (Match | Fault)[] {
  const free = [...namesakes];
  const matches: Match[] = [];
  const faults: Fault[] = [];

  // Rows that change nothing go first, so that a menu with namesakes takes its own export back.
  const changing: ListedProduct[] = [];
  for (const listed of rows) {
    const index = free.findIndex(product => agreesWith(listed, product));
    if (index < 0) {
      changing.push(listed);
    } else {
      matches.push({ listed, product: free.splice(index, 1)[0] });
    }
  }
  for (const listed of changing) {
    const earlier = matches[0]?.listed;
    if (matches.some(match => agreesWith(listed, match.listed))) {
      continue;
    }
    if (free.length > 1) {
      faults.push({ ...listed.location, cause: causes.severalProducts(listed.name) });
    } else if (free.length === 0 && earlier) {
      faults.push({ ...listed.location, cause: causes.contradicts(listed.name, earlier.location) });
    } else {
      matches.push({ listed, product: free.pop() });
    }
  }
  return [...matches, ...faults];
}

/** Finds each row's product by name, and by section where the row gives one. In the file's order. */
export function matchToMenu(listing: ListedProduct[], sections: MenuSection[]) {
  const onMenu = new Map<string, Product[]>();
  for (const section of sections) {
    for (const product of section.products) {
      addTo(onMenu, keyOf(product.name, section.name), product);
      addTo(onMenu, keyOf(product.name), product);
    }
  }
  const inFile = new Map<string, ListedProduct[]>();
  listing
    // Rows that give a section choose first, and the others from what is left.
    .toSorted((one, other) => Number(!one.section) - Number(!other.section))
    .forEach(listed => addTo(inFile, keyOf(listed.name, listed.section), listed));

  const matchOf = new Map<ListedProduct, Match>();
  const taken = new Set<Product | undefined>();
  const faults: Fault[] = [];
  for (const [key, rows] of inFile) {
    const namesakes = (onMenu.get(key) ?? []).filter(product => !taken.has(product));
    for (const outcome of pair(rows, namesakes)) {
      if ('cause' in outcome) {
        faults.push(outcome);
      } else {
        matchOf.set(outcome.listed, outcome);
        taken.add(outcome.product);
      }
    }
  }
  return { matches: listing.flatMap(listed => matchOf.get(listed) ?? []), faults };
}
