import { act } from '../../support/orders';

export async function tracking({ open, server, customer, owner, driver, order, say, t }) {
  const lunch = await order('placed');
  const phone = await open(customer, { hold: ['listOrders'] });
  await phone.tab('OrderHistory');
  await phone.shootWaiting(phone.held, 'orders');
  await phone.shootAt(t('tracking:receipt.view'), 'orders');
  await phone.tap(t('tracking:history.follow'));
  await phone.shootAt(t('tracking:waiting.title'), 'placed');
  await phone.peek(t('tracking:cancel.action'), 'cancel', t('tracking:cancel.keep'));

  await server.advance(90);
  await act(owner, 'acceptOrder', lunch, { prepMinutes: 15 });
  await phone.shootAt(t('tracking:eta.noDriver'), 'preparing');
  await phone.tap(t('chat:title'));
  await phone.shootAt(t('chat:empty.title'), 'chat-empty');
  await driver.moveTo();
  await act(driver, 'claimOrder', lunch);
  await say(owner, lunch, '¿Salsa verde o roja?');
  await say(customer, lunch, 'De las dos, por favor.');
  await say(driver, lunch, 'Ya estoy en la tienda');
  await phone.shootAt('Ya estoy en la tienda', 'chat');
  await phone.offline(async () => {
    await phone.type(t('chat:field'), 'Gracias, aquí te espero');
    await phone.tap(t('chat:send'));
    await phone.shootAt(t('chat:waiting'), 'chat-offline');
  });
  await phone.back();

  for (const step of ['readyOrder', 'pickUpOrder']) {
    await server.advance(180);
    await driver.moveTo();
    await act(step === 'readyOrder' ? owner : driver, step, lunch);
  }
  await driver.moveTo();
  await phone.shootAt(t('tracking:eta.live'), 'on-the-way');
  await phone.offline(() => phone.shoot('offline'));
  const call = await act(driver, 'startCall', lunch, { to: 'customer' });
  await phone.shootAt(t('call:status.incoming'), 'call-incoming');
  await act(driver, 'endCall', call, {});
  await phone.page.getByRole('dialog').waitFor({ state: 'detached' });
  await act(driver, 'reportNobodyAtDoor', lunch);
  await phone.shootAt(t('tracking:door.title'), 'at-the-door');
  await phone.tap(t('tracking:door.answer'));
  await phone.scrollTo(t('problem:report'));
  await phone.shoot('details');
  await phone.peek(t('problem:report'), 'problem');

  await act(driver, 'deliverOrder', lunch, { cashCollectedCents: lunch.totalCents });
  await phone.see(t('tracking:rate.word.none'));
  await phone.tap(t('tracking:rate.stars', { count: 5 }));
  await phone.shoot('rate');
  await phone.leave(t('tracking:rate.send'));
  await phone.tap(t('tracking:receipt.view'));
  await phone.shootAt(t('shopping:again.label'), 'receipt');
  await phone.scrollTo(t('problem:report'));
  await phone.shoot('receipt-end');
  await phone.tap(t('chat:title'));
  await phone.shootAt(t('chat:readOnly'), 'chat-closed');
  await phone.back();
  await phone.back();

  const dinner = await order('placed');
  await phone.tap(t('tracking:history.follow'));
  await act(owner, 'rejectOrder', dinner, { reason: 'Se nos terminó el pastor, una disculpa.' });
  await phone.shootAt(t('tracking:outcome.rejected'), 'rejected');
}
