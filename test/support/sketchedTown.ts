import { planeAround, routedTown, surveyStreets } from '@huacal/town';
import { Sketch } from '../../dev/town/sketch';

const center = { lat: 19, lng: -99 };
const plane = planeAround(center);

/** The point that many metres east and north of the centre. */
export const at = plane.pointAt;

export function boxOf(meters) {
  const [southWest, northEast] = [at(-meters, -meters), at(meters, meters)];
  return { west: southWest.lng, south: southWest.lat, east: northEast.lng, north: northEast.lat };
}

/** Streets are drawn as "x,y x,y …" in metres, and join wherever they share a spot. */
export function sketchTown() {
  const sketch = new Sketch(plane);
  const spotsOf = path => path.split(' ').map(pair => pair.split(',').map(Number));
  const facts = { name: 'Prueba', timeZone: 'UTC', box: boxOf(5000), center };
  return {
    entities: sketch.entities,
    node: (spot, tags) => sketch.node(spotsOf(spot)[0], tags),
    area: (path, tags) => sketch.area(spotsOf(path), tags),
    street: (path, tags) => sketch.line(spotsOf(path), { highway: 'residential', ...tags }),
    routed: () => routedTown(facts, surveyStreets(sketch.entities)),
  };
}
