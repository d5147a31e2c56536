import type { RequestListener, Server as HttpServer } from 'node:http';
import type { Context, Environment } from './core/context';
import { databaseLimits, openDatabase } from './core/database';
import { createEventPublisher, signInRoom } from './core/events';
import { startJobs } from './core/jobs';
import { keysFrom } from './core/keys';
import { createMetrics } from './core/metrics';
import type { Job } from './core/module';
import { listenToOperator, pruneRelayedEvents } from './core/operatorEvents';
import { trustProxies } from './core/proxy';
import { createHeartbeatJob } from './core/uptime';
import { monitorSms } from './gateways/monitoredSms';
import { createHttpApp } from './http';
import { modules } from './modules';
import { publishSettings } from './operator/serverSettings';
import { shareSockets } from './redis';
import { carryOut, createSocketServer, serveSockets, type SocketServer } from './sockets';
import { endedAmong } from './users/sessions';

export interface Hosting {
  createListener(app: RequestListener): HttpServer;
  trustedProxies?: string[];
  redisUrl?: string;
}

// The order to close a socket can be lost with Redis, or with the server that gave it.
const closeEndedSockets = (io: SocketServer): Job => ({
  name: 'closeEndedSockets',
  everySeconds: 30,
  async run(ctx) {
    const open = [...io.sockets.sockets.values()].map(socket => socket.data.signInId);
    for (const signInId of await endedAmong(ctx.db, open)) {
      carryOut(io.local, { kind: 'close', rooms: [signInRoom(signInId)] });
    }
  },
});

/** The whole server on a migrated database. The caller makes `listener` listen. */
export async function createServer(environment: Environment, hosting: Hosting) {
  const { databaseUrl, secret, ...shared } = environment;
  const proxies = trustProxies(hosting.trustedProxies ?? []);
  const io = createSocketServer(proxies);
  const metrics = createMetrics();
  const sms = monitorSms(shared.gateways.sms, shared.log, metrics.registry);
  const ctx: Context = {
    ...shared,
    gateways: { ...shared.gateways, sms },
    db: openDatabase(databaseUrl, shared.log),
    keys: keysFrom(secret),
    events: createEventPublisher(command => carryOut(io, command)),
    // Not returned, since `afterCommit` would make its request wait for the whole job.
    wake(name) {
      void jobs.wake(name);
    },
  };
  await publishSettings(ctx);
  const resync = () => io.local.emit('resync', {});

  const leaveRedis = hosting.redisUrl
    ? await shareSockets(io, hosting.redisUrl, ctx.log)
    : undefined;
  const leaveOperator = await listenToOperator(ctx, databaseUrl, {
    command: command => carryOut(io.local, command),
    gap: resync,
  });
  const jobContext = { ...ctx, db: openDatabase(databaseUrl, ctx.log, databaseLimits.jobs) };
  const heartbeatJob = createHeartbeatJob(modules.flatMap(module => module.onOutage ?? []));
  const moduleJobs = modules.flatMap(module => module.jobs ?? []);
  const jobs = startJobs(jobContext, [
    heartbeatJob,
    ...moduleJobs,
    closeEndedSockets(io),
    pruneRelayedEvents,
  ]);
  // Before the first request, so that no response carries a deadline from before an outage.
  await jobs.wake(heartbeatJob.name);
  await Promise.all(moduleJobs.filter(job => job.runsAtStartup).map(job => jobs.wake(job.name)));

  metrics.gauge('huacal_sockets', 'Open sockets on this server', () => io.sockets.sockets.size);
  metrics.gauge(
    'huacal_database_waiting',
    'Statements waiting for a connection',
    ctx.db.getWaitingCount,
  );

  const listener = hosting.createListener(createHttpApp(ctx, metrics, proxies));
  // A new TLS handshake costs seconds on a weak signal.
  listener.keepAliveTimeout = 65_000;
  io.attach(listener);
  serveSockets(io, ctx);

  /** Lets requests and jobs in flight finish. */
  async function close() {
    const closingIdle = setInterval(() => listener.closeIdleConnections(), 50);
    await io.close();
    clearInterval(closingIdle);
    await jobs.stop();
    await leaveOperator();
    leaveRedis?.();
    await Promise.all([ctx.db.close(), jobContext.db.close()]);
  }

  return { ctx, listener, metrics, runJobs: jobs.runAll, resync, close };
}
