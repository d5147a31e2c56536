import { ApiError } from '../core/ApiError';
import type { Backoff } from '../core/scheduler';

export const RETRY_BACKOFF: Backoff = { initialMs: 2_000, maxMs: 60_000 };

/** Unauthorized, Request Timeout, Upgrade Required and Too Many Requests do not judge the entry. */
const RETRYABLE_CLIENT_STATUSES = [401, 408, 426, 429];

/** True if the server refused the request itself. Every other failure is retried without limit. */
export const isRejection = (error: unknown): error is ApiError =>
  error instanceof ApiError &&
  error.status >= 400 &&
  error.status < 500 &&
  !RETRYABLE_CLIENT_STATUSES.includes(error.status);

/** True for an exception on the server or in the app, which may be particular to one entry. */
export const isInternalError = (error: unknown): boolean =>
  !(error instanceof ApiError) || error.status === 500;
