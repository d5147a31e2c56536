import type { MenuSection, Product } from './api/menus';
import { foldText } from './text';

const LINKING_WORDS = new Set(['a', 'al', 'con', 'de', 'del', 'el', 'en', 'la', 'las', 'los', 'y']);

/** Every word follows a space. The database's `searchable` function gives the same form. */
export const searchable = (text: string): string =>
  ` ${foldText(text).replace(/[^a-z0-9]+/g, ' ')}`;

/** "tacos" finds "Taco", and "limones" finds "Limón". */
const withoutPlural = (word: string) => word.replace(/^(.{3,}[^aeiou])es$|^(.{3,})s$/, '$1$2');

/** The word beginnings that a `searchable` text must hold, all of them, to match what was typed. */
export function searchTerms(typed: string): string[] {
  const words = searchable(typed).split(' ').filter(Boolean);
  const telling = words.filter(word => !LINKING_WORDS.has(word));
  return (telling.length > 0 ? telling : words).map(word => ` ${withoutPlural(word)}`);
}

export const holdsTerms = (searchableText: string, terms: readonly string[]): boolean =>
  terms.length > 0 && terms.every(term => searchableText.includes(term));

// Folding thousands of names at every keystroke would stall a cheap phone.
const productTexts = new WeakMap<Product, string>();

function textOf(product: Product): string {
  const text =
    productTexts.get(product) ?? searchable(`${product.name} ${product.description ?? ''}`);
  productTexts.set(product, text);
  return text;
}

/** Keeps the products that match by name, description or section, and the sections that have any. */
export function searchMenu(sections: MenuSection[], typed: string): MenuSection[] {
  if (typed.trim() === '') {
    return sections;
  }
  const terms = searchTerms(typed);
  return sections.flatMap(section => {
    const heading = searchable(section.name);
    const products = section.products.filter(each => holdsTerms(heading + textOf(each), terms));
    return products.length > 0 ? { ...section, products } : [];
  });
}
