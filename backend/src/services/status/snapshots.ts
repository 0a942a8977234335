/** Measures the indicator of some pairs from their per-minute counts, and stores it. */

import { BASELINE_DAYS, baselineFor, stateFor, type MeasuredState } from '@outage/contract';
import { sql } from 'kysely';
import { columnsOf } from '../../db/columns';
import type { Line } from '../../db/pipeline';
import type { SnapshotTable } from '../../db/tables/reports';
import {
  DAY_MINUTES,
  firstMinuteOfHour,
  firstMinuteOfWindow,
  minuteOf,
  pairColumns,
  windowStart,
  type Pair,
} from './pairs';

export interface Snapshot extends Omit<SnapshotTable, 'windowStart' | 'computedAt'> {
  windowStart: number;
  computedAt: number;
}

/** A snapshot that is yet to be stored. */
export interface Verdict extends Snapshot {
  storedState: MeasuredState | null;
}

type Measure = Omit<Verdict, 'baseline' | 'state' | 'windowStart' | 'computedAt'> & {
  /** The same window on each earlier day. */
  earlierDays: number[];
};

export async function measureSnapshots(line: Line, pairs: Pair[], now: number): Promise<Verdict[]> {
  if (pairs.length === 0) return [];
  const first = sql`${firstMinuteOfWindow(now)}::int`;
  const back = sql`day * ${sql.lit(DAY_MINUTES)}`;
  const counts = sql`report_counts c
    where c.target_id = p.target_id and c.country_code = p.country_code`;
  const measures = await line.send(sql<Measure>`
    select p.*, recent.*,
      (select state from status_snapshots s
        where s.target_id = p.target_id and s.country_code = p.country_code) as stored_state,
      array_to_json(array(
        select (select coalesce(sum(counted), 0) from ${counts}
          and minute between ${first} - ${back} and ${minuteOf(now)} - ${back})
        from generate_series(1, ${sql.lit(BASELINE_DAYS)}) day
      )) as earlier_days
    from unnest(${pairColumns(pairs)}) p (target_id, country_code),
    lateral (
      select coalesce(sum(counted) filter (where minute >= ${first}), 0)::int as report_count,
        coalesce(sum(total) filter (where minute >= ${first}), 0)::int as total_count,
        coalesce(sum(counted), 0)::int as hour_count
      from ${counts} and minute >= ${firstMinuteOfHour(now)}
    ) recent`);
  return measures.map((found) => {
    const baseline = baselineFor(found.earlierDays);
    const state = stateFor(found.reportCount, baseline);
    return { ...found, baseline, state, windowStart: windowStart(now), computedAt: now };
  });
}

async function announceOutages(line: Line, verdicts: Verdict[], now: number): Promise<void> {
  const newlyOut = verdicts.filter(
    ({ state, storedState }) => state === 'likely_outage' && storedState !== state,
  );
  if (newlyOut.length === 0) return;
  await line.send(sql`
    insert into outage_starts (target_id, country_code, started_at)
    select *, ${new Date(now)}::timestamptz from unnest(${pairColumns(newlyOut)})
    on conflict (target_id, country_code) do update set started_at = excluded.started_at`);
}

/** Needs the `reports` lock, and verdicts on distinct pairs that were reached at `now`. */
export async function storeSnapshots(line: Line, verdicts: Verdict[], now: number): Promise<void> {
  if (verdicts.length === 0) return;
  const column = columnsOf(verdicts);
  const stored = line.send(sql`
    insert into status_snapshots (target_id, country_code, report_count, total_count, hour_count,
      baseline, state, window_start, computed_at)
    select *, ${new Date(windowStart(now))}::timestamptz, ${new Date(now)}::timestamptz
    from unnest(${pairColumns(verdicts)}, ${column('reportCount')}::int[],
      ${column('totalCount')}::int[], ${column('hourCount')}::int[], ${column('baseline')}::real[],
      ${column('state')}::text[])
    on conflict (target_id, country_code) do update set
      report_count = excluded.report_count, total_count = excluded.total_count,
      hour_count = excluded.hour_count, baseline = excluded.baseline, state = excluded.state,
      window_start = excluded.window_start, computed_at = excluded.computed_at`);
  await Promise.all([stored, announceOutages(line, verdicts, now)]);
}

async function dropSnapshots(line: Line, pairs: Pair[]): Promise<void> {
  if (pairs.length === 0) return;
  await line.send(sql`
    delete from status_snapshots
    where (target_id, country_code) in (select * from unnest(${pairColumns(pairs)}))`);
}

/** Needs the `reports` lock, and pairs that are distinct. One without recent reports keeps none. */
export async function refreshSnapshots(line: Line, pairs: Pair[], now: number): Promise<void> {
  const verdicts = await measureSnapshots(line, pairs, now);
  const isQuiet = ({ hourCount, totalCount }: Verdict): boolean => hourCount + totalCount === 0;
  const active = verdicts.filter((verdict) => !isQuiet(verdict));
  await Promise.all([
    storeSnapshots(line, active, now),
    dropSnapshots(line, verdicts.filter(isQuiet)),
  ]);
}
