/** The two kinds of failure whose message is meant for a person. */

import type { ErrorCode } from '@outage/contract';

/** A request that the API turns down. The code decides the HTTP status. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }
}

export function overloaded(): Refusal {
  return new Refusal('unavailable', 'The server is overloaded. Try again in a moment.', 1000);
}

/** Something that the operator can mend. A command prints it without a stack trace. */
export class OperatorError extends Error {}
