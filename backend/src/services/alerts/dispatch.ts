/** Turns each change into a likely outage into alerts, for all users at once. */

import { HOUR, MINUTE } from '@outage/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/tables';
import type { Push } from '../../integrations/push/sender';
import { localTime } from '../accounts/localTime';
import { pairColumns, type Pair } from '../status/pairs';

export const ALERT_PAUSE = 2 * HOUR;
/** After a server has been stopped for longer, the change is no longer news. */
const STALE_AFTER = 10 * MINUTE;

/** Skipping locked rows lets several processes dispatch, and never waits on a batch of reports. */
async function takeOutages(trx: Db, now: number): Promise<Pair[]> {
  const { rows } = await sql<Pair>`
    with taken as (
      delete from outage_starts
      where ctid = any(array(select ctid from outage_starts for update skip locked))
      returning *
    )
    select target_id, country_code
    from taken join status_snapshots using (target_id, country_code)
    where state = 'likely_outage' and started_at > ${new Date(now - STALE_AFTER)}`.execute(trx);
  return rows;
}

/** The `from` clause of every user `u` who has asked for an alert about `outage`. */
function subscribers(outages: Pair[]): RawBuilder<unknown> {
  return sql`
    unnest(${pairColumns(outages)}) outage (target_id, country_code)
    join services s on s.id = outage.target_id and s.active and s.alerts_eligible
    join saved_items saved on saved.target_id = s.id and saved.alert_enabled_at is not null
    join users u on u.id = saved.user_id and u.master_alerts
      and u.country_code = outage.country_code`;
}

/** A zone that this Node release does not know is read as UTC. */
async function localTimes(trx: Db, outages: Pair[], now: number): Promise<RawBuilder<unknown>> {
  const { rows } = await sql<{ zone: string }>`
    select distinct u.time_zone as zone from ${subscribers(outages)}`.execute(trx);
  const zones = rows.map(({ zone }) => zone);
  const times = zones.map((zone) => localTime(zone, now) ?? null);
  return sql`unnest(${zones}::text[], ${times}::text[])`;
}

/** Starts the pause of every alert that it returns, so that no other process can send it too. */
export async function claimAlerts(trx: Db, now: number): Promise<Push[]> {
  const outages = await takeOutages(trx, now);
  if (outages.length === 0) return [];

  const time = sql`coalesce(zone.local_time, ${localTime('UTC', now)})`;
  const { rows } = await sql<Push>`
    with due as (
      select u.id as user_id, s.id as service_id, s.name as service_name, outage.country_code,
        array(
          select distinct push_token from sign_ins
          where user_id = u.id and push_token is not null and expires_at > ${new Date(now)}
        ) as push_tokens
      from ${subscribers(outages)}
      left join ${await localTimes(trx, outages, now)} zone (name, local_time)
        on zone.name = u.time_zone
      where case
        when u.quiet_start is null then true
        when u.quiet_start < u.quiet_end then ${time} < u.quiet_start or ${time} >= u.quiet_end
        else ${time} < u.quiet_start and ${time} >= u.quiet_end
      end
      for key share of u skip locked
    ), claimed as (
      insert into alert_pauses as pause (user_id, service_id, expires_at)
      select user_id, service_id, ${new Date(now + ALERT_PAUSE)}::timestamptz
      from due where cardinality(push_tokens) > 0 order by 1, 2
      on conflict (user_id, service_id) do update set expires_at = excluded.expires_at
      where pause.expires_at <= ${new Date(now)}
      returning user_id, service_id
    )
    select * from due join claimed using (user_id, service_id)`.execute(trx);
  return rows;
}
