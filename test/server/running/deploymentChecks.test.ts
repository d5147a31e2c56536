import { once } from 'node:events';
import https from 'node:https';
import { createCardsCheck } from '@huacal/server/deployment/cards';
import { createCertificateCheck } from '@huacal/server/deployment/certificate';
import { runCheck } from '@huacal/server/deployment/check';
import { createDatabaseCheck } from '@huacal/server/deployment/database';
import { createPushCheck } from '@huacal/server/deployment/push';
import express from 'express';
import { generate } from 'selfsigned';
import { Agent, getGlobalDispatcher, setGlobalDispatcher } from 'undici';
import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase } from '../../../dev/server/databases';

/** Serves `app` over https on loopback until the test ends. Returns its URL. */
async function serveHttps(app, { isTrusted = true, validDays = 60 } = {}) {
  const { cert, private: key } = await generate([{ name: 'commonName', value: 'Huacal test' }], {
    algorithm: 'sha256',
    keyType: 'ec',
    notAfterDate: new Date(Date.now() + validDays * 86_400_000),
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  const originalDispatcher = getGlobalDispatcher();
  if (isTrusted) {
    https.globalAgent.options.ca = cert;
    setGlobalDispatcher(new Agent({ connect: { ca: cert } }));
  }
  const listener = https.createServer({ cert, key }, app).listen(0, '127.0.0.1');
  onTestFinished(() => {
    listener.close().closeAllConnections();
    delete https.globalAgent.options.ca;
    setGlobalDispatcher(originalDispatcher);
  });
  await once(listener, 'listening');
  return `https://127.0.0.1:${listener.address().port}`;
}

test('a read-only database fails', async () => {
  const database = await createTemporaryDatabase({ isMigrated: false });
  onTestFinished(database.drop);
  const url = new URL(database.url);
  url.searchParams.set('options', '-c default_transaction_read_only=on');

  expect((await runCheck(createDatabaseCheck(url.href))).fix).toContain('primary server');
});

test.each([
  ['is not trusted', { isTrusted: false }, 200, 'fullchain.pem'],
  ['expires soon', { validDays: 5 }, 200, 'certbot renew'],
  ['fronts a server that is not ready', {}, 503, 'journalctl'],
])('a certificate that %s fails', async (_name, options, healthStatus, expectedFix) => {
  const app = express().get('/health', (_req, res) => res.sendStatus(healthStatus));
  const result = await runCheck(createCertificateCheck(await serveHttps(app, options)));
  expect(result.fix).toContain(expectedFix);
});

/** The error is `errHTTPTooManyRequestsLimitTopicCreation` in ntfy's server/errors.go. */
function createFakeNtfy({ topicLimit = Infinity, anonymousStatus = 403 }) {
  const messages = [];
  return express()
    .post('/', express.json(), (req, res) =>
      messages.push(req.body) > topicLimit
        ? res.status(429).json({ code: 42911, error: 'limit reached: too many new topics' })
        : res.json({}),
    )
    .get('/:topic/json', (_req, res) => res.json(messages[0]))
    .post('/:topic', (_req, res) => res.sendStatus(anonymousStatus));
}

test.each([
  ['its default limit on new topics', { topicLimit: 100 }, /After 100 phones.*42911/],
  ['anonymous publishing', { anonymousStatus: 200 }, /Anyone can publish/],
])('ntfy with %s fails', async (_name, options, expectedFinding) => {
  const url = await serveHttps(createFakeNtfy(options));
  expect((await runCheck(createPushCheck({ url, token: 'tk' }))).finding).toMatch(expectedFinding);
});

/** The health response is that of crates/router/src/core/health_check.rs in juspay/hyperswitch. */
async function runCardsCheck({ health = { vault: true }, pageScheme = 'https', sdkStatus = 200 }) {
  const app = express()
    .get('/health/ready', (_req, res) => res.json(health))
    .use('/customers', (_req, res) => res.json({}))
    .post('/payments', (req, res) =>
      res.json({
        status: 'requires_payment_method',
        payment_link: { link: `${pageScheme}://${req.host}/page` },
      }),
    )
    .get('/page', (req, res) =>
      res.send(`<script nonce="a" src="https://${req.host}/HyperLoader.js"></script>`),
    )
    .get('/HyperLoader.js', (_req, res) => res.sendStatus(sdkStatus));
  const url = await serveHttps(app);
  return runCheck(createCardsCheck({ url, apiKey: 'key' }, url));
}

test('a switch with a vault, a public page and its SDK passes', async () => {
  expect((await runCardsCheck({})).status).toBe('passed');
});

test.each([
  ['the mock vault', { health: {} }, 'mock_locker = false'],
  ['a page that is not https', { pageScheme: 'http' }, 'base_url'],
  ['no web SDK', { sdkStatus: 404 }, 'sdk_url'],
])('a switch with %s fails', async (_name, options, expectedFix) => {
  expect((await runCardsCheck(options)).fix).toContain(expectedFix);
});
