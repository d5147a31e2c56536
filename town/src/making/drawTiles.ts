import { mkdirSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { dirname, join } from 'node:path';
import type { Box } from '@huacal/contract';
import { readFacts, readScenery, TOWN_FILES } from '../folder';
import type { Scenery } from '../scenery/scenery';
import { pathOf, tilesCovering } from '../tiles/grid';
import { tilePainter } from '../tiles/painter';
import type { Progress } from './progress';
import { replaceFolder } from './replaceFolder';

export async function drawTiles(scenery: Scenery, box: Box, dir: string, progress: Progress) {
  const tiles = tilesCovering(box);
  const advance = progress('Drawing the tiles', tiles.length);
  const paint = tilePainter(scenery);
  const waiting = tiles.values();
  // Tiles are compressed on other threads, so several are kept under way.
  const workers = Array.from({ length: availableParallelism() + 1 }, async () => {
    for (const tile of waiting) {
      const png = await paint(tile);
      const file = join(dir, pathOf(tile));
      mkdirSync(dirname(file), { recursive: true });
      writeFileSync(file, png);
      advance(1);
    }
  });
  const failure = (await Promise.allSettled(workers)).find(end => end.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
}

/** Draws, or draws again, the tiles of a town folder that is already made. */
export async function addTiles(townDir: string, progress: Progress) {
  const { box } = await readFacts(townDir);
  const scenery = await readScenery(townDir);
  await replaceFolder(join(townDir, TOWN_FILES.tiles), draft =>
    drawTiles(scenery, box, draft, progress),
  );
}
