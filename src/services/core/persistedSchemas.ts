import { routes } from '@huacal/contract';
import { partialMatchKey, type QueryKey } from '@tanstack/react-query';
import type { z } from 'zod';
import { migrateResponse } from './migrateResponse';

/** The schema of each `keepOffline` query's data, by the prefix of its key. */
const SCHEMAS: [QueryKey, z.ZodType][] = [
  [['addresses'], routes.listAddresses.reply.shape.items],
  [['chat'], routes.listMessages.reply.shape.items.nullable()],
  [['driver'], routes.getDriver.reply],
  [['me'], routes.getMe.reply],
  [['money', 'earnings'], routes.getEarnings.reply],
  [['money', 'payouts'], routes.getPayouts.reply],
  [['nearbyStores'], routes.listStores.reply.shape.items],
  [['orders', 'open'], routes.listOrders.reply.shape.items],
  [['ownStore'], routes.getOwnStore.reply],
  [['privacyNotice'], routes.getPrivacyNotice.reply],
  [['releases'], routes.listReleases.reply.shape.items],
  [['terms'], routes.getTerms.reply],
  [['town'], routes.getTown.reply],
];

/** Brings stored query data to the current contract. See `migrateResponse`. */
export function migrateQueryData(queryKey: QueryKey, data: unknown): unknown {
  const [, schema] = SCHEMAS.find(([prefix]) => partialMatchKey(queryKey, prefix)) ?? [];
  return schema ? migrateResponse(schema, data) : data;
}
