/** Structured logs, one JSON object a line on standard error. */

import { destination, pino, stdTimeFunctions, type Logger } from 'pino';

export type { Logger };

/** A database error also carries the values of its row, which must stay out of the logs. */
function describeError(error: Error & { code?: string }): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(): Logger {
  return pino(
    {
      base: null,
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      serializers: { err: describeError },
    },
    destination(2),
  );
}
