/** What a page says when something has worked, has failed, or is not there. */

import type { ReactElement, ReactNode } from 'react';

export function Outcome({ message }: { message?: string | false }): ReactNode {
  return (
    message && (
      <p className="notice" role="status">
        {message}
      </p>
    )
  );
}

export function Problem({ message, onRetry }: { message?: string; onRetry?(): void }): ReactNode {
  return (
    message && (
      <div className="notice spread" role="alert">
        <p>{message}</p>
        {onRetry && (
          <button type="button" onClick={onRetry}>
            Try again
          </button>
        )}
      </div>
    )
  );
}

export function Empty({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <div className="card tight">
      <h2>{title}</h2>
      <p className="soft">{children}</p>
    </div>
  );
}
