import { join } from 'node:path';
import { createHyperswitch } from '@huacal/server/gateways/hyperswitch';
import { startCardStandIn } from './cards';
import { startDevServer, type DevOptions } from './server';

type DemoOptions = Omit<DevOptions, 'photoDir' | 'gateways'> & { filesDir: string };

/** The dev server and the card stand-in, keeping photos and cards in `filesDir` between runs. */
export async function startDemoServer({ filesDir, ...options }: DemoOptions) {
  const cards = await startCardStandIn({ file: join(filesDir, 'cards.json') });
  const server = await startDevServer({
    ...options,
    photoDir: join(filesDir, 'photos'),
    gateways: { cards: createHyperswitch(cards) },
  });
  return { ...server, close: () => server.close().finally(cards.close) };
}

export type DemoServer = Awaited<ReturnType<typeof startDemoServer>>;
