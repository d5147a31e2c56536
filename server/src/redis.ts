import { createAdapter } from '@socket.io/redis-adapter';
import { Redis } from 'ioredis';
import type { Logger } from 'pino';
import { StartupError } from './core/startupError';
import type { SocketServer } from './sockets';

/** Lets several servers reach each other's sockets. */
export async function shareSockets(
  io: SocketServer,
  redisUrl: string,
  log: Logger,
): Promise<() => void> {
  // The adapter never awaits a publish, so one that failed would end the process: they wait instead.
  const publisher = new Redis(redisUrl, { lazyConnect: true, maxRetriesPerRequest: null });
  const subscriber = publisher.duplicate();
  const clients = [publisher, subscriber];
  clients.forEach(client => client.on('error', err => log.warn({ err }, 'lost Redis')));

  await Promise.all(clients.map(client => client.connect())).catch(() => {
    throw new StartupError(
      `Can't reach Redis at ${new URL(redisUrl).host}: start it, or correct REDIS_URL.`,
    );
  });
  io.adapter(createAdapter(publisher, subscriber));
  // While the link was down, events were lost in both directions. They are lost until the
  // subscriptions are renewed, which precedes the reply to this ping.
  const resync = () =>
    subscriber.ping().then(
      () => io.emit('resync', {}),
      err => log.warn({ err }, 'lost Redis'),
    );
  clients.forEach(client => client.on('ready', resync));
  return () => clients.forEach(client => client.disconnect());
}
