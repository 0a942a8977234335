/** Recomputes the stored indicator of some pairs from their per-minute counts. */

import { BASELINE_DAYS, baselineFor, stateFor, type MeasuredState } from '@outage/contract';
import { sql } from 'kysely';
import type { Db } from '../../db/tables';
import {
  DAY_MINUTES,
  firstMinuteOfHour,
  firstMinuteOfWindow,
  keyOf,
  minuteOf,
  pairColumns,
  windowStart,
  type Pair,
} from './pairs';

interface Measure extends Pair {
  reportCount: number;
  totalCount: number;
  hourCount: number;
  /** The same window on each earlier day. */
  earlierDays: number[];
  storedState: MeasuredState | null;
}

interface Verdict extends Measure {
  baseline: number;
  state: MeasuredState;
}

async function measure(trx: Db, pairs: Pair[], now: number): Promise<Measure[]> {
  const first = sql.lit(firstMinuteOfWindow(now));
  const last = sql.lit(minuteOf(now));
  const back = sql`day * ${sql.lit(DAY_MINUTES)}`;
  const counts = sql`report_counts c
    where c.target_id = p.target_id and c.country_code = p.country_code`;
  const { rows } = await sql<Measure>`
    select p.*, recent.*,
      (select state from status_snapshots s
        where s.target_id = p.target_id and s.country_code = p.country_code) as stored_state,
      array_to_json(array(
        select (select coalesce(sum(counted), 0) from ${counts}
          and minute between ${first} - ${back} and ${last} - ${back})
        from generate_series(1, ${sql.lit(BASELINE_DAYS)}) day
      )) as earlier_days
    from unnest(${pairColumns(pairs)}) p (target_id, country_code),
    lateral (
      select coalesce(sum(counted) filter (where minute >= ${first}), 0)::int as report_count,
        coalesce(sum(total) filter (where minute >= ${first}), 0)::int as total_count,
        coalesce(sum(counted), 0)::int as hour_count
      from ${counts} and minute >= ${firstMinuteOfHour(now)}
    ) recent`.execute(trx);
  return rows;
}

async function store(trx: Db, verdicts: Verdict[], now: number): Promise<void> {
  const column = (name: keyof Verdict): unknown[] => verdicts.map((verdict) => verdict[name]);
  await sql`
    insert into status_snapshots (target_id, country_code, report_count, total_count, hour_count,
      baseline, state, window_start, computed_at)
    select *, ${windowStart(now)}::timestamptz, ${new Date(now)}::timestamptz
    from unnest(${pairColumns(verdicts)}, ${column('reportCount')}::int[],
      ${column('totalCount')}::int[], ${column('hourCount')}::int[], ${column('baseline')}::real[],
      ${column('state')}::text[])
    on conflict (target_id, country_code) do update set
      report_count = excluded.report_count, total_count = excluded.total_count,
      hour_count = excluded.hour_count, baseline = excluded.baseline, state = excluded.state,
      window_start = excluded.window_start, computed_at = excluded.computed_at`.execute(trx);
}

async function drop(trx: Db, pairs: Pair[]): Promise<void> {
  await sql`
    delete from status_snapshots
    where (target_id, country_code) in (select * from unnest(${pairColumns(pairs)}))`.execute(trx);
}

async function announceOutages(trx: Db, pairs: Pair[], now: number): Promise<void> {
  await sql`
    insert into outage_starts (target_id, country_code, started_at)
    select *, ${new Date(now)}::timestamptz from unnest(${pairColumns(pairs)})
    on conflict (target_id, country_code) do update set started_at = excluded.started_at`.execute(
    trx,
  );
}

/** By pair key. A pair without recent reports has no snapshot, but still a usual count. */
export async function readBaselines(
  db: Db,
  pairs: Pair[],
  now: number,
): Promise<Map<string, number>> {
  const measures = pairs.length > 0 ? await measure(db, pairs, now) : [];
  return new Map(measures.map((found) => [keyOf(found), baselineFor(found.earlierDays)]));
}

/** Needs the `reports` lock, and pairs that are distinct. */
export async function refreshSnapshots(trx: Db, pairs: Pair[], now: number): Promise<void> {
  const verdicts = (await measure(trx, pairs, now)).map((found): Verdict => {
    const baseline = baselineFor(found.earlierDays);
    return { ...found, baseline, state: stateFor(found.reportCount, baseline) };
  });
  const isQuiet = ({ hourCount, totalCount }: Verdict): boolean => hourCount + totalCount === 0;
  const active = verdicts.filter((verdict) => !isQuiet(verdict));
  const quiet = verdicts.filter(isQuiet);
  const newlyOut = active.filter(
    ({ state, storedState }) => state === 'likely_outage' && storedState !== state,
  );

  if (active.length > 0) await store(trx, active, now);
  if (quiet.length > 0) await drop(trx, quiet);
  if (newlyOut.length > 0) await announceOutages(trx, newlyOut, now);
}
