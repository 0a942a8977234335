/** The state that a list row or a status shows, from the stored snapshots. */

import { stateAtAge, type Badge } from '@outage/contract';
import { sql } from 'kysely';
import type { Db } from '../../db/tables';
import type { SnapshotTable } from '../../db/tables/reports';
import { keyOf, type Pair } from './pairs';

export type Snapshot = Omit<SnapshotTable, 'windowStart' | 'hourCount'>;

export interface Snapshots {
  byPair: Map<string, Snapshot>;
  lastSweepAt: Date;
  countsRevision: number;
}

type Row = Omit<Snapshots, 'byPair'> & (Snapshot | { targetId: null });

/** The pairs' snapshots and, if asked, those of the same targets' outages in any country. */
export async function readSnapshots(
  db: Db,
  pairs: Pair[],
  { withOutages }: { withOutages: boolean },
): Promise<Snapshots> {
  const targets = [...new Set(pairs.map((pair) => pair.targetId))];
  const countries = [...new Set(pairs.map((pair) => pair.countryCode))];
  const { rows } = await sql<Row>`
    select last_sweep_at, counts_revision,
      target_id, country_code, computed_at, report_count, total_count, baseline, state
    from installation
    left join status_snapshots on target_id = any(${targets}::uuid[])
      and (country_code = any(${countries}::text[])
        or (${sql.lit(withOutages)} and state = 'likely_outage'))`.execute(db);
  const { lastSweepAt, countsRevision } = rows[0] as Row;
  const found = rows.filter((row) => row.targetId !== null);
  return { byPair: new Map(found.map((row) => [keyOf(row), row])), lastSweepAt, countsRevision };
}

/** A pair has no snapshot when the last sweep found no recent reports, so that sweep vouches for it. */
export function badgeOf(pair: Pair, { byPair, lastSweepAt }: Snapshots, now: number): Badge {
  const { state, computedAt } = byPair.get(keyOf(pair)) ?? {
    state: 'normal',
    computedAt: lastSweepAt,
  };
  return {
    state: stateAtAge(state, now - computedAt.getTime()),
    computedAt: computedAt.toISOString(),
  };
}
