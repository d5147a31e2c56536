import FlatQueue from 'flatqueue';
import { backwardLane, forwardLane, isForward, linkOf } from '../streets/streets';
import { NONE, type Graph } from './graph';
import type { Kerb, Shapes } from './shapes';

// A pin this near a junction is on the corner: any of the streets that meet there will do.
const CORNER_METERS = 1;
// About 10 KB each, and one for each stop that a driver is heading to.
const MAX_CACHED_TREES = 1_000;

/** A run along one link, between two distances from its start. */
export interface Stretch {
  link: number;
  start: number;
  end: number;
}

/** A way to set off from an origin: a stretch, then on from `vertex`, or NONE if it arrives. */
interface Departure extends Stretch {
  vertex: number;
}

/** For some vertices, the first step of their best path to one destination. */
type PathTree = Map<number, { stretch: Stretch; nextVertex: number; remainingCost: number }>;

const coversDepartures = (tree: PathTree, departures: Departure[]) =>
  departures.every(({ vertex }) => vertex === NONE || tree.has(vertex));

/** A* from one destination back to many origins, by whatever a metre of each link costs. */
export class Search {
  private readonly arcCost: Float32Array;
  private readonly cheapestMeter: number;
  private readonly vertexX: Float32Array;
  private readonly vertexY: Float32Array;
  private readonly queue = new FlatQueue<number>();
  private readonly costFrom: Float64Array;
  private readonly nextLane: Int32Array;
  /** The last stretch from each vertex whose best way leads straight to the destination. */
  private readonly arrivals = new Map<number, Stretch>();
  // Stamping vertices with the run's number spares clearing the whole town before each search.
  private readonly reachedIn: Float64Array;
  private readonly settledIn: Float64Array;
  private readonly wantedIn: Float64Array;
  private run = 0;
  private readonly treesByDestination = new Map<string, PathTree>();

  constructor(
    private readonly graph: Graph,
    private readonly shapes: Shapes,
    private readonly meterCost: Float32Array,
  ) {
    const { vertexCount, arcLane, laneEnd, arcStart } = graph;
    this.arcCost = new Float32Array(arcLane.length);
    this.cheapestMeter = meterCost.reduce((least, cost) => Math.min(least, cost));
    this.vertexX = new Float32Array(vertexCount);
    this.vertexY = new Float32Array(vertexCount);
    this.costFrom = new Float64Array(vertexCount);
    this.nextLane = new Int32Array(vertexCount);
    this.reachedIn = new Float64Array(vertexCount);
    this.settledIn = new Float64Array(vertexCount);
    this.wantedIn = new Float64Array(vertexCount);

    const locate = (vertex: number, { x, y }: { x: number; y: number }) => {
      this.vertexX[vertex] = x;
      this.vertexY[vertex] = y;
    };
    arcLane.forEach((lane, arc) => {
      this.arcCost[arc] = this.costOf(this.wholeLane(lane));
      locate(arcStart[arc]!, shapes.tipOf(linkOf(lane), isForward(lane) ? 'start' : 'end'));
      locate(laneEnd[lane]!, shapes.tipOf(linkOf(lane), isForward(lane) ? 'end' : 'start'));
    });
  }

  costOf({ link, start, end }: Stretch): number {
    return Math.abs(end - start) * this.meterCost[link]!;
  }

  /** The least cost from each origin. Only those up to `limit` are exact. */
  costs(origins: readonly Kerb[], destination: Kerb, limit: number): number[] {
    const choices = origins.map(origin => this.departures(origin, destination));
    this.explore(origins, choices.flat(), destination, limit);
    return choices.map(departures => Math.min(...departures.map(one => this.totalCost(one))));
  }

  /** A driver who follows the previous path to `destination` needs no new search. */
  path(origin: Kerb, destination: Kerb): Stretch[] | null {
    const departures = this.departures(origin, destination);
    const cacheKey = `${destination.link} ${destination.along}`;
    let tree = this.treesByDestination.get(cacheKey);
    if (!tree || !coversDepartures(tree, departures)) {
      this.explore([origin], departures, destination, Infinity);
      tree = this.extractTree(departures);
      if (this.treesByDestination.size >= MAX_CACHED_TREES) {
        this.treesByDestination.clear();
      }
      this.treesByDestination.set(cacheKey, tree);
    }
    return this.followTree(tree, departures);
  }

  /** The best paths from `departures`, as the latest search found them. */
  private extractTree(departures: Departure[]): PathTree {
    const tree: PathTree = new Map();
    for (let { vertex } of departures) {
      while (vertex !== NONE && this.reachedIn[vertex] === this.run && !tree.has(vertex)) {
        const lane = this.nextLane[vertex]!;
        const stretch = lane === NONE ? this.arrivals.get(vertex)! : this.wholeLane(lane);
        const nextVertex = lane === NONE ? NONE : this.graph.laneEnd[lane]!;
        tree.set(vertex, { stretch, nextVertex, remainingCost: this.costFrom[vertex]! });
        vertex = nextVertex;
      }
    }
    return tree;
  }

  private followTree(tree: PathTree, departures: Departure[]): Stretch[] | null {
    const costs = departures.map(
      departure =>
        this.costOf(departure) +
        (departure.vertex === NONE ? 0 : (tree.get(departure.vertex)?.remainingCost ?? Infinity)),
    );
    const minCost = Math.min(...costs);
    if (minCost === Infinity) {
      return null;
    }
    const best = departures[costs.indexOf(minCost)]!;
    const path: Stretch[] = [best];
    for (let step = tree.get(best.vertex); step; step = tree.get(step.nextVertex)) {
      path.push(step.stretch);
    }
    return path;
  }

  private wholeLane(lane: number): Stretch {
    const link = linkOf(lane);
    const meters = this.shapes.metersOf(link);
    return isForward(lane) ? { link, start: 0, end: meters } : { link, start: meters, end: 0 };
  }

  /** Each lane that passes a kerb, with the vertices that it is entered from and the one it ends at. */
  private lanesPast({ link }: Kerb) {
    const { laneEnd, firstArcInto, arcLane, arcStart } = this.graph;
    return [forwardLane(link), backwardLane(link)]
      .filter(lane => laneEnd[lane] !== NONE)
      .map(lane => {
        const exit = laneEnd[lane]!;
        const entries = [];
        for (let arc = firstArcInto[exit]!; arc < firstArcInto[exit + 1]!; arc++) {
          if (arcLane[arc] === lane) {
            entries.push(arcStart[arc]!);
          }
        }
        const { start, end } = this.wholeLane(lane);
        return { start, end, entries, exit };
      });
  }

  private departures(origin: Kerb, destination: Kerb): Departure[] {
    const { link, along } = origin;
    const departures: Departure[] = [];
    for (const { start, end, entries, exit } of this.lanesPast(origin)) {
      departures.push({ link, start: along, end, vertex: exit });
      if (Math.abs(along - start) < CORNER_METERS) {
        departures.push(...entries.map(vertex => ({ link, start: along, end: start, vertex })));
      }
      if (link === destination.link && (destination.along - along) * (end - start) >= 0) {
        departures.push({ link, start: along, end: destination.along, vertex: NONE });
      }
    }
    return departures;
  }

  private totalCost(departure: Departure): number {
    const { vertex } = departure;
    if (vertex === NONE) {
      return this.costOf(departure);
    }
    const isReached = this.reachedIn[vertex] === this.run;
    return isReached ? this.costOf(departure) + this.costFrom[vertex]! : Infinity;
  }

  private explore(origins: readonly Kerb[], wanted: Departure[], destination: Kerb, limit: number) {
    const { queue, costFrom, nextLane, reachedIn, settledIn, wantedIn, arcCost } = this;
    const { vertexX, vertexY, cheapestMeter } = this;
    const { firstArcInto, arcStart, arcLane, laneEntersArea, linkArea } = this.graph;
    const destinationArea = linkArea[destination.link];
    const run = ++this.run;

    let unsettled = 0;
    for (const { vertex } of wanted) {
      if (vertex !== NONE && wantedIn[vertex] !== run) {
        wantedIn[vertex] = run;
        unsettled++;
      }
    }

    // The straight line to the box around the origins steers the search, for one origin or many.
    const xs = origins.map(origin => origin.x);
    const ys = origins.map(origin => origin.y);
    const [west, east] = [Math.min(...xs), Math.max(...xs)];
    const [south, north] = [Math.min(...ys), Math.max(...ys)];
    const offer = (vertex: number, cost: number, lane: number): boolean => {
      if (reachedIn[vertex] === run && costFrom[vertex]! <= cost) {
        return false;
      }
      reachedIn[vertex] = run;
      costFrom[vertex] = cost;
      nextLane[vertex] = lane;
      const dx = Math.max(west - vertexX[vertex]!, 0, vertexX[vertex]! - east);
      const dy = Math.max(south - vertexY[vertex]!, 0, vertexY[vertex]! - north);
      queue.push(vertex, cost + Math.sqrt(dx * dx + dy * dy) * cheapestMeter);
      return true;
    };

    queue.clear();
    this.arrivals.clear();
    const arriveFrom = (vertex: number, start: number) => {
      const stretch = { link: destination.link, start, end: destination.along };
      if (offer(vertex, this.costOf(stretch), NONE)) {
        this.arrivals.set(vertex, stretch);
      }
    };
    for (const { start, end, entries, exit } of this.lanesPast(destination)) {
      entries.forEach(vertex => arriveFrom(vertex, start));
      if (Math.abs(destination.along - end) < CORNER_METERS) {
        arriveFrom(exit, end);
      }
    }

    while (unsettled > 0 && queue.length > 0 && queue.peekValue()! <= limit) {
      const vertex = queue.pop()!;
      if (settledIn[vertex] === run) {
        continue;
      }
      settledIn[vertex] = run;
      if (wantedIn[vertex] === run) {
        unsettled--;
      }
      for (let arc = firstArcInto[vertex]!; arc < firstArcInto[vertex + 1]!; arc++) {
        const enteredArea = laneEntersArea[arcLane[arc]!];
        if (enteredArea === 0 || enteredArea === destinationArea) {
          offer(arcStart[arc]!, costFrom[vertex]! + arcCost[arc]!, arcLane[arc]!);
        }
      }
    }
  }
}
