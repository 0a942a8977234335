/** An account's own details and preferences. */

import type { Profile, ProfileChange } from '@outage/contract';
import type { Db } from '../../db/tables';
import { Refusal } from '../../support/errors';
import { localTime } from './localTime';
import type { AccountNeeds } from './needs';
import { asUser, notSignedIn, type User } from './users';

export interface Profiles {
  of(user: User): Promise<Profile>;
  change(user: User, change: ProfileChange): Promise<Profile>;
}

async function readProfile(db: Db, userId: string): Promise<Profile> {
  return db
    .selectFrom('users')
    .select(['id', 'email', 'handle', 'curator', 'countryCode', 'theme'])
    .select(['masterAlerts', 'quietStart', 'quietEnd', 'timeZone'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(notSignedIn);
}

function faultOf({ quietStart, quietEnd, timeZone }: ProfileChange, now: number): string | null {
  if (timeZone !== undefined && !localTime(timeZone, now)) {
    return 'timeZone: must be an IANA zone, such as Europe/Berlin';
  }
  const isPair = quietStart && quietEnd ? quietStart !== quietEnd : quietStart === quietEnd;
  return isPair ? null : 'quietStart, quietEnd: must be two different times, or both null';
}

export function createProfiles({ db, clock }: AccountNeeds): Profiles {
  return {
    of: (user) => readProfile(db, user.id),

    async change({ id, tokenHash }, { pushToken, ...preferences }) {
      const fault = faultOf(preferences, clock.now());
      if (fault) throw new Refusal('invalid_request', fault);
      return asUser(db, id, async (trx) => {
        if (Object.keys(preferences).length > 0) {
          await trx.updateTable('users').set(preferences).where('id', '=', id).execute();
        }
        if (pushToken !== undefined) {
          await trx
            .updateTable('signIns')
            .set({ pushToken })
            .where('tokenHash', '=', tokenHash)
            .execute();
        }
        return readProfile(trx, id);
      });
    },
  };
}
