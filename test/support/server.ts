import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createHyperswitch } from '@huacal/server/gateways/hyperswitch';
import { startCardStandIn } from '../../dev/cards';
import { startDevServer } from '../../dev/server';
import { movableClock } from '../../dev/server/clock';
import { createTemporaryDatabase } from '../../dev/server/databases';

/**
 * The real server on a throwaway database, with the real card adapter on the gateway's stand-in.
 * Takes `startDevServer`'s options, and `cardTimeoutMs`.
 */
export async function startTestServer({ cardTimeoutMs, ...overrides } = {}) {
  const copyOf = process.env.HUACAL_TEMPLATE_DATABASE_URL;
  const database = await createTemporaryDatabase({ copyOf, isMigrated: !copyOf });
  const photoDir = await mkdtemp(join(tmpdir(), 'huacal-photos-'));
  const cards = await startCardStandIn();
  const options = {
    databaseUrl: database.url,
    photoDir,
    clock: movableClock(),
    ...overrides,
    rules: {
      // Every test signs in from the same address.
      codesPerNetworkPerHour: 100_000,
      // A refresh raises order versions, so it runs only when a test runs the jobs.
      etaRefreshSeconds: 3600,
      ...overrides.rules,
    },
    gateways: {
      cards: createHyperswitch({ ...cards, timeoutMs: cardTimeoutMs }),
      ...overrides.gateways,
    },
  };

  let running;
  const server = {
    options,
    cards,
    databaseUrl: database.url,
    /** After `stop`, comes back on the same port, database and clock. */
    async start() {
      running = await startDevServer({ ...options, port: server.port ?? options.port });
      Object.assign(server, running, { close });
    },
    async stop() {
      await running?.close();
      running = undefined;
    },
  };
  async function close() {
    // A call that the gateway was told to hang would hold the server open.
    await Promise.all([server.stop(), cards.close()]);
    await Promise.all([database.drop(), rm(photoDir, { recursive: true, force: true })]);
  }
  await server.start();
  return server;
}

/** `rules` for a test that is about something else, and gives new accounts much cash to handle. */
export const NO_NEW_ACCOUNT_LIMITS = {
  newCustomerCashLimitCents: 300_000,
  newDriverCashLimitCents: 300_000,
};

/** `rules` under which no cash limit is ever reached. */
export const NO_CASH_LIMITS = {
  cashLimitCents: 10_000_000,
  customerCashLimitCents: 10_000_000,
  newCustomerCashLimitCents: 10_000_000,
  newDriverCashLimitCents: 10_000_000,
};
