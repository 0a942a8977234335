/** A read's loading and failed states. What was loaded earlier stays below a later failure. */

import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Problem } from './Notices';

interface Props<Data> {
  read: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPending'> & { refetch(): unknown };
  children(data: Data): ReactNode;
}

export function Loaded<Data>({ read, children }: Props<Data>): ReactElement {
  return (
    <>
      <Problem message={read.error?.message} onRetry={() => read.refetch()} />
      {read.isPending && (
        <p className="card soft" role="status">
          Loading…
        </p>
      )}
      {read.data !== undefined && children(read.data)}
    </>
  );
}
