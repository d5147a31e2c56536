import { createKannel } from '@huacal/server/gateways/kannel';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { apiClient } from '../../dev/server/apiClient';
import { startKannel } from '../support/kannel';
import { startTestServer } from '../support/server';

let kannel;
beforeAll(async () => {
  kannel = await startKannel();
});
afterAll(() => kannel?.stop());

const send = (to, text, settings = kannel.settings) =>
  createKannel(settings).send({ to, text, validMinutes: 5 });

/** What a phone shows: the parts in the order that their headers give. */
const shownOn = phone =>
  expect.poll(
    () =>
      kannel
        .partsTo(phone)
        .sort((one, other) => one.header[5] - other.header[5])
        .map(part => part.text)
        .join(''),
    { timeout: 15_000 },
  );

test('a sign-in code travels through Kannel and opens the account', async () => {
  const server = await startTestServer({ gateways: { sms: createKannel(kannel.settings) } });
  onTestFinished(server.close);
  const call = apiClient({ url: server.url, language: 'es' });
  const { phone } = await call('requestCode', { body: { phone: '951 234 5678' } });

  await shownOn(phone).toMatch(/^\d{6} .*código de Huacal/);
  const [message, ...more] = kannel.partsTo(phone);
  expect(more).toEqual([]);
  const code = message.text.slice(0, 6);
  expect(await call('verifyCode', { body: { phone, code } })).toMatchObject({ isNew: true });
});

test('accents arrive intact', async () => {
  const text = '¿Código? ¡Aquí está! áéíóú ÁÉÍÓÚ ñÑ ü';
  await send('+529510000001', text);
  await shownOn('+529510000001').toBe(text);
});

test('70 characters travel as one SMS and 71 as two', async () => {
  await send('+529510000002', 'ó'.repeat(70));
  await send('+529510000003', 'ó'.repeat(71));
  await shownOn('+529510000002').toBe('ó'.repeat(70));
  await shownOn('+529510000003').toBe('ó'.repeat(71));
  expect(kannel.partsTo('+529510000002')).toHaveLength(1);
  expect(kannel.partsTo('+529510000003')).toHaveLength(2);
});

test('a long text arrives whole, in joined parts that split no character', async () => {
  const text = `${'a'.repeat(66)}🌮 ${'El repartidor reportó un problema. '.repeat(3)}Fin`;
  await send('+529510000004', text);
  await shownOn('+529510000004').toBe(text);
  const parts = kannel.partsTo('+529510000004');
  const reference = parts[0].header[3];
  expect(parts.map(part => part.header).sort()).toEqual(
    [1, 2, 3].map(position => [5, 0, 3, reference, 3, position]),
  );
  expect(parts.every(part => part.text.isWellFormed())).toBe(true);
});

test('a refusal is an error, and two numbers are never sent as one', async () => {
  await expect(
    send('+529510000005', 'Hola', { ...kannel.settings, password: 'wrong' }),
  ).rejects.toThrow('403');
  await expect(send('+529510000005 +529510000006', 'Hola')).rejects.toThrow('E.164');
});
