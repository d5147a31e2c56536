import type { Town } from '@huacal/town';
import type { Logger } from 'pino';
import type { CardGateway } from '../gateways/cards';
import type { PushGateway } from '../gateways/push';
import type { CallRelay } from '../gateways/relay';
import type { SmsGateway } from '../gateways/sms';
import type { Database } from './database';
import type { EventPublisher } from './events';
import type { Keys } from './keys';
import type { Rules } from './rules';

export interface Clock {
  now(): Date;
}

export interface Gateways {
  sms: SmsGateway;
  push: PushGateway;
  relay: CallRelay;
  /** Null in a cash-only town. */
  cards: CardGateway | null;
}

interface Operator {
  name: string;
  contact: string;
  /** Receives alerts, and is never shown to users. */
  phone: string;
  publicPhone?: string;
  address?: string;
  /** The account to which stores and drivers pay what they owe. */
  clabe?: string;
  /** The operator's own clauses, which follow the standard terms. */
  terms?: string;
}

/** What an entry point hands in. */
export interface Environment {
  databaseUrl: string;
  secret: string;
  /** The address at which phones reach this server, with no trailing slash. */
  publicUrl: string;
  photoDir: string;
  operator: Operator;
  /** Where an outdated app sends its user for the update. */
  appUrls?: { android?: string; ios?: string };
  /** Who signs the apps that may open this server's store links. */
  appSigners?: { androidFingerprints?: string[]; appleTeamId?: string };
  rules: Rules;
  town: Town;
  clock: Clock;
  gateways: Gateways;
  log: Logger;
}

/** What a rule works with if the operator's commands run it too: no gateway, key or road. */
export interface OperatorContext extends Pick<Environment, 'rules' | 'clock' | 'log'> {
  town: Pick<Town, 'timeZone'>;
  db: Database;
  events: EventPublisher;
  /** Runs a job now instead of at its next turn. */
  wake(jobName: string): void;
}

/** What a rule works with on a server. */
export type Context = OperatorContext &
  Omit<Environment, 'databaseUrl' | 'secret'> & { keys: Keys };
