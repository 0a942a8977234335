/** The shape of `catalog.json`, which the build makes and a server loads into its database. */

import type { CatalogSource, Category } from '@outage/contract';

export interface SeedService {
  /** The permanent identity: the id is derived from it. */
  slug: string;
  name: string;
  category: Category;
  /** Empty means worldwide. */
  countryCodes: string[];
  /** The main one first. A service that lives on a subdomain lists that host. */
  domains: string[];
  aliases: string[];
  /** 1 is a household name, 2 well known, 3 niche, 4 and 5 the long tail. */
  tier: number;
  alertsEligible: boolean;
  statusPageUrl: string | null;
  /** The `d` of a one-colour logo on a 24 by 24 grid. */
  iconPath: string | null;
}

export interface SeedFile {
  /** A hash of the contents. */
  version: string;
  /** Best known first: the order breaks ties in lists. */
  services: SeedService[];
  /** Slugs by country code, in the order shown. */
  guide: Record<string, string[]>;
  /** Registrable domains. */
  websites: string[];
  sources: CatalogSource[];
}
