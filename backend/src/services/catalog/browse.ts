/** What a guest's screens show: catalog entries with their states, one call to a screen. */

import {
  WEBSITE_QUERY_MINIMUM,
  type Home,
  type List,
  type SearchResults,
  type ServiceDetail,
  type ServiceRow,
  type ServicesQuery,
  type Status,
  type WebsiteDetail,
  type WebsiteResults,
} from '@outage/contract';
import { Refusal } from '../../support/errors';
import { pageOf } from '../../support/pages';
import type { Statuses } from '../status';
import type { Catalog } from '.';

/** Of each catalog, where one search covers both. */
const SEARCH_PREVIEW = 6;

export class Browse {
  constructor(
    private readonly catalog: Catalog,
    private readonly statuses: Statuses,
  ) {}

  async home(country: string): Promise<Home> {
    const { services } = this.catalog;
    const guide = this.catalog.guide(country);
    const picks = guide.length > 0 ? guide : services.wellKnown(country);
    const trending = (await this.statuses.trending(country)).flatMap(({ targetId, hourCount }) => {
      const entry = services.byId(targetId);
      return entry ? { ...entry, hourCount } : [];
    });
    return {
      hasGuide: guide.length > 0,
      picks: await this.statuses.withBadges(picks, country),
      trending: await this.statuses.withBadges(trending, country),
    };
  }

  async guide(country: string): Promise<List<ServiceRow>> {
    return { items: await this.statuses.withBadges(this.catalog.guide(country), country) };
  }

  async services(query: ServicesQuery): Promise<List<ServiceRow>> {
    const { items, nextCursor } = pageOf(await this.catalog.services.find(query), query.cursor);
    return { items: await this.statuses.withBadges(items, query.country), nextCursor };
  }

  async websites(q: string, country?: string): Promise<WebsiteResults> {
    const { services, websites } = this.catalog;
    const { items, checkable } = await websites.search(q);
    // "netflix" means netflix.com as surely as the whole domain does.
    const named = items[0]?.name.startsWith(`${q.toLowerCase()}.`) ? items[0].domain : q;
    const owner = services.ownerOf(q, country) ?? services.ownerOf(named, country);
    const [service = null] = await this.statuses.withBadges(owner ? [owner] : [], country);
    return { service, items: await this.statuses.withBadges(items, country), checkable };
  }

  async search(q: string, country?: string): Promise<SearchResults> {
    const services = (await this.catalog.services.find({ q, country })).slice(0, SEARCH_PREVIEW);
    const { items, checkable } =
      q.length >= WEBSITE_QUERY_MINIMUM
        ? await this.catalog.websites.search(q)
        : { items: [], checkable: null };
    return {
      services: await this.statuses.withBadges(services, country),
      websites: await this.statuses.withBadges(items.slice(0, SEARCH_PREVIEW), country),
      checkable,
    };
  }

  async service(slug: string, country?: string): Promise<ServiceDetail> {
    const entry = this.catalog.services.bySlug(slug.toLowerCase());
    if (!entry) throw new Refusal('not_found', 'No service has this name.');
    return { ...entry, status: await this.statusOf(entry.id, country) };
  }

  async website(domain: string, country?: string): Promise<WebsiteDetail> {
    const entry = await this.catalog.websites.byDomain(domain);
    if (!entry) throw new Refusal('not_found', 'This domain is not in the catalog.');
    const service = this.catalog.services.ownerOf(entry.domain, country) ?? null;
    return { ...entry, service, status: await this.statusOf(entry.id, country) };
  }

  private async statusOf(targetId: string, countryCode?: string): Promise<Status | null> {
    return countryCode ? this.statuses.of({ targetId, countryCode }) : null;
  }
}
