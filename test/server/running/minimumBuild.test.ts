import { afterAll, beforeAll, expect, test } from 'vitest';
import { socketTo } from '../../../platform/socket';
import { customerWithAddress } from '../../support/orders';
import { startTestServer } from '../../support/server';

const ANDROID_URL = 'https://huacal.example/app?id=mx.huacal.app';

let server, accessToken;

beforeAll(async () => {
  server = await startTestServer({
    rules: { minimumAppBuild: 10 },
    appUrls: { android: ANDROID_URL },
  });
  ({ accessToken } = (await customerWithAddress(server)).connection.tokens);
});
afterAll(() => server.close());

const fetchProfile = headers =>
  fetch(`${server.url}/me`, { headers: { authorization: `Bearer ${accessToken}`, ...headers } });

const connectSocket = build =>
  new Promise(resolve => {
    const socket = socketTo(server.url, build)(accessToken, {
      onOpen() {
        socket.close();
        resolve('open');
      },
      onClose: resolve,
      onEvent() {},
    });
  });

test('an older build gets 426 with the address of the update', async () => {
  const response = await fetchProfile({ 'X-App-Build': '9' });
  expect(response.status).toBe(426);
  expect((await response.json()).error).toMatchObject({
    code: 'update_required',
    details: {
      minimumBuild: 10,
      androidUrl: ANDROID_URL,
      iosUrl: null,
      operatorContact: server.ctx.operator.contact,
    },
  });
});

test('an older build with an invalid token gets 426, not 401', async () => {
  const response = await fetchProfile({ 'X-App-Build': '9', authorization: 'Bearer expired' });
  expect(response.status).toBe(426);
});

test.each([{ 'X-App-Build': '10' }, { 'X-App-Build': '100' }, {}])(
  'a request with the headers %j is served',
  async headers => {
    expect((await fetchProfile(headers)).status).toBe(200);
  },
);

test.each([
  [9, 'refused'],
  [10, 'open'],
  [undefined, 'open'],
])('a socket with build %s is %s', async (build, expected) => {
  expect(await connectSocket(build)).toBe(expected);
});
