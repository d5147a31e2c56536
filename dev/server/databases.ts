import { randomBytes } from 'node:crypto';
import { connectOrExplain, migrate } from '@huacal/server/core/migrate';
import pg from 'pg';

export const devDatabaseUrl =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/huacal_dev';

const nameIn = (databaseUrl: string) => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

const siblingOf = (databaseUrl: string, name: string) =>
  Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;

async function onItsServer(
  databaseUrl: string,
  work: (client: pg.Client, name: string) => Promise<unknown>,
) {
  const client = await connectOrExplain(siblingOf(databaseUrl, 'postgres'));
  await work(client, nameIn(databaseUrl)).finally(() => client.end());
}

export const createDatabaseIfMissing = (databaseUrl: string, copyOf?: string) =>
  onItsServer(databaseUrl, async (client, name) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (!rowCount) {
      const template = pg.escapeIdentifier(copyOf ? nameIn(copyOf) : 'template1');
      await client.query(`create database ${pg.escapeIdentifier(name)} template ${template}`);
    }
  });

/** A new database on the same PostgreSQL server as the dev one. `copyOf` is another's address. */
export async function createTemporaryDatabase({ isMigrated = true, copyOf = '' } = {}) {
  const url = siblingOf(devDatabaseUrl, `huacal_test_${randomBytes(6).toString('hex')}`);
  const drop = () =>
    onItsServer(url, (client, name) =>
      client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`),
    );
  await createDatabaseIfMissing(url, copyOf);
  if (isMigrated) {
    await migrate(url).catch(async error => {
      await drop();
      throw error;
    });
  }
  return { url, drop };
}
