import { paymentBecomes } from '../support/money';
import { operator } from '../support/operator';
import { act, orderAt } from '../support/orders';
import { expect, test } from './support/fixtures';
import { button } from './support/locators';

async function openReceipt(openPhone, customer) {
  const phone = await openPhone(customer);
  await phone.getByRole('tab', { name: 'Orders' }).click();
  await phone.getByRole('button', { name: /receipt/i }).click();
  return phone;
}

const refundOrder = (server, order, pesos) =>
  operator(server, 'refund', order.code, pesos, '--bearer', 'store', '--reason', 'Llegó frío');

test('a partial refund appears on the open receipt', async ({ server, openPhone }) => {
  const { customer, order } = await orderAt(server, 'delivered', { paymentMethod: 'card' });
  const phone = await openReceipt(openPhone, customer);
  await expect(phone.getByText('Paid by card')).toBeVisible();

  await refundOrder(server, order, '80');

  await expect(phone.getByText(/^Refunded\s*\$80\.00$/)).toBeVisible();
});

test('a shared receipt includes the refunded amount', async ({ server, openPhone }) => {
  const { customer, order } = await orderAt(server, 'delivered');
  await refundOrder(server, order, '30');
  await refundOrder(server, order, '12.50');
  await operator(server, 'record-refund', order.code);
  const phone = await openReceipt(openPhone, customer);

  await button(phone, 'Share receipt').click();

  await expect.poll(async () => (await phone.read()).shared[0]?.text).toContain('Refunded: $42.50');
});

test('a cancelled order whose void failed says that a hold remains', async ({
  server,
  openPhone,
}) => {
  const sale = await orderAt(server, 'placed', { paymentMethod: 'card' });
  server.cards.planFault({ operation: 'void', fault: 'decline' });
  await act(sale.customer, 'cancelOrder', sale.order);
  await paymentBecomes(sale, 'failed');

  const phone = await openReceipt(openPhone, sale.customer);

  await expect(phone.getByText(/^Still on hold on your card\s*\$130\.00$/)).toBeVisible();
});
