import type { Point } from '@huacal/contract';
import Flatbush from 'flatbush';
import { unflatten, type Plane } from '../geometry';
import type { Link } from '../streets/streets';

/** The spot on a road that is nearest to a pin. */
export interface Kerb {
  link: number;
  /** Metres from the link's start. */
  along: number;
  /** Metres from the pin. */
  gap: number;
  x: number;
  y: number;
}

/** Where each link runs. Its bends lie side by side in typed arrays. */
export class Shapes {
  private readonly firstBend: Uint32Array;
  private readonly linkOfBend: Uint32Array;
  private readonly x: Float32Array;
  private readonly y: Float32Array;
  private readonly along: Float32Array;
  /** Entry n is the segment that ends at bend n. A link's first bend has one of no length. */
  private readonly segments: Flatbush;

  constructor(
    links: readonly Link[],
    private readonly plane: Plane,
  ) {
    const bendCount = links.reduce((sum, { line }) => sum + line.length / 2, 0);
    this.firstBend = new Uint32Array(links.length + 1);
    this.linkOfBend = new Uint32Array(bendCount);
    this.x = new Float32Array(bendCount);
    this.y = new Float32Array(bendCount);
    this.along = new Float32Array(bendCount);
    this.segments = new Flatbush(bendCount, 8, Float32Array);

    let bend = 0;
    links.forEach(({ line }, link) => {
      for (const point of unflatten(line)) {
        this.addBend(bend++, link, point);
      }
      this.firstBend[link + 1] = bend;
    });
    this.segments.finish();
  }

  metersOf(link: number): number {
    return this.along[this.firstBend[link + 1]! - 1]!;
  }

  tipOf(link: number, tip: 'start' | 'end'): { x: number; y: number } {
    const bend = tip === 'start' ? this.firstBend[link]! : this.firstBend[link + 1]! - 1;
    return { x: this.x[bend]!, y: this.y[bend]! };
  }

  kerbOf(pin: Point): Kerb {
    return this.nearest(pin, Infinity, () => true)!;
  }

  nearest(pin: Point, maxMeters: number, accepts: (link: number) => boolean): Kerb | undefined {
    const x = this.plane.xOf(pin);
    const y = this.plane.yOf(pin);
    const acceptsBend = (bend: number) => accepts(this.linkOfBend[bend]!);
    const [guess] = this.segments.neighbors(x, y, 1, maxMeters, acceptsBend);
    if (guess === undefined) {
      return undefined;
    }
    // The index knows only boxes, and the nearest box need not hold the nearest segment.
    let best = this.project(x, y, guess);
    const { gap } = best;
    for (const bend of this.segments.search(x - gap, y - gap, x + gap, y + gap, acceptsBend)) {
      const kerb = this.project(x, y, bend);
      best = kerb.gap < best.gap ? kerb : best;
    }
    return best;
  }

  pointOf({ x, y }: Kerb): Point {
    return this.plane.pointAt(x, y);
  }

  /** The bends met on a link between two distances along it, in driving order. */
  bendsBetween(link: number, start: number, end: number): Point[] {
    const bends = [];
    for (let bend = this.firstBend[link]!; bend < this.firstBend[link + 1]!; bend++) {
      const along = this.along[bend]!;
      if (along >= Math.min(start, end) && along <= Math.max(start, end)) {
        bends.push(this.plane.pointAt(this.x[bend]!, this.y[bend]!));
      }
    }
    return start <= end ? bends : bends.reverse();
  }

  private bendBefore(bend: number): number {
    return Math.max(bend - 1, this.firstBend[this.linkOfBend[bend]!]!);
  }

  private addBend(bend: number, link: number, point: Point) {
    this.linkOfBend[bend] = link;
    this.x[bend] = this.plane.xOf(point);
    this.y[bend] = this.plane.yOf(point);
    const before = this.bendBefore(bend);
    const [x0, y0, x1, y1] = [this.x[before]!, this.y[before]!, this.x[bend], this.y[bend]];
    this.along[bend] = this.along[before]! + Math.hypot(x1 - x0, y1 - y0);
    this.segments.add(Math.min(x0, x1), Math.min(y0, y1), Math.max(x0, x1), Math.max(y0, y1));
  }

  private project(pinX: number, pinY: number, bend: number): Kerb {
    const before = this.bendBefore(bend);
    const x0 = this.x[before]!;
    const y0 = this.y[before]!;
    const dx = this.x[bend]! - x0;
    const dy = this.y[bend]! - y0;
    const reach = ((pinX - x0) * dx + (pinY - y0) * dy) / (dx * dx + dy * dy || 1);
    const share = Math.min(1, Math.max(0, reach));
    const x = x0 + share * dx;
    const y = y0 + share * dy;
    return {
      link: this.linkOfBend[bend]!,
      along: this.along[before]! + share * (this.along[bend]! - this.along[before]!),
      gap: Math.sqrt((pinX - x) ** 2 + (pinY - y) ** 2),
      x,
      y,
    };
  }
}
