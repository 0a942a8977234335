/** Constants of the HTTP API that a client needs without the schemas. */

export const API_PREFIX = '/api/v1';

/** Present on every API reply of a server whose reports are simulated. */
export const DEMO_HEADER = 'x-demo-data';

/** Every error code, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  invalid_domain: 400,
  invalid_receipt: 400,
  invalid_reset_link: 400,
  unauthorized: 401,
  wrong_credentials: 401,
  forbidden: 403,
  plan_limit: 403,
  untrusted_proxy: 403,
  not_found: 404,
  conflict: 409,
  email_taken: 409,
  receipt_taken: 409,
  too_large: 413,
  unsupported_media_type: 415,
  already_reported: 429,
  daily_limit: 429,
  too_many_attempts: 429,
  internal: 500,
  not_configured: 501,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;
