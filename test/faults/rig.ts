import { fork } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { openDatabase } from '@huacal/server/core/database';
import { createLog } from '@huacal/server/core/log';
import { startCardStandIn } from '../../dev/cards';
import { throwawayDatabase } from '../../dev/server/databases';
import { demoTown } from '../../dev/town';
import { cuttableProxy } from '../support/cuttableProxy';
import { freePorts } from '../support/programs';
import { startRedis } from '../support/redis';

/** The store's deadline is short enough to pass during the run, and closes no store. */
const rules = {
  storeAnswerMinutes: 0.25,
  timeoutsToClose: 1000,
  requestsPerPersonPerMinute: 10_000,
};

async function killableServer(port, shared, onCrash) {
  const links = {
    phones: await cuttableProxy(`http://127.0.0.1:${port}`),
    database: await cuttableProxy(shared.databaseUrl, 5432),
    redis: await cuttableProxy(shared.redisUrl),
  };
  const options = { ...shared, port, databaseUrl: links.database.url, redisUrl: links.redis.url };
  let child;
  async function start() {
    child = fork(new URL('serverProcess.ts', import.meta.url), [JSON.stringify(options)]);
    child.on('exit', (code, signal) => signal !== 'SIGKILL' && onCrash(code));
    await once(child, 'message');
  }
  async function kill() {
    if (child.kill('SIGKILL')) {
      await once(child, 'exit');
    }
  }
  await start();
  return { url: new URL(links.phones.url).origin, links, start, kill };
}

/** Two server processes on one database, each reaching everything through links that can be cut. */
export async function startRig(onCrash) {
  const [database, redis, cards] = await Promise.all([
    throwawayDatabase(),
    startRedis(),
    startCardStandIn(),
  ]);
  const shared = {
    databaseUrl: database.url,
    redisUrl: redis.url,
    photoDir: tmpdir(),
    cards: { url: cards.url, apiKey: cards.apiKey, timeoutMs: 3000 },
    rules,
  };
  const servers = await Promise.all(
    (await freePorts(2)).map(port => killableServer(port, shared, onCrash)),
  );
  const db = openDatabase(database.url, createLog('silent'));
  return {
    servers,
    cards,
    db,
    // The shape that the test helpers take for a server.
    url: servers[0].url,
    ctx: { town: demoTown() },
    options: { databaseUrl: database.url, photoDir: shared.photoDir },
    async close() {
      await Promise.all(servers.map(server => server.kill()));
      await Promise.all([redis.stop(), cards.close(), database.drop()]);
    },
  };
}
