/** What can be reported, and how often. */

import { MINUTE } from './time';

export const PROBLEM_TYPES = [
  'login',
  'app_crash',
  'website',
  'connection',
  'payments',
  'other',
] as const;
export type ProblemType = (typeof PROBLEM_TYPES)[number];

/** One report per target, per device or user, in this time. */
export const REPORT_PAUSE = 30 * MINUTE;
export const GUEST_REPORTS_PER_DAY = 10;
/** How many of one network's reports on a target count toward its indicator, per window. */
export const COUNTED_PER_NETWORK = 4;
