import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { eventually } from './client';
import { freePorts, startProgram } from './programs';

/** Real coturn on loopback, relaying to nothing but itself. */
export async function startCoturn({ allowedPeerIp = '127.0.0.1' } = {}) {
  const [port] = await freePorts(1);
  const folder = await mkdtemp(join(tmpdir(), 'huacal-coturn-'));
  const secret = randomUUID();
  const settings =
    `listening-ip=127.0.0.1 relay-ip=127.0.0.1 listening-port=${port} realm=calls.test
    use-auth-secret static-auth-secret=${secret} fingerprint relay-threads=1 log-file=stdout
    no-tls no-dtls no-cli no-tcp-relay no-rfc5780 no-multicast-peers
    allow-loopback-peers denied-peer-ip=0.0.0.0-255.255.255.255 allowed-peer-ip=${allowedPeerIp}`
      .split(/\s+/)
      .concat(`pidfile=${join(folder, 'pid')}`, `userdb=${join(folder, 'users')}`);
  const program = await startProgram('turnserver', [
    '-n',
    ...settings.map(setting => `--${setting}`),
  ]);
  await eventually(() => program.output().includes('Total General servers'), 'coturn to start');
  const pid = Number(await eventually(() => readFile(join(folder, 'pid'), 'utf8').catch(() => '')));
  return {
    urls: [`turn:127.0.0.1:${port}?transport=udp`],
    secret,
    freeze: () => process.kill(pid, 'SIGSTOP'),
    thaw: () => process.kill(pid, 'SIGCONT'),
    async stop() {
      await program.stop();
      await rm(folder, { recursive: true });
    },
  };
}
