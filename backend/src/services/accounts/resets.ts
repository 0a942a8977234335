/** Password reset: a mailed link that works once. */

import { MINUTE } from '@outage/contract';
import pLimit from 'p-limit';
import type { Db } from '../../db/tables';
import type { Mailer } from '../../integrations/mail/mailer';
import { overloaded, Refusal } from '../../support/errors';
import type { Logger } from '../../support/logger';
import type { AccountNeeds } from './needs';
import type { Passwords } from './passwords';
import { hashToken, newToken } from './tokens';
import { asUser, findLogin, lockUser, replacePassword } from './users';

export interface Resets {
  /** Returns before the account is looked up, so that nothing tells whether there is one. */
  request(email: string, origin: string, network: string | null): Promise<void>;
  confirm(token: string, password: string, network: string | null): Promise<void>;
  /** Resolves once the mail in hand has gone out or failed. */
  flush(): Promise<void>;
}

interface Needs extends AccountNeeds {
  mailer?: Mailer;
  log: Logger;
}

const LINK_MINUTES = 30;
const MAILS_AT_ONCE = 4;
const MAIL_QUEUE_LIMIT = 100;

/** `origin` is PUBLIC_URL or the server's own address, and never comes from a request. */
export async function createResetLink(
  db: Db,
  userId: string,
  origin: string,
  now: number,
): Promise<string> {
  const { token, tokenHash } = newToken();
  const expiresAt = new Date(now + LINK_MINUTES * MINUTE);
  await db.insertInto('resetLinks').values({ userId, tokenHash, expiresAt }).execute();
  return `${origin}/reset-password?token=${token}`;
}

export function createResets(needs: Needs, passwords: Passwords): Resets {
  const { db, clock, attempts, mailer, log } = needs;
  const inTurn = pLimit(MAILS_AT_ONCE);
  const inHand = new Set<Promise<unknown>>();

  async function mailLink(through: Mailer, to: string, origin: string): Promise<void> {
    const login = await findLogin(db, to);
    if (!login) return;
    const link = await asUser(db, login.id, (trx) =>
      createResetLink(trx, login.id, origin, clock.now()),
    );
    await through.send({
      to,
      subject: 'Reset your Outage Checker password',
      text:
        `Open this link to choose a new password. It works once, for ${LINK_MINUTES} minutes.\n\n` +
        `${link}\n\nIf you did not ask for it, ignore this mail. Your password stays as it is.`,
    });
  }

  async function holderOf(handle: Db, token: string): Promise<{ id: string; email: string }> {
    const holder = await handle
      .selectFrom('resetLinks')
      .innerJoin('users', 'users.id', 'resetLinks.userId')
      .select(['id', 'email'])
      .where('tokenHash', '=', hashToken(token))
      .where('expiresAt', '>', new Date(clock.now()))
      .executeTakeFirst();
    if (holder) return holder;
    throw new Refusal('invalid_reset_link', 'This link is used or expired. Ask for a new one.');
  }

  return {
    async request(email, origin, network) {
      if (!mailer) throw new Refusal('not_configured', 'This server cannot send mail.');
      await attempts.limit('reset', { email, network }, async () => {
        if (inHand.size >= MAIL_QUEUE_LIMIT) throw overloaded();
        const sending: Promise<unknown> = inTurn(mailLink, mailer, email, origin)
          // A mail server's message names the recipient, so only the codes are logged.
          .catch(({ code, responseCode }) => log.error({ code, responseCode }, 'reset mail failed'))
          .finally(() => inHand.delete(sending));
        inHand.add(sending);
      });
    },

    async confirm(token, password, network) {
      const { id, email } = await holderOf(db, token);
      const setPassword = async (): Promise<void> => {
        const passwordHash = await passwords.hash(password);
        await db.transaction().execute(async (trx) => {
          await lockUser(trx, id);
          // Another request may have used the link while the password was being hashed.
          await holderOf(trx, token);
          await replacePassword(trx, id, passwordHash);
          await attempts.forget(trx, email, 'signIn');
        });
      };
      await passwords.admit(() => attempts.limit('resetConfirm', { email, network }, setPassword));
    },

    flush: async () => void (await Promise.all(inHand)),
  };
}
