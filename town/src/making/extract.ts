import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { TransformCallback } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { isInBox, type Box } from '@huacal/contract';
import { OSMTransform } from 'osm-pbf-parser-node';
import type { MapEntities, MapRelation, Tags } from '../entities';
import { expandBox } from '../geometry';
import { TownError } from '../townError';
import type { Progress } from './progress';
import { BOX_HELP, checkedBox } from './serviceArea';

// About 5 km: a trip between two points in the box may leave it for a stretch.
const MARGIN_DEGREES = 0.05;

type Entry =
  | { type?: undefined; bbox: Record<'left' | 'right' | 'top' | 'bottom', number> | null }
  | { type: 'node'; id: number; lat: number; lon: number; tags?: Tags }
  | { type: 'way'; id: number; refs: number[]; tags?: Tags }
  | { type: 'relation'; members: MapRelation['members']; tags?: Tags };

/** The library throws at damaged data, where a stream must report it or end the process. */
class Parser extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, next: TransformCallback) {
    try {
      super._transform(chunk, encoding, next);
    } catch (error) {
      next(error as Error);
    }
  }
}

async function checkKind(file: string) {
  const opening = await buffer(createReadStream(file, { end: 31 })).catch(cause => {
    throw new TownError(`Can't read ${file}: check that the file is there.`, { cause });
  });
  if (!opening.includes('OSMHeader')) {
    throw new TownError(`${file} is not an OpenStreetMap extract in the .osm.pbf format.`);
  }
}

function boxInHeader(file: string, header: Entry): Box {
  if (header.type !== undefined || !header.bbox) {
    throw new TownError(`${file} does not say what area it covers. Give ${BOX_HELP}.`);
  }
  const { left, bottom, right, top } = header.bbox;
  return checkedBox({ west: left / 1e9, south: bottom / 1e9, east: right / 1e9, north: top / 1e9 });
}

/** Extracts list nodes, then ways, then relations, so each can be judged by those already kept. */
function keepIfWithin(reach: Box, entry: Entry, { nodes, ways, relations }: MapEntities) {
  if (entry.type === 'node') {
    const node = { lat: entry.lat, lng: entry.lon, tags: entry.tags };
    if (isInBox(node, reach)) {
      nodes.set(entry.id, node);
    }
  } else if (entry.type === 'way' && entry.refs.some(ref => nodes.has(ref))) {
    ways.set(entry.id, { refs: entry.refs, tags: entry.tags ?? {} });
  } else if (entry.type === 'relation' && entry.members.some(({ ref }) => ways.has(ref))) {
    relations.push({ members: entry.members, tags: entry.tags ?? {} });
  }
}

/** Reads what lies in and around a box, which is the extract's own unless one is chosen. */
export async function readExtract(file: string, chosenBox: Box | undefined, progress: Progress) {
  await checkKind(file);
  const advance = progress('Reading the extract', (await stat(file)).size);
  const entities: MapEntities = { nodes: new Map(), ways: new Map(), relations: [] };
  const bytes = createReadStream(file).on('data', chunk => advance(chunk.length));
  let box = chosenBox;
  let refusal: unknown;

  async function collect(batches: AsyncIterable<Entry[]>) {
    for await (const batch of batches) {
      try {
        box ??= boxInHeader(file, batch[0]!);
      } catch (error) {
        // Kept aside, since the pipeline reports only that its streams were cut short.
        throw (refusal = error);
      }
      const reach = expandBox(box, MARGIN_DEGREES);
      batch.forEach(entry => keepIfWithin(reach, entry, entities));
    }
  }
  await pipeline(bytes, new Parser(), collect).catch(cause => {
    throw refusal ?? new TownError(`${file} is cut off or damaged. Download it again.`, { cause });
  });
  return { entities, box: box! };
}
