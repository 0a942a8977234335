/** Who may report what, judged from the last day's reports of a batch's devices and users. */

import { DAY, GUEST_REPORTS_PER_DAY, REPORT_PAUSE } from '@outage/contract';
import type { Db } from '../../db/tables';
import { Refusal } from '../../support/errors';
import type { ReportRecord } from './records';

type Reporter = Pick<ReportRecord, 'targetId' | 'deviceHash' | 'userId' | 'idempotencyKey'>;

const THROTTLED = 'You already reported this recently';

export class Throttle {
  /** By device hash and by user id, which never look alike. */
  private readonly earlier = new Map<string | null, ReportRecord[]>();

  private constructor(private readonly now: number) {}

  static async load(trx: Db, reporters: Reporter[], now: number): Promise<Throttle> {
    const throttle = new Throttle(now);
    for (const column of ['deviceHash', 'userId'] as const) {
      const keys = reporters.flatMap((reporter) => reporter[column] ?? []);
      if (keys.length === 0) continue;
      const rows = await trx
        .selectFrom('reports')
        .selectAll()
        .where((eb) => eb(column, '=', eb.fn.any(eb.val(keys))))
        .where('createdAt', '>', new Date(now - DAY))
        .execute();
      for (const row of rows) {
        throttle.file(row[column], { ...row, createdAt: row.createdAt.toISOString() });
      }
    }
    return throttle;
  }

  private file(key: string | null, record: ReportRecord): void {
    if (key === null) return;
    const records = this.earlier.get(key);
    if (records) records.push(record);
    else this.earlier.set(key, [record]);
  }

  /** Makes an accepted report bind the rest of its own batch. */
  remember(record: ReportRecord): void {
    this.file(record.deviceHash, record);
    this.file(record.userId, record);
  }

  /** The report that an earlier try at the same draft has stored. */
  firstTry({ deviceHash, targetId, idempotencyKey }: Reporter): ReportRecord | undefined {
    if (idempotencyKey === null) return undefined;
    return this.earlier
      .get(deviceHash)
      ?.find((record) => record.idempotencyKey === idempotencyKey && record.targetId === targetId);
  }

  refusal({ deviceHash, userId, targetId }: Reporter): Refusal | undefined {
    const byDevice = this.earlier.get(deviceHash) ?? [];
    const onTarget = [...byDevice, ...(this.earlier.get(userId) ?? [])].filter(
      (record) => record.targetId === targetId,
    );
    const pause = this.waitUntilFewerThan(1, onTarget, REPORT_PAUSE);
    const asGuest = userId === null ? byDevice.filter((record) => record.userId === null) : [];
    const cap = this.waitUntilFewerThan(GUEST_REPORTS_PER_DAY, asGuest, DAY);

    if (cap > 0) {
      const reason = `${THROTTLED}. A guest may file ${GUEST_REPORTS_PER_DAY} reports a day.`;
      return new Refusal('daily_limit', reason, Math.max(cap, pause));
    }
    return pause > 0 ? new Refusal('already_reported', THROTTLED, pause) : undefined;
  }

  /** How long until fewer than `limit` of the records are younger than `period`. */
  private waitUntilFewerThan(limit: number, records: ReportRecord[], period: number): number {
    const newestFirst = records.map((record) => Date.parse(record.createdAt)).sort((a, b) => b - a);
    return (newestFirst[limit - 1] ?? -Infinity) + period - this.now;
  }
}
