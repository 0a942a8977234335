/** The last entries that were opened. They never leave the device. */

import type { Entry } from '@outage/contract';
import { bareEntry } from '../domain/entries';
import { soundItems, storedState } from './storedState';

const KEPT = 5;

export const useRecents = storedState<{ entries: Entry[] }>('recents', ({ entries }) => ({
  entries: soundItems(entries, ['type', 'id', 'name']),
}));

export function rememberEntry(opened: Entry): void {
  const entry = bareEntry(opened);
  useRecents.setState(({ entries }) => ({
    entries: [entry, ...entries.filter(({ id }) => id !== entry.id)].slice(0, KEPT),
  }));
}

export function clearRecents(): void {
  useRecents.setState({ entries: [] });
}
