import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { eventually, refusalOf, signIn } from '../../support/client';
import { operator, runCommand } from '../../support/operator';
import { act, onlineDriver, orderAt } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { openStore } from '../../support/stores';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('an application is listed, refused and approved, and the open app hears of it', async () => {
  const { owner, store } = await openStore(server, { approved: false });
  const app = await owner.connect();
  expect((await runCommand(server, 'applications')).out).toMatch(
    new RegExp(`${store.id} +│ Taquería Doña Lupe`),
  );

  await operator(server, 'refuse-store', store.id, '--reason', 'Falta la dirección');
  await app.waitFor('account:changed');
  expect((await owner.call('getMe')).store).toMatchObject({
    approval: 'refused',
    reason: 'Falta la dirección',
  });
  expect(await operator(server, 'approve-store', store.id.toUpperCase())).toMatchObject({
    approval: 'approved',
  });
  expect((await operator(server, 'audit')).slice(0, 2)).toMatchObject([
    { command: 'approve-store' },
    { command: 'refuse-store', arguments: store.id, note: 'Falta la dirección' },
  ]);
});

test('a driver is found by number or name, and approved', async () => {
  const driver = await signIn(server, { name: 'Nicolás Peña' });
  await driver.call('applyAsDriver', { body: { vehicle: 'bike' } });
  expect(await operator(server, 'find', `044 ${driver.phone.slice(3)}`)).toMatchObject([
    { userId: driver.id },
  ]);
  expect(await operator(server, 'find', 'NICOLAS')).toMatchObject([{ userId: driver.id }]);
  await operator(server, 'approve-driver', driver.id);
  expect((await driver.call('getDriver')).approved).toBe(true);
});

test('find accepts several words without quotes', async () => {
  const { id } = await signIn(server, { name: 'Juana Inés Vega' });

  expect(await operator(server, 'find', 'juana', 'ines')).toMatchObject([{ userId: id }]);
});

test.each(['placed', 'preparing', 'ready', 'picked_up'])(
  'an order is cancelled while %s',
  async stage => {
    const { order, customer } = await orderAt(server, stage);
    const app = await customer.connect();
    await operator(
      server,
      'cancel',
      `#${order.code.toLowerCase()}`,
      '--reason',
      'Bloqueo en la carretera',
    );
    await app.waitFor(
      'order:changed',
      changed => changed.cancelReason === 'Bloqueo en la carretera',
    );
    expect((await operator(server, 'order', order.code)).history.at(-1)).toMatchObject({
      status: 'cancelled',
      actor: 'admin',
    });
  },
);

test('an empty list prints None', async () => {
  expect((await runCommand(server, 'refunds-owed')).out).toBe('None.\n');
});

test('an order is reassigned, and a problem is listed and settled', async () => {
  const { order, driver } = await orderAt(server, 'picked_up');
  await act(driver, 'reportProblem', order, { reason: 'breakdown', note: 'Llanta ponchada' });
  const relief = await onlineDriver(server, { name: 'Rosa Cruz' });
  expect(await operator(server, 'reassign', order.code, relief.id)).toMatchObject({
    driver: 'Rosa Cruz',
  });
  expect((await refusalOf(act(driver, 'getOrder', order))).status).toBe(404);

  const listOrderProblems = async () =>
    (await operator(server, 'problems')).filter(({ about }) => about === order.code);
  const [problem] = await listOrderProblems();
  expect(problem).toMatchObject({ note: 'Llanta ponchada' });
  await operator(server, 'settle-problem', String(problem.id), '--note', 'Reasignado');
  expect(await listOrderProblems()).toEqual([]);
  expect((await runCommand(server, 'order', order.code)).out).toMatch(/total +│ \$130\.00/);
});

test('suspension closes sockets and keeps the person out until they are restored', async () => {
  const { owner, store } = await openStore(server);
  const { socket } = await owner.connect();
  expect(await operator(server, 'suspend', owner.id, '--reason', 'Fraude')).toMatchObject({
    approval: 'suspended',
  });
  await eventually(() => socket.disconnected);
  expect((await refusalOf(owner.call('getMe'))).status).toBe(401);
  expect((await refusalOf(signIn(server, owner))).code).toBe('account_suspended');
  await expect(operator(server, 'approve-store', store.id)).rejects.toThrow(`restore ${owner.id}`);

  await operator(server, 'restore', owner.id);
  expect((await signIn(server, owner)).id).toBe(owner.id);
});

test('a command that fails says why, and leaves no audit row', async () => {
  const audited = await operator(server, 'audit');
  expect(await runCommand(server, 'approve-store', randomUUID())).toMatchObject({
    exitCode: 1,
    errors: expect.stringContaining('No store has the id'),
  });
  expect((await runCommand(server, 'approve-driver', '12')).errors).toContain(
    'No driver has the name, number or id "12".',
  );
  expect((await runCommand(server, 'cancel', 'K7M4QD')).errors).toContain('--reason');
  expect(await operator(server, 'audit')).toEqual(audited);
});
