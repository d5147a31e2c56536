import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import type { AddressInfo } from 'node:net';
import { migrate } from './core/migrate';
import { exitOnStartupError } from './core/startupError';
import { serveMetrics } from './monitoring';
import { createServer } from './server';
import { loadProduction } from './settings/production';

// Longer than the card gateway may take to answer a checkout in flight.
const SHUTDOWN_LIMIT_MS = 45_000;

async function main() {
  const { settings, environment } = await loadProduction(process.env);
  const { log } = environment;
  const { TLS_CERT_FILE, TLS_KEY_FILE, TRUSTED_PROXY, METRICS_PORT } = settings;
  const readCertificate =
    TLS_CERT_FILE && TLS_KEY_FILE
      ? () => ({ cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) })
      : undefined;

  await migrate(environment.databaseUrl);
  const server = await createServer(environment, {
    trustedProxies: TRUSTED_PROXY,
    redisUrl: settings.REDIS_URL,
    createListener(app) {
      if (!readCertificate) {
        return http.createServer(app);
      }
      const listener = https.createServer(readCertificate(), app);
      process.on('SIGHUP', () => {
        try {
          listener.setSecureContext(readCertificate());
        } catch (err) {
          log.error({ err }, 'kept the old certificate');
        }
      });
      return listener;
    },
  });
  await once(server.listener.listen(settings.PORT, settings.HOST), 'listening');
  const metricsPort =
    METRICS_PORT === undefined ? undefined : await serveMetrics(server, METRICS_PORT);

  async function shutDown() {
    setTimeout(() => process.exit(1), SHUTDOWN_LIMIT_MS);
    await server.close();
    log.info('stopped');
    process.exit(0);
  }
  process.once('SIGTERM', shutDown).once('SIGINT', shutDown);
  log.info({ port: (server.listener.address() as AddressInfo).port, metricsPort }, 'ready');
}

await main().catch(exitOnStartupError);
