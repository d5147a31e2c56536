import { searchMenu } from '@huacal/contract';
import { beforeAll, expect, test } from 'vitest';
import { signIn } from '../../support/client';
import { switchOptions, TACO_WITH_MEATS } from '../../support/menuFixtures';
import { startTestServer } from '../../support/server';
import { openStore } from '../../support/stores';

const NAMES = [
  'Coca-Cola 600ml',
  '7 UP',
  "M&M's",
  'Paracetamol 500 mg',
  'Chocomilk',
  'Nuez',
  'Pan dulce',
  'Pasta',
  'Paleta de horchata',
];
const FLAVORS = { name: 'Sabor', min: 1, max: 1, options: [{ name: 'Horchata', priceCents: 0 }] };

let server, customer, pharmacy;
beforeAll(async () => {
  server = await startTestServer();
  customer = await signIn(server);
  pharmacy = await openStore(server, {
    name: 'Botica San Rafael',
    category: 'pharmacy',
    products: [
      { name: 'Agua fresca', priceCents: 2500, optionGroups: [FLAVORS] },
      ...NAMES.map(name => ({ name, priceCents: 2000 })),
    ],
  });
  return server.close;
});

const searchStores = async q =>
  (await customer.call('listStores', { query: { ...server.ctx.town.center, q } })).items;
const getNames = records => records.map(({ name }) => name);
const searchProducts = async q => getNames((await searchStores(q)).flatMap(store => store.matches));

test.each([
  ['cocacola', ['Coca-Cola 600ml']],
  ['coca 600 ml', ['Coca-Cola 600ml']],
  ['coca600', ['Coca-Cola 600ml']],
  ['7up', ['7 UP']],
  ['m&ms', ["M&M's"]],
  ['paracetamol 500mg', ['Paracetamol 500 mg']],
  ['choco milk', ['Chocomilk']],
  ['nueces', ['Nuez']],
  ['panes', ['Pan dulce']],
  ['aguas de horchata', ['Agua fresca']],
  ['parasetamol', ['Paracetamol 500 mg']],
  ['paracetmaol', ['Paracetamol 500 mg']],
  ['agua orchata', ['Agua fresca']],
  ['cocca', ['Coca-Cola 600ml']],
  ['paracetamol 600', []],
  ['parasetanol', []],
  ['nuez dulce', []],
])('searching %j finds %j, on the server and in a loaded menu', async (query, expected) => {
  const { sections } = await customer.call('getMenu', { params: pharmacy.params });
  expect(await searchProducts(query)).toEqual(expected);
  expect(getNames(searchMenu(sections, query).flatMap(section => section.products))).toEqual(
    expected,
  );
});

test('a match by name ranks above one by option', async () => {
  expect(await searchProducts('horchata')).toEqual(['Paleta de horchata', 'Agua fresca']);
});

test.each(['farmacia', 'Farmacias', 'farmasia', 'farmacia san rafael', 'sanrafael'])(
  'searching %j finds the botica',
  async query => {
    expect(getNames(await searchStores(query))).toEqual(['Botica San Rafael']);
  },
);

test('an option stops matching once it is sold out', async () => {
  const { owner, products } = await openStore(server, { products: [TACO_WITH_MEATS] });
  expect(await searchProducts('suadero')).toEqual(['Taco']);
  await switchOptions(owner, products[0], [0], false);
  expect(await searchProducts('suadero')).toEqual([]);
});

test('a product with no option left for a required choice is not found', async () => {
  const { owner, products } = await openStore(server, {
    products: [{ ...TACO_WITH_MEATS, name: 'Gringa' }],
  });
  await switchOptions(owner, products[0], [0, 1], false);
  expect(await searchProducts('gringa')).toEqual([]);
});
