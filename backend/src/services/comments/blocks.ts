/** The authors whose comments a user does not want to see. The app leaves them out. */

import type { Block } from '@outage/contract';
import type { Db } from '../../db/tables';
import { Refusal } from '../../support/errors';
import { asUser, type User } from '../accounts/users';

export interface Blocks {
  list(user: User): Promise<Block[]>;
  add(user: User, handle: string): Promise<void>;
  remove(user: User, handle: string): Promise<void>;
}

const BLOCK_LIMIT = 1000;

function blockedBy(db: Db, userId: string): Promise<Block[]> {
  return db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.authorId')
    .select('handle')
    .where('userId', '=', userId)
    .orderBy('handle')
    .execute();
}

export function createBlocks(db: Db): Blocks {
  return {
    list: (user) => blockedBy(db, user.id),

    add: ({ id: userId }, handle) =>
      asUser(db, userId, async (trx) => {
        const author = await trx
          .selectFrom('users')
          .select('id')
          .where('handle', '=', handle)
          .forKeyShare()
          .executeTakeFirstOrThrow(() => new Refusal('not_found', 'No one has this handle.'));
        if (author.id === userId) throw new Refusal('forbidden', 'You cannot block yourself.');
        const blocked = await blockedBy(trx, userId);
        if (blocked.some((block) => block.handle === handle)) return;
        if (blocked.length >= BLOCK_LIMIT) {
          throw new Refusal('conflict', `You can block at most ${BLOCK_LIMIT} authors.`);
        }
        await trx.insertInto('blocks').values({ userId, authorId: author.id }).execute();
      }),

    async remove(user, handle) {
      await db
        .deleteFrom('blocks')
        .where('userId', '=', user.id)
        .where('authorId', 'in', db.selectFrom('users').select('id').where('handle', '=', handle))
        .execute();
    },
  };
}
