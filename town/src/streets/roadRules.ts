import type { Tags } from '../entities';

// Few Mexican streets have a speed limit mapped, so the class of road stands in for it.
const KMH_BY_CLASS = new Map([
  ['motorway', 50],
  ['trunk', 50],
  ['primary', 40],
  ['secondary', 35],
  ['tertiary', 30],
  ['unclassified', 25],
  ['residential', 22],
  ['road', 22],
  ['living_street', 12],
  ['service', 12],
  ['track', 12],
]);

const UNPAVED_SURFACES = new Set([
  'unpaved',
  'compacted',
  'fine_gravel',
  'gravel',
  'pebblestone',
  'rock',
  'ground',
  'dirt',
  'earth',
  'grass',
  'mud',
  'sand',
]);
const UNPAVED_SPEED_FACTOR = 0.6;
const MIN_KMH = 10;

// Private roads stay open: customers live on them.
const CLOSED_ACCESS = new Set(['no', 'agricultural', 'forestry', 'emergency']);
const SOLID_BARRIERS = new Set([
  'bollard',
  'block',
  'wall',
  'fence',
  'jersey_barrier',
  'guard_rail',
  'retaining_wall',
  'hedge',
  'ditch',
  'debris',
  'log',
  'planter',
  'stile',
  'turnstile',
  'kissing_gate',
  'cycle_barrier',
  'motorcycle_barrier',
]);
const PASSABLE_BARRIERS = new Set([
  'no',
  'entrance',
  'toll_booth',
  'cattle_grid',
  'bump_gate',
  'border_control',
  'checkpoint',
  'height_restrictor',
  'kerb',
]);
const PUBLIC_ACCESS = new Set(['yes', 'permissive', 'designated']);

export const roadClassOf = (tags: Tags) => tags.highway?.replace(/_link$/, '') ?? '';

const accessOf = (tags: Tags) => tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access;

/** Undefined for a way that cannot be driven. */
export function drivingKmh(tags: Tags): number | undefined {
  const isClosed = tags.area === 'yes' || CLOSED_ACCESS.has(accessOf(tags) ?? '');
  const kmh = isClosed ? undefined : KMH_BY_CLASS.get(roadClassOf(tags));
  return kmh && UNPAVED_SURFACES.has(tags.surface ?? '')
    ? Math.max(MIN_KMH, Math.round(kmh * UNPAVED_SPEED_FACTOR))
    : kmh;
}

const isTagSet = (value: string | undefined) => value !== undefined && value !== 'no';

/** A road that no address opens onto: a motorway, a ramp, a bridge or a tunnel. */
export const isThroughOnly = (tags: Tags): boolean =>
  tags.highway === 'motorway' ||
  tags.motorroad === 'yes' ||
  Boolean(tags.highway?.endsWith('_link')) ||
  isTagSet(tags.bridge) ||
  (isTagSet(tags.tunnel) && tags.tunnel !== 'building_passage');

/** A barrier that opens only for those with business behind it, such as a gate, a boom or a chain. */
export function isShutGate(tags: Tags | undefined): boolean {
  if (!tags?.barrier || SOLID_BARRIERS.has(tags.barrier) || PASSABLE_BARRIERS.has(tags.barrier)) {
    return false;
  }
  return tags.locked === 'yes' || !PUBLIC_ACCESS.has(accessOf(tags) ?? '');
}

export const cutsRoad = (tags: Tags | undefined): boolean =>
  tags !== undefined && SOLID_BARRIERS.has(tags.barrier ?? '') && accessOf(tags) !== 'yes';

export function trafficFlow(tags: Tags): 'both' | 'forward' | 'backward' {
  if (tags.oneway === '-1') {
    return 'backward';
  }
  if (tags.oneway !== undefined) {
    return ['yes', 'true', '1'].includes(tags.oneway) ? 'forward' : 'both';
  }
  const isCircle = tags.junction === 'roundabout' || tags.junction === 'circular';
  return isCircle || tags.highway === 'motorway' ? 'forward' : 'both';
}

export function turnRuleOf(tags: Tags): 'no' | 'only' | undefined {
  if (tags.type !== 'restriction' || tags.except?.includes('motorcar')) {
    return undefined;
  }
  const rule = (tags['restriction:motorcar'] ?? tags.restriction)?.split('_')[0];
  return rule === 'no' || rule === 'only' ? rule : undefined;
}
