/** What a PostgreSQL server does by itself, and the embedded engine only when told. */

import { sql } from 'kysely';
import type { Db } from './tables';

/** A vacuum holds up every request for as long as it takes to visit the changed rows. */
const MOST_CHANGES = 200_000;

async function isEmbedded(db: Db): Promise<boolean> {
  const { rows } = await sql`select 1 where version() ilike '%emscripten%'`.execute(db);
  return rows.length > 0;
}

/** Bounds the write-ahead log, and with it the time to recover from a crash. */
export async function checkpoint(db: Db): Promise<void> {
  if (await isEmbedded(db)) await sql`checkpoint`.execute(db);
}

/** Vacuums and analyses the tables of which a tenth has changed, with requests served in between. */
export async function vacuum(db: Db): Promise<void> {
  if (!(await isEmbedded(db))) return;
  await sql`select pg_stat_force_next_flush()`.execute(db);
  const { rows } = await sql<{ name: string }>`
    select c.relname as name
    from pg_stat_user_tables s join pg_class c on c.oid = s.relid
    where greatest(s.n_mod_since_analyze, s.n_dead_tup) > least(50 + c.reltuples / 10, ${MOST_CHANGES})`.execute(
    db,
  );
  for (const { name } of rows) {
    await sql`vacuum ${sql.id(name)}`.execute(db);
    await sql`analyze ${sql.id(name)}`.execute(db);
  }
}
