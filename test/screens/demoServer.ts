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

/** Seeds a temporary database and files directory with the demo data of `npm run dev`. */
export async function seedDemo() {
  const database = await createTemporaryDatabase({ isMigrated: false });
  const filesRoot = await mkdtemp(join(tmpdir(), 'huacal-screens-'));
  const remove = () => Promise.all([database.drop(), rm(filesRoot, { recursive: true })]);
  const plan = { databaseUrl: database.url, town: demoTown(), streets: demoStreets(), filesRoot };
  const filesDir = await prepareDemo(plan).catch(async error => {
    await remove();
    throw error;
  });
  return { databaseUrl: database.url, filesDir, remove };
}

/** Starts at the next 14:05 in town, so that no flow depends on the time of day of the run. */
function createAfternoonClock() {
  const startTime = inTown(Date.now(), demoTown().timeZone);
  startTime.setHours(14, 5, 0, 0);
  if (startTime.getTime() < Date.now()) {
    startTime.setDate(startTime.getDate() + 1);
  }
  const clock = movableClock();
  clock.set(startTime);
  return clock;
}

const tileRouter = tileRoutes();

/** Serves an isolated copy of `demo`, so that no flow sees the writes of another. */
export async function serveDemoCopy(demo, buildDirectory) {
  const database = await createTemporaryDatabase({ isMigrated: false, copyOf: demo.databaseUrl });
  const filesDir = await mkdtemp(`${demo.filesDir}-`);
  await cp(demo.filesDir, filesDir, { recursive: true });
  const options = {
    databaseUrl: database.url,
    filesDir,
    clock: createAfternoonClock(),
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
