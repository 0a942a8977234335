/** Writes reports together with their per-minute counts, so that the two can never disagree. */

import { PROBLEM_TYPES, type ProblemType, type TargetType } from '@outage/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/tables';
import { pairColumns, type Pair } from '../status/pairs';

export interface ReportRecord extends Pair {
  id: string;
  /** ISO 8601. */
  createdAt: string;
  targetType: TargetType;
  problemType: ProblemType;
  note: string | null;
  counted: boolean;
  userId: string | null;
  deviceHash: string | null;
  idempotencyKey: string | null;
}

const TALLIES: [column: string, condition: string][] = [
  ['total', 'true'],
  ['counted', 'counted'],
  ...PROBLEM_TYPES.map((type): [string, string] => [type, `problem_type = '${type}'`]),
];

/** A statement that adds the reports of a preceding `changed` query to the counts, or removes them. */
export function recount(sign: '+' | '-'): RawBuilder<Pair> {
  return sql.raw(`
    insert into report_counts as c (target_id, country_code, minute, ${TALLIES.map(([name]) => name).join()})
    select target_id, country_code, floor(date_part('epoch', created_at) / 60)::int,
      ${TALLIES.map(([, condition]) => `${sign}count(*) filter (where ${condition})`).join()}
    from changed group by 1, 2, 3
    on conflict (target_id, country_code, minute) do update set
      ${TALLIES.map(([name]) => `${name} = c.${name} + excluded.${name}`).join()}`);
}

const ADD_TO_COUNTS = recount('+');

export async function insertReports(trx: Db, records: ReportRecord[]): Promise<void> {
  const column = (name: keyof ReportRecord): unknown[] => records.map((record) => record[name]);
  await sql`
    with changed as (
      insert into reports (target_id, country_code, id, created_at, target_type, problem_type,
        note, counted, user_id, device_hash, idempotency_key)
      select * from unnest(${pairColumns(records)}, ${column('id')}::uuid[],
        ${column('createdAt')}::timestamptz[], ${column('targetType')}::text[],
        ${column('problemType')}::text[], ${column('note')}::text[], ${column('counted')}::bool[],
        ${column('userId')}::uuid[], ${column('deviceHash')}::text[],
        ${column('idempotencyKey')}::text[])
      returning target_id, country_code, created_at, problem_type, counted
    ) ${ADD_TO_COUNTS}`.execute(trx);
}
