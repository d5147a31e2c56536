import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startDemoServer } from '../../dev/demoServer';
import { prepareDemo } from '../../dev/seed';
import { throwawayDatabase } from '../../dev/server/databases';
import { demoStreets, demoTown } from '../../dev/town';
import { tileRoutes } from '../../dev/town/tiles';
import { serveBuiltEntry } from '../../dev/web';

/** The demo town as `npm run dev` first shows it. */
export async function seedDemo() {
  const database = await throwawayDatabase({ isMigrated: false });
  const filesRoot = await mkdtemp(join(tmpdir(), 'huacal-screens-'));
  const remove = () => Promise.all([database.drop(), rm(filesRoot, { recursive: true })]);
  const plan = { databaseUrl: database.url, town: demoTown(), streets: demoStreets(), filesRoot };
  const filesDir = await prepareDemo(plan).catch(async error => {
    await remove();
    throw error;
  });
  return { databaseUrl: database.url, filesDir, remove };
}

const tiles = tileRoutes();

/** A running copy, so that no tour meets what another one ordered or renamed. */
export async function serveCopyOf(demo, builtDir) {
  const database = await throwawayDatabase({ isMigrated: false, copyOf: demo.databaseUrl });
  const filesDir = await mkdtemp(`${demo.filesDir}-`);
  await cp(demo.filesDir, filesDir, { recursive: true });
  const server = await startDemoServer({
    databaseUrl: database.url,
    filesDir,
    routers: [tiles],
    rules: { codesPerNetworkPerHour: 100_000 },
  });
  const web = await serveBuiltEntry(builtDir, { port: 0, apiUrl: server.url });
  async function close() {
    await web.close();
    await server.close();
    await Promise.all([database.drop(), rm(filesDir, { recursive: true })]);
  }
  return { server, webUrl: web.url, close };
}
