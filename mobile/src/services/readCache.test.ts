import AsyncStorage from '@react-native-async-storage/async-storage';
import { CACHE_ROWS, readCache } from './readCache';

const save = (key: string, at = 0) =>
  readCache.save(key, { body: { key }, fetchedAt: at, servedAt: at });
const storedKeys = async () => (await readCache.load()).map(([key]) => key);

beforeEach(async () => {
  await AsyncStorage.clear();
  await readCache.load();
});

test('a row holds key, json and fetchedAt', async () => {
  await save('/home', 7);
  const row = JSON.parse((await AsyncStorage.getItem('cache:/home'))!);
  expect(row).toMatchObject({ key: '/home', json: '{"key":"/home"}', fetchedAt: 7 });
});

test('the least recently written row makes way, also after a restart', async () => {
  for (let row = 0; row < CACHE_ROWS; row += 1) await save(`/${row}`, row);
  await readCache.load();
  await save('/0', 1000);
  await save('/new', 1001);

  const keys = await storedKeys();
  expect(keys).toHaveLength(CACHE_ROWS);
  expect(keys).toContain('/0');
  expect(keys).not.toContain('/1');
});

test('a full storage frees the older rows', async () => {
  for (const key of ['/a', '/b', '/c']) await save(key);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  await save('/d');
  expect(await storedKeys()).toEqual(['/c']);
});
