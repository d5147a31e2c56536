import type { Menu, MenuSection, Product } from '@huacal/contract';
import { accountStorage } from '../core/accountStorage';

/** Change the name when the packed shape changes. */
const ENTRY = 'ownMenu1';
/** Android cannot read back a stored value of more than 2 MB, and an accent takes two bytes. */
const MAX_CHARACTERS = 1_600_000;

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
 * A grocery's menu is far larger than all else that the phone keeps. So it has an entry of its
 * own, without field names, and is not written again each time that an order changes.
 */
export function keepMenu(menu: Menu): Menu {
  const packed = JSON.stringify({ ...menu, sections: menu.sections.map(packSection) });
  // The server can send it again, so a full disk is no reason to stop.
  void Promise.allSettled([
    packed.length > MAX_CHARACTERS
      ? accountStorage.removeItem(ENTRY)
      : accountStorage.setItem(ENTRY, packed),
  ]);
  return menu;
}

export function keptMenu(): Menu | undefined {
  const packed = JSON.parse(accountStorage.getItem(ENTRY) ?? 'null');
  return packed ? { ...packed, sections: packed.sections.map(unpackSection) } : undefined;
}
