import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { StartupError } from './startupError';

export async function connectOrExplain(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 15_000 });
  try {
    await client.connect();
  } catch (error) {
    const cause = error instanceof pg.DatabaseError ? ` (${error.message})` : '';
    throw new StartupError(
      `Can't reach PostgreSQL at ${client.host}:${client.port}${cause}: start it, or set DATABASE_URL to its address.`,
    );
  }
  return client;
}

// A cluster made with no locale defaults to SQL_ASCII. Migrations pass there, but menus cannot be saved.
export async function requireUtf8(client: pg.Client): Promise<void> {
  const { rowCount } = await client.query(`select where getdatabaseencoding() = 'UTF8'`);
  if (!rowCount) {
    throw new StartupError(
      `The database "${client.database}" is not in UTF8: make it with createdb --encoding UTF8 --template template0.`,
    );
  }
}

export async function migrate(databaseUrl: string): Promise<void> {
  const dbClient = await connectOrExplain(databaseUrl);
  try {
    await requireUtf8(dbClient);
    await runner({
      dbClient,
      dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      // Of two servers that start together, the second waits and then finds nothing to do.
      advisoryLockMode: 'wait',
      log: () => undefined,
    });
  } finally {
    await dbClient.end();
  }
}
