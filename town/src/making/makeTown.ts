import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { isInBox, type Box } from '@huacal/contract';
import { isTownFolder, TOWN_FILES, writeTown } from '../folder';
import { unflatten } from '../geometry';
import { surveyScenery } from '../scenery/survey';
import { findCenter } from '../streets/places';
import { surveyStreets } from '../streets/survey';
import type { TownFacts } from '../town';
import { TownError } from '../townError';
import { drawTiles } from './drawTiles';
import { readExtract } from './extract';
import type { Progress } from './progress';
import { replaceFolder } from './replaceFolder';

interface TownPlan {
  file: string;
  name: string;
  timeZone: string;
  out: string;
  box?: Box;
  tiles: boolean;
}

function checkedTimeZone(typed: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone: typed.trim() }).resolvedOptions().timeZone;
  } catch {
    throw new TownError(
      `"${typed}" is not a time zone. Use an IANA name, such as America/Mexico_City.`,
    );
  }
}

/** Only a town's own files may be replaced. */
async function checkReplaceable(dir: string) {
  const entries = await readdir(dir).catch((cause: NodeJS.ErrnoException) => {
    if (cause.code === 'ENOENT') {
      return [];
    }
    throw new TownError(`Can't use ${dir} as a folder. Choose another --out.`, { cause });
  });
  const ours: string[] = (await isTownFolder(dir)) ? Object.values(TOWN_FILES) : [];
  const stranger = entries.find(entry => !ours.includes(entry) && entry !== '.DS_Store');
  if (stranger) {
    throw new TownError(
      `${dir} holds ${stranger}, which is no part of a town. Choose a new or empty folder for --out.`,
    );
  }
}

export async function makeTown(plan: TownPlan, progress: Progress): Promise<TownFacts> {
  const name = plan.name.trim();
  if (!name) {
    throw new TownError('The town needs a --name.');
  }
  const timeZone = checkedTimeZone(plan.timeZone);
  await checkReplaceable(plan.out);

  const { entities, box } = await readExtract(plan.file, plan.box, progress);
  const advance = progress('Surveying the streets', 2);
  const streets = surveyStreets(entities);
  if (!streets.links.some(({ line }) => unflatten(line).some(point => isInBox(point, box)))) {
    throw new TownError(
      `${plan.file} has no streets in the town's box. It may be cut off, or cover another place.`,
    );
  }
  advance(1);
  const scenery = surveyScenery(entities, box);
  advance(1);

  const facts = { name, timeZone, box, center: findCenter(entities, box) };
  await replaceFolder(plan.out, async draft => {
    await writeTown(draft, { facts, streets, scenery });
    if (plan.tiles) {
      await drawTiles(scenery, box, join(draft, TOWN_FILES.tiles), progress);
    }
  });
  return facts;
}
