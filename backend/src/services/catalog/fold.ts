/** The folding of case, accents and punctuation that name matching and search share. */

import { withPlainLetters } from '@outage/contract/rules';

/** Marks are optional in these scripts. In Devanagari, Thai or kana they spell another word. */
const OPTIONAL_MARKS =
  /(?<=[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Arabic}\p{sc=Hebrew}])\p{M}+/gu;
const SILENT = /['’‘ʼʻ`´™®©ـ\p{Default_Ignorable_Code_Point}]/gu;
const SEPARATORS = /[^\p{L}\p{M}\p{N}]+/gu;

/** Lower-case words between single spaces: "Crédit-Agricole!" gives "credit agricole". */
export function fold(text: string): string {
  const unmarked = text
    .replace(SILENT, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .normalize('NFC');
  return withPlainLetters(unmarked).replace(SEPARATORS, ' ').trim();
}
