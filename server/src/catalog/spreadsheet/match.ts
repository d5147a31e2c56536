import { normalizeText } from './cells';
import { groupBy } from './groupBy';
import { causes, omissions, type RowNotes } from './rowNotes';
import type { RowValues } from './rows';
import type { StoredProduct } from './storedMenu';
import { noteEveryRow, type ListedProduct } from './variants';

export interface Match {
  listed: ListedProduct;
  /** Undefined for a product that the menu lacks. */
  product?: StoredProduct;
}

interface Identity {
  name: string;
  section?: string;
  code?: string | null;
}

/** A listed product and a stored one match if their keys are equal and not undefined. */
interface MatchRule {
  getListedKey(listed: ListedProduct): string | undefined;
  getStoredKey(product: StoredProduct): string | undefined;
}

const normalizeLines = (text?: string | null) => text?.replace(/\r\n?/g, '\n');

export const isSameText = (one?: string | null, other?: string | null): boolean =>
  normalizeLines(one) === normalizeLines(other);

/** Leading zeros do not count, since Excel removes them. */
export const getCodeKey = ({ code }: Pick<Identity, 'code'>): string | undefined =>
  code?.toLowerCase().replace(/^0+/, '');

const getNameKey = ({ name }: Identity) => normalizeText(name);
const getSectionAndNameKey = ({ section = '', name }: Identity) =>
  `${normalizeText(section)}\n${normalizeText(name)}`;
const getCodeAndNameKey = (identity: Identity) =>
  identity.code ? `${getCodeKey(identity)}\n${getNameKey(identity)}` : undefined;
const getFullKey = (identity: Identity) =>
  `${getCodeKey(identity) ?? ''}\n${getSectionAndNameKey(identity)}`;

const getDuplicateKey = (identity: Identity) => getCodeAndNameKey(identity) ?? getFullKey(identity);

/** Whether `listed` says nothing that `other` does not. */
const agreesWith = (listed: RowValues, other: Omit<RowValues, 'code'>) =>
  listed.priceCents === other.priceCents &&
  (listed.salePriceCents === undefined || listed.salePriceCents === other.salePriceCents) &&
  (listed.available === undefined || listed.available === other.available) &&
  (listed.soldBy === undefined || listed.soldBy === other.soldBy) &&
  (listed.description === undefined || isSameText(listed.description, other.description));

/** Most specific first. */
function createMatchRules(listing: ListedProduct[]): MatchRule[] {
  const listedByCode = groupBy(listing, getCodeKey);
  const getUniqueCodeKey = (listed: ListedProduct) => {
    const key = getCodeKey(listed);
    return key && listedByCode.get(key)?.length === 1 ? key : undefined;
  };
  return [
    { getListedKey: getFullKey, getStoredKey: getFullKey },
    { getListedKey: getCodeAndNameKey, getStoredKey: getCodeAndNameKey },
    { getListedKey: getUniqueCodeKey, getStoredKey: getCodeKey },
    { getListedKey: getSectionAndNameKey, getStoredKey: getSectionAndNameKey },
    {
      getListedKey: getSectionAndNameKey,
      getStoredKey: ({ originalSection, originalName }) =>
        getSectionAndNameKey({ section: originalSection, name: originalName }),
    },
    ...(['name', 'originalName'] as const).map((field): MatchRule => ({
      getListedKey: listed => (listed.isSectionInferred ? getNameKey(listed) : undefined),
      getStoredKey: product => normalizeText(product[field]),
    })),
  ];
}

/** Finds the stored product of each listed one, in the file's order. Adds the rest to `notes`. */
export function matchToMenu(
  listing: ListedProduct[],
  products: StoredProduct[],
  notes: RowNotes,
): Match[] {
  const pending = new Set(listing);
  const unmatchedProducts = new Set(products);
  const matches = new Map<ListedProduct, Match>();
  const matchedByKey = new Map<string, ListedProduct>();
  const storedCodes = new Set(products.map(getCodeKey));
  const storedNames = new Set(products.map(getNameKey));
  // With no code in common, the file comes from another till, and its codes replace the menu's.
  const sharesCodes = listing.some(listed => listed.code && storedCodes.has(getCodeKey(listed)));

  function accept(listed: ListedProduct, product?: StoredProduct): void {
    pending.delete(listed);
    matches.set(listed, { listed, product });
    matchedByKey.set(getDuplicateKey(listed), listed);
    if (product) {
      unmatchedProducts.delete(product);
    }
  }

  /** Notes `listed` and returns true if an accepted row has its name, and its code or section. */
  function rejectIfDuplicate(listed: ListedProduct): boolean {
    const twin = matchedByKey.get(getDuplicateKey(listed));
    if (!twin) {
      return false;
    }
    if (!listed.variant && !twin.variant && agreesWith(listed, twin)) {
      noteEveryRow(notes.omitted, listed, omissions.repeats(listed.name, twin.location));
    } else {
      noteEveryRow(notes.faults, listed, causes.contradicts(listed.name, twin.location));
    }
    return pending.delete(listed);
  }

  /** A till that renumbers its products would otherwise move each price to another product. */
  const isCodeReassigned = (listed: ListedProduct, product: StoredProduct) =>
    storedNames.has(getNameKey(listed)) &&
    ![product.name, product.originalName].map(normalizeText).includes(getNameKey(listed));

  function pairUp(rows: ListedProduct[], candidates: StoredProduct[]): void {
    const isEligible = (listed: ListedProduct, product: StoredProduct) =>
      unmatchedProducts.has(product) &&
      !(sharesCodes && listed.code && product.code && getCodeKey(listed) !== getCodeKey(product));

    // Rows that change nothing go first, so that a menu with namesakes takes its own export back.
    for (const listed of rows) {
      const product = candidates.find(each => agreesWith(listed, each) && isEligible(listed, each));
      if (product && !isCodeReassigned(listed, product)) {
        accept(listed, product);
      }
    }
    for (const listed of rows.filter(row => pending.has(row))) {
      const [product, ...others] = candidates.filter(each => isEligible(listed, each));
      const twin = matchedByKey.get(getDuplicateKey(listed));
      if (!product || (twin && agreesWith(listed, twin))) {
        rejectIfDuplicate(listed);
      } else if (others.length > 0) {
        noteEveryRow(notes.faults, listed, causes.severalProducts(listed.name));
        pending.delete(listed);
      } else if (isCodeReassigned(listed, product)) {
        noteEveryRow(notes.faults, listed, causes.codeTaken(listed.name, product.name));
        pending.delete(listed);
      } else {
        accept(listed, product);
      }
    }
  }

  for (const { getListedKey, getStoredKey } of createMatchRules(listing)) {
    const productsByKey = groupBy(unmatchedProducts, getStoredKey);
    for (const [key, rows] of groupBy(pending, getListedKey)) {
      pairUp(rows, productsByKey.get(key) ?? []);
    }
  }
  for (const listed of pending) {
    if (!rejectIfDuplicate(listed)) {
      accept(listed);
    }
  }
  return listing.flatMap(listed => matches.get(listed) ?? []);
}
