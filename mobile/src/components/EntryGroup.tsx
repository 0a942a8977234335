/** A few entries in one card. */

import type { EntryRow } from '@outage/contract';
import type { ReactElement } from 'react';
import type { Stamp } from '../domain/reads';
import { EntryItem } from './EntryItem';
import { RowCard } from './ui';

interface Props<Row> {
  rows: Row[];
  stamp: Stamp;
  metaOf?: (row: Row) => string;
}

export function EntryGroup<Row extends EntryRow>({
  rows,
  stamp,
  metaOf,
}: Props<Row>): ReactElement {
  return (
    <RowCard>
      {rows.map((row) => (
        <EntryItem key={row.id} row={row} stamp={stamp} meta={metaOf?.(row)} />
      ))}
    </RowCard>
  );
}
