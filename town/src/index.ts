export type { MapEntities, Tags } from './entities';
export { openTown } from './folder';
export { planeAround, type Plane } from './geometry';
export { routedTown } from './routing/routedTown';
export { surveyStreets } from './streets/survey';
export type { Town, TownFacts, Trip } from './town';
export { TownError } from './townError';
