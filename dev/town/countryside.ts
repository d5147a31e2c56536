import { corner, spotIn } from './district';
import { eastBank, oldTown, outskirts, village } from './districts';
import { blob, curved, type Sketch, type Spot } from './sketch';

// prettier-ignore
const RIVER = curved([
  [300, 4200], [1300, 2700], [900, 1700], [1150, 800], [980, 0], [1130, -700], [900, -1500],
  [1500, -2800], [700, -4300], [1600, -7200],
]);

/** The two bridges, and the roads out to the settlements. */
export function drawHighways(sketch: Sketch) {
  sketch.line([corner(oldTown, 7, 3), corner(eastBank, -5, 4)], {
    highway: 'secondary',
    bridge: 'yes',
    name: 'Puente Viejo',
  });
  sketch.line([corner(oldTown, 7, -7), corner(eastBank, -5, -5)], {
    highway: 'primary',
    bridge: 'yes',
    name: 'Puente Revolución',
  });
  // prettier-ignore
  const [west, southEast]: [Spot[], Spot[]] = [
    [corner(oldTown, -16, -7), [-2600, -300], [-3500, -900], [-4500, -850], corner(outskirts, 3, 0)],
    [corner(eastBank, 7, -5), [3600, -500], [4500, -1900], [5900, -2700], [6300, -4700], corner(village, -3, 0)],
  ];
  sketch.line(curved(west), { highway: 'primary', name: 'Carretera a Los Magueyes' });
  sketch.line(curved(southEast), { highway: 'primary', name: 'Carretera a Santa Inés' });
}

export function drawPlaceNames(sketch: Sketch, townName: string) {
  const places: [name: string, place: string, at: Spot][] = [
    [townName, 'town', spotIn(oldTown, 0.5, 0.5)],
    ['Centro', 'neighbourhood', spotIn(oldTown, -0.5, -1.5)],
    ['Jacarandas', 'neighbourhood', spotIn(oldTown, -11.5, 6.5)],
    ['El Calvario', 'neighbourhood', spotIn(oldTown, -0.5, 10.5)],
    ['La Estación', 'neighbourhood', spotIn(oldTown, -10.5, -4.5)],
    ['Las Huertas', 'neighbourhood', spotIn(oldTown, 0.5, -9.5)],
    ['Barrio de Guadalupe', 'neighbourhood', spotIn(eastBank, 0.5, 1.5)],
    ['Los Magueyes', 'village', spotIn(outskirts, -0.5, 1.5)],
    ['Santa Inés del Monte', 'village', spotIn(village, -0.5, -0.5)],
  ];
  for (const [name, place, at] of places) {
    sketch.node(at, { name, place });
  }
}

export function drawLandscape(sketch: Sketch) {
  const banks = (meters: number) => [
    ...RIVER.map(([x, y]): Spot => [x - meters * (1 + 0.3 * Math.sin(y / 170)), y]),
    ...RIVER.map(([x, y]): Spot => [x + meters * (1 + 0.3 * Math.cos(y / 230)), y]).reverse(),
  ];
  sketch.area(banks(90), { natural: 'scrub' });
  sketch.area(banks(24), { natural: 'water' });
  sketch.line(RIVER, { waterway: 'river', name: 'Río de los Sabinos' });
  sketch.area(blob([-1700, 2600], 3400, 1700), { natural: 'wood', name: 'Cerro del Tecolote' });
  sketch.area(blob([4700, 1200], 2600, 3000), { natural: 'wood', name: 'Cerro Prieto' });
  sketch.area(blob([3700, -4300], 2800, 2600), { natural: 'scrub' });
  sketch.area(blob([-2400, -3200], 4200, 2300), { landuse: 'farmland' });
  sketch.area(blob([-3500, 300], 800, 520), { natural: 'water', name: 'Presa La Purísima' });
}
