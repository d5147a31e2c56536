import pg from 'pg';
import type { Context, OperatorContext } from './context';
import type { EventCommand } from './events';
import type { Job } from './module';
import { minutesAfter } from './time';

const CHANNEL = 'operator_events';
const RETRY_MS = 1000;

/** The operator's commands have no sockets, so they reach the servers through PostgreSQL. */
export async function relayToServers(ctx: OperatorContext, command: EventCommand): Promise<void> {
  // The event travels by its id, because a notification holds less than a large order.
  await ctx.db.run(
    `with added as (insert into relayed_events (event, created_at) values ($1, $2) returning id)
     select pg_notify('${CHANNEL}', id::text) from added`,
    [JSON.stringify(command), ctx.clock.now()],
  );
}

/** A relayed event can hold a whole order, with its name and address. */
export const pruneRelayedEvents: Job = {
  name: 'pruneRelayedEvents',
  everySeconds: 60,
  run: ({ db, clock }) =>
    db.run('delete from relayed_events where created_at < $1', [minutesAfter(clock.now(), -1)]),
};

export async function listenToOperator(
  ctx: Context,
  databaseUrl: string,
  on: { command(command: EventCommand): void; gap(): void },
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;

  async function connect() {
    const fresh = new pg.Client({
      connectionString: databaseUrl,
      keepAlive: true,
      connectionTimeoutMillis: 15_000,
    });
    client = fresh;
    let previous: Promise<unknown> = Promise.resolve();
    fresh.on('error', () => undefined);
    fresh.on('end', () => {
      retry = setTimeout(() => connect().then(on.gap, () => undefined), RETRY_MS);
    });
    fresh.on('notification', ({ payload }) => {
      previous = previous
        .then(() =>
          ctx.db.one<{ event: EventCommand }>('select event from relayed_events where id = $1', [
            payload,
          ]),
        )
        .then(({ event }) => on.command(event), on.gap);
    });
    await fresh.connect();
    await fresh.query(`listen ${CHANNEL}`);
  }

  await connect();
  return async () => {
    clearTimeout(retry);
    await client.removeAllListeners('end').end();
  };
}
