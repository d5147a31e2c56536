import { isInBox, straightMeters, type Point } from '@huacal/contract';
import { planeAround } from '../geometry';
import type { Neighbourhood, Streets } from '../streets/streets';
import type { Town, TownFacts, Trip } from '../town';
import { buildGraph } from './graph';
import { Search } from './search';
import { Shapes, type Kerb } from './shapes';

// Nearer than this, a pin is a door on the street. Farther, it lies down a lane that nobody mapped.
const UNMAPPED_LANE_METERS = 150;
const UNMAPPED_LANE_KMH = 12;
// A driver this near has arrived. GPS noise must not send them round the block of a one-way.
const ARRIVED_METERS = 40;
// A one-way road this fast is one side of a divided highway, and reaching it can take a long loop.
const CARRIAGEWAY_KMH = 40;
// A pin is too imprecise to choose between two roads whose distances differ by less.
const PIN_TOLERANCE_METERS = 10;
const NEIGHBOURHOOD_METERS = 800;
const NAMED_STREET_METERS = 500;

const secondsPerMeter = (kmh: number) => 3.6 / kmh;
const lastLegMeters = ({ gap }: Kerb) => (gap > UNMAPPED_LANE_METERS ? gap : 0);
const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

export function routedTown(facts: TownFacts, streets: Streets): Town {
  const shapes = new Shapes(streets.links, planeAround(facts.center));
  const graph = buildGraph(streets);
  const byMeters = new Search(graph, shapes, new Float32Array(streets.links.length).fill(1));
  const paces = Float32Array.from(streets.links, link => secondsPerMeter(link.kmh));
  const bySeconds = new Search(graph, shapes, paces);
  const streetNames = streets.links.map(link => link.name);
  const { neighbourhoods } = streets;

  const hasAddresses = streets.links.map(link => !link.throughOnly);
  const isLocalStreet = streets.links.map(
    link => !link.throughOnly && !(link.oneWay && link.kmh >= CARRIAGEWAY_KMH),
  );

  function snapAddress(pin: Point): Kerb {
    const nearest =
      shapes.nearest(pin, Infinity, link => hasAddresses[link]!) ?? shapes.kerbOf(pin);
    if (isLocalStreet[nearest.link]) {
      return nearest;
    }
    const maxMeters = nearest.gap + PIN_TOLERANCE_METERS;
    const local = shapes.nearest(pin, maxMeters, link => isLocalStreet[link]!);
    return local && local.gap <= maxMeters ? local : nearest;
  }

  // Home passes the same store objects on every request, so each is snapped to its road once.
  const kerbsByOrigin = new WeakMap<Point, Kerb>();
  function getOriginKerb(origin: Point): Kerb {
    const kerb = kerbsByOrigin.get(origin) ?? snapAddress(origin);
    kerbsByOrigin.set(origin, kerb);
    return kerb;
  }

  function roadMeters(origins: readonly Point[], destination: Point, limitMeters: number) {
    const answers = origins.map((): number | null => null);
    const near = origins.flatMap((origin, index) =>
      isInBox(origin, facts.box) &&
      straightMeters(origin, destination) <= limitMeters + 2 * UNMAPPED_LANE_METERS
        ? { index, kerb: getOriginKerb(origin) }
        : [],
    );
    if (near.length === 0 || !isInBox(destination, facts.box)) {
      return answers;
    }
    const end = snapAddress(destination);
    const kerbs = near.map(({ kerb }) => kerb);
    const driven = byMeters.costs(kerbs, end, limitMeters + 1);
    near.forEach(({ index, kerb }, nth) => {
      const meters = Math.round(lastLegMeters(kerb) + driven[nth]! + lastLegMeters(end));
      answers[index] = Number.isFinite(meters) && meters <= limitMeters ? meters : null;
    });
    return answers;
  }

  function quickestTrip(from: Point, to: Point, { isFromVehicle = false } = {}): Trip {
    const first = isFromVehicle ? shapes.kerbOf(from) : snapAddress(from);
    const last = snapAddress(to);
    const path = straightMeters(from, to) > ARRIVED_METERS && bySeconds.path(first, last);
    // Faulty turn restrictions can also seal a street off; its driver still needs a line and an ETA.
    if (!path) {
      return straightTrip(from, to);
    }
    const unmapped = lastLegMeters(first) + lastLegMeters(last);
    const line = [
      bare(from),
      shapes.pointOf(first),
      ...path.flatMap(({ link, start, end }) => shapes.bendsBetween(link, start, end)),
      shapes.pointOf(last),
    ].filter((point, i, all) => i === 0 || isApart(point, all[i - 1]!));
    return {
      meters: Math.round(unmapped + sum(path.map(stretch => byMeters.costOf(stretch)))),
      seconds: Math.round(
        unmapped * secondsPerMeter(UNMAPPED_LANE_KMH) +
          sum(path.map(stretch => bySeconds.costOf(stretch))),
      ),
      line: [...line, bare(to)],
    };
  }

  function areaName(at: Point): string | null {
    const nearestStreet = () => {
      const kerb = shapes.nearest(at, NAMED_STREET_METERS, link => Boolean(streetNames[link]));
      return kerb && streetNames[kerb.link];
    };
    return nearestNeighbourhood(neighbourhoods, at) ?? nearestStreet() ?? null;
  }

  return { ...facts, roadMeters, quickestTrip, areaName };
}

function straightTrip(from: Point, to: Point): Trip {
  const meters = straightMeters(from, to);
  return {
    meters: Math.round(meters),
    seconds: Math.round(meters * secondsPerMeter(UNMAPPED_LANE_KMH)),
    line: [bare(from), bare(to)],
  };
}

/** A caller's point may be a whole address, whose other fields have no place in a line. */
const bare = ({ lat, lng }: Point): Point => ({ lat, lng });

const isApart = (a: Point, b: Point) => a.lat !== b.lat || a.lng !== b.lng;

function nearestNeighbourhood(neighbourhoods: readonly Neighbourhood[], at: Point) {
  let nearest: string | undefined;
  let least = NEIGHBOURHOOD_METERS;
  for (const neighbourhood of neighbourhoods) {
    const meters = straightMeters(at, neighbourhood);
    if (meters < least) {
      [nearest, least] = [neighbourhood.name, meters];
    }
  }
  return nearest;
}
