import { chooseMenuFile } from '../../browser/support/menuEditor';
import { handOver } from '../../support/money';
import { act, customerWithAddress } from '../../support/orders';

export async function kitchen({ open, server, owner, customer, driver, order, t }) {
  const phone = await open(owner, { hold: ['listOrders'] });
  await phone.shootWaiting(phone.held, 'orders');
  await phone.shootAt(t('kitchen:empty.new.message'), 'empty');

  const lunch = await order('placed');
  const neighbour = await customerWithAddress(server, { name: 'Julián Vega' });
  await order('preparing', { customer: neighbour });
  await server.advance(95);
  const second = await order('placed', { customer: neighbour, paymentMethod: 'card' });
  await phone.shootAt(second.code, 'new');
  await phone.offline(() => phone.shoot('offline'));
  await phone.peek(t('kitchen:reject'), 'reject');
  await phone.tap(t('kitchen:otherMinutes'));
  await phone.shoot('other-minutes');

  await act(neighbour, 'cancelOrder', second);
  await act(owner, 'acceptOrder', lunch, { prepMinutes: 15 });
  await phone.tap(t('kitchen:stage.preparing'));
  await phone.shootAt(customer.name, 'preparing');
  await phone.peek(t('problem:report'), 'problem');
  await act(owner, 'readyOrder', lunch);
  await driver.moveTo();
  await act(driver, 'claimOrder', lunch);
  await phone.tap(t('kitchen:stage.ready'));
  await phone.shootAt(t('kitchen:driverComing'), 'ready');
  await phone.tap(t('kitchen:stage.new'));
  await phone.tap(t('kitchen:open'));
  await phone.shootAt(t('kitchen:empty.closed.message'), 'closed');
  await phone.tab('Account');
  await phone.shootAt(t('account:role.customer'), 'profile');
}

export async function menu({ open, owner, t }) {
  const phone = await open(owner, { hold: ['getMenu'] });
  await phone.tab('MenuEditor');
  await phone.shootWaiting(phone.held, 'editor');
  await phone.shootAt('Tacos al pastor', 'editor');
  await phone.tap(t('catalog:menu.sort'));
  await phone.shoot('sorting');
  await phone.tap(t('done'));
  await phone.peek(t('catalog:section.edit', { name: 'De la casa' }), 'section');
  await phone.tap('Burrito norteño');
  await phone.shootAt(t('catalog:product.edit'), 'product');
  await phone.scrollTo(t('catalog:options.add'));
  await phone.shoot('product-options');
  await phone.tap(t('catalog:remove.action'));
  await phone.shootAt(t('catalog:remove.product'), 'product-remove');
  await phone.leave(t('cancel'));
  await phone.leave();

  await phone.type(t('catalog:menu.search'), 'quesadilla');
  await phone.shootAt(t('catalog:menu.notFound'), 'search-empty');
  await phone.offline(async () => {
    await phone.tap(t('catalog:product.new'));
    await phone.shootAt(t('catalog:photo.invite'), 'product-new');
    await phone.pick(t('save'));
    await phone.shoot('product-wrong');
    await phone.pick(t('catalog:photo.camera'));
    await phone.control(t('catalog:photo.remove')).waitFor();
    await phone.type(t('catalog:product.name'), 'Quesadilla de flor');
    await phone.type(t('catalog:product.price'), '45');
    await phone.leave(t('save'));
    await phone.shootAt('Quesadilla de flor', 'offline');
  });

  await phone.tap(t('catalog:menu.more'));
  await phone.shootAt(t('catalog:import.pitch'), 'tools');
  await phone.leave(t('catalog:import.title'));
  await phone.shootAt(t('catalog:import.invite'), 'import');
  const rows = 'Nombre,Precio,Sección\nTacos al pastor,72,De la casa\nGringa,58,Tacos\n';
  await chooseMenuFile(phone.page, `${rows}Tlayuda,120,Antojitos\n`);
  await phone.shootAt('Tlayuda', 'import-preview');
  await chooseMenuFile(phone.page, `${rows}Memela,barata,Antojitos\n,35,Antojitos\n`);
  await phone.shootAt(t('catalog:import.fixFirst'), 'import-wrong');
}

export async function storeOffice({ open, owner, driver, shop, t }) {
  const phone = await open(owner, { hold: ['getPayouts'] });
  await phone.tab('Payouts');
  await phone.shootWaiting(phone.held, 'payouts');
  await phone.shootAt(t('money:payouts.sales'), 'payouts');
  await phone.page.getByText(t('money:period.dayEnds')).scrollIntoViewIfNeeded();
  await phone.shoot('payouts-end');
  await handOver(driver, shop, 15_000);
  await phone.tap(t('money:period.month'));
  await phone.scrollTo(t('money:handover.dispute'));
  await phone.shoot('handover');
  await phone.peek(t('money:handover.dispute'), 'handover-dispute');

  await phone.tab('Kitchen');
  await phone.tap(t('kitchen:settings'));
  await phone.shootAt(t('catalog:settings.category'), 'settings');
  await phone.scrollTo(t('catalog:pin.move'));
  await phone.shoot('settings-place');
  await phone.scrollTo(t('catalog:hours.day.tue'));
  await phone.shoot('settings-hours');
  await phone.peek(`${t('catalog:hours.day.mon')}:`, 'settings-range');
  await phone.scrollTo(t('catalog:settings.card'));
  await phone.shoot('settings-end');

  const held = await phone.hold('listStoreRatings');
  await phone.tap(t('catalog:ratings.title'));
  await phone.shootWaiting(held, 'ratings');
  await phone.shootAt(/^#\w{6}$/, 'ratings');
}
