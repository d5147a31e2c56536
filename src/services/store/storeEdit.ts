import {
  applyOptionAvailability,
  DEFAULT_STEP_GRAMS,
  type ExpectedValues,
  type MenuSection,
  type Product,
  type StoreForm,
  type WeekHours,
} from '@huacal/contract';
import type { LocalFile } from '../../ports/files';

type Measure = Pick<Product, 'soldBy' | 'stepGrams'>;

export const DEFAULT_MEASURE: Measure = { soldBy: 'unit', stepGrams: DEFAULT_STEP_GRAMS };

export type ProductValues = Omit<
  Product,
  'id' | 'storeId' | 'photoUrl' | 'position' | 'regularPriceCents' | keyof Measure
> &
  Partial<Measure & Pick<Product, 'regularPriceCents'>>;

interface OptionSwitches {
  optionAvailability?: Record<string, boolean>;
}

export type SettingsChanges = Partial<StoreForm> & { dayHours?: WeekHours };

/** One change by an owner. Each is safe to send twice, and `id` names what it changes. */
export type StoreEdit =
  | { kind: 'addSection'; id: string; name: string }
  | { kind: 'updateSection'; id: string; changes: { name?: string; position?: number } }
  | { kind: 'addProduct'; id: string; changes: ProductValues }
  | {
      kind: 'updateProduct';
      id: string;
      changes: Partial<ProductValues> & OptionSwitches & { position?: number };
      expected?: ExpectedValues;
    }
  | { kind: 'archiveSection' | 'archiveProduct' | 'removePhoto'; id: string }
  | { kind: 'setPhoto'; id: string; file: LocalFile }
  | { kind: 'setPicture'; id: 'logo' | 'cover'; file: LocalFile }
  | { kind: 'updateStore'; id: 'settings'; changes: SettingsChanges; expected?: ExpectedValues };

const without = <Item extends { id: string }>(items: Item[], id: string) =>
  items.filter(item => item.id !== id);

/** Without a position, an item keeps its place or, if it is new to the list, goes last. */
function placed<Item extends { id: string }>(items: Item[], item: Item, position?: number): Item[] {
  const present = items.findIndex(({ id }) => id === item.id);
  const others = without(items, item.id);
  others.splice(position ?? (present < 0 ? others.length : present), 0, item);
  return others;
}

export function findProduct(sections: MenuSection[], id: string): Product | undefined {
  for (const { products } of sections) {
    const product = products.find(each => each.id === id);
    if (product) {
      return product;
    }
  }
}

type ProductChanges = Partial<Product> & OptionSwitches;

function applyChanges(
  product: Product,
  { optionAvailability, ...changes }: ProductChanges,
): Product {
  const changed = { ...product, ...changes };
  if (!optionAvailability) {
    return changed;
  }
  return {
    ...changed,
    optionGroups: applyOptionAvailability(changed.optionGroups, optionAvailability),
  };
}

function withProduct(sections: MenuSection[], id: string, changes: ProductChanges | null) {
  const before = findProduct(sections, id);
  const after = before && changes && applyChanges(before, changes);
  return sections.map(section => {
    if (section.id === after?.sectionId) {
      return { ...section, products: placed(section.products, after, changes?.position) };
    }
    return section.id === before?.sectionId
      ? { ...section, products: without(section.products, id) }
      : section;
  });
}

/** The menu as the server will have it after the edit. What is untouched keeps its identity. */
export function applyEdit(
  sections: MenuSection[],
  edit: StoreEdit,
  storeId: string,
): MenuSection[] {
  const { id } = edit;
  const section = sections.find(each => each.id === id);
  switch (edit.kind) {
    case 'addSection':
      return section
        ? sections
        : [...sections, { id, storeId, name: edit.name, position: sections.length, products: [] }];
    case 'updateSection':
      return section
        ? placed(sections, { ...section, ...edit.changes }, edit.changes.position)
        : sections;
    case 'archiveSection':
      return without(sections, id);
    case 'addProduct':
      return sections.map(each => {
        const product = {
          regularPriceCents: null,
          ...DEFAULT_MEASURE,
          ...edit.changes,
          id,
          storeId,
          photoUrl: null,
          position: each.products.length,
        };
        return each.id === product.sectionId && !findProduct(sections, id)
          ? { ...each, products: [...each.products, product] }
          : each;
      });
    case 'updateProduct':
      return withProduct(sections, id, edit.changes);
    case 'archiveProduct':
      return withProduct(sections, id, null);
    case 'setPhoto':
      return withProduct(sections, id, { photoUrl: edit.file.uri });
    case 'removePhoto':
      return withProduct(sections, id, { photoUrl: null });
    default:
      return sections;
  }
}
