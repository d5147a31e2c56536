import http from 'node:http';
import https from 'node:https';
import type { Logger } from 'pino';
import { bindPort } from './bindPort';
import { migrate } from './core/migrate';
import { exitOnStartupError } from './core/startupError';
import { serveMetrics } from './monitoring';
import { createServer } from './server';
import { readCertificate } from './settings/certificate';
import { loadProduction } from './settings/production';
import type { Settings } from './settings/settings';

// Longer than the card gateway may take to answer a checkout in flight.
const SHUTDOWN_TIMEOUT_MS = 45_000;

function createListener(app: http.RequestListener, settings: Settings, log: Logger): http.Server {
  const { TLS_CERT_FILE, TLS_KEY_FILE } = settings;
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) {
    // Without a handler, the SIGHUP from `systemctl reload` would terminate the process.
    process.on('SIGHUP', () => log.info('no certificate to reload'));
    return http.createServer(app);
  }
  const listener = https.createServer(readCertificate(TLS_CERT_FILE, TLS_KEY_FILE), app);
  process.on('SIGHUP', () => {
    try {
      listener.setSecureContext(readCertificate(TLS_CERT_FILE, TLS_KEY_FILE));
      log.info('reloaded the certificate');
    } catch (err) {
      log.error({ err }, 'kept the old certificate');
    }
  });
  return listener;
}

async function main() {
  const { settings, environment } = await loadProduction(process.env);
  const { log } = environment;

  await migrate(environment.databaseUrl);
  const server = await createServer(environment, {
    trustedProxies: settings.TRUSTED_PROXY,
    redisUrl: settings.REDIS_URL,
    createListener: app => createListener(app, settings, log),
  });
  const { HOST, PORT, METRICS_PORT } = settings;
  const port = await bindPort(server.listener, { settingName: 'PORT', port: PORT, host: HOST });
  const metricsPort =
    METRICS_PORT === undefined ? undefined : await serveMetrics(server, METRICS_PORT);

  async function stopServer() {
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
    await server.close();
    log.info('stopped');
    process.exit(0);
  }
  process.once('SIGTERM', stopServer).once('SIGINT', stopServer);
  log.info({ port, metricsPort }, 'ready');
}

await main().catch(exitOnStartupError);
