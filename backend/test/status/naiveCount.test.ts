import { DAY, MINUTE, PROBLEM_TYPES, stateFor } from '@outage/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sharedServer, startAfresh } from '../support/sharedServer';

const server = sharedServer();
const QUARTER = 15 * MINUTE;

/** Bursts near the same time of day, where windows and bars begin and end, and anywhere else. */
const burst = fc.record({
  age: fc.oneof(
    {
      weight: 5,
      arbitrary: fc
        .tuple(fc.nat(8), fc.integer({ min: -2 * MINUTE, max: 18 * MINUTE }))
        .map(([days, rest]) => Math.abs(days * DAY + rest)),
    },
    fc.nat(9 * DAY),
  ),
  count: fc.oneof(fc.integer({ min: 1, max: 3 }), fc.integer({ min: 1, max: 22 })),
  problemType: fc.constantFrom(...PROBLEM_TYPES),
  countryCode: fc.constantFrom('DE', 'DE', 'DE', 'FR'),
});

test('the indicator and the chart agree with a naive count of the raw reports', async () => {
  const target = await server.api.idOf('netflix');
  const statesSeen = new Set();
  const property = fc.asyncProperty(
    fc.nat(DAY),
    fc.array(burst, { minLength: 10, maxLength: 30 }),
    async (timeOfDay, bursts) => {
      server.clock.advance(10 * DAY);
      const now = (await startAfresh(server)) + timeOfDay;
      for (const { age, count, ...fields } of bursts.toSorted((a, b) => b.age - a.age)) {
        server.clock.set(now - age);
        await server.api.reportMany(target, count, fields);
      }
      server.clock.set(now);
      await server.backend.statuses.sweep();

      const between = (from: number, to: number, type?: string) =>
        bursts
          .filter((each) => each.countryCode === 'DE' && (!type || each.problemType === type))
          .filter(({ age }) => now - age >= from && now - age < to)
          .reduce((sum, { count }) => sum + count, 0);
      const median = (from: number, to: number) =>
        [1, 2, 3, 4, 5, 6, 7]
          .map((day) => between(from - day * DAY, to - day * DAY))
          .sort((a, b) => a - b)[3]!;
      const minute = now - (now % MINUTE);
      const window = [minute - QUARTER, minute + MINUTE] as const;
      const bars = Array.from(
        { length: 96 },
        (_, bar) => now - (now % QUARTER) - (95 - bar) * QUARTER,
      );
      const state = stateFor(between(...window), median(...window));
      statesSeen.add(state);

      expect(await server.api.status(target)).toMatchObject({
        state,
        reportCount: between(...window),
        baseline: Math.max(1, median(...window)),
        chart: {
          counts: bars.map((start) => between(start, start + QUARTER)),
          usual: bars.map((start) => median(start, start + QUARTER)),
        },
        problems: Object.fromEntries(
          PROBLEM_TYPES.map((type) => [type, between(bars[0]!, now + 1, type)]),
        ),
      });
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 25, endOnFailure: true });
  expect(statesSeen.size).toBe(3);
});
