/** Forgets what no rule reads any more. Reports themselves are kept. */

import { BASELINE_DAYS } from '@outage/contract';
import { sql } from 'kysely';
import type { Db } from '../../db/tables';
import { DAY_MINUTES, firstMinuteOfWindow, minuteOf } from '../status/pairs';

/** The chart's day, the days of its usual line, and one to spare. */
const COUNT_DAYS = BASELINE_DAYS + 2;
const CHUNK = 5000;

async function deleteBefore(db: Db, table: string, minute: number): Promise<void> {
  const rows = sql.table(table);
  for (let deleted = CHUNK; deleted === CHUNK;) {
    const { numAffectedRows } = await sql`
      delete from ${rows}
      where ctid = any(array(select ctid from ${rows} where minute < ${minute} limit ${CHUNK}))`.execute(
      db,
    );
    deleted = Number(numAffectedRows);
  }
}

export async function pruneCounts(db: Db, now: number): Promise<void> {
  await deleteBefore(db, 'network_reports', firstMinuteOfWindow(now));
  await deleteBefore(db, 'report_counts', minuteOf(now) - COUNT_DAYS * DAY_MINUTES);
}
