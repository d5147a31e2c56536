import { z } from 'zod';
import { townFeeTerms } from '../deliveryFee';
import {
  approval,
  cents,
  expectedValues,
  id,
  lineOfText,
  optionalText,
  timestamp,
  type Approval,
} from '../fields';
import { point } from '../geo';
import { opening, weekHours } from '../hours';
import { limits } from '../limits';
import { soldBy } from '../weight';
import { driverAvailability } from '../order';
import { payeeForm } from './identity';
import { listOf, route, type EventTable, type RefusalTable } from './route';

export const storeCategories = ['restaurant', 'grocery', 'pharmacy', 'other'] as const;
export type StoreCategory = (typeof storeCategories)[number];

export const storeForm = z.object({
  name: lineOfText(limits.storeName),
  category: z.enum(storeCategories),
  /** Street and number, for the driver. */
  addressText: optionalText(limits.addressText),
  ...point.shape,
  hours: weekHours,
  /** The base fee. `GET /stores` and `GET /stores/:id` answer with the whole fee instead. */
  deliveryFeeCents: cents,
  feePerKmCents: cents.max(limits.feePerKmCents),
  includedMeters: z.int().min(0).max(limits.includedMeters),
  allowsPickup: z.boolean(),
  minOrderCents: cents,
  acceptsCard: z.boolean(),
});
export type StoreForm = z.infer<typeof storeForm>;

const storeFields = storeForm.extend({
  id,
  addressText: z.string().nullable(),
  feePerKmCents: cents.default(0),
  includedMeters: z.int().default(0),
  /** Names the public page, `/tienda/:slug`. Empty in a response cached by an older app. */
  slug: z.string().default(''),
  logoUrl: z.string().nullable(),
  coverUrl: z.string().nullable(),
  /** The owner's switch. `openNow` also takes in the hours and the pause. */
  isOpen: z.boolean(),
  pausedUntil: timestamp.nullable(),
  approved: z.boolean(),
  /** Null until the first rating. */
  rating: z.object({ average: z.number(), count: z.int() }).nullable(),
  ...opening.shape,
});
export type Store = z.infer<typeof storeFields>;

const ownStore = storeFields
  .extend({
    ownerId: id,
    approval,
    approvalReason: z.string().nullable(),
    /** Unanswered orders turned the switch off. */
    closedByTimeouts: z.boolean(),
  })
  .meta({ id: 'OwnStore' });
export type OwnStore = z.infer<typeof ownStore>;

const nearbyStore = storeFields
  .extend({
    distanceMeters: z.int(),
    /** Includes the wait for a driver. With none in reach, it is a lower bound. */
    etaMinutes: z.int(),
    driverAvailability: driverAvailability.nullable(),
    /** The first few products that the search found. */
    matches: z.array(
      z.object({
        id,
        name: z.string(),
        priceCents: cents,
        regularPriceCents: cents.nullable(),
        soldBy: soldBy.default('unit'),
      }),
    ),
  })
  .meta({ id: 'NearbyStore' });
export type NearbyStore = z.infer<typeof nearbyStore>;

/** Distance and time are null when no point was given, or the store does not deliver there. */
const storeDetail = storeFields
  .extend({
    distanceMeters: z.int().nullable(),
    etaMinutes: z.int().nullable(),
    driverAvailability: driverAvailability.nullable(),
  })
  .meta({ id: 'Store' });
export type StoreDetail = z.infer<typeof storeDetail>;

const storeRating = z.object({
  orderId: id,
  orderCode: z.string(),
  stars: z.int(),
  comment: z.string().nullable(),
  createdAt: timestamp,
});
export type StoreRating = z.infer<typeof storeRating>;

export const isWithdrawable = (status: Approval): boolean =>
  status === 'pending' || status === 'refused';

/** Photo URLs are paths on the server. Lists show the small copy. */
export const thumbnailOf = (photoUrl: string): string => photoUrl.replace(/\.jpg$/, '.small.webp');

export const photoUpload = {
  method: 'post',
  upload: { field: 'photo', maxBytes: limits.photo.bytes },
  reply: z.object({ photoUrl: z.string() }),
} as const;

const pointInQuery = z.object({
  lat: z.coerce.number<number>().pipe(point.shape.lat),
  lng: z.coerce.number<number>().pipe(point.shape.lng),
});

export const storeRoutes = {
  listStores: route({
    method: 'get',
    path: '/stores',
    summary: 'List the stores that deliver to a point: open ones first, each by road distance',
    query: pointInQuery.extend({
      category: z.enum([...storeCategories, '']).optional(),
      q: z.string().max(limits.search).optional(),
    }),
    reply: listOf(nearbyStore),
  }),
  getStore: route({
    method: 'get',
    path: '/stores/:id',
    summary: 'Read a store, with its distance from a point',
    query: pointInQuery.partial(),
    reply: storeDetail,
  }),
  resolveStoreLink: route({
    method: 'get',
    path: '/store-link',
    summary: 'Find the listed store that has a slug',
    query: z.object({ slug: z.string() }),
    reply: z.object({ storeId: id }),
  }),
  applyAsStore: route({
    method: 'post',
    path: '/stores',
    summary: 'Apply to sell; until approval, sending it again replaces the application',
    body: storeForm.extend({ isOpen: z.boolean(), ...payeeForm.shape }).partial({
      isOpen: true,
      minOrderCents: true,
      acceptsCard: true,
      feePerKmCents: true,
      includedMeters: true,
      allowsPickup: true,
    }),
    reply: ownStore,
    status: 201,
  }),
  withdrawApplication: route({
    method: 'delete',
    path: '/me/application',
    summary: 'Withdraw a pending or refused application to sell or drive; a store loses its menu',
  }),
  getOwnStore: route({
    method: 'get',
    path: '/me/store',
    summary: "Read the caller's store",
    reply: ownStore,
  }),
  updateStore: route({
    method: 'patch',
    path: '/stores/:id',
    summary: 'Change settings, turn the open switch, or start or end a pause',
    body: storeForm
      .extend({
        isOpen: z.boolean(),
        paused: z.boolean(),
        /** Replaces only the days that it names, whereas `hours` replaces the week. */
        dayHours: weekHours,
        /** A day's hours go under its weekday, such as `tue`. */
        expected: expectedValues,
      })
      .partial(),
    reply: ownStore,
  }),
  uploadStoreLogo: route({
    ...photoUpload,
    path: '/stores/:id/logo',
    summary: 'Replace the logo with a JPEG',
  }),
  uploadStoreCover: route({
    ...photoUpload,
    path: '/stores/:id/cover',
    summary: 'Replace the cover with a JPEG',
  }),
  listStoreRatings: route({
    method: 'get',
    path: '/stores/:id/ratings',
    summary: "List the ratings of the caller's store, newest first",
    query: z.object({ cursor: id.optional() }),
    reply: listOf(storeRating),
  }),
};

export const storeRefusals = {
  store_already_registered: {
    status: 409,
    es: 'Ya tienes una tienda registrada.',
    en: 'You already have a store.',
  },
  application_not_withdrawable: {
    status: 409,
    es: 'Esta solicitud ya no se puede retirar: fue aprobada, está suspendida o tiene pedidos.',
    en: 'This application can no longer be withdrawn: it is approved, suspended or has orders.',
  },
  edit_conflict: {
    status: 409,
    es: 'Esto se cambió en otro teléfono mientras tanto.',
    en: 'This was changed on another phone in the meantime.',
  },
  amount_conflict: {
    status: 409,
    es: 'Mientras tanto, se cambió a {currentCents} en otro teléfono.',
    en: 'In the meantime, it was changed to {currentCents} on another phone.',
  },
  driver_cannot_sell: {
    status: 409,
    es: 'Tu cuenta ya es de repartidor. Para vender, usa otro número.',
    en: 'This is already a driver account. To sell, use another number.',
  },
  store_outside_town: {
    status: 422,
    es: 'El pin de la tienda queda fuera de {town}.',
    en: "The store's pin is outside {town}.",
  },
  photo_not_jpeg: {
    status: 415,
    es: 'La foto debe ser un archivo JPEG completo.',
    en: 'The photo must be a complete JPEG file.',
  },
  photo_too_large: {
    status: 413,
    es: 'La foto mide {pixels} px por lado y el límite es {limit} px.',
    en: 'The photo is {pixels} px on its long edge, and the limit is {limit} px.',
  },
} satisfies RefusalTable;

export const storeClientEvents = {
  'storefront:subscribe': z
    .object({ isSubscribed: z.boolean() })
    .describe('Start or stop the `storefront:` events on this socket'),
} satisfies EventTable;

export const storeServerEvents = {
  'storefront:changed': storeFields
    .pick({
      id: true,
      name: true,
      hours: true,
      isOpen: true,
      pausedUntil: true,
      deliveryFeeCents: true,
      feePerKmCents: true,
      includedMeters: true,
      allowsPickup: true,
      minOrderCents: true,
      acceptsCard: true,
    })
    .extend({ townFeeTerms })
    .describe("A listed store's new terms, with its base fee"),
  'storefront:feesChanged': z.object({}).describe('A surcharge began or ended: read fees again'),
  'storefront:menuChanged': z.object({ id }).describe("A store's menu changed"),
  'storefront:unlisted': z.object({ id }).describe('A store is no longer listed'),
  'store:changed': z.object({}).describe("The owner's store changed: read /me/store again"),
} satisfies EventTable;
