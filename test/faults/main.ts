import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { startCluster } from './cluster';
import { runScenario } from './runScenario';
import { generateScenario } from './scenario';

const MAX_PRINTED_VIOLATIONS = 10;

const { values } = parseArgs({ options: { seed: { type: 'string' }, orders: { type: 'string' } } });
const seed = Number(values.seed ?? randomInt(1_000_000));
const orderCount = Number(values.orders ?? 1000);
if (!Number.isInteger(seed) || !Number.isInteger(orderCount) || orderCount < 1) {
  console.error('--seed must be an integer, and --orders a positive integer.');
  process.exit(2);
}
console.log(`Fault run: --seed ${seed} --orders ${orderCount}`);

let abortRun;
const aborted = new Promise((_resolve, reject) => {
  abortRun = message => reject(new Error(message));
});
const timeoutMs = 900_000 + orderCount * 1500;
setTimeout(() => abortRun(`The fault run timed out after ${timeoutMs} ms.`), timeoutMs);
for (const signalName of ['SIGINT', 'SIGTERM']) {
  process.on(signalName, () => abortRun(`The fault run received ${signalName}.`));
}

const cluster = await startCluster(exitCode => abortRun(`A server exited with code ${exitCode}.`));
const { faultCounts, orderCounts, activityCounts, violationsByInvariant } = await Promise.race([
  runScenario(cluster, generateScenario(seed, orderCount)),
  aborted,
]).finally(cluster.close);

console.table(faultCounts);
console.table(orderCounts);
console.table(activityCounts);
const results = Object.entries(violationsByInvariant);
for (const [invariant, violations] of results) {
  console.log(`${violations.length > 0 ? 'FAILED' : 'ok'}: ${invariant}`);
  for (const violation of violations.slice(0, MAX_PRINTED_VIOLATIONS)) {
    console.log(`    ${violation}`);
  }
}
const failedCount = results.filter(([, violations]) => violations.length > 0).length;
console.log(`faults: ${results.length - failedCount} passed, ${failedCount} failed`);
process.exit(failedCount > 0 ? 1 : 0);
