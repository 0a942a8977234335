/** Building an index over all its rows is faster than keeping it up as they arrive. */

import { sql } from 'kysely';
import type { Db } from '../../db/tables';

/** Drops every key and index for as long as `load` runs. Bringing them back also checks the rows. */
export async function withoutIndexes<Result>(
  trx: Db,
  load: () => Promise<Result>,
): Promise<Result> {
  // Foreign keys go first and return last, since they rest on other keys.
  const { rows } = await sql<{ remove: string; add: string }>`
    select contype = 'f' as is_foreign,
      format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname,
        pg_get_constraintdef(oid)) as add
    from pg_constraint
    where contype in ('f', 'p', 'u') and connamespace = current_schema()::regnamespace
    union all
    select false, format('drop index %I', relname), pg_get_indexdef(oid) from pg_class
    where relkind = 'i' and relnamespace = current_schema()::regnamespace
      and oid not in (select conindid from pg_constraint)
    order by is_foreign desc`.execute(trx);

  for (const { remove } of rows) await sql.raw(remove).execute(trx);
  const result = await load();
  for (const { add } of rows.toReversed()) await sql.raw(add).execute(trx);
  return result;
}
