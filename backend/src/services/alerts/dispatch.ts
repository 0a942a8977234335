/** Finds who is due an alert for an outage, a page of users to a statement. */

import { HOUR } from '@outage/contract';
import { sql } from 'kysely';
import type { Db } from '../../db/tables';
import type { Push } from '../../integrations/push/sender';
import type { Clock } from '../../support/clock';
import { localTime } from '../accounts/localTime';
import type { Outage } from './outages';

interface Subscriber {
  userId: string;
  timeZone: string;
}

const ALERT_PAUSE = 2 * HOUR;
/** Reports and reads take their turn between two pages. */
export const SUBSCRIBER_PAGE = 500;

function subscribersAfter(db: Db, serviceId: string, after?: string): Promise<Subscriber[]> {
  const page = db
    .selectFrom('savedItems')
    .select((eb) => [
      'userId',
      eb
        .selectFrom('users')
        .select('timeZone')
        .whereRef('id', '=', 'userId')
        .$asScalar()
        .$notNull()
        .as('timeZone'),
    ])
    .where('targetId', '=', serviceId)
    .where('alertEnabledAt', 'is not', null)
    .orderBy('userId')
    .limit(SUBSCRIBER_PAGE);
  return (after ? page.where('userId', '>', after) : page).execute();
}

/** Starts the pause of every alert that it returns, so that no other process can send it too. */
async function claim(db: Db, outage: Outage, page: Subscriber[], now: number): Promise<Push[]> {
  const { serviceId, serviceName, countryCodes } = outage;
  const zones = [...new Set(page.map((user) => user.timeZone))];
  const times = JSON.stringify(
    Object.fromEntries(zones.map((zone) => [zone, localTime(zone, now)])),
  );
  // A zone that this Node release does not know is read as UTC.
  const time = sql`coalesce(${times}::jsonb ->> time_zone, ${localTime('UTC', now)})`;
  const devices = sql`sign_ins where push_token is not null and expires_at > ${new Date(now)}`;

  const { rows } = await sql<Omit<Push, 'serviceId' | 'serviceName'>>`
    insert into alert_pauses as pause (user_id, service_id, expires_at)
    select id, ${serviceId}::uuid, ${new Date(now + ALERT_PAUSE)}::timestamptz from users
    where id = any(${page.map((user) => user.userId)}::uuid[])
      and master_alerts and country_code = any(${countryCodes}::text[])
      and (select count(*) from ${devices} and user_id = users.id) > 0
      and case
        when quiet_start is null then true
        when quiet_start < quiet_end then ${time} < quiet_start or ${time} >= quiet_end
        else ${time} < quiet_start and ${time} >= quiet_end
      end
    order by id
    for key share skip locked
    on conflict (user_id, service_id) do update set expires_at = excluded.expires_at
    where pause.expires_at <= ${new Date(now)}
    returning user_id,
      (select country_code from users where id = pause.user_id),
      array(select distinct push_token from ${devices} and user_id = pause.user_id) as push_tokens
  `.execute(db);
  return rows.map((row) => ({ ...row, serviceId, serviceName }));
}

export async function* claimAlerts(db: Db, clock: Clock, outage: Outage): AsyncGenerator<Push[]> {
  let page = await subscribersAfter(db, outage.serviceId);
  while (page.length > 0) {
    const pushes = await claim(db, outage, page, clock.now());
    if (pushes.length > 0) yield pushes;
    page = await subscribersAfter(db, outage.serviceId, page.at(-1)?.userId);
  }
}
