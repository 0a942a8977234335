/** Finds an entry with the app's own search, and offers a control on each match. */

import type { Entry, SearchResults } from '@outage/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { entryMeta } from '../format';
import { useEntrySearch } from '../hooks/useCatalog';
import { EntryLine } from './EntryLine';
import { Loaded } from './Loaded';
import { Empty } from './Notices';
import { SearchBox } from './SearchBox';

interface Props<Match> {
  label: string;
  country?: string;
  among(results: SearchResults): Match[];
  children(match: Match): ReactNode;
}

function Matches<Match extends Entry>(props: Props<Match> & { q: string }): ReactElement {
  const { q, country, among, children } = props;
  return (
    <Loaded read={useEntrySearch(q, country)}>
      {(results) =>
        among(results).length === 0 ? (
          <Empty title="No match">Check the spelling. Inactive services are not offered.</Empty>
        ) : (
          <ul className="rows" aria-label="Matches">
            {among(results).map((match) => (
              <li key={match.id} className="row">
                <EntryLine name={match.name} meta={entryMeta(match)}>
                  {children(match)}
                </EntryLine>
              </li>
            ))}
          </ul>
        )
      }
    </Loaded>
  );
}

export function EntryFinder<Match extends Entry>(props: Props<Match>): ReactElement {
  const [q, setQ] = useState('');
  return (
    <>
      <SearchBox label={props.label} value={q} onSearch={setQ} />
      {q && <Matches {...props} q={q} />}
    </>
  );
}
