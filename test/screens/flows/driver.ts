import { LOCATED } from '../../browser/support/delivery';
import { act, beside, customerWithAddress } from '../../support/orders';
import { PHARMACY, TAQUERIA } from '../demoUsers';

export async function captureDelivery({
  openPhone,
  server,
  customer,
  driver,
  owner,
  pharmacy,
  createOrder,
  t,
}) {
  await createOrder('delivered');
  await createOrder('delivered', { paymentMethod: 'card', tipCents: 2000 });
  await driver.call('updateDriver', { body: { online: false } });
  const phone = await openPhone(driver, {
    position: driver.position,
    pausedRoutes: ['listOffers'],
  });
  await phone.captureAfterText(t('driver:resting.title'), 'resting');
  await phone.openTab('ActiveDelivery');
  await phone.captureAfterText(t('driver:delivery.none.title'), 'none');
  await phone.openTab('Offers');
  await phone.captureModal(t('driver:resting.action'), 'location', t('continue'));
  await phone.captureLoadStates(phone.pausedRequests, 'offers');
  await phone.captureAfterText(t('driver:waiting.title'), 'offers-empty');

  const order = await createOrder('preparing');
  await createOrder('ready', {
    shop: pharmacy,
    customer: await customerWithAddress(server),
    lines: [{ product: pharmacy.products[0], qty: 4 }],
    paymentMethod: 'card',
    tipCents: 0,
  });
  await phone.captureAfterText(PHARMACY, 'offers');
  await phone.runOffline(() => phone.captureScreen('offers-offline'));
  await act(driver, 'claimOrder', order);
  await phone.captureAfterText(t('driver:seeDelivery'), 'offers-busy');

  await phone.tapControl(t('driver:seeDelivery'));
  await phone.captureAfterText(t('driver:delivery.notReady'), 'to-store');
  await phone.scrollToControl(t('driver:release.action'));
  await phone.captureScreen('details');
  await phone.captureModal(t('driver:release.action'), 'release', t('driver:release.keep'));
  await phone.captureModal(t('problem:report'), 'problem');
  await act(owner, 'readyOrder', order);
  await phone.tapControl(t('driver:delivery.pickUp'));
  await phone.captureAfterText(t('driver:delivery.next.customer'), 'to-customer');
  await phone.runOffline(() => phone.captureScreen('offline'));
  await phone.tapControl(t('driver:delivery.enlargeMap'));
  await phone.captureScreen('large-map');
  await phone.tapControl(t('driver:delivery.shrinkMap'));

  await phone.tapControl(t('call:callTo.customer'));
  await phone.captureAfterText(t('call:status.dialing'), 'call');
  await server.advance(40);
  await phone.captureAfterText(t('call:ending.no_answer'), 'call-unanswered');
  await phone.closeModal(t('call:chat'));
  await phone.captureAfterText(t('chat:phrases.outside'), 'chat');
  await phone.goBack();
  const doorPosition = beside(customer.address, 10);
  await phone.page.set({ position: doorPosition });
  await driver.moveTo(doorPosition);
  await phone.captureModal(t('driver:door.action'), 'nobody-at-door', t('driver:door.confirm'));
  await phone.captureAfterText(t('driver:door.waitingTitle'), 'waiting-at-door');

  await phone.tapControl(t('driver:delivery.deliver'));
  await phone.captureAfterText(t('driver:cash.title'), 'cash');
  await phone.fillField(t('driver:cash.kept'), '200');
  await phone.captureScreen('cash-short');
  await phone.fillField(t('driver:cash.kept'), String(order.totalCents / 100));
  await phone.closeModal(t('driver:delivery.confirm'));
  await phone.captureAfterText(t('driver:outcome.delivered', order), 'delivered');

  const deniedPhone = await openPhone(driver, {
    ...LOCATED,
    answers: { backgroundLocation: 'denied', notifications: 'denied' },
  });
  await deniedPhone.captureAfterText(t('driver:location.refusedTitle'), 'permissions-denied');
}

export async function captureEarnings({ openPhone, driver, createOrder, t }) {
  await createOrder('delivered');
  await createOrder('delivered', { paymentMethod: 'card', tipCents: 2000 });
  const phone = await openPhone(driver, { ...LOCATED, pausedRoutes: ['getEarnings'] });
  await phone.openTab('Earnings');
  await phone.captureLoadStates(phone.pausedRequests, 'today');
  await phone.captureAfterText(t('money:earnings.tips'), 'today');
  await phone.tapControl(t('money:period.week'));
  await phone.captureScreen('week');
  const handoverLabel = t('money:cash.handOverTo', { store: TAQUERIA });
  await phone.captureModal(handoverLabel, 'handover', t('money:handover.record'));
  await phone.captureAfterText(t('money:cash.pending'), 'handover-pending');
  await phone.page.getByText(t('money:cash.pending')).hover();
  await phone.page.mouse.wheel(0, 600);
  await phone.captureScreen('deliveries');
}
