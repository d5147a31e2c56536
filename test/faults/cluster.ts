import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { databaseLimits, openDatabase } from '@huacal/server/core/database';
import { createLog } from '@huacal/server/core/log';
import { startCardStandIn } from '../../dev/cards';
import { createTemporaryDatabase } from '../../dev/server/databases';
import { demoTown } from '../../dev/town';
import { cuttableProxy } from '../support/cuttableProxy';
import { freePorts } from '../support/programs';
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

async function startServerProcess(bundlePath, port, sharedOptions, onCrash) {
  const proxies = {
    clients: await cuttableProxy(`http://127.0.0.1:${port}`),
    database: await cuttableProxy(sharedOptions.databaseUrl, 5432),
    redis: await cuttableProxy(sharedOptions.redisUrl),
  };
  const options = {
    ...sharedOptions,
    port,
    databaseUrl: proxies.database.url,
    redisUrl: proxies.redis.url,
  };
  let child;
  // Loading takes most of a restart, so the next process loads while this one serves.
  let standby = forkStandby(bundlePath, onCrash);
  const server = {
    url: new URL(proxies.clients.url).origin,
    proxies,
    async start() {
      child = await standby;
      child.send(options);
      await once(child, 'message');
      standby = forkStandby(bundlePath, onCrash);
    },
    kill: () => killProcess(child),
  };
  await server.start();
  return server;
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
  const ports = await freePorts(2);
  const servers = await Promise.all(
    ports.map(port => startServerProcess(bundlePath, port, sharedOptions, onCrash)),
  );
  return {
    servers,
    cards,
    db: openDatabase(database.url, createLog('silent'), databaseLimits.operator),
    // The functions in test/support read `url`, `ctx.town` and `options` from their `server`.
    url: servers[0].url,
    ctx: { town: demoTown() },
    options: { databaseUrl: database.url, photoDir },
    async close() {
      await Promise.all(servers.map(server => server.kill()));
      await Promise.all([redis.stop(), cards.close(), database.drop()]);
      await rm(photoDir, { recursive: true });
      await rm(dirname(bundlePath), { recursive: true });
    },
  };
}
