/** A guide's picks are active services of distinct categories, also after those services change. */

import type { Category } from '@outage/contract';
import { exclusively } from '../../db/locks';
import { raiseRevision } from '../../db/revisions';
import type { Db } from '../../db/tables';
import type { CatalogTables } from '../../db/tables/catalog';

type StalePick = CatalogTables['guidePicks'] & { active: boolean };

/** The countries in which this service is picked beside another of that category. */
export async function guidesThatClash(db: Db, id: string, category: Category): Promise<string[]> {
  const rows = await db
    .selectFrom('guidePicks as own')
    .innerJoin('guidePicks as other', 'other.countryCode', 'own.countryCode')
    .select('own.countryCode')
    .where('own.serviceId', '=', id)
    .where('other.serviceId', '!=', id)
    .where('other.category', '=', category)
    .orderBy('own.countryCode')
    .execute();
  return rows.map(({ countryCode }) => countryCode);
}

/** Each comes with its service's present category. */
function stalePicks(db: Db): Promise<StalePick[]> {
  return db
    .selectFrom('guidePicks')
    .innerJoin('services', 'services.id', 'serviceId')
    .select(['countryCode', 'guidePicks.position', 'serviceId', 'services.category', 'active'])
    .where((eb) =>
      eb('active', '=', false).or('services.category', '!=', eb.ref('guidePicks.category')),
    )
    .orderBy('guidePicks.position')
    .execute();
}

/** Drops the picks that have become inactive, or have moved into another pick's category. */
export async function settlePicks(db: Db): Promise<void> {
  if ((await stalePicks(db)).length === 0) return;
  await exclusively(db, 'catalog', async (trx) => {
    const stale = await stalePicks(trx);
    // All go before any returns, so that two picks can trade categories.
    for (const { countryCode, position } of stale) {
      await trx
        .deleteFrom('guidePicks')
        .where((eb) => eb.and({ countryCode, position }))
        .execute();
    }
    for (const { active, ...pick } of stale) {
      if (!active) continue;
      await trx
        .insertInto('guidePicks')
        .values(pick)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    await raiseRevision(trx, 'picks');
  });
}
