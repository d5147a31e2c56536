import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { straightMeters } from '@huacal/contract';
import { connectOrExplain, migrate } from '@huacal/server/core/migrate';
import type { Streets, Town } from '@huacal/town';
import { startDemoServer, type DemoServer } from '../demoServer';
import { claimDatabase, createDemoDatabase, markSeeded } from './demoDatabase';
import { doorFinder } from './doorways';
import { moveTown } from './moveTown';
import { getWeekStart, playPastWeek } from './pastWeek';
import { hangPictures } from './pictures';
import { settleTownsfolk } from './townsfolk';

interface DemoPlan {
  databaseUrl: string;
  town: Town;
  streets: Streets;
  /** Each database gets a folder here, for its photos and the card stand-in's records. */
  filesRoot: string;
  /** When the past week of orders ends. Its time of day decides which orders there are. */
  now?: Date;
  onSeeding?: () => void;
}

/** Creates, migrates and seeds whatever of the demo is missing. Returns the folder of its files. */
export async function prepareDemo({
  databaseUrl,
  town,
  streets,
  now = new Date(),
  ...plan
}: DemoPlan): Promise<string> {
  await createDemoDatabase(databaseUrl);
  const client = await connectOrExplain(databaseUrl);
  try {
    const { id, center } = await claimDatabase(client);
    await migrate(databaseUrl);
    const filesDir = join(plan.filesRoot, id);
    const picturesHung = join(filesDir, 'pictures-hung');
    const doorNear = doorFinder(town, streets);

    // A server of its own, so that nobody meets a half-made demo or a week of old texts.
    const backstage = async (work: (server: DemoServer) => Promise<unknown>) => {
      plan.onSeeding?.();
      await rm(filesDir, { recursive: true, force: true });
      await mkdir(filesDir, { recursive: true });
      const server = await startDemoServer({ databaseUrl, town, filesDir });
      await work(server).finally(server.close);
      await writeFile(picturesHung, '');
    };

    if (!center) {
      await backstage(async server => {
        server.clock.set(getWeekStart(now));
        const townsfolk = await settleTownsfolk(server, doorNear);
        await Promise.all([playPastWeek(server, townsfolk, now), hangPictures(server.ctx)]);
      });
    } else if (!existsSync(picturesHung)) {
      // The database outlives a checkout; the pictures do not.
      await backstage(server => hangPictures(server.ctx));
    }

    await client.query('begin');
    if (center && straightMeters(center, town.center) > 0) {
      await moveTown(client, center, doorNear);
    }
    await markSeeded(client, town.center);
    await client.query('commit');
    return filesDir;
  } finally {
    await client.end();
  }
}
