/** The order of website suggestions. */

export interface RankedDomain {
  domain: string;
  rank: number | null;
}

/** The place of the service that owns a domain among all services, best known first. */
export type OwnerPlace = (domain: string) => number | undefined;

/** Above any rank, and any service's place. */
export const LAST = 2 ** 31 - 1;

/** Ranks tie often or are missing, so then come our services' own domains, `.com` and short names. */
export function bestFirst<Site extends RankedDomain>(sites: Site[], placeOf: OwnerPlace): Site[] {
  return sites
    .map((site) => ({
      site,
      rank: site.rank ?? LAST,
      place: placeOf(site.domain) ?? LAST,
      ending: site.domain.endsWith('.com') ? 0 : 1,
    }))
    .sort(
      (a, b) =>
        a.rank - b.rank ||
        a.place - b.place ||
        a.ending - b.ending ||
        a.site.domain.length - b.site.domain.length ||
        (a.site.domain < b.site.domain ? -1 : 1),
    )
    .map(({ site }) => site);
}
