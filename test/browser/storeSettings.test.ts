import { act, orderAt } from '../support/orders';
import { everyDay, openStore } from '../support/stores';
import { expect, test } from './support/fixtures';
import { button } from './support/locators';
import { field, openMenuTab, openTool } from './support/menuEditor';

async function openFromMenu(openPhone, owner, tool) {
  const phone = await openPhone(owner);
  await openMenuTab(phone);
  await openTool(phone, tool);
  return phone;
}

async function pickRange(phone, opens, closes) {
  await phone.getByRole('radio', { name: opens, exact: true }).click();
  await phone.getByRole('tab', { name: /^Closes/ }).click();
  await phone.getByRole('radio', { name: closes, exact: true }).click();
  await button(phone, 'Done').click();
  await expect(phone.getByRole('dialog')).toBeHidden();
}

test('split and overnight hours, a fee and a logo are set offline and arrive later', async ({
  server,
  openPhone,
}) => {
  const { owner } = await openStore(server);
  const phone = await openFromMenu(openPhone, owner, 'Store settings');
  expect(await phone.accessFaults()).toEqual([]);
  await phone.set({ airplane: true });

  await button(phone, 'Change logo').click();
  await button(phone, 'Camera').click();
  await expect(button(phone, 'Retry photo: Logo')).toBeVisible();

  await button(phone, 'Friday: Opens 00:00').click();
  await pickRange(phone, '08', '12');
  await button(phone, 'Add hours: Friday').click();
  await pickRange(phone, '19', '02');
  await button(phone, 'Copy to all days').click();
  await phone.getByRole('switch', { name: 'Sunday' }).click();
  await field(phone, 'Delivery fee').fill('$27.50');
  await phone.getByRole('switch', { name: 'Accept cards' }).click();
  await button(phone, 'Save').click();
  await expect(button(phone, 'Save')).toBeHidden();

  await phone.set({ airplane: false });
  await expect
    .poll(() => owner.call('getOwnStore'))
    .toMatchObject({
      hours: {
        ...everyDay({ open: '08:00', close: '12:00' }, { open: '19:00', close: '02:00' }),
        sun: [],
      },
      deliveryFeeCents: 2750,
      acceptsCard: false,
      logoUrl: expect.stringMatching(/\.jpg$/),
    });
});

test('an owner pauses the store and resumes', async ({ server, openPhone }) => {
  const { owner } = await openStore(server);
  const phone = await openFromMenu(openPhone, owner, 'Store settings');
  await button(phone, 'Pause for 30 min').click();
  await expect(phone.getByText('No new orders come in')).toBeVisible();
  expect((await owner.call('getOwnStore')).openNow).toBe(false);

  await button(phone, 'Resume now').click();
  await expect(button(phone, 'Pause for 30 min')).toBeVisible();
  expect((await owner.call('getOwnStore')).openNow).toBe(true);
});

test('an owner reads the ratings', async ({ server, openPhone }) => {
  const { owner, customer, order } = await orderAt(server, 'delivered');
  await act(customer, 'rateOrder', order, { stars: 4, comment: 'Llegó calientito' });
  const phone = await openFromMenu(openPhone, owner, 'Ratings');
  await expect(phone.getByText('Llegó calientito')).toBeVisible();
  await expect(phone.getByText('4.0')).toBeVisible();
  expect(await phone.accessFaults()).toEqual([]);
});
