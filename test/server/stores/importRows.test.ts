import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  importFile,
  listProducts,
  listVariantPrices,
  openEmptyStore,
  previewFile,
} from '../../support/menuImport';
import { startTestServer } from '../../support/server';
import { createWorkbook } from '../../support/workbooks';

let server, emptyStore;
beforeAll(async () => {
  server = await startTestServer();
  emptyStore = await openEmptyStore(server);
  return server.close;
});

async function createStoreFrom(content, options) {
  const store = await openEmptyStore(server);
  await importFile(store, content, options);
  return store;
}

const previewField = async (field, content, options) =>
  (await previewFile(emptyStore, content, options)).changes.map(change => change[field]);

async function updateFirstProduct(store, body) {
  const [{ id }] = await listProducts(store);
  await store.owner.call('updateProduct', { params: { ...store.params, pid: id }, body });
}

describe('a cell', () => {
  test.each([
    ['1313.025', [131303]],
    ['1313,024', [131302]],
    ['$1,313.025', [131303]],
    ['1313.025\nSal;24.504', [131303, 2450]],
  ])('with the price %j is rounded to the centavo', async (prices, expected) => {
    expect(await previewField('priceCents', `Nombre;Precio\nOlla;${prices}`)).toEqual(expected);
  });

  test.each([
    ['<p>Con r&aacute;bano</p><ul><li>y <b>limón</b></li></ul>', 'Con rábano\n• y limón'],
    ['<b>Rojo</b>\\n o verde', 'Rojo\no verde'],
    ['NaN', null],
    ['Niños <5 años y >2', 'Niños <5 años y >2'],
  ])('with the description %j becomes plain text', async (description, expected) => {
    const content = `Nombre|Precio|Descripción\nPozole|80|${description}`;
    expect(await previewField('description', content)).toEqual([expected]);
  });

  test('that says "granel" sells by weight, unless the unit is another measure', async () => {
    const content =
      'Nombre,Precio,Tipo de venta,Unidad\nQueso,160,GRANEL,\nLazo,9,GRANEL,Metro\nSal,12,UNIDAD,kg';
    const products = await listProducts(await createStoreFrom(content));
    expect(products.map(({ soldBy }) => soldBy)).toEqual(['weight', 'unit', 'unit']);
  });

  test('that says yes under "Inactivo" makes the product unavailable', async () => {
    const content = 'Nombre,Precio,Inactivo\nQueso,160,sí\nSal,12,no';
    expect(await previewField('available', content)).toEqual([false, true]);
  });

  test.each([
    [false, [true, true, true, true]],
    [true, [false, false, true, true]],
  ])('of stock, with followStock %s, gives the availability %j', async (followStock, expected) => {
    const content = 'Nombre,Precio,Existencia\nSal,12,0.0\nAjo,5,-2\nTé,30,0.5\nCopia,2,N/A';
    expect(await previewField('available', content, { followStock })).toEqual(expected);
  });
});

describe('a section', () => {
  test('in a merged cell tells namesakes apart, also on a second import', async () => {
    const content = 'Sección,Nombre,Precio\nPaletas,Coco,20\n,Tuna,20\nAguas,Chía,20\n,Tuna,20';
    const store = await createStoreFrom(content);
    const { changes, unchanged } = await importFile(store, `${content}.50`);
    expect(changes).toMatchObject([{ section: 'Aguas', name: 'Tuna', priceCents: 2050 }]);
    expect(unchanged).toBe(3);
  });

  test('can be a title in the name column', async () => {
    const content = 'Nombre,Precio\nTACOS,\nLengua,25\nTripa,\nCabeza,20\nAGUAS,\nChía,20';
    expect(await previewField('section', content)).toEqual(['TACOS', 'TACOS', 'AGUAS']);
  });

  test('that was renamed takes the prices and new products listed under its old name', async () => {
    const store = await createStoreFrom('Sección,Nombre,Precio\nABARR,Sal,12\nABARR,Té,30');
    const [{ sectionId }] = await listProducts(store);
    const params = { ...store.params, sid: sectionId };
    await store.owner.call('updateSection', { params, body: { name: 'Despensa' } });
    await importFile(store, 'Sección,Nombre,Precio\nABARR,Sal,13\nABARR,Té,31\nABARR,Ajo,5');
    expect(await listProducts(store)).toMatchObject(
      [1300, 3100, 500].map(priceCents => ({ section: 'Despensa', priceCents })),
    );
  });

  test("that is new adds a namesake, and leaves the other section's price alone", async () => {
    const store = await createStoreFrom('Sección,Nombre,Precio\nTacos,Pastor,18');
    const report = await importFile(store, 'Sección,Nombre,Precio\nTortas,Pastor,55');
    expect(report).toMatchObject({ added: 1, changed: 0 });
  });
});

describe('a code', () => {
  const HEADER = 'Código,Nombre,Precio';

  test('tells namesakes apart', async () => {
    const store = await createStoreFrom(`${HEADER}\nA1,Clavo,2\nA2,Clavo,3`);
    await importFile(store, `${HEADER}\nA2,Clavo,2\nA1,Clavo,4\nA3,Clavo,5`);
    expect((await listProducts(store)).map(each => each.priceCents)).toEqual([400, 200, 500]);
  });

  test('finds a product under another name, with or without leading zeros', async () => {
    const store = await createStoreFrom(`${HEADER}\n007,GALL MARIA,20`);
    await updateFirstProduct(store, { name: 'Galletas María' });
    await importFile(store, `${HEADER}\n7,GALLETA MARIA 170G,22`);
    expect(await listProducts(store)).toMatchObject([{ name: 'Galletas María', priceCents: 2200 }]);
  });

  test('that moved to another product is a fault', async () => {
    const store = await createStoreFrom(`${HEADER}\nA1,Sal,12\nA2,Queso,160`);
    const report = await previewFile(store, `${HEADER}\nA1,Queso,160\nA2,Sal,12`);
    expect(report).toMatchObject({ changed: 0, faulty: 2 });
    expect(report.faults[0].message).toContain('the code of "Queso" belongs to "Sal"');
  });

  test('from another till replaces the old one', async () => {
    const store = await createStoreFrom(`${HEADER}\nA1,Sal,12`);
    const { changes } = await importFile(store, `${HEADER}\nZ9,Sal,12`);
    expect(changes).toMatchObject([{ code: 'Z9', before: { code: 'A1' } }]);
  });

  test('that Excel rounded is ignored', async () => {
    expect(await previewField('code', `${HEADER}\n7.50106E+12,Sal,12`)).toEqual([null]);
  });

  test('and name that two sheets share give one product', async () => {
    const rows = [HEADER.split(','), ['A1', 'Sal', 12]];
    const report = await previewFile(emptyStore, await createWorkbook({ Hoy: rows, Ayer: rows }));
    expect(report).toMatchObject({
      added: 1,
      omitted: [{ message: 'Row 2 (Ayer): "Sal" repeats row 2 (Hoy).' }],
    });
  });
});

describe('variants', () => {
  const HEADER = 'Handle,Nombre,Opción 1 nombre,Opción 1 valor,Precio,Disponible';
  const MOLE = `${HEADER}\nmole,Mole,Tamaño,Litro,150,N\nmole,,,Medio,90,Y`;

  test('become one required choice, priced from the cheapest', async () => {
    const [product] = await listProducts(await createStoreFrom(MOLE));
    expect(product).toMatchObject({
      priceCents: 9000,
      available: true,
      optionGroups: [
        {
          name: 'Tamaño',
          min: 1,
          max: 1,
          options: [
            { name: 'Medio', priceCents: 0, available: true },
            { name: 'Litro', priceCents: 6000, available: false },
          ],
        },
      ],
    });
  });

  test('change nothing the second time', async () => {
    const report = await importFile(await createStoreFrom(MOLE), MOLE);
    expect(report).toMatchObject({ added: 0, changed: 0, unchanged: 1, variantRows: 1 });
  });

  test('keep their ids, and their prices if the file omits them', async () => {
    const store = await createStoreFrom(MOLE);
    const [before] = await listProducts(store);
    await importFile(store, `${HEADER}\nmole,Mole,Tamaño,Medio,95,Y`);
    const [after] = await listProducts(store);
    const listIds = ({ optionGroups }) => optionGroups[0].options.map(({ id }) => id);
    expect(listIds(after)).toEqual(listIds(before));
    expect(listVariantPrices(after)).toEqual([
      ['Medio', 9500],
      ['Litro', 15000],
    ]);
  });

  test('under a faulty first row stay with their own product', async () => {
    const content = `${MOLE}\natole,Atole,Tamaño,Vaso,variable,Y\natole,,,Jarra,60,Y`;
    const [, atole] = await listProducts(await createStoreFrom(content, { skipFaulty: true }));
    expect([atole.name, listVariantPrices(atole)]).toEqual(['Atole', [['Jarra', 6000]]]);
  });

  test('with different prices per kilo are faults', async () => {
    const content = 'Nombre,Variante,Precio,Granel\nQueso,Fresco,120,s\nQueso,Añejo,200,s';
    expect(await previewFile(emptyStore, content)).toMatchObject({ added: 0, faulty: 2 });
  });

  test('survive an export and import, as do codes, weight and text that looks like markup', async () => {
    const store = await createStoreFrom(MOLE);
    await importFile(store, 'Clave,Nombre,Precio,Granel\n007,Queso,160,s\n008,Queso,180,s');
    await updateFirstProduct(store, { description: '<b>Negro</b> &amp; rojo' });
    const menu = await store.owner.call('getMenu', store);
    await importFile(store, (await store.owner.call('exportMenu', store)).csv);
    expect(await store.owner.call('getMenu', store)).toEqual(menu);
  });
});

describe('skipping faulty rows', () => {
  test('saves the others and lists each one skipped', async () => {
    const store = await openEmptyStore(server);
    const content = `Nombre,Precio\nSal,12${'\nAjo,barato'.repeat(150)}`;
    expect((await importFile(store, content, { skipFaulty: true })).faults).toHaveLength(150);
    expect(await listProducts(store)).toMatchObject([{ name: 'Sal' }]);
  });

  test('keeps the rows after an unpaired quotation mark', async () => {
    const content = 'Nombre,Precio\n"Sal,12\nAjo,5\n"Té" verde,30\n"Pan, grande",9';
    expect(await previewField('name', content)).toEqual(['Ajo', 'Pan, grande']);
  });

  test('accounts for every row, and adds nothing the second time, whatever the file', async () => {
    const row = fc.tuple(
      fc.constantFrom('', 'A1', 'A2'),
      fc.constantFrom('', 'Tacos', 'Tortas'),
      fc.constantFrom('', 'Pastor', 'Lengua', 'Total'),
      fc.constantFrom('', '', 'Chico', 'Grande'),
      fc.constantFrom('', '0', '20', '25', 'mucho'),
    );
    const files = fc.sample(fc.array(row, { minLength: 8, maxLength: 20 }), {
      seed: 7,
      numRuns: 15,
    });
    const options = {
      columns: { code: 0, section: 1, name: 2, variant: 3, price: 4 },
      skipFaulty: true,
    };
    for (const rows of files) {
      const store = await openEmptyStore(server);
      const content = ['Código,Sección,Nombre,Variante,Precio', ...rows].join('\n');
      const { added, variantRows, faulty, omitted } = await importFile(store, content, options);
      const rowCount = rows.filter(cells => cells.join('')).length;
      expect(added + variantRows + faulty + omitted.length, content).toBe(rowCount);
      expect(await listProducts(store)).toHaveLength(added);
      expect(await importFile(store, content, options), content).toMatchObject({
        rowCount,
        added: 0,
        changed: 0,
      });
    }
  });
});

test('a chart sheet does not stop a workbook from being read', async () => {
  const rows = [
    ['Nombre', 'Precio'],
    ['Sal', 12],
  ];
  const parts = unzipSync(await createWorkbook({ Gráfico: rows, Hoja1: rows }));
  const path = 'xl/_rels/workbook.xml.rels';
  const relationships = strFromU8(parts[path]).replace('/worksheet"', '/chartsheet"');
  const content = zipSync({ ...parts, [path]: strToU8(relationships) });
  expect(await previewField('name', content)).toEqual(['Sal']);
});
