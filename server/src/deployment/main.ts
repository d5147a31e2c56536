import { exitOnStartupError } from '../core/startupError';
import { loadProduction } from '../settings/production';
import { createCardsCheck } from './cards';
import { createCertificateCheck } from './certificate';
import { formatResult, runCheck } from './check';
import { createDatabaseCheck } from './database';
import { createPushCheck } from './push';
import { createRelayChecks } from './relay';
import { createSmsCheck } from './sms';

const { settings, environment } = await loadProduction(process.env).catch(exitOnStartupError);
const { PUBLIC_URL, HYPERSWITCH_URL: url, HYPERSWITCH_API_KEY: apiKey } = settings;

const checks = [
  createDatabaseCheck(settings.DATABASE_URL),
  createCertificateCheck(PUBLIC_URL),
  createSmsCheck(environment.gateways.sms, settings.OPERATOR_PHONE),
  createPushCheck({ url: settings.NTFY_URL, token: settings.NTFY_TOKEN }),
  ...createRelayChecks(environment.gateways.relay),
  ...(url && apiKey ? [createCardsCheck({ url, apiKey }, PUBLIC_URL)] : []),
];
const results = await Promise.all(checks.map(runCheck));

console.log(results.map(formatResult).join('\n'));
// A check that failed can leave a socket open.
process.exit(results.every(result => result.status === 'passed') ? 0 : 1);
