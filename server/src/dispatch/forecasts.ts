import type { Context } from '../core/context';
import type { Sql, Transaction } from '../core/database';
import { forEachInSlices } from '../core/timeSlices';
import { listedStores } from '../stores/listed';
import { toFleet, type FleetDriver } from './eligibility';
import { createPlannerModel } from './model';
import { Forecast, sortByReadyTime, type Eta } from './planner/forecast';
import { readDispatchState, type OfferTerms } from './records';

// A size counts the online drivers and the waiting orders. Past these sizes a request makes no
// forecast, and reads the one that `waitingOrdersJob` has made.
const MAX_BROWSING_SIZE = 20;
const MAX_ACCEPT_SIZE = 150;
const SMALL_MAX_AGE_MS = 3_000;
/** Two periods of `waitingOrdersJob`, so it is reached only when that job fails. */
const LARGE_MAX_AGE_MS = 60_000;

type FleetForecast = Forecast<FleetDriver, OfferTerms>;
type Snapshot = Awaited<ReturnType<typeof createSnapshot>>;

interface ForecastCache {
  latest?: Snapshot;
  /** The refresh that requests are waiting for. */
  pending?: Promise<Snapshot>;
}

// By `ctx.events`, of which a server has one. Its requests and its jobs have different contexts.
const caches = new WeakMap<Context['events'], ForecastCache>();

function getCache({ events }: Context): ForecastCache {
  const cache = caches.get(events) ?? {};
  caches.set(events, cache);
  return cache;
}

const isSmall = (forecast: FleetForecast) => forecast.getSize() <= MAX_BROWSING_SIZE;

function getCachedForecast(ctx: Context): FleetForecast | undefined {
  const { latest } = getCache(ctx);
  if (!latest) {
    return undefined;
  }
  const ageMs = Math.abs(ctx.clock.now().getTime() - latest.createdAtMs);
  const maxAgeMs = isSmall(latest.forecast) ? SMALL_MAX_AGE_MS : LARGE_MAX_AGE_MS;
  return ageMs < maxAgeMs ? latest.forecast : undefined;
}

async function createSnapshot(ctx: Context, sql: Sql, newOrders: OfferTerms[] = []) {
  const createdAtMs = ctx.clock.now().getTime();
  const { drivers, waitingOrders } = await readDispatchState(sql);
  const fleet = toFleet<OfferTerms>(ctx, drivers, []);
  const forecast = new Forecast(createPlannerModel(ctx.rules), fleet);
  const queue = sortByReadyTime([...waitingOrders, ...newOrders]);
  await forEachInSlices(queue, order => forecast.addOrder(order));
  return { forecast, waitingOrders, createdAtMs };
}

/** Makes the forecast that requests read, with each store's coverage if that is costly. */
export async function refreshForecast(ctx: Context): Promise<Snapshot> {
  // Taken first, so that an invalidation meanwhile discards this snapshot too.
  const cache = getCache(ctx);
  const snapshot = await createSnapshot(ctx, ctx.db);
  if (!isSmall(snapshot.forecast)) {
    const { stores } = await listedStores(ctx.db, ctx.clock.now());
    await forEachInSlices(stores, store => snapshot.forecast.getCoverage(store));
  }
  cache.latest = snapshot;
  return snapshot;
}

/** For a change of one driver or order, which matters only to a small forecast. */
export function invalidateSmallForecast(ctx: Context): void {
  const forecast = getCachedForecast(ctx);
  if (!forecast || isSmall(forecast)) {
    caches.delete(ctx.events);
  }
}

/** The forecast for Home and Checkout. Concurrent calls share one refresh. */
export async function getRecentForecast(ctx: Context): Promise<FleetForecast> {
  const cached = getCachedForecast(ctx);
  if (cached) {
    return cached;
  }
  const cache = getCache(ctx);
  cache.pending ??= refreshForecast(ctx).finally(() => delete cache.pending);
  return (await cache.pending).forecast;
}

/** The ETA of `order`, which `tx` is accepting, given the orders that already wait. */
export async function forecastNewOrder(
  ctx: Context,
  tx: Transaction,
  order: OfferTerms,
): Promise<Eta> {
  const cached = getCachedForecast(ctx);
  tx.afterCommit(() => {
    invalidateSmallForecast(ctx);
    cached?.addOrder(order);
  });
  if (cached && cached.getSize() > MAX_ACCEPT_SIZE) {
    return cached.previewEta(order);
  }
  return (await createSnapshot(ctx, tx, [order])).forecast.getEta(order.id);
}
