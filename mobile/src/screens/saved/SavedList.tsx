/** Saved entries in one card. */

import type { EntryRow } from '@outage/contract';
import type { ReactElement } from 'react';
import { RowCard } from '../../components/ui';
import type { Stamped } from '../../domain/reads';
import type { Shelf } from '../../hooks/useSaving';
import { SavedRow } from './SavedRow';

export type Rows = Stamped<EntryRow>[];

export function SavedList({ rows, shelf }: { rows: Rows; shelf: Shelf }): ReactElement {
  return (
    <RowCard>
      {rows.map((row) => (
        <SavedRow key={row.item.id} shelf={shelf} {...row} />
      ))}
    </RowCard>
  );
}
