/** What every service behind a sign-in is built from. */

import type { Db } from '../../db/tables';
import type { Clock } from '../../support/clock';
import type { Attempts } from './attempts';

export interface AccountNeeds {
  db: Db;
  clock: Clock;
  attempts: Attempts;
}
