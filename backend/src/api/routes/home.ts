/** Home, its search over both catalogs, and the country guide. */

import { countryQuery, home, searchQuery, searchResults, serviceList } from '@outage/contract';
import type { Backend } from '../../backend';
import type { App } from '../types';

export function homeRoutes(api: App, { browse }: Backend): void {
  api.get(
    '/home',
    {
      schema: {
        summary: "A country's picks and trending services",
        querystring: countryQuery,
        response: { 200: home },
      },
    },
    ({ query }, reply) => reply.shared(() => browse.home(query.country)),
  );

  api.get(
    '/guide',
    {
      schema: {
        summary: "A country's curated picks",
        querystring: countryQuery,
        response: { 200: serviceList },
      },
    },
    ({ query }, reply) => reply.shared(() => browse.guide(query.country)),
  );

  api.get(
    '/search',
    {
      schema: {
        summary: 'The best matches in both catalogs',
        querystring: searchQuery,
        response: { 200: searchResults },
      },
    },
    ({ query }, reply) => reply.shared(() => browse.search(query.q, query.country)),
  );
}
