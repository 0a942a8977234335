/** Japan's banks, shinkin banks, credit co-operatives and farmers' co-operatives. */

import { asciiWords } from '../slug';
import { load, type Candidate, type Source } from '../source';

interface Bank {
  code: string;
  name: string;
  hira: string;
  roma: string;
}

/** Foreign banks' branches have codes from 0400 and from 0600. */
const FOREIGN = /^0[46]/;
/** Federations, central institutions and custodians, which the public does not bank with. */
const WHOLESALE =
  /信連|連合会|信組連|労金連|中央金庫|農林中金|機構|^日本$|マスタートラスト|カストディ/;
const FULL_ENDINGS: Record<string, string> = {
  信金: '信用金庫',
  信組: '信用組合',
  労金: '労働金庫',
};

/** The register has no small kana, so it spells Tokyo "toukiyou" and Tottori "totsutori". */
function romanise(roma: string): string {
  return asciiWords(roma.replaceAll('-', ''))
    .replace(/(sh|ch|j)iy(?=[auo])/g, '$1')
    .replace(/([kgnhbpmr])iy(?=ou|uu)/g, '$1y')
    .replace(/(?<=^(?:ho|to|sa|ni))tsu([kpt])/, '$1$1')
    .replace(/([ou])u|(o)o/g, '$1$2')
    .replace(/(shinkin|shinkumi|rokin|nokyo)$/, ' $1');
}

function toCandidate({ code, name: listed, hira, roma }: Bank): Candidate {
  const short = listed.normalize('NFKC');
  const isBank = code < '1000' || code === '9900';
  const isFarmers = roma.endsWith('noukiyou');
  const place = short.replace(/農協$/, '');
  const full = short.replace(/(?:信金|信組|労金)$/, (ending) => FULL_ENDINGS[ending] ?? ending);
  const latin = romanise(roma) + (isBank ? ' bank' : '');
  return {
    name: isBank ? `${short}銀行` : isFarmers ? `${place}農協` : full,
    category: 'banking',
    countryCodes: ['JP'],
    tier: 5,
    aliases: [isFarmers ? `JA${place}` : short, hira.normalize('NFKC'), latin],
    // Many names sound alike, so the bank's own number tells them apart.
    slug: `${latin.replaceAll(' ', '-')}-${code}`,
  };
}

export const japaneseBanks: Source = {
  credit: { name: 'zengin-code', licence: 'MIT', use: 'Japanese banks' },
  candidates: () =>
    Object.values(load('zengin-code') as Record<string, Bank>)
      .filter(({ code, name }) => !FOREIGN.test(code) && !WHOLESALE.test(name))
      .map(toCandidate),
};
