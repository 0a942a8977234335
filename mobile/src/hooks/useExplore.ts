/** Explore's list, from whichever catalog is switched on. */

import type { EntryRow } from '@outage/contract';
import { WEBSITE_QUERY_MINIMUM, WEBSITE_RESULT_LIMIT, type Category } from '@outage/contract/rules';
import { stamped } from '../domain/reads';
import { catalogApi } from '../services/catalogApi';
import { useCountry } from './useCountry';
import { usePagedRead, useRead, type PagedRead } from './useRead';

export interface Filter {
  catalog: 'services' | 'websites';
  category: Category | 'all';
}

interface ExploreList extends Omit<PagedRead<EntryRow>, 'loadMore' | 'hasMore'> {
  loadMore?: () => void;
  /** The valid domain in the search, if the catalog lacks it. */
  checkable?: string;
  /** There may be more matches than the server returns. */
  capped?: boolean;
}

export function useExplore({ catalog, category }: Filter, term: string): ExploreList {
  const country = useCountry();
  const query = {
    country,
    q: term || undefined,
    category: category === 'all' ? undefined : category,
  };
  const searchesWebsites = catalog === 'websites' && term.length >= WEBSITE_QUERY_MINIMUM;
  const services = usePagedRead(
    (cursor) => catalogApi.services({ ...query, cursor }),
    catalog === 'services',
  );
  const websites = useRead(catalogApi.websites(term, country), searchesWebsites);

  if (catalog === 'services') return services;
  if (!searchesWebsites) return { reads: [], rows: [], loadingMore: false };
  if (!websites.reply) return { reads: [websites], rows: undefined, loadingMore: false };

  const { service, items, checkable } = websites.reply.body;
  return {
    reads: [websites],
    rows: stamped<EntryRow>(service ? [service, ...items] : items, websites.reply),
    loadingMore: false,
    checkable: checkable ?? undefined,
    capped: items.length >= WEBSITE_RESULT_LIMIT,
  };
}
