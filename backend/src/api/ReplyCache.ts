/**
 * Keeps each public reply for a second as finished bytes, with one fill at a time. However large the
 * crowd on one address, the database is asked once a second.
 */

import type { IncomingHttpHeaders, OutgoingHttpHeaders } from 'node:http';
import { SECOND } from '@outage/contract';
import { LRUCache } from 'lru-cache';
import type { Clock } from '../support/clock';
import { choose, store, type Answer, type Stored } from './storedReply';

const SIZE_LIMIT = 32 * 1024 * 1024;
/** Reads a second, above which refilling the cache after each write would cost too much. */
const CROWD = 200;

export class ReplyCache {
  private readonly replies = new LRUCache<string, Stored>({
    maxSize: SIZE_LIMIT,
    // The headers and the bookkeeping take about 2 kB.
    sizeCalculation: ({ plain }, url) => url.length + (plain.body?.length ?? 0) + 2048,
  });
  private readonly fills = new Map<string, Promise<Stored>>();
  private reads = { second: 0, count: 0, before: 0 };

  constructor(
    private readonly clock: Clock,
    private readonly commonHeaders: () => OutgoingHttpHeaders,
  ) {}

  /** The stored answer, if it is fresh. */
  replay(url: string, request: IncomingHttpHeaders): Answer | undefined {
    const stored = this.replies.get(url);
    const now = this.clock.now();
    if (!stored || now < stored.filledAt || now >= stored.filledAt + SECOND) return undefined;
    this.countReads(now, 1);
    return choose(stored, request);
  }

  async answer(
    url: string,
    request: IncomingHttpHeaders,
    produce: () => Promise<object>,
  ): Promise<Answer> {
    const fresh = this.replay(url, request);
    if (fresh) return fresh;
    this.countReads(this.clock.now(), 1);
    return choose(await (this.fills.get(url) ?? this.fill(url, produce)), request);
  }

  /** On a quiet server people see their own change at once. In a crowd, within the second. */
  afterWrite(): void {
    if (this.countReads(this.clock.now(), 0) > CROWD) return;
    if (this.replies.size > 0) this.replies.clear();
    this.fills.clear();
  }

  private async fill(url: string, produce: () => Promise<object>): Promise<Stored> {
    const filling = produce().then((value) => store(value, this.clock.now(), this.commonHeaders()));
    this.fills.set(url, filling);
    const isLatest = (): boolean => this.fills.get(url) === filling;
    try {
      const stored = await filling;
      if (isLatest()) this.replies.set(url, stored);
      return stored;
    } finally {
      if (isLatest()) this.fills.delete(url);
    }
  }

  /** Returns the reads of this second or the last, whichever had more. */
  private countReads(now: number, added: number): number {
    const second = Math.floor(now / SECOND);
    if (second !== this.reads.second) {
      const before = second === this.reads.second + 1 ? this.reads.count : 0;
      this.reads = { second, count: 0, before };
    }
    this.reads.count += added;
    return Math.max(this.reads.count, this.reads.before);
  }
}
