/** The tokens in the links that set a password. */

import { MINUTE } from '@outage/contract';
import type { Db } from '../../db/tables';
import { Refusal } from '../../support/errors';
import { hashToken, newToken } from './tokens';

export const LINK_MINUTES = 30;

export async function createResetToken(db: Db, userId: string, now: number): Promise<string> {
  const { token, tokenHash } = newToken();
  const expiresAt = new Date(now + LINK_MINUTES * MINUTE);
  await db.insertInto('resetLinks').values({ userId, tokenHash, expiresAt }).execute();
  return token;
}

export function holderOf(
  db: Db,
  token: string,
  now: number,
): Promise<{ id: string; email: string }> {
  return db
    .selectFrom('resetLinks')
    .innerJoin('users', 'users.id', 'resetLinks.userId')
    .select(['id', 'email'])
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', new Date(now))
    .executeTakeFirstOrThrow(
      () => new Refusal('invalid_reset_link', 'This link is used or expired. Ask for a new one.'),
    );
}
