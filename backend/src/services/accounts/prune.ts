/** Forgets tokens, attempts, pauses and waiting alerts once they have expired. */

import { sql } from 'kysely';
import type { AccountNeeds } from './needs';

const EXPIRING = ['sign_ins', 'reset_links', 'attempts', 'alert_pauses', 'alert_outbox'];
const CHUNK = 5000;

export async function pruneExpired({ db, clock }: AccountNeeds): Promise<void> {
  const now = new Date(clock.now());
  for (const table of EXPIRING.map((name) => sql.table(name))) {
    const chunk = sql`
      delete from ${table} where ctid = any(array(
        select ctid from ${table} where expires_at <= ${now} limit ${CHUNK} for update skip locked
      ))`;
    for (let deleted = CHUNK; deleted === CHUNK;) {
      deleted = Number((await chunk.execute(db)).numAffectedRows);
    }
  }
}
