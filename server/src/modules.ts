import { accounts } from './accounts';
import { calls } from './calls';
import { cash } from './cash';
import { catalog } from './catalog';
import { chat } from './chat';
import { checkout } from './checkout';
import type { Handlers, Listeners, Module } from './core/module';
import { dispatch } from './dispatch';
import { drivers } from './drivers';
import { fulfillment } from './fulfillment';
import { general } from './general';
import { notifications } from './notifications';
import { orders } from './orders';
import { payments } from './payments';
import { problems } from './problems';
import { returns } from './returns';
import { settlement } from './settlement';
import { staff } from './staff';
import { stores } from './stores';
import { users } from './users';
import { web } from './web';

/** Those that queue work come before those that carry it out. */
export const modules: Module[] = [
  general,
  web,
  users,
  accounts,
  stores,
  staff,
  catalog,
  orders,
  checkout,
  fulfillment,
  dispatch,
  drivers,
  problems,
  returns,
  chat,
  calls,
  payments,
  cash,
  settlement,
  notifications,
];

// Spelled out, so that a route or event with no handler fails the type check.
export const handlers: Handlers = {
  ...general.handlers,
  ...users.handlers,
  ...accounts.handlers,
  ...stores.handlers,
  ...staff.handlers,
  ...catalog.handlers,
  ...orders.handlers,
  ...checkout.handlers,
  ...fulfillment.handlers,
  ...dispatch.handlers,
  ...drivers.handlers,
  ...problems.handlers,
  ...returns.handlers,
  ...chat.handlers,
  ...calls.handlers,
  ...payments.handlers,
  ...cash.handlers,
  ...settlement.handlers,
  ...notifications.handlers,
};

export const listeners: Required<Listeners> = {
  ...dispatch.listeners,
  ...calls.listeners,
  ...stores.listeners,
};
