import type { Point } from '@huacal/contract';
import type { FlatLine } from '../geometry';

export type AreaKind = 'field' | 'wood' | 'grounds' | 'park' | 'square' | 'water' | 'building';
type RoadKind = 'path' | 'lane' | 'street' | 'avenue' | 'highway';
export type LineKind = 'stream' | 'river' | 'rail' | RoadKind;
export type SignKind = 'town' | 'village' | 'neighbourhood' | 'park' | 'landmark';

export interface Line {
  kind: LineKind;
  name?: string;
  line: FlatLine;
}

interface Sign extends Point {
  kind: SignKind;
  name: string;
}

/** All that the tiles show of a town, as plain data. */
export interface Scenery {
  areas: { kind: AreaKind; rings: FlatLine[] }[];
  lines: Line[];
  signs: Sign[];
}
