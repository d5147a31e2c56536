import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inTown } from '@huacal/contract';
import { startDemoServer } from '../../dev/demoServer';
import { prepareDemo } from '../../dev/seed';
import { movableClock } from '../../dev/server/clock';
import { createTemporaryDatabase } from '../../dev/server/databases';
import { demoStreets, demoTown } from '../../dev/town';
import { tileRoutes } from '../../dev/town/tiles';
import { serveBuiltEntry } from '../../dev/web';

/** The next 14:05 in town, so that neither the data nor a flow depends on the run's time of day. */
function getNextAfternoon() {
  const afternoon = inTown(Date.now(), demoTown().timeZone);
  afternoon.setHours(14, 5, 0, 0);
  if (afternoon.getTime() < Date.now()) {
    afternoon.setDate(afternoon.getDate() + 1);
  }
  return new Date(afternoon.getTime());
}

/** Seeds a temporary database and files directory with the demo data of `npm run dev`. */
export async function seedDemo() {
  const database = await createTemporaryDatabase({ isMigrated: false });
  const filesRoot = await mkdtemp(join(tmpdir(), 'huacal-screens-'));
  const remove = () => Promise.all([database.drop(), rm(filesRoot, { recursive: true })]);
  const plan = { databaseUrl: database.url, town: demoTown(), streets: demoStreets(), filesRoot };
  const now = getNextAfternoon();
  const filesDir = await prepareDemo({ ...plan, now }).catch(async error => {
    await remove();
    throw error;
  });
  return { databaseUrl: database.url, filesDir, now, remove };
}

const tileRouter = tileRoutes();

/** Serves an isolated copy of `demo`, so that no flow sees the writes of another. */
export async function serveDemoCopy(demo, buildDirectory) {
  const database = await createTemporaryDatabase({ isMigrated: false, copyOf: demo.databaseUrl });
  const filesDir = await mkdtemp(`${demo.filesDir}-`);
  await cp(demo.filesDir, filesDir, { recursive: true });
  const clock = movableClock();
  clock.set(demo.now);
  const options = {
    databaseUrl: database.url,
    filesDir,
    clock,
    routers: [tileRouter],
    rules: { codesPerNetworkPerHour: 100_000 },
  };
  // `operator` reads the database and the clock from `server.options`.
  const server = { ...(await startDemoServer(options)), options };
  const web = await serveBuiltEntry(buildDirectory, { port: 0, apiUrl: server.url });
  async function close() {
    await web.close();
    await server.close();
    await Promise.all([database.drop(), rm(filesDir, { recursive: true })]);
  }
  return { server, webUrl: web.url, close };
}
