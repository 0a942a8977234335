/** The per-service alert toggles. Each is a column of its save, and counts while it can fire. */

import type { AlertPref } from '@outage/contract';
import type { RawBuilder } from 'kysely';
import type { Db } from '../../db/tables';

/** One for each saved service that allows alerts; those that are on come first, oldest first. */
export async function readToggles(db: Db, userId: string): Promise<AlertPref[]> {
  const rows = await db
    .selectFrom('savedItems')
    .innerJoin('services', 'services.id', 'savedItems.targetId')
    .select(['targetId', 'alertEnabledAt'])
    .where((eb) => eb.and({ userId, active: true, alertsEligible: true }))
    .orderBy('alertEnabledAt')
    .orderBy('createdAt')
    .execute();
  return rows.map((row) => ({ serviceId: row.targetId, enabled: row.alertEnabledAt !== null }));
}

export async function writeToggles(
  db: Db,
  userId: string,
  serviceIds: string[],
  alertEnabledAt: RawBuilder<Date> | null,
): Promise<void> {
  await db
    .updateTable('savedItems')
    .set({ alertEnabledAt })
    .where('userId', '=', userId)
    .where('targetId', 'in', serviceIds)
    .execute();
}

/** Switches off the newest toggles until `cap` are left. Needs the user's lock. */
export async function switchOffBeyond(trx: Db, userId: string, cap: number): Promise<void> {
  const enabled = (await readToggles(trx, userId)).filter((toggle) => toggle.enabled);
  const surplus = enabled.slice(cap).map((toggle) => toggle.serviceId);
  if (surplus.length > 0) await writeToggles(trx, userId, surplus, null);
}
