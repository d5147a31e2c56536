import { LOCATED } from '../../browser/support/delivery';
import { act, customerWithAddress } from '../../support/orders';
import { PHARMACY, TAQUERIA } from '../cast';

export async function delivery({ open, server, driver, owner, pharmacy, order, t }) {
  const phone = await open(driver, { position: driver.position, hold: ['listOffers'] });
  await phone.shootAt(t('driver:resting.title'), 'resting');
  await phone.tab('ActiveDelivery');
  await phone.shootAt(t('driver:delivery.none.title'), 'none');
  await phone.tab('Offers');
  await phone.peek(t('driver:resting.action'), 'location', t('continue'));
  await phone.shootWaiting(phone.held, 'offers');
  await phone.shootAt(t('driver:waiting.title'), 'offers-empty');

  const lunch = await order('preparing');
  await order('ready', {
    shop: pharmacy,
    customer: await customerWithAddress(server),
    lines: [{ product: pharmacy.products[0], qty: 4 }],
    paymentMethod: 'card',
    tipCents: 0,
  });
  await phone.shootAt(PHARMACY, 'offers');
  await phone.offline(() => phone.shoot('offers-offline'));
  await act(driver, 'claimOrder', lunch);
  await phone.shootAt(t('driver:busy.title'), 'offers-busy');

  await phone.tap(t('driver:busy.action'));
  await phone.shootAt(t('driver:delivery.notReady'), 'to-store');
  await phone.scrollTo(t('driver:release.action'));
  await phone.shoot('details');
  await phone.peek(t('driver:release.action'), 'release', t('driver:release.keep'));
  await phone.peek(t('problem:report'), 'problem');
  await act(owner, 'readyOrder', lunch);
  await phone.tap(t('driver:delivery.pickUp'));
  await phone.shootAt(t('driver:delivery.next.customer'), 'to-customer');
  await phone.offline(() => phone.shoot('offline'));
  await phone.tap(t('driver:delivery.enlargeMap'));
  await phone.shoot('large-map');
  await phone.tap(t('driver:delivery.shrinkMap'));

  await phone.tap(t('call:callTo.customer'));
  await phone.shootAt(t('call:status.dialing'), 'call');
  await server.advance(40);
  await phone.shootAt(t('call:ending.no_answer'), 'call-unanswered');
  await phone.leave(t('call:chat'));
  await phone.shootAt(t('chat:phrases.outside'), 'chat');
  await phone.back();
  await phone.peek(t('driver:door.action'), 'nobody-at-door', t('driver:door.confirm'));
  await phone.shootAt(t('driver:door.waitingTitle'), 'waiting-at-door');

  await phone.tap(t('driver:delivery.deliver'));
  await phone.shootAt(t('driver:cash.title'), 'cash');
  await phone.type(t('driver:cash.kept'), '200');
  await phone.shoot('cash-short');
  await phone.type(t('driver:cash.kept'), String(lunch.totalCents / 100));
  await phone.leave(t('driver:delivery.confirm'));
  await phone.shootAt(t('driver:outcome.delivered', lunch), 'delivered');
}

export async function earnings({ open, driver, t }) {
  const phone = await open(driver, { ...LOCATED, hold: ['getEarnings'] });
  await phone.tab('Earnings');
  await phone.shootWaiting(phone.held, 'today');
  await phone.shootAt(t('money:earnings.tips'), 'today');
  await phone.tap(t('money:period.week'));
  await phone.shoot('week');
  const handOver = t('money:cash.handOverTo', { store: TAQUERIA });
  await phone.peek(handOver, 'handover', t('money:handover.record'));
  await phone.shootAt(t('money:cash.pending'), 'handover-pending');
  await phone.page.mouse.wheel(0, 600);
  await phone.shoot('deliveries');
}
