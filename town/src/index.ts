export type { MapEntities, Tags } from './entities';
export { openTown, readScenery, readStreets, writeTown } from './folder';
export { planeAround, type Plane } from './geometry';
export { routedTown } from './routing/routedTown';
export { surveyScenery } from './scenery/survey';
export type { Streets } from './streets/streets';
export { surveyStreets } from './streets/survey';
export type { Town, TownFacts, Trip } from './town';
export { TownError } from './townError';
