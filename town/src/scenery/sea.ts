import { isInBox, type Box, type Point } from '@huacal/contract';
import { pointsOf, type MapEntities } from '../entities';
import { boxAround, expandBox, middleOf } from '../geometry';

// Wider than a tile at the lowest zoom, so that no tile shows the frame.
const FRAME_MARGIN_DEGREES = 0.2;
const PROBE_OFFSET_RATIO = 1e-4;

/** Joins the coastline ways without reversing any: in OpenStreetMap the sea is on their right. */
function traceCoastlines(entities: MapEntities): Point[][] {
  const nextNode = new Map<number, number>();
  for (const { refs, tags } of entities.ways.values()) {
    if (tags.natural === 'coastline') {
      refs.slice(1).forEach((ref, index) => {
        if (entities.nodes.has(ref) && entities.nodes.has(refs[index]!)) {
          nextNode.set(refs[index]!, ref);
        }
      });
    }
  }
  // Open chains are consumed first, from their starts. What remains is closed rings.
  const successors = new Set(nextNode.values());
  const openStarts = [...nextNode.keys()].filter(ref => !successors.has(ref));
  return [...openStarts, ...nextNode.keys()].flatMap(start => {
    const chain = [start];
    for (let ref = start; nextNode.has(ref); ref = chain.at(-1)!) {
      chain.push(nextNode.get(ref)!);
      nextNode.delete(ref);
    }
    return chain.length > 1 ? [pointsOf(chain, entities)] : [];
  });
}

/** Clockwise. Corner n ends side n, of north, east, south and west. */
const listCorners = ({ north, east, south, west }: Box): Point[] => [
  { lat: north, lng: east },
  { lat: south, lng: east },
  { lat: south, lng: west },
  { lat: north, lng: west },
];

/** Moves an end of a coastline onto `frame`, through the side of `box` that it left by. */
function projectToFrame({ lat, lng }: Point, box: Box, frame: Box) {
  const insets = [box.north - lat, box.east - lng, lat - box.south, lng - box.west];
  const side = insets.indexOf(Math.min(...insets));
  const corner = listCorners(frame)[side]!;
  return { side, point: side % 2 === 0 ? { ...corner, lng } : { ...corner, lat } };
}

function closeAlongFrame(coastline: Point[], box: Box, frame: Box): Point[] {
  if (coastline[0] === coastline.at(-1)) {
    return coastline;
  }
  const start = projectToFrame(coastline[0]!, box, frame);
  const end = projectToFrame(coastline.at(-1)!, box, frame);
  const ring = [start.point, ...coastline, end.point];
  for (let { side } = end; side !== start.side; side = (side + 1) % 4) {
    ring.push(listCorners(frame)[side]!);
  }
  return ring;
}

/** By the even-odd rule, as the painter fills. */
function isInsideRings({ lat, lng }: Point, rings: Point[][]): boolean {
  const crossings = rings.flatMap(ring =>
    ring.filter((to, index) => {
      const from = ring.at(index - 1)!;
      const crossingLng = from.lng + ((lat - from.lat) / (to.lat - from.lat)) * (to.lng - from.lng);
      return from.lat > lat !== to.lat > lat && lng < crossingLng;
    }),
  );
  return crossings.length % 2 === 1;
}

/** For each segment of `coastline`, a point just to the right of its middle. */
const listOffshorePoints = (coastline: Point[]): Point[] =>
  coastline.slice(1).map((to, index) => {
    const from = coastline[index]!;
    return {
      lat: (from.lat + to.lat) / 2 - (to.lng - from.lng) * PROBE_OFFSET_RATIO,
      lng: (from.lng + to.lng) / 2 + (to.lat - from.lat) * PROBE_OFFSET_RATIO,
    };
  });

/** The rings whose even-odd fill is the sea in and around `box`. Empty with no coastline. */
export function findSeaRings(entities: MapEntities, box: Box): Point[][] {
  const coastlines = traceCoastlines(entities);
  const extent = boxAround([...coastlines.flat(), ...listCorners(box)]);
  const frame = expandBox(extent, FRAME_MARGIN_DEGREES);
  const rings = coastlines.map(coastline => closeAlongFrame(coastline, box, frame));
  // The rings enclose either the sea or the land. A box that no coast passes through is land.
  const seaPoint = coastlines.flatMap(listOffshorePoints).find(point => isInBox(point, box));
  const enclosesSea = seaPoint
    ? isInsideRings(seaPoint, rings)
    : !isInsideRings(middleOf(box), rings);
  return enclosesSea ? rings : [listCorners(frame), ...rings];
}
