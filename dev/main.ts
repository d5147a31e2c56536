import { join, resolve } from 'node:path';
import { exitOnStartupError, StartupError } from '@huacal/server/core/startupError';
import { openTown, readStreets, TownError } from '@huacal/town';
import { startDemoServer } from './demoServer';
import { prepareDemo } from './seed';
import { devDatabaseUrl as databaseUrl } from './server/databases';
import { demoStreets, demoTown } from './town';
import { tileRoutes } from './town/tiles';
import { startBrowserEntry } from './web';

async function onPort<Listener>(
  setting: string,
  usual: number,
  listen: (port: number) => Promise<Listener>,
) {
  const port = Number(process.env[setting] || usual);
  if (!Number.isInteger(port) || port < 0 || port > 65_535) {
    throw new StartupError(`${setting} must be a port number, such as ${usual}.`);
  }
  return listen(port).catch((error: Error) => {
    throw /already in use/.test(error.message)
      ? new StartupError(`Port ${port} is in use: stop what is using it, or set ${setting}.`)
      : error;
  });
}

async function start() {
  const { TOWN_DIR, INIT_CWD = '' } = process.env;
  const townDir = TOWN_DIR ? resolve(INIT_CWD, TOWN_DIR) : undefined;
  const town = townDir ? await openTown(townDir) : demoTown();
  const filesDir = await prepareDemo({
    databaseUrl,
    town,
    streets: townDir ? await readStreets(townDir) : demoStreets(),
    filesRoot: join(import.meta.dirname, '../.cache/demo'),
    onSeeding: () => console.log(`Setting up the demo in ${town.name}. This happens once.`),
  });

  const routers = [tileRoutes(townDir)];
  const api = await onPort('PORT', 4000, port =>
    startDemoServer({ databaseUrl, town, filesDir, routers, port }),
  );
  const web = await onPort('WEB_PORT', 4001, port => startBrowserEntry({ port, apiUrl: api.url }));
  console.log(`Huacal is running in ${town.name}.\n  Open ${web.url}\n  API  ${api.url}`);
}

await start().catch(error =>
  exitOnStartupError(error instanceof TownError ? new StartupError(error.message) : error),
);
