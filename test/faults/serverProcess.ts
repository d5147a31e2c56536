import { once } from 'node:events';
import { createLog } from '@huacal/server/core/log';
import { createHyperswitch } from '@huacal/server/gateways/hyperswitch';
import { startDevServer } from '../../dev/server';
import { demoTown } from '../../dev/town';

// Never outlives the run that started it.
process.on('disconnect', () => process.exit());

const town = demoTown();
process.send('loaded');

const [{ cards, ...options }] = await once(process, 'message');
await startDevServer({
  ...options,
  town,
  gateways: { cards: createHyperswitch(cards) },
  log: createLog(process.env.LOG_LEVEL ?? 'silent'),
});
process.send('ready');
