import { operator } from '../../support/operator';
import { act } from '../../support/orders';

export async function captureProblems({
  openPhone,
  server,
  customer,
  owner,
  driver,
  shop,
  createOrder,
  t,
}) {
  const order = await createOrder('picked_up');
  const cash = { cashCollectedCents: order.totalCents - 4000, shortfallReason: 'No completó' };
  await act(driver, 'deliverOrder', order, cash);
  const report = { reason: 'wrong_items', note: 'Faltó el agua de horchata' };
  const { problems } = await act(customer, 'reportProblem', order, report);
  await operator(
    server,
    'refund',
    order.code,
    '30',
    '--bearer',
    'store',
    '--reason',
    'Faltó el agua',
  );
  await operator(
    server,
    'settle-problem',
    String(problems.at(-1).id),
    '--note',
    'Te devolvemos $30.',
  );

  const customerPhone = await openPhone(customer);
  await customerPhone.openTab('OrderHistory');
  await customerPhone.tapControl(t('tracking:receipt.view'));
  await customerPhone.captureAfterText('Te devolvemos $30.', 'receipt');

  const storePhone = await openPhone(owner);
  await storePhone.tapControl(t('pastOrders:title'));
  await storePhone.captureAfterText(t('pastOrders:hasProblem'), 'past-orders');
  await storePhone.tapControl(t('pastOrders:view'));
  await storePhone.captureAfterText('Te devolvemos $30.', 'store-order');
  await storePhone.scrollToControl(t('problem:report'));
  await storePhone.captureScreen('store-order-end');
  await storePhone.goBack();
  await storePhone.goBack();
  await operator(server, 'suspend-store', shop.store.id, '--reason', 'Quejas de clientes');
  await storePhone.captureAfterText(t('problem:suspended.store'), 'suspended');

  const driverPhone = await openPhone(driver);
  await driverPhone.openTab('Earnings');
  await driverPhone.scrollToControl(t('pastOrders:view'));
  await driverPhone.captureScreen('earnings-short');
  await driverPhone.tapControl(t('pastOrders:view'));
  await driverPhone.captureAfterText(t('problem:kind.cash_short'), 'driver-order');
}
