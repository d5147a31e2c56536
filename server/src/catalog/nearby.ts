import {
  computeDeliveryFee,
  holdsTerms,
  searchable,
  searchTerms,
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

const USUAL_PREP_MINUTES: Record<StoreCategory, number> = {
  restaurant: 20,
  grocery: 15,
  pharmacy: 10,
  other: 15,
};
const RIDE_METERS_PER_MINUTE = 350;
const MATCHES_PER_STORE = 3;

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

type Matches = NearbyStore['matches'];

/** A section's name counts towards its products, so "tacos" finds "Al pastor" under "Tacos". */
async function findProducts(ctx: Context, terms: string[]): Promise<Map<string, Matches>> {
  if (terms.length === 0) {
    return new Map();
  }
  const patterns = terms.map(term => `%${term}%`).sort((one, other) => other.length - one.length);
  const rows = await ctx.db.rows<{ storeId: string; matches: Matches }>(
    `with candidates as (
       select store_id, section_id, id, name, price_cents, sold_by, position, search_text,
         false as by_section
       from products where not archived and available and search_text like $1
       union all
       select p.store_id, p.section_id, p.id, p.name, p.price_cents, p.sold_by, p.position,
         p.search_text, true
       from menu_sections s
       join products p on p.store_id = s.store_id and p.section_id = s.id
       where s.search_text like $1 and not p.archived and p.available and p.search_text not like $1
     ), ranked as (
       select c.store_id, c.id, c.name, c.price_cents, c.sold_by,
         row_number() over (partition by c.store_id order by by_section, s.position, c.position) as place
       from candidates c join menu_sections s on s.id = c.section_id
       where s.search_text || c.search_text like all ($2)
     )
     select store_id, json_agg(
       json_build_object('id', id, 'name', name, 'priceCents', price_cents, 'soldBy', sold_by)
       order by place) as matches
     from ranked where place <= $3 group by store_id`,
    [patterns[0], patterns, MATCHES_PER_STORE],
  );
  return new Map(rows.map(({ storeId, matches }) => [storeId, matches]));
}

export async function listNearbyStores(
  ctx: Context,
  { category, q = '', ...address }: ParsedRequestOf<'listStores'>['query'],
  forecast: DriverForecast,
): Promise<NearbyStore[]> {
  const terms = searchTerms(q);
  const [listed, matches] = await Promise.all([
    listedStores(ctx.db, ctx.clock.now()),
    findProducts(ctx, terms),
  ]);
  const wanted = listed.stores
    .filter(store => !category || store.category === category)
    .filter(({ id, name }) => !q.trim() || matches.has(id) || holdsTerms(searchable(name), terms));
  const distances = ctx.town.roadMeters(wanted, address, ctx.rules.deliveryRadiusMeters);
  const storeOf = storesNow(ctx);
  const townFeeTerms = toTownFeeTerms(ctx, listed.surchargeCents);

  return wanted
    .flatMap((row, index) => {
      const meters = distances[index] ?? null;
      return meters === null
        ? []
        : Object.assign(storeOf(row), estimateDelivery(ctx, row, meters, forecast), {
            deliveryFeeCents: computeDeliveryFee(row, townFeeTerms, meters),
            matches: matches.get(row.id) ?? [],
          });
    })
    .sort(
      (one, other) =>
        Number(other.openNow) - Number(one.openNow) ||
        one.distanceMeters - other.distanceMeters ||
        (one.id < other.id ? -1 : 1),
    );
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
