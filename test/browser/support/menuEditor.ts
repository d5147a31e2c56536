import { expect } from '@playwright/test';
import { button } from './locators';

export const field = (within, name) => within.getByRole('textbox', { name, exact: true });

export const productRow = (phone, name) => phone.getByRole('button', { name: `${name}, $` });

export const openMenuTab = phone => phone.getByRole('tab', { name: 'Menu' }).click();

export async function openTool(phone, name) {
  await button(phone, 'More options').click();
  await phone.getByRole('dialog').getByRole('button', { name }).click();
  await expect(phone.getByRole('heading', { name: 'More options' })).toBeHidden();
}

export async function saveSheet(phone) {
  await button(phone, 'Save').click();
  await expect(phone.getByRole('dialog')).toBeHidden();
}

/** Fills the open product sheet, takes its photo with the camera, and saves. */
export async function enterProductWithPhoto(phone, name, price) {
  await button(phone, 'Camera').click();
  await expect(button(phone, 'Remove photo')).toBeVisible();
  await field(phone, 'Name').fill(name);
  await field(phone, 'Price').fill(price);
  await saveSheet(phone);
}

export async function chooseMenuFile(phone, content) {
  const chooser = phone.waitForEvent('filechooser');
  await phone.getByRole('button', { name: /^(Choose|Elegir) .*(file|archivo)$/ }).click();
  await (
    await chooser
  ).setFiles({ name: 'precios.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}
