/** Recomputes every snapshot, so that a state falls again once its reports leave the window. */

import type { Database } from '../../db/connect';
import { chunksOf } from '../../support/chunks';
import type { Clock } from '../../support/clock';
import { firstMinuteOfHour } from './pairs';
import { refreshSnapshots } from './snapshots';

/** Reports and reads take their turn between two chunks. */
const CHUNK = 250;

export async function sweep(db: Database, clock: Clock): Promise<void> {
  const pairs = await db
    .selectFrom('reportCounts')
    .select(['targetId', 'countryCode'])
    .where('minute', '>=', firstMinuteOfHour(clock.now()))
    .union(db.selectFrom('statusSnapshots').select(['targetId', 'countryCode']))
    .orderBy('targetId')
    .orderBy('countryCode')
    .execute();
  for (const chunk of chunksOf(pairs, CHUNK)) {
    await db.pipeline('reports', (line) => refreshSnapshots(line, chunk, clock.now()));
  }
  await db
    .updateTable('installation')
    .set({ lastSweepAt: new Date(clock.now()) })
    .execute();
}
