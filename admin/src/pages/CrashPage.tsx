/** In place of a page that failed to render. */

import type { ReactElement } from 'react';
import { Problem } from '../components/Notices';
import { Page } from '../components/Page';

export function CrashPage(): ReactElement {
  return (
    <main className="doorway">
      <Page area="Back office" title="Something went wrong">
        <Problem message="This page could not be shown." onRetry={() => location.reload()} />
      </Page>
    </main>
  );
}
