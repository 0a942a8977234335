/** A page's title and heading, over its sections. */

import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';

interface Props {
  area: string;
  title: string;
  intro?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Page({ area, title, intro, action, children }: Props): ReactElement {
  const heading = useRef<HTMLHeadingElement>(null);
  // Keyboards and screen readers start each page at its top, past the sidebar.
  useEffect(() => heading.current?.focus(), []);
  useEffect(() => {
    document.title = `${title} · Outage Checker back office`;
  }, [title]);
  return (
    <div className="stack">
      <div className="spread">
        <div className="tight">
          <p className="micro">§ {area}</p>
          <h1 ref={heading} tabIndex={-1}>
            {title}
          </h1>
        </div>
        {action}
      </div>
      {intro && <p className="soft">{intro}</p>}
      {children}
    </div>
  );
}
