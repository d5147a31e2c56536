import type { AreaKind, LineKind, SignKind } from '../scenery/scenery';
import { ZOOMS } from './grid';

export const GROUND = '#F3F0E9';
export const HALO = '#FFFFFF';
const WATER = '#AED6EC';
const KERB = '#DFD9CD';
const THREAD = '#CFC8B8';

/** In the order that they are painted. */
export const AREA_STYLES: Record<AreaKind, { fill: string; fromZoom: number }> = {
  field: { fill: '#ECEEDB', fromZoom: 11 },
  wood: { fill: '#DEEAD2', fromZoom: 11 },
  grounds: { fill: '#EBE5D9', fromZoom: 13 },
  park: { fill: '#CDE4BE', fromZoom: 12 },
  square: { fill: '#FAF8F4', fromZoom: 15 },
  water: { fill: WATER, fromZoom: 11 },
  building: { fill: '#E2DACE', fromZoom: 15 },
};

interface LineStyle {
  color: string;
  edge?: string;
  /** In points, for each zoom. A line of no width is left out. */
  widths: number[];
  namedFromZoom?: number;
}

/** In the order that they are painted. */
export const LINE_STYLES: Record<LineKind, LineStyle> = {
  stream: { color: WATER, widths: [0, 0, 0.5, 0.8, 1.2, 2] },
  river: { color: WATER, widths: [1, 1.4, 2, 3, 5, 8], namedFromZoom: 14 },
  rail: { color: '#CBC5BA', widths: [0, 0, 0.6, 0.8, 1, 1.4] },
  path: { color: '#FFFFFF', widths: [0, 0, 0, 0, 0.7, 1.3] },
  lane: { color: '#FFFFFF', edge: KERB, widths: [0, 0, 0, 0.7, 1.6, 3.2], namedFromZoom: 16 },
  street: {
    color: '#FFFFFF',
    edge: KERB,
    widths: [0.2, 0.35, 0.6, 1.7, 3.6, 7],
    namedFromZoom: 15,
  },
  avenue: {
    color: '#FFFFFF',
    edge: '#D6CFC0',
    widths: [0.7, 1.1, 1.8, 3.2, 5.6, 10],
    namedFromZoom: 14,
  },
  highway: {
    color: '#FDE3A0',
    edge: '#EDCD85',
    widths: [1.2, 1.7, 2.6, 4.4, 7.5, 12],
    namedFromZoom: 14,
  },
};

export const EDGE_WIDTH = 0.55;

export const widthAt = (kind: LineKind, zoom: number) =>
  LINE_STYLES[kind].widths[ZOOMS.indexOf(zoom)] ?? 0;

/** A road too thin for an edge and a surface is a single grey thread. */
export function colorsAt(kind: LineKind, zoom: number): Pick<LineStyle, 'color' | 'edge'> {
  const style = LINE_STYLES[kind];
  return style.edge && widthAt(kind, zoom) < 1 ? { color: THREAD } : style;
}

export interface Lettering {
  size: number;
  weight: 'regular' | 'bold';
  color: string;
}

export const STREET_LETTERING: Lettering = { size: 10, weight: 'regular', color: '#4A4A4A' };
export const RIVER_LETTERING: Lettering = { ...STREET_LETTERING, color: '#2F6A8C' };

export const SIGN_STYLES: Record<SignKind, Lettering & { zooms: [first: number, last: number] }> = {
  town: { size: 14, weight: 'bold', color: '#3A3A3A', zooms: [11, 13] },
  village: { size: 11, weight: 'bold', color: '#4A4A4A', zooms: [12, 16] },
  neighbourhood: { size: 10, weight: 'bold', color: '#766E62', zooms: [14, 15] },
  park: { size: 10, weight: 'regular', color: '#3F6236', zooms: [16, 16] },
  landmark: { size: 10, weight: 'regular', color: '#70655A', zooms: [16, 16] },
};
