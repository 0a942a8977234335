/** The entries that a guest keeps on this device, oldest first. */

import type { Entry } from '@outage/contract';
import { GUEST_SAVE_LIMIT } from '@outage/contract/rules';
import { bareEntry } from '../domain/entries';
import { soundItems, storedState } from './storedState';

export const useKeptEntries = storedState<{ entries: Entry[] }>('kept', ({ entries }) => ({
  entries: soundItems(entries, ['type', 'id', 'name']).slice(0, GUEST_SAVE_LIMIT),
}));

export function keepEntry(entry: Entry): void {
  useKeptEntries.setState(({ entries }) => ({
    entries: [...entries.filter(({ id }) => id !== entry.id), bareEntry(entry)].slice(
      0,
      GUEST_SAVE_LIMIT,
    ),
  }));
}

export function dropKeptEntries(ids: string[]): void {
  useKeptEntries.setState(({ entries }) => ({
    entries: entries.filter(({ id }) => !ids.includes(id)),
  }));
}
