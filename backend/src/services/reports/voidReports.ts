/** Takes false reports out of the indicator, the chart and the notes. The rows themselves stay. */

import { COUNTRY_CODES } from '@outage/contract';
import { sql } from 'kysely';
import type { Database } from '../../db/connect';
import { exclusively } from '../../db/locks';
import { raiseRevision } from '../../db/revisions';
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

interface Progress {
  count: number;
  reached: Date;
}

/** Reports and reads take their turn between two chunks. */
const CHUNK = 1000;

async function reportingCountries(db: Db, { targetId, from, to }: VoidRange): Promise<string[]> {
  const { rows } = await sql<{ code: string }>`
    select code from unnest(${COUNTRY_CODES}::text[]) code
    where (
      select true from reports
      where target_id = ${targetId} and country_code = code
        and created_at >= ${from} and created_at < ${to}
      limit 1
    )`.execute(db);
  return rows.map(({ code }) => code);
}

/** Voids the oldest reports of the range that are left, and says how many and up to when. */
async function voidChunk(
  trx: Db,
  { targetId, from, to }: VoidRange,
  country: string,
): Promise<Progress> {
  const { rows } = await sql<Progress>`
    with changed as (
      update reports set voided = true
      where id = any(array(
        select id from reports
        where target_id = ${targetId} and country_code = ${country}
          and created_at >= ${from} and created_at < ${to} and not voided
        order by created_at limit ${CHUNK}
      ))
      returning target_id, country_code, created_at, problem_type, counted
    ), ${recount('-')}
    select count(*)::int as count, max(created_at) as reached from changed`.execute(trx);
  return rows[0] as Progress;
}

/** Returns how many reports it voided. If it is cut short, running it again does the rest. */
export async function voidReports(db: Database, clock: Clock, range: VoidRange): Promise<number> {
  const countries = await reportingCountries(db, range);
  let voided = 0;
  for (const country of countries) {
    for (let last: Progress = { count: CHUNK, reached: range.from }; last.count === CHUNK;) {
      const rest = { ...range, from: last.reached };
      last = await exclusively(db, 'reports', (trx) => voidChunk(trx, rest, country));
      voided += last.count;
    }
  }
  await raiseRevision(db, 'counts');
  const pairs = countries.map((countryCode) => ({ targetId: range.targetId, countryCode }));
  await db.pipeline('reports', (line) => refreshSnapshots(line, pairs, clock.now()));
  return voided;
}
