import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { languages } from '@huacal/contract';

// Playwright compiles src/ to CommonJS, whose named exports an ES module cannot import.
const { translator } = createRequire(import.meta.url)('../../src/copy');

const flattenTranslations = (node, path = []) =>
  typeof node === 'string'
    ? [{ key: path.join('.').replace(/_(one|other)$/, ''), text: node }]
    : Object.entries(node).flatMap(([key, child]) => flattenTranslations(child, [...path, key]));

/** Every `{key, text}` of the app, in all languages. */
export const translations = languages
  .flatMap(language => Object.values(translator.getDataByLanguage(language)))
  .flatMap(namespace => flattenTranslations(namespace));

/** Returns a `t` that throws on an unknown key, which would otherwise cause a locator timeout. */
export function createStrictTranslate(language) {
  return (key, options) => {
    assert(translator.exists(key, options), `Unknown translation key "${key}".`);
    return translator.t(key, { ...options, lng: language });
  };
}
