import { backwardLane, forwardLane, type Streets } from '../streets/streets';

export const NONE = -1;

/**
 * The streets as a directed graph, with arcs grouped by the vertex that they enter, since every
 * search runs back from the destination. A vertex is a junction; but a lane with banned turns ends
 * at a private copy of its junction, which only the allowed lanes leave. The search then obeys
 * turn restrictions without knowing of them.
 */
export interface Graph {
  vertexCount: number;
  /** The vertex where each lane ends, or NONE for the wrong way up a one-way link. */
  laneEnd: Int32Array;
  /** The `gatedArea` of each link, or 0. */
  linkArea: Uint32Array;
  /** The gated area that each lane enters from a public road, or 0. */
  laneEntersArea: Uint32Array;
  firstArcInto: Uint32Array;
  arcStart: Uint32Array;
  arcLane: Uint32Array;
}

function findAreaEntries(links: Streets['links']): Uint32Array {
  const publicJunctions = new Set(
    links.flatMap(link => (link.gatedArea ? [] : [link.from, link.to])),
  );
  const laneEntersArea = new Uint32Array(links.length * 2);
  links.forEach(({ from, to, gatedArea = 0 }, link) => {
    laneEntersArea[forwardLane(link)] = publicJunctions.has(from) ? gatedArea : 0;
    laneEntersArea[backwardLane(link)] = publicJunctions.has(to) ? gatedArea : 0;
  });
  return laneEntersArea;
}

export function buildGraph({ links, junctionCount, bannedTurns }: Streets): Graph {
  const laneEnd = new Int32Array(links.length * 2).fill(NONE);
  const lanesFrom = Array.from({ length: junctionCount }, (): number[] => []);
  links.forEach(({ from, to, oneWay }, link) => {
    laneEnd[forwardLane(link)] = to;
    lanesFrom[from]!.push(forwardLane(link));
    if (!oneWay) {
      laneEnd[backwardLane(link)] = from;
      lanesFrom[to]!.push(backwardLane(link));
    }
  });

  for (const [arriving, leaving] of bannedTurns) {
    let vertex = laneEnd[arriving]!;
    if (vertex === NONE) {
      continue;
    }
    const allowed = lanesFrom[vertex]!.filter(lane => lane !== leaving);
    if (vertex < junctionCount) {
      vertex = lanesFrom.length;
      laneEnd[arriving] = vertex;
    }
    lanesFrom[vertex] = allowed;
  }

  const vertexCount = lanesFrom.length;
  const firstArcInto = new Uint32Array(vertexCount + 1);
  for (const lane of lanesFrom.flat()) {
    firstArcInto[laneEnd[lane]!]!++;
  }
  for (let vertex = 1; vertex <= vertexCount; vertex++) {
    firstArcInto[vertex]! += firstArcInto[vertex - 1]!;
  }
  const arcStart = new Uint32Array(firstArcInto[vertexCount]!);
  const arcLane = new Uint32Array(arcStart.length);
  lanesFrom.forEach((lanes, vertex) => {
    for (const lane of lanes) {
      const arc = --firstArcInto[laneEnd[lane]!]!;
      arcStart[arc] = vertex;
      arcLane[arc] = lane;
    }
  });
  return {
    vertexCount,
    laneEnd,
    linkArea: Uint32Array.from(links, link => link.gatedArea ?? 0),
    laneEntersArea: findAreaEntries(links),
    firstArcInto,
    arcStart,
    arcLane,
  };
}
