import type { Box, Point } from '@huacal/contract';
import type { ComponentType, ReactElement, ReactNode } from 'react';

/** The tiles of a town folder. Each is `pixels` wide, and is shown `points` wide. */
export const tileSet = {
  path: 'tiles/{z}/{x}/{y}.png',
  minZoom: 11,
  maxZoom: 16,
  pixels: 512,
  points: 256,
  ground: '#F3F0E9',
} as const;

/** Past the tiles' last zoom they are stretched, up to this one. */
export const CLOSEST_ZOOM = 18;

export interface Viewpoint {
  center: Point;
  /** At zoom 0, the world is one tile wide. */
  zoom: number;
  /** The degrees that the whole view covers at that zoom. */
  span: Point;
}

export interface MarkerProps {
  at: Point;
  /** A higher layer covers a lower one. */
  layer: number;
  /** Centred on `at`. */
  children: ReactElement;
}

export interface LineProps {
  id: string;
  points: readonly Point[];
  color: string;
  width: number;
  /** Dash and gap, in line widths. */
  dashes?: readonly [number, number];
}

export interface MapParts {
  Marker: ComponentType<MarkerProps>;
  Line: ComponentType<LineProps>;
}

export interface MapSurfaceProps {
  /** The map moves there each time that it is given a new object. */
  viewpoint: Viewpoint;
  townBox: Box;
  /** The person has begun to drag or zoom. */
  onGrab(): void;
  /** The map has stopped moving. */
  onRest?(center: Point): void;
  children?(parts: MapParts): ReactNode;
}

/** The bundled tiles, north up, filling the parent. */
export type MapSurface = ComponentType<MapSurfaceProps>;
