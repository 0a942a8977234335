/** Asks before the curator leaves a page with unsaved changes. */

import type { ReactNode } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';
import { Confirm } from './Confirm';

/** Render it only while there is something to lose. */
export function UnsavedGuard(): ReactNode {
  const blocker = useBlocker(true);
  useBeforeUnload((event) => event.preventDefault());
  return (
    blocker.state === 'blocked' && (
      <Confirm
        title="Leave without saving?"
        confirmLabel="Discard changes"
        onConfirm={blocker.proceed}
        onCancel={blocker.reset}
      >
        Your changes on this page will be lost.
      </Confirm>
    )
  );
}
