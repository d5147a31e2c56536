import type { Box, Point } from '@huacal/contract';
import { pointsOf, type MapEntities, type Tags } from '../entities';
import { boxAround, flatten, middleOf } from '../geometry';
import { joinEndToEnd } from './chains';
import { areaKindOf, lineKindOf, signKindOf } from './kinds';
import type { LineKind, Scenery } from './scenery';
import { findSeaRings } from './sea';

const isClosed = (refs: number[]) => refs.length > 3 && refs[0] === refs.at(-1);

export function surveyScenery(
  entities: MapEntities,
  box: Box = boxAround([...entities.nodes.values()]),
): Scenery {
  const scenery: Scenery = { areas: [], lines: [], signs: [] };

  function addSign(tags: Tags | undefined, around: Point[]) {
    const kind = tags?.name && signKindOf(tags);
    if (tags?.name && kind && around.length > 0) {
      scenery.signs.push({ kind, name: tags.name, ...middleOf(boxAround(around)) });
    }
  }

  function addArea(tags: Tags, outlines: number[][]): boolean {
    const rings = outlines.map(refs => pointsOf(refs, entities)).filter(ring => ring.length > 2);
    const kind = areaKindOf(tags);
    if (kind && rings.length > 0) {
      scenery.areas.push({ kind, rings: rings.map(flatten) });
    }
    addSign(tags, rings.flat());
    return kind !== undefined;
  }

  const seaRings = findSeaRings(entities, box);
  if (seaRings.length > 0) {
    scenery.areas.push({ kind: 'water', rings: seaRings.map(flatten) });
  }
  for (const node of entities.nodes.values()) {
    addSign(node.tags, [node]);
  }
  for (const { tags, members } of entities.relations) {
    if (tags.type === 'multipolygon') {
      const ways = members.filter(({ type }) => type === 'way');
      addArea(
        tags,
        joinEndToEnd(ways.map(({ ref }) => entities.ways.get(ref)?.refs ?? [])).filter(isClosed),
      );
    }
  }

  // A street is mapped in pieces, which are often shorter than its name.
  const wholes = new Map<string, { kind: LineKind; name?: string; pieces: number[][] }>();
  for (const [id, { refs, tags }] of entities.ways) {
    const kind = isClosed(refs) && addArea(tags, [refs]) ? undefined : lineKindOf(tags);
    if (kind) {
      const key = `${kind} ${tags.name ?? id}`;
      const whole = wholes.get(key) ?? { kind, name: tags.name, pieces: [] };
      whole.pieces.push(refs);
      wholes.set(key, whole);
    }
  }
  for (const { kind, name, pieces } of wholes.values()) {
    for (const refs of joinEndToEnd(pieces)) {
      const points = pointsOf(refs, entities);
      if (points.length > 1) {
        scenery.lines.push({ kind, name, line: flatten(points) });
      }
    }
  }
  return scenery;
}
