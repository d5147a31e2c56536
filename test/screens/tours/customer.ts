import { saveCard } from '../../support/orders';
import { PHARMACY, TAQUERIA } from '../cast';

export async function shopping({ open, customer, pharmacy, t }) {
  const phone = await open(customer, { hold: ['listStores'] });
  const add = name => phone.tap(`${t('shopping:product.add')} ${name}`);
  await phone.shootWaiting(phone.held, 'home');
  await phone.shootAt(TAQUERIA, 'home');
  await phone.offline(() => phone.shoot('home-offline'));
  await phone.type(t('shopping:home.search'), 'sushi');
  await phone.shootAt(t('shopping:home.noMatch'), 'search-empty');
  await phone.type(t('shopping:home.search'), 'tacos');
  await phone.shootAt('Tacos al pastor', 'search');

  const held = await phone.hold('getMenu');
  await phone.tap(TAQUERIA);
  await phone.shootWaiting(held, 'store');
  await add('Tacos al pastor');
  await phone.tap(t('more', { label: 'Tacos al pastor' }));
  await add('Tamal de rajas');
  await phone.scrollTo(TAQUERIA);
  await phone.shoot('store');
  await phone.peek(TAQUERIA, 'store-hours');
  await phone.peek('Tamal de rajas', 'item');
  await phone.tap('Bebidas');
  await phone.shootAt('Agua fresca', 'store-scrolled');
  await phone.peek('Agua fresca', 'item-options');
  await phone.tap(t('shopping:store.search'));
  await phone.type(t('shopping:store.search'), 'torta');
  await phone.shootAt('Torta cubana', 'store-search');
  await phone.tap(t('cancel'));
  await phone.back();

  await pharmacy.update({ isOpen: false });
  await phone.tap(t('clearSearch'));
  await phone.tap(t('category.pharmacy'));
  await phone.shootAt(PHARMACY, 'home-category');
  await phone.tap(PHARMACY);
  await phone.shootAt(t('shopping:store.closedNote'), 'store-closed');
  await add(pharmacy.products[0].name);
  await phone.shootAt(t('shopping:clear.title'), 'clear-cart');
}

export async function checkout({ open, customer, shop, t }) {
  const phone = await open(customer);
  const more = label => phone.tap(t('more', { label }));
  await phone.tap(TAQUERIA);
  await phone.tap(`${t('shopping:product.add')} Tacos al pastor`);
  await phone.tap(t('shopping:basket.see'));
  await phone.shootAt(t('shopping:basket.addMore'), 'cart-short');
  await phone.tap(t('continue'));
  await phone.shootAt(t('shopping:checkout.method'), 'short');
  await phone.back();
  await more('Tacos al pastor');
  await phone.tap(t('shopping:basket.addMore'));
  await phone.tap(`${t('shopping:product.add')} Tamal de rajas`);
  await more('Tamal de rajas');
  await phone.tap(t('shopping:basket.see'));
  await phone.shootAt(t('shopping:basket.addMore'), 'cart');

  await phone.tap(t('continue'));
  await phone.tap('$15');
  await phone.type(t('shopping:checkout.payWith'), '100');
  await phone.tap(t('shopping:checkout.place'));
  await phone.shoot('cash-too-little');
  await phone.tap('$500');
  await phone.scrollTo(t('shopping:checkout.cash'));
  await phone.shoot('cash');
  await phone.offline(() => phone.shoot('offline'));
  await phone.tap(t('shopping:home.deliverTo', { label: 'Casa' }));
  await phone.shootAt(t('map:book.add'), 'address-choice');
  await phone.back();

  await phone.tap(t('shopping:checkout.card'));
  await phone.shootAt(t('money:card.add'), 'no-card');
  await phone.offline(() => saveCard(customer, 'noFunds'));
  await phone.shootAt(t('money:card.chargedOnDelivery'), 'card');
  const held = await phone.hold('placeOrder');
  await phone.tap(t('shopping:checkout.place'));
  await phone.shoot('placing');
  held.release();
  await phone.shootAt(t('shopping:checkout.refused'), 'card-refused');

  await shop.updateProduct('Tacos al pastor', { priceCents: 7200 });
  await shop.updateProduct('Tamal de rajas', { available: false });
  await phone.offline(() => {});
  await phone.shootAt(t('shopping:checkout.changed'), 'changed');
  await phone.back();
  await phone.peek(t('shopping:basket.clear'), 'cart-clear', t('shopping:basket.clear'));
  await phone.shootAt(t('shopping:basket.empty'), 'cart-empty');
}
