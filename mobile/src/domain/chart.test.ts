import type { Chart } from '@outage/contract';
import { CHART_BARS } from '@outage/contract/rules';
import { axisFor, earlierSpike } from './chart';

function chartWith(spikes: Record<number, number>, usual = 0): Chart {
  return {
    start: '2027-01-05T12:00:00Z',
    counts: Array.from({ length: CHART_BARS }, (_, bar) => spikes[bar] ?? 0),
    usual: Array(CHART_BARS).fill(usual),
    unusual: Object.keys(spikes).map((bar) => ({ bar: Number(bar), state: 'elevated' })),
  };
}

test.each([
  [0, 0, 6],
  [1, 0, 6],
  [7, 0, 10],
  [3, 41, 60],
  [1_000_001, 0, 2_000_000],
])('a peak of %i beside a usual %i gets an axis to %i', (peak, usual, top) => {
  expect(axisFor(chartWith({ 10: peak }, usual)).top).toBe(top);
});

test.each([
  ['the tallest of several', { 10: 9, 40: 30, 60: 12 }, false, 40],
  ['one that has only just ended', { 94: 30 }, false, 94],
  ['none in the trouble going on now', { 92: 9, 93: 90, 94: 30 }, true, undefined],
  ['one before the trouble going on now', { 20: 8, 93: 90, 94: 30, 95: 9 }, true, 20],
])('the earlier spike is %s', (_, spikes, troubleNow, bar) => {
  expect(earlierSpike(chartWith(spikes), troubleNow)).toBe(bar);
});
