import { randomUUID } from 'node:crypto';
import { newPhone, signIn } from '../../support/client';
import { inviteStaff } from '../../support/staff';

export async function captureStaff({
  openPhone,
  server,
  language,
  owner,
  driver,
  shop,
  createOrder,
  t,
}) {
  const store = { owner, params: { id: shop.store.id } };
  const cook = await inviteStaff(store, await signIn(server, { name: 'Chuy Mendoza', language }));
  await inviteStaff(store, { phone: newPhone() });
  await createOrder('delivered');
  await driver.call('recordHandover', {
    params: { id: randomUUID() },
    body: { storeId: shop.store.id, amountCents: 5000 },
  });

  let phone = await openPhone(cook);
  await phone.openTab('Account');
  await phone.captureAfterText(t('staff:invitation.message'), 'invitation');
  await phone.tapControl(t('staff:invitation.accept'));
  await phone.getControl(t('staff:cash.title')).waitFor();
  await phone.captureAfterText(t('kitchen:empty.new.message'), 'dashboard');
  await phone.openTab('MenuEditor');
  await phone.captureAfterText(shop.products[0].name, 'menu');
  await phone.tapControl(t('staff:cash.title'));
  await phone.captureAfterText(t('money:handover.confirm'), 'cash');
  await phone.openTab('Account');
  await phone.captureModal(t('staff:leave.action'), 'leave', t('cancel'));

  phone = await openPhone(owner);
  await phone.openTab('Account');
  const pausedRequests = await phone.pauseRequests('listStaff');
  await phone.tapControl(t('staff:title'));
  await phone.captureLoadStates(pausedRequests, 'list');
  await phone.captureAfterText(cook.name, 'list');
  await phone.captureModal(t('staff:invite.action'), 'invite');
  await phone.captureModal(t('staff:remove.action', { name: cook.name }), 'remove', t('cancel'));
}
