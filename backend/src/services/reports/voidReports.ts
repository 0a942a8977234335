/** Takes false reports out of the indicator, the chart and the notes. The rows themselves stay. */

import { sql } from 'kysely';
import { exclusively } from '../../db/locks';
import type { Db } from '../../db/tables';
import type { Clock } from '../../support/clock';
import { refreshSnapshots } from '../status/snapshots';
import { recount } from './records';

export interface VoidRange {
  targetId: string;
  from: Date;
  /** Exclusive. */
  to: Date;
}

/** Returns how many reports it voided. */
export function voidReports(
  db: Db,
  clock: Clock,
  { targetId, from, to }: VoidRange,
): Promise<number> {
  return exclusively(db, 'reports', async (trx) => {
    const { rows } = await sql<{ countryCode: string; voided: number }>`
      with changed as (
        update reports set voided = true
        where target_id = ${targetId} and created_at >= ${from} and created_at < ${to} and not voided
        returning target_id, country_code, created_at, problem_type, counted
      ), recounted as (${recount('-')})
      select country_code, count(*)::int as voided from changed group by 1`.execute(trx);
    await sql`update installation set counts_revision = counts_revision + 1`.execute(trx);
    const pairs = rows.map(({ countryCode }) => ({ targetId, countryCode }));
    await refreshSnapshots(trx, pairs, clock.now());
    return rows.reduce((sum, { voided }) => sum + voided, 0);
  });
}
