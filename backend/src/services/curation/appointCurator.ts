/** Makes an account a curator's. Sign-up verifies no email, so whoever held it is locked out. */

import type { Db } from '../../db/tables';
import { createResetToken } from '../accounts/resetTokens';
import { addUser, replacePassword } from '../accounts/users';

export interface Appointment {
  isNewAccount: boolean;
  /** Opens the back office's page for setting a password. It works once. */
  link: string;
}

export function appointCurator(
  db: Db,
  email: string,
  origin: string,
  now: number,
): Promise<Appointment> {
  return db.transaction().execute(async (trx) => {
    const added = await addUser(trx, { email, passwordHash: null }, now);
    const { id } = await trx
      .updateTable('users')
      .set({ curator: true })
      .where('email', '=', email)
      .returning('id')
      .executeTakeFirstOrThrow();
    await replacePassword(trx, id, null);
    const link = `${origin}/admin/set-password?token=${await createResetToken(trx, id, now)}`;
    return { isNewAccount: added !== undefined, link };
  });
}
