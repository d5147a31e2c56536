import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, vi } from 'vitest';
import { freePorts, startProgram } from './programs';

const FAKE_CARRIER = '/usr/lib/kannel/test/fakesmsc';
const patience = { timeout: 30_000, interval: 100 };

const bytesOf = (escaped: string) => Buffer.from(unescape(escaped.replace(/\+/g, ' ')), 'latin1');

/** Real Kannel on loopback, with its own fake carrier at the far end. */
export async function startKannel() {
  const [admin, box, carrier, sendsms] = await freePorts(4);
  const folder = await mkdtemp(join(tmpdir(), 'huacal-kannel-'));
  const config = join(folder, 'kannel.conf');
  const settings = {
    url: `http://127.0.0.1:${sendsms}`,
    username: 'huacal',
    password: randomUUID(),
  };
  await writeFile(
    config,
    `group = core
admin-port = ${admin}
admin-interface = 127.0.0.1
admin-password = secret
smsbox-port = ${box}
smsbox-interface = 127.0.0.1
box-deny-ip = "*.*.*.*"
box-allow-ip = "127.0.0.1"

group = smsc
smsc = fake
port = ${carrier}
our-host = 127.0.0.1
connect-allow-ip = 127.0.0.1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = ${sendsms}
sendsms-interface = 127.0.0.1
global-sender = 12345

group = sendsms-user
username = ${settings.username}
password = ${settings.password}
`,
  );
  const statusShows = (words: RegExp) =>
    vi.waitFor(async () => {
      const status = await fetch(`http://127.0.0.1:${admin}/status.txt`);
      expect(await status.text()).toMatch(words);
    }, patience);

  const bearerbox = await startProgram('bearerbox', [config]);
  await statusShows(/Status: running/);
  const smsbox = await startProgram('smsbox', [config]);
  const phones = await startProgram(FAKE_CARRIER, [
    ...`-H 127.0.0.1 -r ${carrier} -m 0`.split(' '),
    '1 2 text x',
  ]);
  await statusShows(/smsbox:[^]*\(online/);

  return {
    settings,
    /** Every SMS that reached the carrier for a number, with the header that joins it to others. */
    partsTo: (phone: string) =>
      [...phones.output().matchAll(/Got message \d+: <\S+ (\S+) (?:udh (\S+) )?\S+ (\S+)>/g)]
        .filter(([, to]) => to === phone)
        .map(([, , header = '', text = '']) => ({
          header: [...bytesOf(header)],
          text: bytesOf(text).swap16().toString('utf16le'),
        })),
    async disconnectCarrier() {
      await phones.stop();
      await statusShows(/\((re-)?connecting/);
    },
    async stop() {
      await Promise.all([phones, smsbox, bearerbox].map(program => program.stop()));
      await rm(folder, { recursive: true });
    },
  };
}
