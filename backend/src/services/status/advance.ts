/** Keeps snapshots current as reports arrive, without rereading their counts. */

import { stateFor } from '@outage/contract';
import type { Line } from '../../db/pipeline';
import type { Snapshots } from './badges';
import { distinctPairs, keyOf, windowStart, type Pair } from './pairs';
import { measureSnapshots, type Verdict } from './snapshots';

/**
 * The snapshots as they will be with `reports`, which are not yet in the counts. Within a minute the
 * window does not move, so only a pair's first report in each minute has it measured.
 */
export async function advanceSnapshots(
  line: Line,
  { byPair }: Snapshots,
  reports: (Pair & { counted: boolean })[],
  now: number,
): Promise<Verdict[]> {
  const verdicts = new Map<string, Verdict>();
  const outdated: Pair[] = [];
  for (const pair of distinctPairs(reports)) {
    const stored = byPair.get(keyOf(pair));
    if (stored?.windowStart !== windowStart(now)) outdated.push(pair);
    else verdicts.set(keyOf(pair), { storedState: stored.state, ...stored, computedAt: now });
  }
  for (const found of await measureSnapshots(line, outdated, now))
    verdicts.set(keyOf(found), found);

  for (const report of reports) {
    const verdict = verdicts.get(keyOf(report)) as Verdict;
    verdict.totalCount += 1;
    verdict.reportCount += Number(report.counted);
    verdict.hourCount += Number(report.counted);
    verdict.state = stateFor(verdict.reportCount, verdict.baseline);
  }
  return [...verdicts.values()];
}
