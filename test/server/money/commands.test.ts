import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { exported, handOver, payoutsOf } from '../../support/money';
import { operator, runCommand, runCommandWithStdin } from '../../support/operator';
import { act, onlineDriver, orderAt } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { openStore } from '../../support/stores';

let server;
let scene;
beforeAll(async () => {
  server = await startTestServer();
  server.clock.set('2031-03-05T03:30:00-06:00');
  scene = await orderAt(server, 'delivered');
});
afterAll(() => server?.close());

const adjustment = (pesos, to = 'store', ...more) => [
  'adjust',
  pesos,
  '--to',
  to,
  '--bearer',
  'platform',
  '--reason',
  'Bono',
  ...more,
];

test('an amount is read as people type it, audited, and reaches the open app', async () => {
  const shop = await openStore(server, { name: 'Panadería La Espiga' });
  const live = await shop.owner.connect();
  onTestFinished(() => live.socket.close());

  await operator(
    server,
    ...adjustment(' $1,250.50 ', 'Store', '--store', shop.store.id.toUpperCase()),
  );

  await live.waitFor('money:changed');
  expect((await payoutsOf(shop)).balanceCents).toBe(125_050);
  expect((await runCommand(server, 'balances')).out).toMatch(/Panadería La Espiga.*\$1,250\.50/);
  expect(await server.ctx.db.rows('select command from operator_actions')).toEqual([
    { command: 'adjust' },
  ]);
});

test.each([
  ['two ways', () => adjustment('1.250')],
  ['takes pesos', () => adjustment('0')],
  ['with no $', () => adjustment(',250.50')],
  ['with no $', () => adjustment('05')],
  ['with no $', () => ['settle-handover', scene.order.id, '--received', '00']],
  ['No order has the code ZZZZZZ', () => ['order', '#zzzzzz']],
  ['No problem has the number 99', () => ['settle-problem', '99', '--note', 'Listo']],
  ['No handover has the id', () => ['settle-handover', scene.order.id, '--received', '0']],
  ['No store or driver has the id', () => ['record-payout', scene.customer.id, '5']],
  ['It belongs to a driver, Beto Ramírez', () => ['approve-store', scene.driver.id]],
  ['It belongs to a store, Taquería Doña Lupe', () => ['restore', scene.shop.store.id]],
  ['was delivered', () => ['reassign', scene.order.code, scene.driver.id]],
  ['more than they owe the platform: $10.00', () => ['record-payment', scene.shop.store.id, '11']],
  ['Nothing is left to collect', () => ['record-collection', scene.order.code]],
  ['takes pesos', () => adjustment('99999999999')],
  ['one of driver, store, platform', () => adjustment('5', 'customer')],
  ['must differ', () => adjustment('5', 'platform')],
  ['Name the store', () => adjustment('5')],
  ['No store has the id', () => adjustment('5', 'store', '--store', scene.driver.id)],
  [
    'neither --to nor --bearer is driver',
    () => adjustment('5', 'store', '--driver', scene.driver.id),
  ],
  [
    'belongs to another store',
    () => adjustment('5', 'store', '--order', scene.order.code, '--store', scene.order.id),
  ],
  ['If you typed a #', () => ['order']],
  ['If you typed a #', () => ['refund']],
  ['no application to refuse', () => ['refuse-store', scene.shop.store.id, '--reason', 'No']],
  ['no application to refuse', () => ['refuse-driver', scene.driver.id, '--reason', 'No']],
  ['--bearer', () => ['refund', scene.order.code, '5', '--reason', 'Frío']],
  ['2027-01-31', () => ['export', 'orders', '--from', '2031-02-30']],
  ['after --to', () => ['export', 'ledger', '--from', '2031-03-02', '--to', '2031-03-01']],
])('a faulty command says "%s" and changes nothing', async (words, args) => {
  const before = await exported(server, 'ledger');

  const { exitCode, errors } = await runCommand(server, ...args());

  expect(errors).toContain(words);
  expect(exitCode).toBe(1);
  expect(await exported(server, 'ledger')).toEqual(before);
});

test.each([
  ['y\n', 5000],
  [' Sí \n', 5000],
  ['n\n', 0],
  ['\n', 0],
  ['', 0],
])(
  'at a terminal, the reply %j to the amount prompt moves %i centavos',
  async (reply, expectedCents) => {
    const shop = await openStore(server);
    const stdin = Object.assign(Readable.from([reply]), { isTTY: true });

    const { errors } = await runCommandWithStdin(
      server,
      stdin,
      adjustment('50', 'store', '--store', shop.store.id),
    );

    expect(errors).toContain('adjust: is $50.00 the right amount?');
    expect((await payoutsOf(shop)).balanceCents).toBe(expectedCents);
  },
);

test('at a terminal, a reason that has a number is shown before anyone reads it', async () => {
  const { store } = await openStore(server);
  const stdin = Object.assign(Readable.from(['n\n']), { isTTY: true });
  const args = ['suspend-store', store.id, '--reason', 'Faltan 8'];

  const { errors } = await runCommandWithStdin(server, stdin, args);

  expect(errors).toMatch(/is "Faltan 8" the right text\?.*Nothing was changed/);
});

test('at a terminal, an unknown name is refused before the amount prompt', async () => {
  const stdin = Object.assign(Readable.from(['y\n']), { isTTY: true });

  const { errors } = await runCommandWithStdin(server, stdin, ['record-payout', 'Nadie', '50']);

  expect(errors).toContain('No store or driver has the name');
  expect(errors).not.toContain('the right amount?');
});

test('an export goes by business day, in pesos and town time', async () => {
  server.clock.set('2031-03-05T04:00:00-06:00');
  const later = await orderAt(server, 'delivered');
  const open = await orderAt(server, 'preparing');
  const codes = async (...span) => (await exported(server, 'orders', ...span)).map(row => row.code);

  expect(
    await exported(server, 'orders', '--from', '2031-03-04', '--to', '2031-03-04'),
  ).toMatchObject([
    {
      code: scene.order.code,
      business_day: '2031-03-04',
      closed_at: expect.stringContaining('2031-03-05 03:3'),
      store: 'Taquería Doña Lupe',
      total: '130.00',
      commission: '10.00',
    },
  ]);
  expect(await codes('--from', '2031-03-05')).toEqual([later.order.code, open.order.code]);
  expect(await codes('--to', '2031-03-03')).toEqual([]);
  const ledger = await exported(server, 'ledger', '--from', '2031-03-05');
  expect(new Set(ledger.map(line => line.order_code))).toEqual(new Set([later.order.code]));
});

test('people’s text never becomes a formula, and a negative amount stays a number', async () => {
  const shop = await openStore(server, { name: '=SUM(1,2) "Tacos"' });
  const driver = await onlineDriver(server, { name: 'Beto;=1+1' });
  const { order } = await orderAt(server, 'delivered', { shop, driver });
  await operator(
    server,
    'refund',
    `#${order.code.toLowerCase()}`,
    '5',
    '--bearer',
    'driver',
    '--reason=-2+3',
  );

  const line = (await exported(server, 'ledger')).find(row => row.account === 'refunds');
  expect(line).toMatchObject({
    driver: `Beto;'=1+1`,
    note: `'-2+3`,
    amount: '-5.00',
  });
  const row = (await exported(server, 'orders')).find(each => each.code === order.code);
  expect(row.store).toBe(`'=SUM(1,2) "Tacos"`);
});

test('an export goes to a new file, and never over an old one', async () => {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'huacal-export-'));
  onTestFinished(() => rm(outputDirectory, { recursive: true }));
  const file = join(outputDirectory, 'pedidos.csv');

  await runCommand(server, 'export', 'Orders', file);
  expect((await runCommand(server, 'export', 'ledger', file)).errors).toContain('already exists');

  const { out } = await runCommand(server, 'export', 'orders');
  expect(await readFile(file, 'utf8')).toBe(`\ufeff${out}`);
});

test.each([
  [
    'refund',
    -450,
    ({ order }, pesos) => [
      'refund',
      order.code,
      pesos,
      '--bearer',
      'store',
      '--reason',
      `Son ${pesos}`,
    ],
  ],
  ['adjust', 500, ({ shop }, pesos) => adjustment(pesos, 'store', '--store', shop.store.id)],
  ['record-payout', -500, ({ shop }, pesos) => ['record-payout', shop.store.id, pesos]],
])('%s, run twice, moves money once unless told --again', async (name, cents, args) => {
  const sale = await orderAt(server, 'delivered', { paymentMethod: 'card' });
  const getBalanceChange = async () => {
    await server.runJobs();
    return (await payoutsOf(sale.shop)).balanceCents - 9000;
  };
  expect(await getBalanceChange()).toBe(0);

  const runs = await Promise.all(
    ['5', '$5.00'].map(pesos => runCommand(server, ...args(sale, pesos))),
  );
  expect(runs.map(run => run.errors).sort()).toEqual([
    '',
    expect.stringContaining(`The same ${name} was run`),
  ]);
  expect(await getBalanceChange()).toBe(cents);

  await operator(server, ...args(sale, '5'), '--again');
  expect(await getBalanceChange()).toBe(2 * cents);

  await server.advance(24 * 3600);
  await operator(server, ...args(sale, '5'));
  expect(await getBalanceChange()).toBe(3 * cents);
});

test('a dispute over cash is closed only by ruling on the cash, and both sides are told', async () => {
  const { driver, owner, shop } = await orderAt(server, 'delivered');
  const handover = await handOver(driver, shop, 10_000);
  await act(owner, 'disputeHandover', handover, {});
  const apps = await Promise.all([driver.connect(), owner.connect()]);
  onTestFinished(() => apps.forEach(app => app.socket.close()));
  const { id } = (await operator(server, 'problems')).find(each => each.about === handover.id);
  const settle = () => operator(server, 'settle-problem', `#${id}`, '--note', 'Listo');

  await expect(settle()).rejects.toThrow(`settle-handover ${handover.id}`);
  await operator(server, 'settle-handover', handover.id, '--received', '0');

  await Promise.all(
    apps.map(app => app.waitFor('notice', ({ kind }) => kind === 'handover_settled')),
  );
  await expect(settle()).rejects.toThrow('settled already: $0.00 reached the store.');
});
