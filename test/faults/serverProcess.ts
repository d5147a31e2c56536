import { createLog } from '@huacal/server/core/log';
import { createHyperswitch } from '@huacal/server/gateways/hyperswitch';
import { startDevServer } from '../../dev/server';

// Never outlives the run that started it.
process.on('disconnect', () => process.exit());

const { cards, ...options } = JSON.parse(process.argv[2]);
await startDevServer({
  ...options,
  gateways: { cards: createHyperswitch(cards) },
  log: createLog(process.env.LOG_LEVEL ?? 'silent'),
});
process.send('ready');
