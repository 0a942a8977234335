/** The sender that needs no vendor: alerts wait in the database for an open app to collect them. */

import { STATE_LIFETIME } from '@outage/contract';
import { sql } from 'kysely';
import { columnsOf } from '../../db/columns';
import type { Db } from '../../db/tables';
import type { Clock } from '../../support/clock';
import type { PushSender } from './sender';

export function outboxSender(db: Db, clock: Clock): PushSender {
  return {
    async send(pushes) {
      const now = clock.now();
      const column = columnsOf(pushes);
      // The join leaves out an account that is being deleted.
      await sql`
        insert into alert_outbox (user_id, service_id, country_code, id, created_at, expires_at)
        select push.*, gen_random_uuid(), ${new Date(now)}::timestamptz,
          ${new Date(now + STATE_LIFETIME)}::timestamptz
        from unnest(${column('userId')}::uuid[], ${column('serviceId')}::uuid[],
          ${column('countryCode')}::text[]) push (user_id, service_id, country_code)
        join users on users.id = push.user_id
        for key share of users skip locked`.execute(db);
    },
  };
}
