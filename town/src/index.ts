export type { Town, Trip } from './town';
