import type { z } from 'zod';
import { formatDuration } from '../duration';
import type { Language } from '../language';
import { formatPesos } from '../money';
import { accountRefusals, accountRoutes, accountServerEvents } from './accounts';
import { amendmentErrors, amendmentRoutes } from './amendments';
import { callClientEvents, callRefusals, callRoutes, callServerEvents } from './calls';
import { cardVerificationRoutes } from './cardVerification';
import { cashErrors, cashRoutes } from './cash';
import { contactRefusals, contactRoutes, contactServerEvents } from './contact';
import { driverClientEvents, driverRefusals, driverRoutes, driverServerEvents } from './drivers';
import { endingErrors, endingRoutes } from './endings';
import { generalRefusals, generalRoutes, generalServerEvents } from './general';
import { identityRoutes } from './identity';
import { menuImportErrors, menuImportRoutes } from './menuImport';
import { menuRefusals, menuRoutes, menuServerEvents } from './menus';
import { moneyRefusals, moneyRoutes, moneyServerEvents } from './money';
import { orderRefusals, orderRoutes, orderServerEvents } from './orders';
import { pickupErrors, pickupRoutes } from './pickup';
import type { PathParams } from './route';
import { staffErrors, staffRoutes, staffServerEvents } from './staff';
import { storeClientEvents, storeRefusals, storeRoutes, storeServerEvents } from './stores';

export const routes = {
  ...generalRoutes,
  ...accountRoutes,
  ...identityRoutes,
  ...storeRoutes,
  ...staffRoutes,
  ...menuRoutes,
  ...menuImportRoutes,
  ...orderRoutes,
  ...amendmentRoutes,
  ...driverRoutes,
  ...endingRoutes,
  ...pickupRoutes,
  ...moneyRoutes,
  ...cashRoutes,
  ...cardVerificationRoutes,
  ...contactRoutes,
  ...callRoutes,
};

export const refusals = {
  ...generalRefusals,
  ...accountRefusals,
  ...storeRefusals,
  ...staffErrors,
  ...menuRefusals,
  ...menuImportErrors,
  ...orderRefusals,
  ...amendmentErrors,
  ...driverRefusals,
  ...endingErrors,
  ...pickupErrors,
  ...moneyRefusals,
  ...cashErrors,
  ...contactRefusals,
  ...callRefusals,
};

export const serverEvents = {
  ...generalServerEvents,
  ...accountServerEvents,
  ...storeServerEvents,
  ...staffServerEvents,
  ...menuServerEvents,
  ...orderServerEvents,
  ...driverServerEvents,
  ...moneyServerEvents,
  ...contactServerEvents,
  ...callServerEvents,
};

export const clientEvents = { ...driverClientEvents, ...callClientEvents, ...storeClientEvents };

type Routes = typeof routes;
export type RouteName = keyof Routes;
export type RefusalCode = keyof typeof refusals;

type Payloads<Table> = { [Name in keyof Table]: z.output<Table[Name]> };
export type ServerEvents = Payloads<typeof serverEvents>;
export type ClientEvents = Payloads<typeof clientEvents>;

type Parts<Name extends RouteName> = keyof Routes[Name] & ('body' | 'query' | 'headers');
type Params<Name extends RouteName> = [PathParams<Routes[Name]['path']>] extends [never]
  ? object
  : { params: Record<PathParams<Routes[Name]['path']>, string> };

/** What a caller sends: whichever of `params`, `query`, `headers` and `body` the route has. */
export type RequestOf<Name extends RouteName> = Params<Name> & {
  [Part in Parts<Name>]: z.input<Routes[Name][Part]>;
};

/** The same, as the server holds it after validation. */
export type ParsedRequestOf<Name extends RouteName> = Params<Name> & {
  [Part in Parts<Name>]: z.output<Routes[Name][Part]>;
};

export type ReplyOf<Name extends RouteName> = Routes[Name] extends { reply: infer Reply }
  ? z.output<Reply>
  : void;

export const fillPath = (path: string, params: Record<string, string> = {}): string =>
  path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));

export function refusalMessage(
  code: RefusalCode,
  language: Language,
  details: Record<string, unknown> = {},
): string {
  return refusals[code][language]
    .replace('{minutes} min', () => formatDuration(Number(details.minutes)))
    .replace(/\{(\w+)\}/g, (_, name: string) =>
      name.endsWith('Cents') ? formatPesos(Number(details[name])) : String(details[name]),
    );
}
