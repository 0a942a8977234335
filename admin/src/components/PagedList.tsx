/** A list that grows a page at a time. */

import type { ReactElement, ReactNode } from 'react';
import type { Pages } from '../hooks/useReads';
import { Loaded } from './Loaded';

interface Props<Item> {
  pages: Pages<Item>;
  empty: ReactNode;
  children(item: Item): ReactNode;
}

export function PagedList<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const { pages, empty, children } = props;
  return (
    <>
      <Loaded read={pages}>
        {(items) =>
          items.length === 0 ? (
            empty
          ) : (
            <ul className="rows">
              {items.map((item) => (
                <li key={item.id}>{children(item)}</li>
              ))}
            </ul>
          )
        }
      </Loaded>
      {pages.hasNextPage && (
        <button onClick={() => pages.fetchNextPage({ cancelRefetch: false })}>
          {pages.isFetchNextPageError ? 'No more could be loaded. Try again' : 'Show more'}
        </button>
      )}
    </>
  );
}
