import { request } from 'undici';
import { z } from 'zod';

export interface HyperswitchSettings {
  url: string;
  apiKey: string;
  /** The longest wait for an authorization. The switch itself gives the processor 30 s. */
  timeoutMs?: number;
}

interface RequestOptions {
  signal: AbortSignal;
  body?: object;
  headers?: Record<string, string>;
}

export const errorCodes = {
  busy: 'HE_00',
  duplicate: 'HE_01',
  notFound: 'HE_02',
  customerDeleted: 'IR_11',
  customerExists: 'IR_12',
};

/** What the operator must change, for the errors that a wrong set-up causes. */
const SETUP_HINTS: Partial<Record<string, string>> = {
  IR_01: "Set HYPERSWITCH_API_KEY to the merchant's secret key.",
  IR_02: "Set HYPERSWITCH_URL to the router's address.",
  IR_04: 'Give the merchant account a default business profile.',
  IR_22: 'Turn off should_call_pm_modular_service.',
  IR_39:
    'Enable credit and debit cards in MXN on a processor account. A card saved under another account must be added again.',
};

const errorResponse = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

export class HyperswitchError extends Error {
  constructor(
    readonly status: number,
    readonly code = 'with no code',
    readonly detail = 'not a Hyperswitch error',
  ) {
    super(`Hyperswitch answered ${status} ${code} (${detail}). ${SETUP_HINTS[code] ?? ''}`.trim());
  }
}

export const hasErrorCode = (error: unknown, ...codes: string[]): error is HyperswitchError =>
  error instanceof HyperswitchError && codes.includes(error.code);

/** True when the switch rejected the request itself, so that a retry would get the same error. */
export const isRejection = (error: unknown): boolean =>
  error instanceof HyperswitchError && error.status < 429 && error.code !== errorCodes.busy;

/** `HE_02` also reports a missing processor account or profile; only the message says which. */
export const isMissing = (error: unknown, resource: 'Payment' | 'Payment method' | 'Refund') =>
  hasErrorCode(error, errorCodes.notFound) && error.detail.startsWith(`${resource} does not exist`);

/** Returns a function that sends one request, and rejects with a `HyperswitchError` on any error response. */
export function createHyperswitchClient({ url, apiKey }: HyperswitchSettings) {
  const baseUrl = url.replace(/\/+$/, '');
  return async (
    method: 'GET' | 'POST' | 'DELETE',
    path: string,
    { signal, body, headers }: RequestOptions,
  ): Promise<unknown> => {
    const response = await request(baseUrl + path, {
      method,
      headers: { 'api-key': apiKey, 'Content-Type': 'application/json', ...headers },
      body: body && JSON.stringify(body),
      signal,
    });
    const isSuccessStatus = response.statusCode < 300;
    const responseBody = await response.body
      .json()
      .catch(error => (isSuccessStatus ? Promise.reject(error) : undefined));
    // A blocked payment is an error body with status 200.
    const error = errorResponse.safeParse(responseBody).data?.error;
    if (error || !isSuccessStatus) {
      throw new HyperswitchError(response.statusCode, error?.code, error?.message);
    }
    return responseBody;
  };
}
