import { limits } from '@huacal/contract';
import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import { beforeAll, describe, expect, test } from 'vitest';
import { refusalOf, signIn } from '../../support/client';
import { startTestServer } from '../../support/server';
import { menuRows, openStore } from '../../support/stores';
import { createWorkbook } from '../../support/workbooks';

let server;
beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

const send = ({ owner, params }, content, query) =>
  owner.call('importMenu', { params, query, file: Buffer.from(content) });

async function storeWith(content) {
  const shop = await openStore(server, { products: [] });
  await send(shop, content);
  return shop;
}

const CLEAN = `section,name,description,price,available
Bebidas,Café de olla,"Con canela, piloncillo",32.50,yes
Fiesta,Piñata,,1250.50,no`;
const CLEAN_MENU = [
  ['Bebidas', 'Café de olla', 'Con canela, piloncillo', 3250, true],
  ['Fiesta', 'Piñata', null, 125050, false],
];
const TITLES = ['Sección', 'Nombre', 'Descripción', 'Precio', 'Disponible'];
const COFFEE = ['Bebidas', 'Café de olla', 'Con canela, piloncillo', 32.4999999, true];
const PINATA = ['Fiesta', 'Piñata', null, '$1,250.50', 0];

test.each(
  Object.entries({
    'a clean file': CLEAN,
    'a byte order mark and Windows line ends': `\ufeff${CLEAN.replaceAll('\n', '\r\n')}\r\n`,
    'a million empty rows at the end': CLEAN + '\n,,,,'.repeat(1_000_000),
    'accents typed apart from their letters': CLEAN.normalize('NFD'),
    'semicolons, decimal commas, a title and empty rows': `Abarrotes El Güero, lista de precios;;;;
;;;;
PRECIO ($); Descripcion ;Sección;¿Disponible?;Nombre del producto
$;;;;
32,5;Con canela, piloncillo;Bebidas;SÍ;  Café  de olla
;;;;

1250,50;;Fiesta;FALSO;Piñata`,
    'peso signs, other columns, a repeated header and a total': `Código,Departamento,Producto,Descripción,Costo,Precio de venta,Disponible
1,Bebidas,Café de olla,"Con canela, piloncillo",9, $ 32.50 ,
Código,Departamento,Producto,Descripción,Costo,Precio de venta,Disponible
2,Fiesta,Piñata,,800,"$1,250.50",agotado
Total,,,,809,"$1,283.00",`,
    'an abbreviated price heading': CLEAN.replace('price', 'P. Venta'),
    'tabs, and sections on rows of their own':
      'section\tname\tdescription\tprice\tavailable\nBebidas\n\tCafé de olla\tCon canela, piloncillo\t32.5000\nFiesta\n\tPiñata\t\t1 250,50\t0',
    'a workbook with a title': await createWorkbook({
      Hoja1: [['Mi lista'], [], TITLES, COFFEE, [], PINATA],
    }),
    'a workbook of several sheets': await createWorkbook({
      Portada: [['Mi lista']],
      Uno: [TITLES, COFFEE],
      Dos: [TITLES, PINATA],
    }),
  }),
)('%s gives the same menu, and changes nothing the second time', async (_name, content) => {
  const shop = await storeWith(content);
  expect(await menuRows(shop)).toEqual(CLEAN_MENU);
  const menu = await shop.owner.call('getMenu', shop);
  expect(await send(shop, content)).toMatchObject({ added: 0, changed: 0, unchanged: 2 });
  expect(await shop.owner.call('getMenu', shop)).toEqual(menu);
});

describe('a blank section cell', () => {
  const getSectionNames = async shop => (await menuRows(shop)).map(([section]) => section);

  test('under a merged cell adds the product to the section above', async () => {
    const shop = await storeWith('section,name,price\nLácteos,Leche,28\n,Queso,90\nPan,Bolillo,3');
    expect(await getSectionNames(shop)).toEqual(['Lácteos', 'Lácteos', 'Pan']);
  });

  test('among rows that repeat their section adds the product to General', async () => {
    const shop = await storeWith('section,name,price\nPan,Bolillo,3\nPan,Concha,9\n,Pilas,40');
    expect(await getSectionNames(shop)).toEqual(['Pan', 'Pan', 'General']);
  });

  test('matches an existing product in any section', async () => {
    const shop = await storeWith(CLEAN);
    const report = await send(shop, 'section,name,price\nBebidas,Café de olla,35\n,Piñata,900');
    expect(report).toMatchObject({ added: 0, changed: 2 });
  });
});

test('a comma before three digits separates thousands when no row has a decimal comma', async () => {
  const shop = await storeWith('name;price\nPastel;$1,250\nFlan;30.50');
  expect((await menuRows(shop)).map(row => row[3])).toEqual([125000, 3050]);
});

describe('on a menu that has products', () => {
  const PRICES = 'nombre,precio,proveedor\nCAFE DE OLLA,35,Ana\nTamal,20,Ana\ntamal,20,Beto';

  test('the preview says what would happen, and saves nothing', async () => {
    const shop = await storeWith(CLEAN);
    const preview = await send(shop, PRICES, { preview: '1' });
    expect(preview).toMatchObject({
      added: 1,
      changed: 1,
      newSections: ['General'],
      ignored: ['proveedor'],
      changes: [
        {
          name: 'Café de olla',
          section: 'Bebidas',
          priceCents: 3500,
          before: { priceCents: 3250 },
        },
        { name: 'Tamal', section: 'General', priceCents: 2000, before: null },
      ],
    });
    expect(await menuRows(shop)).toEqual(CLEAN_MENU);
    expect(await send(shop, PRICES)).toEqual(preview);
  });

  test('absent columns and unlisted products are left as they are', async () => {
    const shop = await storeWith(CLEAN);
    await send(shop, PRICES);
    expect(await menuRows(shop)).toEqual([
      ['Bebidas', 'Café de olla', 'Con canela, piloncillo', 3500, true],
      CLEAN_MENU[1],
      ['General', 'Tamal', null, 2000, true],
    ]);
  });

  test('a name that two sections share needs its section', async () => {
    const shop = await storeWith('section,name,price\nTacos,Pastor,18\nTortas,Pastor,55');
    expect((await refusalOf(send(shop, 'name,price\nPastor,20'))).message).toMatch(
      /Row 2: .*several products named "Pastor"/,
    );
    await send(shop, 'section,name,price\nTORTAS.,pastor,60');
    expect((await menuRows(shop)).map(row => row[3])).toEqual([1800, 6000]);
  });

  test('one file sent twice at once is imported once', async () => {
    const shop = await openStore(server, { products: [] });
    await Promise.all([send(shop, CLEAN), send(shop, CLEAN)]);
    expect(await menuRows(shop)).toEqual(CLEAN_MENU);
  });
});

describe('what cannot be imported', async () => {
  let shop;
  beforeAll(async () => {
    shop = await storeWith(CLEAN);
  });

  test.each([
    ['Pastel,1.250,', /unclear whether the price "1.250"/],
    ['Pastel,1,250.50,yes', /more cells than the header/],
    ['Pastel,12,50,', /more cells than the header/],
    ['Pastel,veinte,', /"veinte" is not a price/],
    ['Pastel,-5,', /"-5" is not a price/],
    ['Pastel,20 USD,', /not a price in pesos/],
    ['Pastel,0,', /would cost \$0/],
    ['Pastel,7501055300075,', /over \$100,000/],
    ['Pastel,,', /"Pastel" has no price/],
    [',20,', /name is missing/],
    ['Pastel,20,quizá', /Available says "quizá"/],
    ['tamal,25,', /also on row 3/],
    ['"Pastel,20,\nFlan,30,', /unpaired quotation mark/],
    ['JamÃ³n,20,', /damaged accents/],
    ['#¡REF!,20,', /Name cell holds the formula error #¡REF!/],
    ['Pas\0tel,20,', /cannot be saved/],
    [`${'a'.repeat(121)},20,`, /Name: at most 120/],
  ])('the row %j is named with its cause, and nothing is saved', async (row, cause) => {
    const content = `Mi lista\nname,price,available\nTamal,20,\n\n${row}`;
    const { faults } = await send(shop, content, { preview: '1' });
    expect(faults).toEqual([{ row: 5, message: expect.stringMatching(cause) }]);
    expect((await refusalOf(send(shop, content))).message).toBe(
      `Nothing was imported. ${faults[0].message}`,
    );
    expect(await menuRows(shop)).toEqual(CLEAN_MENU);
  });

  test.each(['$1,250.50', '12,50'])(
    'the unquoted price %s is not split into a price and a description',
    async price => {
      const error = await refusalOf(send(shop, `name,price,description\nPastel,${price}`));
      expect(error.message).toContain(`Row 2: the comma in "${price}" splits the price`);
    },
  );

  test('the price 12,500 is ambiguous when another row has a decimal comma', async () => {
    const error = await refusalOf(send(shop, 'name;price\nAgua;12,500\nFlan;30,50'));
    expect(error.message).toContain('Row 2: it is unclear whether the price "12,500"');
  });

  test('a cell that Excel turned into a date is named, with its sheet, in Spanish', async () => {
    const owner = await signIn(server, { language: 'es' });
    const content = await createWorkbook({
      Uno: [TITLES, COFFEE],
      Dos: [TITLES, ['Pollos', new Date('2027-02-01'), null, 90]],
    });
    const { message } = await refusalOf(send(await openStore(server, { owner }), content));
    expect(message).toMatch(/Fila 2 \(Dos\): Excel convirtió la celda de Nombre en una fecha/);
  });

  const small = await createWorkbook({ Hoja1: [TITLES, COFFEE] });
  const withSheet = xml =>
    Buffer.from(
      zipSync({
        ...unzipSync(small),
        'xl/worksheets/sheet1.xml': strToU8(`<worksheet><sheetData>${xml}</sheetData></worksheet>`),
      }),
    );
  const swollen = withSheet(' '.repeat(32 * 2 ** 20));
  const understated = Buffer.from(swollen);
  // The zip's directory gives a part's unpacked size 22 bytes before its name.
  understated.writeUInt32LE(1000, swollen.lastIndexOf('xl/worksheets/sheet1.xml') - 22);

  test.each([
    ["Excel's plain CSV", Buffer.from(CLEAN, 'latin1'), 'import_not_utf8'],
    ["Excel's Unicode text", Buffer.from(`\ufeff${CLEAN}`, 'utf16le'), 'import_not_utf8'],
    ['an old .xls', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'import_unreadable'],
    ['half a workbook', small.subarray(0, small.length / 2), 'import_unreadable'],
    ['a zip that is no workbook', zipSync({ 'carta.xml': strToU8('<a/>') }), 'import_unreadable'],
    ['a workbook that unpacks to 32 MB', swollen, 'import_too_large'],
    ['one that understates its size', understated, 'import_unreadable'],
    [
      'one with a value in the very last cell',
      withSheet('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
      'import_too_large',
    ],
    ['an empty file', '\n', 'import_empty'],
    ['a header alone', 'name,price\n,\n', 'import_empty'],
    ['no price column', 'name,notes\nTamal,Verde', 'import_no_header'],
    ['a cost but no price', 'name,cost\nTamal,20', 'import_unsure_columns'],
    ['two price columns', 'name,price,precio\nTamal,20,25', 'import_unsure_columns'],
    [
      'too many rows',
      `name,price${'\nTamal,20'.repeat(limits.menuFile.rows + 1)}`,
      'import_too_many_rows',
    ],
    [
      'a product after a million empty rows',
      `${CLEAN}${'\n'.repeat(1_000_000)},Tamal,,20`,
      'import_too_many_rows',
    ],
    ['too many bytes', CLEAN.padEnd(limits.menuFile.bytes + 1), 'too_large'],
  ])('%s is refused', async (_name, content, code) => {
    expect((await refusalOf(send(shop, content))).code).toBe(code);
    expect(await menuRows(shop)).toEqual(CLEAN_MENU);
  });
});

describe('the export', () => {
  test('holds no formula, and imports back unchanged whatever the text', async () => {
    const unit = fc.constantFrom(...'=+-@\'",; ñ1\t\n🌮', '\r\n', 'Total');
    const text = fc.string({ unit, minLength: 1, maxLength: 6 }).filter(each => each.trim());
    const product = fc.record({
      name: text,
      description: fc.option(text),
      priceCents: fc.nat(limits.amountCents),
      available: fc.boolean(),
    });
    const products = [
      ...fc.sample(product, { seed: 11, numRuns: 80 }),
      { name: '=SUM(A1:A9)', priceCents: 0 },
      { name: 'Total', priceCents: 100 },
      { name: 'Refresco', priceCents: 2000 },
      { name: 'Refresco', priceCents: 3500 },
    ];
    const shop = await openStore(server, { products });
    const { fileName, csv } = await shop.owner.call('exportMenu', shop);

    expect(fileName).toBe('menu-taqueria-dona-lupe.csv');
    expect(csv.startsWith('\ufeffSection,Name,')).toBe(true);
    expect(
      Papa.parse(csv, { delimiter: ',' })
        .data.flat()
        .filter(cell => /^[=+\-@\t\r]/.test(cell)),
    ).toEqual([]);
    expect(await send(shop, csv)).toMatchObject({
      added: 0,
      changed: 0,
      unchanged: products.length,
    });
  });

  test('gives another store the same menu', async () => {
    const shop = await storeWith(`${CLEAN}\nFiesta,+ Velas,-20% hoy,15,yes`);
    const copy = await storeWith((await shop.owner.call('exportMenu', shop)).csv);
    expect(await menuRows(copy)).toEqual([
      ...CLEAN_MENU,
      ['Fiesta', '+ Velas', '-20% hoy', 1500, true],
    ]);
  });
});
