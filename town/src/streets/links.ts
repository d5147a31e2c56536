import { pointsOf, type MapEntities } from '../entities';
import { flatten } from '../geometry';
import { cutsRoad, drivingKmh, isShutGate, isThroughOnly, trafficFlow } from './roadRules';
import type { Link } from './streets';

export interface WayLink {
  wayId: number;
  link: Link;
}

/** Cuts every drivable way wherever it meets another. */
export function cutIntoLinks(entities: MapEntities) {
  const roads = [...entities.ways].flatMap(([wayId, way]) => {
    const kmh = drivingKmh(way.tags);
    return kmh === undefined ? [] : [{ wayId, kmh, ...way }];
  });
  const visits = new Map<number, number>();
  for (const ref of roads.flatMap(road => road.refs)) {
    visits.set(ref, (visits.get(ref) ?? 0) + 1);
  }

  const junctionByNode = new Map<number, number>();
  let junctionCount = 0;
  const junctionsByGate = new Map<number, number[]>();
  const isGate = (ref: number) => isShutGate(entities.nodes.get(ref)?.tags);
  const isBarrier = (ref: number) => isGate(ref) || cutsRoad(entities.nodes.get(ref)?.tags);
  function junctionAt(ref: number): number {
    // Each side of a barrier is a dead end of its own.
    if (isBarrier(ref) || !junctionByNode.has(ref)) {
      junctionByNode.set(ref, junctionCount++);
    }
    const junction = junctionByNode.get(ref)!;
    if (isGate(ref)) {
      junctionsByGate.set(ref, [...(junctionsByGate.get(ref) ?? []), junction]);
    }
    return junction;
  }

  const wayLinks: WayLink[] = [];
  for (const { wayId, kmh, refs, tags } of roads) {
    const flow = trafficFlow(tags);
    const throughOnly = isThroughOnly(tags) || undefined;
    let stretch: number[] = [];
    const endStretch = (next: number[]) => {
      if (stretch.length > 1) {
        const ends = { from: junctionAt(stretch[0]!), to: junctionAt(stretch.at(-1)!) };
        const line = flatten(pointsOf(stretch, entities));
        wayLinks.push({
          wayId,
          link: { ...ends, kmh, oneWay: flow !== 'both', name: tags.name, throughOnly, line },
        });
      }
      stretch = next;
    };
    for (const ref of flow === 'backward' ? refs.toReversed() : refs) {
      if (!entities.nodes.has(ref)) {
        endStretch([]);
        continue;
      }
      stretch.push(ref);
      if (visits.get(ref)! > 1 || isBarrier(ref)) {
        endStretch([ref]);
      }
    }
    endStretch([]);
  }
  return { wayLinks, junctionCount, junctionByNode, gates: [...junctionsByGate.values()] };
}
