/** The state that a list row or a status shows, from the stored snapshots. */

import { stateAtAge, type Badge } from '@outage/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Line } from '../../db/pipeline';
import { keyOf, type Pair } from './pairs';
import type { Snapshot } from './snapshots';

export interface Snapshots {
  byPair: Map<string, Snapshot>;
  lastSweepAt: number;
  countsRevision: number;
}

type Row = Omit<Snapshots, 'byPair'> & (Snapshot | { targetId: null });

/** As milliseconds, which the driver reads many times faster than a date. */
function times(...columns: string[]): RawBuilder<unknown> {
  return sql.raw(columns.map((name) => `round(date_part('epoch', ${name}) * 1000) ${name}`).join());
}

const TIMES = times('last_sweep_at', 'window_start', 'computed_at');

/** The pairs' snapshots and, if asked, those of the same targets' outages in any country. */
export async function readSnapshots(
  line: Line,
  pairs: Pair[],
  { withOutages }: { withOutages: boolean },
): Promise<Snapshots> {
  const targets = [...new Set(pairs.map((pair) => pair.targetId))];
  const countries = [...new Set(pairs.map((pair) => pair.countryCode))];
  const rows = await line.send(sql<Row>`
    select counts_revision, target_id, country_code, report_count, total_count, hour_count,
      baseline, state, ${TIMES}
    from installation
    left join status_snapshots on target_id = any(${targets}::uuid[])
      and (country_code = any(${countries}::text[])
        or (${sql.lit(withOutages)} and state = 'likely_outage'))`);
  const { lastSweepAt, countsRevision } = rows[0] as Row;
  const found = rows.filter((row) => row.targetId !== null);
  return withStored({ byPair: new Map(), lastSweepAt, countsRevision }, found);
}

export function withStored(snapshots: Snapshots, stored: Snapshot[]): Snapshots {
  const byPair = new Map(snapshots.byPair);
  for (const snapshot of stored) byPair.set(keyOf(snapshot), snapshot);
  return { ...snapshots, byPair };
}

/** A pair has no snapshot when the last sweep found no recent reports, so that sweep vouches for it. */
export function badgeOf(pair: Pair, { byPair, lastSweepAt }: Snapshots, now: number): Badge {
  const { state, computedAt } = byPair.get(keyOf(pair)) ?? {
    state: 'normal',
    computedAt: lastSweepAt,
  };
  return {
    state: stateAtAge(state, now - computedAt),
    computedAt: new Date(computedAt).toISOString(),
  };
}
