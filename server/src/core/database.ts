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

/** Statements that are started together run in that order, and share one round trip. */
export interface Transaction extends Sql {
  /** Runs, and is awaited, after the commit. A failure is logged: the change stands. */
  afterCommit(effect: () => unknown): void;
}

interface TransactionOptions {
  /** False fails at the first lock timeout, for a job that will run again anyway. Default: true. */
  retryOnLock?: boolean;
}

export interface Database extends Sql {
  /** `work` is run again after a lock timeout or deadlock, so its effects belong in `afterCommit`. */
  transaction<Result>(
    work: (tx: Transaction) => Promise<Result>,
    options?: TransactionOptions,
  ): Promise<Result>;
  /** How many statements and transactions are waiting for a connection. */
  getWaitingCount(): number;
  close(): Promise<void>;
}

/** A timeout of 0 disables it. */
export interface DatabaseLimits {
  connections: number;
  /** A separate pool for work that has met a lock, so that it cannot exhaust `connections`. */
  retryConnections: number;
  statementTimeoutMs: number;
  idleTransactionTimeoutMs: number;
}

export const databaseLimits = {
  requests: {
    connections: 10,
    retryConnections: 3,
    statementTimeoutMs: 15_000,
    idleTransactionTimeoutMs: 30_000,
  },
  jobs: {
    connections: 4,
    retryConnections: 1,
    statementTimeoutMs: 60_000,
    idleTransactionTimeoutMs: 30_000,
  },
  // An export scans all history, and keeps its cursor open for as long as its reader takes.
  operator: {
    connections: 4,
    retryConnections: 1,
    statementTimeoutMs: 0,
    idleTransactionTimeoutMs: 0,
  },
} satisfies Record<string, DatabaseLimits>;

/**
 * An SQL expression that lets its transaction commit before the disk is flushed. A crash of PostgreSQL
 * can lose the last second of such writes, so it is only for a lone statement that would be redone.
 */
export const COMMIT_WITHOUT_FLUSH = `set_config('synchronous_commit', 'off', true)`;

export class DatabaseUnavailable extends Error {}

/** Another transaction held a lock for too long. Nothing was changed, so the caller may retry. */
export class LockTimeout extends DatabaseUnavailable {}

// Short, because a statement that waits for a lock occupies a connection.
const LOCK_TIMEOUT_MS = 100;
// Work that meets a lock fails once no retry has succeeded for this long. A lock that is merely
// contended keeps changing hands, so its waiters go on until `statementTimeoutMs`.
const LOCK_RETRY_MS = 4_000;
const MIN_LOCK_ATTEMPTS = 3;
// A new connection parses and plans every statement again, which costs more than running it.
const IDLE_CONNECTION_MS = 300_000;
// A town's tables fit in memory, so an index is cheaper than the default assumes. Compiling a plan
// takes longer than any request may.
const PLANNER_OPTIONS = '-c random_page_cost=1.1 -c jit=off';

// Deadlock, lock timeout, query canceled. PostgreSQL reports a lock timeout as the last if it fires
// between two lock waits of one statement.
const LOCK_ERROR_CODES = /^(40P01|55P03|57014)$/;
// Lost connection, no resources, shutting down, idle-transaction timeout.
const OUTAGE_CODES = /^(08|53|57P|25P03)/;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
types.setTypeParser(pg.types.builtins.DATE, String);

// Every statement is prepared once per connection, so its text must never hold a value.
const statements = new Map<string, { name: string; keys?: string[] }>();

const camelCase = (column: string) =>
  column.replace(/_(.)/g, (_, next: string) => next.toUpperCase());

function rethrow(error: unknown): never {
  const isOutage = !(error instanceof pg.DatabaseError) || OUTAGE_CODES.test(error.code ?? '');
  throw isOutage ? new DatabaseUnavailable('PostgreSQL is unavailable', { cause: error }) : error;
}

const isLockError = (error: unknown) =>
  error instanceof pg.DatabaseError && LOCK_ERROR_CODES.test(error.code ?? '');

function createSql(runQuery: (query: pg.QueryArrayConfig) => Promise<pg.QueryArrayResult>): Sql {
  async function execute<Row>(text: string, values?: unknown[]) {
    const statement = statements.get(text) ?? { name: `s${statements.size}` };
    statements.set(text, statement);
    const result = await runQuery({ name: statement.name, text, values, rowMode: 'array' });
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

function createPool(connectionString: string, log: Logger, limits: DatabaseLimits, max: number) {
  const pool = new pg.Pool({
    connectionString,
    types,
    max,
    keepAlive: true,
    pipeline: true,
    // pg reads PGOPTIONS only when `options` is unset.
    options: `${PLANNER_OPTIONS} ${process.env.PGOPTIONS ?? ''}`,
    idleTimeoutMillis: IDLE_CONNECTION_MS,
    connectionTimeoutMillis: 15_000,
    lock_timeout: LOCK_TIMEOUT_MS,
    statement_timeout: limits.statementTimeoutMs,
    idle_in_transaction_session_timeout: limits.idleTransactionTimeoutMs,
    // Enforced by the client, for a connection that has gone silent.
    query_timeout: 2 * limits.statementTimeoutMs,
  });
  // Without listeners, a dropped connection would end the process. The statement in flight
  // fails by itself, and the pool replaces the connection.
  pool.on('error', () => undefined);
  pool.on('connect', client =>
    client.on('error', err => log.warn({ err }, 'lost a connection to PostgreSQL')),
  );
  return pool;
}

/** Unlike `pool.query`, it keeps the connection after a lock timeout. */
async function runStatement(pool: pg.Pool, query: pg.QueryArrayConfig) {
  const client = await pool.connect().catch(rethrow);
  try {
    const result = await client.query(query);
    client.release();
    return result;
  } catch (error) {
    client.release(!isLockError(error));
    return rethrow(error);
  }
}

/** Sends all the statements of the current tick in one system call. */
function corkUntilNextTick({ connection: { stream } }: pg.PoolClient) {
  stream.cork();
  process.nextTick(() => stream.uncork());
}

async function runTransaction<Result>(pool: pg.Pool, work: (tx: Transaction) => Promise<Result>) {
  const client = await pool.connect().catch(rethrow);
  const effects: (() => unknown)[] = [];
  // Later statements fail with this error too, since their own would not name the cause.
  let firstError: unknown;
  const sql = createSql(query => {
    if (firstError) {
      rethrow(firstError);
    }
    corkUntilNextTick(client);
    return client.query(query).catch(error => rethrow((firstError ??= error)));
  });
  const runWork = async () => work({ ...sql, afterCommit: effect => effects.push(effect) });
  try {
    const [, result] = await Promise.all([sql.run('begin'), runWork()]);
    await sql.run('commit');
    client.release();
    return { result, effects };
  } catch (error) {
    // A branch of `work` that is still running must not use the connection after its release.
    firstError ??= error;
    await client.query('rollback').then(() => client.release(), client.release);
    throw error;
  }
}

export function openDatabase(
  connectionString: string,
  log: Logger,
  limits: DatabaseLimits = databaseLimits.requests,
): Database {
  const mainPool = createPool(connectionString, log, limits, limits.connections);
  const retryPool = createPool(connectionString, log, limits, limits.retryConnections);
  let lastRetrySuccessTime = 0;

  /**
   * Blocked operations take turns on `retryPool`, `LOCK_TIMEOUT_MS` at a time, so one that met a
   * brief lock does not wait until those behind a long one have failed.
   */
  async function runWithLockRetry<Result>(
    operation: (pool: pg.Pool) => Promise<Result>,
    { retryOnLock = true }: TransactionOptions = {},
  ): Promise<Result> {
    const startTime = performance.now();
    for (let attempt = 1; ; attempt++) {
      try {
        if (attempt === 1) {
          return await operation(mainPool);
        }
        const result = await operation(retryPool);
        lastRetrySuccessTime = performance.now();
        return result;
      } catch (error) {
        if (!isLockError(error)) {
          throw error;
        }
        const elapsedMs = performance.now() - startTime;
        if (limits.statementTimeoutMs > 0 && elapsedMs >= limits.statementTimeoutMs) {
          throw new DatabaseUnavailable('statementTimeoutMs was exceeded', { cause: error });
        }
        const stalledMs = performance.now() - Math.max(startTime, lastRetrySuccessTime);
        if (!retryOnLock || (attempt >= MIN_LOCK_ATTEMPTS && stalledMs >= LOCK_RETRY_MS)) {
          throw new LockTimeout('Timed out waiting for a lock', { cause: error });
        }
      }
    }
  }

  return {
    ...createSql(query => runWithLockRetry(pool => runStatement(pool, query))),
    async transaction(work, options) {
      const { result, effects } = await runWithLockRetry(
        pool => runTransaction(pool, work),
        options,
      );
      for (const effect of effects) {
        try {
          await effect();
        } catch (err) {
          log.error({ err }, 'an effect failed after its commit');
        }
      }
      return result;
    },
    getWaitingCount: () => mainPool.waitingCount + retryPool.waitingCount,
    async close() {
      await Promise.all([mainPool.end(), retryPool.end()]);
    },
  };
}
