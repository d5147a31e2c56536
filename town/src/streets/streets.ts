import type { Point } from '@huacal/contract';
import type { FlatLine } from '../geometry';

/** A stretch of road between two junctions. A one-way link is driven from `from` to `to`. */
export interface Link {
  from: number;
  to: number;
  kmh: number;
  oneWay: boolean;
  name?: string;
  /** No address opens onto it. */
  throughOnly?: true;
  /** The id, from 1, of the area behind shut gates that it lies in. No route passes through one. */
  gatedArea?: number;
  line: FlatLine;
}

export interface Neighbourhood extends Point {
  name: string;
}

/** All that routing needs to know of a town, as plain data. */
export interface Streets {
  junctionCount: number;
  links: Link[];
  /** Pairs of lanes: a driver may not go from the first into the second. */
  bannedTurns: [number, number][];
  neighbourhoods: Neighbourhood[];
}

// A lane is one direction of a link, numbered so that it can index a typed array.
export const forwardLane = (link: number) => link * 2;
export const backwardLane = (link: number) => link * 2 + 1;
export const linkOf = (lane: number) => Math.floor(lane / 2);
export const isForward = (lane: number) => lane % 2 === 0;
