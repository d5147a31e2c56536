import { getAdapter } from 'axios';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { act, onlineDriver, orderAt } from '../support/orders';
import { startTestServer } from '../support/server';
import { addStaff, removeStaff } from '../support/staff';
import { menuRows, openStore } from '../support/stores';
import { launchApp } from './support/launchApp';

let server, app, disk;
/** Returns a response in place of the server's, or undefined to let the request through. */
let intercept;

const passThrough = () => undefined;
const failNetwork = () => Promise.reject(new Error('Network Error'));
const createErrorResponse = (status, code) => ({
  status,
  headers: {},
  data: { error: { code, message: code } },
});
const waitUntil = assertion => vi.waitFor(assertion, 30_000);
const waitUntilSent = () => waitUntil(() => expect(app.getEntries()).toEqual([]));

async function restartApp() {
  app?.session.stop();
  disk = new Map(disk);
  app = await launchApp({
    disk,
    apiUrl: server.url,
    httpAdapter: async request =>
      intercept(request) ?? getAdapter('http')({ ...request, proxy: false }),
  });
}

async function openApp(user) {
  disk = new Map([['tokens', JSON.stringify(user.connection.tokens)]]);
  intercept = passThrough;
  await restartApp();
  await waitUntil(() => expect(app.queryClient.getQueryData(['orders', 'open'])).toBeDefined());
}

const queueProductEdit = ({ id, name }, changes) =>
  app.queueEdit({ edit: { kind: 'updateProduct', id, changes }, subject: name });

const confirmDelivery = order =>
  app.finishDelivery(order, { cashCollectedCents: order.totalCents });

beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => app.session.stop());
afterAll(() => server.close());

describe('store edits', () => {
  test('an edit that gets one 500 is sent again', async () => {
    const store = await openStore(server);
    await openApp(store.owner);
    const failures = [createErrorResponse(500, 'internal')];
    intercept = request => (request.url.includes('/products/') ? failures.pop() : undefined);

    queueProductEdit(store.products[0], { priceCents: 5500 });

    await waitUntilSent();
    expect((await menuRows(store))[0]).toContain(5500);
  });

  test('an edit that keeps getting 500 does not delay its product’s sold-out switch', async () => {
    const store = await openStore(server);
    await openApp(store.owner);
    intercept = ({ data }) =>
      data?.includes('priceCents') ? createErrorResponse(500, 'internal') : undefined;

    queueProductEdit(store.products[0], { priceCents: 5500 });
    queueProductEdit(store.products[0], { available: false });

    await waitUntil(() => expect(app.getEntries()).toHaveLength(1));
    expect((await menuRows(store))[0].slice(3)).toEqual([5000, false]);
  });

  test('discarding a removed member’s edit in the background raises a notification', async () => {
    const store = await openStore(server);
    const member = await addStaff(server, store);
    await openApp(member);
    intercept = ({ url }) => (url.includes('/products/') ? failNetwork() : undefined);
    queueProductEdit(store.products[0], { available: false });

    await removeStaff(store, member);
    await app.queryClient.refetchQueries({ queryKey: ['me'] });

    await waitUntilSent();
    expect(app.ports.push.display).toHaveBeenCalledWith(
      expect.stringContaining('1 cambio sin enviar'),
      store.products[0].name,
    );
  });
});

describe('Delivered', () => {
  test('a rejected one stays after a restart, with its cash and the reason', async () => {
    const { driver, order } = await orderAt(server, 'claimed');
    await openApp(driver);

    expect(await confirmDelivery(order)).toBe(false);
    await restartApp();

    expect(app.getEntries()).toMatchObject([
      {
        body: { cashCollectedCents: order.totalCents },
        rejection: { message: expect.any(String) },
      },
    ]);
  });

  test('a rejection in the background raises a notification', async () => {
    const { driver, order } = await orderAt(server, 'claimed');
    await openApp(driver);

    await confirmDelivery(order);

    expect(app.ports.push.display).toHaveBeenCalledWith(
      `No se registró la entrega #${order.code}`,
      app.getEntries()[0].rejection.message,
    );
  });

  test('one that is stalled does not delay another order’s', async () => {
    const { driver, order } = await orderAt(server, 'picked_up');
    const other = { ...order, id: crypto.randomUUID() };
    await openApp(driver);
    intercept = ({ url }) => (url.includes(other.id) ? failNetwork() : undefined);

    await Promise.all([confirmDelivery(other), confirmDelivery(order)]);

    expect(app.getEntries()).toMatchObject([{ orderId: other.id }]);
    expect(await act(driver, 'getOrder', order)).toMatchObject({ status: 'delivered' });
  });

  test('a second tap adds no entry', async () => {
    const { driver, order } = await orderAt(server, 'picked_up');
    await openApp(driver);
    intercept = failNetwork;

    await Promise.all([confirmDelivery(order), confirmDelivery(order)]);

    expect(app.getEntries()).toHaveLength(1);
  });

  test('queued messages arrive in order before it closes the chat', async () => {
    const { customer, driver, order } = await orderAt(server, 'picked_up');
    await openApp(driver);
    intercept = failNetwork;
    app.queueMessage(order.id, 'Ya voy');
    app.queueMessage(order.id, 'Ya llegué');
    await confirmDelivery(order);

    intercept = passThrough;
    await restartApp();

    await waitUntilSent();
    const { items } = await act(customer, 'listMessages', order);
    expect(items.map(message => message.body)).toEqual(['Ya voy', 'Ya llegué']);
  });

  test.each([
    [426, 'update_required'],
    [429, 'too_many_requests'],
    [500, 'internal'],
    [503, 'unavailable'],
  ])('after a %i it is sent by the next launch', async (status, code) => {
    const { driver, order } = await orderAt(server, 'picked_up');
    await openApp(driver);
    intercept = () => createErrorResponse(status, code);
    await confirmDelivery(order);

    intercept = passThrough;
    await restartApp();

    await waitUntilSent();
    expect(await act(driver, 'getOrder', order)).toMatchObject({ status: 'delivered' });
  });
});

describe('an order action that is not queued', () => {
  test('succeeds when only its response is lost', async () => {
    const { owner, order } = await orderAt(server, 'placed');
    await openApp(owner);
    const body = { prepMinutes: 20 };
    const failures = [() => act(owner, 'acceptOrder', order, body).then(failNetwork)];
    intercept = ({ url }) => (url.endsWith('/accept') ? failures.pop()?.() : undefined);

    expect((await app.actOnOrderWithRetry('acceptOrder', order.id, body)).status).toBe('preparing');
  });

  test('is not repeated after a later action on its order', async () => {
    const { order } = await orderAt(server, 'preparing');
    const driver = await onlineDriver(server);
    await openApp(driver);
    const failures = [
      () =>
        act(driver, 'claimOrder', order)
          .then(() => app.actOnOrderWithRetry('releaseOrder', order.id))
          .then(failNetwork),
    ];
    intercept = ({ url }) => (url.endsWith('/claim') ? failures.pop()?.() : undefined);

    await expect(app.actOnOrderWithRetry('claimOrder', order.id)).rejects.toThrow();

    expect((await driver.call('listOrders', { query: { state: 'open' } })).items).toEqual([]);
  });

  test('says that it may have worked when no response arrives', async () => {
    const { owner, order } = await orderAt(server, 'preparing');
    await openApp(owner);
    intercept = failNetwork;

    await expect(app.actOnOrderWithRetry('readyOrder', order.id)).rejects.toThrow('Puede que sí');
  });
});

describe('sign-out', () => {
  test('made offline, it takes the driver offline on the server after a restart', async () => {
    const driver = await onlineDriver(server);
    const readDriver = () =>
      server.ctx.db.row('select online from drivers where user_id = $1', [driver.id]);
    await openApp(driver);
    intercept = failNetwork;
    await app.signOut();
    expect(await readDriver()).toEqual({ online: true });

    intercept = passThrough;
    await restartApp();

    await waitUntil(() => expect([...disk.keys()]).toEqual([]));
    expect(await readDriver()).toEqual({ online: false });
  });

  test('by the server, it reports the entries that were lost, also after a restart', async () => {
    const { driver, order } = await orderAt(server, 'picked_up');
    await openApp(driver);
    intercept = failNetwork;
    await confirmDelivery(order);
    await driver.call('signOut', { body: driver.connection.tokens });

    intercept = passThrough;
    await expect(app.api('getMe')).rejects.toThrow();
    await restartApp();

    expect(app.useLostEntries.getState().kinds).toEqual(['delivery']);
  });
});

describe('after the tokens become unreadable, an unsent Delivered', () => {
  async function loseTokens() {
    const fixture = await orderAt(server, 'picked_up');
    await openApp(fixture.driver);
    await app.queryClient.fetchQuery(app.meQuery);
    await waitUntil(() => expect(disk.get('kept/queries')).toContain(fixture.driver.phone));
    intercept = failNetwork;
    await confirmDelivery(fixture.order);
    disk.delete('tokens');
    await restartApp();
    intercept = passThrough;
    return fixture;
  }

  async function signInAs({ phone }) {
    await app.requestCode({ phone });
    await app.signInWithCode(phone, server.sms.read(phone)[0].text.slice(0, 6));
  }

  test('is sent when its driver signs in again', async () => {
    const { driver, order } = await loseTokens();

    await signInAs(driver);

    await waitUntilSent();
    expect(await act(driver, 'getOrder', order)).toMatchObject({ status: 'delivered' });
  });

  test('is deleted when someone else signs in', async () => {
    const { order } = await loseTokens();

    await signInAs(await onlineDriver(server));

    expect([...disk.values()].join()).not.toContain(order.id);
  });
});
