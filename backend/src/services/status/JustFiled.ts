/**
 * The statuses that the last batches of reports worked out for their own replies. In a storm,
 * readers get these instead of queueing for the database behind the next batch.
 */

import type { Status } from '@outage/contract';
import { LRUCache } from 'lru-cache';
import type { Clock } from '../../support/clock';
import { keyOf, quarterOf, type Pair } from './pairs';

/** With the reply cache's second on top, well within the two that a report may take to show. */
const LIFETIME = 400;

export class JustFiled {
  private readonly statuses = new LRUCache<string, Status>({ max: 1000 });

  constructor(private readonly clock: Clock) {}

  /** Only after the commit. */
  keep(pair: Pair, status: Status): void {
    this.statuses.set(keyOf(pair), status);
  }

  statusOf(pair: Pair): Status | undefined {
    const status = this.statuses.get(keyOf(pair));
    const [then, now] = [Date.parse(status?.computedAt ?? ''), this.clock.now()];
    const isFresh = now >= then && now < then + LIFETIME && quarterOf(now) === quarterOf(then);
    return isFresh ? status : undefined;
  }

  clear(): void {
    this.statuses.clear();
  }
}
