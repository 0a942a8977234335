/** Finds a service's logo in simple-icons, where both the name and the icon's origin agree. */

import type { CatalogSource } from '@outage/contract';
import { parseDomain } from '../src/services/catalog/domain';
import type { SeedService } from '../src/services/catalog/seedFile';
import { load, readList } from './source';
import { keyOf } from './words';

interface Icon {
  title: string;
  slug: string;
  path: string;
  source: string;
  guidelines?: string;
  license?: unknown;
}

export const logoCredit: CatalogSource = { name: 'simple-icons', licence: 'CC0-1.0', use: 'Logos' };

function domainOf(link: string): string[] {
  const parsed = parseDomain(link);
  return parsed.ok ? [parsed.domain] : [];
}

export function withLogos(services: SeedService[]): SeedService[] {
  const icons = Object.values(load('simple-icons') as Record<string, Icon>).filter(
    (icon) => !icon.license,
  );
  const bySlug = new Map(icons.map((icon) => [icon.slug, icon]));
  const byName = new Map(icons.map((icon) => [keyOf(icon.title), icon]));
  const picks = new Map(
    readList('logos.txt')
      .flatMap((line) => line.split(' '))
      .map((pick) => pick.split('='))
      .map(([service = '', icon = service.replaceAll('-', '')]) => [service, icon]),
  );

  function iconOf({ slug, name, domains }: SeedService): Icon | undefined {
    const pick = picks.get(slug);
    if (pick !== undefined) return bySlug.get(pick);
    const icon = byName.get(keyOf(name));
    const origins = icon ? [icon.source, icon.guidelines ?? ''].flatMap(domainOf) : [];
    const isOwn = domains.flatMap(domainOf).some((site) => origins.includes(site));
    return isOwn ? icon : undefined;
  }

  return services.map((service) => ({ ...service, iconPath: iconOf(service)?.path ?? null }));
}
