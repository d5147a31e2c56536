import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { databaseLimits, openDatabase } from '@huacal/server/core/database';
import { createEventPublisher } from '@huacal/server/core/events';
import { createLog } from '@huacal/server/core/log';
import { readServerSettings } from '@huacal/server/operator/serverSettings';
import { startCardStandIn } from '../../dev/cards';
import { createTemporaryDatabase } from '../../dev/server/databases';
import { demoPlaces } from '../../dev/town';
import { cuttableProxy } from '../support/cuttableProxy';
import { startRedis } from '../support/redis';
import { bundleServer } from './bundleServer';
import { rules } from './rules';

/** Returns a process that has loaded its code, and starts its server once it is sent the options. */
async function forkStandby(bundlePath, onCrash) {
  const child = fork(bundlePath, { execArgv: [] });
  child.on('exit', (exitCode, signal) => {
    if (signal !== 'SIGKILL') {
      onCrash(exitCode);
    }
  });
  await once(child, 'message');
  return child;
}

async function killProcess(child) {
  if (child.kill('SIGKILL')) {
    await once(child, 'exit');
  }
}

async function startServerProcess(bundlePath, sharedOptions, onCrash) {
  const proxies = {
    database: await cuttableProxy(sharedOptions.databaseUrl, 5432),
    redis: await cuttableProxy(sharedOptions.redisUrl),
  };
  const options = {
    ...sharedOptions,
    databaseUrl: proxies.database.url,
    redisUrl: proxies.redis.url,
  };
  let child;
  // Loading takes most of a restart, so the next process loads while this one serves.
  let standby = forkStandby(bundlePath, onCrash);
  const server = {
    proxies,
    // Each start takes a new port, because another program may bind that of a killed server.
    async start() {
      child = await standby;
      child.send(options);
      const [url] = await once(child, 'message');
      proxies.clients = await cuttableProxy(url);
      server.url = new URL(proxies.clients.url).origin;
      standby = forkStandby(bundlePath, onCrash);
    },
    async kill() {
      proxies.clients.cut();
      await killProcess(child);
    },
  };
  await server.start();
  return server;
}

/** What test/support needs of a server's context to place and approve stores and drivers. */
async function createSetupContext(databaseUrl, db) {
  const settings = await readServerSettings(databaseUrl);
  return {
    db,
    rules: settings.rules,
    town: { ...settings.town, center: demoPlaces.plaza },
    clock: { now: () => new Date() },
    events: createEventPublisher(() => undefined),
    wake: () => undefined,
  };
}

/** Starts two server processes on one database. Every connection passes through a loopback proxy. */
export async function startCluster(onCrash) {
  const bundlePath = await bundleServer();
  const [database, redis, cards, photoDir] = await Promise.all([
    createTemporaryDatabase(),
    startRedis(),
    startCardStandIn(),
    mkdtemp(join(tmpdir(), 'huacal-photos-')),
  ]);
  const sharedOptions = {
    databaseUrl: database.url,
    redisUrl: redis.url,
    photoDir,
    cards: { url: cards.url, apiKey: cards.apiKey, timeoutMs: 3000 },
    rules,
  };
  const startServer = () => startServerProcess(bundlePath, sharedOptions, onCrash);
  const servers = await Promise.all([startServer(), startServer()]);
  const db = openDatabase(database.url, createLog('silent'), databaseLimits.operator);
  const ctx = await createSetupContext(database.url, db);
  return {
    servers,
    cards,
    db,
    // The functions in test/support read `url`, `ctx` and `options` from their `server`.
    url: servers[0].url,
    ctx,
    options: { databaseUrl: database.url, photoDir, town: ctx.town },
    async close() {
      await Promise.all(servers.map(server => server.kill()));
      await Promise.all([redis.stop(), cards.close(), database.drop()]);
      await rm(photoDir, { recursive: true });
      await rm(dirname(bundlePath), { recursive: true });
    },
  };
}
