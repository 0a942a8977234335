/** Outage alerts: who wants them, sending them, and handing them to an open app. */

import type { Alert, AlertPref } from '@outage/contract';
import type { PushSender } from '../../integrations/push/sender';
import { Refusal } from '../../support/errors';
import type { AccountNeeds } from '../accounts/needs';
import { asUser, type User } from '../accounts/users';
import type { Catalog } from '../catalog';
import type { Plans } from '../plans';
import { nextTime } from '../saved/order';
import { claimAlerts } from './dispatch';
import { consumeOutages } from './outages';
import { readToggles, writeToggles } from './toggles';

export interface Alerts {
  toggles(user: User): Promise<AlertPref[]>;
  setToggle(user: User, toggle: AlertPref): Promise<void>;
  /** Takes the user's waiting alerts from the outbox, oldest first. */
  collect(user: User): Promise<Alert[]>;
  dispatch(): Promise<void>;
}

interface Needs extends AccountNeeds {
  catalog: Catalog;
  plans: Plans;
  push: PushSender;
}

export function createAlerts({ db, clock, catalog, plans, push }: Needs): Alerts {
  async function switchOn(userId: string, serviceId: string): Promise<void> {
    if (!(await catalog.entry(serviceId)).alertsEligible) {
      throw new Refusal('forbidden', 'Alerts are not available for this entry.');
    }
    await asUser(db, userId, async (trx) => {
      const toggles = await readToggles(trx, userId);
      const toggle = toggles.find((each) => each.serviceId === serviceId);
      if (!toggle) throw new Refusal('conflict', 'Save this service first.');
      if (toggle.enabled) return;
      const { limits } = await plans.stored(trx, userId);
      if (toggles.filter((each) => each.enabled).length >= limits.maxAlerts) {
        throw new Refusal('plan_limit', 'Your plan allows no more alerts.');
      }
      const enabledAt = nextTime('alert_enabled_at', userId, clock.now());
      await writeToggles(trx, userId, [serviceId], enabledAt);
    });
  }

  return {
    toggles: (user) => readToggles(db, user.id),

    setToggle: (user, { serviceId, enabled }) =>
      enabled ? switchOn(user.id, serviceId) : writeToggles(db, user.id, [serviceId], null),

    async collect(user) {
      const rows = await db
        .with('taken', (query) =>
          query.deleteFrom('alertOutbox').where('userId', '=', user.id).returningAll(),
        )
        .selectFrom('taken')
        .innerJoin('services', 'services.id', 'taken.serviceId')
        .select(['taken.id', 'serviceId', 'slug', 'name', 'countryCode', 'createdAt'])
        .where('expiresAt', '>', new Date(clock.now()))
        .orderBy('createdAt')
        .execute();
      return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
    },

    dispatch: () =>
      consumeOutages(db, clock.now(), async (outage) => {
        for await (const pushes of claimAlerts(db, clock, outage)) await push.send(pushes);
      }),
  };
}
