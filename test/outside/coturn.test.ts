import { coturnRelay } from '@huacal/server/gateways/coturn';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { tileRoutes } from '../../dev/town/tiles';
import { serveBuiltEntry } from '../../dev/web';
import buildOnce from '../browser/support/buildOnce';
import { callFromDelivery, callScreen, pressCallKey, soundOf } from '../browser/support/call';
import { launchChromium } from '../browser/support/chromium';
import { openPhoneIn } from '../browser/support/phone';
import { startCoturn } from '../support/coturn';
import { act, orderAt } from '../support/orders';
import { startTestServer } from '../support/server';

const patience = { timeout: 30_000 };
const AUDIBLE = 0.001;

let coturn, browser, removeBuild;
beforeAll(async () => {
  coturn = await startCoturn();
  removeBuild = await buildOnce();
  browser = await launchChromium();
});
afterAll(() => Promise.all([coturn?.stop(), browser?.close(), removeBuild?.()]));

/** The driver calls from Active delivery, and the customer answers. */
async function answeredCall(secret) {
  const server = await startTestServer({
    routers: [tileRoutes()],
    gateways: { relay: coturnRelay({ urls: coturn.urls, secret }) },
  });
  onTestFinished(() => server.close());
  const web = await serveBuiltEntry(process.env.HUACAL_BUILT_DIR, { port: 0, apiUrl: server.url });
  onTestFinished(() => web.close());
  const scene = await orderAt(server, 'picked_up');
  const phones = await Promise.all(
    [scene.driver, scene.customer].map(person =>
      openPhoneIn(browser, { server, webUrl: web.url }, person, {
        asked: ['location', 'backgroundLocation'],
      }),
    ),
  );
  onTestFinished(() => Promise.all(phones.map(phone => phone.context().close())));
  await callFromDelivery(phones[0], 'customer');
  await pressCallKey(phones[1], 'Answer');
  return { ...scene, server, phones };
}

const statsOf = phone =>
  phone.evaluate(async () => [...(await globalThis.heard.peer.getStats()).values()]);

/** The energy of the sound played in two seconds. Chromium's fake microphone beeps more often than that. */
async function loudnessOn(phone) {
  const total = async () =>
    (await statsOf(phone)).find(({ type }) => type === 'inbound-rtp')?.totalAudioEnergy ?? 0;
  const before = await total();
  await phone.waitForTimeout(2_000);
  return (await total()) - before;
}

const hears = phone => expect.poll(() => loudnessOn(phone), patience).toBeGreaterThan(AUDIBLE);

test('two browsers hear each other through coturn, knowing no address but its own', async () => {
  const { phones, driver, order } = await answeredCall(coturn.secret);
  const [beto, mariana] = phones;

  for (const phone of phones) {
    await callScreen(phone).getByRole('timer').waitFor();
    await hears(phone);
    const candidates = (await statsOf(phone)).filter(({ type }) => type.endsWith('-candidate'));
    expect(
      new Set(candidates.map(({ type, candidateType }) => `${type} ${candidateType}`)),
    ).toEqual(new Set(['local-candidate relay', 'remote-candidate relay']));
  }

  await pressCallKey(beto, 'Mute', 'switch');
  await expect.poll(() => loudnessOn(mariana), patience).toBeLessThan(AUDIBLE / 100);
  await hears(beto);
  await pressCallKey(beto, 'Mute', 'switch');
  await hears(mariana);

  await act(driver, 'deliverOrder', order, { cashCollectedCents: order.totalCents });
  for (const phone of phones) {
    await callScreen(phone).getByText('The delivery is over').waitFor();
    expect(await phone.evaluate(() => globalThis.heard.peer.connectionState)).toBe('closed');
    expect(await soundOf(phone)).toBe('off');
    expect(phone.errors).toEqual([]);
  }
});

test('a call mends itself after its sound is cut off', async () => {
  const { phones } = await answeredCall(coturn.secret);
  await callScreen(phones[0]).getByRole('timer').waitFor();

  coturn.freeze();
  await callScreen(phones[0]).getByText('Reconnecting').waitFor().finally(coturn.thaw);

  for (const phone of phones) {
    await callScreen(phone).getByRole('timer').waitFor();
    await hears(phone);
  }
});

test('with a secret that coturn does not share, both are told that there was no connection', async () => {
  const { phones } = await answeredCall('another secret');
  for (const phone of phones) {
    await callScreen(phone).getByText('The call had no connection').waitFor({ timeout: 60_000 });
    expect(await soundOf(phone)).toBe('off');
  }
});
