/** The reports that this device filed lately, one per entry. */

import type { Report } from '@outage/contract';
import { DAY } from '@outage/contract/rules';
import { soundItems, storedState } from './storedState';

export interface OwnReport extends Report {
  targetId: string;
  country: string;
  /** By the device's clock, where `createdAt` is by the server's. */
  filedAt: number;
}

export const useOwnReports = storedState<{ reports: OwnReport[] }>('reports', ({ reports }) => ({
  reports: soundItems(reports, ['id', 'targetId', 'createdAt']).filter(
    ({ filedAt }) => Date.now() - filedAt < DAY,
  ),
}));

export function keepOwnReport(report: OwnReport): void {
  useOwnReports.setState(({ reports }) => ({
    reports: [report, ...reports.filter(({ targetId }) => targetId !== report.targetId)],
  }));
}

export function useOwnReport(entryId: string): OwnReport | undefined {
  return useOwnReports(({ reports }) => reports.find(({ targetId }) => targetId === entryId));
}
