export async function capturePickup({ openPhone, owner, customer, shop, createOrder, t }) {
  await owner.call('updateStore', { params: { id: shop.store.id }, body: { allowsPickup: true } });
  await createOrder('ready');

  const phone = await openPhone(customer);
  await phone.captureAfterText(t('shopping:drivers.none.title'), 'no-drivers');
  await phone.openTab('OrderHistory');
  await phone.tapControl(t('tracking:history.follow'));
  await phone.captureAfterText(t('pickup:switch.banner'), 'offer');
  await phone.tapControl(t('pickup:switch.action'));
  await phone.captureAfterText(t('pickup:switch.confirm'), 'switch');
  await phone.closeModal(t('pickup:switch.confirm'));
  await phone.captureAfterText(t('pickup:tracking.ready'), 'ready');

  const ownerPhone = await openPhone(owner);
  await ownerPhone.tapControl(t('kitchen:stage.ready'));
  await ownerPhone.captureAfterText(t('pickup:store.customerComing'), 'store');
  await ownerPhone.captureModal(t('pickup:store.collected'), 'collected', t('cancel'));
}
