/** Voiding false reports: first the service or website, then the time range. */

import type { Entry } from '@outage/contract';
import { useState, type ReactElement } from 'react';
import { EntryFinder } from '../../components/EntryFinder';
import { EntryLine } from '../../components/EntryLine';
import { Page } from '../../components/Page';
import { entryMeta } from '../../format';
import { VoidForm } from './VoidForm';

export function FalseReportsPage(): ReactElement {
  const [target, setTarget] = useState<Entry>();
  return (
    <Page
      area="Moderation"
      title="False reports"
      intro="Voided reports leave the indicator, the chart and the notes, in every country. You see their number before anything changes."
    >
      {target ? (
        <>
          <div className="card">
            <EntryLine name={target.name} meta={entryMeta(target)}>
              <button autoFocus onClick={() => setTarget(undefined)}>
                Choose another
              </button>
            </EntryLine>
          </div>
          <VoidForm target={target} />
        </>
      ) : (
        <EntryFinder<Entry>
          label="Find a service or website"
          among={({ services, websites }) => [...services, ...websites]}
        >
          {(entry) => (
            <button aria-label={`Choose ${entry.name}`} onClick={() => setTarget(entry)}>
              Choose
            </button>
          )}
        </EntryFinder>
      )}
    </Page>
  );
}
