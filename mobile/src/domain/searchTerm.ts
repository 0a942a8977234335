/** Turns typed or pasted text into what may be sent to the server as a search. */

import { QUERY_LIMIT } from '@outage/contract/rules';

const UNSENDABLE = /[\0\p{Surrogate}]/gu;
const LINK = /[a-z]:\/\/([^\s/\\?#]*)/i;
const LINK_WITHOUT_SCHEME = /(?:^|[\s("<])([^\s("</\\?#]+[.:][^\s/\\?#]+)[/\\?#]/;

/** Links carry tokens and passwords, so only their host is kept. The server judges the rest. */
export function searchTerm(typed: string): string {
  const text = Array.from(typed.normalize('NFKC').trim())
    .slice(0, 4 * QUERY_LIMIT)
    .join('');
  const authority = (LINK.exec(text) ?? LINK_WITHOUT_SCHEME.exec(text))?.[1];
  const host = authority?.replace(/^.*@/, '').replace(/:\d*$/, '');
  return (host ?? text).slice(0, QUERY_LIMIT).replace(UNSENDABLE, '').trim();
}
