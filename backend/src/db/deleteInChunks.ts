/** Deletes in short statements that wait for no lock, so that requests take their turns between. */

import { sql, type RawBuilder } from 'kysely';
import type { Db } from './tables';

const CHUNK = 5000;

/** A row that is in use is left for the next time. */
export async function deleteInChunks(
  db: Db,
  tableName: string,
  condition: RawBuilder<unknown>,
): Promise<void> {
  const table = sql.table(tableName);
  const chunk = sql`
    delete from ${table} where ctid = any(array(
      select ctid from ${table} where ${condition} limit ${CHUNK} for update skip locked
    ))`;
  for (let deleted = CHUNK; deleted === CHUNK;) {
    deleted = Number((await chunk.execute(db)).numAffectedRows);
  }
}
