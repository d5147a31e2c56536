import { APP_BUILD_HEADER, languageOf, routes, type Route, type RouteName } from '@huacal/contract';
import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import { answerError } from './core/answerError';
import { requireSupportedBuild } from './core/appBuild';
import { getClientNetwork } from './core/clientNetwork';
import type { Context } from './core/context';
import { DomainError } from './core/errors';
import type { Metrics } from './core/metrics';
import { PreparedReply } from './core/preparedReply';
import type { ProxyTrust } from './core/proxy';
import { perMinute } from './core/rateLimit';
import { requestReader } from './core/readRequest';
import { MIN_COMPRESSED_BYTES, sendJson } from './core/sendJson';
import { handlers, modules } from './modules';
import { callerOf } from './users/caller';

// The table pairs each handler with its own route; a loop over the table cannot say so in types.
type AnyHandler = (ctx: Context, call: object) => Promise<unknown>;

function mountRoutes(app: Express, ctx: Context): void {
  const limitPerson = perMinute(ctx.rules.requestsPerPersonPerMinute);
  const limitNetwork = perMinute(ctx.rules.requestsPerNetworkPerMinute);

  for (const [name, route] of Object.entries(routes) as [RouteName, Route][]) {
    const read = requestReader(route);
    const handle = handlers[name] as AnyHandler;

    app[route.method](route.path, async (req, res) => {
      res.locals.route = name;
      // Before authentication, so that an outdated app is never signed out.
      requireSupportedBuild(ctx, req.headers[APP_BUILD_HEADER]);
      const networkAddress = getClientNetwork(req);
      const token = req.headers.authorization?.replace(/^Bearer /i, '');
      const caller = route.isPublic ? undefined : await callerOf(ctx, token);
      const asked = req.headers['accept-language'];
      const language = languageOf(asked && asked !== '*' ? asked : caller?.language);
      res.locals.language = language;
      await (caller ? limitPerson(caller.userId) : limitNetwork(networkAddress));

      const reply = await handle(ctx, {
        ...(await read(req, res, language)),
        caller,
        language,
        networkAddress,
      });

      if (reply instanceof PreparedReply) {
        reply.send(req, res);
        return;
      }
      // A phone's HTTP cache would keep an account's data past its sign-out.
      res.setHeader('Cache-Control', 'no-store');
      if (route.reply) {
        sendJson(req, res.status(route.status ?? 200), reply);
      } else {
        res.status(204).end();
      }
    });
  }
}

// Only the route's name is recorded: a URL can hold a person's position or search.
const recordRequests =
  (ctx: Context, metrics: Metrics): RequestHandler =>
  (_req, res, next) => {
    const startedAt = performance.now();
    res.once('finish', () => {
      const ms = performance.now() - startedAt;
      const labels = { route: res.locals.route ?? 'other', status: res.statusCode };
      metrics.requestSeconds.observe(labels, ms / 1000);
      ctx.log.info({ ...labels, ms: Math.round(ms) });
    });
    next();
  };

export function createHttpApp(ctx: Context, metrics: Metrics, proxies: ProxyTrust): Express {
  const app = express().set('trust proxy', proxies.isTrusted).set('etag', false);
  app.use(recordRequests(ctx, metrics), helmet(), compression({ threshold: MIN_COMPRESSED_BYTES }));
  app.use((req, res, next) => {
    // Phones set their countdowns by this header, since their own clocks are often wrong.
    res.setHeader('Date', ctx.clock.now().toUTCString());
    next(proxies.admits(req) ? undefined : new DomainError('https_required'));
  });
  mountRoutes(app, ctx);
  for (const { pages } of modules) {
    if (pages) {
      app.use(pages(ctx));
    }
  }
  app.use((_req, _res, next) => next(new DomainError('not_found')));
  return app.use(answerError(ctx.log));
}
