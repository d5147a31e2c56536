import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import express from 'express';
import { generate } from 'selfsigned';
import { Agent, setGlobalDispatcher } from 'undici';
import { createTemporaryDatabase } from '../../dev/server/databases';
import { writeDemoTown } from '../../dev/town';
import serverPackage from '../../server/package.json';
import { eventually } from './client';

// The arguments between `node` and the entry file in `npm start -w server`.
const NODE_ARGUMENTS = serverPackage.scripts.start.split(' ').slice(1, -1);

/** Runs one of the server's real entries with nothing but these settings. */
export function runEntry(entry, settings, args = [], checkoutDirectory = '.') {
  const child = spawn(process.execPath, [...NODE_ARGUMENTS, `server/src/${entry}.ts`, ...args], {
    cwd: checkoutDirectory,
    env: settings,
  });
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  return { child, output: () => output, exitCode: once(child, 'close').then(([code]) => code) };
}

/** Takes what the Kannel and ntfy adapters send, and shows the texts as the dev inbox does. */
async function startGatewayInbox() {
  const texts = [];
  const listener = express()
    .post('/cgi-bin/sendsms', express.text({ type: () => true }), (req, res) => {
      texts.unshift({ to: req.get('X-Kannel-To'), text: req.body });
      res.sendStatus(202);
    })
    .post('/', (_req, res) => res.json({}))
    .get('/dev/sms', (req, res) =>
      res.json({ items: texts.filter(({ to }) => to === req.query.phone) }),
    )
    .listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return { url: `http://127.0.0.1:${listener.address().port}`, texts, listener };
}

/** All that an operator would prepare: an empty database, a town, a certificate and settings. */
export async function prepareProduction() {
  const folder = await mkdtemp(join(tmpdir(), 'huacal-production-'));
  const database = await createTemporaryDatabase({ isMigrated: false });
  const inbox = await startGatewayInbox();
  const secret = () => randomBytes(24).toString('hex');
  const settings = {
    DATABASE_URL: database.url,
    SECRET: secret(),
    PUBLIC_URL: 'https://huacal.example',
    TOWN_DIR: join(folder, 'town'),
    PHOTO_DIR: join(folder, 'photos'),
    OPERATOR_NAME: 'Cooperativa <Huacal>',
    OPERATOR_CONTACT: 'hola@huacal.example',
    OPERATOR_PHONE: '951 100 0000',
    HOST: '127.0.0.1',
    PORT: '0',
    METRICS_PORT: '0',
    TLS_CERT_FILE: join(folder, 'cert.pem'),
    TLS_KEY_FILE: join(folder, 'key.pem'),
    KANNEL_URL: inbox.url,
    KANNEL_USERNAME: 'huacal',
    KANNEL_PASSWORD: secret(),
    NTFY_URL: inbox.url,
    NTFY_TOKEN: secret(),
    TURN_URLS: 'turn:127.0.0.1:3478',
    TURN_SECRET: secret(),
  };
  const pair = await generate([{ name: 'commonName', value: 'Huacal test' }], {
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  await Promise.all([
    writeDemoTown(settings.TOWN_DIR),
    mkdir(settings.PHOTO_DIR),
    writeFile(settings.TLS_CERT_FILE, pair.cert),
    writeFile(settings.TLS_KEY_FILE, pair.private),
  ]);
  setGlobalDispatcher(new Agent({ connect: { ca: pair.cert } }));

  const started = [];
  return {
    settings,
    texts: inbox.texts,
    async start(changes = {}, checkoutDirectory = '.') {
      const given = { ...settings, ...changes };
      const entry = runEntry('main', given, [], checkoutDirectory);
      started.push(entry);
      const [ready] = await eventually(() => {
        if (entry.child.exitCode !== null) {
          throw new Error(entry.output());
        }
        return /.*"msg":"ready".*/.exec(entry.output());
      });
      const { port, metricsPort } = JSON.parse(ready);
      const url = `${given.TLS_CERT_FILE ? 'https' : 'http'}://127.0.0.1:${port}`;
      return { ...entry, url, metricsPort, inboxUrl: inbox.url, certificate: pair.cert };
    },
    async close() {
      started.forEach(({ child }) => child.kill('SIGKILL'));
      await Promise.all(started.map(({ exitCode }) => exitCode));
      inbox.listener.close().closeAllConnections();
      await Promise.all([database.drop(), rm(folder, { recursive: true })]);
    },
  };
}
