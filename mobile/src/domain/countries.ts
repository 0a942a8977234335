/** The bundled country list. */

import { COUNTRY_CODES } from '@outage/contract/rules';
import { countries, type TCountryCode } from 'countries-list';
import { NATIVE_NAMES, OTHER_NAMES } from './countryNames';

export interface Country {
  code: string;
  nameEn: string;
  nameNative: string;
  searchKeys: string[];
}

export function countryOf(code: string): Country {
  const { name, native, alias = [] } = countries[code as TCountryCode];
  const nameNative = NATIVE_NAMES[code] ?? native;
  const searchKeys = [name, nameNative, native, ...alias, ...(OTHER_NAMES[code] ?? [])];
  return { code, nameEn: name, nameNative, searchKeys };
}

export const COUNTRIES: readonly Country[] = COUNTRY_CODES.map(countryOf).sort((a, b) =>
  a.nameEn < b.nameEn ? -1 : 1,
);

/** "Germany / Deutschland", or one name where the two are the same. */
export function bothNames({ nameEn, nameNative }: Country): string {
  return nameEn === nameNative ? nameEn : `${nameEn} / ${nameNative}`;
}
