/** Notes and comments are public, so links, email addresses, long numbers and slurs are masked. */

import { LinkifyIt } from 'linkify-it';
import {
  RegExpMatcher,
  TextCensor,
  englishDataset,
  englishRecommendedTransformers,
} from 'obscenity';
import topLevelDomains from 'tlds' with { type: 'json' };

const MASK = '•••';

const links = new LinkifyIt({ fuzzyLink: true }).tlds(topLevelDomains);
const abuse = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });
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

export function maskPublicText(text: string): string {
  const masked = maskLinks(text).replace(LONG_NUMBER, (run) =>
    HARMLESS_NUMBER.test(run) ? run : MASK,
  );
  return censor.applyTo(masked, abuse.getAllMatches(masked));
}
