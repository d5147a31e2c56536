import { routes, type Menu, type MenuSection, type Product } from '@huacal/contract';
import { chunkedStorage } from '../core/chunkedStorage';
import { migrateResponse } from '../core/migrateResponse';

const STORAGE_KEY = 'ownMenu1';
/**
 * Fits 10,000 products with the longest names and descriptions. At most 24 MB of UTF-8, which
 * leaves room for the outbox under `AsyncStorage_db_size_in_MB` in android/gradle.properties.
 */
const MAX_CACHED_LENGTH = 8_000_000;

/** The columns of a menu that was stored without a list of its own. */
const VERSION_1_COLUMNS = [
  'id',
  'name',
  'description',
  'priceCents',
  'photoUrl',
  'available',
  'optionGroups',
];
const DERIVED_FIELDS = ['storeId', 'sectionId', 'position'];

const menuSchema = routes.getMenu.reply;
const productSchema = menuSchema.shape.sections.element.shape.products.element;
const columns = productSchema.keyof().options.filter(field => !DERIVED_FIELDS.includes(field));

const packProduct = (product: Product) => columns.map(column => product[column]);

const packSection = (section: MenuSection) => ({
  ...section,
  products: section.products.map(packProduct),
});

type PackedSection = ReturnType<typeof packSection>;

const unpackSection = (section: PackedSection, storedColumns: string[]) => ({
  ...section,
  products: section.products.map((values, position) => ({
    ...Object.fromEntries(storedColumns.map((column, index) => [column, values[index]])),
    storeId: section.storeId,
    sectionId: section.id,
    position,
  })),
});

/**
 * Persists `menu` for offline use and returns it. It is stored with its field names once, and apart from
 * the query cache, which is rewritten at every order event.
 */
export function cacheMenu(storeId: string, menu: Menu): Menu {
  const json = JSON.stringify({
    ...menu,
    storeId,
    columns,
    sections: menu.sections.map(packSection),
  });
  // A failed write is ignored: the menu can be fetched again.
  void Promise.allSettled([
    json.length > MAX_CACHED_LENGTH ? clearMenuCache() : chunkedStorage.setItem(STORAGE_KEY, json),
  ]);
  return menu;
}

export function readCachedMenu(storeId: string): Menu | undefined {
  const cached = JSON.parse(chunkedStorage.getItem(STORAGE_KEY) ?? '{}');
  const { storeId: cachedStoreId, columns: storedColumns = VERSION_1_COLUMNS, ...menu } = cached;
  if (cachedStoreId !== storeId) {
    return undefined;
  }
  const sections = menu.sections.map((section: PackedSection) =>
    unpackSection(section, storedColumns),
  );
  return migrateResponse(menuSchema, { ...menu, sections });
}

export const clearMenuCache = (): Promise<void> => chunkedStorage.removeItem(STORAGE_KEY);
