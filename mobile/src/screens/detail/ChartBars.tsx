/** Draws the 96 bars, unusual ones in their state's colour, under the dashed usual line. */

import type { Chart } from '@outage/contract';
import { CHART_BARS } from '@outage/contract/rules';
import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from 'react-native-chart-kit/v2';
import { Polyline, Rect } from 'react-native-svg';
import { STATE_LOOKS } from '../../components/StateBadge';
import { barStart, CURRENT_BAR, tallestBar } from '../../domain/chart';
import { formatCompact, formatHour, formatMoment } from '../../i18n/format';
import { fontFamily, useTheme } from '../../theme';
import { CHART_HEIGHT, chartLayout } from './chartLayout';

/** One report stays visible beside a million. */
const SHORTEST_BAR = 2;
/** A time label this close to either end would be cut off. */
const EDGE_BARS = 4;

function summaryOf(chart: Chart, t: TFunction): string {
  const count = chart.counts.reduce((sum, reports) => sum + reports, 0);
  if (count === 0) return t('chart.summaryEmpty');
  const busiest = tallestBar(chart, [...chart.counts.keys()]) ?? CURRENT_BAR;
  const time = formatMoment(barStart(chart, busiest));
  return t('chart.summary', { count, time, peak: chart.counts[busiest] ?? 0 });
}

function timeLabel(chart: Chart, bar: number): string {
  const start = new Date(barStart(chart, bar));
  const onTheMark = start.getHours() % 6 === 0 && start.getMinutes() === 0;
  const fits = bar >= EDGE_BARS && bar <= CURRENT_BAR - EDGE_BARS;
  return onTheMark && fits ? formatHour(start.getTime()) : '';
}

interface Props {
  chart: Chart;
  width: number;
  labelSize: number;
}

export const ChartBars = memo(function ChartBars({ chart, width, labelSize }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { plot, top } = chartLayout(chart, width, labelSize);
  const tones = new Map(chart.unusual.map(({ bar, state }) => [bar, STATE_LOOKS[state].tone]));
  const usualLine = chart.usual.map((count, bar) => {
    const x = plot.left + (plot.width * (bar + 0.5)) / CHART_BARS;
    return `${x},${plot.top + plot.height * (1 - count / top)}`;
  });

  return (
    <BarChart
      data={chart.counts.map((count, bar) => ({ bar, count }))}
      xKey="bar"
      yKey="count"
      width={width}
      height={CHART_HEIGHT}
      yDomain={[0, top]}
      yTickCount={2}
      barWidthRatio={0.85}
      labelStrategy="show"
      formatXLabel={(bar) => timeLabel(chart, Number(bar))}
      formatYLabel={formatCompact}
      accessibilityLabel={summaryOf(chart, t)}
      theme={{
        background: colors.panel,
        plotBackground: colors.panel,
        grid: colors.line,
        mutedText: colors.quietInk,
        typography: { fontFamily: fontFamily('mono'), axisLabelSize: labelSize },
      }}
      renderBar={({ bar: { dataIndex, value, x, width: barWidth, height, baselineY } }) => {
        const drawn = Math.max(height, SHORTEST_BAR);
        const tone = tones.get(dataIndex) ?? (dataIndex === CURRENT_BAR ? 'ink' : 'bar');
        return (
          <>
            {value > 0 && (
              <Rect
                x={x}
                y={baselineY - drawn}
                width={barWidth}
                height={drawn}
                fill={colors[tone]}
              />
            )}
            {dataIndex === CURRENT_BAR && (
              <Polyline
                points={usualLine.join(' ')}
                fill="none"
                stroke={colors.accent}
                strokeDasharray="3 3"
              />
            )}
          </>
        );
      }}
    />
  );
});
