import type { RefusalCode } from '@huacal/contract';
import { translator } from '../../copy';

export interface Refusal {
  code: RefusalCode;
  message: string;
  details?: Record<string, unknown>;
}

/** A call that failed. Its message is ready to show, in the person's language. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: RefusalCode | 'unreachable';
  /** 0 when no answer came from our server. */
  readonly status: number;
  readonly details: Record<string, unknown>;

  constructor(refusal?: Refusal, status = 0) {
    super(refusal?.message ?? translator.t('account:failure.unreachable'));
    this.code = refusal?.code ?? 'unreachable';
    this.status = status;
    this.details = refusal?.details ?? {};
  }

  /** The server may or may not have acted on the call, or on an earlier attempt of it. */
  get isUnreachable(): boolean {
    return ['unreachable', 'unavailable', 'update_required'].includes(this.code);
  }
}

export const isRefusal = (error: unknown, code: RefusalCode): error is ApiError =>
  error instanceof ApiError && error.code === code;

/** True unless the server rejected the request, which is the only proof that it had no effect. */
export const isOutcomeUnknown = (error: unknown): boolean =>
  !(error instanceof ApiError) || error.isUnreachable || error.status >= 500;

export const messageOf = (error: unknown): string =>
  error instanceof ApiError ? error.message : translator.t('account:failure.unexpected');
