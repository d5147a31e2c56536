import { z } from 'zod';
import { approval, explained, id, lineOfText, optionalText, role, timestamp } from '../fields';
import { point } from '../geo';
import { languages } from '../language';
import { limits } from '../limits';
import { listOf, route, type EventTable, type RefusalTable } from './route';

/** A store's new orders and a driver at the door always notify. */
const notificationSettings = z.object({
  orderUpdates: z.boolean(),
  chat: z.boolean(),
  offers: z.boolean(),
  /** For a driver who is offline: orders are waiting for lack of drivers. */
  waitingOrders: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettings>;

const application = z.object({ approval, reason: z.string().nullable() });

const user = z
  .object({
    id,
    phone: z.string(),
    /** Null until the Name step. */
    name: z.string().nullable(),
    email: z.string().nullable(),
    /** A role is held from the moment of applying; its application says whether it is approved. */
    roles: z.array(role),
    language: z.enum(languages),
    notifications: notificationSettings,
    /** The store that they own. */
    store: application.extend({ id }).nullable(),
    /** The store on whose staff they are. */
    workplace: z.object({ id, name: z.string(), approval }).nullable(),
    /** Unanswered invitations to a store's staff. */
    invitations: z.array(z.object({ id, storeName: z.string() })),
    driver: application.nullable(),
    createdAt: timestamp,
    deletionRequestedAt: timestamp.nullable(),
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof user>;

export const profileForm = z.object({
  name: lineOfText(limits.personName.max, limits.personName.min),
  email: optionalText(254)
    .overwrite(email => email && email.toLowerCase())
    .refine(
      email => !email || z.regexes.email.test(email),
      explained({ es: 'Revisa tu correo', en: 'Check your e-mail address' }),
    ),
});

export const addressForm = z.object({
  label: lineOfText(limits.addressLabel),
  text: lineOfText(limits.addressText),
  reference: optionalText(limits.addressReference),
  ...point.shape,
});

const address = addressForm
  .extend({ id, userId: id, reference: z.string().nullable() })
  .meta({ id: 'Address' });
export type Address = z.infer<typeof address>;

const phone = z.string().max(40);
const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokens>;

export const accountRoutes = {
  requestCode: route({
    method: 'post',
    path: '/auth/code',
    summary: 'Text a 6-digit code to a phone number',
    isPublic: true,
    body: z.object({
      phone,
      /** If true, no code is sent while the number's last one can still be used. */
      reuseActiveCode: z.boolean().optional(),
    }),
    reply: z.object({ phone, sentAt: timestamp, expiresAt: timestamp }),
  }),
  verifyCode: route({
    method: 'post',
    path: '/auth/verify',
    summary: 'Trade a code for tokens',
    isPublic: true,
    body: z.object({
      phone,
      code: z.string().max(20),
      /** A secret that the phone keeps across sign-ins. A saved card works only with the same one. */
      deviceKey: z.string().min(16).max(100).optional(),
      /** A random secret. A request that repeats it succeeds again, until the code expires. */
      attemptId: z.string().min(16).max(100).optional(),
    }),
    reply: tokens.extend({ isNew: z.boolean() }),
  }),
  refreshTokens: route({
    method: 'post',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for a new pair',
    isPublic: true,
    body: z.object({ refreshToken: z.string().max(200) }),
    reply: tokens,
  }),
  signOut: route({
    method: 'post',
    path: '/auth/sign-out',
    summary: 'End a sign-in, with its sockets and push token',
    isPublic: true,
    body: z.object({ refreshToken: z.string().max(200) }),
  }),
  getMe: route({ method: 'get', path: '/me', summary: 'Read the account', reply: user }),
  updateMe: route({
    method: 'patch',
    path: '/me',
    summary: 'Change name, e-mail, language or notification settings',
    body: profileForm
      .extend({
        language: z.enum(languages),
        /** Ignored once the account has set `language`. */
        defaultLanguage: z.enum(languages),
        notifications: notificationSettings.partial(),
        /** Records the time at which the person accepted the terms. */
        acceptsTerms: z.literal(true),
      })
      .partial(),
    reply: user,
  }),
  previewDeletion: route({
    method: 'get',
    path: '/me/deletion',
    summary: 'See what stands in the way of deletion',
    reply: z.object({
      hasActiveOrder: z.boolean(),
      activeOrderCodes: z.array(z.string()),
      hasOpenBalance: z.boolean(),
      /** What the person owes. */
      debtCents: z.int(),
      /** What the person is owed. */
      creditCents: z.int(),
      /** The store that would be unlisted. */
      storeName: z.string().nullable(),
    }),
  }),
  deleteMe: route({
    method: 'post',
    path: '/me/deletion',
    summary: 'Delete the account and its personal data',
    body: z.object({ acceptOpenBalance: z.boolean().optional() }),
    reply: user,
  }),
  listAddresses: route({
    method: 'get',
    path: '/addresses',
    summary: 'List saved addresses, newest first',
    reply: listOf(address),
  }),
  addAddress: route({
    method: 'post',
    path: '/addresses',
    summary: 'Add an address, or replace the one with this id',
    body: addressForm.extend({ id: id.optional() }),
    reply: address,
    status: 201,
  }),
  deleteAddress: route({ method: 'delete', path: '/addresses/:id', summary: 'Delete an address' }),
};

export const accountRefusals = {
  invalid_phone: {
    status: 400,
    es: 'Revisa el número: son 10 dígitos.',
    en: 'Check the number: it needs 10 digits.',
  },
  country_not_served: {
    status: 400,
    es: 'No enviamos códigos a números de ese país.',
    en: "We don't send codes to numbers in that country.",
  },
  too_many_codes: {
    status: 429,
    es: 'Pediste demasiados códigos. Intenta de nuevo en {minutes} min.',
    en: 'Too many codes requested. Try again in {minutes} min.',
  },
  sms_unavailable: {
    status: 503,
    es: 'No pudimos enviar el SMS. Intenta de nuevo en un momento.',
    en: "We couldn't send the text. Try again in a moment.",
  },
  wrong_code: { status: 400, es: 'Ese código no es correcto.', en: 'That code is not right.' },
  code_expired: {
    status: 400,
    es: 'Ese código ya venció. Pide uno nuevo.',
    en: 'That code has expired. Ask for a new one.',
  },
  account_suspended: {
    status: 403,
    es: 'Tu cuenta está suspendida. Escribe a {contact}.',
    en: 'Your account is suspended. Contact {contact}.',
  },
  cash_off: {
    status: 409,
    es: 'Por ahora no puedes pagar en efectivo. Para aclararlo, escribe a {contact}.',
    en: 'You cannot pay in cash for now. To clear it up, contact {contact}.',
  },
  too_many_addresses: {
    status: 409,
    es: 'Puedes guardar hasta {limit} direcciones. Borra una para agregar otra.',
    en: 'You can save up to {limit} addresses. Delete one to add another.',
  },
  active_order: {
    status: 409,
    es: 'Tienes un pedido en curso. Podrás eliminar tus datos cuando termine.',
    en: 'You have an active order. You can delete your data once it ends.',
  },
  open_balance: {
    status: 409,
    es: 'Aún hay dinero pendiente. Si continúas, solo el operador conservará tu nombre y número hasta saldarlo, {days} días como máximo.',
    en: 'Money is still owed. If you go on, only the operator keeps your name and number until it is settled, {days} days at most.',
  },
} satisfies RefusalTable;

export const accountServerEvents = {
  'account:changed': z
    .object({})
    .describe('The account or its application changed: read /me again'),
} satisfies EventTable;
