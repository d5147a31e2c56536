import { outlookOf, type Journey, type Rider } from '../orders/eta';
import type { Turn } from '../orders/moves';

/** A Rider, from drivers as `d`. */
export const RIDER = `json_build_object(
  'vehicle', d.vehicle,
  'position', case when d.lat is not null then json_build_object('lat', d.lat, 'lng', d.lng) end
)`;

/** The ETA that an order will have once a change is made to it. */
export async function etaAfter(
  { ctx, tx, order }: Turn,
  change: Partial<Journey & { driverId: string | null }>,
): Promise<Date> {
  const changed = { ...order, ...change };
  const driver = await tx.row<{ rider: Rider }>(
    `select ${RIDER} as rider from drivers d where user_id = $1`,
    [changed.driverId],
  );
  return outlookOf(ctx, changed, driver?.rider ?? null).etaAt;
}
