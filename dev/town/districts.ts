import type { District } from './district';

const list = (names: string) => names.split(', ');
const park = (name: string) => ({ leisure: 'park', name });
const church = (name: string) => ({ building: 'church', amenity: 'place_of_worship', name });
const school = (name: string) => ({ amenity: 'school', name });

export const oldTown: District = {
  middle: [0, 0],
  degrees: -8,
  blockMeters: [104, 96],
  coreBlocks: 6,
  columns: {
    span: [-16, 7],
    names: list(
      'Los Sauces, Los Pinos, Los Fresnos, Los Laureles, Las Palmas, Jacarandas, Bugambilias, Los Nogales, Mina, Galeana, Matamoros, Aldama, Abasolo, Allende, Guerrero, 5 de Mayo, Hidalgo, Zaragoza, 20 de Noviembre, Ocampo, Leona Vicario, Corregidora, Los Arcos, La Ribera',
    ),
    avenues: {
      [-9]: { highway: 'secondary', name: 'Calzada de los Arrieros' },
      [-4]: { highway: 'tertiary', name: 'Avenida Morelos' },
      6: { highway: 'tertiary', name: 'Paseo del Río' },
    },
  },
  rows: {
    span: [-13, 14],
    names: list(
      'Las Huertas, El Molino, La Noria, Los Alfareros, Los Canteros, Emiliano Zapata, Francisco Villa, Madero, Carranza, Niños Héroes, Reforma, La Paz, Constitución, Independencia, Benito Juárez, Libertad, 16 de Septiembre, Sor Juana, Amado Nervo, Las Flores, Las Dalias, Los Nardos, Las Gardenias, Los Geranios, El Calvario, La Loma, El Mirador, Las Peñas',
    ),
    avenues: {
      [-7]: { highway: 'primary', name: 'Boulevard Revolución' },
      3: { highway: 'secondary', name: 'Avenida del Puente' },
      9: { highway: 'tertiary', name: 'Avenida de las Rosas' },
    },
  },
  landmarks: {
    '0,0': park('Plaza de Armas'),
    '0,1': church('Parroquia de San Jacinto'),
    '1,0': { building: 'public', amenity: 'townhall', name: 'Palacio Municipal' },
    '-3,-3': { building: 'retail', amenity: 'marketplace', name: 'Mercado Municipal' },
    '3,-4': park('Jardín de la Soledad'),
    '-6,1': school('Primaria Benito Juárez'),
    '-2,5': { amenity: 'hospital', name: 'Hospital General' },
    '-11,4': park('Parque Jacarandas'),
    '2,8': church('Capilla del Calvario'),
    '-7,-6': { amenity: 'bus_station', building: 'yes', name: 'Terminal de Autobuses' },
    '-3,-10': { leisure: 'pitch', name: 'Unidad Deportiva' },
    '-12,-3': school('Secundaria Técnica 12'),
    '-6,10': { landuse: 'cemetery', name: 'Panteón Municipal' },
  },
};

export const eastBank: District = {
  middle: [1900, -250],
  degrees: 14,
  blockMeters: [88, 118],
  coreBlocks: 0,
  columns: {
    span: [-5, 7],
    names: list(
      'Río Balsas, Río Lerma, Río Pánuco, Río Grijalva, Río Bravo, Río Verde, Río Yaqui, Río Fuerte, Río Nazas, Río Mayo, Río Conchos, Río Tula, Río Sonora',
    ),
    avenues: { 0: { highway: 'tertiary', name: 'Avenida Guadalupe' } },
  },
  rows: {
    span: [-6, 7],
    names: list(
      'Cenzontle, Colibrí, Gorrión, Jilguero, Golondrina, Calandria, Quetzal, Paloma, Garza, Tórtola, Cardenal, Gaviota, Faisán, Alondra',
    ),
    avenues: {
      [-5]: { highway: 'primary', name: 'Boulevard Revolución' },
      4: { highway: 'secondary', name: 'Avenida del Puente' },
    },
  },
  landmarks: { '0,0': park('Jardín Guadalupe'), '-1,0': church('Templo de Guadalupe') },
};

export const outskirts: District = {
  middle: [-5500, -1300],
  degrees: 24,
  blockMeters: [90, 110],
  coreBlocks: 0,
  columns: {
    span: [-3, 3],
    names: list('Maguey, Nopal, Mezquite, Huizache, Biznaga, Pirul, Copal'),
  },
  rows: {
    span: [-2, 2],
    names: list('La Era, El Surco, La Milpa, La Troje, El Jagüey'),
    avenues: { 0: { highway: 'tertiary', name: 'Camino Real' } },
  },
  landmarks: { '0,0': { leisure: 'pitch', name: 'Cancha Los Magueyes' } },
};

export const village: District = {
  middle: [7600, -5200],
  degrees: -20,
  blockMeters: [100, 100],
  coreBlocks: 0,
  columns: {
    span: [-3, 3],
    names: list('El Pozo, La Cruz, El Sabino, Iturbide, El Horno, La Presa, El Llano'),
  },
  rows: {
    span: [-3, 3],
    names: list('El Arenal, La Cañada, Progreso, Principal, Unión, El Cerrito, Las Tunas'),
    avenues: { 0: { highway: 'tertiary', name: 'Calle Principal' } },
  },
  landmarks: { '0,0': park('Jardín de Santa Inés'), '0,1': church('Templo de Santa Inés') },
};

export const districts = [oldTown, eastBank, outskirts, village];
