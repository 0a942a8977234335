/** Counting a target's reports in a time range, so that a curator knows what voiding would take. */

import type { ReportTally, TimeRange } from '@outage/contract';
import type { Clock } from '../../support/clock';
import type { Reports } from '../reports';
import type { VoidRange } from '../reports/voidReports';

export interface FalseReports {
  /** In every country, leaving out those already void. */
  count(targetId: string, range: TimeRange): Promise<ReportTally>;
  void(targetId: string, range: TimeRange): Promise<ReportTally>;
}

export function createFalseReports(clock: Clock, reports: Reports): FalseReports {
  const tallyBy =
    (measure: (range: VoidRange) => Promise<number>): FalseReports['count'] =>
    async (targetId, range) => {
      const from = new Date(range.from);
      // The end is exclusive, and a report of this very millisecond belongs to the past.
      const to = new Date(Math.min(Date.parse(range.to), clock.now() + 1));
      const count = await measure({ targetId, from, to });
      return { count, from: from.toISOString(), to: to.toISOString() };
    };

  return { count: tallyBy(reports.count), void: tallyBy(reports.void) };
}
