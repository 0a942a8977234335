/** The question that the local push or billing version is asking. Leaving the screen dismisses it. */

import { useEffect } from 'react';
import {
  dismissSandboxDialog,
  useSandboxDialog,
  type SandboxQuestion,
} from '../services/sandboxDialog';

export type { SandboxQuestion };

export function useSandboxQuestion(): SandboxQuestion | undefined {
  useEffect(() => dismissSandboxDialog, []);
  return useSandboxDialog(({ question }) => question);
}
