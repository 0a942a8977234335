/** A service or a website as one row, with its controls or tags at the right. */

import type { ReactElement, ReactNode } from 'react';

interface Props {
  name: string;
  meta: string;
  children: ReactNode;
}

export function EntryLine({ name, meta, children }: Props): ReactElement {
  return (
    <div className="spread">
      <div>
        <strong>{name}</strong>
        <p className="micro">{meta}</p>
      </div>
      <div className="inline">{children}</div>
    </div>
  );
}
