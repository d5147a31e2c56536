import {
  computeDeliveryFee,
  type DriverAvailability,
  type NearbyStore,
  type ParsedRequestOf,
  type Point,
  type StoreCategory,
  type StoreDetail,
} from '@huacal/contract';
import type { Context } from '../core/context';
import { requireFound } from '../core/errors';
import { listedStores } from '../stores/listed';
import { STORE_MEMBER_IDS } from '../stores/members';
import { STORE_COLUMNS, storesNow, type StoreRow } from '../stores/read';
import { buildSurchargeColumn, toTownFeeTerms, type SurchargeColumn } from '../stores/surcharge';
import { searchStores } from './search';

const USUAL_PREP_MINUTES: Record<StoreCategory, number> = {
  restaurant: 20,
  grocery: 15,
  pharmacy: 10,
  other: 15,
};
const RIDE_METERS_PER_MINUTE = 350;

interface DriverForecast {
  getCoverage(store: Point): { driverAvailability: DriverAvailability; waitSeconds: number };
}

/** Before there is an order, the time is a guess, so it is rounded up to five minutes. */
function estimateDelivery(
  { rules }: Context,
  store: StoreRow,
  meters: number,
  forecast: DriverForecast,
) {
  const { driverAvailability, waitSeconds } = forecast.getCoverage(store);
  const minutes =
    Math.max(USUAL_PREP_MINUTES[store.category], waitSeconds / 60) +
    rules.stopMinutes +
    meters / RIDE_METERS_PER_MINUTE;
  const etaMinutes = Math.ceil(minutes / 5) * 5;
  return { distanceMeters: Math.round(meters), etaMinutes, driverAvailability };
}

export async function listNearbyStores(
  ctx: Context,
  { category, q = '', ...address }: ParsedRequestOf<'listStores'>['query'],
  forecast: DriverForecast,
): Promise<NearbyStore[]> {
  const listed = await listedStores(ctx.db, ctx.clock.now());
  const candidates = listed.stores.filter(store => !category || store.category === category);
  const distances = ctx.town.roadMeters(candidates, address, ctx.rules.deliveryRadiusMeters);
  const storeOf = storesNow(ctx);
  const townFeeTerms = toTownFeeTerms(ctx, listed.surchargeCents);

  const stores = candidates
    .flatMap((row, index) => {
      const meters = distances[index] ?? null;
      return meters === null
        ? []
        : Object.assign(storeOf(row), estimateDelivery(ctx, row, meters, forecast), {
            deliveryFeeCents: computeDeliveryFee(row, townFeeTerms, meters),
            matches: [],
          });
    })
    .sort(
      (one, other) =>
        Number(other.openNow) - Number(one.openNow) ||
        one.distanceMeters - other.distanceMeters ||
        (one.id < other.id ? -1 : 1),
    );
  return q.trim() ? searchStores(ctx.db, stores, q) : stores;
}

export async function readStore(
  ctx: Context,
  storeId: string,
  readerId: string,
  { lat, lng }: Partial<Point>,
  forecast: DriverForecast,
): Promise<StoreDetail> {
  const row = requireFound(
    await ctx.db.row<StoreRow & SurchargeColumn>(
      `select ${STORE_COLUMNS}, ${buildSurchargeColumn('$3')} from stores s
       where id = $1 and (approved or $2 = any (${STORE_MEMBER_IDS}))`,
      [storeId, readerId, ctx.clock.now()],
    ),
  );
  const [meters = null] =
    lat === undefined || lng === undefined
      ? []
      : ctx.town.roadMeters([row], { lat, lng }, ctx.rules.deliveryRadiusMeters);
  const reach =
    meters === null
      ? { distanceMeters: null, etaMinutes: null, driverAvailability: null }
      : estimateDelivery(ctx, row, meters, forecast);
  const deliveryFeeCents = computeDeliveryFee(row, toTownFeeTerms(ctx, row.surchargeCents), meters);
  return { ...storesNow(ctx)(row), ...reach, deliveryFeeCents };
}
