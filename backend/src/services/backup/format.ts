/**
 * A backup is gzipped text with one JSON value a line: a header, then for each table its name as a
 * string followed by its rows as objects, and last the number of rows.
 */

import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../db/tables';

export const header = z.object({
  format: z.literal('outage-checker-backup'),
  version: z.int(),
  /** The schema that the rows have. */
  migrations: z.array(z.string()).min(1),
});
export type Header = z.infer<typeof header>;

export const FORMAT_VERSION = 1;
export const ROWS_AT_ONCE = 5000;

/** Every table that holds data, each after those that it refers to. */
export async function tablesInOrder(db: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    with recursive chain (id, depth) as (
      select oid, 0 from pg_class
      where relkind = 'r' and relnamespace = current_schema()::regnamespace
      union all
      select conrelid, depth + 1 from chain
      join pg_constraint on contype = 'f' and confrelid = id and conrelid <> id
    )
    select relname as name from chain join pg_class on pg_class.oid = id
    where relname <> 'migrations' group by relname order by max(depth), relname`.execute(db);
  return rows.map(({ name }) => name);
}
