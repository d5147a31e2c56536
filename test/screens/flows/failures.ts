import { createRequire } from 'node:module';
import { refusalMessage } from '@huacal/contract';
import { LOCATED } from '../../browser/support/delivery';
import { act, onlineDriver } from '../../support/orders';
import { discardTimeouts } from '../pageScripts';

// Playwright compiles src/ to CommonJS, whose named exports an ES module cannot import.
const { motion } = createRequire(import.meta.url)('../../../src/theme/motion');

export async function captureLoadFailures({ openPhone, customer, createOrder, t }) {
  const order = await createOrder('preparing');
  // Tracking has no cached order only when a notification opens it.
  const notice = { kind: 'order_accepted', role: 'customer', orderId: order.id };
  let phone = await openPhone(customer, {
    notifications: [{ id: 'accepted', notice }],
    pausedRoutes: ['listOrders', 'getOrder'],
  });
  await phone.openTab('Account');
  await phone.page.tapNotification('accepted');
  await phone.captureLoadStates(phone.pausedRequests, 'tracking');

  const pausedMessages = await phone.pauseRequests('listMessages');
  await phone.tapControl(t('chat:title'));
  await phone.captureLoadStates(pausedMessages, 'chat');

  phone = await openPhone(customer, { pausedRoutes: ['listAddresses'] });
  await phone.openTab('Account');
  await phone.tapControl(t('account:addresses'));
  await phone.captureLoadStates(phone.pausedRequests, 'addresses');
}

export async function captureDeliveryFailures({
  openPhone,
  server,
  driver,
  createOrder,
  language,
  t,
}) {
  const offeredOrder = await createOrder('ready');
  const otherDriver = await onlineDriver(server);
  await driver.moveTo();
  const controls = { ...LOCATED, position: driver.position };
  let phone = await openPhone(driver, { ...controls, pausedRoutes: ['claimOrder'] });
  await phone.tapControl(t('driver:accept'));
  await phone.page.evaluate(discardTimeouts, motion.toastMs);
  await act(otherDriver, 'claimOrder', offeredOrder);
  phone.pausedRequests.resumeRequests();
  await phone.captureAfterText(refusalMessage('order_taken', language), 'order-taken');

  await createOrder('picked_up', { paymentMethod: 'card' });
  phone = await openPhone(driver, { ...controls, pausedRoutes: ['deliverOrder'] });
  await phone.openTab('ActiveDelivery');
  await phone.tapControl(t('driver:delivery.deliver'));
  await phone.captureAfterText(t('driver:delivery.handedOver'), 'card-confirmation');
  phone.pausedRequests.failRequests();
  await phone.closeModal(t('driver:delivery.confirm'));
  await phone.runOffline(() => phone.captureAfterText(t('driver:delivery.unsent.title'), 'unsent'));
}
