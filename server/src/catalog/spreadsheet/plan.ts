import { randomUUID } from 'node:crypto';
import {
  FALLBACK_SECTION,
  type ImportChange,
  type ImportReport,
  type Language,
  type MenuSection,
  type Product,
} from '@huacal/contract';
import { checkProductCount, type NewProduct } from '../products';
import { checkSectionCount } from '../sections';
import { plainForm } from './cells';
import { causes, wordFault } from './faults';
import { agreesWith, matchToMenu } from './match';
import type { Listing } from './rows';

const LISTED_AT_MOST = 100;

type Values = Pick<Product, 'description' | 'priceCents' | 'available'>;
type Heading = Pick<MenuSection, 'id' | 'name'>;

interface Plan {
  sections: Heading[];
  additions: NewProduct[];
  updates: (Values & { id: string })[];
  report: ImportReport;
}

const valuesOf = ({ description, priceCents, available }: Values): Values => ({
  description,
  priceCents,
  available,
});

/** What importing a file would do to a menu. */
export function planImport(listing: Listing, menu: MenuSection[], language: Language): Plan {
  const sections: Heading[] = [];
  const sectionNamed = new Map<string, Heading>(menu.map(each => [plainForm(each.name), each]));
  const nameOfSection = new Map(menu.map(({ id, name }) => [id, name]));

  function getOrCreateSection(name = FALLBACK_SECTION): Heading {
    let section = sectionNamed.get(plainForm(name));
    if (!section) {
      section = { id: randomUUID(), name };
      sectionNamed.set(plainForm(name), section);
      sections.push(section);
    }
    return section;
  }

  const { matches, faults } = matchToMenu(listing.products, menu);
  const changing = matches.filter(
    ({ listed, product }) => !product || !agreesWith(listed, product),
  );
  const additions: Plan['additions'] = [];
  const updates: Plan['updates'] = [];
  const changes: ImportChange[] = [];

  for (const { listed, product } of changing) {
    const {
      name,
      priceCents,
      description = product?.description ?? null,
      available = product?.available ?? true,
    } = listed;
    const values = { description, priceCents, available };
    if (priceCents === 0 && product?.priceCents !== 0) {
      // Tills write 0 for "no price yet", and nobody means to give those away.
      faults.push({ ...listed.location, cause: causes.zeroPrice(name) });
    } else if (product) {
      const section = nameOfSection.get(product.sectionId) ?? '';
      updates.push({ ...values, id: product.id });
      changes.push({ ...values, name: product.name, section, before: valuesOf(product) });
    } else {
      const section = getOrCreateSection(listed.section ?? listed.defaultSection);
      additions.push({ ...values, name, sectionId: section.id });
      changes.push({ ...values, name, section: section.name, before: null });
    }
  }
  checkSectionCount(menu.length + sections.length);
  checkProductCount(menu.reduce((sum, { products }) => sum + products.length, additions.length));

  const allFaults = [...listing.faults, ...faults].sort((one, other) => one.row - other.row);
  const report = {
    added: additions.length,
    changed: updates.length,
    unchanged: matches.length - changing.length,
    faulty: allFaults.length,
    newSections: sections.map(({ name }) => name),
    ignored: [...listing.ignored].slice(0, LISTED_AT_MOST),
    changes,
    faults: allFaults.slice(0, LISTED_AT_MOST).map(fault => wordFault(fault, language)),
  };
  return { sections, additions, updates, report };
}
