/** Builds the services of everything that needs an account. */

import type { Db } from '../../db/tables';
import type { Integrations } from '../../integrations';
import type { Clock } from '../../support/clock';
import type { KeyedHash } from '../../support/keyedHash';
import type { Logger } from '../../support/logger';
import { createAlerts, type Alerts } from '../alerts';
import type { Catalog } from '../catalog';
import { createComments, type Comments } from '../comments';
import { createBlocks, type Blocks } from '../comments/blocks';
import { createFlags, type Flags } from '../comments/flags';
import { Plans } from '../plans';
import { createSaved, type Saved } from '../saved';
import type { Statuses } from '../status';
import { createAccounts, type Accounts } from '.';
import { Attempts } from './attempts';
import { createPasswords } from './passwords';
import { createProfiles, type Profiles } from './profiles';
import { pruneExpired } from './prune';
import { createResets, type Resets } from './resets';

export interface AccountServices {
  accounts: Accounts;
  resets: Resets;
  profiles: Profiles;
  plans: Plans;
  saved: Saved;
  alerts: Alerts;
  comments: Comments;
  flags: Flags;
  blocks: Blocks;
  pruneExpired(): Promise<void>;
}

interface Needs extends Integrations {
  db: Db;
  clock: Clock;
  hash: KeyedHash;
  log: Logger;
  local: boolean;
  catalog: Catalog;
  statuses: Statuses;
}

export function composeAccountServices(given: Needs): AccountServices {
  const needs = { ...given, attempts: new Attempts(given.db, given.clock, given.hash) };
  const passwords = createPasswords();
  const plans = new Plans(needs);
  return {
    accounts: createAccounts(needs, passwords),
    resets: createResets(needs, passwords),
    profiles: createProfiles(needs),
    plans,
    saved: createSaved({ ...needs, plans }),
    alerts: createAlerts({ ...needs, plans }),
    comments: createComments(needs),
    flags: createFlags(needs),
    blocks: createBlocks(needs.db),
    pruneExpired: () => pruneExpired(needs),
  };
}
