import { readFileSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { migrate } from '@huacal/server/core/migrate';
import { createHyperswitch } from '@huacal/server/gateways/hyperswitch';
import { openTown } from '@huacal/town';
import pg from 'pg';
import { startCardStandIn } from '../../dev/cards';
import { startDevServer } from '../../dev/server';
import { movableClock } from '../../dev/server/clock';
import { createTemporaryDatabase } from '../../dev/server/databases';
import { tileRoutes } from '../../dev/town/tiles';

export const FIXTURE_DIRECTORY = join(import.meta.dirname, 'fixtures/v1');

/** Long enough for every stored job to fall due, and shorter than any open order's deadline. */
const PENDING_JOB_SECONDS = 90;

export const readFixture = path => JSON.parse(readFileSync(join(FIXTURE_DIRECTORY, path), 'utf8'));

/** The ids of the stored accounts, stores, orders and handovers, by name. */
export const manifest = readFixture('manifest.json');

async function restoreDatabase(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(await readFile(join(FIXTURE_DIRECTORY, 'database.sql'), 'utf8'));
  } finally {
    await client.end();
  }
  await migrate(databaseUrl);
}

/** The current server on a migrated copy of the fixtures, after it has run their pending jobs. */
export async function startRestoredServer({ downtimeSeconds = 0 } = {}) {
  const database = await createTemporaryDatabase({ isMigrated: false });
  await restoreDatabase(database.url).catch(async error => {
    await database.drop();
    throw error;
  });
  const directory = await mkdtemp(join(tmpdir(), 'huacal-upgrade-'));
  await cp(FIXTURE_DIRECTORY, directory, { recursive: true });
  const townDirectory = join(FIXTURE_DIRECTORY, 'town');
  const cards = await startCardStandIn({ file: join(directory, 'cardGateway.json') });
  const clock = movableClock();
  clock.set(manifest.recordedAt);
  clock.advance(downtimeSeconds);
  const options = {
    databaseUrl: database.url,
    photoDir: join(directory, 'photos'),
    clock,
    town: await openTown(townDirectory),
    routers: [tileRoutes(townDirectory)],
    gateways: { cards: createHyperswitch(cards) },
  };
  const server = await startDevServer(options);
  await server.advance(PENDING_JOB_SECONDS);

  async function close() {
    await server.close();
    await cards.close();
    await database.drop();
    await rm(directory, { recursive: true, force: true });
  }
  return { ...server, options, cards, accessTokens: new Map(), close };
}
