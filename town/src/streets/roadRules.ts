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

// Private roads and gates stay open: customers live behind them.
const CLOSED_ACCESS = new Set(['no', 'agricultural', 'forestry', 'emergency']);
const SOLID_BARRIERS = new Set(['bollard', 'block', 'wall', 'fence', 'jersey_barrier']);

export const roadClassOf = (tags: Tags) => tags.highway?.replace(/_link$/, '') ?? '';

const accessOf = (tags: Tags) => tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access;

/** Undefined for a way that cannot be driven. */
export function drivingKmh(tags: Tags): number | undefined {
  const isClosed = tags.area === 'yes' || CLOSED_ACCESS.has(accessOf(tags) ?? '');
  return isClosed ? undefined : KMH_BY_CLASS.get(roadClassOf(tags));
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
