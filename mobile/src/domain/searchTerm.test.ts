import { QUERY_LIMIT } from '@outage/contract/rules';
import { searchTerm } from './searchTerm';

test.each([
  [' https://www.example.com:8443/a?t=1#x ', 'www.example.com'],
  ['Down? https://example.com/x lol', 'example.com'],
  ['https://example.com@example.org/', 'example.org'],
  ['https://bob:p@ss@example.org', 'example.org'],
  ['medium.com/@bob', 'medium.com'],
  ['see (example.com?token=1)', 'example.com'],
  ['localhost:3000/reset?token=1', 'localhost'],
  ['ｅｘａｍｐｌｅ．ｃｏｍ／ｓｅｃｒｅｔ', 'example.com'],
  ['file:///home/bob/secret', ''],
  ['is whatsapp down?', 'is whatsapp down?'],
  ['24/7 Bank', '24/7 Bank'],
  ['50%_off', '50%_off'],
  ['a\0b\ud800', 'ab'],
])('%j is sent as %j', (typed, term) => expect(searchTerm(typed)).toBe(term));

test('a long paste is cut to what the API takes, between characters', () => {
  expect(searchTerm(`a${'😀'.repeat(QUERY_LIMIT)}`)).toBe(`a${'😀'.repeat(QUERY_LIMIT / 2 - 1)}`);
});
