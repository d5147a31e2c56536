import { reassignOrder } from '@huacal/server/fulfillment/operator';
import { LOCATED } from '../../browser/support/delivery';
import { act, beside, onlineDriver } from '../../support/orders';

export async function captureReturn({
  openPhone,
  server,
  customer,
  driver,
  owner,
  createOrder,
  t,
}) {
  const order = await createOrder('picked_up');
  const position = beside(customer.address, 10);
  await driver.moveTo(position);
  await act(driver, 'reportNobodyAtDoor', order);
  await server.advance(601);
  await driver.moveTo(position);
  const phone = await openPhone(driver, { ...LOCATED, position });
  await phone.openTab('ActiveDelivery');
  await phone.captureAfterText(t('driver:door.overTitle'), 'wait-over');
  await phone.captureModal(
    t('cancellation:giveUp.action'),
    'give-up',
    t('cancellation:startReturn.confirm'),
  );
  await phone.captureAfterText(t('ending:cause.nobody_at_door'), 'to-store');
  await phone.captureModal(
    t('cancellation:handBack.action'),
    'hand-back',
    t('cancellation:handBack.confirm'),
  );
  await phone.captureAfterText(t('driver:delivery.seeOffers'), 'handed-back');

  const storePhone = await openPhone(owner);
  await storePhone.captureAfterText(t('ending:goods.store.handed_back'), 'store');
  await storePhone.captureModal(t('cancellation:return.dispute'), 'dispute');
  await storePhone.captureModal(
    t('cancellation:return.confirm'),
    'confirm',
    t('cancellation:return.confirmSend'),
  );
  await storePhone.captureAfterText(t('ending:goods.store.received'), 'received');
}

export async function captureDriverChanges({ openPhone, server, driver, owner, createOrder, t }) {
  await createOrder('ready');
  await server.advance(35 * 60);
  const storePhone = await openPhone(owner);
  await storePhone.scrollToControl(t('cancellation:noDriver.action'));
  await storePhone.captureScreen('no-driver');
  await storePhone.tapControl(t('amend:start'));
  await storePhone.captureModal(t('cancellation:cannotPrepare.action'), 'cannot-prepare');
  await storePhone.captureModal(
    t('cancellation:noDriver.action'),
    'stop-waiting',
    t('cancellation:noDriver.confirm'),
  );

  const order = await createOrder('picked_up');
  const newDriver = await onlineDriver(server, { name: 'Rosa Cruz' });
  const reassignTo = driverId =>
    server.ctx.db.transaction(tx => reassignOrder(server.ctx, tx, order.id, driverId));
  await reassignTo(newDriver.id);
  const phone = await openPhone(driver, { ...LOCATED, position: driver.position });
  await phone.captureAfterText(t('cancellation:release.title', order), 'hand-over');
  await act(newDriver, 'pickUpOrder', order);
  await reassignTo(driver.id);
  await phone.openTab('ActiveDelivery');
  await phone.captureAfterText(t('driver:stop.transferHint'), 'collect');
}
