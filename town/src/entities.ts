import type { Point } from '@huacal/contract';

export type Tags = Readonly<Partial<Record<string, string>>>;

interface MapNode extends Point {
  tags?: Tags;
}

interface MapWay {
  refs: number[];
  tags: Tags;
}

export interface MapRelation {
  members: { type: 'node' | 'way' | 'relation'; ref: number; role: string }[];
  tags: Tags;
}

/** OpenStreetMap's three kinds of thing. Nodes and ways are keyed by id. */
export interface MapEntities {
  nodes: Map<number, MapNode>;
  ways: Map<number, MapWay>;
  relations: MapRelation[];
}

/** An extract clipped at its edge keeps references to nodes that it left out. */
export const pointsOf = (refs: readonly number[], { nodes }: MapEntities): Point[] =>
  refs.flatMap(ref => nodes.get(ref) ?? []);
