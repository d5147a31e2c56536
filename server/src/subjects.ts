import { accounts } from './accounts';
import { calls } from './calls';
import { chat } from './chat';
import type { Handlers, Listeners, Subject } from './core/subject';
import { drivers } from './drivers';
import { general } from './general';
import { money } from './money';
import { notices } from './notices';
import { orders } from './orders';
import { problems } from './problems';
import { stores } from './stores';

/** Those that queue work come before those that carry it out. */
export const subjects: Subject[] = [
  general,
  accounts,
  stores,
  orders,
  drivers,
  problems,
  chat,
  calls,
  money,
  notices,
];

// Spelled out, so that a route or event with no handler fails the type check.
export const handlers: Handlers = {
  ...general.handlers,
  ...accounts.handlers,
  ...stores.handlers,
  ...orders.handlers,
  ...drivers.handlers,
  ...problems.handlers,
  ...chat.handlers,
  ...calls.handlers,
  ...money.handlers,
  ...notices.handlers,
};

export const listeners: Required<Listeners> = { ...drivers.listeners, ...calls.listeners };
