import { describe, expect, test } from 'vitest';
import { MINUTE, baselineFor, stateAtAge, stateFor, textLength } from '.';

describe('the indicator', () => {
  // prettier-ignore
  const cases = {
    normal: [[0, 0], [4, 0], [5, 2], [20, 7], [299, 100]],
    elevated: [[5, 0], [19, 0], [6, 2], [25, 3], [29, 3], [999, 100]],
    likely_outage: [[20, 0], [20, 2], [25, 2], [30, 3]],
  };
  for (const [state, pairs] of Object.entries(cases)) {
    test.each(pairs)(`%i reports against a baseline of %i are ${state}`, (count, baseline) => {
      expect(stateFor(count, baseline)).toBe(state);
    });
  }

  test.each([
    [[], 1],
    [[0, 0, 0, 0, 9, 9, 9], 1],
    [[9, 9, 9], 1],
    [[0, 0, 0, 2, 2, 2, 2], 2],
    [[2, 2, 2, 2, 2, 2, 500], 2],
    [[100, 9, 30, 8, 10, 200, 7], 10],
  ])('the baseline of %j is %i', (days, baseline) => {
    expect(baselineFor(days)).toBe(baseline);
  });

  test('a state lasts 30 minutes to the millisecond', () => {
    expect(stateAtAge('elevated', 30 * MINUTE)).toBe('elevated');
    expect(stateAtAge('elevated', 30 * MINUTE + 1)).toBe('unknown');
    expect(stateAtAge('normal', NaN)).toBe('unknown');
  });
});

test.each([
  ['😀', 1],
  ['e\u0301', 1],
  ['👍🏽', 2],
  ['  two words \n', 9],
  ['   ', 0],
])('the length of %j is %i', (text, length) => {
  expect(textLength(text)).toBe(length);
});
