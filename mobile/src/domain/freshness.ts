/** How a badge ages on the device, and which of two badges is the newer. */

import type { Badge } from '@outage/contract';
import { MINUTE, stateAtAge, type State } from '@outage/contract/rules';
import type { Stamp } from './reads';

/** A badge with the stamp of the reply that brought it. */
export type Reading = Badge & Stamp;

export function readingOf({ state, computedAt }: Badge, { fetchedAt, servedAt }: Stamp): Reading {
  return { state, computedAt, fetchedAt, servedAt };
}

/** Each clock is compared only with itself, so a device set to the wrong time ages badges rightly. */
export function stateAt(reading: Reading, now: number): State {
  if (now < reading.fetchedAt) return 'unknown';
  const ageWhenServed = Math.max(reading.servedAt - Date.parse(reading.computedAt), 0);
  return stateAtAge(reading.state, ageWhenServed + now - reading.fetchedAt);
}

export function supersedes(reading: Reading, other: Reading, now = Date.now()): boolean {
  // A reply from the device's future arrived before its clock was set back.
  const arrival = ({ fetchedAt }: Reading): number => (fetchedAt > now ? -Infinity : fetchedAt);
  const arrivedLater = arrival(reading) > arrival(other);
  const [later, earlier] = arrivedLater ? [reading, other] : [other, reading];
  // A badge from the server's future means that its clock was set back: believe its last word.
  const clockWasSetBack = Date.parse(earlier.computedAt) > later.servedAt + MINUTE;
  const lead = Date.parse(reading.computedAt) - Date.parse(other.computedAt);
  return lead === 0 || clockWasSetBack ? arrivedLater : lead > 0;
}
