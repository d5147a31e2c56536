export { readScenery } from '../folder';
export { surveyScenery } from '../scenery/survey';
export { pathOf, ZOOMS } from './grid';
export { tilePainter, type TilePainter } from './painter';
