import { isValidClabe, readPhone, removeSeparators } from '@huacal/contract';
import { z } from 'zod';
import { defaultRules, type Rules } from '../core/rules';
import { StartupError } from '../core/startupError';
import {
  commaList,
  httpsUrl,
  isCertificateInvalid,
  networkAddresses,
  postgresUrl,
  readablePath,
  secret,
  serviceUrl,
  text,
  textFile,
  wholeNumber,
  writableDirectory,
} from './fields';

const port = wholeNumber(0, 65_535);
const phoneNumber = text
  .transform(typed => readPhone(typed)?.e164)
  .pipe(z.string({ error: 'is not a phone number' }));
const gatewayUrl = serviceUrl('https', 'http');
const downloadUrl = z.url({ protocol: /^https$/, error: 'must be an https:// address' });

const settings = z.object({
  DATABASE_URL: postgresUrl,
  SECRET: secret(32),
  PUBLIC_URL: httpsUrl,
  TOWN_DIR: readablePath,
  PHOTO_DIR: writableDirectory,
  OPERATOR_NAME: text,
  OPERATOR_CONTACT: text,
  OPERATOR_PHONE: phoneNumber,
  OPERATOR_PUBLIC_PHONE: phoneNumber.optional(),
  OPERATOR_ADDRESS: text.optional(),
  OPERATOR_CLABE: text
    .transform(removeSeparators)
    .refine(isValidClabe, 'is not a CLABE: check its 18 digits')
    .optional(),
  TERMS_FILE: textFile.optional(),
  HOST: text.optional(),
  PORT: port.default(4000),
  METRICS_PORT: port.optional(),
  TLS_CERT_FILE: readablePath.optional(),
  TLS_KEY_FILE: readablePath.optional(),
  TRUSTED_PROXY: networkAddresses.optional(),
  KANNEL_URL: gatewayUrl,
  KANNEL_USERNAME: text,
  KANNEL_PASSWORD: secret(16),
  NTFY_URL: gatewayUrl,
  NTFY_TOKEN: secret(16),
  TURN_URLS: commaList.refine(
    urls => urls.every(url => /^turns?:\S+$/.test(url)),
    'must list turn: or turns: addresses',
  ),
  TURN_SECRET: secret(16),
  HYPERSWITCH_URL: gatewayUrl.optional(),
  HYPERSWITCH_API_KEY: secret(16).optional(),
  REDIS_URL: serviceUrl('rediss', 'redis').optional(),
  ANDROID_APP_URL: downloadUrl.optional(),
  IOS_APP_URL: downloadUrl.optional(),
  ANDROID_CERT_SHA256: commaList
    .refine(
      list => list.every(item => /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/.test(item)),
      'must be SHA-256 fingerprints such as 14:6D:E9:…, separated by commas',
    )
    .optional(),
  APPLE_TEAM_ID: text.regex(/^[0-9A-Z]{10}$/, 'must be 10 capital letters or digits').optional(),
  LOG_LEVEL: z.enum(['info', 'warn', 'error'], 'must be info, warn or error').default('info'),
});

const settingOf = (rule: string) => rule.replace(/[A-Z]/g, '_$&').toUpperCase();

function ruleSchema(rule: string) {
  switch (rule) {
    case 'codeCountries':
      return text
        .toUpperCase()
        .regex(/^[A-Z]{2}(, *[A-Z]{2})*$/, 'must list countries, such as MX,US')
        .pipe(commaList);
    case 'commissionBasisPoints':
      return wholeNumber(0, 10_000);
    case 'minDeliveryFeeCents':
      return wholeNumber(0, 100_000);
    case 'deletionDays':
    case 'settlementDueDays':
    case 'settlementReminderDays':
      return wholeNumber(1, 30);
    case 'idleSignInDays':
      return wholeNumber(1, 3_650);
    default:
      return wholeNumber(1, 10_000_000);
  }
}

const ruleSettings = z.object(
  Object.fromEntries(
    Object.keys(defaultRules).map(rule => [settingOf(rule), ruleSchema(rule).optional()]),
  ),
);

function listCrossFieldErrors(env: NodeJS.ProcessEnv): string[] {
  const errors = (
    [
      ['TLS_CERT_FILE', 'TLS_KEY_FILE'],
      ['TLS_KEY_FILE', 'TLS_CERT_FILE'],
      ['HYPERSWITCH_URL', 'HYPERSWITCH_API_KEY'],
      ['HYPERSWITCH_API_KEY', 'HYPERSWITCH_URL'],
    ] as const
  )
    .filter(([name, dependency]) => env[name] && !env[dependency])
    .map(([name, dependency]) => `${dependency} is missing, and ${name} needs it`);
  if (!env.TLS_CERT_FILE && !env.TLS_KEY_FILE && !env.TRUSTED_PROXY) {
    errors.push(
      'TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXY, are missing: all traffic uses TLS',
    );
  }
  if (isCertificateInvalid(env.TLS_CERT_FILE, env.TLS_KEY_FILE)) {
    errors.push('TLS_CERT_FILE and TLS_KEY_FILE must hold a certificate and its own key, in PEM');
  }
  return errors;
}

export type Settings = z.output<typeof settings> & { rules: Rules };

/** Names everything that is missing or weak in one message, and never repeats a value. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(
    Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const main = settings.safeParse(given);
  const changed = ruleSettings.safeParse(given);
  const errors = [main, changed]
    .flatMap(result => result.error?.issues ?? [])
    .map(issue => `${String(issue.path[0])} ${issue.message}`)
    .concat(listCrossFieldErrors(given));
  if (!main.success || !changed.success || errors.length > 0) {
    throw new StartupError(
      ["Huacal can't start until these settings are fixed:", ...errors].join('\n- '),
    );
  }
  const rules = Object.entries(defaultRules).map(([rule, value]) => [
    rule,
    changed.data[settingOf(rule)] ?? value,
  ]);
  return { ...main.data, rules: Object.fromEntries(rules) };
}
