// Metro picks the file for each system. TypeScript does not, and both have this type.
export { MapSurface } from './MapSurface.android';
