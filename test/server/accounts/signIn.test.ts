import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { apiClient } from '../../../dev/server/apiClient';
import { connectSocket, eventually, newPhone, refusalOf, signIn } from '../../support/client';
import { startTestServer } from '../../support/server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const call = (route, body, on = server) =>
  apiClient({ url: on.url, language: 'es' })(route, { body });
const outcomes = async calls =>
  (await Promise.allSettled(calls)).map(result => result.reason?.code ?? 'ok').sort();
const meWith = accessToken =>
  fetch(`${server.url}/me`, { headers: { authorization: `Bearer ${accessToken}` } });

async function codeFor(phone) {
  await call('requestCode', { phone });
  return server.sms.read(phone)[0].text.slice(0, 6);
}
const otherThan = code => (code === '000000' ? '111111' : '000000');

describe('codes', () => {
  test('a number is one account however it is typed, and is new until it has a name', async () => {
    const phone = newPhone();
    const first = await call('verifyCode', {
      phone: `044 ${phone.slice(3)}`,
      code: await codeFor(phone),
    });
    const { id } = await (await meWith(first.accessToken)).json();
    expect(first.isNew).toBe(true);

    expect(await signIn(server, { phone: `+521 ${phone.slice(3)}` })).toMatchObject({ id, phone });
    expect((await call('verifyCode', { phone, code: await codeFor(phone) })).isNew).toBe(false);
  });

  test('a code works once, even when tried together, and neither it nor the number is stored', async () => {
    const phone = newPhone();
    const code = await codeFor(phone);
    expect(server.sms.read(phone)[0].text).toBe(`${code} es tu código de Huacal. No lo compartas.`);
    expect(JSON.stringify(await server.ctx.db.rows('table sign_in_codes'))).not.toMatch(
      new RegExp(`${code}|${phone.slice(3)}`),
    );

    const tries = [1, 2, 3].map(() => call('verifyCode', { phone, code }));
    expect(await outcomes(tries)).toEqual(['code_expired', 'code_expired', 'ok']);
  });

  test('only the attempt that spent a code can repeat it, until it expires', async () => {
    const phone = newPhone();
    const body = { phone, code: await codeFor(phone), attemptId: randomUUID() };
    const verify = overrides => outcomes([call('verifyCode', { ...body, ...overrides })]);
    await call('verifyCode', body);

    expect(await verify()).toEqual(['ok']);
    expect(await verify({ attemptId: randomUUID() })).toEqual(['code_expired']);
    expect(await verify({ attemptId: undefined })).toEqual(['code_expired']);
    expect(await verify({ code: otherThan(body.code) })).toEqual(['code_expired']);
    await server.advance(600);
    expect(await verify()).toEqual(['code_expired']);
  });

  test('an attemptId earns no extra guesses', async () => {
    const phone = newPhone();
    const body = { phone, code: otherThan(await codeFor(phone)), attemptId: randomUUID() };
    const guesses = Array.from({ length: 6 }, () => call('verifyCode', body));
    expect(await outcomes(guesses)).toEqual(['code_expired', ...Array(5).fill('wrong_code')]);
  });

  test('reuseActiveCode sends a code only once the last one is unusable', async () => {
    const body = { phone: newPhone(), reuseActiveCode: true };
    const first = await call('requestCode', body);
    await server.advance(60);
    expect(await call('requestCode', body)).toEqual(first);
    expect(server.sms.read(body.phone)).toHaveLength(1);

    await server.advance(540);
    await call('requestCode', body);
    expect(server.sms.read(body.phone)).toHaveLength(2);
  });

  test('five wrong guesses, ten minutes or a newer code end a code', async () => {
    const phone = newPhone();
    const verify = async code => (await refusalOf(call('verifyCode', { phone, code }))).code;
    const guessed = await codeFor(phone);
    const guesses = await Promise.all(Array.from({ length: 20 }, () => verify(otherThan(guessed))));
    expect(guesses.filter(code => code === 'wrong_code')).toHaveLength(5);
    expect(await verify(guessed)).toBe('code_expired');

    const replaced = await codeFor(phone);
    const old = await codeFor(phone);
    expect(await verify(replaced === old ? otherThan(old) : replaced)).toBe('wrong_code');
    await server.advance(600);
    expect(await verify(old)).toBe('code_expired');
  });

  test('a number gets 5 codes an hour, and 15 a day from one network', async () => {
    const phone = newPhone();
    const burst = () =>
      outcomes(
        ['', '044', '01', '+521', '+52', '045', ' '].map(prefix =>
          call('requestCode', { phone: prefix + phone.slice(3) }),
        ),
      );
    for (let hour = 0; hour < 3; hour++) {
      expect(await burst()).toEqual([...Array(5).fill('ok'), 'too_many_codes', 'too_many_codes']);
      await server.advance(3600);
    }
    expect(await refusalOf(call('requestCode', { phone }))).toMatchObject({
      status: 429,
      details: { minutes: 21 * 60 },
      message: 'Pediste demasiados códigos. Intenta de nuevo en 21 h.',
    });
    await server.advance(21 * 3600);
    expect(await codeFor(phone)).toMatch(/^\d{6}$/);
  });

  test('a flood of new numbers does not lock out people with an account', async () => {
    const flooded = await startTestServer({
      rules: { codesToNewNumbersPerDay: 2, codesPerNetworkPerHour: 3 },
    });
    onTestFinished(flooded.close);
    const { phone } = await signIn(flooded);
    const request = number => outcomes([call('requestCode', { phone: number }, flooded)]);
    expect(await request(newPhone())).toEqual(['ok']);
    expect(await request(newPhone())).toEqual(['too_many_codes']);
    expect(await request(phone)).toEqual(['ok']);
    // That was this network's third.
    expect(await request(phone)).toEqual(['too_many_codes']);
  });

  test('a wrong number and an unserved country are told why', async () => {
    expect((await refusalOf(call('requestCode', { phone: '951 123' }))).message).toBe(
      'Revisa el número: son 10 dígitos.',
    );
    expect((await refusalOf(call('requestCode', { phone: '+34 612 345 678' }))).code).toBe(
      'country_not_served',
    );
  });
});

describe('tokens', () => {
  test('an access token expires, for calls and for sockets', async () => {
    const { accessToken } = (await signIn(server)).connection.tokens;
    await server.advance(15 * 60);
    expect((await meWith(accessToken)).status).toBe(401);
    await expect(connectSocket(server.url, accessToken)).rejects.toThrow('unauthorized');
  });

  test('a refresh token works until its successor is used; after that it ends the sign-in', async () => {
    const first = (await signIn(server)).connection.tokens;
    await call('refreshTokens', first);
    const second = await call('refreshTokens', first);
    const third = await call('refreshTokens', second);
    expect((await meWith(third.accessToken)).status).toBe(200);

    expect((await refusalOf(call('refreshTokens', first))).status).toBe(401);
    expect((await meWith(third.accessToken)).status).toBe(401);
    expect((await refusalOf(call('refreshTokens', third))).status).toBe(401);
  });

  test('an altered refresh token is refused and ends nothing', async () => {
    const { accessToken, refreshToken } = (await signIn(server)).connection.tokens;
    expect(
      (await refusalOf(call('refreshTokens', { refreshToken: refreshToken.replace('.1.', '.9.') })))
        .status,
    ).toBe(401);
    expect((await meWith(accessToken)).status).toBe(200);
  });

  test("signing out closes that phone's socket and leaves the other phone signed in", async () => {
    const one = await signIn(server);
    const other = await signIn(server, { phone: one.phone });
    const [closing, staying] = await Promise.all([one.connect(), other.connect()]);
    await call('signOut', one.connection.tokens);

    await eventually(() => closing.socket.disconnected);
    expect((await meWith(one.connection.tokens.accessToken)).status).toBe(401);
    expect((await other.call('getMe')).id).toBe(one.id);
    expect(staying.socket.connected).toBe(true);
  });
});
