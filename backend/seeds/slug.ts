/** A long-tail service's slug, made from its own row alone so that its id never moves. */

import type { Category } from '@outage/contract';
import anyAscii from 'any-ascii';
import { fold } from '../src/services/catalog/fold';
import type { Candidate } from './source';
import { isDistinctive, words } from './words';

/** Keeps a game and a bank of one name apart. */
const KINDS: Record<Category, string> = {
  social: 'social',
  gaming: 'game',
  streaming: 'streaming',
  messaging: 'mail',
  banking: 'bank',
  cloud: 'cloud',
  isp: 'isp',
};

export const asciiWords = (text: string): string => fold(anyAscii(fold(text)));

export function slugFor({ slug, name, category, countryCodes }: Candidate): string {
  if (slug) return slug;
  const spelled = asciiWords(name.replaceAll('+', ' plus '));
  const saysKind = spelled.includes(KINDS[category]) || /banc[ao]|banque|kasse/.test(spelled);
  const country = isDistinctive(words(name)) ? undefined : countryCodes.toSorted()[0];
  return [spelled, !saysKind && KINDS[category], country?.toLowerCase()]
    .filter(Boolean)
    .join(' ')
    .replaceAll(' ', '-');
}
