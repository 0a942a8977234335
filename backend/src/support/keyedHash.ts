/** Device ids and network addresses are stored only as hashes under the installation's secret. */

import { hash } from 'node:crypto';

export type KeyedHash = (text: string) => string;

/** 132 bits of base64url: short enough to index on every report. */
const LENGTH = 22;

/** Cutting the digest rules out length extension, so this needs no HMAC, which is far slower. */
export function keyedHash(secret: string): KeyedHash {
  return (text) => hash('sha256', secret + text, 'base64url').slice(0, LENGTH);
}
