import { largestNetwork, reachedFrom } from './connected';
import type { Link } from './streets';

/** Labels each junction outside `publicJunctions` with the id of its connected component. */
function labelGatedAreas(
  links: readonly Link[],
  junctionCount: number,
  publicJunctions: Set<number>,
) {
  const neighbours = Array.from({ length: junctionCount }, (): number[] => []);
  for (const { from, to } of links) {
    neighbours[from]!.push(to);
    neighbours[to]!.push(from);
  }
  const gatedJunctions = new Set([...neighbours.keys()].filter(id => !publicJunctions.has(id)));
  const areaByJunction = new Map<number, number>();
  for (const junction of gatedJunctions) {
    if (!areaByJunction.has(junction)) {
      for (const member of reachedFrom(junction, neighbours, gatedJunctions)) {
        areaByJunction.set(member, junction + 1);
      }
    }
  }
  return areaByJunction;
}

/**
 * `links` are cut at every shut gate, and each of `gates` lists the junctions on one gate's sides.
 * A gate with public road on every side stays cut. Any other is joined again, and the links that
 * need it get a `gatedArea`. Returns the links in the same order.
 */
export function connectGatedAreas(
  links: readonly Link[],
  junctionCount: number,
  gates: readonly number[][],
): Link[] {
  const publicJunctions = largestNetwork(links, junctionCount);
  const isPublic = (junction: number) => publicJunctions.has(junction);
  const mergedJunctions = new Map(
    gates
      .filter(sides => !sides.every(isPublic))
      .flatMap(sides => sides.map(side => [side, sides.find(isPublic) ?? sides[0]!] as const)),
  );
  const joined = links.map(link => ({
    ...link,
    from: mergedJunctions.get(link.from) ?? link.from,
    to: mergedJunctions.get(link.to) ?? link.to,
  }));
  const areaByJunction = labelGatedAreas(joined, junctionCount, publicJunctions);
  return joined.map((link, index) => ({
    ...link,
    gatedArea:
      areaByJunction.get(link.from) ??
      areaByJunction.get(link.to) ??
      // A link from gate to gate now has two public ends, so its former junction identifies it.
      areaByJunction.get(links[index]!.from),
  }));
}
