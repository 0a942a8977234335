import { reportList } from '@outage/contract';
import { beforeEach, expect, test } from 'vitest';
import { maskPublicText } from '../../src/support/maskPublicText';
import { sharedServer, startAfresh } from '../support/sharedServer';

const server = sharedServer();
let target: string;

beforeEach(async () => {
  await startAfresh(server);
  target = await server.api.idOf('whatsapp');
});

const listed = async (query = 'country=DE') =>
  reportList.parse((await server.api.get(`/targets/${target}/reports?${query}`)).body).items;

test.each([
  ['280 emoji', '😀'.repeat(280), '😀'.repeat(280)],
  ['280 decomposed letters', 'e\u0301'.repeat(280), 'é'.repeat(280)],
  ['only spaces', '   \n', null],
  ['markup', '<script>alert(1)</script>', '<script>alert(1)</script>'],
  ['SQL', "'; --", "'; --"],
  ['a formula', '=1+1', '=1+1'],
  ['array syntax', '{"a",NULL}\\', '{"a",NULL}\\'],
  ['the word NULL', 'NULL', 'NULL'],
  ['a phone number', 'Call 0171 2345678', 'Call •••'],
])('a note of %s is stored as it should be', async (_name, note, stored) => {
  const reply = await server.api.report(target, { note });
  expect([reply.status, reply.body.report.note]).toEqual([201, stored]);
  expect(await listed()).toEqual([reply.body.report]);
});

test.each([
  [{ note: '😀'.repeat(281) }, /note: .*280/],
  [{ note: '👍🏽'.repeat(141) }, /note: .*280/],
  [{ note: 'a\0b' }, /note: .*NUL/],
  [{ note: 'a\ud83d' }, /note: .*surrogate/],
  [{ note: 7 }, /note: .*string/],
  [{ deviceHash: 'short' }, /deviceHash: .*16 to 128/],
  [{ countryCode: 'XX' }, /countryCode: .*ISO 3166/],
  [{ problemType: 'slow' }, /problemType: .*app_crash/],
  [{ problemType: undefined }, /problemType/],
])('bad report %# is refused, naming the cause, and stores nothing', async (fields, cause) => {
  const { status, body } = await server.api.report(target, fields as never);
  expect([status, body.code]).toEqual([400, 'invalid_request']);
  expect(body.message).toMatch(cause);
  expect(await listed()).toEqual([]);
});

test("the list is one country's, newest first, and can be kept to notes", async () => {
  for (const fields of [
    { note: 'first' },
    {},
    { note: 'abroad', countryCode: 'FR' },
    { note: 'last' },
  ]) {
    await server.api.report(target, fields);
    server.clock.advance(1000);
  }
  expect((await listed()).map(({ note }) => note)).toEqual(['last', null, 'first']);
  expect((await listed('country=DE&withNote=true')).map(({ note }) => note)).toEqual([
    'last',
    'first',
  ]);
});

test.each([
  ['Fix at https://help.example.com/x?y=1 now', 'Fix at ••• now'],
  ['see free-refund.xyz', 'see •••'],
  ['mail bob@example.com please', 'mail ••• please'],
  ['card 4111 1111 1111 1111', 'card •••'],
  ['IBAN DE89370400440532013000', 'IBAN DE•••'],
  ['ring (030) 123-4567', 'ring (•••'],
  ['you r3tard', 'you •••'],
  ['FUCKING app', '•••ING app'],
])('%j is masked', (text, masked) => {
  expect(maskPublicText(text)).toBe(masked);
});

test.each([
  'Error 503 since 14:05, code 0x80070005',
  'Down since 2027-01-06 14:05, or 06.01.2027',
  "Sparkasse and Assassin's Creed reject my password in Scunthorpe",
  'Nu merge, cum pot plăti? Mein Abo geht nicht. Pantalla en negro. Messages en retard.',
  'Bank of Fukuoka, Nusa Tenggara, Kanal D: em análise, assez lent',
])('%j is left alone', (text) => {
  expect(maskPublicText(text)).toBe(text);
});
