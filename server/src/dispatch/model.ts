import type { Point, Vehicle } from '@huacal/contract';
import type { Rules } from '../core/rules';
import { getFlatMeters } from './planner/distance';
import type { PlannerModel, PlannerOrder } from './planner/types';

const BIKE_METERS_PER_SECOND = 15 / 3.6;
// Planning tries thousands of legs, so it estimates those that are not an order's own ride.
// These two are the medians of routed trips across central Oaxaca.
const ROAD_METERS_PER_STRAIGHT_METER = 1.45;
const MOTOR_METERS_PER_SECOND = 32 / 3.6;

export const toEpochSeconds = (date: Date): number => date.getTime() / 1000;
export const fromEpochSeconds = (seconds: number): Date => new Date(seconds * 1000);

export const getRideSeconds = ({ meters, seconds }: PlannerOrder['ride'], vehicle: Vehicle) =>
  vehicle === 'bike' ? Math.max(seconds, meters / BIKE_METERS_PER_SECOND) : seconds;

const getTravelSeconds = (from: Point, to: Point, vehicle: Vehicle) =>
  (getFlatMeters(from, to) * ROAD_METERS_PER_STRAIGHT_METER) /
  (vehicle === 'bike' ? BIKE_METERS_PER_SECOND : MOTOR_METERS_PER_SECOND);

export const createPlannerModel = (rules: Rules): PlannerModel => ({
  stopSeconds: rules.stopMinutes * 60,
  radiusMeters: rules.driverRadiusMeters,
  maxDelaySeconds: rules.sharedDelayMinutes * 60,
  getTravelSeconds,
  getRideSeconds,
});

/** The rules can only lower the limits of the `driver_capacity` trigger. */
export const getCapacity = (rules: Rules, vehicle: Vehicle): number =>
  Math.max(
    1,
    Math.min(rules.ordersPerDriver, vehicle === 'bike' ? Math.min(rules.ordersPerBicycle, 2) : 3),
  );
