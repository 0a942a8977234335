/** The website catalog. */

import {
  domainCheck,
  domainParams,
  optionalCountryQuery,
  websiteDetail,
  websiteEntry,
  websiteResults,
  websitesQuery,
} from '@outage/contract';
import type { Backend } from '../../backend';
import type { App } from '../types';

export function websiteRoutes(api: App, { browse, catalog }: Backend): void {
  api.get(
    '/websites',
    {
      schema: {
        summary: 'Search websites',
        querystring: websitesQuery,
        response: { 200: websiteResults },
      },
    },
    ({ query }, reply) => reply.shared(() => browse.websites(query.q, query.country)),
  );

  api.get(
    '/websites/:domain',
    {
      schema: {
        summary: 'A website, with its status',
        params: domainParams,
        querystring: optionalCountryQuery,
        response: { 200: websiteDetail },
      },
    },
    ({ params, query }, reply) => reply.shared(() => browse.website(params.domain, query.country)),
  );

  api.post(
    '/websites/check',
    {
      schema: {
        summary: 'Find or create the entry for a domain',
        body: domainCheck,
        response: { 200: websiteEntry, 201: websiteEntry },
      },
    },
    async ({ body }, reply) => {
      const { entry, created } = await catalog.websites.check(body.domain);
      return reply.code(created ? 201 : 200).send(entry);
    },
  );
}
