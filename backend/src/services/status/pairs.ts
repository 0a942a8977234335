/** Everything about a status is per target and country, and measured in whole minutes. */

import { MINUTE, WINDOW_MINUTES } from '@outage/contract';
import { sql, type RawBuilder } from 'kysely';
import { columnsOf } from '../../db/columns';

export interface Pair {
  targetId: string;
  countryCode: string;
}

export const DAY_MINUTES = 24 * 60;

export function keyOf({ targetId, countryCode }: Pair): string {
  return targetId + countryCode;
}

export function distinctPairs(pairs: readonly Pair[]): Pair[] {
  const byKey = new Map(pairs.map((pair) => [keyOf(pair), pair]));
  return Array.from(byKey.values(), ({ targetId, countryCode }) => ({ targetId, countryCode }));
}

/** Two array arguments for `unnest`. */
export function pairColumns(pairs: readonly Pair[]): RawBuilder<unknown> {
  const column = columnsOf(pairs);
  return sql`${column('targetId')}::uuid[], ${column('countryCode')}::text[]`;
}

export function minuteOf(time: number): number {
  return Math.floor(time / MINUTE);
}

export function quarterOf(time: number): number {
  return Math.floor(minuteOf(time) / WINDOW_MINUTES);
}

/** The window takes in whole minutes: every report younger than 15 minutes, none older than 16. */
export function firstMinuteOfWindow(now: number): number {
  return minuteOf(now) - WINDOW_MINUTES;
}

export function windowStart(now: number): number {
  return firstMinuteOfWindow(now) * MINUTE;
}

export function firstMinuteOfHour(now: number): number {
  return minuteOf(now) - 60;
}
