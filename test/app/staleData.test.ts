import { getAdapter } from 'axios';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { placeLargeOrders } from '../support/largeMenus';
import { customerWithAddress } from '../support/orders';
import { startTestServer } from '../support/server';
import { launchApp } from './support/launchApp';

const server = await startTestServer();
let app;

/** The phone's own language is Spanish. */
async function openApp(user) {
  app = {
    ...(await launchApp({
      disk: new Map([['tokens', JSON.stringify(user.connection.tokens)]]),
      apiUrl: server.url,
      httpAdapter: request => getAdapter('http')({ ...request, proxy: false }),
    })),
    ...(await import('../../src/services/auth/language.service')),
    ...(await import('../../src/services/customer/addresses.service')),
    ...(await import('../../src/services/money/dayRollover')),
    ...(await import('../../src/services/orders/orderCache')),
    ...(await import('../../src/state/languageSync')),
  };
  await vi.waitUntil(() => app.useLanguageSync.getState().sentLanguage, 30_000);
}

const getLanguage = async user => (await user.call('getMe')).language;

afterEach(() => {
  vi.useRealTimers();
  app.session.stop();
});
afterAll(() => server.close());

test('an account that never chose a language takes that of the phone that signs in', async () => {
  const user = await customerWithAddress(server, { language: 'en' });

  await openApp(user);

  expect(await getLanguage(user)).toBe('es');
});

test('neither signing in nor reconnecting undoes a language chosen on another phone', async () => {
  const user = await customerWithAddress(server);
  await user.call('updateMe', { body: { language: 'en' } });

  await openApp(user);
  await app.tellServerMyLanguage();

  expect(await getLanguage(user)).toBe('en');
});

test("an address edit keeps another phone's edit of a different field", async () => {
  const user = await customerWithAddress(server);
  await openApp(user);
  await user.call('addAddress', { body: { ...user.address, reference: 'Portón azul' } });

  const saved = await app.updateAddress(user.address, { ...user.address, label: 'Mamá' });

  expect(saved).toMatchObject({ label: 'Mamá', reference: 'Portón azul' });
});

test('money figures become stale at 04:00 town time, and not before', async () => {
  await openApp(await customerWithAddress(server));
  await vi.waitUntil(() => app.queryClient.isFetching() === 0, 30_000);
  app.session.stop();
  vi.useFakeTimers({ now: new Date('2031-03-05T03:58:00-06:00') });
  app.useLink.setState({ clockOffsetMs: 0 });
  const queryKey = ['money', 'earnings', 0];
  const isStale = () => app.queryClient.getQueryState(queryKey).isInvalidated;
  app.queryClient.setQueryData(queryKey, {});
  const stop = app.startDayRollover('America/Mexico_City');

  await vi.advanceTimersByTimeAsync(119_000);
  expect(isStale()).toBe(false);
  await vi.advanceTimersByTimeAsync(20_000);
  expect(isStale()).toBe(true);
  stop();
});

test('the open orders include those past the first page', async () => {
  const { store, orderIds } = await placeLargeOrders(server, 4);
  await openApp(store.owner);

  const orders = await app.queryClient.fetchQuery(app.openOrdersQuery);

  expect(orders.map(({ id }) => id)).toEqual(orderIds);
});
