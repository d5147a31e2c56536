import { isInBox, straightMeters, type Box, type Point } from '@huacal/contract';
import { pointsOf, type MapEntities, type Tags } from '../entities';
import { boxAround, middleOf } from '../geometry';
import type { Neighbourhood } from './streets';

const NEIGHBOURHOOD_KINDS = new Set(['neighbourhood', 'quarter', 'suburb', 'village', 'hamlet']);
const SETTLEMENTS_BY_SIZE = ['city', 'town', 'village'];

const neighbourhoodName = (tags: Tags = {}) =>
  NEIGHBOURHOOD_KINDS.has(tags.place ?? '') ? tags.name : undefined;

export function findNeighbourhoods(entities: MapEntities): Neighbourhood[] {
  const found: Neighbourhood[] = [];
  for (const { lat, lng, tags } of entities.nodes.values()) {
    const name = neighbourhoodName(tags);
    if (name) {
      found.push({ name, lat, lng });
    }
  }
  for (const { refs, tags } of entities.ways.values()) {
    const name = neighbourhoodName(tags);
    const outline = name ? pointsOf(refs, entities) : [];
    if (name && outline.length > 0) {
      found.push({ name, ...middleOf(boxAround(outline)) });
    }
  }
  return found;
}

/** Where the map marks the largest settlement in the box, or failing that the box's middle. */
export function findCenter({ nodes }: MapEntities, box: Box): Point {
  const middle = middleOf(box);
  const places = [...nodes.values()]
    .filter(node => node.tags?.place && isInBox(node, box))
    .sort((a, b) => straightMeters(a, middle) - straightMeters(b, middle));
  const [{ lat, lng } = middle] = SETTLEMENTS_BY_SIZE.flatMap(kind =>
    places.filter(place => place.tags?.place === kind),
  );
  return { lat, lng };
}
