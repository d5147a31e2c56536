import pg from 'pg';
import type { Logger } from 'pino';

/** Columns come back in camelCase, bigints and numerics as numbers, dates as `YYYY-MM-DD`. */
export interface Sql {
  rows<Row>(text: string, values?: unknown[]): Promise<Row[]>;
  row<Row>(text: string, values?: unknown[]): Promise<Row | undefined>;
  /** For a statement that always gives a row. */
  one<Row>(text: string, values?: unknown[]): Promise<Row>;
  /** Returns how many rows it touched. */
  run(text: string, values?: unknown[]): Promise<number>;
}

export interface Transaction extends Sql {
  /** Runs, and is awaited, after the commit. A failure is logged: the change stands. */
  afterCommit(effect: () => unknown): void;
}

export interface Database extends Sql {
  /** `work` is run again after a deadlock, so its effects belong in `afterCommit`. */
  transaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  pool: pg.Pool;
}

export class DatabaseUnavailable extends Error {}

const DEADLOCK = '40P01';
const DEADLOCK_TRIES = 3;
// Lost connection, no resources, shutting down.
const OUTAGE_CLASSES = /^(08|53|57)/;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
types.setTypeParser(pg.types.builtins.DATE, String);

// Every statement is prepared once per connection, so its text must never hold a value.
const statements = new Map<string, { name: string; keys?: string[] }>();

const camelCase = (column: string) =>
  column.replace(/_(.)/g, (_, next: string) => next.toUpperCase());

function rethrow(error: unknown): never {
  const isOutage = !(error instanceof pg.DatabaseError) || OUTAGE_CLASSES.test(error.code ?? '');
  throw isOutage ? new DatabaseUnavailable('PostgreSQL is unavailable', { cause: error }) : error;
}

function sqlOn(client: pg.Pool | pg.PoolClient): Sql {
  async function execute<Row>(text: string, values?: unknown[]) {
    const statement = statements.get(text) ?? { name: `s${statements.size}` };
    statements.set(text, statement);
    const result = await client
      .query({ name: statement.name, text, values, rowMode: 'array' })
      .catch(rethrow);
    const keys = (statement.keys ??= result.fields.map(field => camelCase(field.name)));
    const rows = result.rows.map(cells => {
      const row: Record<string, unknown> = {};
      keys.forEach((key, column) => (row[key] = cells[column]));
      return row as Row;
    });
    return { rows, count: result.rowCount ?? 0 };
  }
  return {
    rows: async <Row>(text: string, values?: unknown[]) => (await execute<Row>(text, values)).rows,
    row: async <Row>(text: string, values?: unknown[]) =>
      (await execute<Row>(text, values)).rows[0],
    async one<Row>(text: string, values?: unknown[]) {
      const [row] = (await execute<Row>(text, values)).rows;
      if (!row) {
        throw new Error(`No row came from: ${text}`);
      }
      return row;
    },
    run: async (text, values) => (await execute(text, values)).count,
  };
}

export function openDatabase(connectionString: string, log: Logger): Database {
  const pool = new pg.Pool({
    connectionString,
    types,
    keepAlive: true,
    connectionTimeoutMillis: 15_000,
    query_timeout: 60_000,
  });
  // Without listeners, a dropped connection would end the process. The statement in flight
  // fails by itself, and the pool replaces the connection.
  pool.on('error', () => undefined);
  pool.on('connect', client =>
    client.on('error', err => log.warn({ err }, 'lost a connection to PostgreSQL')),
  );

  async function transaction<Result>(
    work: (tx: Transaction) => Promise<Result>,
    triesLeft = DEADLOCK_TRIES,
  ): Promise<Result> {
    const client = await pool.connect().catch(rethrow);
    const effects: (() => unknown)[] = [];
    let result: Result;
    try {
      await client.query('begin').catch(rethrow);
      result = await work({ ...sqlOn(client), afterCommit: effect => effects.push(effect) });
      await client.query('commit').catch(rethrow);
      client.release();
    } catch (error) {
      await client.query('rollback').then(() => client.release(), client.release);
      if (error instanceof pg.DatabaseError && error.code === DEADLOCK && triesLeft > 1) {
        return transaction(work, triesLeft - 1);
      }
      throw error;
    }
    for (const effect of effects) {
      try {
        await effect();
      } catch (err) {
        log.error({ err }, 'an effect failed after its commit');
      }
    }
    return result;
  }

  return { ...sqlOn(pool), transaction, pool };
}
