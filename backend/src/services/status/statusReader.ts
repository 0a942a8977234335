/** Reads the full status of many pairs in a few queries. */

import { stateFor, type Status } from '@outage/contract';
import { LRUCache } from 'lru-cache';
import type { Db } from '../../db/tables';
import type { Clock } from '../../support/clock';
import { badgeOf, readSnapshots, type Snapshots } from './badges';
import { quarterOf, readBars } from './bars';
import { HISTORY_BARS, OPEN_BARS, activityOf, historyOf, type History } from './chart';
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

const HISTORIES_KEPT = 5000;

function outagesByTarget(snapshots: Snapshots, now: number): Map<string, string[]> {
  const outages = new Map<string, string[]>();
  for (const snapshot of snapshots.byPair.values()) {
    if (badgeOf(snapshot, snapshots, now).state !== 'likely_outage') continue;
    const countries = outages.get(snapshot.targetId) ?? [];
    outages.set(snapshot.targetId, [...countries, snapshot.countryCode].sort());
  }
  return outages;
}

function createReader(): StatusReader {
  const histories = new LRUCache<string, History>({ max: HISTORIES_KEPT });

  return async (db, asked, now) => {
    const pairs = distinctPairs(asked);
    const quarter = quarterOf(now);
    const snapshots = await readSnapshots(db, pairs, { withOutages: true });
    const outages = outagesByTarget(snapshots, now);
    const quiet = pairs.filter((pair) => !snapshots.byPair.has(keyOf(pair)));
    const quietBaselines = await readBaselines(db, quiet, now);

    const requests = pairs.map((pair) => {
      const historyKey = `${keyOf(pair)} ${quarter} ${snapshots.countsRevision}`;
      const known = histories.get(historyKey);
      const firstQuarter = quarter + 1 - (known ? OPEN_BARS : HISTORY_BARS);
      return { ...pair, historyKey, known, firstQuarter };
    });
    const barsByRequest = await readBars(db, requests, quarter);

    const statuses = new Map<string, Status>();
    requests.forEach((request, index) => {
      const bars = barsByRequest[index] ?? [];
      const history = request.known ?? historyOf(bars, quarter);
      histories.set(request.historyKey, history);
      const {
        reportCount = 0,
        totalCount = 0,
        baseline = quietBaselines.get(keyOf(request)) ?? 1,
      } = snapshots.byPair.get(keyOf(request)) ?? {};
      statuses.set(keyOf(request), {
        ...badgeOf(request, snapshots, now),
        reportCount,
        baseline,
        heldBack: stateFor(totalCount, baseline) !== stateFor(reportCount, baseline),
        outageCountries: (outages.get(request.targetId) ?? []).filter(
          (code) => code !== request.countryCode,
        ),
        ...activityOf(history, bars),
      });
    });
    return asked.map((pair) => statuses.get(keyOf(pair)) as Status);
  };
}

export function createStatusSources(clock: Clock): StatusSources {
  return { read: createReader(), justFiled: new JustFiled(clock) };
}
