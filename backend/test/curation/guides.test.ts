import { randomUUID } from 'node:crypto';
import { CATEGORIES, type Category, type ServiceRecord } from '@outage/contract';
import { beforeAll, expect, test } from 'vitest';
import type { TestUser } from '../support/accounts';
import { sharedServer } from '../support/sharedServer';
import { addService, choosePicks, editService, guideInApp, signUpCurator } from './support';

const server = sharedServer();
let curator: TestUser;
let seeded: ServiceRecord[];

beforeAll(async () => {
  curator = await signUpCurator(server);
  seeded = (await curator.must('GET', '/curator/guides/DE')).items;
});

const add = (slug: string, category: Category) => addService(curator, slug, { category });

test("picks appear in the curator's order, and none hides the guide", async () => {
  const reversed = seeded.toReversed();
  expect(reversed).toHaveLength(5);
  await choosePicks(curator, 'FR', reversed);
  expect(await guideInApp(server, 'FR')).toEqual(reversed.map(({ slug }) => slug));
  expect(await guideInApp(server, 'DE')).toEqual(seeded.map(({ slug }) => slug));

  await choosePicks(curator, 'FR', []);
  expect((await server.api.get('/home?country=FR')).body.hasGuide).toBe(false);
});

test('picks that break the rule are refused, and change nothing', async () => {
  const first = seeded[0]!;
  const unused = CATEGORIES.find((category) => seeded.every((pick) => pick.category !== category));
  const refused: [{ id: string }[], RegExp][] = [
    [[...seeded, await add('a-sixth', unused!)], /at most 5/],
    [[first, await add('a-twin', first.category)], /differ in category.*a-twin/],
    [[first, first], /differ in category/],
    [[await addService(curator, 'retired', { active: false })], /active.*retired/],
    [[{ id: randomUUID() }], /must all be services/],
  ];
  for (const [picks, message] of refused) {
    const { status, body } = await choosePicks(curator, 'DE', picks);
    expect([status, body.message]).toEqual([400, expect.stringMatching(message)]);
  }
  expect((await curator.must('GET', '/curator/guides/DE')).items).toMatchObject(
    seeded.map(({ id }) => ({ id })),
  );
});

test("a pick can move to a free category, but not into another pick's", async () => {
  const [bank, game] = [await add('picked-bank', 'banking'), await add('picked-game', 'gaming')];
  await choosePicks(curator, 'AQ', [bank, game]);

  const refused = await editService(curator, bank.id, { category: 'gaming' });
  expect([refused.status, refused.body.message]).toEqual([
    409,
    expect.stringMatching(/^category: .* AQ/),
  ]);
  expect((await server.api.get('/services/picked-bank')).body.category).toBe('banking');

  expect((await editService(curator, bank.id, { category: 'isp' })).status).toBe(200);
  expect((await editService(curator, game.id, { category: 'isp' })).status).toBe(409);
  expect((await editService(curator, game.id, { category: 'banking' })).status).toBe(200);
  expect(await guideInApp(server, 'AQ')).toEqual(['picked-bank', 'picked-game']);
});

test('a deactivated pick leaves its guides for good', async () => {
  const [gone, kept] = [await add('gone', 'social'), await add('kept', 'cloud')];
  await choosePicks(curator, 'BV', [gone, kept]);
  expect((await editService(curator, kept.id, {})).body.pickedIn).toEqual(['BV']);

  expect((await editService(curator, gone.id, { active: false })).body.pickedIn).toEqual([]);
  await editService(curator, gone.id, { active: true });
  expect(await guideInApp(server, 'BV')).toEqual(['kept']);
});
