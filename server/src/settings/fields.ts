import { accessSync, constants, readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import pg from 'pg';
import proxyAddress from 'proxy-addr';
import { z } from 'zod';
import { readCertificate } from './certificate';

function isSuccessful(operation: () => unknown): boolean {
  try {
    operation();
    return true;
  } catch {
    return false;
  }
}

export const text = z.string({ error: 'is missing' });

export const commaList = text.transform(list => list.split(',').map(item => item.trim()));

export const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce
    .number({ error })
    .refine(value => Number.isInteger(value) && value >= min && value <= max, error);
};

export const secret = (length: number) =>
  text.refine(
    value => value.length >= length && new Set(value).size >= 8,
    `is weak: it needs ${length} or more random characters (try \`openssl rand -hex 32\`)`,
  );

// npm runs a workspace's script inside that workspace, so a relative path resolves from INIT_CWD.
export const readablePath = text
  .transform(path => resolve(process.env.INIT_CWD ?? '', path))
  .refine(path => isSuccessful(() => accessSync(path, constants.R_OK)), {
    error: 'names a path that does not exist, or that this user may not read',
    abort: true,
  });

/** A path that parses to the file's text. */
export const textFile = readablePath
  .refine(path => statSync(path).isFile(), { error: 'must be a text file', abort: true })
  .transform(path => readFileSync(path, 'utf8').trim());

export const writableDirectory = readablePath.refine(
  path => statSync(path).isDirectory() && isSuccessful(() => accessSync(path, constants.W_OK)),
  'must be a writable directory',
);

/** False when either path is unreadable, which `readablePath` reports by itself. */
export function isCertificateInvalid(certificateFile?: string, keyFile?: string): boolean {
  const paths = z.tuple([readablePath, readablePath]).safeParse([certificateFile, keyFile]);
  return paths.success && !isSuccessful(() => readCertificate(...paths.data));
}

const isThisMachine = (host: string) => /^(localhost|127(\.\d+){3}|\[?::1\]?|\/.*)$/.test(host);

const url = (...schemes: string[]) =>
  text.refine(
    value => URL.canParse(value) && schemes.some(scheme => value.startsWith(`${scheme}://`)),
    {
      error: `must be an address that starts with ${schemes[0]}://`,
      abort: true,
    },
  );

export const httpsUrl = url('https').transform(value => value.replace(/\/+$/, ''));

export const serviceUrl = (secure: string, plain: string) =>
  url(secure, plain).refine(
    value => value.startsWith(`${secure}://`) || isThisMachine(new URL(value).hostname),
    `must start with ${secure}://, since it is on another machine`,
  );

export const postgresUrl = url('postgres', 'postgresql').refine(
  connectionString =>
    new URL(connectionString).searchParams.get('sslmode') === 'verify-full' ||
    isThisMachine(new pg.Client({ connectionString }).host),
  'must have ?sslmode=verify-full, since it is on another machine',
);

export const networkAddresses = commaList.refine(
  addresses => isSuccessful(() => proxyAddress.compile(addresses)),
  'must list IP addresses or ranges, such as 127.0.0.1',
);
