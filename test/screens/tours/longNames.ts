import { LOCATED } from '../../browser/support/delivery';
import { handOver } from '../../support/money';
import { act } from '../../support/orders';

const STORE = 'Antojitos y Tlayudas de la Abuela Concepción del Barrio Alto';
const DISH = 'Tlayuda especial de la casa con tasajo, cecina enchilada, chorizo y doble quesillo';
const NOTE =
  'Sin cebolla ni cilantro, la salsa aparte y bien doradita. Es para una fiesta de niños.';

/** Names near their limits and sums in the thousands, on the screens that show them. */
export async function longNames({ open, customer, owner, driver, shop, order, say, t }) {
  await customer.call('updateMe', { body: { name: 'María Guadalupe Hernández Villavicencio' } });
  await driver.call('updateMe', { body: { name: 'Maximiliano de la Santa Cruz Bustamante' } });
  await customer.call('updateAddress', {
    params: { id: customer.address.id },
    body: {
      ...customer.address,
      label: 'Casa de mi abuelita Concepción',
      text: 'Prolongación de Miguel Hidalgo y Costilla 1214, interior 12, Fraccionamiento Los Laureles',
      reference:
        'Portón verde de dos hojas, pasando la tortillería y antes de la cancha. Hay un perro.',
    },
  });
  await shop.update({ name: STORE, deliveryFeeCents: 12_550, minOrderCents: 100_000 });
  const dish = await shop.updateProduct('Tacos al pastor', {
    name: DISH,
    description: NOTE,
    priceCents: 125_050,
  });
  const feast = await order('placed', {
    shop: { ...shop, store: await owner.call('getOwnStore') },
    lines: [{ product: dish, qty: 12, note: NOTE }],
    paymentMethod: 'card',
    tipCents: 100_000,
  });

  let phone = await open(owner);
  await phone.shootAt(feast.code, 'new-order');
  await act(owner, 'acceptOrder', feast, { prepMinutes: 10 });
  await act(owner, 'readyOrder', feast);
  await phone.tab('MenuEditor');
  await phone.shootAt('Tamal de rajas', 'menu');
  await handOver(driver, shop, 15_000);
  await phone.tab('Payouts');
  await phone.shootAt(t('money:handover.dispute'), 'payouts');

  await driver.moveTo();
  phone = await open(driver, { ...LOCATED, position: driver.position });
  await phone.shootAt(feast.code, 'offer');
  await phone.tap(t('driver:accept'));
  await phone.shootAt(t('driver:delivery.next.store'), 'to-store');
  await phone.tap(t('driver:delivery.pickUp'));
  await phone.shootAt(t('driver:delivery.next.customer'), 'to-customer');
  await phone.tab('Earnings');
  await phone.scrollTo(t('money:cash.handOverTo', { store: STORE }));
  await phone.shoot('earnings');

  phone = await open(owner);
  await phone.tap(t('kitchen:stage.ready'));
  await phone.shootAt(t('kitchen:driverCarrying'), 'on-the-way');

  phone = await open(customer);
  await phone.scrollTo(STORE);
  await phone.shoot('home');
  await phone.tap(STORE);
  await phone.shootAt(DISH, 'store');
  await phone.peek(DISH, 'item', t('shopping:product.addToBasket'));
  await phone.shoot('store-with-cart');
  await phone.tap(t('shopping:basket.see'));
  await phone.shootAt(t('shopping:basket.addMore'), 'cart');
  await phone.tap(t('continue'));
  await phone.shootAt(t('shopping:checkout.method'), 'checkout');
  await phone.page.reload();
  await phone.tab('OrderHistory');
  await phone.shootAt(feast.code, 'orders');
  await driver.moveTo();
  await say(owner, feast, NOTE);
  await say(driver, feast, 'Voy en camino');
  await phone.tap(t('tracking:history.follow'));
  await phone.shootAt(t('tracking:driver.motorbike'), 'tracking');
  await phone.tap(t('chat:title'));
  await phone.shootAt('Voy en camino', 'chat');
  await phone.back();
  await act(driver, 'deliverOrder', feast, {});
  await phone.shootAt(t('tracking:rate.word.none'), 'rate');
  await phone.leave(t('notNow'));
  await phone.shoot('delivered');
  await phone.tap(t('tracking:receipt.view'));
  await phone.shootAt(t('shopping:again.label'), 'receipt');
}
