import { expect, it } from 'vitest';
import { stopShouting } from './casing';
import { cleanName, dropCountry } from './names';

it.each([
  ['DEUTSCHE BANK AG LONDON', 'GB', 'Deutsche Bank'],
  ['HARBIN BANK CO.,LTD', 'CN', 'Harbin Bank'],
  ['BANK OF IWATE LTD., THE', 'JP', 'Bank of Iwate'],
  ['BANCO DAYCOVAL S/A', 'BR', 'Banco Daycoval'],
  ["PRIVATE JOINT-STOCK COMMERCIAL BANK 'DAVR BANK'", 'UZ', 'Davr Bank'],
  ['AB BANK LIMITED', 'BD', 'AB Bank'],
  ['ECOBANK GHANA PLC', 'GH', 'Ecobank'],
  ['UNION BANK OF NIGERIA PLC', 'NG', 'Union Bank of Nigeria'],
  ['Orange Belgium', 'BE', 'Orange'],
])('calls %s in %s "%s"', (legalName, country, name) => {
  expect(stopShouting(dropCountry(cleanName(legalName), [country]))).toBe(name);
});
