/** Makes an account a curator's. Sign-up verifies no email, so whoever held it is locked out. */

import type { Db } from '../../db/tables';
import { createResetLink } from '../accounts/resets';
import { addUser, replacePassword } from '../accounts/users';

export interface Appointment {
  isNewAccount: boolean;
  /** Opens the back office's page for setting a password. It works once. */
  link: string;
  expiresAt: Date;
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

    const link = new URL(await createResetLink(trx, id, origin, now));
    link.pathname = '/admin/set-password';
    const { expiresAt } = await trx
      .selectFrom('resetLinks')
      .select('expiresAt')
      .where('userId', '=', id)
      .executeTakeFirstOrThrow();
    return { isNewAccount: added !== undefined, link: link.href, expiresAt };
  });
}
