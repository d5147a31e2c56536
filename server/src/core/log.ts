import { pino, type DestinationStream, type Logger } from 'pino';

// Errors from libraries carry whole rows, URLs and request bodies, so only these fields are kept.
function describeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: error.message.replace(/: ".*"/s, '').replace(/\d{6,}/g, '#'),
    stack: error.stack
      ?.split('\n')
      .filter(line => /^\s+at /.test(line))
      .map(line => line.trim()),
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

export const createLog = (level: string, destination?: DestinationStream): Logger =>
  pino({ level, base: undefined, serializers: { err: describeError } }, destination);
