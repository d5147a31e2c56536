import { APP_BUILD_HEADER, fillPath, routes, type ReplyOf, type RouteName } from '@huacal/contract';
import axios, { isCancel, type AxiosResponse } from 'axios';
import { translator } from '../../copy';
import { useLink } from '../../state/link';
import { ApiError, type Refusal } from './ApiError';
import { sanitizeReply, trackUpdateRequirement } from './compatibility';
import { listeners } from './listeners';
import { getPorts } from './ports';

const TIMEOUT_MS = 25_000;
/** Enough for a full-size photo over one bar of signal. */
const UPLOAD_TIMEOUT_MS = 120_000;

export interface Sendable {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  headers?: object;
  body?: unknown;
  /** For an upload route, from the files port's `toForm`. */
  form?: FormData;
  signal?: AbortSignal;
}

/** Tells, after each call, whether our server answered it. */
export const callOutcomes = listeners<[wasAnswered: boolean]>();

/** Countdowns follow the server's clock, since a phone's own may be minutes off. */
function noteServerClock({ headers }: AxiosResponse, sentAt: number) {
  // The header is cut to whole seconds, and was written at some point of the round trip.
  const clockOffsetMs = Date.parse(String(headers.date)) + 500 - Date.now();
  const marginMs = 1_000 + Date.now() - sentAt;
  if (Math.abs(clockOffsetMs - useLink.getState().clockOffsetMs) > marginMs) {
    useLink.setState({ clockOffsetMs });
  }
}

function unanswered(): never {
  callOutcomes.emit(false);
  throw new ApiError();
}

export async function send<Name extends RouteName>(
  name: Name,
  { params, query, headers, body, form, signal }: Sendable,
  accessToken?: string,
): Promise<ReplyOf<Name>> {
  const { apiUrl, appBuild, httpAdapter } = getPorts().network;
  const { method, path } = routes[name];
  const { lat, lng, ...urlQuery } = query ?? {};
  const sentAt = Date.now();
  const response = await axios
    .request({
      adapter: httpAdapter,
      baseURL: apiUrl,
      url: fillPath(path, params),
      method,
      params: urlQuery,
      data: form ?? body,
      headers: {
        ...headers,
        'Accept-Language': translator.language,
        [APP_BUILD_HEADER]: appBuild,
        // A proxy logs the URL, so a position travels in headers.
        ...(lat !== undefined && { 'X-Lat': String(lat), 'X-Lng': String(lng) }),
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        // Left alone, axios labels a React Native form as URL-encoded, which Android refuses.
        ...(form && { 'Content-Type': 'multipart/form-data' }),
      },
      signal,
      timeout: form ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS,
      validateStatus: null,
    })
    .catch((error: unknown) => (isCancel(error) ? Promise.reject(error) : unanswered()));

  const isRefused = response.status >= 300;
  const refusal: Refusal | undefined = response.data?.error;
  const isOurs = isRefused
    ? refusal?.code
    : response.status === 204 || typeof response.data === 'object';
  if (!isOurs) {
    // A proxy's own page, or an answer that was cut short.
    unanswered();
  }
  noteServerClock(response, sentAt);
  trackUpdateRequirement(response);
  callOutcomes.emit(true);
  if (isRefused) {
    throw new ApiError(refusal, response.status);
  }
  return sanitizeReply(name, response.data);
}
