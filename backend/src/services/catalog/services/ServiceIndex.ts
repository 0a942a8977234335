/** The active services and guide picks of one catalog revision, in memory. */

import { hash } from 'node:crypto';
import type { Category, ServiceEntry } from '@outage/contract';
import type { Selectable } from 'kysely';
import type { Db } from '../../../db/tables';
import type { ServiceTable } from '../../../db/tables/catalog';
import { parseDomain } from '../domain';
import { fold } from '../fold';

type Row = Selectable<ServiceTable>;

export interface ServiceFilter {
  country?: string;
  category?: Category;
  q?: string;
}

export class ServiceIndex {
  private readonly entries = new Map<string, ServiceEntry>();
  private readonly slugs = new Map<string, ServiceEntry>();
  private readonly hosts = new Map<string, ServiceEntry>();
  private readonly icons = new Map<string, string>();

  private constructor(
    rows: Row[],
    private readonly picks: { countryCode: string; serviceId: string }[],
  ) {
    for (const row of rows) this.add(row);
  }

  static async load(db: Db): Promise<ServiceIndex> {
    const rows = await db
      .selectFrom('services')
      .selectAll()
      .where('active', '=', true)
      .orderBy('tier')
      .orderBy('position')
      .execute();
    const picks = await db.selectFrom('guidePicks').selectAll().orderBy('position').execute();
    return new ServiceIndex(rows, picks);
  }

  private add(row: Row): void {
    const { id, slug, name, category, countryCodes, alertsEligible, statusPageUrl, iconPath } = row;
    // Named by their contents, so that a logo can be cached for good.
    const iconFile = iconPath && `${hash('sha1', iconPath).slice(0, 12)}.svg`;
    if (iconFile) this.icons.set(iconFile, iconPath);
    const entry: ServiceEntry = {
      type: 'service',
      id,
      slug,
      name,
      category,
      countryCodes,
      iconUrl: iconFile && `/icons/${iconFile}`,
      alertsEligible,
      statusPageUrl,
    };
    this.entries.set(id, entry);
    this.slugs.set(slug, entry);
    for (const host of row.domains) if (!this.hosts.has(host)) this.hosts.set(host, entry);
  }

  get size(): number {
    return this.entries.size;
  }

  byId(id: string): ServiceEntry | undefined {
    return this.entries.get(id);
  }

  bySlug(slug: string): ServiceEntry | undefined {
    return this.slugs.get(slug);
  }

  /** The service that a pasted link or domain belongs to. */
  ownerOf(text: string): ServiceEntry | undefined {
    const parsed = parseDomain(text);
    return parsed.ok ? (this.hosts.get(parsed.host) ?? this.hosts.get(parsed.domain)) : undefined;
  }

  iconPath(file: string): string | undefined {
    return this.icons.get(file);
  }

  guide(country: string): ServiceEntry[] {
    return this.picks
      .filter((pick) => pick.countryCode === country)
      .flatMap((pick) => this.byId(pick.serviceId) ?? []);
  }

  /** Best first. */
  find({ country, category, q }: ServiceFilter): ServiceEntry[] {
    const words = fold(q ?? '');
    const found = [...this.entries.values()].filter(
      (entry) =>
        (!category || entry.category === category) && (!q || fold(entry.name).includes(words)),
    );
    const isLocal = ({ countryCodes }: ServiceEntry): boolean =>
      !country || countryCodes.length === 0 || countryCodes.includes(country);
    return [...found.filter(isLocal), ...found.filter((entry) => !isLocal(entry))];
  }
}
