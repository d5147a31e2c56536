import type { MenuSection, Product } from './api/menus';
import type { Store, StoreCategory } from './api/stores';
import { isOptionAvailable } from './linePrice';
import { foldText } from './text';

const LINKING_WORDS = new Set(['a', 'al', 'con', 'de', 'del', 'el', 'en', 'la', 'las', 'los', 'y']);

const CATEGORY_WORDS: Record<StoreCategory, string> = {
  restaurant: ' comida restaurante',
  grocery: ' abarrotes miscelanea supermercado grocery groceries',
  pharmacy: ' farmacia botica medicina medicamento pharmacy pharmacies',
  other: '',
};
/** So that "res" finds beef, and not every "restaurante". */
const MIN_CATEGORY_TERM_LENGTH = 5;
/** Numbers and short words are never corrected: 500 mg is not 600 mg. */
const CORRECTABLE_WORD = /^[a-z]{4,20}$/;

export const MATCHES_PER_STORE = 3;

export interface SearchTerm {
  word: string;
  /** Global, so that a caller can set `lastIndex`. It never matches across a line break. */
  pattern: RegExp;
}

/** Every word follows a space. The database's `searchable` function gives the same form. */
export const searchable = (text: string): string =>
  ` ${foldText(text).replace(/[^a-z0-9]+/g, ' ')}`;

/** One pattern for each letter that singular and plural share: taco(s), limón(es), nuez/nueces. */
function getStemLetters(word: string): string[] {
  const letters = [...word.replace(/^(.{2,}[^aeiou])es$|^(.{3,})s$/, '$1$2')];
  return /..(z|ces)$/.test(word) ? [...letters.slice(0, -1), '[cz]'] : letters;
}

/** Matches `letters` with at most one of them wrong, missing, extra or swapped with the next. */
function buildTypoPattern([first, ...rest]: string[]): string {
  if (first === undefined) {
    return '';
  }
  const [second = '', ...tail] = rest;
  const alternatives = [
    first + buildTypoPattern(rest),
    `[a-z]?${rest.join('')}`,
    `[a-z]${first}${rest.join('')}`,
    second + first + tail.join(''),
  ];
  return `(?:${alternatives.join('|')})`;
}

function parseTerms(query: string, allowsTypos: boolean): SearchTerm[] {
  const words = searchable(query)
    .replace(/([a-z]{3})(\d)/g, '$1 $2')
    .split(' ')
    .filter(Boolean);
  const terms = words.map((word, index) => {
    const letters = getStemLetters(word);
    // Optional spaces let "cocacola" find "Coca Cola", and optional preceding words the reverse.
    const precedingWords = words.slice(Math.max(0, index - 2), index).map(each => `(?:${each})?`);
    const exact = precedingWords.join('') + letters.join(' ?');
    const isCorrectable = allowsTypos && CORRECTABLE_WORD.test(word);
    const source = isCorrectable ? `(?:${exact}|${buildTypoPattern(letters)}e?s?\\b)` : exact;
    return { word, pattern: new RegExp(` ${source}`, 'g') };
  });
  const significantTerms = terms.filter(({ word }) => !LINKING_WORDS.has(word));
  return significantTerms.length > 0 ? significantTerms : terms;
}

/** Yields the terms of `query`, and then, for when they find nothing, terms that allow one typo a word. */
export function* generateSearchAttempts(query: string): Generator<SearchTerm[]> {
  const terms = parseTerms(query, false);
  if (terms.length > 0) {
    yield terms;
  }
  if (terms.some(({ word }) => CORRECTABLE_WORD.test(word))) {
    yield parseTerms(query, true);
  }
}

/** Returns the results of the first attempt for which `find` has any. */
export function runSearch<Result>(
  query: string,
  find: (terms: SearchTerm[]) => Result[],
): Result[] {
  for (const terms of generateSearchAttempts(query)) {
    const results = find(terms);
    if (results.length > 0) {
      return results;
    }
  }
  return [];
}

const matchesTerm = (searchableText: string, { pattern }: SearchTerm) =>
  searchableText.search(pattern) >= 0;

export const matchesTerms = (searchableText: string, terms: SearchTerm[]): boolean =>
  terms.every(term => matchesTerm(searchableText, term));

export function matchesStore(
  store: Pick<Store, 'name' | 'category'>,
  terms: SearchTerm[],
): boolean {
  const name = searchable(store.name);
  const nameAndCategory = name + CATEGORY_WORDS[store.category];
  return terms.every(term =>
    matchesTerm(term.word.length < MIN_CATEGORY_TERM_LENGTH ? name : nameAndCategory, term),
  );
}

// Folding thousands of names at every keystroke would stall a cheap phone.
const productTexts = new WeakMap<Product, string>();

function getProductText(product: Product): string {
  let text = productTexts.get(product);
  if (text === undefined) {
    const options = product.optionGroups.flatMap(group => group.options.filter(isOptionAvailable));
    text = searchable(
      [product.name, product.description, ...options.map(({ name }) => name)].join(' '),
    );
    productTexts.set(product, text);
  }
  return text;
}

/** Keeps the products that match by name, description, option or section, and their sections. */
export const filterMenu = (sections: MenuSection[], terms: SearchTerm[]): MenuSection[] =>
  sections.flatMap(section => {
    const heading = searchable(section.name);
    const products = section.products.filter(each =>
      matchesTerms(heading + getProductText(each), terms),
    );
    return products.length > 0 ? { ...section, products } : [];
  });

export const searchMenu = (sections: MenuSection[], query: string): MenuSection[] =>
  query.trim() === '' ? sections : runSearch(query, terms => filterMenu(sections, terms));
