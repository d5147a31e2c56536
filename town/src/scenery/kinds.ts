import type { Tags } from '../entities';
import { roadClassOf } from '../streets/roadRules';
import type { AreaKind, LineKind, SignKind } from './scenery';

/** For each kind, the values of each tag that make it. The first kind that matches wins. */
function classifier<Kind extends string>(rules: Partial<Record<Kind, Record<string, string>>>) {
  const tests = (Object.keys(rules) as Kind[]).flatMap(kind =>
    Object.entries(rules[kind] ?? {}).map(([key, values]) => ({
      kind,
      key,
      values: new Set(values.split(' ')),
    })),
  );
  return (tags: Tags) => tests.find(({ key, values }) => values.has(tags[key] ?? ''))?.kind;
}

const openAreaKindOf = classifier<AreaKind>({
  water: {
    natural: 'water',
    waterway: 'riverbank',
    landuse: 'reservoir basin',
    amenity: 'fountain',
  },
  park: {
    leisure: 'park garden pitch playground golf_course sports_centre stadium',
    landuse: 'grass cemetery recreation_ground village_green',
  },
  wood: { natural: 'wood scrub grassland heath wetland', landuse: 'forest' },
  field: { landuse: 'farmland orchard meadow vineyard', natural: 'beach sand' },
  square: { place: 'square', highway: 'pedestrian' },
  grounds: {
    amenity: 'school university college hospital marketplace bus_station',
    landuse: 'industrial',
    aeroway: 'aerodrome',
  },
});

export function areaKindOf(tags: Tags): AreaKind | undefined {
  if (tags.building && tags.building !== 'no') {
    return 'building';
  }
  const isLoopOfRoad = tags.highway && tags.area !== 'yes' && tags.type !== 'multipolygon';
  return isLoopOfRoad ? undefined : openAreaKindOf(tags);
}

const wayKindOf = classifier<LineKind>({
  highway: { highway: 'motorway trunk primary' },
  avenue: { highway: 'secondary tertiary', aeroway: 'runway' },
  street: { highway: 'unclassified residential living_street road pedestrian' },
  lane: { highway: 'service track' },
  path: { highway: 'footway path steps cycleway' },
  river: { waterway: 'river', natural: 'coastline' },
  stream: { waterway: 'stream canal' },
  rail: { railway: 'rail' },
});

export const lineKindOf = (tags: Tags) => wayKindOf({ ...tags, highway: roadClassOf(tags) });

export const signKindOf = classifier<SignKind>({
  town: { place: 'city town' },
  village: { place: 'village hamlet' },
  neighbourhood: { place: 'suburb quarter neighbourhood' },
  park: { leisure: 'park garden stadium sports_centre', place: 'square', landuse: 'cemetery' },
  landmark: {
    amenity: 'place_of_worship marketplace hospital townhall bus_station school university',
    shop: 'mall supermarket',
  },
});
