/** Each process keeps some tables in memory, and reloads one when its revision has risen. */

import type { Db } from './tables';

type Kept = 'services' | 'picks' | 'websites' | 'counts';

export async function raiseRevision(db: Db, kept: Kept): Promise<void> {
  const column = `${kept}Revision` as const;
  await db
    .updateTable('installation')
    .set(column, (eb) => eb(column, '+', 1))
    .execute();
}
