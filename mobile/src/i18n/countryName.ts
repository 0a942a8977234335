/** A country's English name, alone and inside a sentence. */

import { countryOf } from '../domain/countries';
import { i18n } from '.';

const TAKES_ARTICLE =
  /^(United|Netherlands|Philippines|Bahamas|Gambia|Maldives|Seychelles|Comoros|Isle)|Republic|Islands$|Territor/;

export function countryName(code: string): string {
  return countryOf(code).nameEn;
}

/** "Germany", but "the Netherlands". */
export function countryInSentence(code: string): string {
  const name = countryName(code);
  return TAKES_ARTICLE.test(name) ? i18n.t('country.withArticle', { name }) : name;
}
