import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { limits } from '@huacal/contract';
import { beforeEach, expect, test } from 'vitest';
import { accountStorage } from '../../src/services/core/accountStorage';
import { chunkedStorage } from '../../src/services/core/chunkedStorage';
import { setPorts } from '../../src/services/core/ports';
import { cacheMenu, readCachedMenu } from '../../src/services/store/menuCache';

const BYTES_PER_MB = 2 ** 20;
const CURSOR_WINDOW_BYTES = 2 * BYTES_PER_MB;
const STORE_ID = randomUUID();

/** The stored values as UTF-8 buffers, by key. */
let disk;

beforeEach(async () => {
  disk = new Map();
  setPorts({
    device: { randomId: randomUUID },
    storage: {
      getItem: async key => disk.get(key)?.toString() ?? null,
      setItem: async (key, value) => disk.set(key, Buffer.from(value)),
      removeItem: async key => disk.delete(key),
    },
  });
  await accountStorage.open();
});

const restartApp = () => accountStorage.open();
const getValueSizes = () => [...disk.values()].map(value => value.length);
const getChunkKeys = () => [...disk.keys()].filter(key => /\/\d+$/.test(key));

/** Every name and description has the maximum length, in characters of 3 UTF-8 bytes. */
function createMenu(productCount) {
  const section = { id: randomUUID(), storeId: STORE_ID, name: 'General', position: 0 };
  const products = Array.from({ length: productCount }, (_, position) => ({
    id: randomUUID(),
    storeId: STORE_ID,
    sectionId: section.id,
    name: '€'.repeat(limits.productName),
    description: '€'.repeat(limits.productDescription),
    priceCents: limits.amountCents,
    photoUrl: `/photos/${randomUUID()}.jpg`,
    available: false,
    position,
    optionGroups: [],
    regularPriceCents: null,
    soldBy: 'unit',
    stepGrams: 50,
  }));
  return { version: 1, sections: [{ ...section, products }] };
}

test.each([800, 3000, limits.productsPerStore])(
  'a menu of %i products survives a restart',
  async productCount => {
    const expected = cacheMenu(STORE_ID, createMenu(productCount));
    await restartApp();
    expect(readCachedMenu(STORE_ID)).toEqual(expected);
  },
);

test("no value of the largest menu exceeds Android's cursor window", () => {
  cacheMenu(STORE_ID, createMenu(limits.productsPerStore));
  expect(Math.max(...getValueSizes())).toBeLessThan(CURSOR_WINDOW_BYTES);
});

test("the largest menu takes under half of Android's AsyncStorage database", () => {
  const properties = readFileSync('android/gradle.properties', 'utf8');
  const [, databaseSizeMb] = /^AsyncStorage_db_size_in_MB=(\d+)$/m.exec(properties);
  cacheMenu(STORE_ID, createMenu(limits.productsPerStore));
  const totalBytes = getValueSizes().reduce((sum, size) => sum + size);
  expect(totalBytes).toBeLessThan((databaseSizeMb * BYTES_PER_MB) / 2);
});

test('the menu of another store is not returned', () => {
  cacheMenu(STORE_ID, createMenu(1));
  expect(readCachedMenu(randomUUID())).toBeUndefined();
});

test('an unchanged menu is not written again', () => {
  const menu = cacheMenu(STORE_ID, createMenu(1));
  disk.clear();
  cacheMenu(STORE_ID, menu);
  expect(disk.size).toBe(0);
});

test('a smaller menu removes the chunks that it no longer needs', () => {
  cacheMenu(STORE_ID, createMenu(3000));
  cacheMenu(STORE_ID, createMenu(1));
  expect(getChunkKeys()).toHaveLength(1);
});

test('an interrupted write yields no menu rather than a mix of two', async () => {
  cacheMenu(STORE_ID, createMenu(3000));
  const lastKey = getChunkKeys().at(-1);
  const staleChunk = disk.get(lastKey);
  cacheMenu(STORE_ID, createMenu(3000));
  disk.set(lastKey, staleChunk);
  await restartApp();
  expect(readCachedMenu(STORE_ID)).toBeUndefined();
});

test('an emoji at a chunk boundary survives UTF-8 encoding', async () => {
  const expected = `a${'🌮'.repeat(600_000)}`;
  await chunkedStorage.setItem('value', expected);
  await restartApp();
  expect(chunkedStorage.getItem('value')).toBe(expected);
});
