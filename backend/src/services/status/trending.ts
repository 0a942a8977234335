/** The active services with the most counted reports in the last hour. */

import { TRENDING_SIZE } from '@outage/contract';
import { sql } from 'kysely';
import type { Db } from '../../db/tables';

export interface Trend {
  targetId: string;
  hourCount: number;
}

export async function readTrending(db: Db, countryCode: string): Promise<Trend[]> {
  // The inner order lets the join stop after the first ten that are active services.
  const { rows } = await sql<Trend>`
    select target_id, hour_count
    from (
      select target_id, hour_count from status_snapshots
      where country_code = ${countryCode} and hour_count > 0
      order by hour_count desc, target_id
    ) busiest
    where (select active from services where id = target_id)
    order by hour_count desc, target_id
    limit ${TRENDING_SIZE}`.execute(db);
  return rows;
}
