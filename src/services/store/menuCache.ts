import type { Menu, MenuSection, Product } from '@huacal/contract';
import { chunkedStorage } from '../core/chunkedStorage';

/** Increment the suffix when the packed shape changes. */
const STORAGE_KEY = 'ownMenu1';
/**
 * Fits 10,000 products with the longest names and descriptions. At most 24 MB of UTF-8, which
 * leaves room for the edit queue under `AsyncStorage_db_size_in_MB` in android/gradle.properties.
 */
const MAX_CACHED_LENGTH = 8_000_000;

const packProduct = (product: Product) =>
  [
    product.id,
    product.name,
    product.description,
    product.priceCents,
    product.photoUrl,
    product.available,
    product.optionGroups,
  ] as const;

const packSection = (section: MenuSection) => ({
  ...section,
  products: section.products.map(packProduct),
});

const unpackSection = (section: ReturnType<typeof packSection>): MenuSection => ({
  ...section,
  products: section.products.map(
    ([id, name, description, priceCents, photoUrl, available, optionGroups], position) => ({
      id,
      storeId: section.storeId,
      sectionId: section.id,
      name,
      description,
      priceCents,
      photoUrl,
      available,
      position,
      optionGroups,
    }),
  ),
});

/**
 * Persists `menu` for offline use and returns it. It is stored without field names and apart from
 * the query cache, which is rewritten at every order event.
 */
export function cacheMenu(storeId: string, menu: Menu): Menu {
  const json = JSON.stringify({ ...menu, storeId, sections: menu.sections.map(packSection) });
  // A failed write is ignored: the menu can be fetched again.
  void Promise.allSettled([
    json.length > MAX_CACHED_LENGTH ? clearMenuCache() : chunkedStorage.setItem(STORAGE_KEY, json),
  ]);
  return menu;
}

export function readCachedMenu(storeId: string): Menu | undefined {
  const cached = JSON.parse(chunkedStorage.getItem(STORAGE_KEY) ?? 'null');
  return cached?.storeId === storeId
    ? { version: cached.version, sections: cached.sections.map(unpackSection) }
    : undefined;
}

export const clearMenuCache = (): Promise<void> => chunkedStorage.removeItem(STORAGE_KEY);
