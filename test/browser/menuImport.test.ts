import { menuRows, openStore } from '../support/stores';
import { expect, test } from './support/fixtures';
import { button } from './support/locators';
import { chooseMenuFile, openMenuTab, productRow, openTool } from './support/menuEditor';

const PRICES = `Lista de precios;;
Sección;Nombre;Precio
de la casa;TACOS AL PASTOR;55,50
Fiesta;Taquiza para 20;$1,250.50
`;

test('an owner previews a file, imports it, and exports what imports back unchanged', async ({
  server,
  openPhone,
}) => {
  const shop = await openStore(server);
  const before = await menuRows(shop);
  const phone = await openPhone(shop.owner);
  await openMenuTab(phone);
  await openTool(phone, 'Import and export');

  await chooseMenuFile(phone, Buffer.from(PRICES, 'latin1'));
  await expect(phone.getByText('Save it as XLSX or "CSV UTF-8"')).toBeVisible();

  await chooseMenuFile(phone, `${PRICES}Fiesta;Pastel;1.250`);
  await expect(phone.getByText('Row 5: it is unclear whether the price "1.250"')).toBeVisible();
  await expect(button(phone, 'Import')).toBeDisabled();

  await chooseMenuFile(phone, PRICES);
  await expect(button(phone, 'Import')).toBeEnabled();
  await expect(phone.getByText('De la casa · Was $50')).toBeVisible();
  expect(await phone.accessFaults()).toEqual([]);
  expect(await menuRows(shop)).toEqual(before);

  await button(phone, 'Import').click();
  await expect(productRow(phone, 'Taquiza para 20')).toContainText('$1,250.50');
  await expect(productRow(phone, 'Tacos al pastor')).toContainText('$55.50');

  await openTool(phone, 'Import and export');
  await button(phone, 'Export my menu').click();
  await expect.poll(async () => (await phone.read()).shared).toHaveLength(1);
  await chooseMenuFile(phone, (await phone.read()).shared[0].text);
  await expect(phone.getByText('Your menu already matches this file.')).toBeVisible();
});

const TILL_EXPORT = `Clave,Descripción,Pasillo,Precio local,Precio domicilio,Existencia
A1,Arroz 1 kg,Granos,30,33,4
A2,Lenteja 500 g,Granos,22,24,0
A3,Bolsa,Otros,variable,variable,9
`;

test("an owner corrects the columns of a till's export, and need not do it again", async ({
  server,
  openPhone,
}) => {
  const shop = await openStore(server);
  const phone = await openPhone(shop.owner);
  await openMenuTab(phone);
  await openTool(phone, 'Import and export');

  await chooseMenuFile(phone, TILL_EXPORT);
  await phone.getByRole('radio', { name: 'Precio domicilio, 33 · 24' }).click();
  await button(phone, 'Read more columns').click();
  await button(phone, 'Section: None').click();
  await phone.getByRole('radio', { name: 'Pasillo' }).click();
  await phone.getByRole('switch', { name: 'Follow stock' }).click();
  await expect(phone.getByText('3 rows: 2 products, 1 with a problem.')).toBeVisible();
  await phone.getByRole('switch', { name: 'Skip the row with a problem' }).click();
  expect(await phone.accessFaults()).toEqual([]);
  await button(phone, 'Import').click();
  await expect(productRow(phone, 'Arroz 1 kg')).toBeVisible();
  expect((await menuRows(shop)).slice(2)).toEqual([
    ['Granos', 'Arroz 1 kg', null, 3300, true],
    ['Granos', 'Lenteja 500 g', null, 2400, false],
  ]);

  await openTool(phone, 'Import and export');
  await chooseMenuFile(phone, TILL_EXPORT);
  await expect(phone.getByText('The same as last time.')).toBeVisible();
  await expect(phone.getByRole('group', { name: 'Unchanged: 2' })).toBeVisible();
});
