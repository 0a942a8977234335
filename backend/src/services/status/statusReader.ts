/** Reads the full status of many pairs in a few queries. */

import { stateAtAge, stateFor, type Status } from '@outage/contract';
import type { Db } from '../../db/tables';
import type { Clock } from '../../support/clock';
import { badgeOf, readSnapshots, type Snapshots } from './badges';
import { quarterOf } from './bars';
import { activityOf } from './chart';
import { Histories } from './histories';
import { JustFiled } from './JustFiled';
import { distinctPairs, keyOf, type Pair } from './pairs';
import { readBaselines } from './snapshots';

/** Answers each pair at its own index. Equal pairs share one object. */
export type StatusReader = (db: Db, pairs: Pair[], now: number) => Promise<Status[]>;

/** What reading statuses and filing reports share. */
export interface StatusSources {
  read: StatusReader;
  justFiled: JustFiled;
}

/** The countries of each target's likely outages, in order. */
function outagesByTarget({ byPair }: Snapshots, now: number): Map<string, string[]> {
  const outages = new Map<string, string[]>();
  for (const { targetId, countryCode, state, computedAt } of byPair.values()) {
    if (stateAtAge(state, now - computedAt.getTime()) !== 'likely_outage') continue;
    if (!outages.get(targetId)?.push(countryCode)) outages.set(targetId, [countryCode]);
  }
  for (const countries of outages.values()) countries.sort();
  return outages;
}

function createReader(): StatusReader {
  const histories = new Histories();

  return async (db, asked, now) => {
    const pairs = distinctPairs(asked);
    const snapshots = await readSnapshots(db, pairs, { withOutages: true });
    const outages = outagesByTarget(snapshots, now);
    const charts = await histories.read(db, pairs, quarterOf(now), snapshots.countsRevision);
    const unmeasured = charts.filter(
      (pair) => pair.history.baselineCeiling > 1 && !snapshots.byPair.has(keyOf(pair)),
    );
    const baselines = await readBaselines(db, unmeasured, now);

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
