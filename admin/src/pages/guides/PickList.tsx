/** A guide's picks in the order that the app shows them. */

import type { ServiceEntry } from '@outage/contract';
import type { ReactElement } from 'react';
import { EntryLine } from '../../components/EntryLine';
import { Empty } from '../../components/Notices';
import { serviceMeta } from '../../format';

export type GuidePick = Pick<ServiceEntry, 'id' | 'name' | 'category' | 'countryCodes'>;

export interface PicksProps {
  picks: GuidePick[];
  onChange(picks: GuidePick[]): void;
}

export function PickList({ picks, onChange }: PicksProps): ReactElement {
  if (picks.length === 0) {
    return (
      <Empty title="No picks">Without any, the app hides the guide. Find a service below.</Empty>
    );
  }
  return (
    <ol className="rows" aria-label="Picks">
      {picks.map((pick, index) => {
        const others = picks.toSpliced(index, 1);
        return (
          <li key={pick.id} className="row">
            <EntryLine name={`${index + 1}. ${pick.name}`} meta={serviceMeta(pick)}>
              <button
                aria-label={`Move up ${pick.name}`}
                aria-disabled={index === 0}
                onClick={() => index > 0 && onChange(others.toSpliced(index - 1, 0, pick))}
              >
                Move up
              </button>
              <button aria-label={`Remove ${pick.name}`} onClick={() => onChange(others)}>
                Remove
              </button>
            </EntryLine>
          </li>
        );
      })}
    </ol>
  );
}
