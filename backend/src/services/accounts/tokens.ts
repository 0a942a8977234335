/** The random secrets of sign-ins and reset links. Only their hashes are stored. */

import { hash, randomBytes } from 'node:crypto';

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

export function newToken(): { token: string; tokenHash: string } {
  const token = randomBytes(32).toString('base64url');
  return { token, tokenHash: hashToken(token) };
}
