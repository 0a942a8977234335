/** Online services with an official status page. */

import { load, type Source } from '../source';

interface Listing {
  name?: string;
  domains: string[];
  statusPageUrl: string;
  isServiceDefunct: boolean;
}

export const statusPages: Source = {
  credit: {
    name: '@sentry/status-page-list',
    licence: 'MIT',
    use: 'Cloud services and official status pages',
  },
  candidates: () =>
    Object.values(load('@sentry/status-page-list') as Record<string, Listing>).flatMap(
      ({ name, domains, statusPageUrl, isServiceDefunct }) =>
        name && !isServiceDefunct
          ? {
              name,
              category: 'cloud',
              countryCodes: [],
              tier: 5,
              links: domains.slice(0, 1).map((domain) => domain.replace('*.', '')),
              statusPageUrl,
            }
          : [],
    ),
};
