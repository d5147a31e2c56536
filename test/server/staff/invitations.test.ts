import { afterAll, beforeAll, expect, test } from 'vitest';
import { newPhone, refusalOf, signIn } from '../../support/client';
import { onlineDriver } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { acceptInvitation, addStaff, inviteStaff, removeStaff } from '../../support/staff';
import { openStore, storeApplication } from '../../support/stores';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const createStore = overrides => openStore(server, { products: [], ...overrides });
const listStaff = async ({ owner, params }) => (await owner.call('listStaff', { params })).items;
const getErrorCode = async request => (await refusalOf(request)).code;

test('an invitation sends no SMS, and looks the same with or without an account', async () => {
  const store = await createStore();
  for (const { phone } of [await signIn(server), { phone: newPhone() }]) {
    const smsCount = server.sms.read(phone).length;
    const { staffId } = await inviteStaff(store, { phone });
    await server.advance(120);
    expect(await listStaff(store)).toContainEqual({
      id: staffId,
      phone,
      hasAccepted: false,
      name: null,
    });
    expect(server.sms.read(phone)).toHaveLength(smsCount);
  }
});

test('someone who signs up after the invitation accepts it, and the owner sees their name', async () => {
  const store = await createStore();
  const { phone, staffId } = await inviteStaff(store, { phone: newPhone() });
  const invitee = { ...(await signIn(server, { phone, name: 'Chuy' })), staffId };
  expect((await invitee.call('getMe')).invitations).toEqual([
    { id: staffId, storeName: store.store.name },
  ]);

  await Promise.all([acceptInvitation(invitee), acceptInvitation(invitee)]);
  expect(await invitee.call('getMe')).toMatchObject({
    roles: ['customer', 'store'],
    store: null,
    workplace: { id: store.store.id },
    invitations: [],
  });
  expect(await listStaff(store)).toMatchObject([{ hasAccepted: true, name: 'Chuy' }]);
});

test('two ways of typing a number make one invitation', async () => {
  const store = await createStore();
  await inviteStaff(store, { phone: '(951) 100-2030' });
  await inviteStaff(store, { phone: '044 951 100 2030' });
  expect(await listStaff(store)).toMatchObject([{ phone: '+529511002030' }]);
});

test('declining hides the invitation and reveals nothing to the store', async () => {
  const store = await createStore();
  const invitee = await inviteStaff(store, await signIn(server));
  const listBefore = await listStaff(store);
  await invitee.call('declineInvitation', { params: { id: invitee.staffId } });
  expect((await invitee.call('getMe')).invitations).toEqual([]);
  expect(await listStaff(store)).toEqual(listBefore);
});

test('of 11 concurrent invitations, one is refused', async () => {
  const store = await createStore();
  const results = await Promise.allSettled(
    Array.from({ length: 11 }, () => inviteStaff(store, { phone: newPhone() })),
  );
  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['too_many_staff']);
});

test('an unapproved store cannot invite', async () => {
  const store = await createStore({ approved: false });
  expect(await getErrorCode(inviteStaff(store, { phone: newPhone() }))).toBe(
    'staff_needs_approval',
  );
});

test('an owner cannot invite their own number', async () => {
  const store = await createStore();
  expect(await getErrorCode(inviteStaff(store, store.owner))).toBe('own_number');
});

test.each([
  ['a driver', () => onlineDriver(server)],
  ['an owner', async () => (await createStore()).owner],
  ["another store's staff", async () => addStaff(server, await createStore())],
])('%s cannot accept', async (_description, createPerson) => {
  const invitee = await inviteStaff(await createStore(), await createPerson());
  expect(await getErrorCode(acceptInvitation(invitee))).toBe('cannot_join_staff');
});

test('a cancelled invitation cannot be accepted', async () => {
  const store = await createStore();
  const invitee = await inviteStaff(store, await signIn(server));
  await removeStaff(store, invitee);
  expect(await getErrorCode(acceptInvitation(invitee))).toBe('invitation_gone');
});

test('after 7 days an invitation expires and a member stays', async () => {
  const store = await createStore();
  const member = await addStaff(server, store);
  await inviteStaff(store, { phone: newPhone() });
  await server.advance(7 * 86_400);
  expect(await listStaff(store)).toMatchObject([{ id: member.staffId }]);
});

test('staff can apply as a store or driver only after leaving', async () => {
  const member = await addStaff(server, await createStore());
  const applyAsDriver = () => member.call('applyAsDriver', { body: { vehicle: 'bike' } });
  expect(await getErrorCode(applyAsDriver())).toBe('staff_cannot_apply');
  expect(await getErrorCode(member.call('applyAsStore', { body: storeApplication(server) }))).toBe(
    'staff_cannot_apply',
  );

  await member.call('leaveWorkplace');
  await applyAsDriver();
  expect((await member.call('getMe')).roles).toEqual(['customer', 'driver']);
});
