/** What the scheduler needs from the database. */

import { sql } from 'kysely';
import type { Db } from '../db/tables';
import { checkpoint, vacuum } from '../db/upkeep';
import type { Clock } from '../support/clock';

export interface Upkeep {
  /** True for exactly one caller in each period, across all backend processes. */
  claimJob(name: string, period: number): Promise<boolean>;
  checkpoint(): Promise<void>;
  vacuum(): Promise<void>;
}

export function createUpkeep(db: Db, clock: Clock): Upkeep {
  return {
    async claimJob(name, period) {
      const now = clock.now();
      // A lease more than two periods off was taken before the clock was set back.
      const { rows } = await sql`
        insert into job_leases as lease values (${name}, ${new Date(now + period)})
        on conflict (name) do update set due_at = excluded.due_at
        where lease.due_at <= ${new Date(now)} or lease.due_at > ${new Date(now + 2 * period)}
        returning 1`.execute(db);
      return rows.length > 0;
    },
    checkpoint: () => checkpoint(db),
    vacuum: () => vacuum(db),
  };
}
