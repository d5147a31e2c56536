export * from './geo';
export * from './language';
export * from './limits';
export * from './money';
export * from './text';
export * from './townTime';
