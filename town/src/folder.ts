import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { box, point } from '@huacal/contract';
import { z } from 'zod';
import { routedTown } from './routing/routedTown';
import type { Scenery } from './scenery/scenery';
import type { Streets } from './streets/streets';
import type { Town, TownFacts } from './town';
import { TownError } from './townError';

/** Goes up whenever a folder made by an earlier release can no longer be read. */
const TOWN_FORMAT = 1;

export const TOWN_FILES = {
  facts: 'town.json',
  streets: 'streets.json',
  scenery: 'scenery.json',
  licence: 'LICENSE.txt',
  tiles: 'tiles',
} as const;

const LICENCE = `© OpenStreetMap contributors. This folder is made from OpenStreetMap data, and stays under
the Open Database License 1.0: https://www.openstreetmap.org/copyright
`;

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

export const readStreets = (dir: string) => readTownFile<Streets>(dir, TOWN_FILES.streets);

export async function openTown(dir: string): Promise<Town> {
  return routedTown(await readFacts(dir), await readStreets(dir));
}

export const readScenery = (dir: string) => readTownFile<Scenery>(dir, TOWN_FILES.scenery);

interface TownData {
  facts: TownFacts;
  streets: Streets;
  scenery: Scenery;
}

export async function writeTown(dir: string, { facts, streets, scenery }: TownData) {
  const stamped = { huacalTownFormat: TOWN_FORMAT, ...facts };
  await mkdir(dir, { recursive: true });
  await writeFile(join(dir, TOWN_FILES.facts), `${JSON.stringify(stamped, null, 2)}\n`);
  await writeFile(join(dir, TOWN_FILES.streets), JSON.stringify(streets));
  await writeFile(join(dir, TOWN_FILES.scenery), JSON.stringify(scenery));
  await writeFile(join(dir, TOWN_FILES.licence), LICENCE);
}
