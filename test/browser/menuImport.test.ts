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
