/** Unsent reports, in memory only: closing the sheet loses nothing, and nothing sends itself. */

import type { ProblemType } from '@outage/contract/rules';
import { create } from 'zustand';

export interface Draft {
  problemType: ProblemType | null;
  note: string;
}

const BLANK: Draft = { problemType: null, note: '' };

const useDrafts = create<Record<string, Draft>>(() => ({}));

export function useDraft(targetId: string): Draft {
  return useDrafts((drafts) => drafts[targetId] ?? BLANK);
}

export function editDraft(targetId: string, change: Partial<Draft>): void {
  useDrafts.setState((drafts) => ({ [targetId]: { ...(drafts[targetId] ?? BLANK), ...change } }));
}

export function discardDraft(targetId: string): void {
  editDraft(targetId, BLANK);
}
