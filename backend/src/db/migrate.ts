/** Brings a database up to this release, or refuses one that a newer release has written. */

import { sql } from 'kysely';
import { MIGRATIONS } from '../../migrations';
import { OperatorError } from '../support/errors';
import { exclusively } from './locks';
import type { Db } from './tables';

export function refuseNewerRelease(migrations: string[], what: 'database' | 'backup'): void {
  const unknown = migrations.find((name) => !Object.hasOwn(MIGRATIONS, name));
  if (unknown === undefined) return;
  throw new OperatorError(
    `This ${what} was written by a newer release (it has migration ${unknown}). ` +
      'Upgrade outage-checker to open it. Nothing was changed.',
  );
}

export async function appliedMigrations(db: Db): Promise<string[]> {
  const found = await sql`select 1 where to_regclass('migrations') is not null`.execute(db);
  if (found.rows.length === 0) return [];
  const { rows } = await sql<{ name: string }>`select name from migrations order by 1`.execute(db);
  const names = rows.map(({ name }) => name);
  refuseNewerRelease(names, 'database');
  return names;
}

/**
 * Needs the `schema` lock. Kysely's own migrator cannot join a transaction, as a restore requires:
 * it builds the backup's schema, loads the rows and then migrates on, all or nothing.
 */
export async function applyMigrations(trx: Db, wanted = Object.keys(MIGRATIONS)): Promise<void> {
  const applied = await appliedMigrations(trx);
  if (applied.length === 0) await sql`create table migrations (name text primary key)`.execute(trx);
  for (const [name, statements] of Object.entries(MIGRATIONS)) {
    if (applied.includes(name) || !wanted.includes(name)) continue;
    await sql.raw(statements).execute(trx);
    await sql`insert into migrations values (${name})`.execute(trx);
  }
}

export function migrate(db: Db): Promise<void> {
  return exclusively(db, 'schema', applyMigrations);
}
