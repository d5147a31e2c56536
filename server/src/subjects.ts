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

export const handlers: Partial<Handlers> = Object.assign(
  {},
  ...subjects.map(subject => subject.handlers),
);

export const listeners: Listeners = Object.assign(
  {},
  ...subjects.map(subject => subject.listeners),
);
