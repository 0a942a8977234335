/**
 * Device ids can be invented and honest phones share addresses. So every report is accepted, but
 * only a few for each network and target count toward the indicator.
 */

import { COUNTED_PER_NETWORK } from '@outage/contract';
import { sql } from 'kysely';
import type { Db } from '../../db/tables';
import { firstMinuteOfWindow, minuteOf } from '../status/pairs';

/**
 * Says for each report whether it counts, and records those that do. A null hash is a local client,
 * which has no limit.
 */
export async function claimWeight(
  trx: Db,
  hashes: (string | null)[],
  now: number,
): Promise<boolean[]> {
  const limited = hashes.filter((hash) => hash !== null);
  if (limited.length === 0) return hashes.map(() => true);

  const { rows } = await sql<{ hash: string; used: number }>`
    select network_target_hash as hash, count(*)::int as used from network_reports
    where network_target_hash = any(${limited}::text[]) and minute >= ${firstMinuteOfWindow(now)}
    group by 1`.execute(trx);
  const used = new Map(rows.map((row) => [row.hash, row.used]));
  const counted = hashes.map((hash) => {
    if (hash === null) return true;
    const before = used.get(hash) ?? 0;
    used.set(hash, before + 1);
    return before < COUNTED_PER_NETWORK;
  });

  const claimed = hashes.filter((hash, index) => hash !== null && counted[index]);
  await sql`
    insert into network_reports (minute, network_target_hash)
    select ${minuteOf(now)}, unnest(${claimed}::text[])`.execute(trx);
  return counted;
}
