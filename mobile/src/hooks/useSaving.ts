/** Saving and removing entries, and moving a guest's saves into their account. */

import type { Entry } from '@outage/contract';
import { i18n } from '../i18n';
import { requireNetwork } from '../services/http';
import { rereadReplies } from '../services/queryClient';
import { savedApi } from '../services/savedApi';
import { dropKeptEntries, keepEntry, useKeptEntries } from '../stores/keptEntries';
import { toastProblem, toastSuccess } from './toasts';
import { useWrite, type Write } from './useWrite';

export type Shelf = 'account' | 'device';

/** The alert toggles follow the saves. */
const SAVES = /^\/(saved|alerts)/;

export async function addSave(id: string): Promise<void> {
  await savedApi.add(id);
  dropKeptEntries([id]);
  await rereadReplies(SAVES);
}

/** What does not fit the plan stays on the device, and is named. True if everything fitted. */
export async function mergeKept(): Promise<boolean> {
  const { entries } = useKeptEntries.getState();
  if (entries.length === 0) return true;
  const ids = entries.map(({ id }) => id);
  const { leftOver } = await savedApi.merge(ids);
  dropKeptEntries(ids.filter((id) => !leftOver.includes(id)));
  await rereadReplies(SAVES);

  const names = entries.filter(({ id }) => leftOver.includes(id)).map(({ name }) => name);
  if (names.length === 0) return true;
  toastProblem(i18n.t('saving.planFull'), i18n.t('saving.leftOver', { names: names.join(', ') }));
  return false;
}

export function useSave(entry: Entry, shelf: Shelf): Write {
  return useWrite(
    async () => {
      requireNetwork();
      if (shelf === 'account') await addSave(entry.id);
      else keepEntry(entry);
      toastSuccess(i18n.t(`saving.done.${shelf}`, { name: entry.name }));
    },
    { limit: 'saved' },
  );
}

export function useRemove({ id, name }: Entry, shelf: Shelf): Write {
  return useWrite(async () => {
    if (shelf === 'account') {
      await savedApi.remove(id);
      await rereadReplies(SAVES);
    } else {
      dropKeptEntries([id]);
    }
    toastSuccess(i18n.t('saving.removed', { name }));
  });
}
