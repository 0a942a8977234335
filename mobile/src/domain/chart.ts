/** The arithmetic behind the 24-hour chart. */

import type { Chart } from '@outage/contract';
import { CHART_BARS, MINUTE, WINDOW_MINUTES } from '@outage/contract/rules';

export const CURRENT_BAR = CHART_BARS - 1;

export function barStart(chart: Chart, bar: number): number {
  return Date.parse(chart.start) + bar * WINDOW_MINUTES * MINUTE;
}

/** The ticks that the chart library draws for these tops, when it is asked for two steps. */
const AXES = [
  [0, 2, 4, 6],
  [0, 5, 10],
  [0, 10, 20],
  [0, 20, 40],
];

/** Whole-number ticks from zero to the first round number that holds every bar. */
export function axisFor(chart: Chart): { ticks: number[]; top: number } {
  const highest = Math.max(...chart.counts, ...chart.usual);
  for (let scale = 1; ; scale *= 10) {
    for (const axis of AXES) {
      const top = Math.max(...axis) * scale;
      if (top >= highest) return { ticks: axis.map((tick) => tick * scale), top };
    }
  }
}

/** The tallest of `bars`, and the latest of equals. */
export function tallestBar(chart: Chart, bars: number[]): number | undefined {
  const count = (bar: number): number => chart.counts[bar] ?? 0;
  return [...bars].sort((a, b) => count(b) - count(a) || b - a)[0];
}

/** The worst unusual bar that is not part of the trouble going on now. */
export function earlierSpike(chart: Chart, troubleNow: boolean): number | undefined {
  const unusual = chart.unusual.map(({ bar }) => bar);
  // The current bar may have only just begun, so trouble need not show in it yet.
  let troubleStart = troubleNow ? CURRENT_BAR - 1 : CURRENT_BAR;
  while (troubleNow && unusual.includes(troubleStart - 1)) troubleStart -= 1;
  return tallestBar(
    chart,
    unusual.filter((bar) => bar < troubleStart),
  );
}
