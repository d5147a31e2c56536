import { straightMeters, type Box } from '@huacal/contract';
import { TownError } from '../townError';

// The tiles ship inside the app, and grow with the square of this.
const LONGEST_SIDE_KM = 60;

export const BOX_HELP = '--box WEST,SOUTH,EAST,NORTH, such as --box -96.81,16.97,-96.64,17.17';

export function checkedBox(box: Box): Box {
  const { west, south, east, north } = box;
  if (!(
    west >= -180 &&
    west < east &&
    east <= 180 &&
    south >= -85 &&
    south < north &&
    north <= 85
  )) {
    throw new TownError(`The box is not four degrees in the right order. Give ${BOX_HELP}.`);
  }
  const kmPerDegree = straightMeters({ lat: 0, lng: 0 }, { lat: 1, lng: 0 }) / 1000;
  const longest =
    kmPerDegree * Math.max(north - south, (east - west) * Math.cos((south * Math.PI) / 180));
  if (longest > LONGEST_SIDE_KM) {
    throw new TownError(
      `The area is ${Math.ceil(longest)} km across, and a town may be ${LONGEST_SIDE_KM} at most. Choose a part of it with ${BOX_HELP}.`,
    );
  }
  return box;
}

export function parseBox(text: string): Box {
  const degrees = text
    .split(/[\s,;]+/)
    .filter(Boolean)
    .map(Number);
  const [west = NaN, south = NaN, east = NaN, north = NaN] = degrees.length === 4 ? degrees : [];
  return checkedBox({ west, south, east, north });
}
