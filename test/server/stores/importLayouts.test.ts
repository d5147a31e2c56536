import { describe, expect, test } from 'vitest';
import runTask from '../../../server/src/catalog/spreadsheet/worker';

async function previewRows(rows) {
  const result = await runTask({
    file: Buffer.from(rows.join('\n')),
    options: {},
    language: 'en',
    isPreview: true,
    menu: { outlineJson: JSON.stringify({ sections: [], savedLayouts: [] }), productBatches: [] },
  });
  return result.plan ? JSON.parse(Buffer.from(result.plan.reportJson).toString()) : result;
}

const previewPrices = async rows =>
  (await previewRows(rows)).changes.map(each => `${each.section}/${each.name} ${each.priceCents}`);

describe('lists side by side', () => {
  test('are all read', async () => {
    const rows = ['Producto,Precio,,Producto,Precio', 'Arroz,30,,Sal,12', ',,,Té,25'];
    expect(await previewPrices(rows)).toEqual([
      'General/Arroz 3000',
      'General/Sal 1200',
      'General/Té 2500',
    ]);
  });

  test('take their sections from their titles', async () => {
    const rows = ['Tacos,,Tortas,', 'Producto,Precio,Producto,Precio', 'Pastor,20,Pastor,55'];
    expect(await previewPrices(rows)).toEqual(['Tacos/Pastor 2000', 'Tortas/Pastor 5500']);
  });

  test('may head their prices differently', async () => {
    const rows = ['Producto,Precio,Producto,P. Venta', 'Arroz,30,Sal,12'];
    expect(await previewPrices(rows)).toEqual(['General/Arroz 3000', 'General/Sal 1200']);
  });

  test("never take another list's price", async () => {
    const rows = ['Producto,Precio agua,Precio leche,Producto,Precio', 'Fresa,30,40,Torta,55'];
    expect((await previewRows(rows)).details.candidates).toEqual({ price: [1, 2] });
  });

  test('leave the price unsure if they cannot be told apart', async () => {
    const rows = ['Nota,Producto,Precio agua,Producto,Precio', 'x,Fresa,30,Torta,55'];
    expect((await previewRows(rows)).details.candidates).toEqual({ name: [1, 3], price: [4, 2] });
  });

  test('are all faulty on a row that a comma has shifted', async () => {
    const rows = ['Producto,Precio,Producto,Precio', 'Taquiza,1,250,Sal,12'];
    expect(await previewRows(rows)).toMatchObject({ added: 0, faulty: 2 });
  });
});

test.each([
  ['Nombre,Precio,Talla,Color', 'M,Negra', 'M,Blanca'],
  [
    'Nombre,Precio,Variante,Atributo 1,Valor 1,Atributo 2,Valor 2',
    'Ropa,Talla,M,Color,Negra',
    'Ropa,Talla,M,Color,Blanca',
  ],
])('the attributes under %s name a variant together', async (header, ...attributes) => {
  const { changes } = await previewRows([header, ...attributes.map(each => `Blusa,90,${each}`)]);
  expect(changes).toMatchObject([{ variants: [{ name: 'M / Negra' }, { name: 'M / Blanca' }] }]);
});

test('"sin existencia" beside a product marks it sold out', async () => {
  const { changes } = await previewRows(['Nombre,Precio,', 'Arroz,30,SIN EXISTENCIA', 'Sal,12,']);
  expect(changes.map(({ available }) => available)).toEqual([false, true]);
});
