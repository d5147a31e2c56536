import type { Tags } from '@huacal/town';
import { between, chance, type Sketch, type Spot } from './sketch';

type Span = readonly [first: number, last: number];

/** The streets that run one way across a district, counted from its middle. */
interface StreetSet {
  span: Span;
  names: readonly string[];
  avenues?: Readonly<Record<number, Tags>>;
}

export interface District {
  middle: Spot;
  degrees: number;
  blockMeters: readonly [width: number, height: number];
  columns: StreetSet;
  rows: StreetSet;
  /** Within this many blocks of the middle, streets are one-way and houses are drawn. */
  coreBlocks: number;
  /** Blocks given over to one thing, by the "column,row" of their south-west corner. */
  landmarks: Readonly<Record<string, Tags>>;
}

const range = ([first, last]: Span) =>
  Array.from({ length: last - first + 1 }, (_, i) => first + i);

/** Streets are square at the middle, where they were surveyed, and wander as the town grew. */
export function corner(district: District, column: number, row: number): Spot {
  const wander = Math.min(1, Math.hypot(column, row) / 9);
  const jitter = (salt: number) => 16 * (chance(column, row, salt) - 0.5);
  const [width, height] = district.blockMeters;
  const x =
    column * width +
    14 * Math.sin(column * 1.7) +
    wander * (48 * Math.sin(row / 2.9 + column / 7) + jitter(1));
  const y =
    row * height +
    12 * Math.sin(row * 2.1) +
    wander * (42 * Math.sin(column / 3.3 - row / 6) + jitter(2));
  const turn = (district.degrees * Math.PI) / 180;
  return [
    district.middle[0] + x * Math.cos(turn) - y * Math.sin(turn),
    district.middle[1] + x * Math.sin(turn) + y * Math.cos(turn),
  ];
}

/** A spot between the corners: (0.5, 0) is halfway along a street, (0.5, 0.5) inside its block. */
export function spotIn(district: District, column: number, row: number): Spot {
  const [west, south] = [Math.floor(column), Math.floor(row)];
  const across = (line: number) =>
    between(corner(district, west, line), corner(district, west + 1, line), column - west);
  return between(across(south), across(south + 1), row - south);
}

function isSettled({ columns, rows }: District, column: number, row: number): boolean {
  const outward = (index: number, { span }: StreetSet) => index / (index < 0 ? span[0] : span[1]);
  const edge = 1.12 + 0.1 * Math.sin(5 * Math.atan2(row, column));
  return Math.hypot(outward(column, columns), outward(row, rows)) <= edge;
}

function drawStreets(sketch: Sketch, district: District, direction: 'columns' | 'rows') {
  const { span, names, avenues } = district[direction];
  const crossings = range(district[direction === 'rows' ? 'columns' : 'rows'].span);

  for (const street of range(span)) {
    const cell = (step: number): Spot => (direction === 'rows' ? [step, street] : [street, step]);
    const name = names[(street - span[0]) % names.length];
    const twoWay = { highway: 'residential', name };
    const oneWay = { ...twoWay, oneway: street % 2 === 0 ? 'yes' : '-1' };

    const tagsAfter = (step: number): Tags | undefined => {
      if (step === crossings.at(-1)) {
        return undefined;
      }
      if (avenues?.[street]) {
        return avenues[street];
      }
      const blocksOut = Math.max(Math.abs(street), Math.abs(step + 0.5));
      if (blocksOut < district.coreBlocks) {
        return oneWay;
      }
      const isBuiltOver =
        blocksOut > district.coreBlocks + 1 && chance(street, step, span[1]) < 0.13;
      const isOpen = isSettled(district, ...cell(step)) && isSettled(district, ...cell(step + 1));
      return isOpen && !isBuiltOver ? twoWay : undefined;
    };

    let run: Spot[] = [];
    let tags: Tags | undefined;
    for (const step of crossings) {
      const spot = corner(district, ...cell(step));
      const next = tagsAfter(step);
      run.push(spot);
      if (next !== tags) {
        if (tags) {
          sketch.line(run, tags);
        }
        [run, tags] = [[spot], next];
      }
    }
  }
}

function drawBlock(sketch: Sketch, district: District, column: number, row: number) {
  const plot = (west: number, south: number, width: number, height = width) => [
    spotIn(district, column + west, row + south),
    spotIn(district, column + west + width, row + south),
    spotIn(district, column + west + width, row + south + height),
    spotIn(district, column + west, row + south + height),
  ];
  const landmark = district.landmarks[`${column},${row}`];
  if (landmark) {
    const outline = landmark.building ? plot(0.17, 0.2, 0.66, 0.6) : plot(0.08, 0.08, 0.84);
    sketch.area(outline, landmark);
    if (landmark.leisure === 'park') {
      sketch.line([outline[0]!, outline[2]!], { highway: 'footway' });
      sketch.line([outline[1]!, outline[3]!], { highway: 'footway' });
      sketch.area(plot(0.35, 0.35, 0.3), { highway: 'footway' });
    }
    return;
  }
  const density = 0.9 - Math.hypot(column, row) / (district.coreBlocks * 3 + 6);
  for (const lot of [0, 1, 2, 3, 5, 6, 7, 8]) {
    if (chance(column, row, lot) < density) {
      const side = (salt: number) => 0.16 + 0.1 * chance(lot, column, row, salt);
      const [west, south] = [0.11 + (lot % 3) * 0.27, 0.11 + Math.floor(lot / 3) * 0.27];
      sketch.area(plot(west, south, side(1), side(2)), { building: 'yes' });
    }
  }
}

export function drawDistrictStreets(sketch: Sketch, district: District) {
  drawStreets(sketch, district, 'rows');
  drawStreets(sketch, district, 'columns');
}

export function drawDistrictBlocks(sketch: Sketch, district: District) {
  for (const column of range(district.columns.span).slice(0, -1)) {
    for (const row of range(district.rows.span).slice(0, -1)) {
      if (isSettled(district, column + 0.5, row + 0.5)) {
        drawBlock(sketch, district, column, row);
      }
    }
  }
}
