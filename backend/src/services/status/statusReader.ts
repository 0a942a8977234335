/** Completes the snapshots of many pairs with their charts. */

import { stateAtAge, stateFor, type Status } from '@outage/contract';
import type { Line } from '../../db/pipeline';
import type { Clock } from '../../support/clock';
import { badgeOf, type Snapshots } from './badges';
import { activityOf } from './chart';
import { Histories } from './Histories';
import { JustFiled } from './JustFiled';
import { distinctPairs, keyOf, quarterOf, type Pair } from './pairs';
import { measureSnapshots } from './snapshots';

/** Answers each pair at its own index. Equal pairs share one object. `snapshots` has their outages. */
export type StatusReader = (
  line: Line,
  pairs: Pair[],
  snapshots: Snapshots,
  now: number,
) => Promise<Status[]>;

/** What reading statuses and filing reports share. */
export interface StatusSources {
  read: StatusReader;
  justFiled: JustFiled;
}

/** The countries of each target's likely outages, in order. */
function outagesByTarget({ byPair }: Snapshots, now: number): Map<string, string[]> {
  const outages = new Map<string, string[]>();
  for (const { targetId, countryCode, state, computedAt } of byPair.values()) {
    if (stateAtAge(state, now - computedAt) !== 'likely_outage') continue;
    if (!outages.get(targetId)?.push(countryCode)) outages.set(targetId, [countryCode]);
  }
  for (const countries of outages.values()) countries.sort();
  return outages;
}

function createReader(): StatusReader {
  const histories = new Histories();

  return async (line, asked, snapshots, now) => {
    const pairs = distinctPairs(asked);
    const outages = outagesByTarget(snapshots, now);
    const charts = await histories.read(line, pairs, quarterOf(now), snapshots.countsRevision);
    // A pair without recent reports has no snapshot, but may still have a usual count.
    const unmeasured = charts.filter(
      (pair) => pair.history.baselineCeiling > 1 && !snapshots.byPair.has(keyOf(pair)),
    );
    const measured = await measureSnapshots(line, unmeasured, now);
    const baselines = new Map(measured.map((found) => [keyOf(found), found.baseline]));

    const statuses = new Map<string, Status>();
    for (const pair of charts) {
      const key = keyOf(pair);
      const {
        reportCount = 0,
        totalCount = 0,
        baseline = baselines.get(key) ?? 1,
      } = snapshots.byPair.get(key) ?? {};
      const { state, computedAt } = badgeOf(pair, snapshots, now);
      const { mainProblem, chart, problems } = activityOf(pair.history, pair.bars);
      const heldBack = stateFor(totalCount, baseline) !== stateFor(reportCount, baseline);
      const outageCountries = (outages.get(pair.targetId) ?? []).filter(
        (code) => code !== pair.countryCode,
      );
      statuses.set(key, {
        state,
        computedAt,
        reportCount,
        baseline,
        heldBack,
        mainProblem,
        outageCountries,
        chart,
        problems,
      });
    }
    return asked.map((pair) => statuses.get(keyOf(pair)) as Status);
  };
}

export function createStatusSources(clock: Clock): StatusSources {
  return { read: createReader(), justFiled: new JustFiled(clock) };
}
