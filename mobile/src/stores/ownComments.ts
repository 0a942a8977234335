/** What the user has written, posted and deleted since launch. Lists take a moment to catch up. */

import type { Comment } from '@outage/contract';
import { create } from 'zustand';

interface OwnComments {
  /** Unsent text, by entry. */
  drafts: Record<string, string>;
  /** Newest first. */
  posted: (Comment & { targetId: string })[];
  deletedIds: string[];
}

export const useOwnComments = create<OwnComments>(() => ({
  drafts: {},
  posted: [],
  deletedIds: [],
}));

export function draftComment(targetId: string, text: string): void {
  useOwnComments.setState(({ drafts }) => ({ drafts: { ...drafts, [targetId]: text } }));
}

export function notePosted(targetId: string, comment: Comment): void {
  useOwnComments.setState(({ posted }) => ({ posted: [{ ...comment, targetId }, ...posted] }));
  draftComment(targetId, '');
}

export function noteDeleted(id: string): void {
  useOwnComments.setState(({ deletedIds }) => ({ deletedIds: [...deletedIds, id] }));
}

export function clearOwnComments(): void {
  useOwnComments.setState(useOwnComments.getInitialState());
}
