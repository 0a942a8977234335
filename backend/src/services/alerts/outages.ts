/** The changes into a likely outage that the status code has left for alert dispatch. */

import { MINUTE } from '@outage/contract';
import { sql } from 'kysely';
import { columnsOf } from '../../db/columns';
import type { Db } from '../../db/tables';

/** One service's changes. */
export interface Outage {
  serviceId: string;
  serviceName: string;
  countryCodes: string[];
}

/** After a server has been stopped for longer, the change is no longer news. */
const STALE_AFTER = 10 * MINUTE;

/**
 * Hands over each change that is fresh, still holds and allows alerts. A change is removed only
 * afterwards, so a run that is cut short is repeated, and the pauses keep it from sending twice.
 */
export async function consumeOutages(
  db: Db,
  now: number,
  handle: (outage: Outage) => Promise<void>,
): Promise<void> {
  const starts = await db.selectFrom('outageStarts').selectAll().execute();
  if (starts.length === 0) return;
  const column = columnsOf(starts);
  const seen = sql`(target_id, country_code, started_at) in (
    select * from unnest(${column('targetId')}::uuid[], ${column('countryCode')}::text[],
      ${column('startedAt')}::timestamptz[]))`;

  const { rows: outages } = await sql<Outage>`
    select s.id as service_id, s.name as service_name, array_agg(country_code) as country_codes
    from outage_starts
    join status_snapshots using (target_id, country_code)
    join services s on s.id = target_id and s.active and s.alerts_eligible
    where ${seen} and state = 'likely_outage' and started_at > ${new Date(now - STALE_AFTER)}
    group by s.id`.execute(db);
  for (const outage of outages) await handle(outage);

  // Skipping locked rows keeps this from waiting on a batch of reports.
  await sql`
    delete from outage_starts where ctid = any(array(
      select ctid from outage_starts where ${seen} for update skip locked))`.execute(db);
}
