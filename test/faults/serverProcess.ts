import { once } from 'node:events';
import { createLog } from '@huacal/server/core/log';
import { deadlineJobs } from '@huacal/server/fulfillment/deadlines';
import { createHyperswitch } from '@huacal/server/gateways/hyperswitch';
import { startDevServer } from '../../dev/server';
import { demoTown } from '../../dev/town';

// Never outlives the run that started it.
process.on('disconnect', () => process.exit());

const town = demoTown();
process.send('loaded');

const [{ cards, ...options }] = await once(process, 'message');
const server = await startDevServer({
  ...options,
  town,
  gateways: { cards: createHyperswitch(cards) },
  log: createLog(process.env.LOG_LEVEL ?? 'silent'),
});
process.send(server.url);

// Most deadline jobs first run after 15 s, and the next fault may kill the server before that.
deadlineJobs.forEach(job => server.ctx.wake(job.name));
