import { act, addProduct } from '../../support/orders';

const addCheese = shop =>
  addProduct(shop, { name: 'Quesillo', priceCents: 18_550, soldBy: 'weight', stepGrams: 250 });

export async function captureWeight({ openPhone, owner, customer, shop, t }) {
  await addCheese(shop);
  const ownerPhone = await openPhone(owner);
  await ownerPhone.openTab('MenuEditor');
  await ownerPhone.fillField(t('catalog:menu.search'), 'Quesillo');
  await ownerPhone.tapControl('Quesillo');
  await ownerPhone.scrollToControl('250 g');
  await ownerPhone.captureScreen('product');

  const phone = await openPhone(customer);
  await phone.page.getByRole('searchbox').fill('Quesillo');
  await phone.tapControl('Quesillo, $185.50/kg');
  await phone.captureAfterText(t('weight:promise'), 'item');
  await phone.tapModalControl('1 kg');
  await phone.tapModalControl(t('more', { label: t('weight:weight') }));
  await phone.closeModal(t('shopping:product.addToCart'));
  await phone.page.mouse.move(180, 400);
  await phone.page.mouse.wheel(0, 700);
  await phone.scrollToControl(t('more', { label: 'Quesillo' }));
  await phone.captureScreen('tile');
  await phone.tapControl(t('shopping:cart.see'));
  await phone.captureAfterText(t('shopping:cart.title'), 'cart');
}

export async function captureAmendments({ openPhone, owner, customer, shop, createOrder, t }) {
  const lines = [
    { product: shop.getProduct('Tacos al pastor'), qty: 4, note: 'Sin cebolla' },
    { product: await addCheese(shop), grams: 500 },
    { product: shop.getProduct('Café de olla') },
  ];
  const order = await createOrder('preparing', { lines });
  const ownerPhone = await openPhone(owner);
  await ownerPhone.tapControl(t('kitchen:stage.preparing'));
  await ownerPhone.tapControl(t('amend:line.weigh', { name: 'Quesillo' }));
  await ownerPhone.fillField(t('amend:sheet.grams'), '430');
  await ownerPhone.captureScreen('weight');
  await ownerPhone.closeModal(t('amend:sheet.save'));
  await act(owner, 'amendOrder', order, { items: [{ id: order.items[0].id, qty: 0 }] });
  await ownerPhone.tapControl(t('amend:start'));
  await ownerPhone.captureAfterText(t('amend:line.state.removed'), 'editing');
  await ownerPhone.tapControl(t('amend:line.edit', { name: 'Café de olla' }));
  await ownerPhone.captureAfterText(t('amend:sheet.removal'), 'remove');
  await ownerPhone.tapModalControl(t('amend:sheet.mode.replace'));
  await ownerPhone.captureAfterText('Tamal de rajas', 'search');
  await ownerPhone.tapModalControl('Tamal de rajas');
  await ownerPhone.captureAfterText(t('amend:replace.rule'), 'replacement');
  await ownerPhone.closeModal(t('amend:replace.send'));
  await ownerPhone.captureAfterText(t('amend:waiting'), 'waiting');

  const phone = await openPhone(customer);
  await phone.openTab('OrderHistory');
  await phone.tapControl(t('tracking:history.follow'));
  await phone.captureAfterText(t('amend:proposal.decline'), 'proposal');
  await phone.tapControl(t('amend:proposal.accept'));
  await phone.waitForText(t('amend:line.state.replaced'));
  await phone.scrollToControl(t('tracking:cancel.action'));
  await phone.captureScreen('withdrawal');
  await phone.page.getByText(t('amend:line.state.weighed')).scrollIntoViewIfNeeded();
  await phone.captureScreen('lines');
  await phone.captureModal(t('door:correction.action'), 'address-correction');
}
