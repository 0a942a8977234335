/** The dialogs of a system or a store, as the local push and billing versions put them to a tester. */

import { create } from 'zustand';

const SANDBOX_ANSWERS = {
  permission: ['allow', 'deny'],
  settings: ['allow', 'deny'],
  subscription: ['end'],
  noSubscription: [],
} as const;

type Topic = keyof typeof SANDBOX_ANSWERS;
export type SandboxAnswer = (typeof SANDBOX_ANSWERS)[Topic][number];

export interface SandboxQuestion {
  topic: Topic;
  answers: readonly SandboxAnswer[];
  /** Null dismisses it. */
  answer: (answer: SandboxAnswer | null) => void;
}

export const useSandboxDialog = create<{ question?: SandboxQuestion }>(() => ({}));

export function dismissSandboxDialog(): void {
  useSandboxDialog.getState().question?.answer(null);
}

export function askTester(topic: Topic): Promise<SandboxAnswer | null> {
  dismissSandboxDialog();
  return new Promise((resolve) => {
    function answer(given: SandboxAnswer | null): void {
      useSandboxDialog.setState({ question: undefined });
      resolve(given);
    }
    useSandboxDialog.setState({ question: { topic, answers: SANDBOX_ANSWERS[topic], answer } });
  });
}
