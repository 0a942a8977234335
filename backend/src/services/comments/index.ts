/** An entry's comments, worldwide. */

import type { Comment, List } from '@outage/contract';
import { v7 as timeOrderedId } from 'uuid';
import { Refusal } from '../../support/errors';
import { maskPublicText } from '../../support/maskPublicText';
import { readDatedPage } from '../../support/pages';
import type { AccountNeeds } from '../accounts/needs';
import { asUser, type User } from '../accounts/users';

export interface Comments {
  /** Newest first. The cursor is the last id seen, and still works once that comment is gone. */
  page(targetId: string, cursor?: string): Promise<List<Comment>>;
  post(user: User, targetId: string, body: string, network: string | null): Promise<Comment>;
  remove(user: User, commentId: string): Promise<void>;
}

export function createComments({ db, clock, attempts }: AccountNeeds): Comments {
  return {
    page(targetId, cursor) {
      const shown = db
        .selectFrom('comments')
        .innerJoin('users', 'users.id', 'comments.userId')
        .select(['comments.id', 'body', 'handle as author', 'comments.createdAt'])
        .where('targetId', '=', targetId)
        .where((eb) => eb.not(eb.ref('hidden')))
        .orderBy('comments.id', 'desc');
      const older = cursor ? shown.where('comments.id', '<', cursor) : shown;
      return readDatedPage((limit) => older.limit(limit).execute());
    },

    post: ({ id: userId, email, handle }, targetId, text, network) =>
      attempts.limit('comment', { email, network }, async () => {
        const id = timeOrderedId();
        const body = maskPublicText(text);
        const createdAt = new Date(clock.now());
        await asUser(db, userId, (trx) =>
          trx.insertInto('comments').values({ id, targetId, userId, body, createdAt }).execute(),
        );
        return { id, body, author: handle, createdAt: createdAt.toISOString() };
      }),

    async remove(user, commentId) {
      const { userId } = await db
        .selectFrom('comments')
        .select('userId')
        .where('id', '=', commentId)
        .executeTakeFirstOrThrow(() => new Refusal('not_found', 'There is no such comment.'));
      if (userId !== user.id)
        throw new Refusal('forbidden', 'Only its author can delete a comment.');
      await db.deleteFrom('comments').where('id', '=', commentId).execute();
    },
  };
}
