/** Transactions that must not overlap, whichever backend process runs them. */

import { sql } from 'kysely';
import type { Db } from './tables';

const LOCKS = { catalog: 1, reports: 2, schema: 3 } as const;
export type Lock = keyof typeof LOCKS;

/** A statement whose lock is held until its transaction ends. */
export function takeLock(lock: Lock): string {
  return `select pg_advisory_xact_lock(${LOCKS[lock]})`;
}

export function exclusively<Result>(
  db: Db,
  lock: Lock,
  work: (trx: Db) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    await sql.raw(takeLock(lock)).execute(trx);
    return work(trx);
  });
}
