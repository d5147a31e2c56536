export type CallRelay = object;
