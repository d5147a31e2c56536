import { languageOf, refusalMessage, refusals } from '@huacal/contract';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { DatabaseUnavailable } from './database';
import { DomainError } from './errors';

function toDomainError(error: unknown, log: Logger): DomainError {
  if (error instanceof DomainError) {
    return error;
  }
  // Express marks its own errors, such as a malformed path or a missing file, with a status.
  const status = error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
  if (status < 500) {
    return new DomainError(status === 404 ? 'not_found' : 'unreadable_request');
  }
  log.error({ err: error }, 'a request failed');
  return new DomainError(error instanceof DatabaseUnavailable ? 'unavailable' : 'server_fault');
}

export const answerError =
  (log: Logger): ErrorRequestHandler =>
  (error, req, res, _next) => {
    const { code, details } = toDomainError(error, log);
    if (res.headersSent) {
      res.destroy();
      return;
    }
    const language = res.locals.language ?? languageOf(req.headers['accept-language']);
    res
      .status(refusals[code].status)
      .json({ error: { code, message: refusalMessage(code, language, details), details } });
  };
