/** The recurring jobs and their periods. */

import { MINUTE, SECOND } from '@outage/contract';
import type { Backend } from '../backend';
import type { Job } from './scheduler';

export function jobsOf({ catalog, reports, statuses, upkeep }: Backend): Job[] {
  return [
    { name: 'catalog', period: SECOND, inEveryProcess: true, run: catalog.refresh },
    { name: 'sweep', period: 5 * MINUTE, run: statuses.sweep },
    { name: 'prune-counts', period: MINUTE, run: reports.prune },
    { name: 'vacuum', period: 5 * MINUTE, run: upkeep.vacuum },
    { name: 'checkpoint', period: MINUTE, run: upkeep.checkpoint },
  ];
}
