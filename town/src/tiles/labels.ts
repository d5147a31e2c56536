import { unflatten } from '../geometry';
import type { Line, LineKind, Scenery, SignKind } from '../scenery/scenery';
import { spotOf, type Spot } from './grid';
import { inRows, LINE_HEIGHT, shortStreetName, widthOf } from './lettering';
import {
  LINE_STYLES,
  RIVER_LETTERING,
  SIGN_STYLES,
  STREET_LETTERING,
  type Lettering,
} from './style';

const CELL = 5;
const MOST_ROWS = 3;
const SEARCH_STEP = 14;
const REPEAT_GAP = 240;
const MOST_BEND = 2.5;

export interface Label {
  rows: string[];
  lettering: Lettering;
  x: number;
  y: number;
  angle: number;
  width: number;
}

/** The labels of one zoom. Each takes the cells that it covers, if they are all still free. */
class Board {
  readonly labels: Label[] = [];
  private readonly takenCells = new Set<number>();
  private readonly byText = new Map<string, Label[]>();

  place(label: Label): boolean {
    const text = label.rows.join(' ');
    const twins = this.byText.get(text) ?? [];
    if (twins.some(({ x, y }) => Math.hypot(x - label.x, y - label.y) < REPEAT_GAP)) {
      return false;
    }
    const cells = [];
    const [cos, sin] = [Math.cos(label.angle), Math.sin(label.angle)];
    const halfWidth = label.width / 2 + CELL;
    const halfHeight = (label.rows.length * label.lettering.size * LINE_HEIGHT) / 2 + CELL;
    for (let along = -halfWidth; along <= halfWidth; along += CELL) {
      for (let across = -halfHeight; across <= halfHeight; across += CELL) {
        const column = Math.floor((label.x + along * cos - across * sin) / CELL);
        const row = Math.floor((label.y + along * sin + across * cos) / CELL);
        // Small integers make the set fast, and no town is wide enough for two cells to share one.
        const cell = (column % 2 ** 15) * 2 ** 15 + (row % 2 ** 15);
        if (this.takenCells.has(cell)) {
          return false;
        }
        cells.push(cell);
      }
    }
    cells.forEach(cell => this.takenCells.add(cell));
    this.byText.set(text, [...twins, label]);
    this.labels.push(label);
    return true;
  }
}

function measured(spots: Spot[]) {
  const distances = [0];
  for (let i = 1; i < spots.length; i++) {
    const [[x0, y0], [x1, y1]] = [spots[i - 1]!, spots[i]!];
    distances.push(distances[i - 1]! + Math.hypot(x1 - x0, y1 - y0));
  }
  function spotAt(distance: number): Spot {
    const end = Math.max(
      1,
      distances.findIndex(reached => reached >= distance),
    );
    const [[x0, y0], [x1, y1]] = [spots[end - 1]!, spots[end]!];
    const share = (distance - distances[end - 1]!) / (distances[end]! - distances[end - 1]! || 1);
    return [x0 + (x1 - x0) * share, y0 + (y1 - y0) * share];
  }
  return { length: distances.at(-1)!, spotAt };
}

/** Writes a name wherever its line runs straight for long enough. */
function nameLine(board: Board, { kind, line }: Line, name: string, zoom: number) {
  const { length, spotAt } = measured(unflatten(line).map(point => spotOf(point, zoom)));
  const lettering = kind === 'river' ? RIVER_LETTERING : STREET_LETTERING;
  const width = widthOf(name, lettering);

  for (
    let start = ((length - width) % REPEAT_GAP) / 3;
    start + width < length;
    start += SEARCH_STEP
  ) {
    const [[x0, y0], [x1, y1]] = [spotAt(start), spotAt(start + width)];
    const isStraight = [0.25, 0.5, 0.75].every(share => {
      const [x, y] = spotAt(start + width * share);
      return Math.hypot(x0 + (x1 - x0) * share - x, y0 + (y1 - y0) * share - y) < MOST_BEND;
    });
    const middle = { x: (x0 + x1) / 2, y: (y0 + y1) / 2, angle: Math.atan((y1 - y0) / (x1 - x0)) };
    if (isStraight && board.place({ rows: [name], lettering, width, ...middle })) {
      start += REPEAT_GAP;
    }
  }
}

/** Lays out the whole town at once, so that a label can cross from one tile to the next. */
export function placeLabels({ lines, signs }: Scenery, zoom: number): Label[] {
  const board = new Board();

  const placeSigns = (kind: SignKind) => {
    const lettering = SIGN_STYLES[kind];
    const isShown = zoom >= lettering.zooms[0] && zoom <= lettering.zooms[1];
    for (const sign of signs.filter(one => isShown && one.kind === kind)) {
      const rows = inRows(sign.name);
      const [x, y] = spotOf(sign, zoom);
      if (rows.length <= MOST_ROWS) {
        const width = Math.max(...rows.map(row => widthOf(row, lettering)));
        board.place({ rows, lettering, x, y, angle: 0, width });
      }
    }
  };
  const nameLines = (kind: LineKind) => {
    const isShown = zoom >= (LINE_STYLES[kind].namedFromZoom ?? Infinity);
    for (const line of lines) {
      if (isShown && line.kind === kind && line.name) {
        nameLine(board, line, shortStreetName(line.name), zoom);
      }
    }
  };

  (['town', 'village', 'neighbourhood', 'park'] as const).forEach(placeSigns);
  (['highway', 'avenue', 'river'] as const).forEach(nameLines);
  placeSigns('landmark');
  (['street', 'lane'] as const).forEach(nameLines);
  return board.labels;
}
