import { readFileSync } from 'node:fs';
import { defaultRules } from '@huacal/server/core/rules';
import { readSettings } from '@huacal/server/settings/settings';
import { expect, test } from 'vitest';

const strong = '9f86d081884c7d659a2feaa0c55ad015';
const complete = {
  DATABASE_URL: 'postgres:///huacal?host=/var/run/postgresql',
  SECRET: strong,
  PUBLIC_URL: ' https://huacal.example/ ',
  TOWN_DIR: '.',
  PHOTO_DIR: '.',
  OPERATOR_NAME: 'Cooperativa',
  OPERATOR_CONTACT: 'hola@huacal.example',
  OPERATOR_PHONE: '044 951 100 0000',
  TRUSTED_PROXY: '127.0.0.1, ::1',
  KANNEL_URL: 'http://127.0.0.1:13013',
  KANNEL_USERNAME: 'huacal',
  KANNEL_PASSWORD: strong,
  NTFY_URL: 'https://push.huacal.example',
  NTFY_TOKEN: strong,
  TURN_URLS: 'turn:huacal.example:3478',
  TURN_SECRET: strong,
};

function faultyIn(env) {
  try {
    readSettings(env);
    return [];
  } catch (error) {
    return [...error.message.matchAll(/^- (\w+)/gm)].map(([, name]) => name);
  }
}

test('settings are read as people type them, and rules keep their defaults unless set', () => {
  expect(
    readSettings({
      ...complete,
      REDIS_URL: '',
      CODE_COUNTRIES: 'mx, gt',
      CASH_LIMIT_CENTS: '500000',
    }),
  ).toMatchObject({
    PUBLIC_URL: 'https://huacal.example',
    OPERATOR_PHONE: '+529511000000',
    TRUSTED_PROXY: ['127.0.0.1', '::1'],
    rules: { ...defaultRules, codeCountries: ['MX', 'GT'], cashLimitCents: 500_000 },
  });
});

test('one message lists everything that is missing, so no secret has a default', () => {
  const required = Object.keys(complete).map(name =>
    name === 'TRUSTED_PROXY' ? 'TLS_CERT_FILE' : name,
  );
  expect(faultyIn({}).sort()).toEqual(required.sort());
});

test.each([
  { SECRET: 'changeme' },
  { SECRET: 'a'.repeat(64) },
  { PUBLIC_URL: 'http://huacal.example' },
  { DATABASE_URL: 'postgres://db.example/huacal' },
  { DATABASE_URL: 'postgres://db.example/huacal?sslmode=no-verify' },
  { DATABASE_URL: 'postgres://localhost/huacal?host=db.example' },
  { KANNEL_URL: 'http://sms.example' },
  { NTFY_URL: 'http://127.0.0.1.example' },
  { REDIS_URL: 'redis://cache.example' },
  { TRUSTED_PROXY: 'anyone' },
  { PHOTO_DIR: 'no/such/folder' },
  { PHOTO_DIR: 'package.json' },
  { DELETION_DAYS: '31' },
  { COMMISSION_BASIS_POINTS: '10%' },
])('%j is refused', change => {
  expect(faultyIn({ ...complete, ...change })).toEqual(Object.keys(change));
});

test('files that are not a certificate and its key are refused', () => {
  const files = { TLS_CERT_FILE: 'package.json', TLS_KEY_FILE: 'package.json' };
  expect(() => readSettings({ ...complete, ...files })).toThrow('a certificate and its own key');
});

test('services on other machines are accepted over TLS', () => {
  expect(
    faultyIn({
      ...complete,
      DATABASE_URL: 'postgres://db.example/huacal?sslmode=verify-full',
      REDIS_URL: 'rediss://cache.example',
    }),
  ).toEqual([]);
});

test('the manual gives every rule with its default', () => {
  const manual = readFileSync('docs/settings.md', 'utf8');
  for (const [rule, value] of Object.entries(defaultRules)) {
    expect(manual).toMatch(
      new RegExp(`\`${rule.replace(/[A-Z]/g, '_$&').toUpperCase()}\` +\\| ${value} `),
    );
  }
});

test('an update address keeps its query', () => {
  const ANDROID_APP_URL = 'https://huacal.example/details?id=mx.huacal.app';
  expect(readSettings({ ...complete, ANDROID_APP_URL })).toMatchObject({ ANDROID_APP_URL });
});

test('an update address must use https', () => {
  expect(faultyIn({ ...complete, IOS_APP_URL: 'http://huacal.example' })).toEqual(['IOS_APP_URL']);
});
