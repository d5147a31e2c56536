import { acknowledgeAll } from '../support/notices';
import { operator } from '../support/operator';
import { act, orderAt } from '../support/orders';
import { openDelivery } from './support/delivery';
import { expect, test } from './support/fixtures';
import { button } from './support/locators';
import { openTracking } from './support/tracking';

const OPEN_PROBLEM_BANNER = 'Its answer will appear here.';

for (const [role, openOrderScreen] of [
  ['customer', openTracking],
  ['driver', openDelivery],
]) {
  test(`a ${role}'s problem report reaches the operator`, async ({ server, openPhone }) => {
    const sale = await orderAt(server, 'picked_up');
    const phone = await openOrderScreen(openPhone, sale[role]);

    await button(phone, 'Report a problem').click();
    await phone.getByText('Something else').click();
    await phone.getByRole('textbox', { name: 'Details' }).fill('La calle está cerrada');
    await button(phone, 'Send report').click();

    await expect(phone.getByText(OPEN_PROBLEM_BANNER)).toBeVisible();
    expect(await operator(server, 'problems')).toMatchObject([
      { about: sale.order.code, reportedBy: role, reason: 'other', note: 'La calle está cerrada' },
    ]);
  });
}

test('settling a problem shows its answer in the open app', async ({ server, openPhone }) => {
  const { customer, order } = await orderAt(server, 'preparing');
  await act(customer, 'reportProblem', order, { reason: 'late' });
  const phone = await openTracking(openPhone, customer);
  await expect(phone.getByText(OPEN_PROBLEM_BANNER)).toBeVisible();

  const [problem] = await operator(server, 'problems');
  await operator(server, 'settle-problem', String(problem.id), '--note', 'Ya va en camino');

  await expect(phone.getByText(OPEN_PROBLEM_BANNER)).toBeHidden();
  await expect(phone.getByText('Ya va en camino')).toBeVisible();
});

test("a store's notification of a complaint opens that past order", async ({
  server,
  openPhone,
}) => {
  const { customer, owner, order } = await orderAt(server, 'delivered');
  await acknowledgeAll(owner);
  const phone = await openPhone(owner);
  await expect(phone.getByRole('tab', { name: 'Payouts' })).toBeVisible();

  await act(customer, 'reportProblem', order, { reason: 'wrong_items', note: 'Faltó un taco' });
  await expect.poll(async () => (await phone.read()).notifications).toHaveLength(1);
  await phone.tapNotification((await phone.read()).notifications[0].id);

  await expect(phone.getByText('“Faltó un taco”')).toBeVisible();
});
