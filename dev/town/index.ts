import type { Point } from '@huacal/contract';
import {
  planeAround,
  routedTown,
  surveyScenery,
  surveyStreets,
  writeTown,
  type Town,
  type TownFacts,
} from '@huacal/town';
import { drawHighways, drawLandscape, drawPlaceNames } from './countryside';
import { drawDistrictBlocks, drawDistrictStreets, spotIn, type District } from './district';
import { districts, eastBank, oldTown, outskirts, village } from './districts';
import { Sketch } from './sketch';

const plane = planeAround({ lat: 18.4, lng: -98.2 });
const pointIn = (district: District, column: number, row: number): Point =>
  plane.pointAt(...spotIn(district, column, row));

/** Each is in the middle of a street. */
export const demoPlaces = {
  plaza: pointIn(oldTown, 0.5, 0),
  /** About 400 m from the plaza. */
  market: pointIn(oldTown, -2.5, -3),
  /** About 1.5 km from the plaza. */
  home: pointIn(oldTown, -12.5, 6),
  acrossRiver: pointIn(eastBank, 0.5, 0),
  /** Over 5 km from the plaza in a straight line, and under 8 km by road. */
  outskirts: pointIn(outskirts, 0.5, 0),
  /** Over 8 km by road from all the others. */
  village: pointIn(village, 0.5, 0),
};

const southWest = plane.pointAt(-6800, -6600);
const northEast = plane.pointAt(8800, 3800);

const demoFacts: TownFacts = {
  name: 'San Jacinto del Río',
  timeZone: 'America/Mexico_City',
  box: { west: southWest.lng, south: southWest.lat, east: northEast.lng, north: northEast.lat },
  center: demoPlaces.plaza,
};

function sketchStreets(): Sketch {
  const sketch = new Sketch(plane);
  districts.forEach(district => drawDistrictStreets(sketch, district));
  drawHighways(sketch);
  drawPlaceNames(sketch, demoFacts.name);
  return sketch;
}

/** The streets, and all that only the map's tiles show. */
export function demoScenery() {
  const sketch = sketchStreets();
  drawLandscape(sketch);
  districts.forEach(district => drawDistrictBlocks(sketch, district));
  return surveyScenery(sketch.entities);
}

export const demoStreets = () => surveyStreets(sketchStreets().entities);

let town: Town | undefined;

/** An invented town, routed by the same code as a real one. */
export const demoTown = (): Town => (town ??= routedTown(demoFacts, demoStreets()));

/** A town folder without tiles, for whatever runs the production entry. */
export const writeDemoTown = (dir: string): Promise<void> =>
  writeTown(dir, { facts: demoFacts, streets: demoStreets(), scenery: demoScenery() });
