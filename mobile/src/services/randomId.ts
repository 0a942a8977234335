/** Random ids, for the device and for idempotency keys. */

import { getRandomBytes } from 'expo-crypto';

/** Not `randomUUID`, which browsers withhold from a plain-HTTP address. */
export function randomId(): string {
  return Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
