export { createTokenStyles } from './createTokenStyles';
export * from './depth';
export * from './lettering';
export * from './measures';
export * from './motion';
export * from './palette';
