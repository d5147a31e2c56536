import { beforeAll, describe, expect, test } from 'vitest';
import { refusalOf } from '../../support/client';
import { importFile, listProducts, openEmptyStore, previewFile } from '../../support/menuImport';
import { startTestServer } from '../../support/server';
import { createWorkbook } from '../../support/workbooks';

let server, emptyStore;
beforeAll(async () => {
  server = await startTestServer();
  emptyStore = await openEmptyStore(server);
  return server.close;
});

const TWO_PRICES = 'Producto,Precio chico,Precio grande,Detalle\nPozole,80,120,Rojo';

describe('the guess', () => {
  test.each([
    [
      'takes a barcode for the code and not the name',
      'Artículo,Descripción,Precio\n2000000000107,Arroz 1 kg,30',
      { code: 0, name: 1, description: null },
    ],
    ['takes no flag for the price', 'Nombre,P_VENTA,PRECIO1\nArroz,1,30\nSal,0,12', { price: 2 }],
    [
      'takes no cost or wholesale price',
      'Nombre,Precio costo,Precio mayoreo,Precio venta\nArroz,20,25,30',
      { price: 3 },
    ],
    [
      'takes the price with tax',
      'Nombre,Precio venta s/IVA,Precio venta c/IVA\nJabón,25,29',
      { price: 2 },
    ],
    [
      'takes the broadest grouping for the section',
      'Categoría,Departamento,Nombre,Precio\nPolvos,Granos,Pinole,95',
      { section: 1 },
    ],
    [
      'takes quantities under "Disponible" for stock',
      'Nombre,Precio,Disponible\nArroz,30,14',
      { available: null, stock: 2 },
    ],
    [
      'finds barcodes and sold-out marks under unknown headings',
      'cb,Nombre,Precio,\n2000000000107,Arroz,30,AGOTADO',
      { code: 0, available: 3 },
    ],
    ['takes no row numbers for codes', 'ID,Nombre,Precio\n1,Arroz,30\n2,Sal,12', { code: null }],
  ])('%s', async (_name, content, expected) => {
    expect((await previewFile(emptyStore, content)).columns).toMatchObject(expected);
  });

  test('comes with sample values of each column', async () => {
    const { fileColumns } = await previewFile(emptyStore, 'Nombre,,Precio\nArroz,,30\nSal,,12');
    expect(fileColumns).toEqual([
      { index: 0, heading: 'Nombre', samples: ['Arroz', 'Sal'] },
      { index: 2, heading: 'Precio', samples: ['30', '12'] },
    ]);
  });

  test.each([
    ['two prices', TWO_PRICES, 'Price: "Precio chico" or "Precio grande"?', { price: [1, 2] }],
    ['only a flag', 'Nombre,P. Venta\nArroz,1\nSal,1', 'Price: "P. Venta"?', { price: [1] }],
    ['only barcodes', 'Nombre,Precio\n2000000000107,30', 'Name: "Nombre"?', { name: [0] }],
    ['no header', 'Arroz;14;30\nSal;3;12', 'Price: "B" or "C"?', { price: [1, 2] }],
  ])('is refused with its candidates, given %s', async (_name, content, question, candidates) => {
    expect(await refusalOf(importFile(emptyStore, content))).toMatchObject({
      code: 'import_unsure_columns',
      message: expect.stringContaining(question),
      details: { candidates },
    });
  });
});

describe('chosen columns', () => {
  const columns = { name: 0, price: 2 };

  test('are read, and omitted ones are not', async () => {
    const { changes } = await previewFile(emptyStore, TWO_PRICES, { columns });
    expect(changes).toMatchObject([{ name: 'Pozole', priceCents: 12000, description: null }]);
  });

  test('read the first row of a file with no header', async () => {
    const { changes } = await previewFile(emptyStore, 'Arroz;14;30\nSal;3;12', { columns });
    expect(changes.map(({ priceCents }) => priceCents)).toEqual([3000, 1200]);
  });

  test.each([
    [{ name: 0, price: 9 }, 'import_no_such_column'],
    [{ name: 0, price: 0 }, 'import_repeated_column'],
    [{ name: 0 }, 'invalid_input'],
  ])('%j are refused', async (invalidColumns, code) => {
    const error = await refusalOf(importFile(emptyStore, TWO_PRICES, { columns: invalidColumns }));
    expect(error.code).toBe(code);
  });

  test('are reused for the next file with the same headings', async () => {
    const store = await openEmptyStore(server);
    await importFile(store, TWO_PRICES, { columns });
    const report = await importFile(store, TWO_PRICES.replace('120', '130'));
    expect(report.isRemembered).toBe(true);
    expect(await listProducts(store)).toMatchObject([{ priceCents: 13000, description: null }]);
  });

  test('are not saved by a preview', async () => {
    await previewFile(emptyStore, TWO_PRICES, { columns });
    const error = await refusalOf(previewFile(emptyStore, TWO_PRICES));
    expect(error.code).toBe('import_unsure_columns');
  });

  test('carry over to another sheet by heading, and a sheet without them is listed', async () => {
    const content = await createWorkbook({
      Caldos: [
        ['Producto', 'Precio chico', 'Precio grande'],
        ['Pozole', 80, 120],
      ],
      Aguas: [
        ['Precio grande', 'Precio chico', 'Producto'],
        [35, 20, 'Jamaica'],
      ],
      Mayoreo: [
        ['Producto', 'Precio'],
        ['Pozole', 60],
      ],
    });
    expect(await previewFile(emptyStore, content, { columns })).toMatchObject({
      changes: [
        { section: 'Caldos', name: 'Pozole', priceCents: 12000 },
        { section: 'Aguas', name: 'Jamaica', priceCents: 3500 },
      ],
      ignoredSheets: ['Mayoreo'],
    });
  });
});
