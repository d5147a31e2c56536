import type { Context } from '../core/context';
import type { Sql } from '../core/database';
import { toFleet, type FleetDriver } from './eligibility';
import { createPlannerModel } from './model';
import { Forecast, type Eta } from './planner/forecast';
import { readDispatchState, type OfferTerms } from './records';

/** Home and Checkout accept a forecast of this age. */
const BROWSING_MAX_AGE_MS = 3_000;
/** Up to this many drivers and orders, a forecast is cheap enough to make for each accept. */
const SMALL_FLEET_SIZE = 150;
/** A larger forecast is reused for longer, which holds forecasting to a fixed share of the CPU. */
const MAX_AGE_MS_PER_RECORD = 10;

interface CachedForecast {
  forecast: Forecast<FleetDriver, OfferTerms>;
  createdAtMs: number;
  maxAgeMs: number;
}

const cachedForecasts = new WeakMap<Context, CachedForecast>();

function getCachedForecast(ctx: Context, minMaxAgeMs = 0) {
  const cached = cachedForecasts.get(ctx);
  if (!cached) {
    return undefined;
  }
  const ageMs = Math.abs(ctx.clock.now().getTime() - cached.createdAtMs);
  return ageMs < Math.max(cached.maxAgeMs, minMaxAgeMs) ? cached.forecast : undefined;
}

async function createForecast(ctx: Context, sql: Sql, newOrders: OfferTerms[] = []) {
  const { drivers, waitingOrders } = await readDispatchState(sql);
  const fleet = toFleet(ctx, drivers, [...waitingOrders, ...newOrders]);
  const forecast = new Forecast(createPlannerModel(ctx.rules), fleet);
  const size = fleet.drivers.length + fleet.orders.length;
  const maxAgeMs = size > SMALL_FLEET_SIZE ? size * MAX_AGE_MS_PER_RECORD : 0;
  cachedForecasts.set(ctx, { forecast, createdAtMs: ctx.clock.now().getTime(), maxAgeMs });
  return forecast;
}

export function invalidateForecast(ctx: Context): void {
  cachedForecasts.delete(ctx);
}

/** A forecast that is at most a few seconds old. Most calls run no query. */
export const getRecentForecast = async (ctx: Context) =>
  getCachedForecast(ctx, BROWSING_MAX_AGE_MS) ?? createForecast(ctx, ctx.db);

/** The ETA of `order`, which is being accepted, behind the orders that already wait. */
export async function forecastNewOrder(ctx: Context, sql: Sql, order: OfferTerms): Promise<Eta> {
  const cached = getCachedForecast(ctx);
  cached?.addOrder(order);
  return (cached ?? (await createForecast(ctx, sql, [order]))).getEta(order.id);
}
