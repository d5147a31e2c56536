import { LOCATED } from '../../browser/support/delivery';
import { handOver } from '../../support/money';
import { act } from '../../support/orders';

const STORE = 'Antojitos y Tlayudas de la Abuela Concepción del Barrio Alto';
const DISH = 'Tlayuda especial de la casa con tasajo, cecina enchilada, chorizo y doble quesillo';
const NOTE =
  'Sin cebolla ni cilantro, la salsa aparte y bien doradita. Es para una fiesta de niños.';

/** Captures the screens with names near their length limits and amounts above $1,000. */
export async function captureLongNames({
  openPhone,
  customer,
  owner,
  driver,
  shop,
  createOrder,
  sendMessage,
  t,
}) {
  await customer.call('updateMe', { body: { name: 'María Guadalupe Hernández Villavicencio' } });
  await driver.call('updateMe', { body: { name: 'Maximiliano de la Santa Cruz Bustamante' } });
  await customer.call('addAddress', {
    body: {
      ...customer.address,
      label: 'Casa de mi abuelita Concepción',
      text: 'Prolongación de Miguel Hidalgo y Costilla 1214, interior 12, Fraccionamiento Los Laureles',
      reference:
        'Portón verde de dos hojas, pasando la tortillería y antes de la cancha. Hay un perro.',
    },
  });
  await shop.updateStore({ name: STORE, deliveryFeeCents: 12_550, minOrderCents: 100_000 });
  const dish = await shop.updateProduct('Tacos al pastor', {
    name: DISH,
    description: NOTE,
    priceCents: 125_050,
  });
  const order = await createOrder('placed', {
    shop: { ...shop, store: await owner.call('getOwnStore') },
    lines: [{ product: dish, qty: 12, note: NOTE }],
    paymentMethod: 'card',
    tipCents: 100_000,
  });

  let phone = await openPhone(owner);
  await phone.captureAfterText(order.code, 'new-order');
  await act(owner, 'acceptOrder', order, { prepMinutes: 10 });
  await act(owner, 'readyOrder', order);
  await phone.openTab('MenuEditor');
  await phone.captureAfterText('Tamal de rajas', 'menu');
  await handOver(driver, shop, 15_000);
  await phone.openTab('Payouts');
  await phone.captureAfterText(t('money:handover.dispute'), 'payouts');

  await driver.moveTo();
  phone = await openPhone(driver, { ...LOCATED, position: driver.position });
  await phone.captureAfterText(STORE, 'offer');
  await phone.tapControl(t('driver:accept'));
  await phone.captureAfterText(t('driver:delivery.next.store'), 'to-store');
  await phone.tapControl(t('driver:delivery.pickUp'));
  await phone.captureAfterText(t('driver:delivery.next.customer'), 'to-customer');
  await phone.openTab('Earnings');
  await phone.scrollToControl(t('money:cash.handOverTo', { store: STORE }));
  await phone.captureScreen('earnings');

  phone = await openPhone(owner);
  await phone.tapControl(t('kitchen:stage.ready'));
  await phone.captureAfterText(t('kitchen:driverCarrying'), 'on-the-way');

  phone = await openPhone(customer);
  await phone.captureAfterText(STORE, 'home');
  await phone.tapControl(STORE);
  await phone.captureAfterText(DISH, 'store');
  await phone.captureModal(DISH, 'item', t('shopping:product.addToCart'));
  await phone.captureScreen('store-with-cart');
  await phone.tapControl(t('shopping:cart.see'));
  await phone.captureAfterText(t('shopping:cart.addMore'), 'cart');
  await phone.tapControl(t('continue'));
  await phone.captureAfterText(t('shopping:checkout.method'), 'checkout');
  await phone.page.reload();
  await phone.openTab('OrderHistory');
  await phone.captureAfterText(order.code, 'orders');
  await driver.moveTo();
  await sendMessage(owner, order, NOTE);
  await sendMessage(driver, order, 'Voy en camino');
  await phone.tapControl(t('tracking:history.follow'));
  await phone.captureAfterText(t('tracking:driver.motorbike'), 'tracking');
  await phone.tapControl(t('chat:title'));
  await phone.captureAfterText('Voy en camino', 'chat');
  await phone.goBack();
  await act(driver, 'deliverOrder', order, {});
  await phone.captureAfterText(t('tracking:rate.word.none'), 'rate');
  await phone.closeModal(t('notNow'));
  await phone.captureScreen('delivered');
  await phone.tapControl(t('tracking:receipt.view'));
  await phone.captureAfterText(t('shopping:again.label'), 'receipt');
}
