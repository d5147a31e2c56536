import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { box, point } from '@huacal/contract';
import { z } from 'zod';
import { routedTown } from './routing/routedTown';
import type { Scenery } from './scenery/scenery';
import type { Streets } from './streets/streets';
import type { Town, TownFacts } from './town';
import { TownError } from './townError';

/** Goes up whenever a folder made by an earlier release can no longer be read. */
export const TOWN_FORMAT = 1;

export const TOWN_FILES = {
  facts: 'town.json',
  streets: 'streets.json',
  scenery: 'scenery.json',
  licence: 'LICENSE.txt',
  tiles: 'tiles',
} as const;

const stamp = z.object({ huacalTownFormat: z.number() });
const townFacts = z.object({ name: z.string(), timeZone: z.string(), box, center: point });

async function readTownFile<Content>(dir: string, file: string): Promise<Content> {
  try {
    return JSON.parse(await readFile(join(dir, file), 'utf8'));
  } catch (cause) {
    throw new TownError(
      `${dir} is not a town folder: its ${file} is missing or damaged. Make one with "npm run town".`,
      { cause },
    );
  }
}

export async function isTownFolder(dir: string): Promise<boolean> {
  return stamp.safeParse(await readTownFile(dir, TOWN_FILES.facts).catch(() => null)).success;
}

export async function readFacts(dir: string): Promise<TownFacts> {
  const content = await readTownFile(dir, TOWN_FILES.facts);
  const facts = townFacts.safeParse(content);
  if (stamp.safeParse(content).data?.huacalTownFormat !== TOWN_FORMAT || !facts.success) {
    throw new TownError(
      `${dir} is not in the town format that this release reads. Make it again with "npm run town".`,
    );
  }
  return facts.data;
}

export async function openTown(dir: string): Promise<Town> {
  return routedTown(await readFacts(dir), await readTownFile<Streets>(dir, TOWN_FILES.streets));
}

export const readScenery = (dir: string) => readTownFile<Scenery>(dir, TOWN_FILES.scenery);
