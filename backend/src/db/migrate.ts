/** Brings a database up to this release, or refuses one that a newer release has written. */

import { Migrator, sql, type Migration } from 'kysely';
import { MIGRATIONS } from '../../migrations';
import { OperatorError } from '../support/errors';
import type { Db } from './tables';

async function appliedMigrations(db: Db): Promise<string[]> {
  const { rows: found } =
    await sql`select 1 where to_regclass('kysely_migration') is not null`.execute(db);
  if (found.length === 0) return [];
  const { rows } = await sql<{ name: string }>`select name from kysely_migration`.execute(db);
  return rows.map(({ name }) => name);
}

export async function migrate(db: Db): Promise<void> {
  const applied = await appliedMigrations(db);
  const unknown = applied.find((name) => !(name in MIGRATIONS));
  if (unknown) {
    throw new OperatorError(
      `This database was written by a newer release (it has migration ${unknown}). ` +
        'Upgrade outage-checker to open it. Nothing was changed.',
    );
  }
  if (applied.length === Object.keys(MIGRATIONS).length) return;

  const migrations: Record<string, Migration> = {};
  for (const [name, statements] of Object.entries(MIGRATIONS)) {
    migrations[name] = { up: async (trx) => void (await sql.raw(statements).execute(trx)) };
  }
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error } = await new Migrator({ db: db.withoutPlugins(), provider }).migrateToLatest();
  if (error) throw error;
}
