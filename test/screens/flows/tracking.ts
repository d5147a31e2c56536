import { act, beside } from '../../support/orders';

export async function captureTracking({
  openPhone,
  server,
  customer,
  owner,
  driver,
  shop,
  createOrder,
  sendMessage,
  t,
}) {
  const order = await createOrder('placed');
  const phone = await openPhone(customer, { pausedRoutes: ['listOrders'] });
  await phone.openTab('OrderHistory');
  await phone.captureLoadStates(phone.pausedRequests, 'orders');
  await phone.captureAfterText(t('tracking:receipt.view'), 'orders');
  await phone.tapControl(t('tracking:history.follow'));
  await phone.captureAfterText(t('tracking:waiting.title'), 'placed');
  await phone.captureModal(t('tracking:cancel.action'), 'cancel', t('tracking:cancel.keep'));

  await server.advance(90);
  await act(owner, 'acceptOrder', order, { prepMinutes: 15 });
  await phone.captureAfterText(t('tracking:eta.noDriver'), 'preparing');
  await phone.tapControl(t('chat:title'));
  await phone.captureAfterText(t('chat:empty.title'), 'chat-empty');
  await driver.moveTo();
  await act(driver, 'claimOrder', order);
  await sendMessage(owner, order, '¿Salsa verde o roja?');
  await sendMessage(customer, order, 'De las dos, por favor.');
  await sendMessage(driver, order, 'Ya estoy en la tienda');
  await phone.captureAfterText('Ya estoy en la tienda', 'chat');
  await phone.runOffline(async () => {
    await phone.fillField(t('chat:field'), 'Gracias, aquí te espero');
    await phone.tapControl(t('chat:send'));
    await phone.captureAfterText(t('chat:waiting'), 'chat-offline');
  });
  await phone.goBack();

  for (const step of ['readyOrder', 'pickUpOrder']) {
    await server.advance(180);
    await driver.moveTo();
    await act(step === 'readyOrder' ? owner : driver, step, order);
  }
  await driver.moveTo(beside(shop.store, 120, -225));
  await phone.captureAfterText(t('tracking:eta.live'), 'on-the-way');
  await phone.runOffline(async () => {
    await phone.page
      .getByText(t('tracking:eta.live'), { exact: true })
      .waitFor({ state: 'detached' });
    await phone.captureScreen('offline');
  });
  const call = await act(driver, 'startCall', order, { to: 'customer' });
  await phone.captureAfterText(t('call:status.incoming'), 'call-incoming');
  await act(driver, 'endCall', call, {});
  await phone.page.getByRole('dialog').waitFor({ state: 'detached' });
  await driver.moveTo(beside(customer.address, 10));
  await act(driver, 'reportNobodyAtDoor', order);
  await phone.captureAfterText(t('tracking:door.title'), 'at-the-door');
  await phone.tapControl(t('tracking:door.answer'));
  await phone.scrollToControl(t('problem:report'));
  await phone.captureScreen('details');
  await phone.captureModal(t('problem:report'), 'problem');

  await act(driver, 'deliverOrder', order, { cashCollectedCents: order.totalCents });
  await phone.waitForText(t('tracking:rate.word.none'));
  await phone.tapControl(t('tracking:rate.stars', { count: 5 }));
  await phone.captureScreen('rate');
  await phone.closeModal(t('tracking:rate.send'));
  await phone.tapControl(t('tracking:receipt.view'));
  await phone.captureAfterText(t('shopping:again.label'), 'receipt');
  await phone.scrollToControl(t('problem:report'));
  await phone.captureScreen('receipt-end');
  await phone.tapControl(t('chat:title'));
  await phone.captureAfterText(t('chat:readOnly'), 'chat-closed');
  await phone.goBack();
  await phone.goBack();

  const rejectedOrder = await createOrder('placed');
  await phone.tapControl(t('tracking:history.follow'));
  await act(owner, 'rejectOrder', rejectedOrder, {
    reason: 'Se nos terminó el pastor, una disculpa.',
  });
  await phone.captureAfterText(t('tracking:outcome.rejected'), 'rejected');
}
