export { pathOf, ZOOMS } from './grid';
export { tilePainter, type TilePainter } from './painter';
