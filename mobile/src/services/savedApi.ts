/** An account's saved entries. */

import type { EntryRow, List, MergeOutcome } from '@outage/contract';
import { write } from './http';
import { urlOf, type Resource } from './resource';

export const savedApi = {
  list: (country: string): Resource<List<EntryRow>> => ({ url: urlOf('/saved', { country }) }),

  add: (id: string): Promise<void> => write('PUT', `/saved/${encodeURIComponent(id)}`),

  remove: (id: string): Promise<void> => write('DELETE', `/saved/${id}`),

  merge: (targetIds: string[]): Promise<MergeOutcome> =>
    write('POST', '/saved/merge', { targetIds }),
};
