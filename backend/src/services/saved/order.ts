/** Saves and alert toggles are ordered by their times, so no two of one account may tie. */

import { sql, type RawBuilder } from 'kysely';

/** Now, or else just after the account's latest time in that column. Needs the user's lock. */
export function nextTime(
  column: 'created_at' | 'alert_enabled_at',
  userId: string,
  now: number,
): RawBuilder<Date> {
  return sql<Date>`(
    select greatest(${new Date(now)}::timestamptz, max(${sql.ref(column)}) + interval '1 ms')
    from saved_items where user_id = ${userId})`;
}
