/** Reads per-minute counts as quarter-hour bars. */

import { PROBLEM_TYPES, WINDOW_MINUTES } from '@outage/contract';
import { sql } from 'kysely';
import type { Db } from '../../db/tables';
import { minuteOf, pairColumns, type Pair } from './pairs';

/** `quarter` counts from the epoch; `problems` is in the order of PROBLEM_TYPES. */
export type Bar = [quarter: number, total: number, counted: number, ...problems: number[]];

export interface BarRequest extends Pair {
  firstQuarter: number;
}

export function quarterOf(time: number): number {
  return Math.floor(minuteOf(time) / WINDOW_MINUTES);
}

const WIDTH = sql.raw(String(WINDOW_MINUTES));
const SUMS = sql.raw(['total', 'counted', ...PROBLEM_TYPES].map((name) => `sum(${name})`).join());

/** For each request, the bars up to `lastQuarter` that have reports. */
export async function readBars(
  db: Db,
  requests: BarRequest[],
  lastQuarter: number,
): Promise<Bar[][]> {
  const { rows } = await sql<{ bars: Bar[] }>`
    select array_to_json(array(
      select array[minute / ${WIDTH}, ${SUMS}]
      from report_counts c
      where c.target_id = p.target_id and c.country_code = p.country_code
        and minute >= p.first_quarter * ${WIDTH} and minute < ${(lastQuarter + 1) * WINDOW_MINUTES}
      group by minute / ${WIDTH}
    )) as bars
    from unnest(${pairColumns(requests)}, ${requests.map((each) => each.firstQuarter)}::int[])
      with ordinality p (target_id, country_code, first_quarter, place)
    order by place`.execute(db);
  return rows.map(({ bars }) => bars);
}
