import type { MapEntities, Plane, Tags } from '@huacal/town';

/** Metres east and north of the origin. */
export type Spot = readonly [x: number, y: number];

/** Draws map entities in metres. Lines that pass through the same spot are joined there. */
export class Sketch {
  readonly entities: MapEntities = { nodes: new Map(), ways: new Map(), relations: [] };
  private readonly nodeIds = new Map<string, number>();

  constructor(private readonly plane: Plane) {}

  node([x, y]: Spot, tags?: Tags): number {
    const key = `${Math.round(x * 10)},${Math.round(y * 10)}`;
    const id = this.nodeIds.get(key) ?? this.nodeIds.size + 1;
    if (tags || !this.nodeIds.has(key)) {
      this.nodeIds.set(key, id);
      this.entities.nodes.set(id, { ...this.plane.pointAt(x, y), tags });
    }
    return id;
  }

  line(spots: readonly Spot[], tags: Tags): number {
    const id = this.entities.ways.size + 1;
    this.entities.ways.set(id, { refs: spots.map(spot => this.node(spot)), tags });
    return id;
  }

  area(outline: readonly Spot[], tags: Tags): number {
    return this.line([...outline, ...outline.slice(0, 1)], tags);
  }
}

export const between = (a: Spot, b: Spot, share: number): Spot => [
  a[0] + (b[0] - a[0]) * share,
  a[1] + (b[1] - a[1]) * share,
];

/** Rounds a line's corners off, and leaves its two ends where they are. */
export function curved(spots: readonly Spot[], passes = 3): readonly Spot[] {
  if (passes === 0) {
    return spots;
  }
  const cut = spots
    .slice(1)
    .flatMap((spot, i) => [between(spots[i]!, spot, 0.25), between(spots[i]!, spot, 0.75)]);
  return curved([spots[0]!, ...cut, spots.at(-1)!], passes - 1);
}

/** A number from 0 to 1 that looks random, and is always the same for the same keys. */
export function chance(...keys: number[]): number {
  const wave = Math.sin(keys.reduce((mix, key) => mix * 7.13 + key * 12.9898, 1)) * 43758.5453;
  return wave - Math.floor(wave);
}

/** An uneven oval, for woods, fields and ponds. */
export function blob([x, y]: Spot, width: number, height: number): Spot[] {
  const steps = 48;
  return Array.from({ length: steps }, (_, step) => {
    const angle = (step / steps) * 2 * Math.PI;
    const swell = 0.5 + 0.07 * Math.sin(3 * angle + x) + 0.04 * Math.sin(5 * angle + y);
    return [x + Math.cos(angle) * width * swell, y + Math.sin(angle) * height * swell];
  });
}
