/** Finds countries by English name, native name, alias or code, whatever the case and accents. */

import { withPlainLetters } from '@outage/contract/rules';
import { COUNTRIES, type Country } from './countries';

/** Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowels. Indic marks are letters. */
const ACCENTS = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]/g;
const IGNORED = /[.'’‘ʼʻ`()\u200b-\u200f]/g;

function fold(text: string): string {
  const bare = text.normalize('NFKD').toLowerCase().replace(ACCENTS, '').replace(IGNORED, '');
  return withPlainLetters(bare)
    .replace(/&/g, ' and ')
    .replace(/[\s,/-]+/g, ' ')
    .replace(/^st /, 'saint ')
    .trim();
}

/** Best first. Each is tried on every name of a country. */
const MATCHES: ((name: string, query: string) => boolean)[] = [
  (name, query) => name === query,
  (name, query) => name.startsWith(query),
  (name, query) => name.includes(` ${query}`),
  (name, query) => name.replaceAll(' ', '').includes(query.replaceAll(' ', '')),
];

let index: { country: Country; names: string[] }[] | undefined;

export function searchCountries(typed: string): readonly Country[] {
  const query = fold(typed);
  if (query === '') return COUNTRIES;

  const entries = (index ??= COUNTRIES.map((country) => ({
    country,
    names: [...country.searchKeys, `${country.nameEn} ${country.nameNative}`].map(fold),
  })));
  const byCode = COUNTRIES.filter(({ code }) => code.toLowerCase() === query);
  const byName = MATCHES.flatMap((matches) => [
    // The two names on screen go before aliases: "sou" is South Africa before Southern Rhodesia.
    ...entries.filter(({ names }) => names.slice(0, 2).some((name) => matches(name, query))),
    ...entries.filter(({ names }) => names.some((name) => matches(name, query))),
  ]);
  return [...new Set([...byCode, ...byName.map(({ country }) => country)])];
}
