/** Device ids and network addresses are stored only as hashes under the installation's secret. */

import { createHmac, createSecretKey } from 'node:crypto';

export type KeyedHash = (text: string) => string;

/** 132 bits of base64url: short enough to index on every report. */
const LENGTH = 22;

export function keyedHash(secret: string): KeyedHash {
  const key = createSecretKey(secret, 'utf8');
  return (text) => createHmac('sha256', key).update(text).digest('base64url').slice(0, LENGTH);
}
