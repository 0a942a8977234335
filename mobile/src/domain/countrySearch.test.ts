import { COUNTRY_CODES } from '@outage/contract/rules';
import { bothNames, COUNTRIES } from './countries';
import { searchCountries } from './countrySearch';

const codesFor = (typed: string) => searchCountries(typed).map(({ code }) => code);

const FIRST: Record<string, string[]> = {
  DE: ['Deutschland', ' GERM ', 'de', 'Germany / Deutschland'],
  AT: ['osterreich', 'Oesterreich'],
  ES: ['espana'],
  VN: ['viet nam'],
  CI: ['cote divoire', 'ivory coast', 'Côte d’Ivoire'],
  TR: ['TÜRKİYE', 'turkıye', 'turkey'],
  FO: ['foroyar'],
  AZ: ['azerbaycan'],
  UZ: ['ozbekiston'],
  GR: ['ΕΛΛΑΔΑ'],
  RU: ['россия'],
  JP: ['日本'],
  IN: ['भारत'],
  JO: ['الاردن'],
  GB: ['UK'],
  US: ['U.S.A.'],
  NL: ['Holland'],
  AE: ['UAE'],
  CH: ['suisse'],
  GN: ['guinea'],
  LC: ['St. Lucia'],
};

test.each(Object.entries(FIRST).flatMap(([code, texts]) => texts.map((text) => [text, code])))(
  '"%s" finds %s first',
  (typed, code) => expect(codesFor(typed)[0]).toBe(code),
);

test('an exact name goes before a longer one', () => {
  expect(codesFor('niger')).toEqual(['NE', 'NG']);
});

test('a vowel sign is part of a name, and nonsense finds nothing', () => {
  expect(codesFor('भरत')).toEqual([]);
  expect(codesFor('qqqq')).toEqual([]);
});

test('the list is exactly the codes that the API accepts, each found by its own label', () => {
  expect(codesFor('').sort()).toEqual([...COUNTRY_CODES].sort());
  const lost = COUNTRIES.filter((country) => codesFor(bothNames(country))[0] !== country.code);
  expect(lost).toEqual([]);
});
