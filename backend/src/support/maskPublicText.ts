/** Notes and comments are public, so links, email addresses, long numbers and slurs are masked. */

import { LinkifyIt } from 'linkify-it';
import {
  DataSet,
  RegExpMatcher,
  TextCensor,
  englishDataset,
  englishRecommendedTransformers,
} from 'obscenity';
import topLevelDomains from 'tlds' with { type: 'json' };

const MASK = '•••';

const links = new LinkifyIt({ fuzzyLink: true }).tlds(topLevelDomains);

/** On the English list, but everyday words in other languages: a subscription, "how", "over"... */
const EVERYDAY_WORDS = ['abo', 'anal', 'cum', 'dick', 'negro', 'semen', 'sex', 'slut'];
const FRENCH_DELAYS = ['de', 'du', 'en', 'le', 'un'].map((word) => `${word} retard`);
/** A match counts only as a word of its own, or "Fukuoka" and "análise" would be masked. */
const WORD_END = /^(?:s|es|e?rs?|e?d|in[g']?|a|y|t?ty|g?ots?|holes?)?(?!\p{L})/iu;

const english = new DataSet<{ originalWord: string }>()
  .addAll(englishDataset)
  .removePhrasesIf(({ metadata }) => EVERYDAY_WORDS.includes(metadata?.originalWord ?? ''))
  .build();
const abuse = new RegExpMatcher({
  ...englishRecommendedTransformers,
  blacklistedTerms: english.blacklistedTerms,
  whitelistedTerms: [...(english.whitelistedTerms ?? []), ...FRENCH_DELAYS],
});
const censor = new TextCensor().setStrategy(() => MASK);

/** Seven digits or more, as people space phone, card and account numbers. */
const LONG_NUMBER = /(?:0x)?\p{Nd}(?:[ ().-]{0,2}\p{Nd}){6,}/gu;
/** Dates and hexadecimal error codes say something about an outage and nothing about a person. */
const HARMLESS_NUMBER = /^(?:0x\d+|(?:20\d\d-\d\d-\d\d|\d\d?[.-]\d\d?[.-]20\d\d)(?: \d\d?)?)$/;

function maskLinks(text: string): string {
  return (links.match(text) ?? []).reduceRight(
    (masked, link) => masked.slice(0, link.index) + MASK + masked.slice(link.lastIndex),
    text,
  );
}

function maskAbuse(text: string): string {
  const words = abuse
    .getAllMatches(text)
    .filter(({ startIndex }) => !/\p{L}/u.test(text.charAt(startIndex - 1)))
    .filter(({ endIndex }) => WORD_END.test(text.slice(endIndex + 1)));
  return censor.applyTo(text, words);
}

export function maskPublicText(text: string): string {
  const masked = maskLinks(text).replace(LONG_NUMBER, (run) =>
    HARMLESS_NUMBER.test(run) ? run : MASK,
  );
  return maskAbuse(masked);
}
