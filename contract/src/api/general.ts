import { z } from 'zod';
import { cents } from '../fields';
import { box, point } from '../geo';
import { route, type EventTable, type RefusalTable } from './route';

const townFacts = z
  .object({
    name: z.string(),
    timeZone: z.string(),
    box,
    center: point,
    /** False where the operator has no card gateway. */
    takesCards: z.boolean(),
    cashLimitCents: cents,
    commissionBasisPoints: z.int(),
    driverRadiusMeters: z.int(),
    doorMeters: z.int().default(150),
    pinCorrectionMeters: z.int().default(300),
    extraPrepMinutes: z.int(),
    doorWaitMinutes: z.int(),
    noDriverGiveUpMinutes: z.int().default(15),
    returnFeeLimitCents: cents.default(5_000),
    pauseMinutes: z.int(),
    deletionDays: z.int(),
    operator: z.object({
      name: z.string(),
      contact: z.string(),
      phone: z.string().nullable(),
      address: z.string().nullable(),
    }),
  })
  .meta({ id: 'Town' });
export type TownFacts = z.infer<typeof townFacts>;

const legalText = z.object({
  sections: z.array(z.object({ title: z.string(), body: z.string() })),
});

export const generalRoutes = {
  health: route({
    method: 'get',
    path: '/health',
    summary: '200 when ready to take orders',
    isPublic: true,
    reply: z.object({ status: z.literal('ready') }),
  }),
  ping: route({
    method: 'get',
    path: '/ping',
    summary: "The phones' reachability probe",
    isPublic: true,
  }),
  getTown: route({
    method: 'get',
    path: '/town',
    summary: "Read the town's time zone, area and terms",
    isPublic: true,
    reply: townFacts,
  }),
  getPrivacyNotice: route({
    method: 'get',
    path: '/privacy-notice',
    summary: "Read the privacy notice, in the request's language",
    isPublic: true,
    reply: legalText,
  }),
  getTerms: route({
    method: 'get',
    path: '/terms-of-service',
    summary: "Read the operator's terms, in the request's language",
    isPublic: true,
    reply: legalText,
  }),
};

export const generalRefusals = {
  invalid_input: { status: 400, es: '{field}: {problem}', en: '{field}: {problem}' },
  unreadable_request: {
    status: 400,
    es: 'No pudimos leer la solicitud.',
    en: "We couldn't read the request.",
  },
  unauthorized: {
    status: 401,
    es: 'Tu sesión terminó. Entra de nuevo.',
    en: 'You are signed out. Sign in again.',
  },
  forbidden: {
    status: 403,
    es: 'No tienes permiso para esto.',
    en: 'You are not allowed to do this.',
  },
  https_required: { status: 403, es: 'Usa una conexión https.', en: 'Use an https connection.' },
  not_found: { status: 404, es: 'No lo encontramos.', en: "We couldn't find that." },
  too_large: {
    status: 413,
    es: 'Es demasiado grande: el límite es {limit}.',
    en: 'That is too large: the limit is {limit}.',
  },
  update_required: {
    status: 426,
    es: 'Actualiza Huacal para continuar.',
    en: 'Update Huacal to continue.',
  },
  too_many_requests: {
    status: 429,
    es: 'Demasiadas solicitudes. Espera un momento.',
    en: 'Too many requests. Wait a moment.',
  },
  server_fault: {
    status: 500,
    es: 'Algo falló de nuestro lado. Intenta de nuevo.',
    en: 'Something failed on our side. Try again.',
  },
  unavailable: {
    status: 503,
    es: 'Huacal no está disponible por ahora. Intenta de nuevo en un momento.',
    en: 'Huacal is unavailable right now. Try again in a moment.',
  },
} satisfies RefusalTable;

export const generalServerEvents = {
  resync: z.object({}).describe('Events may have been missed: read everything again'),
} satisfies EventTable;
