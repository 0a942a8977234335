/** Where the chart library puts its plot, which it does not tell. The figures are its own. */

import type { Chart } from '@outage/contract';
import { axisFor } from '../../domain/chart';
import { formatCompact } from '../../i18n/format';

export const CHART_HEIGHT = 164;

const PADDING = { top: 18, right: 14, bottom: 34, left: 18 };
const CHARACTER_WIDTH = 0.56;

export interface Plot {
  left: number;
  top: number;
  width: number;
  height: number;
}

export function chartLayout(
  chart: Chart,
  width: number,
  labelSize: number,
): { plot: Plot; top: number } {
  const { ticks, top } = axisFor(chart);
  const characters = Math.max(...ticks.map((tick) => formatCompact(tick).length));
  const left = PADDING.left + characters * labelSize * CHARACTER_WIDTH;
  const height = CHART_HEIGHT - PADDING.top - PADDING.bottom;
  return { top, plot: { left, top: PADDING.top, width: width - left - PADDING.right, height } };
}
