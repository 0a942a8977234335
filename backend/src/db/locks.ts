/** Transactions that must not overlap, whichever backend process runs them. */

import { sql } from 'kysely';
import type { Db } from './tables';

const LOCKS = { catalog: 1, reports: 2, schema: 3 } as const;

/** The embedded database needs no lock, since its one connection runs one transaction at a time. */
export function exclusively<Result>(
  db: Db,
  lock: keyof typeof LOCKS,
  work: (trx: Db) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    await sql`select pg_advisory_xact_lock(${sql.lit(LOCKS[lock])})`.execute(trx);
    return work(trx);
  });
}
