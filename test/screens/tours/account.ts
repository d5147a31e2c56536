import { decideOnDriver } from '@huacal/server/drivers/profile';
import { decideOnStore } from '@huacal/server/stores/application';
import { eventually, signIn as signUp } from '../../support/client';
import { beside, saveCard } from '../../support/orders';
import { openStore } from '../../support/stores';

export async function signIn({ open, server, t }) {
  const phone = await open(null, { answers: { location: 'denied' } });
  await phone.shootAt(t('signIn:phone.lead'), 'phone');
  await phone.type(t('signIn:phone.label'), '951 12');
  await phone.tap(t('continue'));
  await phone.shoot('phone-wrong');

  const held = await phone.hold('getPrivacyNotice');
  await phone.tap(t('account:privacy'));
  await phone.shootWaiting(held, 'privacy');
  await phone.shootAt('Cooperativa Huacal', 'privacy');
  await phone.back();

  await phone.type(t('signIn:phone.label'), '951 123 4567');
  await phone.tap(t('continue'));
  await phone.shootAt(t('signIn:code.headline'), 'code');
  const code = await eventually(() => server.sms.read('+529511234567')[0]?.text.slice(0, 6));
  await phone.type(t('signIn:code.label'), code === '123456' ? '654321' : '123456');
  await phone.page.getByRole('alert').waitFor();
  await phone.shoot('code-wrong');
  await phone.type(t('signIn:code.label'), code);

  await phone.shootAt(t('signIn:name.headline'), 'name');
  await phone.type(t('signIn:name.email'), 'ana@');
  await phone.tap(t('continue'));
  await phone.shoot('name-wrong');
  await phone.type(t('signIn:name.name'), 'Ana Luisa');
  await phone.type(t('signIn:name.email'), '');
  await phone.tap(t('continue'));

  await phone.shootAt(t('shopping:location.denied'), 'home-without-location');
  await phone.set({ answers: {}, position: beside(server.ctx.town.center, 40_000) });
  await phone.tap(t('shopping:location.use'));
  await phone.shootAt(t('shopping:home.noStores'), 'home-empty');
  await phone.tab('OrderHistory');
  await phone.shootAt(t('tracking:history.emptyTitle'), 'orders-empty');
  await phone.tab('Account');
  await phone.tap(t('account:addresses'));
  await phone.shootAt(t('map:book.emptyTitle'), 'addresses-empty');
}

export async function profile({ open, customer, order, t }) {
  const phone = await open(customer);
  await phone.tab('Account');
  await phone.shootAt(customer.name, 'profile');
  await phone.tap(t('account:details.title'));
  await phone.shoot('details');
  await phone.type(t('signIn:name.name'), 'Lucy');
  await phone.peek(t('back'), 'discard', t('discard.confirm'));

  await phone.tap(t('account:addresses'));
  await phone.shootAt(t('map:book.add'), 'addresses');
  await phone.peek(t('map:book.delete', { label: 'Trabajo' }), 'address-delete', t('cancel'));
  await phone.tap(t('map:book.edit', { label: 'Casa' }));
  await phone.shootAt(t('map:editor.title'), 'address-edit');
  await phone.back();
  await phone.tap(t('map:book.add'));
  await phone.shootAt(t('map:editor.newTitle'), 'address-new');
  await phone.tap(t('map:editor.save'));
  await phone.shoot('address-wrong');
  await phone.back();
  await phone.back();

  const held = await phone.hold('getCard');
  await phone.tap(t('account:card'));
  await phone.shootWaiting(held, 'card');
  await phone.shootAt(t('money:card.none.title'), 'card-empty');
  await phone.offline(() => saveCard(customer));
  await phone.shootAt(t('money:card.replace'), 'card');
  await phone.peek(t('money:card.remove'), 'card-remove', t('cancel'));
  await phone.back();

  await phone.tap(t('account:notices.title'));
  await phone.shootAt(t('account:notices.system'), 'notifications');
  await phone.back();
  await phone.peek(t('account:language'), 'language');
  await phone.scrollTo(t('account:signOut.action'));
  await phone.shoot('profile-end');
  await phone.peek(t('account:signOut.action'), 'sign-out', t('cancel'));
  await phone.peek(t('account:deletion.action'), 'deletion', t('cancel'));
  await order('placed');
  await phone.peek(t('account:deletion.action'), 'deletion-blocked');
}

export async function applications({ open, server, language, t }) {
  const { ctx } = server;
  const rider = await signUp(server, { name: 'Toño Pacheco', language });
  let phone = await open(rider);
  await phone.tab('Account');
  await phone.tap(t('account:apply.store.invite'));
  await phone.shootAt(t('catalog:settings.category'), 'store-form');
  await phone.peek(t('catalog:pin.place'), 'store-pin');
  await phone.tap(t('catalog:apply.send'));
  await phone.shootAt(t('catalog:pin.missing'), 'store-form-wrong');
  await phone.back();

  await phone.tap(t('account:apply.driver.invite'));
  await phone.shootAt(t('catalog:apply.driver.question'), 'driver-form');
  await phone.tap(t('catalog:apply.send'));
  await phone.shootAt(t('catalog:apply.pending'), 'driver-pending');
  const decide = (...verdict) =>
    ctx.db.transaction(tx => decideOnDriver(ctx, tx, rider.id, ...verdict));
  await decide('refused', 'Falta que traigas tu licencia');
  await phone.shootAt(t('catalog:apply.correct'), 'driver-refused');
  await phone.tap(t('catalog:apply.send'));
  await phone.see(t('catalog:apply.pending'));
  await decide('approved');
  await phone.shootAt(t('catalog:apply.approved'), 'driver-approved');
  await phone.tap(t('catalog:apply.driver.start'));
  await phone.tab('Earnings');
  await phone.shootAt(t('money:earnings.none.today'), 'earnings-empty');

  const owner = await signUp(server, { name: 'Chela Morales', language });
  const form = { owner, name: 'Tortillería Chela', products: [], approved: false };
  const { store } = await openStore(server, form);
  phone = await open(owner);
  await phone.tab('Account');
  await phone.scrollTo(t('account:apply.store.mine'));
  await phone.shoot('profile-pending');
  await phone.tap(t('account:apply.store.mine'));
  await phone.shootAt(t('catalog:apply.pending'), 'store-pending');
  await phone.tap(t('catalog:apply.store.buildMenu'));
  await phone.shootAt(t('catalog:menu.empty'), 'menu-empty');
  await phone.back();
  await decideOnStore(ctx, store.id, { approval: 'approved' });
  await phone.shootAt(t('catalog:apply.approved'), 'store-approved');
  await phone.tap(t('catalog:apply.store.start'));
  await phone.tab('Payouts');
  await phone.shootAt(t('money:payouts.none'), 'payouts-empty');
  await phone.tab('MenuEditor');
  await phone.tap(t('catalog:menu.more'));
  await phone.tap(t('catalog:ratings.title'));
  await phone.shootAt(t('catalog:ratings.empty'), 'ratings-empty');
}
