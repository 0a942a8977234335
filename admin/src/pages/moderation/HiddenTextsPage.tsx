/** The comments or notes that flags have hidden, each to be restored or deleted. */

import { useState, type ReactElement } from 'react';
import { Empty, Outcome } from '../../components/Notices';
import { Page } from '../../components/Page';
import { PagedList } from '../../components/PagedList';
import { useHiddenTexts, type TextKind } from '../../hooks/useModeration';
import { HiddenTextRow } from './HiddenTextRow';

export function HiddenTextsPage({ kind }: { kind: TextKind }): ReactElement {
  const [outcome, setOutcome] = useState<string>();
  return (
    <Page
      area="Moderation"
      title={`Hidden ${kind}s`}
      intro={`Flags from users hide a ${kind} until you review it. The oldest come first.`}
    >
      <Outcome message={outcome} />
      <PagedList
        pages={useHiddenTexts(kind)}
        empty={<Empty title="Nothing to review">No {kind} is hidden. Look in again later.</Empty>}
      >
        {(text) => <HiddenTextRow kind={kind} hidden={text} onDone={setOutcome} />}
      </PagedList>
    </Page>
  );
}
