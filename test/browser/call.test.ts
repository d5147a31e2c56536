import { shelfOf } from '../../dev/browser/handset';
import { act, customerWithAddress, orderAt } from '../support/orders';
import { callFromDelivery, callScreen, pressCallKey, soundOf } from './support/call';
import { expect, sizes, test } from './support/fixtures';

const onTheRoad = { asked: ['location', 'backgroundLocation'] };
const callsOn = async person => (await person.call('listCalls')).items;

test('the driver calls: the customer declines, then lets it ring out, and chat is offered', async ({
  server,
  openPhone,
}) => {
  const customer = await customerWithAddress(server, { language: 'es' });
  const { order, driver } = await orderAt(server, 'picked_up', { customer });
  const [beto, mariana] = await Promise.all([
    openPhone(driver, { ...onTheRoad, size: sizes.small }),
    openPhone(customer),
  ]);

  await callFromDelivery(beto, 'customer');
  await expect(callScreen(beto)).toContainText('Calling…');
  await expect(callScreen(mariana).getByRole('heading')).toHaveText('Beto Ramírez');
  await expect(callScreen(mariana)).toContainText(order.code);
  await expect
    .poll(() => Promise.all([beto, mariana].map(soundOf)))
    .toEqual(['ringback', 'ringtone']);
  expect((await beto.read()).keptAliveFor).toContain('call');
  expect([...(await beto.accessFaults()), ...(await mariana.accessFaults())]).toEqual([]);

  await pressCallKey(mariana, 'Rechazar');
  await expect(callScreen(mariana)).toBeHidden();
  await expect(callScreen(beto)).toContainText("They can't answer right now");

  await pressCallKey(beto, 'Call again');
  await expect(callScreen(mariana)).toContainText('Llamada entrante');
  await server.advance(30);
  await expect(callScreen(beto)).toContainText('No answer');
  await expect(callScreen(mariana)).toBeHidden();
  expect(await Promise.all([beto, mariana].map(soundOf))).toEqual(['off', 'off']);
  expect((await beto.read()).keptAliveFor).not.toContain('call');
  await expect
    .poll(async () => (await mariana.read()).notifications.map(shown => shown.notice?.kind))
    .toContain('missed_call');

  await pressCallKey(beto, 'Write in the chat');
  await expect(callScreen(beto)).toBeHidden();
  await expect(beto.getByRole('textbox', { name: 'Message' })).toBeVisible();
});

test('an app opened while a call rings picks it up, and stops when the caller gives up', async ({
  server,
  openPhone,
}) => {
  const { order, driver, owner } = await orderAt(server, 'claimed');
  const call = await act(driver, 'startCall', order, { to: 'store' });
  const kitchen = await openPhone(owner);
  await expect(callScreen(kitchen)).toContainText('Incoming call');

  await act(driver, 'endCall', call, {});
  await expect(callScreen(kitchen)).toBeHidden();
  expect(await soundOf(kitchen)).toBe('off');
});

test.describe('with a long ring', () => {
  test.use({ serverOptions: { rules: { ringSeconds: 600 } } });

  test('a hang-up with no signal, or a restart, does not leave the line busy', async ({
    server,
    openPhone,
  }) => {
    const { driver, owner } = await orderAt(server, 'claimed');
    const beto = await openPhone(driver, onTheRoad);
    async function ringTheStore() {
      await callFromDelivery(beto, 'store');
      await expect.poll(() => soundOf(beto)).toBe('ringback');
    }

    await ringTheStore();
    await beto.set({ airplane: true });
    await pressCallKey(beto, 'Hang up');
    expect(await callsOn(owner)).toHaveLength(1);
    await beto.set({ airplane: false });
    await expect.poll(() => callsOn(owner)).toEqual([]);

    await ringTheStore();
    await beto.reload();
    await expect.poll(() => callsOn(owner)).toEqual([]);
  });
});

test('a refused microphone rings nobody and leads to Settings', async ({ server, openPhone }) => {
  const { driver, owner } = await orderAt(server, 'claimed');
  const beto = await openPhone(driver, { ...onTheRoad, answers: { microphone: 'blocked' } });

  await callFromDelivery(beto, 'store');
  await expect(callScreen(beto)).toContainText('Allow the microphone to talk');
  expect(await callsOn(owner)).toEqual([]);
  await callScreen(beto).getByRole('button', { name: 'Settings' }).click();
  await expect.poll(async () => (await beto.read()).settingsOpened).toBeTruthy();
});

test('two phones in one browser talk with no relay, until one hangs up', async ({
  server,
  webUrl,
  openPhone,
}) => {
  const { driver, customer } = await orderAt(server, 'picked_up');
  const beto = await openPhone(driver, onTheRoad);
  const storageItems = {
    [shelfOf('second', 'handset')]: JSON.stringify({ state: { simulatesPauses: true } }),
    [`${shelfOf('second', 'secrets')}/tokens`]: JSON.stringify(customer.connection.tokens),
  };
  await beto.evaluate(items => {
    Object.assign(globalThis.localStorage, items);
  }, storageItems);
  const mariana = await beto.context().newPage();
  await mariana.goto(`${webUrl}/phone.html?phone=second`);

  await callFromDelivery(beto, 'customer');
  await pressCallKey(mariana, /Answer|Contestar/);
  await expect(callScreen(beto).getByRole('timer')).toBeVisible();
  await expect(callScreen(mariana).getByRole('timer')).toBeVisible();

  await pressCallKey(beto, 'Hang up');
  await expect(callScreen(mariana)).toBeHidden();
  expect(await Promise.all([beto, mariana].map(soundOf))).toEqual(['off', 'off']);
});
