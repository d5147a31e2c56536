import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { answerError } from '@huacal/server/core/answerError';
import type { Environment, Gateways } from '@huacal/server/core/context';
import { createLog } from '@huacal/server/core/log';
import { defaultRules, type Rules } from '@huacal/server/core/rules';
import { coturnRelay } from '@huacal/server/gateways/coturn';
import { createServer } from '@huacal/server/server';
import express, { type Router } from 'express';
import { demoTown } from '../town';
import { movableClock, type MovableClock } from './clock';
import { devRoutes } from './devRoutes';
import { pushInbox, smsInbox } from './inboxes';
import { simulateOutage } from './outage';

export interface DevOptions extends Partial<
  Pick<Environment, 'town' | 'log' | 'appUrls' | 'appSigners'>
> {
  /** Already migrated. */
  databaseUrl: string;
  photoDir: string;
  port?: number;
  clock?: MovableClock;
  rules?: Partial<Rules>;
  /** With no `cards`, the town is cash only. */
  gateways?: Partial<Gateways>;
  redisUrl?: string;
  /** More routes under /dev, such as the tiles. */
  routers?: Router[];
}

export function devEnvironment(options: DevOptions) {
  const { databaseUrl, photoDir, clock = movableClock() } = options;
  const sms = smsInbox(clock);
  const push = pushInbox();
  const environment: Environment = {
    databaseUrl,
    photoDir,
    clock,
    secret: 'for development only',
    publicUrl: `http://127.0.0.1:${options.port}`,
    operator: {
      name: 'Cooperativa Huacal',
      contact: 'hola@huacal.example',
      phone: '+529510000000',
      publicPhone: '+529515550100',
      address: 'Portal de las Flores 4, Centro',
      clabe: '002010077777777771',
    },
    appUrls: options.appUrls,
    appSigners: options.appSigners,
    rules: { ...defaultRules, ...options.rules },
    town: options.town ?? demoTown(),
    gateways: {
      sms,
      push,
      cards: null,
      relay: coturnRelay({ urls: [], secret: 'for development only' }),
      ...options.gateways,
    },
    log: options.log ?? createLog('warn'),
  };
  return { environment, clock, sms, push };
}

/** The real server on loopback, with stand-ins handed in and the /dev routes in front. */
export async function startDevServer(options: DevOptions) {
  const { environment, clock, sms, push } = devEnvironment(options);
  const dev = express();
  const server = await createServer(environment, {
    redisUrl: options.redisUrl,
    createListener: app =>
      http.createServer((req, res) => (req.url?.startsWith('/dev/') ? dev : app)(req, res)),
  });
  const { ctx, listener } = server;

  /** Moves the clock and runs whatever fell due. The time counts as uptime unless `asOutage`. */
  async function advance(seconds: number, { asOutage = false } = {}): Promise<void> {
    if (asOutage) {
      await simulateOutage(ctx.db, clock, seconds);
    } else {
      clock.advance(seconds);
    }
    await server.runJobs();
    // Open apps read the new time from their next answers.
    server.resync();
  }
  dev.use(devRoutes({ ctx, sms, advance }), ...(options.routers ?? []), answerError(ctx.log));

  await once(listener.listen(options.port ?? 0, '127.0.0.1'), 'listening');
  const { port } = listener.address() as AddressInfo;
  ctx.publicUrl = `http://127.0.0.1:${port}`;

  return { ...server, url: ctx.publicUrl, port, clock, sms, push, advance };
}

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;
