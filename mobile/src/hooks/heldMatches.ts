/** Searches the rows that the device already holds, for when the server is slow or out of reach. */

import type { EntryRow, Home, List } from '@outage/contract';
import type { Reply, Stamped } from '../domain/reads';
import type { Detail } from '../services/catalogApi';
import { queryClient } from '../services/queryClient';

const SHOWN = 8;

type Held = Reply<Home | Detail | List<EntryRow>>;

function rowsIn({ body }: Held): EntryRow[] {
  if ('picks' in body) return [...body.picks, ...body.trending];
  if ('items' in body) return body.items;
  return body.status ? [{ ...body, ...body.status }] : [];
}

const squeeze = (text: string): string => text.toLowerCase().replace(/\s/g, '');

export function heldMatches(term: string, country: string): Stamped<EntryRow>[] {
  const catalogUrl = new RegExp(`^/(home|services|websites/).*[?&]country=${country}`);
  const replies = queryClient
    .getQueriesData<Held>({ predicate: ({ queryKey }) => catalogUrl.test(String(queryKey[0])) })
    .flatMap(([, reply]) => reply ?? [])
    .sort((a, b) => a.fetchedAt - b.fetchedAt);
  const matches = replies.flatMap((stamp) =>
    rowsIn(stamp)
      .filter(({ name }) => squeeze(name).includes(squeeze(term)))
      .map((item) => [item.id, { item, stamp }] as const),
  );
  // Of two rows for one entry, the map keeps the later.
  return [...new Map(matches).values()].slice(0, SHOWN);
}
