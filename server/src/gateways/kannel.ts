import { createHash } from 'node:crypto';
import { request } from 'undici';
import type { SmsGateway, SmsOutcome } from './sms';

export interface KannelSettings {
  /** Where smsbox listens, such as `http://127.0.0.1:13013`. */
  url: string;
  username: string;
  password: string;
  timeoutMs?: number;
}

const E164 = /^\+[1-9]\d{7,14}$/;
// Sizes in UTF-16 units. The header that joins the parts takes three from each.
const WHOLE_SIZE = 70;
const PART_SIZE = 67;

/** Kannel cuts a long text short and still answers 202, so it only gets parts that fit. */
function partsOf(text: string): string[] {
  if (text.length <= WHOLE_SIZE) {
    return [text];
  }
  const parts: string[] = [];
  let part = '';
  for (const character of text) {
    if (part.length + character.length > PART_SIZE) {
      parts.push(part);
      part = '';
    }
    part += character;
  }
  return [...parts, part];
}

/** The user data header by which a phone shows several parts as one message. */
const joiningHeader = (reference: number, count: number, position: number): string =>
  [5, 0, 3, reference, count, position]
    .map(byte => `%${byte.toString(16).padStart(2, '0')}`)
    .join('');

/** Derived from `text`, so that a retry completes the parts that a failed attempt already delivered. */
const getConcatenationReference = (text: string): number =>
  createHash('sha256').update(text).digest().readUInt8();

const NO_RESPONSE_CODES: unknown[] = ['UND_ERR_SOCKET', 'ECONNRESET'];

/** True when smsbox may have the request: it timed out, or closed the connection without responding. */
const isResponseMissing = (error: unknown): boolean =>
  error instanceof Error &&
  (error.name === 'TimeoutError' || ('code' in error && NO_RESPONSE_CODES.includes(error.code)));

export function createKannel(settings: KannelSettings): SmsGateway {
  const { url, username, password, timeoutMs = 10_000 } = settings;
  const endpoint = `${url.replace(/\/+$/, '')}/cgi-bin/sendsms`;

  async function sendPart(body: string, headers: Record<string, string>): Promise<SmsOutcome> {
    const response = await request(endpoint, {
      method: 'POST',
      headers: {
        'Content-Type': 'text/plain; charset=UTF-8',
        'X-Kannel-Username': username,
        'X-Kannel-Password': password,
        // UCS-2. The default alphabet turns á, í, ó and ú into question marks.
        'X-Kannel-Coding': '2',
        ...headers,
      },
      body,
      signal: AbortSignal.timeout(timeoutMs),
    });
    const responseBody = await response.body.text();
    if (response.statusCode !== 202) {
      throw new Error(`Kannel returned HTTP ${response.statusCode}: ${responseBody}`);
    }
    return responseBody.startsWith('3: Queued') ? 'queued' : 'accepted';
  }

  return {
    async send({ to, text, validMinutes }) {
      // Kannel reads a space as the start of a second recipient.
      if (!E164.test(to)) {
        throw new Error('`to` must be a single E.164 number.');
      }
      const parts = partsOf(text);
      const reference = getConcatenationReference(text);
      // Concurrently, so that a slow Kannel gets every part within one timeout.
      const outcomes = await Promise.all(
        parts.map((part, index) =>
          sendPart(part, {
            'X-Kannel-To': to,
            'X-Kannel-Validity': String(Math.ceil(validMinutes)),
            ...(parts.length > 1 && {
              'X-Kannel-UDH': joiningHeader(reference, parts.length, index + 1),
            }),
          }).catch<SmsOutcome>(error =>
            isResponseMissing(error) ? 'unconfirmed' : Promise.reject(error),
          ),
        ),
      );
      if (outcomes.includes('unconfirmed')) {
        return 'unconfirmed';
      }
      return outcomes.includes('queued') ? 'queued' : 'accepted';
    },
  };
}
