import { decideOnDriver } from '@huacal/server/accounts/driverApproval';
import { decideOnStore } from '@huacal/server/accounts/storeApproval';
import { eventually, signIn } from '../../support/client';
import { beside, saveCard } from '../../support/orders';
import { openStore } from '../../support/stores';

export async function captureSignIn({ openPhone, server, t }) {
  const phone = await openPhone(null, { answers: { location: 'denied' } });
  await phone.captureAfterText(t('signIn:phone.lead'), 'phone');
  await phone.fillField(t('signIn:phone.label'), '951 12');
  await phone.tapControl(t('continue'));
  await phone.captureScreen('phone-invalid');

  const pausedRequests = await phone.pauseRequests('getPrivacyNotice');
  await phone.tapControl(t('account:privacy'));
  await phone.captureLoadStates(pausedRequests, 'privacy');
  await phone.captureAfterText('Cooperativa Huacal', 'privacy');
  await phone.goBack();

  await phone.fillField(t('signIn:phone.label'), '951 123 4567');
  await phone.tapControl(t('continue'));
  await phone.captureAfterText(t('signIn:code.headline'), 'code');
  const code = await eventually(() => server.sms.read('+529511234567')[0]?.text.slice(0, 6));
  await phone.fillField(t('signIn:code.label'), code === '123456' ? '654321' : '123456');
  await phone.page.getByRole('alert').waitFor();
  await phone.captureScreen('code-invalid');
  await phone.fillField(t('signIn:code.label'), code);

  await phone.captureAfterText(t('signIn:name.headline'), 'name');
  await phone.fillField(t('signIn:name.email'), 'ana@');
  await phone.tapControl(t('continue'));
  await phone.captureScreen('name-invalid');
  await phone.fillField(t('signIn:name.name'), 'Ana Luisa');
  await phone.fillField(t('signIn:name.email'), '');
  await phone.tapControl(t('continue'));

  await phone.captureAfterText(t('shopping:location.denied'), 'home-without-location');
  await phone.page.set({ answers: {}, position: beside(server.ctx.town.center, 40_000) });
  await phone.tapControl(t('shopping:location.use'));
  await phone.captureAfterText(t('shopping:home.noStores'), 'home-empty');
  await phone.openTab('OrderHistory');
  await phone.captureAfterText(t('tracking:history.emptyTitle'), 'orders-empty');
  await phone.openTab('Account');
  await phone.tapControl(t('account:addresses'));
  await phone.captureAfterText(t('map:book.emptyTitle'), 'addresses-empty');
}

export async function captureProfile({ openPhone, customer, createOrder, t }) {
  const phone = await openPhone(customer, { pausedRoutes: ['getMe'] });
  await phone.captureAfterText('Huacal', 'splash');
  phone.pausedRequests.failRequests();
  await phone.captureAfterText(t('retry'), 'splash-error');
  phone.pausedRequests.resumeRequests();
  await phone.page.reload();
  await phone.openTab('Account');
  await phone.captureAfterText(customer.name, 'profile');
  await phone.tapControl(t('account:details.title'));
  await phone.captureScreen('details');
  await phone.fillField(t('signIn:name.name'), 'Lucy');
  await phone.captureModal(t('back'), 'discard', t('discard.confirm'));

  await phone.tapControl(t('account:addresses'));
  await phone.captureAfterText(t('map:book.add'), 'addresses');
  await phone.captureModal(
    t('map:book.delete', { label: 'Trabajo' }),
    'address-delete',
    t('cancel'),
  );
  await phone.tapControl(t('map:book.edit', { label: 'Casa' }));
  await phone.captureAfterText(t('map:editor.title'), 'address-edit');
  await phone.goBack();
  await phone.tapControl(t('map:book.add'));
  await phone.captureAfterText(t('map:editor.newTitle'), 'address-new');
  await phone.tapControl(t('map:editor.save'));
  await phone.captureScreen('address-invalid');
  await phone.goBack();
  await phone.goBack();

  const pausedRequests = await phone.pauseRequests('getCard');
  await phone.tapControl(t('account:card'));
  await phone.captureLoadStates(pausedRequests, 'card');
  await phone.captureAfterText(t('money:card.none.title'), 'card-empty');
  await phone.runOffline(() => saveCard(customer));
  await phone.captureAfterText(t('money:card.replace'), 'card');
  await phone.captureModal(t('money:card.remove'), 'card-remove', t('cancel'));
  await phone.goBack();

  await phone.tapControl(t('account:notices.title'));
  await phone.captureAfterText(t('account:notices.system'), 'notifications');
  await phone.goBack();
  await phone.captureModal(t('account:language'), 'language');
  await phone.scrollToControl(t('account:signOut.action'));
  await phone.captureScreen('profile-end');
  await phone.captureModal(t('account:signOut.action'), 'sign-out', t('cancel'));
  await phone.captureModal(t('account:deletion.action'), 'deletion', t('cancel'));
  await createOrder('placed');
  await phone.captureModal(t('account:deletion.action'), 'deletion-blocked');
}

export async function captureApplications({ openPhone, server, language, t }) {
  const { ctx } = server;
  const applicant = await signIn(server, { name: 'Toño Pacheco', language });
  let phone = await openPhone(applicant);
  await phone.openTab('Account');
  await phone.tapControl(t('account:apply.store.invite'));
  await phone.captureAfterText(t('catalog:settings.category'), 'store-form');
  await phone.captureModal(t('catalog:pin.place'), 'store-pin');
  await phone.tapControl(t('catalog:apply.send'));
  await phone.captureAfterText(t('catalog:pin.missing'), 'store-form-invalid');
  await phone.goBack();

  await phone.tapControl(t('account:apply.driver.invite'));
  await phone.captureAfterText(t('catalog:apply.driver.question'), 'driver-form');
  await phone.fillField(t('identity:legalName'), 'Antonio Pacheco Ruiz');
  await phone.tapControl(t('catalog:apply.send'));
  await phone.captureAfterText(t('catalog:apply.pending'), 'driver-pending');
  const decideApplication = (...decision) =>
    ctx.db.transaction(tx => decideOnDriver(ctx, tx, applicant.id, ...decision));
  await decideApplication('refused', 'Falta que traigas tu licencia');
  await phone.captureAfterText(t('catalog:apply.correct'), 'driver-refused');
  await phone.tapControl(t('catalog:apply.send'));
  await phone.waitForText(t('catalog:apply.pending'));
  await decideApplication('approved');
  await phone.captureAfterText(t('catalog:apply.approved'), 'driver-approved');
  await phone.tapControl(t('catalog:apply.driver.start'));
  await phone.openTab('Earnings');
  await phone.captureAfterText(t('money:earnings.none.today'), 'earnings-empty');

  const owner = await signIn(server, { name: 'Chela Morales', language });
  const form = { owner, name: 'Tortillería Chela', products: [], approved: false };
  const { store } = await openStore(server, form);
  phone = await openPhone(owner);
  await phone.openTab('Account');
  await phone.scrollToControl(t('account:apply.store.mine'));
  await phone.captureScreen('profile-pending');
  await phone.captureModal(t('catalog:withdrawal.action'), 'withdrawal', t('cancel'));
  await phone.tapControl(t('account:apply.store.mine'));
  await phone.captureAfterText(t('catalog:apply.pending'), 'store-pending');
  await phone.tapControl(t('catalog:apply.store.buildMenu'));
  await phone.captureAfterText(t('catalog:menu.empty'), 'menu-empty');
  await phone.goBack();
  await ctx.db.transaction(tx => decideOnStore(ctx, tx, store.id, { approval: 'approved' }));
  await phone.captureAfterText(t('catalog:apply.approved'), 'store-approved');
  await phone.tapControl(t('catalog:apply.store.start'));
  await phone.openTab('Payouts');
  await phone.captureAfterText(t('money:payouts.none'), 'payouts-empty');
  await phone.openTab('MenuEditor');
  await phone.tapControl(t('catalog:menu.more'));
  await phone.tapControl(t('catalog:ratings.title'));
  await phone.captureAfterText(t('catalog:ratings.empty'), 'ratings-empty');
}
