// Metro picks the file for each system. TypeScript does not, and both have these types.
export { MapSurface, tileBaseUri } from './MapSurface.android';
