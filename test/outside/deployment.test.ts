import { runCheck } from '@huacal/server/deployment/check';
import { createPushCheck } from '@huacal/server/deployment/push';
import { createRelayChecks } from '@huacal/server/deployment/relay';
import { coturnRelay } from '@huacal/server/gateways/coturn';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startCoturn } from '../support/coturn';
import { startKannel } from '../support/kannel';
import { startNtfy } from '../support/ntfy';
import { prepareProduction, runEntry } from '../support/production';

let production;
let kannel;
let ntfy;
let coturn;
let settings;
beforeAll(async () => {
  [production, kannel, ntfy, coturn] = await Promise.all([
    prepareProduction(),
    startKannel(),
    startNtfy(),
    startCoturn(),
  ]);
  settings = {
    ...production.settings,
    NODE_EXTRA_CA_CERTS: production.settings.TLS_CERT_FILE,
    PUBLIC_URL: (await production.start()).url,
    KANNEL_URL: kannel.settings.url,
    KANNEL_PASSWORD: kannel.settings.password,
    NTFY_URL: ntfy.settings.url,
    NTFY_TOKEN: ntfy.settings.token,
    TURN_URLS: `${coturn.urls[0]},${coturn.urls[0].replace('udp', 'tcp')}`,
    TURN_SECRET: coturn.secret,
  };
});
afterAll(() => Promise.all([production?.close(), kannel?.stop(), ntfy?.stop(), coturn?.stop()]));

async function runCommand() {
  const command = runEntry('deployment/main', settings);
  return { exitCode: await command.exitCode, output: command.output() };
}

const runRelayCheck = relaySettings => runCheck(createRelayChecks(coturnRelay(relaySettings))[0]);

test('a sound deployment passes every check', async () => {
  const { exitCode, output } = await runCommand();

  expect(output.trim().split('\n')).toEqual(
    ['Database', 'Certificate', 'SMS', 'Push', 'Relay', 'Relay'].map(name =>
      expect.stringMatching(`^ok +${name}`),
    ),
  );
  expect(exitCode).toBe(0);
  await expect.poll(() => kannel.partsTo('+529511000000')).toHaveLength(1);
});

test('a carrier link that is down fails the command, with what to fix', async () => {
  await kannel.disconnectCarrier();

  const { exitCode, output } = await runCommand();

  expect(output).toMatch(/FAIL +SMS: .*carrier link is down.*\n +Fix: .*smsc group/);
  expect(exitCode).toBe(1);
});

test('a wrong ntfy token names its setting', async () => {
  const result = await runCheck(createPushCheck({ ...ntfy.settings, token: 'tk_wrong' }));
  expect(result.fix).toContain('NTFY_TOKEN');
});

test('a wrong relay secret names its setting', async () => {
  const result = await runRelayCheck({ urls: coturn.urls, secret: 'wrong' });
  expect(result.fix).toContain('TURN_SECRET');
});

test('a relay that may not reach itself names allowed-peer-ip', async () => {
  const closedRelay = await startCoturn({ allowedPeerIp: '127.0.0.2' });
  onTestFinished(closedRelay.stop);
  expect((await runRelayCheck(closedRelay)).fix).toContain('allowed-peer-ip');
});
