/** The newest badge seen for each entry and country, so that no two screens disagree. */

import { create } from 'zustand';
import { supersedes, type Reading } from '../domain/freshness';

export const useReadings = create<Record<string, Reading>>(() => ({}));

export function readingKey(id: string, country: string): string {
  return `${id}:${country}`;
}

export function noteReading(key: string, reading: Reading): void {
  const known = useReadings.getState()[key];
  if (!known || supersedes(reading, known)) useReadings.setState({ [key]: reading });
}
