/** The catalogs: Home, lists, searches, and one entry with its status. */

import type {
  About,
  Home,
  List,
  SearchResults,
  ServiceDetail,
  ServiceRow,
  ServicesQuery,
  WebsiteDetail,
  WebsiteEntry,
  WebsiteResults,
} from '@outage/contract';
import type { Address } from '../domain/entries';
import { readingOf, supersedes } from '../domain/freshness';
import { write } from './http';
import { urlOf, type Resource } from './resource';

export type Detail = ServiceDetail | WebsiteDetail;

export const catalogApi = {
  home: (country: string): Resource<Home> => ({ url: urlOf('/home', { country }) }),

  services: (query: ServicesQuery): Resource<List<ServiceRow>> => ({
    url: urlOf('/services', query),
    transient: query.q !== undefined,
  }),

  websites: (q: string, country: string): Resource<WebsiteResults> => ({
    url: urlOf('/websites', { q, country }),
    transient: true,
  }),

  search: (q: string, country: string): Resource<SearchResults> => ({
    url: urlOf('/search', { q, country }),
    transient: true,
  }),

  detail: ({ type, name }: Address, country: string): Resource<Detail> => ({
    url: urlOf(`/${type}s/${encodeURIComponent(name)}`, { country }),
    outlives: (held, arrived) =>
      held.body.status !== null &&
      arrived.body.status !== null &&
      supersedes(readingOf(held.body.status, held), readingOf(arrived.body.status, arrived)),
  }),

  about: (): Resource<About> => ({ url: '/about' }),

  checkDomain: (domain: string): Promise<WebsiteEntry> =>
    write('POST', '/websites/check', { domain }),
};
