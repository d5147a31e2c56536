import { beforeAll, expect, test } from 'vitest';
import { refusalOf, signIn } from '../../support/client';
import { operator } from '../../support/operator';
import { startTestServer } from '../../support/server';
import { openStore, plainPicture } from '../../support/stores';

let server;
beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

const applyAsDriver = user => user.call('applyAsDriver', { body: { vehicle: 'bike' } });

async function expectWithdrawalRejected(user) {
  const expected = await user.call('getMe');
  const error = await refusalOf(user.call('withdrawApplication'));
  expect(error.code).toBe('application_not_withdrawable');
  expect(await user.call('getMe')).toEqual(expected);
}

test('a refused store applicant can apply as a driver after withdrawing', async () => {
  const { owner, store } = await openStore(server, { approved: false });
  await operator(server, 'refuse-store', store.id, '--reason', 'Falta el local');
  await owner.call('withdrawApplication');
  await applyAsDriver(owner);
  expect(await owner.call('getMe')).toMatchObject({ roles: ['customer', 'driver'], store: null });
});

test('a pending driver applicant can apply as a store after withdrawing', async () => {
  const user = await signIn(server);
  await applyAsDriver(user);
  await user.call('withdrawApplication');
  await openStore(server, { owner: user, approved: false });
  expect(await user.call('getMe')).toMatchObject({ roles: ['customer', 'store'], driver: null });
});

test('a repeated withdrawal succeeds', async () => {
  const { owner } = await openStore(server, { approved: false });
  await Promise.all([owner.call('withdrawApplication'), owner.call('withdrawApplication')]);
  expect((await owner.call('getMe')).roles).toEqual(['customer']);
});

test.each(['uploadProductPhoto', 'uploadStoreLogo'])(
  'a withdrawal deletes the file saved by %s',
  async route => {
    const { owner, store, products } = await openStore(server, { approved: false });
    const { photoUrl } = await owner.call(route, {
      params: { id: store.id, pid: products[0].id },
      file: await plainPicture().jpeg().toBuffer(),
    });
    await owner.call('withdrawApplication');
    expect((await fetch(server.url + photoUrl)).status).toBe(404);
  },
);

test('an approved store cannot withdraw', async () => {
  const { owner } = await openStore(server);
  await expectWithdrawalRejected(owner);
});

test('a suspended store cannot withdraw', async () => {
  const { owner, store } = await openStore(server);
  await operator(server, 'suspend-store', store.id, '--reason', 'Adeudo');
  await expectWithdrawalRejected(owner);
});

const postAdjustment = (party, id) =>
  operator(
    server,
    'adjust',
    '50',
    `--to=${party}`,
    `--${party}=${id}`,
    '--bearer=platform',
    '--reason=Bono',
  );

test('a pending store that has a ledger entry cannot withdraw', async () => {
  const { owner, store } = await openStore(server, { approved: false });
  await postAdjustment('store', store.id);
  await expectWithdrawalRejected(owner);
});

test('a pending driver who has a ledger entry cannot withdraw', async () => {
  const user = await signIn(server);
  await applyAsDriver(user);
  await postAdjustment('driver', user.id);
  await expectWithdrawalRejected(user);
});
