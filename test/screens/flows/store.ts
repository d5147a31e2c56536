import { chooseMenuFile } from '../../browser/support/menuEditor';
import { handOver } from '../../support/money';
import { act, customerWithAddress } from '../../support/orders';

export async function captureKitchen({
  openPhone,
  server,
  owner,
  customer,
  driver,
  createOrder,
  t,
}) {
  const phone = await openPhone(owner, { pausedRoutes: ['listOrders'] });
  await phone.captureLoadStates(phone.pausedRequests, 'orders');
  await phone.captureAfterText(t('kitchen:empty.new.message'), 'empty');

  const order = await createOrder('placed');
  const otherCustomer = await customerWithAddress(server, { name: 'Julián Vega' });
  await createOrder('preparing', { customer: otherCustomer });
  await server.advance(95);
  const cardOrder = await createOrder('placed', { customer: otherCustomer, paymentMethod: 'card' });
  await phone.captureAfterText(cardOrder.code, 'new');
  await phone.runOffline(() => phone.captureScreen('offline'));
  await phone.captureModal(t('kitchen:reject'), 'reject');
  await phone.tapControl(t('kitchen:otherMinutes'));
  await phone.captureScreen('other-minutes');

  await act(otherCustomer, 'cancelOrder', cardOrder);
  await act(owner, 'acceptOrder', order, { prepMinutes: 15 });
  await phone.tapControl(t('kitchen:stage.preparing'));
  await phone.captureAfterText(customer.name, 'preparing');
  await phone.scrollToControl(t('amend:start'));
  await phone.captureScreen('preparing-actions');
  await phone.tapControl(t('problem:report'));
  await phone.tapModalControl(t('problem:reason.out_of_stock'));
  await phone.captureScreen('problem');
  await phone.closeModal();
  await act(owner, 'readyOrder', order);
  await driver.moveTo();
  await act(driver, 'claimOrder', order);
  await phone.tapControl(t('kitchen:stage.ready'));
  await phone.waitForText(t('kitchen:driverComing'));
  await phone.scrollToControl(t('problem:report'));
  await phone.captureScreen('ready');
  await phone.tapControl(t('kitchen:stage.new'));
  await phone.tapControl(t('kitchen:open'));
  await phone.captureAfterText(t('kitchen:empty.closed.message'), 'closed');
  await phone.openTab('Account');
  await phone.captureAfterText(t('account:role.customer'), 'profile');
}

export async function captureMenu({ openPhone, owner, t }) {
  const phone = await openPhone(owner, { pausedRoutes: ['getMenu'] });
  await phone.openTab('MenuEditor');
  await phone.captureLoadStates(phone.pausedRequests, 'editor');
  await phone.captureAfterText('Tacos al pastor', 'editor');
  await phone.tapControl(t('catalog:menu.sort'));
  await phone.captureScreen('sorting');
  await phone.tapControl(t('done'));
  await phone.captureModal(t('catalog:section.edit', { name: 'De la casa' }), 'section');
  await phone.tapControl('Burrito norteño');
  await phone.captureAfterText(t('catalog:product.edit'), 'product');
  await phone.scrollToControl(t('catalog:options.add'));
  await phone.captureScreen('product-options');
  await phone.tapControl(t('catalog:remove.action'));
  await phone.captureAfterText(t('catalog:remove.product'), 'product-remove');
  await phone.closeModal(t('cancel'));
  await phone.closeModal();

  await phone.fillField(t('catalog:menu.search'), 'quesadilla');
  await phone.captureAfterText(t('catalog:menu.notFound'), 'search-empty');
  await phone.runOffline(async () => {
    await phone.tapControl(t('catalog:product.new'));
    await phone.captureAfterText(t('catalog:photo.invite'), 'product-new');
    await phone.tapModalControl(t('save'));
    await phone.captureScreen('product-invalid');
    await phone.tapModalControl(t('catalog:photo.camera'));
    await phone.getControl(t('catalog:photo.remove')).waitFor();
    await phone.fillField(t('catalog:product.name'), 'Quesadilla de flor');
    await phone.fillField(t('catalog:product.price'), '45');
    await phone.closeModal(t('save'));
    await phone.captureAfterText('Quesadilla de flor', 'offline');
  });

  await phone.tapControl(t('catalog:menu.more'));
  await phone.captureAfterText(t('catalog:import.pitch'), 'tools');
  await phone.closeModal(t('catalog:import.title'));
  await phone.captureAfterText(t('catalog:import.invite'), 'import');
  const rows = 'Nombre,Precio,Sección\nTacos al pastor,72,De la casa\nGringa,58,Tacos\n';
  await chooseMenuFile(phone.page, `${rows}Tlayuda,120,Antojitos\n`);
  await phone.captureAfterText(t('catalog:import.added'), 'import-preview');
  await chooseMenuFile(phone.page, `${rows}Memela,barata,Antojitos\n,35,Antojitos\n`);
  await phone.captureAfterText(t('catalog:import.fixFirst'), 'import-invalid');
  await chooseMenuFile(phone.page, 'Producto,Precio chico,Precio grande\nPozole,80,120\n');
  await phone.captureAfterText(t('catalog:import.questions.price'), 'import-question');
}

export async function captureStoreManagement({ openPhone, owner, driver, shop, createOrder, t }) {
  await createOrder('delivered');
  await createOrder('delivered', { paymentMethod: 'card' });
  const phone = await openPhone(owner, { pausedRoutes: ['getPayouts'] });
  await phone.openTab('Payouts');
  await phone.captureLoadStates(phone.pausedRequests, 'payouts');
  await phone.captureAfterText(t('money:payouts.sales'), 'payouts');
  await phone.page.getByText(t('money:period.dayEnds')).scrollIntoViewIfNeeded();
  await phone.captureScreen('payouts-end');
  await handOver(driver, shop, 15_000);
  await phone.tapControl(t('money:period.month'));
  await phone.scrollToControl(t('money:handover.dispute'));
  await phone.captureScreen('handover');
  await phone.captureModal(t('money:handover.dispute'), 'handover-dispute');

  await phone.openTab('StoreDashboard');
  await phone.tapControl(t('kitchen:settings'));
  await phone.captureAfterText(t('catalog:settings.category'), 'settings');
  await phone.scrollToControl(t('catalog:pin.move'));
  await phone.captureScreen('settings-place');
  await phone.scrollToControl(t('shopping:weekday.tue'));
  await phone.captureScreen('settings-hours');
  await phone.captureModal(`${t('shopping:weekday.mon')}:`, 'settings-range');
  await phone.scrollToControl(t('catalog:settings.card'));
  await phone.captureScreen('settings-end');

  const pausedRequests = await phone.pauseRequests('listStoreRatings');
  await phone.tapControl(t('catalog:ratings.title'));
  await phone.captureLoadStates(pausedRequests, 'ratings');
  await phone.captureAfterText(/^#\w{6}$/, 'ratings');
}
