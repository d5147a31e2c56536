import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import sharp from 'sharp';
import { unflatten, type FlatLine } from '../geometry';
import type { AreaKind, LineKind, Scenery } from '../scenery/scenery';
import { finderOf, type Extent, type Finder } from './finder';
import { spotOf, TILE_PIXELS, TILE_POINTS, type Spot, type Tile } from './grid';
import { placeLabels, type Label } from './labels';
import { fontOf, LINE_HEIGHT } from './lettering';
import { AREA_STYLES, colorsAt, EDGE_WIDTH, GROUND, HALO, LINE_STYLES, widthAt } from './style';

// A road just outside a tile still paints its width into it.
const BLEED_POINTS = 8;
const HALO_WIDTH = 2.5;
// Sixteen colours nearly halve what the app must carry, for a slight shift of tint between tiles.
const PALETTE = { palette: true, colours: 16, dither: 0, effort: 3 };

/** An area or a line, in the points of zoom 0. */
interface Figure<Kind> {
  kind: Kind;
  parts: Spot[][];
}

function figureFinder<Kind>(things: { kind: Kind; rings: FlatLine[] }[]): Finder<Figure<Kind>> {
  const figures = things.map(({ kind, rings }) => ({
    kind,
    parts: rings.map(ring => unflatten(ring).map(point => spotOf(point, 0))),
  }));
  return finderOf(figures, ({ parts }) =>
    parts
      .flat()
      .reduce<Extent>(
        ([left, top, right, bottom], [x, y]) => [
          Math.min(left, x),
          Math.min(top, y),
          Math.max(right, x),
          Math.max(bottom, y),
        ],
        [Infinity, Infinity, -Infinity, -Infinity],
      ),
  );
}

function trace(pen: SKRSContext2D, { parts }: Figure<unknown>, tile: Tile) {
  const scale = 2 ** tile.z;
  pen.beginPath();
  for (const part of parts) {
    // Shifted here, since the canvas's own transform has too few digits for the whole world.
    part.forEach(([x, y], i) =>
      pen[i === 0 ? 'moveTo' : 'lineTo'](
        x * scale - tile.x * TILE_POINTS,
        y * scale - tile.y * TILE_POINTS,
      ),
    );
  }
}

function paintAreas(pen: SKRSContext2D, areas: Figure<AreaKind>[], tile: Tile) {
  for (const [kind, { fill, fromZoom }] of Object.entries(AREA_STYLES)) {
    pen.fillStyle = fill;
    for (const area of areas.filter(one => tile.z >= fromZoom && one.kind === kind)) {
      trace(pen, area, tile);
      pen.fill('evenodd');
    }
  }
}

function paintLines(pen: SKRSContext2D, lines: Figure<LineKind>[], tile: Tile) {
  const stroke = (kind: LineKind, color: string, extraWidth = 0) => {
    pen.strokeStyle = color;
    pen.lineWidth = widthAt(kind, tile.z) + extraWidth;
    for (const line of lines.filter(one => one.kind === kind)) {
      trace(pen, line, tile);
      pen.stroke();
    }
  };
  const styles = (Object.keys(LINE_STYLES) as LineKind[])
    .filter(kind => widthAt(kind, tile.z) > 0)
    .map(kind => ({ kind, ...colorsAt(kind, tile.z) }));
  // All the roads' edges go under all their surfaces, so that junctions come out open.
  styles.forEach(({ kind, color, edge }) => edge || stroke(kind, color));
  styles.forEach(({ kind, edge }) => edge && stroke(kind, edge, 2 * EDGE_WIDTH));
  styles.forEach(({ kind, color, edge }) => edge && stroke(kind, color));
}

function paintLabel(pen: SKRSContext2D, { rows, lettering, x, y, angle }: Label, tile: Tile) {
  pen.save();
  pen.translate(x - tile.x * TILE_POINTS, y - tile.y * TILE_POINTS);
  pen.rotate(angle);
  pen.font = fontOf(lettering);
  pen.textAlign = 'center';
  pen.lineWidth = HALO_WIDTH;
  pen.strokeStyle = HALO;
  pen.fillStyle = lettering.color;
  const baselineOf = (row: number) =>
    ((row - (rows.length - 1) / 2) * LINE_HEIGHT + 0.35) * lettering.size;
  rows.forEach((text, row) => pen.strokeText(text, 0, baselineOf(row)));
  rows.forEach((text, row) => pen.fillText(text, 0, baselineOf(row)));
  pen.restore();
}

/** Draws one tile as a PNG. */
export type TilePainter = (tile: Tile) => Promise<Buffer>;

export function tilePainter(scenery: Scenery): TilePainter {
  const areasIn = figureFinder(scenery.areas);
  const linesIn = figureFinder(scenery.lines.map(({ kind, line }) => ({ kind, rings: [line] })));
  const labelsByZoom: Finder<Label>[] = [];
  const labelsIn = (extent: Extent, zoom: number) =>
    (labelsByZoom[zoom] ??= finderOf(
      placeLabels(scenery, zoom),
      ({ x, y, width, rows, lettering }) => {
        const reach = width / 2 + rows.length * lettering.size;
        return [x - reach, y - reach, x + reach, y + reach];
      },
    ))(extent);

  const canvas = createCanvas(TILE_PIXELS, TILE_PIXELS);
  const pen = canvas.getContext('2d');

  return tile => {
    const [left, top] = [tile.x * TILE_POINTS - BLEED_POINTS, tile.y * TILE_POINTS - BLEED_POINTS];
    const side = TILE_POINTS + 2 * BLEED_POINTS;
    const extent: Extent = [left, top, left + side, top + side];
    const worldExtent = extent.map(edge => edge / 2 ** tile.z) as Extent;

    pen.reset();
    pen.scale(TILE_PIXELS / TILE_POINTS, TILE_PIXELS / TILE_POINTS);
    pen.lineCap = 'round';
    pen.lineJoin = 'round';
    pen.fillStyle = GROUND;
    pen.fillRect(0, 0, TILE_POINTS, TILE_POINTS);
    paintAreas(pen, areasIn(worldExtent), tile);
    paintLines(pen, linesIn(worldExtent), tile);
    labelsIn(extent, tile.z).forEach(label => paintLabel(pen, label, tile));

    const raw = { width: TILE_PIXELS, height: TILE_PIXELS, channels: 4 } as const;
    return sharp(Buffer.from(canvas.data()), { raw }).png(PALETTE).toBuffer();
  };
}
