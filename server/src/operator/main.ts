import { exitOnStartupError, StartupError } from '../core/startupError';
import { postgresUrl } from '../settings/fields';
import { runOperator } from './program';

async function loadEnvironment() {
  const databaseUrl = postgresUrl.safeParse(process.env.DATABASE_URL?.trim() || undefined);
  if (!databaseUrl.success) {
    throw new StartupError(
      `DATABASE_URL ${databaseUrl.error.issues[0]?.message}. Set it as it is set for the server.`,
    );
  }
  return { databaseUrl: databaseUrl.data, clock: { now: () => new Date() } };
}

process.exitCode = await runOperator(process.argv.slice(2), loadEnvironment, process).catch(
  exitOnStartupError,
);
