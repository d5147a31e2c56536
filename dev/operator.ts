import { exitOnStartupError } from '@huacal/server/core/startupError';
import { runOperator } from '@huacal/server/operator/program';
import { movableClock } from './server/clock';
import { devDatabaseUrl as databaseUrl } from './server/databases';

/** The demo's database and, while the demo runs, its clock, which may have been moved forward. */
async function loadEnvironment() {
  const clock = movableClock();
  const demoTime = await fetch(`http://127.0.0.1:${process.env.PORT || 4000}/health`).then(
    answer => answer.headers.get('Date'),
    () => null,
  );
  if (demoTime && new Date(demoTime) > clock.now()) {
    clock.set(demoTime);
  }
  return { databaseUrl, clock };
}

process.exitCode = await runOperator(process.argv.slice(2), loadEnvironment, process).catch(
  exitOnStartupError,
);
