/** The device's copy of the last replies. It is bounded, and a failure of it is never fatal. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reply, Stamp } from '../domain/reads';

/** Raise the number when a reply changes shape, so that older rows are misses. */
const FORMAT = 1;
const PREFIX = 'cache:';
export const CACHE_ROWS = 80;

interface Row extends Stamp {
  key: string;
  json: string;
  checksum: number;
}

/** The stored keys, least recently written first. */
const keys = new Set<string>();

function checksumOf(json: string): number {
  let sum = FORMAT;
  for (let at = 0; at < json.length; at += 1) sum = (Math.imul(sum, 31) + json.charCodeAt(at)) | 0;
  return sum;
}

function parse(stored: string | null): Reply<unknown> | undefined {
  try {
    const { json, checksum, fetchedAt, servedAt } = JSON.parse(stored ?? '') as Row;
    const whole = checksum === checksumOf(json) && [fetchedAt, servedAt].every(Number.isFinite);
    return whole ? { body: JSON.parse(json), fetchedAt, servedAt } : undefined;
  } catch {
    return undefined;
  }
}

async function remove(unwanted: string[]): Promise<void> {
  if (unwanted.length === 0) return;
  unwanted.forEach((key) => keys.delete(key));
  await AsyncStorage.multiRemove(unwanted.map((key) => PREFIX + key)).catch(() => undefined);
}

/** Every whole row, oldest first. Corrupt ones are deleted. */
async function load(): Promise<[key: string, reply: Reply<unknown>][]> {
  const stored = await AsyncStorage.getAllKeys()
    .then((names) => AsyncStorage.multiGet(names.filter((name) => name.startsWith(PREFIX))))
    .catch(() => []);
  const whole: [string, Reply<unknown>][] = [];
  const corrupt: string[] = [];
  for (const [name, text] of stored) {
    const key = name.slice(PREFIX.length);
    const reply = parse(text);
    if (reply) whole.push([key, reply]);
    else corrupt.push(key);
  }
  whole.sort(([, a], [, b]) => a.fetchedAt - b.fetchedAt);
  keys.clear();
  whole.forEach(([key]) => keys.add(key));
  await remove(corrupt);
  return whole;
}

async function save(key: string, { body, fetchedAt, servedAt }: Reply<unknown>): Promise<void> {
  const json = JSON.stringify(body);
  const row: Row = { key, json, fetchedAt, servedAt, checksum: checksumOf(json) };
  keys.delete(key);
  keys.add(key);
  try {
    await AsyncStorage.setItem(PREFIX + key, JSON.stringify(row));
    await remove([...keys].slice(0, -CACHE_ROWS));
  } catch {
    // The storage is full: make room for the next reply, and for the user's settings.
    await remove([...keys].slice(0, Math.ceil(keys.size / 2)));
  }
}

async function forget(matches: (key: string) => boolean): Promise<void> {
  await remove([...keys].filter(matches));
}

export const readCache = { load, save, forget };
