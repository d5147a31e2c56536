import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { readScenery } from '@huacal/town';
import type { TilePainter } from '@huacal/town/tiles';
import { Router } from 'express';
import { demoScenery } from './index';

const root = join(import.meta.dirname, '../..');

/** Changes with the town and with the code that paints it, so a kept tile is never stale. */
async function editionOf(scenery: unknown): Promise<string> {
  const hash = createHash('sha256').update(JSON.stringify(scenery));
  const sources = join(root, 'town/src/tiles');
  for (const file of await readdir(sources)) {
    hash.update(await readFile(join(sources, file)));
  }
  return hash.digest('hex').slice(0, 16);
}

async function openAtlas(townDir?: string) {
  const { pathOf, tilePainter, ZOOMS } = await import('@huacal/town/tiles');
  const scenery = townDir ? await readScenery(townDir) : demoScenery();
  const cacheDir = join(root, '.cache/tiles', await editionOf(scenery));
  const paint = tilePainter(scenery);

  const read: TilePainter = tile => {
    const file = join(cacheDir, pathOf(tile));
    return readFile(file).catch(async () => {
      const png = await paint(tile);
      // Several test servers share the cache, and none may read half a file.
      const draft = `${file}.${randomUUID()}`;
      await mkdir(dirname(file), { recursive: true });
      await writeFile(draft, png);
      await rename(draft, file);
      return png;
    });
  };
  return { zooms: ZOOMS, read };
}

const atlases = new Map<string | undefined, ReturnType<typeof openAtlas>>();

/** Draws each tile when it is first asked for, with the code that draws a release's. */
export function tileRoutes(townDir?: string): Router {
  return Router().get(/^\/dev\/tiles\/(\d+)\/(\d{1,5})\/(\d{1,5})\.png$/, async (req, res) => {
    const opening = atlases.get(townDir) ?? openAtlas(townDir);
    atlases.set(townDir, opening);
    const { zooms, read } = await opening;
    const [z = 0, x = 0, y = 0] = Object.values(req.params).map(Number);
    if (zooms.includes(z)) {
      res.type('png').send(await read({ z, x, y }));
    } else {
      res.sendStatus(404);
    }
  });
}
