import { isInBox, straightMeters, type Point } from '@huacal/contract';
import { planeAround, type Streets, type Town } from '@huacal/town';

/** The doorway nearest to a spot, given in metres east and north of the town's centre. */
export type DoorFinder = (east: number, north: number) => Point & { text: string };

/** Puts the demo on the named streets of any town. */
export function doorFinder(town: Town, { links }: Streets): DoorFinder {
  const plane = planeAround(town.center);
  const doors = links
    .map(({ name, line }) => ({
      name,
      lat: (line[0]! + line[2]!) / 2,
      lng: (line[1]! + line[3]!) / 2,
    }))
    .filter(door => isInBox(door, town.box));
  const named = doors.filter(door => door.name);

  return (east, north) => {
    const wanted = plane.pointAt(east, north);
    const { name = 'Camino vecinal', ...point } = (named.length > 0 ? named : doors).reduce(
      (a, b) => (straightMeters(b, wanted) < straightMeters(a, wanted) ? b : a),
    );
    const houseNumber = 100 + (Math.round(Math.hypot(east, north)) % 400);
    const area = town.areaName(point);
    return { ...point, text: `${name} ${houseNumber}${area && area !== name ? `, ${area}` : ''}` };
  };
}
