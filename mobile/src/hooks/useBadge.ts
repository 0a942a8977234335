/** The badge to show for an entry: the newest one seen anywhere, aged by the clock. */

import { SECOND, type State } from '@outage/contract/rules';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { stateAt, supersedes, type Reading } from '../domain/freshness';
import { noteReading, readingKey, useReadings } from '../stores/readings';

export interface ShownBadge {
  reading: Reading;
  /** The reading's state, or `unknown` once it is too old. */
  state: State;
}

function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, 10 * SECOND);
  const stopWatchingFocus = focusManager.subscribe(onTick);
  return () => {
    clearInterval(timer);
    stopWatchingFocus();
  };
}

export function useBadge(id: string, country: string, own: Reading): ShownBadge;
export function useBadge(id: string, country: string, own?: Reading): ShownBadge | undefined;
export function useBadge(id: string, country: string, own?: Reading): ShownBadge | undefined {
  const key = readingKey(id, country);
  const newer = useReadings(({ [key]: known }) =>
    known && (!own || supersedes(known, own)) ? known : undefined,
  );
  const reading = newer ?? own;
  const state = useSyncExternalStore(watchClock, () => reading && stateAt(reading, Date.now()));

  useEffect(() => {
    if (own) noteReading(key, own);
  }, [key, own]);

  return reading && state && { reading, state };
}
