/** Indicators, charts and Trending. */

import type { Badge, Status } from '@outage/contract';
import type { Database } from '../../db/connect';
import { withCommit } from '../../db/pipeline';
import { batched } from '../../support/batcher';
import type { Clock } from '../../support/clock';
import { badgeOf, readSnapshots } from './badges';
import type { Pair } from './pairs';
import type { StatusSources } from './statusReader';
import { sweep } from './sweep';
import { readTrending, type Trend } from './trending';

export interface Statuses {
  of(pair: Pair): Promise<Status>;
  /** Makes list rows of entries. Without a country there is no state to tell. */
  withBadges<Item extends { id: string }>(
    items: Item[],
    countryCode: string | undefined,
  ): Promise<(Item & Badge)[]>;
  trending(countryCode: string): Promise<Trend[]>;
  sweep(): Promise<void>;
}

export function createStatuses(db: Database, clock: Clock, sources: StatusSources): Statuses {
  const read = batched({
    run: (pairs: Pair[]) =>
      db.pipeline(null, async (line) => {
        const snapshots = await readSnapshots(line, pairs, { withOutages: true });
        return withCommit(line, sources.read(line, pairs, snapshots, clock.now()));
      }),
    batchLimit: 50,
    queueLimit: 2000,
  });

  return {
    of: async (pair) => sources.justFiled.statusOf(pair) ?? read(pair),

    async withBadges(items, countryCode) {
      const now = clock.now();
      if (!countryCode || items.length === 0) {
        const computedAt = new Date(now).toISOString();
        return items.map((item) => ({ ...item, state: 'unknown', computedAt }));
      }
      const pairOf = ({ id }: { id: string }): Pair => ({ targetId: id, countryCode });
      const snapshots = await db.pipeline(null, (line) =>
        withCommit(line, readSnapshots(line, items.map(pairOf), { withOutages: false })),
      );
      return items.map((item) => ({ ...item, ...badgeOf(pairOf(item), snapshots, now) }));
    },

    trending: (countryCode) => readTrending(db, countryCode),
    sweep: () => sweep(db, clock),
  };
}
