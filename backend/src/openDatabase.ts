/** A database that is ready for use: connected, migrated, and holding this release's catalog. */

import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { connect, type Database, type Storage } from './db/connect';
import { migrate } from './db/migrate';
import { loadSeed } from './services/catalog/loadSeed';
import type { SeedFile } from './services/catalog/seedFile';
import type { Logger } from './support/logger';

/** `assetsDir` holds the build's output: `catalog.json`, `web/` and `admin/`. */
export async function openDatabase(
  storage: Storage,
  log: Logger,
  assetsDir: string,
): Promise<Database> {
  const db = await connect(storage, log);
  try {
    await migrate(db);
    const seed = JSON.parse(await readFile(join(assetsDir, 'catalog.json'), 'utf8')) as SeedFile;
    await loadSeed(db, seed);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
