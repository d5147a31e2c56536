import type { Point } from '@huacal/contract';
import { StartupError } from '@huacal/server/core/startupError';
import pg from 'pg';
import { z } from 'zod';
import { createDatabaseIfMissing } from '../server/databases';

interface DemoMark {
  id: string;
  /** The centre of the town that the demo stands in. Null until seeding has finished. */
  center: Point | null;
}

const postgresUrl = z.url({ protocol: /^postgres(ql)?$/ });

/** Creates the database of `databaseUrl` if it is missing. Errors omit the URL and its password. */
export async function createDemoDatabase(databaseUrl: string): Promise<void> {
  if (!postgresUrl.safeParse(databaseUrl).success) {
    throw new StartupError(
      'DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/NAME.',
    );
  }
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    if (error instanceof pg.DatabaseError) {
      throw new StartupError(
        `Can't create the database (${error.message}): set DATABASE_URL to an existing, empty one.`,
      );
    }
    throw error;
  }
}

/**
 * Takes the database for the demo until `client` ends. Its test logins let anyone in as anyone, so
 * it takes only one that is empty or that carries its own mark.
 */
export async function claimDatabase(client: pg.Client): Promise<DemoMark> {
  await client.query(`select pg_advisory_lock(hashtext('huacal_demo'))`);
  const { rows: relations } = await client.query<{ name: string }>(
    `select nspname || '.' || relname as name
     from pg_class join pg_namespace on pg_namespace.oid = relnamespace
     where nspname !~ '^pg_' and nspname <> 'information_schema'`,
  );
  if (relations.length === 0) {
    await client.query(
      `create schema huacal_demo;
       create table huacal_demo.mark as select gen_random_uuid() as id, null::jsonb as center`,
    );
  } else if (!relations.some(({ name }) => name === 'huacal_demo.mark')) {
    throw new StartupError(
      `The database "${client.database}" holds data that the demo did not put there, and was left untouched: set DATABASE_URL to a new or empty one.`,
    );
  }

  const mark = (await client.query<DemoMark>('select id, center from huacal_demo.mark')).rows[0]!;
  const wasInterrupted = relations.length > 0 && mark.center === null;
  if (wasInterrupted) {
    await client.query('drop schema public cascade; create schema public');
  }
  return mark;
}

export async function markSeeded(client: pg.Client, center: Point): Promise<void> {
  await client.query('update huacal_demo.mark set center = $1', [center]);
}
