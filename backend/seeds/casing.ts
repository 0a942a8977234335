/** Gives a name in capitals its usual spelling, learnt from the brands in name-suggestion-index. */

import { load } from './source';

const SMALL_WORDS =
  /^(?:of|and|the|for|in|de|del|dell|della|delle|dei|degli|di|du|des|do|da|dos|la|le|les|et|e|y|en|au|a|pour|para|per|il|ed|und|im|am|an|der|bei|ob|zu|fuer|mit|von|w|og|och|ve|za|dan|d|l)$/;
const LONGEST_ACRONYM = 4;

const { wikidata } = load('name-suggestion-index/dist/wikidata/wikidata.min.json') as {
  wikidata: Record<string, { label?: string }>;
};

/** For each word, how many more labels have it in capitals than not. */
const capitalVotes = new Map<string, number>();
for (const { label = '' } of Object.values(wikidata)) {
  for (const word of label.match(/\p{L}+/gu) ?? []) {
    const lower = word.toLowerCase();
    capitalVotes.set(lower, (capitalVotes.get(lower) ?? 0) + (/\p{Ll}/u.test(word) ? -1 : 1));
  }
}

const capitalise = (word: string): string => word.charAt(0).toUpperCase() + word.slice(1);

function isAcronym(word: string): boolean {
  const votes = capitalVotes.get(word);
  if (votes !== undefined) return votes > 0 && word.length <= LONGEST_ACRONYM;
  return word.length < LONGEST_ACRONYM || !/[aeiouy]/.test(word);
}

function recase(word: string, offset: number, name: string): string {
  const before = name.charAt(offset - 1);
  const isInitial = word.length === 1 && name.charAt(offset + 1) === '.';
  if (offset > 0 && !isInitial && SMALL_WORDS.test(word)) return word;
  if ((before === "'" && word === 's') || /\d/.test(before)) return word;
  return isAcronym(word) ? word.toUpperCase() : capitalise(word);
}

export function stopShouting(name: string): string {
  return /\p{Ll}/u.test(name) ? name : name.toLowerCase().replace(/\p{L}+/gu, recase);
}

/** For names in mixed case too: "ZAMTEL" is a word set in capitals, while "ASTCA" is initials. */
export function calmLongWords(name: string): string {
  return name.replace(/(?<!\p{L})\p{Lu}{5,}(?!\p{L})/gu, (word) => {
    const lower = word.toLowerCase();
    const isWord = word.length > 5 || (capitalVotes.get(lower) ?? 0) < 0 || lower.endsWith('tel');
    return isWord ? capitalise(lower) : word;
  });
}
