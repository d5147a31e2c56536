import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { importFile, listProducts, listVariantPrices, openEmptyStore } from '../support/menuImport';
import { startTestServer } from '../support/server';

const { REFERENCE_DIR } = process.env;

const readList = fileName => readFile(join(REFERENCE_DIR, 'catalogs', fileName));

const product = (name, section, pesos, others) => ({
  name: expect.stringContaining(name),
  section,
  priceCents: pesos * 100,
  soldBy: 'unit',
  available: true,
  ...others,
});

const EXPECTED_PRODUCTS = {
  'price-heading-is-a-flag.xlsx': [
    product('FRIJOL', 'ABARR', 38),
    product('ACEITE', 'ABARR', 52),
    product('JABON', 'LIMP', 19.5),
  ],
  'sicar.xlsx': [
    product('PINOLE', 'GRANOS', 95, { soldBy: 'weight' }),
    product('SALSA', 'DESPENSA', 33),
  ],
  'description-is-the-name.xlsx': [product('GALL', 'ALMACEN', 24.5), product('TE', 'ALMACEN', 31)],
  'eleventa.xlsx': [
    product('Totopos', 'Botanas', 20),
    product('Queso', 'General', 160, { soldBy: 'weight' }),
  ],
  'loyverse.csv': [
    product('Pozole', 'Caldos', 80, {
      description: 'Con rábano',
      optionGroups: [{ name: 'Tamaño' }],
    }),
    product('Tejate', 'Bebidas', 35, { available: false }),
  ],
  'shopify.csv': [
    product('Miel', 'Despensa', 70, {
      description: 'De flor de campo',
      optionGroups: [{ name: 'Tamaño' }],
    }),
  ],
  'same-name-two-codes.csv': [
    product('TAQUETE', 'FIJACION', 2),
    product('TAQUETE', 'FIJACION', 3.5),
    product('BROCHA', 'PINTURA', 28),
  ],
  'merged-sections.xlsx': ['Paletas', 'Aguas'].flatMap(section => Array(3).fill({ section })),
  'sheet-per-section.xlsx': ['Tacos', 'Quesadillas'].flatMap(section => Array(2).fill({ section })),
};

describe.skipIf(!REFERENCE_DIR)("tills' price lists (skipped without REFERENCE_DIR)", () => {
  let server;
  beforeAll(async () => {
    server = await startTestServer();
    return server.close;
  });

  async function importList(fileName, options) {
    const store = await openEmptyStore(server);
    const content = await readList(fileName);
    const runImport = () =>
      importFile(store, content, { skipFaulty: fileName === 'loyverse.csv', ...options });
    return { report: await runImport(), products: await listProducts(store), runImport };
  }

  test.each(Object.entries(EXPECTED_PRODUCTS))(
    '%s gives its products, and changes nothing the second time',
    async (fileName, expected) => {
      const { products, runImport } = await importList(fileName);
      expect(products).toMatchObject(expected);
      expect((await runImport()).changes).toEqual([]);
    },
  );

  test.each([
    ['loyverse.csv', { Chico: 8000, Grande: 12000 }],
    ['shopify.csv', { '250 g': 7000, '500 g': 12500 }],
  ])('%s gives the variants %j', async (fileName, expected) => {
    const { products } = await importList(fileName);
    expect(listVariantPrices(products[0])).toEqual(Object.entries(expected));
  });

  test('a product with a variable price is listed as skipped', async () => {
    const { report } = await importList('loyverse.csv');
    expect(report.faults).toEqual([
      { row: 5, message: expect.stringMatching(/Encargo.* no price/) },
    ]);
  });

  test('a product with no stock is sold out if the owner follows stock', async () => {
    const { products } = await importList('same-name-two-codes.csv', { followStock: true });
    expect(products.map(({ available }) => available)).toEqual([true, true, false]);
  });
});
