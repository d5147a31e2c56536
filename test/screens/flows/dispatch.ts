import { LOCATED } from '../../browser/support/delivery';
import { act, beside, customerWithAddress } from '../../support/orders';

export async function captureDispatch({
  openPhone,
  server,
  customer,
  driver,
  shop,
  createOrder,
  t,
}) {
  const neighbour = await customerWithAddress(server, {
    name: 'Luis Mora',
    at: beside(shop.store, 120),
  });
  const orders = [
    await createOrder('ready', { customer: neighbour }),
    await createOrder('ready', { paymentMethod: 'card' }),
    await createOrder('ready'),
  ];
  await driver.moveTo();
  await server.runJobs();
  const phone = await openPhone(driver, { ...LOCATED, position: driver.position });
  await phone.captureAfterText(t('driver:recommended'), 'offers');

  for (const order of orders) {
    await act(driver, 'claimOrder', order);
  }
  await phone.captureAfterText(t('driver:full.title'), 'no-room');
  await phone.tapControl(t('driver:seeDelivery'));
  await phone.captureAfterText(t('driver:delivery.summary', { orders: 3, stops: 6 }), 'pickups');
  for (const order of orders) {
    await act(driver, 'pickUpOrder', order);
  }
  await phone.captureAfterText(t('driver:delivery.summary', { orders: 3, stops: 3 }), 'doors');

  const customerPhone = await openPhone(customer);
  await customerPhone.captureAfterText(t('shopping:drivers.busy.title'), 'drivers-busy');
}
