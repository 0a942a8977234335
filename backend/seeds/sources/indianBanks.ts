/** The banks in India's payment systems, most of them co-operatives. */

import { stopShouting } from '../casing';
import { cleanName } from '../names';
import { load, type Source } from '../source';

/** All other kinds are in our own list, have merged into a bank that is, or are foreign. */
const LOCAL_KINDS = /UCB|DCCB|SCB|SFB|LAB|Private/;
const COOPERATIVE = /co-?op|sahakari/i;

export const indianBanks: Source = {
  credit: { name: 'ifsc', licence: 'MIT', use: 'Indian banks' },
  candidates() {
    const kinds = load('ifsc/src/banks.json') as Record<string, { type?: string } | undefined>;
    return Object.entries(load('ifsc/src/banknames.json') as Record<string, string>)
      .filter(([code, name]) => LOCAL_KINDS.test(kinds[code]?.type ?? '') || COOPERATIVE.test(name))
      .map(([, name]) => ({
        name: cleanName(
          stopShouting(name)
            .replace(/\bco[-. ]*op(?:erative|\b)\.?/gi, 'Co-operative')
            .replace(/\bBak\b/, 'Bank')
            .replace(/ d (?=Bank|Kend)/, ' Sahakari ')
            .replace(/[ ,.]+(?:ltd|limited|maryadit|mydtt?|myt|niyami?th?a?|ni|nmt)\b\.?/gi, '')
            .replace(/[()]|(?<=Bank)[.,]/g, ' ')
            .replace(/^((?:\w+ )*?(\w+) .*Bank) +\2\s*$/, '$1')
            .replace(/(?<=\b\w[.&]|Bank +)(?!of|for)[a-z]/g, (letter) => letter.toUpperCase()),
        ),
        category: 'banking',
        countryCodes: ['IN'],
        tier: 5,
        maybeWholesale: true,
      }));
  },
};
