/** A fresh database for each test server: embedded, or on the server at TEST_DATABASE_URL. */

import { hash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readFile, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { pino } from 'pino';
import { MIGRATIONS } from '../../migrations';
import { openDatabase } from '../../src/openDatabase';

export const ROOT = join(import.meta.dirname, '../../..');
export const ASSETS = join(ROOT, 'dist');
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export interface TestStorage {
  /** DATA_DIR, and DATABASE_URL on PostgreSQL. */
  env: { DATA_DIR: string; DATABASE_URL?: string };
  remove(): Promise<void>;
}

/** Seeding takes seconds and copying does not, so the seeded folder is made once. */
async function seededFolder() {
  const contents = JSON.stringify(MIGRATIONS) + (await readFile(join(ASSETS, 'catalog.json')));
  const folder = join(ROOT, '.cache/test-databases', hash('sha1', contents));
  if (!existsSync(folder)) {
    await mkdir(join(folder, '..'), { recursive: true });
    const draft = await mkdtemp(`${folder}-`);
    await (await openDatabase({ dataDir: draft }, pino(), ASSETS)).destroy();
    // Another test process may have got there first.
    await rename(draft, folder).catch(() => rm(draft, { recursive: true }));
  }
  return folder;
}

async function onPostgres(statement: string) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** With `empty`, the first start is left to the test. */
export async function createStorage({
  empty = false,
  embedded = !POSTGRES_URL,
} = {}): Promise<TestStorage> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'outage-test-'));
  const removeFolder = () => rm(DATA_DIR, { recursive: true, force: true });
  if (embedded) {
    if (!empty) await cp(await seededFolder(), DATA_DIR, { recursive: true });
    return { env: { DATA_DIR }, remove: removeFolder };
  }

  const name = `outage_test_${randomUUID().replaceAll('-', '')}`;
  await onPostgres(`create database ${name}`);
  const url = new URL(POSTGRES_URL!);
  url.pathname = name;
  return {
    env: { DATA_DIR, DATABASE_URL: url.href },
    remove: () => onPostgres(`drop database ${name} with (force)`).then(removeFolder),
  };
}
