import { customerWithAddress } from '../support/orders';
import { openStore } from '../support/stores';
import { expect, test } from './support/fixtures';
import { button, storeCard } from './support/shopping';

const PRODUCT_NAME = 'Tacos al pastor';

async function openItemSheet(server, openPhone) {
  await openStore(server);
  const phone = await openPhone(await customerWithAddress(server), {
    reducedMotion: 'no-preference',
  });
  await storeCard(phone).click();
  await button(phone, new RegExp(`^${PRODUCT_NAME}`)).click();
  return phone;
}

async function dragSheetDown(phone) {
  const heading = phone.getByRole('heading', { name: PRODUCT_NAME });
  // Hovering waits until the opening animation has ended.
  await heading.hover();
  const { x, y } = await heading.boundingBox();
  await phone.mouse.down();
  await phone.mouse.move(x, y + 160, { steps: 4 });
  await phone.mouse.up();
}

test('dragging a sheet down closes it', async ({ server, openPhone }) => {
  const phone = await openItemSheet(server, openPhone);
  await dragSheetDown(phone);
  await expect(phone.getByRole('dialog')).toBeHidden();
});

test('dragging down a sheet with typed text asks before discarding', async ({
  server,
  openPhone,
}) => {
  const phone = await openItemSheet(server, openPhone);
  await phone.getByRole('dialog').getByRole('textbox').fill('No onion');
  await dragSheetDown(phone);
  await expect(button(phone, 'Discard')).toBeVisible();
});
