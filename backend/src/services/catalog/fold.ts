/** The folding of case, accents and punctuation that name matching and search share. */

/** Marks are optional in these scripts. In Devanagari, Thai or kana they spell another word. */
const OPTIONAL_MARKS =
  /(?<=[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Arabic}\p{sc=Hebrew}])\p{M}+/gu;
const SILENT = /['’‘ʼʻ`´™®©ـ\p{Default_Ignorable_Code_Point}]/gu;
const SEPARATORS = /[^\p{L}\p{M}\p{N}]+/gu;

/** Letters that Unicode does not decompose, and what people type in their place. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ə: 'e',
  ς: 'σ',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'gu');

/** Lower-case words between single spaces: "Crédit-Agricole!" gives "credit agricole". */
export function fold(text: string): string {
  return text
    .replace(SILENT, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .normalize('NFC')
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(SEPARATORS, ' ')
    .trim();
}
