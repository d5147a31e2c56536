import { saveCard } from '../../support/orders';
import { PHARMACY, TAQUERIA } from '../demoUsers';

export async function captureShopping({ openPhone, customer, driver, pharmacy, t }) {
  await driver.moveTo();
  const phone = await openPhone(customer, { pausedRoutes: ['listStores'] });
  const addProduct = name => phone.tapControl(`${t('shopping:product.add')} ${name}`);
  await phone.captureLoadStates(phone.pausedRequests, 'home');
  await phone.captureAfterText(TAQUERIA, 'home');
  await phone.runOffline(() => phone.captureScreen('home-offline'));
  await phone.fillField(t('shopping:home.search'), 'sushi');
  await phone.captureAfterText(t('shopping:home.noMatch'), 'search-empty');
  await phone.fillField(t('shopping:home.search'), 'tacos');
  await phone.captureAfterText('Tacos al pastor', 'search');

  const pausedRequests = await phone.pauseRequests('getMenu');
  await phone.tapControl(TAQUERIA);
  await phone.captureLoadStates(pausedRequests, 'store');
  await addProduct('Tacos al pastor');
  await phone.tapControl(t('more', { label: 'Tacos al pastor' }));
  await addProduct('Tamal de rajas');
  await phone.scrollToControl(TAQUERIA);
  await phone.captureScreen('store');
  await phone.captureModal(TAQUERIA, 'store-hours');
  await phone.captureModal('Tamal de rajas', 'item');
  await phone.tapControl('Bebidas');
  await phone.captureAfterText('Agua fresca', 'store-scrolled');
  await phone.captureModal('Agua fresca', 'item-options');
  await phone.tapControl(t('shopping:store.search'));
  await phone.fillField(t('shopping:store.search'), 'torta');
  await phone.captureAfterText('Torta cubana', 'store-search');
  await phone.tapControl(t('cancel'));
  await phone.goBack();

  await pharmacy.updateStore({ isOpen: false });
  await phone.tapControl(t('clearSearch'));
  await phone.tapControl(t('category.pharmacy'));
  await phone.captureAfterText(PHARMACY, 'home-category');
  await phone.tapControl(PHARMACY);
  await phone.captureAfterText(t('shopping:store.closedNote'), 'store-closed');
  await addProduct(pharmacy.products[0].name);
  await phone.captureAfterText(t('shopping:clear.title'), 'clear-cart');
}

export async function captureCheckout({ openPhone, customer, driver, shop, t }) {
  await driver.moveTo();
  const phone = await openPhone(customer);
  const incrementQuantity = label => phone.tapControl(t('more', { label }));
  await phone.tapControl(TAQUERIA);
  await phone.tapControl(`${t('shopping:product.add')} Tacos al pastor`);
  await phone.tapControl(t('shopping:cart.see'));
  await phone.captureAfterText(t('shopping:cart.addMore'), 'cart-short');
  await phone.tapControl(t('continue'));
  await phone.captureAfterText(t('shopping:checkout.method'), 'short');
  await phone.goBack();
  await incrementQuantity('Tacos al pastor');
  await phone.tapControl(t('shopping:cart.addMore'));
  await phone.tapControl(`${t('shopping:product.add')} Tamal de rajas`);
  await incrementQuantity('Tamal de rajas');
  await phone.tapControl(t('shopping:cart.see'));
  await phone.captureAfterText(t('shopping:cart.addMore'), 'cart');

  await phone.tapControl(t('continue'));
  await phone.tapControl('$15');
  await phone.fillField(t('shopping:checkout.payWith'), '100');
  await phone.tapControl(t('shopping:checkout.place'));
  await phone.captureScreen('cash-too-little');
  await phone.tapControl('$500');
  await phone.scrollToControl(t('shopping:checkout.cash'));
  await phone.captureScreen('cash');
  await phone.runOffline(() => phone.captureScreen('offline'));
  await phone.tapControl(t('shopping:home.deliverTo', { label: 'Casa' }));
  await phone.captureAfterText(t('map:book.add'), 'address-choice');
  await phone.goBack();

  await phone.tapControl(t('shopping:checkout.card'));
  await phone.captureAfterText(t('money:card.add'), 'no-card');
  await phone.runOffline(() => saveCard(customer, 'noFunds'));
  await phone.captureAfterText(t('money:card.chargedOnDelivery'), 'card');
  const pausedRequests = await phone.pauseRequests('placeOrder');
  await phone.tapControl(t('shopping:checkout.place'));
  await phone.captureScreen('placing');
  pausedRequests.resumeRequests();
  await phone.captureAfterText(t('shopping:checkout.refused'), 'card-refused');

  await shop.updateProduct('Tacos al pastor', { priceCents: 7200 });
  await shop.updateProduct('Tamal de rajas', { available: false });
  await phone.runOffline(() => {});
  await phone.captureAfterText(t('shopping:checkout.changed'), 'changed');
  await phone.goBack();
  await phone.captureModal(t('shopping:cart.clear'), 'cart-clear', t('shopping:cart.clear'));
  await phone.captureAfterText(t('shopping:cart.empty'), 'cart-empty');
}
