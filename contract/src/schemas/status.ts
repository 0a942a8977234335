/** One target's status in one country. */

import { z } from 'zod';
import { CHART_BARS, PROBLEM_TYPES } from '../rules';
import { timestamp } from './common';
import { badge } from './entries';

const bars = z.array(z.int()).length(CHART_BARS);

export const chart = z.object({
  start: timestamp.describe('The start of the first 15-minute bar; the last is the current one'),
  counts: bars,
  usual: bars.describe('The median of each bar over the 7 days before it'),
  unusual: z
    .array(z.object({ bar: z.int(), state: z.enum(['elevated', 'likely_outage']) }))
    .describe('The bars that met an indicator threshold, oldest first'),
});
export type Chart = z.infer<typeof chart>;

export const status = badge.extend({
  reportCount: z.int().describe('Counted reports in the 15 minutes before computedAt'),
  baseline: z.number().describe('The usual count for that window, at least 1'),
  heldBack: z
    .boolean()
    .describe('The state would be worse, but many reports came from one network'),
  mainProblem: z.enum(PROBLEM_TYPES).nullable().describe('The most reported in the last two bars'),
  outageCountries: z.array(z.string()).describe('Other countries with a likely outage'),
  chart,
  problems: z.record(z.enum(PROBLEM_TYPES), z.int()).describe('The 24-hour count per type'),
});
export type Status = z.infer<typeof status>;
