import axios, { getAdapter } from 'axios';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { newPhone } from '../support/client';
import { startTestServer } from '../support/server';
import { openStore } from '../support/stores';
import { launchApp } from './support/launchApp';

let server, disk, calls, intercept, app;

/** A new run of the app on the same phone. */
async function launch() {
  app?.session.stop();
  // A copy, so that timers left from the last run can no longer write.
  disk = new Map(disk);
  app = await launchApp({
    disk,
    apiUrl: server.url,
    async httpAdapter(request) {
      calls.push(request.url);
      return intercept(request, await getAdapter('http')({ ...request, proxy: false }));
    },
  });
}

function restoreSlice(name, migrations) {
  const slice = app.createPersistedSlice(name, () => ({ text: '' }), migrations);
  slice.persist.rehydrate();
  return slice;
}

async function signInAfresh() {
  const { phone } = await app.requestCode({ phone: newPhone() });
  await app.signInWithCode(phone, server.sms.read(phone)[0].text.slice(0, 6));
}

const isSignedIn = () => app.useAccount.getState().isSignedIn;
const expireToken = () => server.clock.advance((server.ctx.rules.accessTokenMinutes + 1) * 60);
const onRefresh = change => (request, answer) =>
  request.url === '/auth/refresh' ? change(answer) : answer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

beforeEach(async () => {
  [disk, calls, intercept] = [new Map(), [], (_, answer) => answer];
  await launch();
  await signInAfresh();
  return () => app.signOut();
});

test('calls that meet an expired token together share one refresh', async () => {
  expireToken();
  await Promise.all(Array.from({ length: 8 }, () => app.api('getMe')));
  expect(calls.filter(url => url === '/auth/refresh')).toHaveLength(1);
});

test.each([
  ['is lost', () => Promise.reject(new Error('Network Error'))],
  ['is a proxy’s 502', () => ({ status: 502, data: '<h1>Bad gateway</h1>', headers: {} })],
  ['is a hotspot’s 401', () => ({ status: 401, data: 'Pay first', headers: {} })],
  ['is a hotspot’s page', () => ({ status: 200, data: '<h1>Welcome</h1>', headers: {} })],
])('a refresh whose answer %s does not sign anyone out', async (_, fault) => {
  expireToken();
  intercept = onRefresh(fault);
  await expect(app.api('getMe')).rejects.toMatchObject({ code: 'unreachable' });
  expect(isSignedIn()).toBe(true);

  intercept = onRefresh(answer => answer);
  await launch();
  await expect(app.api('getMe')).resolves.toHaveProperty('id');
});

test('a refresh that ends after signing out does not bring the tokens back', async () => {
  expireToken();
  intercept = onRefresh(answer => app.signOut().then(() => answer));
  await expect(app.api('getMe')).rejects.toThrow();
  expect([...disk.keys()]).toEqual(['deviceKey']);
});

test('an answer that arrives after signing out is withheld', async () => {
  intercept = (request, answer) =>
    request.url === '/me' ? app.signOut().then(() => answer) : answer;
  await expect(app.api('getMe')).rejects.toMatchObject({ code: 'unreachable' });
});

test('drawing the app anew keeps the sign-in that calls and the socket already hold', async () => {
  intercept = (_, answer) => app.resumeSignIn().then(() => answer);
  await expect(app.api('getMe')).resolves.toHaveProperty('id');
});

test('what the last person’s unfinished work wrote does not reach the next', async () => {
  await app.signOut();
  app.useDrafts.setState({ orderId: 'portón verde' });
  app.queryClient.setQueryData(['addresses'], ['Hidalgo 214']);
  await signInAfresh();
  expect(app.useDrafts.getState()).toEqual({});
  expect(app.queryClient.getQueryData(['addresses'])).toBeUndefined();
});

test('a refusal carries its code and a message in the person’s language', async () => {
  await expect(app.requestCode({ phone: '123' })).rejects.toMatchObject({
    status: 400,
    code: 'invalid_phone',
    message: 'Revisa el número: son 10 dígitos.',
  });
});

test('a position reaches the server without being in the URL', async () => {
  const { store } = await openStore(server);
  const urls = [];
  intercept = (request, response) => {
    urls.push(axios.getUri(request));
    return response;
  };

  const { items } = await app.api('listStores', { query: server.ctx.town.center });

  expect(items).toMatchObject([{ id: store.id }]);
  expect(urls).toContain(`${server.url}/stores`);
});

test('the app keeps the server’s time', async () => {
  server.clock.advance(300);
  await app.api('getTown');
  expect(Math.round((app.serverNow() - server.clock.now()) / 60_000)).toBeCloseTo(0);
});

test('a slice survives a restart', async () => {
  await restoreSlice('notes').setState({ text: 'sin cebolla' });
  await launch();
  expect(restoreSlice('notes').getState()).toEqual({ text: 'sin cebolla' });
});

test('a slice runs the migrations after its stored version, in order', async () => {
  const migrations = [2, 3, 4].map(version => state => ({ text: `${state.text} v${version}` }));
  await restoreSlice('notes', migrations.slice(0, 1)).setState({ text: 'sin cebolla' });
  await launch();
  expect(restoreSlice('notes', migrations).getState()).toEqual({ text: 'sin cebolla v3 v4' });
});

test('signing out wipes a slice whose module never ran, and nothing is written afterwards', async () => {
  await restoreSlice('notes').setState({ text: 'portón verde' });
  await launch();
  const late = restoreSlice('late');
  await app.signOut();
  await late.setState({ text: 'portón verde' });
  expect([...disk.keys()]).toEqual(['deviceKey']);
});

test('only answers that ask for it are kept, and a huge one does not push out the rest', async () => {
  const fetch = (name, data, keepOffline) =>
    app.queryClient.fetchQuery({ queryKey: [name], queryFn: () => data, meta: { keepOffline } });
  await fetch('small', 'tacos', true);
  await fetch('private', 'secret', false);
  await fetch('huge', 'x'.repeat(2_000_000), true);
  await vi.waitFor(() => expect(disk.get('kept/queries')).toContain('tacos'), 30_000);

  await launch();
  const kept = app.queryClient
    .getQueryCache()
    .getAll()
    .map(query => query.queryKey[0]);
  expect(kept.sort()).toEqual(['me', 'small', 'town']);
});
