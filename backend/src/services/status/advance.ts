/** Keeps snapshots current as reports arrive, without rereading their counts. */

import { stateFor } from '@outage/contract';
import { sql } from 'kysely';
import type { Db } from '../../db/tables';
import type { SnapshotTable } from '../../db/tables/reports';
import { pairColumns, windowStart, type Pair } from './pairs';
import { refreshSnapshots } from './snapshots';

type Advanced = Pair &
  Pick<SnapshotTable, 'reportCount' | 'baseline' | 'state'> & { sameWindow: boolean };

/**
 * Needs the `reports` lock, with the reports already in the counts. Within a minute the window does
 * not move, so adding is enough. A new minute or a change of state gets the full recomputation.
 */
export async function advanceSnapshots(
  trx: Db,
  reports: (Pair & { counted: boolean })[],
  now: number,
): Promise<void> {
  const { rows } = await sql<Advanced>`
    insert into status_snapshots as s (target_id, country_code, report_count, hour_count,
      total_count, computed_at, window_start, baseline, state)
    select target_id, country_code, sum(counted::int), sum(counted::int), count(*),
      ${new Date(now)}, 'epoch', 1, 'normal'
    from unnest(${pairColumns(reports)}, ${reports.map(({ counted }) => counted)}::bool[])
      added (target_id, country_code, counted)
    group by 1, 2
    on conflict (target_id, country_code) do update set
      report_count = s.report_count + excluded.report_count,
      hour_count = s.hour_count + excluded.hour_count,
      total_count = s.total_count + excluded.total_count,
      computed_at = excluded.computed_at
    returning target_id, country_code, report_count, baseline, state,
      window_start = ${windowStart(now)} as same_window`.execute(trx);
  const outdated = rows.filter(
    (row) => !row.sameWindow || row.state !== stateFor(row.reportCount, row.baseline),
  );
  if (outdated.length > 0) await refreshSnapshots(trx, outdated, now);
}
