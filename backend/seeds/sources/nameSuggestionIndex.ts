/** Banks and providers with shops on OpenStreetMap, and the official websites of all its brands. */

import type { Category } from '@outage/contract';
import { isCountryCode } from '@outage/contract/rules';
import { cleanName, dropCountry } from '../names';
import { load, type Candidate, type Source } from '../source';

interface Item {
  id: string;
  locationSet: { include?: unknown[] };
  matchNames?: string[];
  tags: Record<string, string | undefined>;
}
interface WikidataEntry {
  label?: string;
  description?: string;
  officialWebsites?: string[];
}

const { nsi } = load('name-suggestion-index/dist/json/nsi.min.json') as {
  nsi: Record<string, { items: Item[] }>;
};
const { wikidata } = load('name-suggestion-index/dist/wikidata/wikidata.min.json') as {
  wikidata: Record<string, WikidataEntry>;
};
const { dissolved } = load('name-suggestion-index/dist/wikidata/dissolved.min.json') as {
  dissolved: Record<string, unknown>;
};

const CATEGORIES: Record<string, Category> = {
  'brands/amenity/bank': 'banking',
  'brands/amenity/money_transfer': 'banking',
  'brands/shop/telecommunication': 'isp',
  'brands/shop/mobile_phone': 'isp',
  'brands/office/telecommunication': 'isp',
};
/** The phone-shop categories also hold retailers and makers of handsets. */
const NETWORK = /telecom|operator|network|provider|carrier|internet/i;
const NOT_A_NETWORK = /retail|store|shop|chain|manufactur|electronics|repair/i;
const ADULT = /erotic|stripclub|love_hotel|brothel|swingerclub/;
const NAME_TAG = /^(?:brand|name|short_name|official_name|alt_name)(?::[a-z]{2}(?:-Han.)?)?$/;
const LATIN = /^[\p{sc=Latin}\p{sc=Common}]+$/u;
const SOCIAL_PAGE = /facebook\.com|instagram\.com|archive\.org|linkedin\.com|wikipedia\.org/;

const entryOf = ({ tags }: Item): WikidataEntry =>
  wikidata[tags['brand:wikidata'] ?? tags['operator:wikidata'] ?? tags['network:wikidata'] ?? ''] ??
  {};

/** Places are countries, or regions such as `us-tx.geojson`, or shapes that name no country. */
function countriesOf({ locationSet }: Item): string[] {
  return (locationSet.include ?? [])
    .map((place) => /^([a-z]{2})(?:-|$)/.exec(String(place))?.[1]?.toUpperCase() ?? '')
    .map((code) => (code === 'FX' ? 'FR' : code))
    .filter(isCountryCode);
}

/** Signs in some countries carry the name twice, in two scripts. */
function latinPart(name: string): string {
  const latin = name.split(' ').filter((word) => LATIN.test(word));
  return /\p{Ll}/u.test(latin.join('')) ? latin.join(' ') : name;
}

function toCandidate(item: Item, category: Category): Candidate[] {
  const { tags } = item;
  const { label, description = '', officialWebsites = [] } = entryOf(item);
  const countryCodes = countriesOf(item);
  const brand =
    [tags.brand, tags['brand:en'], tags['name:en']].find((name) => LATIN.test(name ?? '')) ??
    tags.brand;
  const isNetwork = NETWORK.test(description) && !NOT_A_NETWORK.test(description);
  if (!brand || countryCodes.length === 0 || (category === 'isp' && !isNetwork)) return [];

  const names = Object.entries(tags).flatMap(([tag, name = '']) =>
    NAME_TAG.test(tag) ? name.split(';') : [],
  );
  return [
    {
      name: dropCountry(cleanName(latinPart(brand)), countryCodes),
      category,
      countryCodes,
      tier: 4,
      links: officialWebsites.filter((link) => !SOCIAL_PAGE.test(link)).slice(0, 2),
      aliases: names.map(cleanName),
      otherNames: [...names, ...(label ? [cleanName(label)] : [])],
      dissolved: item.id in dissolved,
    },
  ];
}

export const nameSuggestionIndex: Source = {
  credit: {
    name: 'name-suggestion-index',
    licence: 'BSD-3-Clause',
    use: 'Banks, providers and official websites',
  },
  candidates: () =>
    Object.entries(CATEGORIES).flatMap(([path, category]) =>
      (nsi[path]?.items ?? []).flatMap((item) => toCandidate(item, category)),
    ),
};

/** Links to every brand, operator and network that is neither adult nor dissolved. */
export function officialWebsites(): string[] {
  const unwanted = new Set<WikidataEntry>();
  const open = new Set<WikidataEntry>();
  for (const [path, { items }] of Object.entries(nsi)) {
    for (const item of items) {
      if (ADULT.test(path)) unwanted.add(entryOf(item));
      else if (!(item.id in dissolved)) open.add(entryOf(item));
    }
  }
  return [...open].flatMap((entry) => (unwanted.has(entry) ? [] : (entry.officialWebsites ?? [])));
}
