import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  FALLBACK_SECTION,
  type ImportChange,
  type ImportedValues,
  type ImportReport,
  type Language,
} from '@huacal/contract';
import { checkProductCount, checkSectionCount } from '../menuLimits';
import { normalizeText } from './cells';
import type { Listing } from './listing';
import { getCodeKey, isSameText, matchToMenu, type Match } from './match';
import { causes, formatRowNotes, RowError } from './rowNotes';
import type { ProductUpdate, StoredMenu } from './storedMenu';
import { applyVariants, listVariants, noteEveryRow, type ListedProduct } from './variants';

type Section = StoredMenu['sections'][number];
type ProductValues = Omit<ProductUpdate, 'id'>;

export interface ImportPlan {
  newSections: Section[];
  additions: (ProductValues & { name: string; sectionId: string; originalSection?: string })[];
  updates: ProductUpdate[];
  report: ImportReport;
}

const NEW_PRODUCT: ProductValues = {
  description: null,
  priceCents: 0,
  salePriceCents: null,
  available: true,
  code: null,
  soldBy: 'unit',
  optionGroups: [],
};

function mergeValues({ listed, product }: Match): ProductValues {
  // Tills write 0 for "no price yet", and nobody means to give those away.
  if (listed.priceCents === 0 && product?.priceCents !== 0) {
    throw new RowError(causes.zeroPrice(listed.name));
  }
  const current = product ?? NEW_PRODUCT;
  const {
    description = current.description,
    code = current.code,
    soldBy = current.soldBy,
  } = listed;
  // An option's price is added once to a line, so it cannot stand for another price per kilo.
  if (soldBy === 'weight' && listed.variantRows.some(row => row.priceCents !== listed.priceCents)) {
    throw new RowError(causes.weighedVariants(listed.name));
  }
  const { priceCents, optionGroups } = applyVariants(current, listed);
  const keepsSale = (current.salePriceCents ?? Infinity) < priceCents && soldBy === current.soldBy;
  const { salePriceCents = keepsSale ? current.salePriceCents : null } = listed;
  return {
    priceCents,
    salePriceCents,
    optionGroups,
    description: isSameText(description, current.description) ? current.description : description,
    code: getCodeKey({ code }) === getCodeKey(current) ? current.code : code,
    available: listed.available ?? current.available,
    soldBy,
  };
}

function toImportedValues(values: ProductValues, { variantRows }: ListedProduct): ImportedValues {
  const { description, priceCents, available, code, soldBy } = values;
  const variants = listVariants(values, variantRows);
  const salePriceCents = values.salePriceCents ?? undefined;
  return { description, priceCents, salePriceCents, available, code, soldBy, variants };
}

/** A file's section name also finds the section that its products are in now, under another name. */
function indexSectionsByName({ sections, products }: StoredMenu): Map<string, Section> {
  const sectionsByName = new Map<string, Section>();
  for (const { originalSection, sectionId, section } of products) {
    sectionsByName.set(normalizeText(originalSection), { id: sectionId, name: section });
  }
  sections.forEach(section => sectionsByName.set(normalizeText(section.name), section));
  return sectionsByName;
}

/** What importing `listing` would do to `menu`. */
export function planImport(listing: Listing, menu: StoredMenu, language: Language): ImportPlan {
  const { layout, notes, rowCount, ignoredSheets } = listing;
  const sectionsByName = indexSectionsByName(menu);
  const newSections: Section[] = [];
  const additions: ImportPlan['additions'] = [];
  const updates: ProductUpdate[] = [];
  const changes: ImportChange[] = [];
  let unchanged = 0;
  let variantRows = 0;

  function getOrCreateSection(name = FALLBACK_SECTION): Section {
    let section = sectionsByName.get(normalizeText(name));
    if (!section) {
      section = { id: randomUUID(), name };
      sectionsByName.set(normalizeText(name), section);
      newSections.push(section);
    }
    return section;
  }

  function planMatch({ listed, product }: Match): void {
    const values = mergeValues({ listed, product });
    const after = toImportedValues(values, listed);
    variantRows += Math.max(listed.variantRows.length - 1, 0);
    if (!product) {
      const { name, section: originalSection } = listed;
      const section = getOrCreateSection(originalSection);
      additions.push({ ...values, name, sectionId: section.id, originalSection });
      changes.push({ ...after, name, section: section.name, before: null });
      return;
    }
    const before = toImportedValues(product, listed);
    if (isDeepStrictEqual(before, after)) {
      unchanged++;
      return;
    }
    const { id, name, section } = product;
    const nameInFile = normalizeText(name) === normalizeText(listed.name) ? undefined : listed.name;
    updates.push({ ...values, id });
    changes.push({ ...after, name, nameInFile, section, before });
  }

  for (const match of matchToMenu(listing.products, menu.products, notes)) {
    try {
      planMatch(match);
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      noteEveryRow(notes.faults, match.listed, error.reason);
    }
  }
  checkSectionCount(menu.sections.length + newSections.length);
  checkProductCount(menu.products.length + additions.length);

  const usedIndexes = Object.values(layout.columns);
  const ignoredColumns = layout.fileColumns.filter(({ index }) => !usedIndexes.includes(index));
  const report = {
    ...layout,
    rowCount,
    added: additions.length,
    changed: updates.length,
    unchanged,
    variantRows,
    faulty: notes.faults.length,
    newSections: newSections.map(({ name }) => name),
    ignored: [...ignoredSheets, ...ignoredColumns.map(({ heading }) => heading)],
    ignoredSheets,
    changes,
    faults: formatRowNotes(notes.faults, language),
    omitted: formatRowNotes(notes.omitted, language),
  };
  return { newSections, additions, updates, report };
}
